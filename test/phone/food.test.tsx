import { expect, test } from '@jest/globals';
import { fireEvent, screen } from 'expo-router/testing-library';

import { aBusyPlan } from '#test/support/plans';

import { launch, press, settle, stored } from './launch';

test("an amount typed with the keypad's comma is stored", async () => {
  await launch('/party/mia/food-planner', [aBusyPlan()]);
  await press(/^Sandwiches/);
  fireEvent.changeText(screen.getByLabelText('Per child'), '0,5');
  await press('Save');

  expect(stored('foodLines')[0]).toMatchObject({ name: 'Sandwiches', perChild: 0.5 });
});

test("swiping away an idea's line unticks the idea", async () => {
  const plan = aBusyPlan();
  const foodLines = plan.foodLines.filter(({ ideaId }) => ideaId);
  await launch('/party/mia/food-planner', [{ ...plan, foodLines }]);
  fireEvent.press(screen.getByText('Delete', { includeHiddenElements: true }));
  await settle();

  expect(stored('selections')).toEqual(plan.selections.filter(({ tool }) => tool !== 'food-ideas'));
});
