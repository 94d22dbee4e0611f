import { expect, jest, test } from '@jest/globals';
import { screen } from 'expo-router/testing-library';

import { aBusyPlan } from '#test/support/plans';
import { ROUTES } from '#test/support/routes';

import { launch } from './launch';

test.each(ROUTES)('%s renders', async (path) => {
  const errors = jest.spyOn(console, 'error').mockClear();
  await launch(path, [aBusyPlan({ venueType: 'outdoor' })]);

  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
  expect(screen.queryByText(/Something went wrong|There is no party here/)).toBeNull();
  expect(errors).not.toHaveBeenCalled();
});
