import type { Loaded } from '@/data/saving/load';
import { listed } from '@/domain/words';

type Troubles = Loaded['troubles'];

export const RECORD_NOUNS: Record<keyof Troubles, string> = {
  parties: 'parties',
  tasks: 'tasks',
  runSteps: 'run sheet steps',
  guests: 'guests',
  categories: 'budget categories',
  expenses: 'expenses',
  bagItems: 'party bag items',
  foodLines: 'food lines',
  shoppingMarks: 'shopping lines',
  suppliers: 'suppliers',
  selections: 'chosen ideas',
  photos: 'photos',
  reflections: 'reflections',
  liveDays: 'party day timings',
  scoreboards: 'scores',
  preferences: 'settings',
  entitlement: 'purchase details',
  pending: 'changes',
};

export const LOCK_MESSAGES = {
  newer:
    'Some of your plans were saved by a newer Bunting and are untouched. Update the app to see and change them.',
  unreadable:
    'Some of your plans could not be read and are untouched. Close Bunting and open it again to change them.',
};

/** What to tell the parent about a launch that could not read everything. */
export function troubleMessage(troubles: Troubles): string | undefined {
  const kinds = Object.values(troubles);
  if (kinds.length === 0) return undefined;
  const lock = kinds.find((kind) => kind !== 'set-aside');
  if (lock) return LOCK_MESSAGES[lock];
  const nouns = (Object.keys(troubles) as (keyof Troubles)[]).map((type) => RECORD_NOUNS[type]);
  return `Some saved ${listed(nouns)} could not be read. A copy has been kept on this device, and everything else is here.`;
}
