import { LIMITS } from '@/domain/limits';
import type { MoneyStyle } from '@/domain/money/format';
import { readMoney } from '@/domain/money/read';
import { type Plan, putRecord } from '@/domain/plan';
import { accept, readDay, type Readings, readText, refuse } from '@/domain/reading';
import type { Expense } from '@/domain/records/budget';

type ExpenseValues = Pick<Expense, 'label' | 'amountMinor' | 'categoryId' | 'date'>;
export type ExpenseDraft = Record<keyof ExpenseValues, string>;

/** Where in another tool an expense came from. */
export type Origin = Pick<Expense, 'sourceTool' | 'sourceItem'>;

export function readExpenseDraft(draft: ExpenseDraft, style: MoneyStyle): Readings<ExpenseValues> {
  return {
    label: readText(draft.label, LIMITS.titleLength, 'Say what it was for.'),
    amountMinor: readMoney(draft.amountMinor, style),
    categoryId: draft.categoryId ? accept(draft.categoryId) : refuse('Choose a category.'),
    date: readDay(draft.date),
  };
}

/** The expense that already pays for this: its own, or that of the whole list that it is on. */
export function expenseFor(plan: Plan, { sourceTool, sourceItem }: Origin): Expense | undefined {
  return plan.expenses.find(
    (expense) =>
      sourceTool &&
      expense.sourceTool === sourceTool &&
      [sourceItem, undefined].includes(expense.sourceItem),
  );
}

/** Adds or updates an expense. A whole list's replaces its items', so that nothing counts twice. */
export function saveExpense(plan: Plan, expense: Omit<Expense, 'partyId'>): Plan {
  const { id, sourceTool, sourceItem } = expense;
  const replaced = (other: Expense): boolean =>
    other.id !== id &&
    other.sourceTool === sourceTool &&
    (!sourceItem || other.sourceItem === sourceItem);
  const expenses = sourceTool ? plan.expenses.filter((other) => !replaced(other)) : plan.expenses;
  return putRecord({ ...plan, expenses }, 'expenses', { ...expense, partyId: plan.party.id });
}
