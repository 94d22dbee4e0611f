import { expenseFor, type Origin, saveExpense } from '@/domain/budget/expenses';
import { categoryOf } from '@/domain/budget/plan';
import type { Day } from '@/domain/calendar';
import type { Formats } from '@/domain/formats';
import { LIMITS } from '@/domain/limits';
import { sumOf } from '@/domain/lists';
import { deleteRecord, type Plan } from '@/domain/plan';
import type { Expense } from '@/domain/records/budget';
import type { Supplier } from '@/domain/records/supplier';

import { isCancelled, SUPPLIER_KINDS } from './kinds';

function originOf(supplierId: string): Origin {
  return { sourceTool: 'suppliers', sourceItem: supplierId };
}

export function depositExpense(plan: Plan, supplierId: string): Expense | undefined {
  return expenseFor(plan, originOf(supplierId));
}

export function depositLabel({ name }: Supplier): string {
  const label = `${name} deposit`;
  return label.length > LIMITS.titleLength ? name : label;
}

function paidTo(supplier: Supplier | undefined): number {
  return supplier?.depositPaid ? supplier.depositMinor : 0;
}

export function owedTo(supplier: Supplier): number {
  return isCancelled(supplier) ? 0 : supplier.depositMinor - paidTo(supplier);
}

export function depositTotals(suppliers: readonly Supplier[]): { paid: number; owed: number } {
  return { paid: sumOf(suppliers, paidTo), owed: sumOf(suppliers, owedTo) };
}

function categoryIdFor(plan: Plan, { type }: Supplier): string | undefined {
  return (categoryOf(plan, SUPPLIER_KINDS[type].category) ?? categoryOf(plan, 'spare'))?.id;
}

function categoryName(plan: Plan, expense: Expense): string {
  return plan.categories.find(({ id }) => id === expense.categoryId)?.name ?? 'Expenses';
}

function addExpense(plan: Plan, supplier: Supplier, today: Day): Plan {
  const categoryId = categoryIdFor(plan, supplier);
  if (!categoryId) return plan;
  return saveExpense(plan, {
    ...originOf(supplier.id),
    // The same in every browser tab, so that two ticks merge into one expense.
    id: `deposit:${supplier.id}`,
    categoryId,
    label: depositLabel(supplier),
    amountMinor: supplier.depositMinor,
    date: today,
  });
}

/**
 * Carries a change to a supplier into the budget. Whatever the parent changed or deleted in Budget
 * is theirs and stays, and `depositQuery` then says where the two differ.
 */
export function followDeposit(
  plan: Plan,
  was: Supplier | undefined,
  now: Supplier,
  today: Day,
): Plan {
  const expense = depositExpense(plan, now.id);
  if (!expense || !was) return paidTo(now) && !paidTo(was) ? addExpense(plan, now, today) : plan;

  const amountMinor = expense.amountMinor === paidTo(was) ? paidTo(now) : expense.amountMinor;
  if (amountMinor === 0 && !now.depositPaid) return deleteRecord(plan, 'expenses', expense.id);

  const movedTo = expense.categoryId === categoryIdFor(plan, was) && categoryIdFor(plan, now);
  return saveExpense(plan, {
    ...expense,
    amountMinor,
    label: expense.label === depositLabel(was) ? depositLabel(now) : expense.label,
    categoryId: movedTo || expense.categoryId,
  });
}

/** What an edit to a supplier did to the budget's figures, if anything. */
export function budgetNews(
  before: Plan,
  after: Plan,
  supplierId: string,
  { money }: Formats,
): string | undefined {
  const [was, now] = [depositExpense(before, supplierId), depositExpense(after, supplierId)];
  if (!now) return was && `${money(was.amountMinor)} taken out of the budget`;

  const [amount, category] = [money(now.amountMinor), categoryName(after, now)];
  if (!was) return `${amount} added to the budget, under ${category}`;
  return was.amountMinor === now.amountMinor && was.categoryId === now.categoryId
    ? undefined
    : `Budget updated to ${amount}, under ${category}`;
}

/** Money that was paid is still spent, so a deleted supplier's expense stays. */
export function deletionNews(
  { name }: Supplier,
  expense: Expense | undefined,
  { money }: Formats,
): string {
  return expense
    ? `${name} deleted. The ${money(expense.amountMinor)} stays in the budget.`
    : `${name} deleted`;
}

export function depositState(supplier: Supplier, expense: Expense | undefined): string {
  if (!supplier.depositPaid) return owedTo(supplier) ? 'Still to pay' : 'Nothing to pay';
  return expense?.amountMinor === supplier.depositMinor ? 'Paid, and in the budget' : 'Paid';
}

export type DepositQuery = { kind: 'missing' | 'differs' | 'refundable'; message: string };

/** What the parent may need to settle between a deposit and its expense. */
export function depositQuery(
  supplier: Supplier,
  expense: Expense | undefined,
  { money }: Formats,
): DepositQuery | undefined {
  const paid = paidTo(supplier);
  if (!expense) {
    return paid ? { kind: 'missing', message: 'This deposit is not in the budget.' } : undefined;
  }
  const budgeted = money(expense.amountMinor);
  if (expense.amountMinor !== paid) {
    const here = paid ? `the deposit is ${money(paid)}` : 'no deposit is ticked as paid';
    return { kind: 'differs', message: `The budget has ${budgeted} for this, but ${here}.` };
  }
  return paid && isCancelled(supplier)
    ? { kind: 'refundable', message: `The ${budgeted} stays in the budget until you get it back.` }
    : undefined;
}
