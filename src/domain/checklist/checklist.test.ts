import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { packOf } from '#test/support/builders';
import { aPlan } from '#test/support/plans';
import { shiftDay } from '@/domain/calendar';
import { rsvpByOf } from '@/domain/messages/rsvpBy';
import { VENUES } from '@/domain/packs/vocabulary';
import { deleteRecord, patchRecord, type Plan } from '@/domain/plan';
import { changeParty } from '@/domain/setup/replan';

import { saveTask } from './edit';
import { catchUp, dueDay, groupTasks, nextTask, overdueTasks } from './schedule';

const pack = packOf();
const task = (plan: Plan, key: string) => plan.tasks.find(({ id }) => id === `task:${key}`)!;
const due = (plan: Plan, key: string) => dueDay(plan.party.date, task(plan, key));

test('every age and venue gets about 30 different tasks, from day -42 to +7', () => {
  for (const venueType of VENUES) {
    for (let childAge = 1; childAge <= 16; childAge++) {
      const { tasks } = aPlan({ childAge, venueType });
      expect(new Set(tasks.map(({ title }) => title)).size).toBe(tasks.length);
      expect(tasks.length).toBeGreaterThanOrEqual(30);
      expect(tasks.length).toBeLessThanOrEqual(35);
      expect([tasks[0].dueOffsetDays, tasks.at(-1)!.dueOffsetDays]).toEqual([-42, 7]);
    }
  }
});

describe('edits flow through', () => {
  test('a new date moves the tasks', () => {
    expect(due(changeParty(aPlan(), pack, { date: '2027-04-10' }), 'invite')).toBe('2027-03-13');
  });

  test("a new venue and theme swap their tasks, and keep the parent's work", () => {
    let plan = patchRecord(aPlan(), 'tasks', 'task:hall-book', { done: true });
    plan = saveTask(plan, 'task:dinosaurs-task-wash', { title: 'Wash Rex', due: '2027-01-28' });
    plan = saveTask(plan, 'own', { title: 'Ring Granny', due: '2027-01-12' });
    plan = deleteRecord(plan, 'tasks', 'task:playlist');
    const titles = changeParty(plan, packOf('space'), {
      venueType: 'home',
      themeId: 'space',
    }).tasks.map(({ title }) => title);

    expect(titles).toEqual(
      expect.arrayContaining([
        'Book the hall',
        'Wash Rex',
        'Ring Granny',
        'Let the neighbours know',
        packOf('space').tasks[0].title,
      ]),
    );
    for (const gone of ['Pay the hall deposit', 'Make the playlist', pack.tasks[0].title])
      expect(titles).not.toContain(gone);
  });
});

describe('Catch up', () => {
  test('leaves nothing overdue, keeps the order, and stops at the eve', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 41 }),
        fc.constantFrom(...VENUES),
        (notice, venueType) => {
          const before = aPlan({ venueType });
          const today = shiftDay(before.party.date, -notice);
          const after = catchUp(before, today);
          const offsets = after.tasks.map(({ dueOffsetDays }) => dueOffsetDays);

          expect(overdueTasks(after, today)).toEqual([]);
          expect(after.tasks.map(({ id }) => id)).toEqual(before.tasks.map(({ id }) => id));
          expect(offsets).toEqual([...offsets].sort((a, b) => a - b));
          before.tasks.forEach(({ dueOffsetDays }, index) => {
            expect(offsets[index]).toBeGreaterThanOrEqual(dueOffsetDays);
            expect(offsets[index]).toBeLessThanOrEqual(
              dueOffsetDays < 0 ? Math.max(-1, -notice) : dueOffsetDays,
            );
          });
        },
      ),
    );
  });

  test('keeps ticked tasks and dates that the parent set, and moves one that was only renamed', () => {
    let plan = saveTask(aPlan(), 'task:invite', {
      title: 'Send the invitations',
      due: '2027-01-05',
    });
    plan = saveTask(plan, 'task:budget', { title: 'Count the pennies', due: due(plan, 'budget') });
    plan = catchUp(patchRecord(plan, 'tasks', 'task:hall-book', { done: true }), '2027-01-21');
    expect(['invite', 'hall-book', 'budget', 'bake'].map((key) => due(plan, key))).toEqual([
      '2027-01-05',
      '2026-12-19',
      '2027-01-21',
      '2027-01-29',
    ]);
  });

  test.each([
    ['2027-01-07', '2027-01-10'],
    ['2027-01-21', '2027-01-22'],
  ])('on %s has the invitations out by %s', (today, day) => {
    expect(due(catchUp(aPlan(), today), 'invite')).toBe(day);
  });

  test('lasts through other edits, until the date changes', () => {
    const plan = catchUp(aPlan(), '2027-01-21');
    expect(changeParty(plan, pack, { guestCount: 20 }).tasks).toEqual(plan.tasks);
    expect(task(changeParty(plan, pack, { date: '2027-05-01' }), 'budget').dueOffsetDays).toBe(-42);
  });
});

test('tasks are grouped by when they are due', () => {
  const plan = patchRecord(aPlan(), 'tasks', 'task:hall-book', { done: true });
  expect(
    groupTasks(plan, '2027-01-07', new Set(['task:hall-book'])).map(([heading]) => heading),
  ).toEqual([
    'Overdue',
    'This week',
    'Two weeks before',
    'The week before',
    'The day before',
    'On the day',
    'Afterwards',
    'Done earlier',
  ]);
});

test.each(VENUES)('%s: replies are not chased before the invitation asks for them', (venueType) => {
  const plan = aPlan({ venueType });
  for (let notice = 0; notice <= 60; notice++) {
    const today = shiftDay(plan.party.date, -notice);
    expect(due(catchUp(plan, today), 'chase') >= rsvpByOf(plan.party, today)).toBe(true);
  }
});

test.each([
  [2, 'Ask other adults to help'],
  [14, 'Agree who helps with what'],
])('8 toddlers with %i adults: "%s"', (adults, title) => {
  expect(task(aPlan({ childAge: 2, guestCount: 8, adults }), 'helpers').title).toBe(title);
});

test('after the party, unticked preparations give way to what is still to do', () => {
  const [plan, today] = [aPlan(), '2027-02-01'];
  expect(nextTask(plan, today)?.id).toBe('task:gifts');
  expect(overdueTasks(plan, today).map(({ id }) => id)).toEqual(['task:gifts']);
  expect(groupTasks(plan, today, new Set()).map(([heading]) => heading)).toEqual([
    'Overdue',
    'Today',
    'Afterwards',
    'Left from before the party',
  ]);
});
