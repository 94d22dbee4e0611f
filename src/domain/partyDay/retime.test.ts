import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { aGuest } from '#test/support/builders';
import { aPlan } from '#test/support/plans';
import { patchParty, type Plan } from '@/domain/plan';
import { editStep } from '@/domain/runSheet/edit';

import { lengthLabel, slackLine, timeLeft, wallClock } from './describe';
import { addTime, moveOn, startEarly } from './retime';
import {
  backToPlannedTimes,
  dueIndex,
  isDayLive,
  isRetimed,
  plannedTimetable,
  runningIndex,
  timetableOf,
} from './timetable';

const mia = aPlan();
const at = (time: string, day = '2027-01-30') => new Date(`${day}T${time}`);
const starts = (plan: Plan, from = 3, to = 12) =>
  timetableOf(plan)
    .slice(from, to)
    .map((live) => wallClock(live.from, '24h'))
    .join(' ');
const titleAt = (plan: Plan, now: Date) =>
  timetableOf(plan)[runningIndex(timetableOf(plan), now)]?.step.title;
const late = (plan: Plan, now: Date, taps: number): Plan =>
  taps === 0 ? plan : late(addTime(plan, now), now, taps - 1);
const sleepover = (date: string) =>
  aPlan({ themeId: 'sleepover', childAge: 9, date, startTime: '17:00', durationMin: 1020 });

describe('the clock', () => {
  test.each([
    ['11:59:59', undefined],
    ['12:00:00', 'Load up and decorate'],
    ['14:14:59', 'Guests arrive'],
    ['14:15:00', 'Dinosaur fossil craft'],
    ['16:00:00', 'Pickup'],
    ['16:10:00', undefined],
  ])('at %s the step is %s', (time, title) => expect(titleAt(mia, at(time))).toBe(title));

  test.each([
    ['14:52:18', [{ figure: '7:42' }]],
    ['14:59:59.400', [{ figure: '0:01' }]],
    ['15:00:03', [{ figure: '0:00' }]],
    ['14:00:01', [{ figure: '59:59' }]],
    [
      '03:55:00',
      [
        { figure: '11', unit: 'h' },
        { figure: '05', unit: 'min' },
      ],
    ],
  ])('counts down to 15:00 from %s', (time, parts) => {
    expect(timeLeft(at('15:00').getTime(), at(time))).toEqual(parts);
  });

  test.each([
    ['2027-03-27', '10 h', '2027-03-28T07:00Z', '2027-03-28T09:00Z'],
    ['2027-10-30', '12 h', '2027-10-31T08:00Z', '2027-10-31T10:00Z'],
  ])('the night of %s lasts %s, and the morning keeps its times', (date, night, waking, pickup) => {
    const plan = sleepover(date);
    expect(lengthLabel(timetableOf(plan)[9])).toBe(night);
    expect(titleAt(plan, new Date(Date.parse(waking) - 1))).toBe('Lights out');
    expect(titleAt(plan, new Date(waking))).toBe('Breakfast and packing up');

    const lateFilm = late(plan, at('20:50', date), 3);
    expect(starts(lateFilm, 9)).toBe('21:15 08:00 10:00');
    expect(timetableOf(lateFilm)[11].from).toBe(Date.parse(pickup));
  });

  test('the evening warns that the clocks change before pickup, and the morning does not', () => {
    const timetable = timetableOf(sleepover('2027-03-27'));
    expect(slackLine(timetable, 9, '24h')).toBe(
      'Pickup stays at 10:00, after the clocks go forward',
    );
    expect(slackLine(timetable, 10, '24h')).toBe('No more slack before pickup at 10:00');
  });

  test('moving on in the repeated hour happens at that very moment', () => {
    const now = new Date('2027-10-31T01:30Z');
    const plan = moveOn(sleepover('2027-10-30'), now);
    expect(titleAt(plan, now)).toBe('Breakfast and packing up');
    expect(lengthLabel(timetableOf(plan)[10])).toBe('8 h 30 min');
  });
});

describe('the mode opens', () => {
  test('for the whole party date and no other', () => {
    const moments = [
      at('23:59', '2027-01-29'),
      at('00:00'),
      at('23:59'),
      at('00:00', '2027-01-31'),
    ];
    expect(moments.map((now) => isDayLive(mia, now))).toEqual([false, true, true, false]);
  });

  test('the evening before, when getting ready starts then', () => {
    const plan = aPlan({ startTime: '00:30' });
    expect(isDayLive(plan, at('22:29', '2027-01-29'))).toBe(false);
    expect(isDayLive(plan, at('22:30', '2027-01-29'))).toBe(true);
    expect(starts(addTime(plan, at('23:00', '2027-01-29')), 0, 4)).toBe('22:30 23:30 00:05 00:30');
  });

  test('through a morning pickup, and after it while a child is waiting', () => {
    const plan = sleepover('2027-01-30');
    const waiting = { ...plan, guests: [aGuest('Ben', { arrived: true })] };
    expect(isDayLive(plan, at('10:09', '2027-01-31'))).toBe(true);
    expect(isDayLive(plan, at('10:30', '2027-01-31'))).toBe(false);
    expect(isDayLive(waiting, at('10:30', '2027-01-31'))).toBe(true);
    expect(isDayLive(waiting, at('10:30', '2027-02-01'))).toBe(false);
  });
});

describe('+5 min', () => {
  test('takes the minutes from games before the meal', () => {
    expect(starts(mia)).toBe('14:00 14:15 14:30 14:45 15:00 15:25 15:35 15:50 16:00');
    expect(starts(late(mia, at('14:37'), 2))).toBe(
      '14:00 14:15 14:30 14:55 15:05 15:30 15:40 15:50 16:00',
    );
  });

  test('stops, and says so, once every later step is down to five minutes', () => {
    expect(slackLine(timetableOf(late(mia, at('14:37'), 9)), 5, '24h')).toBe(
      'Pickup stays at 16:00',
    );
    const plan = late(mia, at('14:37'), 10);
    expect(starts(plan, 6)).toBe('15:35 15:40 15:45 15:50 15:55 16:00');
    expect(slackLine(timetableOf(plan), 5, '12h')).toBe('No more slack before pickup at 4:00 pm');
    expect(addTime(plan, at('14:37'))).toBe(plan);
  });

  test('gives the last odd minutes of slack', () => {
    const plan = addTime(aPlan({ durationMin: 123 }), at('15:40'));
    expect(slackLine(timetableOf(plan), 9, '24h')).toBe(
      'Only 3 minutes of slack before pickup at 16:03',
    );
    expect(starts(addTime(plan, at('15:40')), 10)).toBe('15:58 16:03');
  });

  test("leaves the guests' arrival where it is while getting ready", () => {
    expect(slackLine(timetableOf(mia), 0, '24h')).toBe('Guests still arrive at 14:00');
    const plan = late(mia, at('12:10'), 30);
    expect(starts(plan, 0, 5)).toBe('12:00 13:50 13:55 14:00 14:15');
    expect(slackLine(timetableOf(plan), 0, '24h')).toBe(
      'No more slack before guests arrive at 14:00',
    );
  });
});

describe('Next step', () => {
  test('starts the next step now and keeps the later ones on five-minute marks', () => {
    const plan = moveOn(mia, at('14:37:18'));
    expect(runningIndex(timetableOf(plan), at('14:37:18'))).toBe(6);
    expect(starts(plan, 6)).toBe('14:37 15:00 15:25 15:35 15:50 16:00');
  });

  test('first gives back the minutes that were borrowed', () => {
    expect(starts(moveOn(late(mia, at('14:37'), 4), at('14:45')))).toBe(starts(mia));
  });

  test.each([
    ['13:50', 3],
    ['15:55', 11],
    ['16:05', -1],
  ])('at %s, the end of a stage, moves no start', (time, due) => {
    const plan = moveOn(mia, at(time));
    expect(titleAt(plan, at(time))).toBeUndefined();
    expect(dueIndex(timetableOf(plan), at(time))).toBe(due);
    expect(starts(plan)).toBe(starts(mia));
  });

  test('getting ready can start early, but not twice', () => {
    const plan = startEarly(mia, at('11:00'));
    expect(starts(plan, 0, 4)).toBe('11:00 12:20 13:20 14:00');
    expect(startEarly(plan, at('11:05'))).toBe(plan);
  });
});

describe('live timings', () => {
  const plan = addTime(mia, at('14:37'));
  const [step] = plan.runSteps;

  test.each([
    ['date', patchParty(plan, { date: '2027-01-31' })],
    ['start', patchParty(plan, { startTime: '14:30' })],
    ['length', patchParty(plan, { durationMin: 150 })],
    ["step's minutes", editStep(plan, step.id, { ...step, durationMin: 50 })],
  ])('are ignored after a change of %s', (_, changed) => {
    expect(timetableOf(changed)).toEqual(plannedTimetable(changed));
  });

  test('outlast a new title, and can be put back', () => {
    expect(isRetimed(editStep(plan, step.id, { ...step, title: 'Balloons' }))).toBe(true);
    expect(backToPlannedTimes(plan)).toEqual(mia);
  });

  test('never move arrival or pickup, overlap or touch the run sheet, whatever is tapped', () => {
    const plans = [
      mia,
      aPlan({ durationMin: 60 }),
      aPlan({ durationMin: 97, startTime: '00:23' }),
      aPlan({ date: '2027-03-27', startTime: '23:45', durationMin: 150 }),
      aPlan({ date: '2027-10-30', startTime: '23:45', durationMin: 150 }),
      sleepover('2027-03-27'),
      sleepover('2027-10-30'),
    ];
    const tap = fc.tuple(fc.constantFrom(addTime, addTime, moveOn, startEarly), fc.nat(1_200_000));

    fc.assert(
      fc.property(fc.constantFrom(...plans), fc.array(tap, { minLength: 30 }), (start, taps) => {
        const planned = timetableOf(start);
        let [current, now] = [start, planned[0].from - 1_200_000];
        for (const [edit, wait] of taps) current = edit(current, new Date((now += wait)));

        const live = timetableOf(current);
        const moments = live.flatMap(({ from, to }) => [from, to]);
        expect(moments.every(Number.isSafeInteger)).toBe(true);
        expect(moments).toEqual([...moments].sort((a, b) => a - b));
        expect([live[3].from, live[11].from]).toEqual([planned[3].from, planned[11].from]);
        expect(current.runSteps).toBe(start.runSteps);
      }),
    );
  });
});
