import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sumOf } from '@/domain/lists';

import { type Claim, shareMinutes } from './shareMinutes';

const upTo = (most: number): Claim => [5, most];

test('steps shrink in proportion, around a fixed one', () => {
  expect(shareMinutes(45, [upTo(40), [15], upTo(20)])).toEqual([20, 15, 10]);
});

test('an earlier round is served first', () => {
  const game: Claim = [5, 5, 20];
  expect(shareMinutes(30, [game, [5, 25, 25]])).toEqual([5, 25]);
});

test('odd minutes go to the last step that can vary', () => {
  expect(shareMinutes(48, [upTo(20), upTo(20), [15]])).toEqual([15, 18, 15]);
});

test('too few or too many minutes give every step its least or its most', () => {
  expect(shareMinutes(-10, [upTo(20), [15]])).toEqual([5, 15]);
  expect(shareMinutes(90, [upTo(17), upTo(20)])).toEqual([17, 20]);
  expect(shareMinutes(90, [upTo(Infinity), [20]])).toEqual([70, 20]);
  expect(shareMinutes(90, [])).toEqual([]);
});

test('the shares add up to any total that is possible', () => {
  const mosts = fc.array(fc.integer({ min: 5, max: 90 }), { minLength: 1, maxLength: 11 });
  fc.assert(
    fc.property(mosts, fc.nat(600), (wanted, total) => {
      const shares = shareMinutes(total, wanted.map(upTo));
      const possible = Math.max(5 * wanted.length, Math.min(total, sumOf(wanted, Number)));
      expect(sumOf(shares, Number)).toBe(possible);
      expect(Math.min(...shares)).toBeGreaterThanOrEqual(5);
    }),
    { numRuns: 500 },
  );
});
