import { expect, it } from 'vitest';

import { findRepeats } from './repeats';

it('ignores case, accents, spacing and punctuation', () => {
  expect(
    findRepeats(['ZOE', ' mary  jane', 'Sam O’Neil', 'Zoe B'], ['Zoë', 'Mary-Jane', "Sam O'Neil"]),
  ).toEqual([true, true, true, false]);
});

it('marks the later of two in one list, and never a blank', () => {
  expect(findRepeats(['Ava', '', 'ava', ''], [])).toEqual([false, false, true, false]);
});
