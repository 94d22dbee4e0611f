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

function afterPaying(kind: string, amountMinor: number, sourceTool?: string) {
  const expense = {
    id: kind,
    partyId: 'mia',
    categoryId: `budget:${kind}`,
    label: kind,
    date: '2027-01-05',
    amountMinor,
    sourceTool,
  };
  return roomAfter({ ...plan, expenses: [expense] }, pack, list);
}

test("the hall's money is kept back until it is paid, and a dearer hall leaves less", () => {
  expect(afterPaying('venue', 2000)).toEqual({
    roomMinor: ROOM,
    keptMinor: 4000,
    keptFor: ['Venue'],
  });
  expect(afterPaying('venue', 9000)).toEqual({ roomMinor: ROOM - 3000, keptMinor: 0, keptFor: [] });
});

test('shopping that was added to the budget counts once', () => {
  expect(afterPaying('bags', 1000, 'party-bags').roomMinor).toBe(ROOM);
  expect(afterPaying('food', menuCost(plan, pack) + 500, 'food-planner').roomMinor).toBe(
    ROOM - 500,
  );
  expect(afterPaying('food', 500).roomMinor).toBe(ROOM - 500);
});
