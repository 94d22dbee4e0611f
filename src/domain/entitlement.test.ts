import fc from 'fast-check';
import { expect, test } from 'vitest';

import { nextEntitlement } from './entitlement';

const PRO = { proUnlocked: true, lastVerifiedAt: '2027-01-01T10:00:00.000Z' };
const FREE = { ...PRO, proUnlocked: false };
const MISSING = { ...PRO, missingSince: PRO.lastVerifiedAt };
const NEXT_DAY = '2027-01-02T10:00:00.000Z';
const ABSENT = { status: 'ok', proUnlocked: false } as const;

test.each([undefined, FREE, PRO, MISSING])(
  'a purchase unlocks and is dated, from %j',
  (current) => {
    for (const status of ['ok', 'failed'] as const) {
      expect(nextEntitlement(current, { status, proUnlocked: true }, new Date(NEXT_DAY))).toEqual({
        proUnlocked: true,
        lastVerifiedAt: NEXT_DAY,
      });
    }
  },
);

test('a failed or cancelled check changes nothing, however late', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(undefined, FREE, PRO),
      fc.constantFrom('failed', 'cancelled'),
      fc.date({ noInvalidDate: true }),
      (current, status, now) => {
        expect(nextEntitlement(current, { status, proUnlocked: false }, now)).toBe(current);
      },
    ),
  );
});

test.each([undefined, FREE])('finding no purchase leaves %j as it is', (current) => {
  expect(nextEntitlement(current, ABSENT, new Date(NEXT_DAY))).toBe(current);
});

test('one empty answer never locks, however long ago the purchase was last seen', () => {
  const missingSince = '2028-01-01T10:00:00.000Z';
  expect(nextEntitlement(PRO, ABSENT, new Date(missingSince))).toEqual({ ...PRO, missingSince });
});

test('a purchase locks once it has been missing for 14 days', () => {
  expect(nextEntitlement(MISSING, ABSENT, new Date('2027-01-15T09:59:59Z'))).toBe(MISSING);
  expect(nextEntitlement(MISSING, ABSENT, new Date('2027-01-15T10:00:00Z'))).toEqual({
    proUnlocked: false,
    lastVerifiedAt: '2027-01-15T10:00:00.000Z',
  });
});

test('a refund locks at once', () => {
  expect(nextEntitlement(PRO, { ...ABSENT, refunded: true }, new Date(NEXT_DAY))).toEqual({
    proUnlocked: false,
    lastVerifiedAt: NEXT_DAY,
  });
});

test('a check dated in the future starts the grace period now', () => {
  const ahead = { ...PRO, missingSince: '2037-01-01T10:00:00.000Z' };
  expect(nextEntitlement(ahead, ABSENT, new Date(NEXT_DAY))).toEqual({
    ...PRO,
    missingSince: NEXT_DAY,
  });
});
