import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { CURRENCIES } from './currencies';
import { formatMoney, moneyToField } from './format';
import { readMoney, readPrice } from './read';

const UK = { currency: 'GBP', locale: 'en-GB' } as const;
const styles = fc.record({
  currency: fc.constantFrom(...CURRENCIES),
  locale: fc.constantFrom(
    'en-GB',
    'en-US',
    'en-IN',
    'en-ZA',
    'de-DE',
    'de-CH',
    'fr-FR',
    'es-ES',
    'nl-NL',
    'sv-SE',
    'ja-JP',
    'ar-AE',
    'ar-EG',
  ),
});
const refusal = (cause: string) => ({ ok: false, error: expect.stringContaining(cause) });

describe('readMoney', () => {
  it.each([
    ['12', 1200],
    ['12.5', 1250],
    [' £ 12.50 ', 1250],
    ['12,50', 1250],
    ['19.99', 1999],
    ['.5', 50],
    ['12.', 1200],
    ['0', 0],
    ['1,250', 125000],
    ['1,250.00', 125000],
    ['1.250,00', 125000],
    ['1 250,5', 125050],
    ['1,25,000', 12500000],
    ['99p', 99],
    ['£1.50p', 150],
    ['20 quid', 2000],
    ['gbp 20', 2000],
    ['１２', 1200],
    ['9,999,999', 999999900],
  ])('reads %j as %i', (typed, value) => {
    expect(readMoney(typed, UK)).toEqual({ ok: true, value });
  });

  it.each([
    ['1.250', 'EUR', 'de-DE', 125000],
    ['Rs.500/-', 'INR', 'en-IN', 50000],
    ['50 kr.', 'DKK', 'da-DK', 5000],
    ['1,250円', 'JPY', 'ja-JP', 1250],
    ['200.00', 'JPY', 'en-GB', 200],
    ['75c', 'USD', 'en-US', 75],
  ] as const)('reads %j in %s and %s', (typed, currency, locale, value) => {
    expect(readMoney(typed, { currency, locale })).toEqual({ ok: true, value });
  });

  it.each([
    [' ', 'Enter an amount'],
    ['$12', 'another currency'],
    ['12 euros', 'another currency'],
    ['-5', 'negative'],
    ['£−5', 'negative'],
    ['(5.00)', 'negative'],
    ['1.2345', 'decimal places'],
    ['0,250', 'decimal places'],
    ['1.250', 'could mean'],
    ['0.99p', 'could mean'],
    ['£99p', 'could mean'],
    ['1,2,3', 'out of place'],
    ['12 50', 'out of place'],
    ['1,250,00', 'out of place'],
    ['10000000', 'up to £9,999,999'],
    ['1e3', 'in numbers'],
    ['5k', 'in numbers'],
    ['10-15', 'one amount'],
  ])('refuses %j and says why', (typed, cause) => {
    expect(readMoney(typed, UK)).toEqual(refusal(cause));
  });

  it('follows the device’s grouping mark and the currency’s decimals', () => {
    expect(readMoney('1,250', { currency: 'EUR', locale: 'de-DE' })).toEqual(refusal('could mean'));
    expect(readMoney('12.5', { currency: 'JPY', locale: 'en-GB' })).toEqual(refusal('no decimal'));
    expect(readMoney('US$5', { currency: 'CAD', locale: 'en-CA' })).toEqual(refusal('another'));
  });

  it('reads back whatever the app shows', () => {
    fc.assert(
      fc.property(fc.nat(9_999_999), styles, (value, style) => {
        expect(readMoney(moneyToField(value, style), style)).toEqual({ ok: true, value });
        expect(readMoney(formatMoney(value, style), style)).toEqual({ ok: true, value });
      }),
      { numRuns: 2000 },
    );
  });

  it('accepts a jumble of digits and marks only at its plain value', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'001259.,'), maxLength: 10 }), (typed) => {
        const reading = readMoney(typed, UK);
        const plain = typed
          .replace(/[.,](?=\d{0,2}$)/, '_')
          .replace(/[.,]/g, '')
          .replace('_', '.');
        if (reading.ok) expect(reading.value).toBe(Math.round(Number(plain) * 100));
      }),
      { numRuns: 5000 },
    );
  });
});

describe('readPrice', () => {
  it.each([
    '£2.00 for 12',
    '2.00 for 12',
    '12 for £2',
    '12 for 2.00',
    '2/12',
    '12 / £2',
    '£2 per pack of 12',
    '2 for a pack of 12',
    'Pack of 12 for 2',
    '12 pack £2',
    '£2 (12pk)',
    '£2 / 12 pcs',
    '£2 a dozen',
  ])('reads %j as a pack', (typed) => {
    expect(readPrice(typed, UK)).toEqual({ ok: true, value: { costMinor: 200, count: 12 } });
  });

  it.each([
    ['0.15', 15],
    ['15p each', 15],
    ['£0.15 per item', 15],
    ['2', 200],
  ])('reads %j as one item', (typed, costMinor) => {
    expect(readPrice(typed, UK)).toEqual({ ok: true, value: { costMinor, count: 1 } });
  });

  it.each([
    ['', 'Enter an amount'],
    ['3 for 2', 'Either number'],
    ['£2 for 0', 'from 1 to 1000'],
    ['£2 for', 'such as'],
    ['£2 for 1.5', 'such as'],
    ['pack of 12', 'such as'],
    ['1/2/3', 'such as'],
    ['$2 for 12', 'another currency'],
    ['£2 x 12', 'one amount'],
  ])('refuses %j and says why', (typed, cause) => {
    expect(readPrice(typed, UK)).toEqual(refusal(cause));
  });

  it('reads back any pack price that the app shows', () => {
    fc.assert(
      fc.property(
        fc.nat(999_999),
        fc.integer({ min: 1, max: 1000 }),
        styles,
        (costMinor, count, style) => {
          const typed = `${formatMoney(costMinor, style)} for ${count}`;
          expect(readPrice(typed, style)).toEqual({ ok: true, value: { costMinor, count } });
        },
      ),
      { numRuns: 1000 },
    );
  });
});

it.each([readMoney, readPrice])('answers any text, and refuses a megabyte', (read) => {
  expect(read('1'.repeat(1_000_000), UK)).toEqual(refusal('too long'));
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), styles, (typed, style) => {
      if (read(typed, style).ok) expect(typed.normalize('NFKC')).toMatch(/\d/);
    }),
    { numRuns: 2000 },
  );
});
