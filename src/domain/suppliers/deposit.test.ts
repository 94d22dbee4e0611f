import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { aBarePlan } from '#test/support/builders';
import { MARVO, withSuppliers } from '#test/support/suppliers';
import { planBudget } from '@/domain/budget/plan';
import { totalSpent } from '@/domain/budget/totals';
import { formatsFor } from '@/domain/formats';
import { deleteRecord, patchRecord, type Plan } from '@/domain/plan';
import { expenseSchema } from '@/domain/records/budget';
import { SUPPLIER_TYPES } from '@/domain/records/supplier';

import { budgetNews, depositExpense, depositQuery, depositTotals } from './deposit';
import { readSupplierDraft, supplierDraft, type SupplierValues } from './edit';

const formats = formatsFor({ currency: 'GBP', locale: 'en-GB' }, '24h');
const hall = planBudget(aBarePlan());
const change = (plan: Plan, marvo: Partial<SupplierValues>) => withSuppliers(plan, { marvo });
const queryIn = (plan: Plan) =>
  depositQuery(plan.suppliers[0], depositExpense(plan, 'marvo'), formats);
const unpaid = change(hall, MARVO);
const paid = change(unpaid, { depositPaid: true });

test('a deposit reaches the budget when it is paid, and once', () => {
  expect(unpaid.expenses).toEqual([]);
  expect(change(paid, { depositPaid: true, notes: 'Brings a rabbit' }).expenses).toMatchObject([
    {
      label: 'Magic Marvo deposit',
      amountMinor: 4000,
      categoryId: 'budget:entertainment',
      date: '2027-01-05',
      sourceTool: 'suppliers',
      sourceItem: 'marvo',
    },
  ]);
  expect(budgetNews(unpaid, paid, 'marvo', formats)).toBe(
    '£40.00 added to the budget, under Entertainment',
  );
});

test('the expense follows the amount, the name and the type', () => {
  const changed = change(paid, { depositMinor: 5000, name: 'Crumbs', type: 'baker' });
  expect(changed.expenses).toMatchObject([
    { label: 'Crumbs deposit', amountMinor: 5000, categoryId: 'budget:cake' },
  ]);
  expect(budgetNews(paid, changed, 'marvo', formats)).toBe('Budget updated to £50.00, under Cake');
});

test('unticking takes the expense out, and says so', () => {
  const undone = change(paid, { depositPaid: false });
  expect(undone.expenses).toEqual([]);
  expect(budgetNews(paid, undone, 'marvo', formats)).toBe('£40.00 taken out of the budget');
});

test('cancelling keeps what was paid and drops what was owed', () => {
  const cancelled = change(paid, { status: 'cancelled' });
  expect(cancelled.expenses).toEqual(paid.expenses);
  expect(queryIn(cancelled)?.kind).toBe('refundable');
  expect(depositTotals(unpaid.suppliers)).toEqual({ paid: 0, owed: 4000 });
  expect(depositTotals(change(unpaid, { status: 'cancelled' }).suppliers).owed).toBe(0);
});

test('what the parent changed in Budget stays, and the difference is shown', () => {
  const theirs = { label: 'The whole show', amountMinor: 12000, categoryId: 'budget:spare' };
  const edited = patchRecord(paid, 'expenses', 'deposit:marvo', theirs);
  const changed = change(edited, { depositMinor: 5000, name: 'Marvo', type: 'decor' });
  expect(queryIn(changed)?.message).toBe(
    'The budget has £120.00 for this, but the deposit is £50.00.',
  );
  expect(change(changed, { depositPaid: false }).expenses).toMatchObject([theirs]);
});

test('an expense deleted in Budget is offered again, and does not come back by itself', () => {
  const changed = change(deleteRecord(paid, 'expenses', 'deposit:marvo'), { depositMinor: 5000 });
  expect(changed.expenses).toEqual([]);
  expect(queryIn(changed)?.kind).toBe('missing');
});

test('without its own category a deposit goes under Spare, or else waits for the parent', () => {
  const venue = { ...MARVO, type: 'venue', depositPaid: true } as const;
  const home = planBudget(aBarePlan({ venueType: 'home' }));
  expect(change(home, venue).expenses).toMatchObject([{ categoryId: 'budget:spare' }]);
  expect(queryIn(change(aBarePlan(), venue))?.kind).toBe('missing');
});

test('after any edits the budget holds what was paid, and each change to it was told', () => {
  const edit = fc.record(
    {
      name: fc.constantFrom('Marvo', 'M'.repeat(80)),
      type: fc.constantFrom(...SUPPLIER_TYPES),
      status: fc.constantFrom('booked', 'cancelled'),
      depositMinor: fc.constantFrom(0, 1, 4000),
      depositPaid: fc.boolean(),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(fc.array(edit, { minLength: 1 }), (edits) => {
      let before = unpaid;
      for (const changes of edits) {
        const after = change(before, changes);
        expect(totalSpent(after)).toBe(depositTotals(after.suppliers).paid);
        expect(after.expenses.every((expense) => v.is(expenseSchema, expense))).toBe(true);
        if (totalSpent(after) !== totalSpent(before)) {
          expect(budgetNews(before, after, 'marvo', formats)).toBeDefined();
        }
        before = after;
      }
    }),
  );
});

test.each([
  ['', false, { value: 0 }],
  [' £1,250.50 ', true, { value: 125050 }],
  ['', true, { error: 'Enter what you paid, or untick Deposit paid.' }],
  ['-5', false, { error: expect.stringContaining('negative') }],
])('reads a deposit of "%s" with paid %s', (depositMinor, depositPaid, reading) => {
  const draft = { ...supplierDraft(undefined, formats), depositMinor, depositPaid };
  expect(readSupplierDraft(draft, formats).depositMinor).toMatchObject(reading);
});
