import { expect, test } from 'vitest';

import { blankSetup, readSetup, withEnd, withStart } from './draft';

const style = { currency: 'GBP', locale: 'en-GB' } as const;
const draft = {
  ...blankSetup(style),
  childName: ' Mia ',
  childAge: '5',
  themeId: 'dinosaurs',
  date: '2027-01-07',
};

function errors(changes: object, earliest: string | undefined) {
  const readings = Object.entries(readSetup({ ...draft, ...changes }, style, earliest));
  return Object.fromEntries(
    readings.flatMap(([name, reading]) => (reading.ok ? [] : [[name, reading.error]])),
  );
}

test('only the name, age, theme and date need an answer', () => {
  expect(Object.keys(errors(blankSetup(style), '2027-01-07'))).toEqual([
    'childName',
    'childAge',
    'themeId',
    'date',
  ]);
  expect(errors({}, '2027-01-07')).toEqual({});
});

test.each([
  ['childName', 'M'.repeat(31), /30 characters/],
  ['childAge', '17', /1 to 16/],
  ['date', '2027-01-06', /in the past/],
  ['date', '0027-01-30', /year/],
  ['guestCount', '61', /1 to 60/],
  ['guestCount', '0', /1 to 60/],
  ['youngestAge', '6', /older than/],
  ['durationMin', 45, /at least an hour/],
  ['budgetTotal', '-5', /negative|minus|less than/i],
])('%s of %j is refused', (field, value, message) => {
  expect(errors({ [field]: value }, '2027-01-07')).toEqual({
    [field]: expect.stringMatching(message),
  });
});

test('an existing party may be in the past', () => {
  expect(errors({ date: '2026-01-01' }, undefined)).toEqual({});
});

test('an end at or before the start is on the next day', () => {
  const evening = { ...draft, ...withStart('17:00', 120) };
  expect(evening.endTime).toBe('19:00');
  expect([withEnd(evening, '10:00').durationMin, withEnd(evening, '17:00').durationMin]).toEqual([
    1020, 1440,
  ]);
});
