import * as v from 'valibot';
import { expect, test } from 'vitest';

import { aParty, packOf } from '#test/support/builders';
import { aBusyPlan, aPlan } from '#test/support/plans';
import { taskSchema } from '@/domain/records/task';
import { planFromTemplate } from '@/domain/setup/template';

import { withNewDateTask } from './newDate';

const TODAY = '2027-01-07';

test('once an invitation is out, a move adds one task for today, however often it moves', () => {
  const plan = aPlan({ rsvpBy: '2027-01-20' });
  const { tasks } = withNewDateTask(withNewDateTask(plan, '2027-01-02'), TODAY);
  expect(tasks.slice(plan.tasks.length)).toMatchObject([
    { title: 'Tell the guests the new date', dueOffsetDays: -23, done: false },
  ]);
});

test('the task can be stored for a party that moves years ahead', () => {
  const { tasks } = withNewDateTask(aBusyPlan({ date: '2099-01-30' }), TODAY);
  expect(v.parse(taskSchema, tasks.at(-1)).id).toBe('new-date');
});

test.each([aPlan(), aBusyPlan({ date: '2027-01-02' })])(
  'with no one to tell, or no party to come, it adds nothing',
  (plan) => {
    expect(withNewDateTask(plan, TODAY)).toBe(plan);
  },
);

test("it is not carried into next year's party", () => {
  const earlier = withNewDateTask(aBusyPlan(), TODAY);
  const { tasks } = planFromTemplate(earlier, aParty({ id: 'next' }), packOf());
  expect(tasks).toHaveLength(earlier.tasks.length - 1);
});
