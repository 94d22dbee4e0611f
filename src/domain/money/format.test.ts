import { expect, it } from 'vitest';

import { formatMoney, formatRoughMoney, moneyToField } from './format';

const UK = { currency: 'GBP', locale: 'en-GB' } as const;

it.each([
  [4960, 'GBP', 'en-GB', '£49.60'],
  [-350, 'GBP', 'en-GB', '-£3.50'],
  [-0, 'GBP', 'en-GB', '£0.00'],
  [20000, 'USD', 'en-GB', '$200.00'],
  [1250, 'JPY', 'en-GB', '¥1,250'],
  [125000, 'EUR', 'de-DE', '1.250,00\u00a0€'],
  [12500000, 'INR', 'en-IN', '₹1,25,000.00'],
  [1250, 'CHF', 'en-GB', 'CHF\u00a012.50'],
] as const)('shows %i %s in %s as %s', (minor, currency, locale, text) => {
  expect(formatMoney(minor, { currency, locale })).toBe(text);
});

it('throws on a fraction of a minor unit', () => {
  expect(() => formatMoney(16.5, UK)).toThrow(RangeError);
});

it('rounds an estimate, but never down to nothing', () => {
  expect([0, 1, 449, 450].map((minor) => formatRoughMoney(minor, UK))).toEqual([
    '£0',
    '£1',
    '£4',
    '£5',
  ]);
});

it('fills a field with the marks of the device’s keypad', () => {
  expect([1250, 20000, 5].map((minor) => moneyToField(minor, UK))).toEqual([
    '12.50',
    '200',
    '0.05',
  ]);
  expect(moneyToField(125050, { currency: 'EUR', locale: 'de-DE' })).toBe('1250,50');
});
