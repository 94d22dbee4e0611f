import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { aBarePlan, packOf } from '#test/support/builders';
import { aBusyPlan, aPlan } from '#test/support/plans';
import { VENUES } from '@/domain/packs/vocabulary';
import type { Plan } from '@/domain/plan';
import { changeParty } from '@/domain/setup/replan';
import { switchCurrency } from '@/domain/setup/switchCurrency';

import { removeCategory, saveCategory } from './categories';
import { expenseFor, saveExpense } from './expenses';
import { planBudget } from './plan';
import { totalSpent, unallocated } from './totals';

const pack = packOf();
const estimates = (plan: Plan) =>
  Object.fromEntries(plan.categories.map(({ name, estimateMinor }) => [name, estimateMinor]));
const money = fc.oneof(fc.nat(50), fc.nat(999_999_900));
const venue = fc.constantFrom(...VENUES);

describe('estimates', () => {
  test('share £200 in a hall', () => {
    expect(estimates(aPlan())).toEqual({
      Venue: 6000,
      Food: 5000,
      Cake: 2000,
      'Party bags': 3000,
      Decorations: 1000,
      Entertainment: 2000,
      Spare: 1000,
    });
    expect(estimates(aPlan({ venueType: 'home' }))).not.toHaveProperty('Venue');
  });

  test('share $80 outdoors, where the picnic is the main cost', () => {
    expect(estimates(aPlan({ venueType: 'outdoor', currency: 'USD', budgetTotal: 8000 }))).toEqual({
      Venue: 400,
      Food: 3600,
      Cake: 1200,
      'Party bags': 1200,
      Decorations: 400,
      Entertainment: 800,
      Spare: 400,
    });
  });

  test('are whole, never negative, and sum exactly to any budget', () => {
    fc.assert(
      fc.property(
        money,
        venue,
        fc.integer({ min: 1, max: 16 }),
        fc.integer({ min: 60, max: 1440 }),
        (budgetTotal, venueType, childAge, durationMin) => {
          const plan = planBudget(aBarePlan({ budgetTotal, venueType, childAge, durationMin }));
          expect(unallocated(plan)).toBe(0);
          expect(
            plan.categories.every(
              ({ estimateMinor }) => Number.isInteger(estimateMinor) && estimateMinor >= 0,
            ),
          ).toBe(true);
        },
      ),
      { numRuns: 1000 },
    );
  });

  test('editing one changes no other, until the budget changes', () => {
    const plan = saveCategory(aPlan(), 'budget:food', { name: 'Food', estimate: 8000 });
    expect(estimates(plan)).toEqual({ ...estimates(aPlan()), Food: 8000 });
    expect(unallocated(changeParty(plan, pack, { guestCount: 20 }))).toBe(-3000);
    expect(estimates(changeParty(plan, pack, { budgetTotal: 23000 }))).toEqual(estimates(plan));
  });

  test('the unedited share what the edited leave, never less than 0', () => {
    fc.assert(
      fc.property(money, money, venue, (estimate, budgetTotal, venueType) => {
        fc.pre(estimate !== 5000);
        const edited = saveCategory(aPlan(), 'budget:food', { name: 'Food', estimate });
        const plan = changeParty(edited, pack, { budgetTotal, venueType });
        expect(estimates(plan).Food).toBe(estimate);
        expect(unallocated(plan)).toBe(Math.min(0, budgetTotal - estimate));
      }),
    );
  });

  test('a renamed category keeps its name and still follows the budget', () => {
    const plan = saveCategory(aPlan(), 'budget:food', { name: 'Tea', estimate: 5000 });
    expect(estimates(changeParty(plan, pack, { budgetTotal: 40000 })).Tea).toBe(10000);
  });
});

describe('expenses', () => {
  test('outlive any removal of categories and change of venue', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(), { maxLength: 10 }), venue, (removals, venueType) => {
        const thinned = removals.reduce(
          (plan, n, step) =>
            removeCategory(plan, plan.categories[n % plan.categories.length].id, `new${step}`),
          aBusyPlan(),
        );
        const plan = changeParty(thinned, pack, { venueType });
        expect(totalSpent(plan)).toBe(12400);
        expect(plan.categories.map(({ id }) => id)).toEqual(
          expect.arrayContaining(plan.expenses.map(({ categoryId }) => categoryId)),
        );
      }),
    );
  });

  test("a list's expense replaces its items', and then covers them", () => {
    const bags = {
      categoryId: 'budget:bags',
      label: 'Bags',
      date: '2027-01-07',
      sourceTool: 'party-bags',
    };
    const withItem = saveExpense(aBusyPlan(), {
      ...bags,
      id: 'item',
      sourceItem: 'stickers',
      amountMinor: 390,
    });
    const withList = saveExpense(withItem, { ...bags, id: 'list', amountMinor: 2640 });
    expect([totalSpent(withItem), totalSpent(withList)]).toEqual([12790, 15040]);
    expect(expenseFor(withList, { sourceTool: 'party-bags', sourceItem: 'stickers' })?.id).toBe(
      'list',
    );
  });
});

test('switching currency keeps typed amounts at face value, and opens no gap', () => {
  const plan = switchCurrency(aBusyPlan({ budgetTotal: 17500 }), pack, 'JPY');
  expect([plan.party.budgetTotal, totalSpent(plan), unallocated(plan)]).toEqual([175, 124, 0]);
});
