import { type Context, createContext, use } from 'react';

import type { EditOptions } from '@/data/edits';
import { loadPack } from '@/data/packs';
import type { PlanEdit } from '@/data/store/createStore';
import type { Formats } from '@/domain/formats';
import type { Pack } from '@/domain/packs/schema';
import type { ListName, Plan } from '@/domain/plan';
import type { ToolId } from '@/domain/tools/tools';

/** What a screen does to its party. It stays the same through edits, so rows can use it freely. */
export type Desk = {
  /** Returns whether the edit went ahead. The parent has been told if it did not. */
  edit: (change: PlanEdit, options?: EditOptions) => boolean;
  /** Deletes a record, says "<name> deleted" and offers Undo. */
  remove: (list: ListName, id: string, name: string) => boolean;
  open: (tool: ToolId) => void;
  formats: Formats;
  /** The party is archived: show no control that edits it. */
  readOnly: boolean;
};

export const PlanContext = createContext<Plan | undefined>(undefined);
export const DeskContext = createContext<Desk | undefined>(undefined);

function useInsideParty<Value>(context: Context<Value | undefined>): Value {
  const value = use(context);
  if (!value) throw new Error('Only a screen under /party/[id] has a party.');
  return value;
}

/** Changes with every edit. Give rows their records as props, so that only a changed row redraws. */
export function usePlan(): Plan {
  return useInsideParty(PlanContext);
}

export function useDesk(): Desk {
  return useInsideParty(DeskContext);
}

export function usePack(): Pack {
  return loadPack(usePlan().party.themeId);
}
