import fc from 'fast-check';
import { expect, it } from 'vitest';

import { atFaceValue, CURRENCIES, fromPence } from './currencies';

it('prices an estimate in each currency', () => {
  expect(fromPence(1999, 'GBP')).toBe(1999);
  expect(fromPence(15, 'USD')).toBe(23);
  expect(fromPence(15, 'JPY')).toBe(26);
  expect(fromPence(100, 'INR')).toBe(5500);
  expect(fromPence(0, 'EUR')).toBe(0);
});

it('gives every priced item a whole, positive price', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e6 }),
      fc.constantFrom(...CURRENCIES),
      (pence, currency) => {
        const minor = fromPence(pence, currency);
        expect(Number.isInteger(minor) && minor > 0).toBe(true);
      },
    ),
  );
});

it('keeps the face value of a typed amount', () => {
  expect(atFaceValue(20000, 'GBP', 'USD')).toBe(20000);
  expect(atFaceValue(20000, 'GBP', 'JPY')).toBe(200);
  expect(atFaceValue(200, 'JPY', 'GBP')).toBe(20000);
  expect(atFaceValue(1250, 'GBP', 'JPY')).toBe(13);
  expect(atFaceValue(15, 'GBP', 'JPY')).toBe(1);
});
