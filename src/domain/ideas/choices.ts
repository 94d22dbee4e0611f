import type { ContentItem } from '@/domain/packs/schema';
import { type Plan, putRecord } from '@/domain/plan';
import type { Selection } from '@/domain/records/selection';

import { forStyle } from './suitability';

/** An idea is `chosen`. A shot or a checklist line is `done`. */
export type Mark = keyof Pick<Selection, 'chosen' | 'done'>;

export function isMarked(plan: Plan, contentItemId: string, mark: Mark = 'chosen'): boolean {
  return plan.selections.some(
    (selection) => selection.contentItemId === contentItemId && selection[mark],
  );
}

/**
 * Those of the items that are chosen, in the order in which they were chosen. A choice from another
 * theme or style lies dormant, and comes back if the parent does.
 */
export function chosenFrom<Item extends ContentItem>(plan: Plan, items: readonly Item[]): Item[] {
  const offered = forStyle(plan.party, items);
  return plan.selections.flatMap(({ chosen, contentItemId }) =>
    chosen ? offered.filter(({ id }) => id === contentItemId) : [],
  );
}

export function setMark(
  plan: Plan,
  tool: string,
  contentItemId: string,
  on: boolean,
  mark: Mark = 'chosen',
): Plan {
  if (!on) {
    return {
      ...plan,
      selections: plan.selections.filter((other) => other.contentItemId !== contentItemId),
    };
  }
  return putRecord(plan, 'selections', {
    id: contentItemId,
    partyId: plan.party.id,
    contentItemId,
    tool,
    chosen: mark === 'chosen',
    done: mark === 'done',
  });
}
