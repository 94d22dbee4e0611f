import { expect, test } from 'vitest';

import { aBarePlan, aGuest } from '#test/support/builders';

import { archivedPlans, archiveWarning } from './archive';

const AFTERWARDS = new Date(2027, 0, 30, 16, 0);

test.each([
  [new Date(2027, 0, 30, 13, 59), /^This party has not happened yet. It is on Saturday 30 January/],
  [new Date(2027, 0, 30, 15, 59), /^This party has not finished yet/],
  [AFTERWARDS, /^In the archive .* This cannot be undone\.$/],
])('at %s the warning reads %s', (now, warning) => {
  expect(archiveWarning(aBarePlan(), now)).toMatch(warning);
});

test('the warning counts the guests who came and have not been thanked', () => {
  const guests = [
    aGuest('Ava'),
    aGuest('Ben', { thankYouSent: true }),
    aGuest('Cy', { rsvp: 'no' }),
  ];
  expect(archiveWarning(aBarePlan({}, { guests }), AFTERWARDS)).toMatch(
    /^1 thank-you is still to send\./,
  );
});

test('the archive holds the archived parties, latest first', () => {
  const plans = [
    aBarePlan({ id: 'three', status: 'archived', date: '2025-01-30' }),
    aBarePlan({ id: 'five' }),
    aBarePlan({ id: 'four', status: 'archived', date: '2026-01-30' }),
  ];
  expect(archivedPlans(plans).map(({ party }) => party.id)).toEqual(['four', 'three']);
});
