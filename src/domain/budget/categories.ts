import { LIMITS } from '@/domain/limits';
import type { MoneyStyle } from '@/domain/money/format';
import { readMoney } from '@/domain/money/read';
import { deleteRecord, type Plan, putRecord } from '@/domain/plan';
import { type Readings, readText, refuse } from '@/domain/reading';

import { categoryOf } from './plan';

type CategoryValues = { name: string; estimate: number };

const CATCH_ALL = 'Other';

export function readCategoryDraft(
  plan: Plan,
  id: string | undefined,
  draft: { name: string; estimate: string },
  style: MoneyStyle,
): Readings<CategoryValues> {
  const taken = plan.categories.some(
    (other) => other.id !== id && other.name.toLowerCase() === draft.name.trim().toLowerCase(),
  );
  return {
    name: taken
      ? refuse('There is already a category with this name.')
      : readText(draft.name, LIMITS.titleLength, 'Give the category a name.'),
    estimate: readMoney(draft.estimate, style),
  };
}

/** Adds the category if the id is new. No other estimate changes. */
export function saveCategory(plan: Plan, id: string, { name, estimate }: CategoryValues): Plan {
  const category = plan.categories.find((other) => other.id === id);
  const estimated = estimate !== category?.estimateMinor;
  if (!estimated && name === category.name) return plan;

  return putRecord(plan, 'categories', {
    ...(category ?? { id, partyId: plan.party.id, generated: false }),
    name,
    estimateMinor: estimate,
    userEdited: true,
    estimateSetByParent: estimated || category.estimateSetByParent,
  });
}

/** The name of the category that takes a removed one's expenses. */
export function heirName(plan: Plan, id: string): string {
  const spare = categoryOf(plan, 'spare');
  return spare && spare.id !== id ? spare.name : CATCH_ALL;
}

/** `spareId` is for the category that takes the expenses, if one has to be made. */
export function removeCategory(plan: Plan, id: string, spareId: string): Plan {
  const rest = deleteRecord(plan, 'categories', id);
  if (!plan.expenses.some(({ categoryId }) => categoryId === id)) return rest;

  const name = heirName(plan, id);
  const heir = rest.categories.find((category) => category.name === name);
  return {
    ...(heir ? rest : saveCategory(rest, spareId, { name, estimate: 0 })),
    expenses: plan.expenses.map((expense) =>
      expense.categoryId === id ? { ...expense, categoryId: heir?.id ?? spareId } : expense,
    ),
  };
}
