import { forParty } from '@/domain/ideas/suitability';
import { sortedBy } from '@/domain/lists';
import type { BagIdea, Pack } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';
import type { BagItem } from '@/domain/records/bagItem';

import { bagCount, bagEstimate, type BagTotals, bagTotals } from './cost';
import { fittedBag } from './fit';
import { adoptBag, holds, itemFrom, pickableFillers } from './items';

export type ReadyBag = { idea: BagIdea; items: BagItem[]; totals: BagTotals; inUse: boolean };

/** Whether taking these items would leave the bag holding what it holds now. */
function isInUse(plan: Plan, items: readonly BagItem[]): boolean {
  const after = adoptBag(plan, items).bagItems;
  return after.length === plan.bagItems.length && after.every(({ id }) => holds(plan.bagItems, id));
}

/** The pack's bags and single gifts for this age and style, cheapest first. */
export function readyBags(plan: Plan, pack: Pack): ReadyBag[] {
  const bags = forParty(plan.party, pack.bagIdeas).map((idea) => {
    const items = idea.items.flatMap(({ id, qty }) =>
      pack.bagItems
        .filter((filler) => filler.id === id)
        .map((filler) => itemFrom(plan, filler, qty)),
    );
    return {
      idea,
      items,
      totals: bagTotals(items, bagCount(plan.party)),
      inUse: isInUse(plan, items),
    };
  });
  return sortedBy(bags, ({ totals }) => totals.perBag);
}

/**
 * When no bag fits the estimate, one thing to hand each child for less: the most appealing that
 * fits, or else the cheapest.
 */
export function giftInstead(plan: Plan, pack: Pack): BagItem | undefined {
  const estimate = bagEstimate(plan);
  const cost = (items: readonly BagItem[]): number =>
    bagTotals(items, bagCount(plan.party)).inPacks;
  if (estimate === undefined || cost(plan.bagItems) <= estimate) return undefined;
  if (cost(fittedBag({ ...plan, bagItems: [] }, pack, estimate)) <= estimate) return undefined;

  const lasting = pickableFillers(plan, pack).filter(
    ({ role }) => role !== 'bag' && role !== 'treat',
  );
  const gifts = sortedBy(lasting, ({ appeal }) => -appeal).map((filler) => itemFrom(plan, filler));
  const gift =
    gifts.find((item) => cost([item]) <= estimate) ?? sortedBy(gifts, (item) => cost([item]))[0];
  return gift && cost(adoptBag(plan, [gift]).bagItems) < cost(plan.bagItems) ? gift : undefined;
}
