import { expect, test } from 'vitest';

import { withOwnItem } from '#test/support/bags';
import { packOf } from '#test/support/builders';
import { aBusyPlan } from '#test/support/plans';
import { allergySheet } from '@/domain/allergy/sheet';
import { blankLine, saveLine } from '@/domain/food/edit';

import { allergensNamedIn } from './named';

test.each([
  ['Peanut butter sandwiches', ['peanuts']],
  ['EGG and cheese rolls', ['eggs', 'milk']],
  ['Gluten-free almond cake', ['tree-nuts']],
  ['Nut free flapjack', []],
  ['Dairy-free ice cream', []],
  ['GF pizza, no cheese', []],
  ['Coconut doughnuts', []],
  ['Veggie sticks', []],
])('%s gives away %j', (name, allergens) => expect(allergensNamedIn(name)).toEqual(allergens));

test("a parent's own food and bag item reach the child's card, and still count as not checked", () => {
  const plan = withOwnItem(aBusyPlan(), { name: 'Peanut brittle', price: '20p' });
  const line = { ...blankLine(plan.party, 'own'), name: 'Satay sticks' };
  const { children, notChecked } = allergySheet(saveLine(plan, packOf(), line), packOf());
  const names = expect.arrayContaining(['Satay sticks', 'Peanut brittle']);

  expect(children[0].places.flatMap(({ items }) => items.map(({ name }) => name))).toEqual(names);
  expect(notChecked.map(({ name }) => name)).toEqual(names);
});

test('a pasted megabyte gives nothing away', () => {
  expect(allergensNamedIn(`peanut ${'x'.repeat(1e6)}`)).toEqual([]);
});
