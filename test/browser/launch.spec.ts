import { aPlan } from '#test/support/plans';

import { driving, expect, test } from './app';

const SECOND_BUNDLE = '**/beyondHome-*.js';

test('Home works before the second bundle is in, and a tap made then is honoured', async ({
  app,
  page,
}) => {
  let letIn = () => {};
  const held = new Promise<void>((resolve) => (letIn = resolve));
  await page.route(SECOND_BUNDLE, (route) => held.then(() => route.continue()));
  await app.open('/', { plans: [aPlan()] });

  await app.button(/Mia turns 5/).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  letIn();
  await expect(app.heading('Mia turns 5')).toBeVisible();
});

test('a second bundle that does not arrive is explained, and can be tried again', async ({
  page,
}) => {
  const app = driving(page);
  await page.route(SECOND_BUNDLE, (route) => route.abort());
  await app.open('/party/mia/guests', { plans: [aPlan()] });

  await expect(app.text('Bunting did not finish loading')).toBeVisible();
  await page.route('**/guests', (route) =>
    page.unroute(SECOND_BUNDLE).then(() => route.continue()),
  );
  await app.button('Try again').click();
  await expect(app.heading('Guests')).toBeVisible();
});

test('it is fetched again for the next screen, with no reload', async ({ page }) => {
  const app = driving(page);
  await page.route(SECOND_BUNDLE, (route) => route.abort());
  await app.open('/settings');
  await app.button('Back').click();

  await page.unrouteAll();
  await app.button('Plan your first party').click();
  await expect(app.heading('New party')).toBeVisible();
});

test('a picture that cannot be fetched leaves only a gap', async ({ page }) => {
  await page.route('**/art/*', (route) => route.abort());
  await driving(page).open('/');
  await expect(page.locator('img[hidden]')).toHaveCount(5);
});

for (const tool of ['juggling', 'constructor']) {
  test(`there is no tool called ${tool}`, async ({ app }) => {
    await app.open(`/party/mia/${tool}`, { plans: [aPlan()] });
    await expect(app.heading('Not found')).toBeVisible();
  });
}
