import { expect, test } from 'vitest';

import { packOf } from '#test/support/builders';
import { aBusyPlan, aPlan } from '#test/support/plans';
import { setMark } from '@/domain/ideas/choices';
import { contentWarnings } from '@/domain/ideas/describe';
import type { Plan } from '@/domain/plan';

import { lineContents, linesByMeal, lineTotal, menuCost } from './menu';
import { planFood } from './plan';
import { STAPLES } from './staples';

const pack = packOf();
const totalsByMeal = (plan: Plan) =>
  linesByMeal(plan).map(([, lines]) => lines.map((line) => lineTotal(plan.party, line)).join(', '));

test('a new party has a menu for the children alone', () => {
  expect(totalsByMeal(aPlan())).toEqual([
    '20 sandwiches, 10 slices, 144 g, 384 g, 5 satsumas, 20 biscuits, 20 cups',
    '',
    '',
  ]);
});

test("breakfast and the adults' food are separate lines", () => {
  expect(totalsByMeal(aPlan({ startTime: '17:00', durationMin: 17 * 60, adults: 3 }))).toEqual([
    totalsByMeal(aPlan())[0],
    '10 bowls, 10 croissants, 10 cups',
    '6 rolls, 5 cups',
  ]);
});

test('the menu is priced in whole packs', () => {
  const sandwiches = 95 + 210 + 290;
  expect(menuCost(aPlan(), pack)).toBe(sandwiches + 2 * 280 + 125 + 2 * 95 + 145 + 75 + 130);
});

test("a chosen savoury takes the pizza's place, and planning again changes nothing", () => {
  const plan = aBusyPlan();
  const names = plan.foodLines.map(({ name }) => name);
  expect(names).toContain('Raptor claws');
  expect(names).not.toContain('Pizza');
  expect(planFood(plan, pack)).toEqual(plan);
});

test('every staple names supplies that exist', () => {
  const ids = Object.values(STAPLES).flatMap(({ supplies }) => Object.keys(supplies));
  expect(ids.filter((id) => !pack.supplies.has(id))).toEqual([]);
});

test.each([1, 3, 4, 5])('the suggested menu holds no hazard at age %d', (childAge) => {
  const plan = aPlan({ childAge, startTime: '17:00', durationMin: 17 * 60, adults: 2 });
  expect(
    plan.foodLines.flatMap((line) => contentWarnings(plan, lineContents(plan, pack, line))),
  ).toEqual([]);
});

test.each([
  ['dinosaurs', 'Sandwich herd', 'Sandwiches'],
  ['superheroes', 'The team-up sub', 'Sandwiches'],
  ['farm', 'Piglet rolls', 'Sandwiches'],
  ['farm', 'Pull-your-own carrots', 'Pizza'],
  ['dinosaurs', 'Chocolate tar pits', 'Biscuits'],
])('%s: %s takes the place of %s alone', (themeId, title, staple) => {
  const themed = packOf(themeId);
  const before = aPlan({ themeId });
  const { id } = themed.foods.find((food) => food.title === title)!;
  const names = (plan: Plan) => plan.foodLines.map(({ name }) => name);
  expect(names(planFood(setMark(before, 'food-ideas', id, true), themed))).toEqual([
    ...names(before).filter((name) => name !== staple),
    title,
  ]);
});

test('adults get tea indoors, and a cold drink in the park', () => {
  const drinks = (['hall', 'outdoor'] as const).map((venueType) =>
    aPlan({ venueType, adults: 4 }).foodLines.filter(
      ({ forAdults, unit }) => forAdults && unit === 'cup',
    ),
  );
  expect(drinks).toMatchObject([[{ name: 'Tea for adults' }], [{ name: 'Juice for adults' }]]);
});
