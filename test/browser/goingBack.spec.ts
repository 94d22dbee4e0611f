import { aPlan } from '#test/support/plans';

import { expect, test } from './app';

test.beforeEach(({ app }) => app.open('/party/mia', { plans: [aPlan()] }));

test("a browser's Back closes a sheet, and asks first if it holds something", async ({ app }) => {
  await app.tab('Guests').click();
  await app.button('Add guest').click();
  await app.browserBack();
  await expect(app.sheet).toHaveCount(0);

  await app.button('Add guest').click();
  await app.field("Child's name").fill('Ava');
  await app.browserBack();
  await app.button('Keep editing').click();
  await expect(app.field("Child's name")).toHaveValue('Ava');
});

test('the dock keeps the Hub one step back, however its screen was reached', async ({
  app,
  page,
}) => {
  for (const goBack of [() => app.button('Back').click(), app.browserBack]) {
    await app.tab('Checklist').click();
    await app.button('Guests').click();
    await app.tab('Budget').click();
    await expect(page).toHaveURL(/budget$/);
    await goBack();
    await expect(app.heading('Mia turns 5')).toBeVisible();
  }
});

test('a screen left in mid-scroll comes back with its bar filled in', async ({ app, page }) => {
  await app.button(/^Photos/).evaluate(async (tile: HTMLElement) => {
    const scrolled = new Promise((resolve) => addEventListener('scroll', resolve, true));
    tile.scrollIntoView();
    await scrolled;
    setTimeout(() => tile.click());
  });
  await expect(app.heading('Photos')).toBeVisible();
  await page.clock.runFor(500);
  await app.button('Back').click();
  await expect(app.text('Mia turns 5')).toHaveCount(2);
});
