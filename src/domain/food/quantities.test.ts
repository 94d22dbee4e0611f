import fc from 'fast-check';
import { expect, test } from 'vitest';

import { aParty } from '#test/support/builders';
import type { FoodLine } from '@/domain/records/foodLine';

import { blankLine } from './edit';
import {
  cakePortions,
  cakeWorking,
  childrenQuantity,
  lineQuantity,
  lineWorking,
} from './quantities';

const aLine = (changes: Partial<FoodLine>) => ({ ...blankLine(aParty(), 'line'), ...changes });

test.each([
  [{}, { perChild: 2 }, 20, '12 × 2 × 0.8 = 19.2, rounded up'],
  [{ guestCount: 25, childAge: 7 }, { perChild: 2.2 }, 55, '25 × 2.2 × 1 = 55'],
  [{ childAge: 9 }, { perChild: 2 / 3 }, 8, '12 × 2/3 × 1 = 8'],
  [{ guestCount: 10 }, { perChild: 1 / 3 }, 3, '10 × 1/3 × 0.8 = 2.666…, rounded up'],
  [{ adults: 5 }, { perChild: 1.5, forAdults: true }, 8, '5 × 1.5 = 7.5, rounded up'],
  [{}, { perChild: 2, overrideQty: 0 }, 0, 'Your own total, in place of 20'],
  [{}, { perChild: 0, overrideQty: 3 }, 3, 'Your own total'],
])('%o with %o comes to %d: %s', (party, line, quantity, working) => {
  expect(lineQuantity(aParty(party), aLine(line))).toBe(quantity);
  expect(lineWorking(aParty(party), aLine(line))).toBe(working);
});

test('the formula is exact at every age, and adults never change it', () => {
  const from1To = (max: number) => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(
      from1To(60),
      from1To(16),
      fc.nat(120),
      fc.nat(1000),
      (guestCount, childAge, adults, hundredths) => {
        const tenths = [6, 8, 10][Math.floor((childAge - 1) / 3)] ?? 12;
        const exact = (BigInt(guestCount * hundredths * tenths) + 999n) / 1000n;
        expect(childrenQuantity(aParty({ guestCount, childAge, adults }), hundredths / 100)).toBe(
          Number(exact),
        );
      },
    ),
    { numRuns: 3000 },
  );
});

test('50 people need 55 portions of cake, not 56', () => {
  const party = aParty({ guestCount: 30, adults: 20 });
  expect(cakePortions(party)).toBe(55);
  expect(cakeWorking(party)).toBe('30 guests + 20 adults + 10% = 55');
  expect(cakeWorking(aParty({ adults: 1 }))).toBe('12 guests + 1 adult + 10% = 14.3, rounded up');
  expect(cakePortions(aParty({ guestCount: 60, adults: 120 }))).toBe(198);
});
