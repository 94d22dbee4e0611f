import { expect, test } from 'vitest';

import { aParty } from '#test/support/builders';

import { supervisionOf } from './supervision';

test.each([
  [1, 20],
  [2, 15],
  [3, 15],
  [4, 10],
  [8, 10],
  [9, 8],
  [12, 8],
  [13, 6],
  [16, 6],
])('60 children, the youngest aged %i, need %i adults', (youngestAge, needed) => {
  expect(supervisionOf(aParty({ childAge: 16, youngestAge, guestCount: 60 })).needed).toBe(needed);
});

test('rounds up, and never asks for fewer than two', () => {
  expect(supervisionOf(aParty({ guestCount: 13, adults: 1 }))).toMatchObject({
    needed: 3,
    short: 2,
  });
  expect(supervisionOf(aParty({ guestCount: 1, adults: 6 }))).toMatchObject({
    needed: 2,
    short: 0,
  });
});

test('goes by the birthday child when they are the youngest', () => {
  expect(supervisionOf(aParty({ childAge: 3, youngestAge: 6 })).needed).toBe(3);
});
