import { bagCount, bagTotals } from '@/domain/bags/cost';
import { categoryOf } from '@/domain/budget/plan';
import { leftToSpend, spentIn } from '@/domain/budget/totals';
import { menuCost } from '@/domain/food/menu';
import { chosenFrom } from '@/domain/ideas/choices';
import { costOfIdeas } from '@/domain/ideas/cost';
import { sumOf } from '@/domain/lists';
import type { Pack } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';
import { listed } from '@/domain/words';

import type { Tally } from './list';

export type Room = {
  /** What the budget has left once the list is bought. Negative when the list costs too much. */
  roomMinor: number;
  /** What is still to pay for the venue and the parent's own categories, and their names. */
  keptMinor: number;
  keptFor: string[];
  /** What is ticked as bought, beyond all the spending that could be for it. */
  unrecordedMinor: number;
};

/** The part of the list that "Add to budget" has already made into expenses. */
function inBudgetAlready(plan: Plan, pack: Pack): number {
  const costs = {
    'food-planner': menuCost(plan, pack),
    cake: costOfIdeas(plan, pack, chosenFrom(plan, pack.cakes)),
    'party-bags': bagTotals(plan.bagItems, bagCount(plan.party)).inPacks,
  };
  return sumOf(Object.entries(costs), ([tool, cost]) =>
    Math.min(
      cost,
      sumOf(plan.expenses, ({ sourceTool, amountMinor }) =>
        sourceTool === tool ? amountMinor : 0,
      ),
    ),
  );
}

/** The one sum by which the shopping fits the budget or does not. */
export function roomAfter(plan: Plan, pack: Pack, { totalMinor, toBuyMinor }: Tally): Room {
  const venue = categoryOf(plan, 'venue');
  const kept = plan.categories
    .filter((category) => !category.generated || category === venue)
    .map((category) => ({ ...category, unpaid: category.estimateMinor - spentIn(plan, category) }))
    .filter(({ unpaid }) => unpaid > 0);
  const keptMinor = sumOf(kept, ({ unpaid }) => unpaid);
  // A tick spends nothing, so what is bought still weighs on the budget until an expense stands for it.
  const recorded = sumOf(plan.expenses, ({ categoryId, sourceTool, amountMinor }) =>
    categoryId === venue?.id || sourceTool === 'suppliers' ? 0 : amountMinor,
  );
  const unrecordedMinor = Math.max(0, totalMinor - toBuyMinor - recorded);
  const toPay =
    unrecordedMinor + Math.min(toBuyMinor, Math.max(0, totalMinor - inBudgetAlready(plan, pack)));
  return {
    roomMinor: Math.max(0, leftToSpend(plan) - keptMinor) - toPay,
    keptMinor,
    unrecordedMinor,
    keptFor: kept.map(({ name }) => name),
  };
}

/** ", with £60.00 kept for Venue", or nothing. */
export function keptClause({ keptMinor, keptFor }: Room, money: (minor: number) => string): string {
  return keptMinor > 0 ? `, with ${money(keptMinor)} kept for ${listed(keptFor)}` : '';
}
