import { readdirSync } from 'node:fs';
import { expect, jest, test } from '@jest/globals';
import { screen } from 'expo-router/testing-library';

import { aBusyPlan } from '#test/support/plans';

import { launch } from './launch';

const paths = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => /(^|\/)[a-z][\w-]*\.tsx$/.test(file))
  .map((file) => `/${file}`.replace('[id]', 'mia').replace(/(index)?\.tsx$/, ''));

test.each(paths)('%s renders', async (path) => {
  const errors = jest.spyOn(console, 'error').mockClear();
  await launch(path, [aBusyPlan({ venueType: 'outdoor' })]);

  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
  expect(screen.queryByText(/Something went wrong|There is no party here/)).toBeNull();
  expect(errors).not.toHaveBeenCalled();
});
