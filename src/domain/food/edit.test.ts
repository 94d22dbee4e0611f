import { expect, test } from 'vitest';

import { packOf } from '#test/support/builders';
import { aBusyPlan, aPlan } from '#test/support/plans';
import { isMarked, setMark } from '@/domain/ideas/choices';
import { plannedUses } from '@/domain/ideas/uses';
import { deleteRecord, type Plan } from '@/domain/plan';
import type { FoodLine } from '@/domain/records/foodLine';
import { changeParty, replan } from '@/domain/setup/replan';

import {
  blankLine,
  canResetMenu,
  deleteLine,
  lineDraft,
  readLineDraft,
  resetLine,
  resetMenu,
  saveLine,
} from './edit';
import { isKnownDish, lineTotal } from './menu';

const pack = packOf();
const CLAWS = 'dinosaurs-raptor-claws';
const named = (plan: Plan, name: string) => plan.foodLines.find((line) => line.name === name)!;
const totalOf = (plan: Plan, name: string) => lineTotal(plan.party, named(plan, name));
const change = (plan: Plan, name: string, changes: Partial<FoodLine>) =>
  saveLine(plan, pack, { ...named(plan, name), ...changes });
const usedFor = (plan: Plan, name: string) =>
  plannedUses(plan, pack)
    .filter(({ purpose }) => purpose === name)
    .map(({ supply, qty }) => `${qty} ${supply.id}`);

test('an amount per child follows the guest count, and a fixed total does not', () => {
  const edited = change(change(aPlan(), 'Sandwiches', { perChild: 1.5 }), 'Pizza', {
    overrideQty: 8,
  });
  const larger = changeParty(edited, pack, { guestCount: 20 });
  expect(totalOf(larger, 'Sandwiches')).toBe('24 sandwiches');
  expect(totalOf(larger, 'Pizza')).toBe('8 slices');
});

test("a line's quantity alone drives its supplies", () => {
  const plan = change(change(aBusyPlan(), 'Sandwiches', { overrideQty: 30 }), 'Raptor claws', {
    overrideQty: 10,
  });
  expect(usedFor(plan, 'Sandwiches')).toEqual(['30 bread', '150 butter', '450 cheddar']);
  expect(usedFor(plan, 'Raptor claws')).toEqual(['150 puff-pastry', '50 cheddar', '50 passata']);
  expect(usedFor(change(plan, 'Raptor claws', { overrideQty: 0 }), 'Raptor claws')).toEqual([]);
});

test('a line that is reset is as it began', () => {
  const edited = change(aPlan(), 'Sandwiches', { name: 'Wraps', perChild: 1, overrideQty: 9 });
  expect(saveLine(edited, pack, resetLine(pack, named(edited, 'Wraps')))).toEqual(aPlan());
});

test("deleting an idea's line unticks it, and choosing it again brings it back", () => {
  const plan = change(aBusyPlan(), 'Raptor claws', { perChild: 5 });
  const deleted = deleteLine(plan, pack, named(plan, 'Raptor claws'));
  expect(isMarked(deleted, CLAWS)).toBe(false);
  expect(named(deleted, 'Raptor claws')).toBeUndefined();

  const again = replan(setMark(deleted, 'food-ideas', CLAWS, true), pack);
  expect(totalOf(again, 'Raptor claws')).toBe('20 claws');
});

test("an edited idea's line outlives its theme, but is no longer known", () => {
  const space = packOf('space');
  const plan = changeParty(change(aBusyPlan(), 'Raptor claws', { perChild: 5 }), space, {
    themeId: 'space',
  });
  expect(isKnownDish(space, named(plan, 'Raptor claws'))).toBe(false);
  expect(
    named(deleteLine(plan, space, named(plan, 'Raptor claws')), 'Raptor claws'),
  ).toBeUndefined();
});

test("a deleted staple stays away until the menu is reset, which keeps the parent's own lines", () => {
  const busy = aBusyPlan();
  const start = saveLine(deleteRecord(busy, 'tasks', busy.tasks[0].id), pack, {
    ...blankLine(busy.party, 'jelly'),
    name: 'Jelly',
  });
  expect(totalOf(start, 'Jelly')).toBe('10 pieces');
  expect(canResetMenu(start)).toBe(false);

  const deleted = replan(deleteLine(start, pack, named(start, 'Squash')), pack);
  expect(named(deleted, 'Squash')).toBeUndefined();
  expect(canResetMenu(deleted)).toBe(true);
  expect(resetMenu(change(deleted, 'Raptor claws', { overrideQty: 3 }), pack)).toEqual(start);
});

test('a line needs a name, and an amount or a total', () => {
  const style = { currency: 'GBP', locale: 'en-GB' } as const;
  const draft = { ...lineDraft(blankLine(aPlan().party, 'new')), perChild: '' };
  expect(readLineDraft(draft, style)).toMatchObject({
    name: { ok: false },
    perChild: { ok: false },
  });
  expect(readLineDraft({ ...draft, overrideQty: '3' }, style)).toMatchObject({
    perChild: { value: 0 },
    overrideQty: { value: 3 },
  });
});
