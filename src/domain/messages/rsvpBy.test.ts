import fc from 'fast-check';
import { expect, test } from 'vitest';

import { aBarePlan, aParty } from '#test/support/builders';
import { shiftDay } from '@/domain/calendar';
import { VENUES } from '@/domain/packs/vocabulary';

import { holdRsvpBy, laterRsvpBy, readRsvpBy, rsvpByOf, rsvpByToQuote } from './rsvpBy';

test.each([
  ['hall', '2027-01-07', '2027-01-20'],
  ['home', '2027-01-07', '2027-01-23'],
  ['hall', '2027-01-24', '2027-01-27'],
  ['hall', '2027-01-29', '2027-01-29'],
  ['hall', '2027-01-30', undefined],
  ['hall', '2027-02-03', undefined],
] as const)('a %s party on 30 January, seen on %s, quotes %s', (venueType, today, day) => {
  expect(rsvpByToQuote(aParty({ venueType }), today)).toBe(day);
});

test('starts between today and the party, and stays put once a message has gone out', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...VENUES),
      fc.integer({ min: 1, max: 60 }),
      fc.nat(70),
      (venueType, daysLeft, daysLater) => {
        const plan = aBarePlan({ venueType });
        const today = shiftDay(plan.party.date, -daysLeft);
        const day = rsvpByOf(plan.party, today);

        expect(today <= day && day < plan.party.date).toBe(true);
        expect(rsvpByOf(holdRsvpBy(plan, today).party, shiftDay(today, daysLater))).toBe(day);
      },
    ),
  );
});

test('a party brought forward past its deadline gets a new one', () => {
  const plan = aBarePlan({ rsvpBy: '2027-01-20', date: '2027-01-15' });
  expect(rsvpByOf(plan.party, '2027-01-07')).toBe('2027-01-11');
  expect(holdRsvpBy(plan, '2027-01-07').party.rsvpBy).toBe('2027-01-11');
});

test('a deadline that has passed is not quoted, and a later one is offered', () => {
  const party = aParty({ rsvpBy: '2027-01-20', date: '2027-03-20' });
  expect(laterRsvpBy(party, '2027-01-20')).toBeUndefined();
  expect(rsvpByToQuote(party, '2027-01-21')).toBeUndefined();
  expect(laterRsvpBy(party, '2027-01-21')).toBe('2027-03-10');
  expect(laterRsvpBy(party, '2027-03-20')).toBeUndefined();
});

test('a message that quotes no deadline stores none', () => {
  const plan = aBarePlan();
  expect(holdRsvpBy(plan, '2027-01-30')).toBe(plan);
});

test.each([
  ['2027-01-07', { value: '2027-01-07' }],
  ['2027-01-30', { value: '2027-01-30' }],
  ['2027-01-06', { error: 'That day has passed. Choose today or later.' }],
  ['2027-01-31', { error: 'That is after the party. Choose Sat 30 Jan or earlier.' }],
  ['0027-01-20', { error: 'Check the year.' }],
  ['', { error: 'Choose a date.' }],
])('reads "%s"', (typed, reading) => {
  expect(readRsvpBy(typed, aParty(), '2027-01-07')).toMatchObject(reading);
});
