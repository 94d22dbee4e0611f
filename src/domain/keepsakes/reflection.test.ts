import { expect, test } from 'vitest';

import { aBarePlan } from '#test/support/builders';
import { aBusyPlan } from '#test/support/plans';
import { formatsFor } from '@/domain/formats';
import type { Plan } from '@/domain/plan';

import { partyFigures, reflect } from './reflection';

const formats = formatsFor({ currency: 'GBP', locale: 'en-GB' }, '24h');
const figuresOf = (plan: Plan) =>
  partyFigures(plan, formats).map(({ value, words }) => `${value} ${words}`);

test('every change goes into the one reflection', () => {
  const plan = reflect(reflect(aBarePlan(), { worked: 'The hunt' }), { rating: 5 });
  expect(plan.reflections).toMatchObject([{ rating: 5, worked: 'The hunt', changeNext: '' }]);
});

test('the figures cover guests, money, tasks and thank-yous', () => {
  const plan = aBusyPlan();
  expect(figuresOf(plan)).toEqual([
    '8 of 12 guests said yes',
    '£124.00 spent of £200.00',
    `8 of ${plan.tasks.length} tasks done`,
    '0 of 8 thank-yous sent',
  ]);
});

test('the figures say how far over budget a party went', () => {
  expect(figuresOf(aBusyPlan({ budgetTotal: 10000 }))).toContain(
    '£124.00 spent, £24.00 over budget',
  );
});

test('without a guest list, the figures use the planned count and leave out thank-yous', () => {
  const figures = figuresOf(aBarePlan());
  expect([figures[0], figures[3]]).toEqual(['12 planned for', '0 of 20 photos kept']);
});
