import AxeBuilder from '@axe-core/playwright';

import { aPlan } from '#test/support/plans';

import { expect, test } from './app';

test("starts at the party's venue, warns of a crowd and keeps what is ticked", async ({
  app,
  page,
}) => {
  await app.open('/party/mia/venue-advisor', { plans: [aPlan({ guestCount: 16 })] });
  await expect(app.radio('Hall')).toBeChecked();
  await expect(app.tick('Make a base camp')).toBeVisible();
  await expect(app.text(/is a lot/)).toHaveCount(0);

  await app.radio('Home').click();
  await expect(app.text(/^More than 15 guests is a lot/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Floor plan: .* and toilet$/ })).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await app.tick('One room is the valley').click();
  await app.tick('Pace out the main room').click();
  await expect
    .poll(() => app.stored('selections'))
    .toMatchObject([
      { contentItemId: 'dinosaurs-at-home', tool: 'venue-advisor', chosen: true },
      { contentItemId: 'venue-home-room', tool: 'venue-advisor', chosen: true },
    ]);
});

test('sets the adults needed against the adults coming', async ({ app }) => {
  await app.open('/party/mia/venue-advisor', { plans: [aPlan({ youngestAge: 3, adults: 2 })] });
  await expect(app.text('3 adults needed')).toBeVisible();
  await expect(app.text('Ask 1 more')).toBeVisible();

  await app.button('Increase adults coming').click();
  await expect(app.text(/^Covered$/)).toBeVisible();
  await expect.poll(() => app.stored('parties')).toMatchObject([{ adults: 3 }]);
});
