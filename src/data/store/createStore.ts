import { createStore as createState, type StoreApi } from 'zustand/vanilla';

import { createDisk } from '@/data/saving/disk';
import type { Loaded } from '@/data/saving/load';
import { type Contents, NO_CONTENTS } from '@/data/saving/slots';
import type { KeyValueStorage } from '@/data/saving/storage';
import { patchParty, type Plan } from '@/domain/plan';
import { accept, type Reading, refuse } from '@/domain/reading';

import { carryContents, carryPlan } from './carryOver';
import { admit } from './guards';

export type StoreState = Contents &
  Pick<Loaded, 'bytes' | 'troubles'> & { ready: boolean; saveFailed: boolean };

export type PlanEdit = (plan: Plan) => Plan;

export type Store = {
  state: Pick<StoreApi<StoreState>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Reads storage, at launch or after another tab wrote to it. Unsaved edits are kept. */
  open(): Promise<void>;
  /** The one way in: the change shows at once and is written after the paint, or is refused. */
  commit(changes: Partial<Contents>): Reading<unknown>;
  /** Commits an edit to one party, and gives the edit that undoes it. */
  edit(partyId: string, change: PlanEdit): Reading<PlanEdit>;
  /** Writes whatever is unsaved. Resolves to whether it landed. */
  flush(): Promise<boolean>;
  erase(): Promise<void>;
};

type Surroundings = {
  storage: KeyValueStorage;
  afterPaint: (work: () => void) => void;
  now: () => Date;
};

export function createStore({ storage, afterPaint, now }: Surroundings): Store {
  const disk = createDisk(storage);
  const state = createState<StoreState>(() => ({
    ...NO_CONTENTS,
    bytes: {},
    troubles: {},
    ready: false,
    saveFailed: false,
  }));

  let queue: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = queue.then(work, work);
    queue = turn;
    return turn;
  }

  function open(): Promise<void> {
    return inTurn(async () => {
      const saved = disk.saved();
      const { contents, bytes, troubles } = await disk.read();
      state.setState({
        ...carryContents(saved, state.getState(), contents),
        bytes,
        troubles,
        ready: true,
      });
    });
  }

  // Each turn writes the latest state, so writes that queue up behind a slow one merge into one.
  function flush(): Promise<boolean> {
    return inTurn(async () => {
      const saveFailed = await disk.write(state.getState()).then(
        () => false,
        () => true,
      );
      if (saveFailed !== state.getState().saveFailed) state.setState({ saveFailed });
      return !saveFailed;
    });
  }

  function commit(changes: Partial<Contents>): Reading<unknown> {
    const bytes = admit(state.getState(), { ...state.getState(), ...changes });
    if (bytes.ok) {
      state.setState({ ...changes, bytes: bytes.value });
      afterPaint(flush);
    }
    return bytes;
  }

  function edit(partyId: string, change: PlanEdit): Reading<PlanEdit> {
    const { plans } = state.getState();
    const before = plans.get(partyId);
    if (!before) return refuse('This party has been deleted.');

    const edited = change(before);
    const after =
      edited.party === before.party
        ? edited
        : patchParty(edited, { updatedAt: now().toISOString() });
    const outcome = commit({ plans: new Map(plans).set(partyId, after) });
    return outcome.ok ? accept((current) => carryPlan(after, before, current)) : outcome;
  }

  function erase(): Promise<void> {
    return inTurn(async () => {
      state.setState({ plans: new Map(), preferences: undefined, bytes: {} });
      try {
        await disk.erase();
        state.setState({ troubles: {}, saveFailed: false });
      } catch (error) {
        state.setState({ saveFailed: true });
        throw error;
      }
    });
  }

  return { state, open, commit, edit, flush, erase };
}
