import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatHelping, PARTS, readHelping, readTotal } from './helping';

const cups = { unit: 'cup', grouping: ',' };

test.each([
  [0.5, ['0.5', '0,5', '.5', ',5', '0.50', '1/2', ' 1 / 2 ', '½', 'Half', 'half a cup', '０.５']],
  [1.5, ['1½', '1 ½', '1 1/2', '3/2', '1,5', '1.5 cups', '1\u00a01/2']],
  [2 / 3, ['2/3', '⅔']],
  [0.125, ['1/8', '⅛', '0.125']],
  [2, ['2', '2.', '02', '2 Cups']],
  [1000, ['1000', '1,000']],
  [0, ['0']],
])('reads %d as people type it', (value, spellings) => {
  for (const typed of spellings)
    expect(readHelping(typed, cups), typed).toEqual({ ok: true, value });
});

test.each([
  ['', 'Enter just a number'],
  ['lots', 'Enter just a number'],
  ['2-3', 'Enter just a number'],
  ['1/0', 'Enter just a number'],
  ['1e3', 'Enter just a number'],
  ['9'.repeat(100_000), 'Enter just a number'],
  ['-1', 'below 0'],
  ['1001', '1000 or less'],
  ['0.333', '2 decimal places'],
  ['1.250', 'thousands or decimals'],
  ['1 2', 'out of place'],
])('refuses amount %#, naming the cause', (typed, cause) => {
  expect(readHelping(typed, cups)).toEqual({ ok: false, error: expect.stringContaining(cause) });
});

test('a total is whole, and in the unit of its line', () => {
  const grams = { unit: 'g', grouping: ',' };
  expect(readTotal('1,200 g', grams)).toEqual({ ok: true, value: 1200 });
  expect(readTotal('2 kg', grams).ok).toBe(false);
  expect(readTotal('200001', grams).ok).toBe(false);
  expect(readTotal('2.5', grams)).toEqual({
    ok: false,
    error: 'Round the total to a whole number.',
  });
});

test('whatever is shown reads back as the same amount', () => {
  expect([2, 0.5, 1 / 3, 1.125].map(formatHelping)).toEqual(['2', '0.5', '1/3', '1 1/8']);
  fc.assert(
    fc.property(fc.nat(1000 * PARTS), fc.constantFrom(',', '.'), (parts, grouping) => {
      const value = parts / PARTS;
      expect(readHelping(formatHelping(value), { unit: 'g', grouping })).toEqual({
        ok: true,
        value,
      });
    }),
  );
});
