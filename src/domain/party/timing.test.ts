import { expect, test } from 'vitest';

import { aBarePlan, aParty } from '#test/support/builders';

import { timeRange } from './describe';
import { soonestFirst } from './order';
import { countdownTo, daysLeftLabel, isPartyDay, momentAt } from './timing';

// The clocks go forward at 01:00 on 28 March 2027.
const sleepover = aParty({ date: '2027-03-27', startTime: '17:00', durationMin: 17 * 60 });

test('the countdown has three states', () => {
  const at = (time: string) => countdownTo(aParty(), new Date(time));
  expect(at('2027-01-07T09:47:24Z')).toEqual({
    phase: 'before',
    days: 23,
    hours: 4,
    minutes: 12,
    seconds: 36,
  });
  expect(at('2027-01-30T14:00:00Z')).toEqual({ phase: 'during' });
  expect(at('2027-01-30T16:00:00Z')).toEqual({ phase: 'after' });
});

test('across a clock change, the countdown is elapsed time and pickup is wall-clock time', () => {
  expect(
    countdownTo(aParty({ date: '2027-03-28' }), new Date('2027-03-27T14:00:00Z')),
  ).toMatchObject({ days: 0, hours: 23 });
  expect(momentAt(sleepover, sleepover.durationMin)).toEqual(new Date('2027-03-28T10:00:00+01:00'));
  expect(timeRange(sleepover, '12h')).toBe('5:00 pm to Sun 10:00 am');
});

test.each([
  ['2027-03-26T23:59:00Z', false],
  ['2027-03-27T00:00:00Z', true],
  ['2027-03-28T09:59:00+01:00', true],
  ['2027-03-28T10:00:00+01:00', false],
])('at %s, an overnight party is on: %s', (time, expected) => {
  expect(isPartyDay(sleepover, new Date(time))).toBe(expected);
});

test('days left are calendar days', () => {
  const labels = ['2027-01-07', '2027-01-29', '2027-01-30', '2027-02-02'].map((today) =>
    daysLeftLabel(aParty(), today),
  );
  expect(labels).toEqual(['23 days left', 'Tomorrow', 'Today', '3 days ago']);
});

test('the soonest party comes first, and one that is over last', () => {
  const plans = ['2027-01-02', '2027-03-01', '2027-01-07'].map((date) => aBarePlan({ date }));
  expect(soonestFirst(plans, '2027-01-07').map(({ party }) => party.date)).toEqual([
    '2027-01-07',
    '2027-03-01',
    '2027-01-02',
  ]);
});
