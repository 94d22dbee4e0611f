import { expect, test } from 'vitest';

import { aParty, PACK_IDS, packOf } from '#test/support/builders';

import { dealBingo } from './bingoCards';
import { toppedUp } from './children';

const CHILDREN = toppedUp([], 201);

test.each(PACK_IDS)(
  '%s: no two cards hold the same things, and the caller has them all',
  (themeId) => {
    for (const [childAge, squares] of [
      [3, 9],
      [7, 16],
      [11, 24],
    ]) {
      const { cards, calls } = dealBingo(aParty({ themeId, childAge }), packOf(themeId), CHILDREN);
      const hands = cards.map((card) => [...new Set(card.calls.map(({ word }) => word))].sort());

      expect(new Set(hands.map(String)).size).toBe(CHILDREN.length);
      expect(new Set(hands.map(({ length }) => length))).toEqual(new Set([squares]));
      expect(new Set(hands.flat())).toEqual(new Set(calls.map(({ word }) => word)));
    }
  },
);

test('every square has a picture while the youngest child may not read', () => {
  const { calls } = dealBingo(aParty({ childAge: 11, youngestAge: 4 }), packOf(), CHILDREN);
  expect(calls.every(({ art }) => art)).toBe(true);
});

test("a child's card stays the same when another child joins", () => {
  const cardsOf = (...ids: string[]) =>
    dealBingo(
      aParty(),
      packOf(),
      ids.map((id) => ({ id })),
    ).cards;
  expect(cardsOf('ava', 'leo').at(-1)).toEqual(cardsOf('leo')[0]);
});
