import { expect, test } from 'vitest';

import { packOf } from '#test/support/builders';
import { aPlan } from '#test/support/plans';
import { menuCost } from '@/domain/food/menu';

import { shoppingList } from './list';
import { roomAfter } from './room';

const pack = packOf();
const plan = aPlan();
const list = shoppingList(plan, pack);
const ROOM = 20000 - 6000 - list.totalMinor;

function afterPaying(kind: string, amountMinor: number, sourceTool?: string, tally = list) {
  const expense = {
    id: kind,
    partyId: 'mia',
    categoryId: `budget:${kind}`,
    label: kind,
    date: '2027-01-05',
    amountMinor,
    sourceTool,
  };
  return roomAfter({ ...plan, expenses: [expense] }, pack, tally);
}

test("the hall's money is kept back until it is paid, and a dearer hall leaves less", () => {
  expect(afterPaying('venue', 2000)).toMatchObject({
    roomMinor: ROOM,
    keptMinor: 4000,
    keptFor: ['Venue'],
  });
  expect(afterPaying('venue', 9000)).toMatchObject({
    roomMinor: ROOM - 3000,
    keptMinor: 0,
    keptFor: [],
  });
});

test('shopping that was added to the budget counts once', () => {
  expect(afterPaying('bags', 1000, 'party-bags').roomMinor).toBe(ROOM);
  expect(afterPaying('food', menuCost(plan, pack) + 500, 'food-planner').roomMinor).toBe(
    ROOM - 500,
  );
  expect(afterPaying('food', 500).roomMinor).toBe(ROOM - 500);
});

test('what is ticked as bought weighs on the budget until it is recorded', () => {
  const bought = { ...list, toBuyMinor: list.totalMinor - 3000 };
  expect(roomAfter(plan, pack, bought)).toMatchObject({ roomMinor: ROOM, unrecordedMinor: 3000 });
  expect(afterPaying('venue', 3000, undefined, bought).unrecordedMinor).toBe(3000);
  expect(afterPaying('cake', 3000, 'suppliers', bought).unrecordedMinor).toBe(3000);
  expect(afterPaying('food', 3000, undefined, bought)).toMatchObject({
    roomMinor: ROOM,
    unrecordedMinor: 0,
  });
});
