import { hazardWarnings } from '@/domain/ideas/suitability';
import { countOf, sortedBy } from '@/domain/lists';
import { fromPence } from '@/domain/money/currencies';
import type { Filler, Pack } from '@/domain/packs/schema';
import { patchParty, type Plan } from '@/domain/plan';
import type { BagItem } from '@/domain/records/bagItem';

import { bagCount, bagEstimate, bagTotals } from './cost';
import { holds, itemFrom, keptItems, pickableFillers } from './items';
import { bestMix, DECENT_FILLERS } from './search';

/** Enough appeal to put a style's item ahead of the whole theme's. */
const STYLE_BONUS = 3;
const USUAL_BAG_PENCE = 200;
const TODDLER_AGE = 2;

export const WISH_LABELS = {
  plasticFree: 'Plastic-free',
  noSweets: 'No sweets',
  underThrees: 'Fit for under-3s',
};
export type Wish = keyof typeof WISH_LABELS;

const GRANTS: Record<Wish, (filler: Filler) => boolean> = {
  plasticFree: ({ plasticFree }) => plasticFree,
  noSweets: ({ role }) => role !== 'treat',
  underThrees: ({ ageMin, hazards }) =>
    ageMin <= TODDLER_AGE && hazardWarnings(hazards, TODDLER_AGE).length === 0,
};

/** What all the bags may cost: the estimate or, without one, what bags usually do. */
export function bagFunds(plan: Plan): number {
  return (
    bagEstimate(plan) ?? fromPence(USUAL_BAG_PENCE, plan.party.currency) * bagCount(plan.party)
  );
}

export function fundsPerBag(plan: Plan): number {
  return Math.floor(bagFunds(plan) / bagCount(plan.party));
}

/** Few things suit both a toddler and a much older child. Where too few do, the toddler comes first. */
function wishedFor(plan: Plan, pack: Pack, wishes: readonly Wish[]): Filler[] {
  const grantedAt = (childAge: number): Filler[] =>
    pickableFillers(patchParty(plan, { childAge }), pack).filter((filler) =>
      wishes.every((wish) => GRANTS[wish](filler)),
    );
  const granted = grantedAt(plan.party.childAge);
  const tooFew = countOf(granted, ({ role }) => role !== 'bag') < DECENT_FILLERS;
  return tooFew && wishes.includes('underThrees')
    ? grantedAt(Math.min(plan.party.childAge, TODDLER_AGE))
    : granted;
}

/**
 * The most appealing bag, built round the parent's own items, whose whole packs cost at most
 * `funds`. If none does, the cheapest decent one.
 */
export function fittedBag(
  plan: Plan,
  pack: Pack,
  funds: number,
  wishes: readonly Wish[] = [],
): BagItem[] {
  const bags = bagCount(plan.party);
  const kept = keptItems(plan);
  const candidates = wishedFor(plan, pack, wishes)
    .map((filler) => {
      const item = itemFrom(plan, filler);
      const bonus = filler.subStyleId ? STYLE_BONUS : 0;
      const cost = bagTotals([item], bags).inPacks;
      return { item, bonus, cost, role: filler.role, appeal: filler.appeal + bonus };
    })
    .filter(({ item }) => !holds(kept, item.id));

  const picks = bestMix(
    candidates,
    kept.map(({ role }) => role),
    funds - bagTotals(kept, bags).inPacks,
  );
  return [...sortedBy(picks, ({ bonus }) => -bonus).map(({ item }) => item), ...kept];
}

type BagChange = Record<'added' | 'removed' | 'staying', BagItem[]>;

/** How a proposed bag differs from the present one. A new quantity counts as out and in. */
export function changeTo(plan: Plan, proposed: readonly BagItem[]): BagChange {
  const isIn = (items: readonly BagItem[], { id, qtyPerBag }: BagItem): boolean =>
    items.some((item) => item.id === id && item.qtyPerBag === qtyPerBag);
  return {
    added: proposed.filter((item) => !isIn(plan.bagItems, item)),
    removed: plan.bagItems.filter((item) => !isIn(proposed, item)),
    staying: plan.bagItems.filter((item) => isIn(proposed, item)),
  };
}
