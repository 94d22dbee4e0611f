import { expect, test } from 'vitest';

import { aGuest } from '#test/support/builders';

import { byName } from './headcount';

test('an accent or a capital does not move a name in the list', () => {
  const guests = ['Ezra', 'Élise', 'emma', 'Eddie'].map((name) => aGuest(name));
  expect(byName(guests).map(({ childName }) => childName)).toEqual([
    'Eddie',
    'Élise',
    'emma',
    'Ezra',
  ]);
});
