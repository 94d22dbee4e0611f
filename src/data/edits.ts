import { notify } from '@/components/overlays/notices';
import { planBags } from '@/domain/bags/plan';
import type { Plan } from '@/domain/plan';
import type { Reading } from '@/domain/reading';
import type { Preferences } from '@/domain/records/device';

import { store } from './appStore';
import { loadPack } from './packs';
import type { PlanEdit } from './store/createStore';

// Each edit tells the parent if it is refused, and returns whether it went ahead.

export type EditOptions = {
  /** Says what was done, such as "Task deleted", and offers Undo. */
  undo?: string;
};

function report(outcome: Reading<unknown>): boolean {
  if (!outcome.ok) notify(outcome.error, { problem: true });
  return outcome.ok;
}

/** The guests' needs and the budget bear on the bag, so it follows every edit to them. */
function withBagInLine(before: Plan, after: Plan): Plan {
  return after.guests === before.guests && after.categories === before.categories
    ? after
    : planBags(after, loadPack(after.party.themeId));
}

export function editPlan(partyId: string, change: PlanEdit, { undo }: EditOptions = {}): boolean {
  const outcome = store.edit(partyId, (plan) => withBagInLine(plan, change(plan)));
  if (outcome.ok && undo) {
    notify(undo, { action: { label: 'Undo', run: () => editPlan(partyId, outcome.value) } });
  }
  return report(outcome);
}

/** Adds or replaces whole plans, all or none. */
export function putPlans(plans: readonly Plan[]): boolean {
  const entries = plans.map((plan) => [plan.party.id, plan] as const);
  return report(store.commit({ plans: new Map([...store.state.getState().plans, ...entries]) }));
}

export function removePlan(partyId: string): boolean {
  const plans = new Map(store.state.getState().plans);
  plans.delete(partyId);
  return report(store.commit({ plans }));
}

export function setPreferences(changes: Preferences): boolean {
  return report(
    store.commit({ preferences: { ...store.state.getState().preferences, ...changes } }),
  );
}
