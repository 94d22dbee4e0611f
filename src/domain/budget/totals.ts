import { sumOf } from '@/domain/lists';
import type { Plan } from '@/domain/plan';
import type { Category } from '@/domain/records/budget';

export function totalSpent(plan: Plan): number {
  return sumOf(plan.expenses, (expense) => expense.amountMinor);
}

/** Negative when the party is over budget. */
export function leftToSpend(plan: Plan): number {
  return plan.party.budgetTotal - totalSpent(plan);
}

export function spentIn(plan: Plan, category: Category): number {
  return sumOf(plan.expenses, (expense) =>
    expense.categoryId === category.id ? expense.amountMinor : 0,
  );
}

/** How much of the budget no estimate claims. Negative when the estimates add up to more. */
export function unallocated(plan: Plan): number {
  return plan.party.budgetTotal - sumOf(plan.categories, (category) => category.estimateMinor);
}
