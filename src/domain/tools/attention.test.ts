import { expect, test } from 'vitest';

import { packOf } from '#test/support/builders';
import { aBusyPlan, aPlan } from '#test/support/plans';
import { formatsFor } from '@/domain/formats';
import type { Plan } from '@/domain/plan';

import { concernsOf } from './attention';

const SHOPPING = 'The shopping costs more than the budget has left';
const formats = formatsFor({ currency: 'GBP', locale: 'en-GB' }, '24h');
const messages = (plan: Plan, today = '2027-01-07', ended = false) =>
  concernsOf(plan, { pack: packOf(), today, ended, formats }).map(({ message }) => message);

test('warns when the shopping outruns the budget', () => {
  expect(messages(aPlan({ budgetTotal: 2000 }))).toContain(SHOPPING);
  expect(messages(aPlan())).not.toContain(SHOPPING);
});

test('from pickup, only the money and the thank-yous are left', () => {
  expect(messages(aBusyPlan(), '2027-01-30', true)).toEqual([
    'Food is £10.00 over budget',
    '8 thank-yous still to send',
  ]);
});

test('dietary needs still show at breakfast after a sleepover', () => {
  expect(messages(aBusyPlan(), '2027-01-31', false)).toContain('2 children have dietary needs');
});
