import { inCurrency } from '@/domain/bags/cost';
import { planBudget } from '@/domain/budget/plan';
import { unallocated } from '@/domain/budget/totals';
import { atFaceValue, type Currency } from '@/domain/money/currencies';
import type { Pack } from '@/domain/packs/schema';
import { patchParty, type Plan } from '@/domain/plan';

import { replan } from './replan';

/** Typed amounts keep their face value, and the app's own prices are worked out again. */
export function switchCurrency(plan: Plan, pack: Pack, currency: Currency): Plan {
  const convert = (minor: number): number => atFaceValue(minor, plan.party.currency, currency);
  const switched: Plan = {
    ...patchParty(plan, { currency, budgetTotal: convert(plan.party.budgetTotal) }),
    categories: plan.categories.map((category) => ({
      ...category,
      estimateMinor: convert(category.estimateMinor),
    })),
    expenses: plan.expenses.map((expense) => ({
      ...expense,
      amountMinor: convert(expense.amountMinor),
    })),
    bagItems: plan.bagItems.map((item) => inCurrency(item, plan.party.currency, currency)),
    shoppingMarks: plan.shoppingMarks.map((mark) =>
      mark.costMinor ? { ...mark, costMinor: convert(mark.costMinor) } : mark,
    ),
    suppliers: plan.suppliers.map((supplier) => ({
      ...supplier,
      depositMinor: convert(supplier.depositMinor),
    })),
  };
  // Rounding to a currency with no decimals must not open a gap.
  const rounded = unallocated(plan) === 0 && unallocated(switched) !== 0;
  return replan(rounded ? planBudget(switched) : switched, pack);
}
