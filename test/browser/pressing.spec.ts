import { aPlan } from '#test/support/plans';

import { expect, test } from './app';

test.beforeEach(({ app }) => app.open('/party/mia/checklist', { plans: [aPlan()] }));

for (const key of ['Space', 'Enter']) {
  test(`${key} presses a tick, a tab and a button, once each`, async ({ app, page }) => {
    const tick = page.getByRole('checkbox').first();
    await tick.press(key);
    await expect(tick).toBeChecked();

    await app.tab('Guests').press(key);
    await app.button('Add guest').press(key);
    await app.button('Increase siblings').press(key);
    await expect(app.field('Siblings')).toHaveValue('1');
    await app.button('Decrease siblings').press(key);
    await expect(app.button('Decrease siblings')).toBeDisabled();
  });
}

test('a control gives under the finger, and only fades under Reduce Motion', async ({
  app,
  page,
}) => {
  const add = app.button('Add task');
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await add.hover();
  await page.mouse.down();
  await expect(add).toHaveCSS('scale', '0.97');

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect(add).toHaveCSS('scale', 'none');
  await expect(add).toHaveCSS('opacity', '0.75');
});

test('a double tap opens a sheet and leaves it open', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await app.button('Add task').dblclick({ delay: 30 });
  await page.evaluate(() =>
    Promise.allSettled(document.getAnimations().map(({ finished }) => finished)),
  );
  await expect(app.sheet).toBeVisible();

  await page.mouse.click(20, 10);
  await expect(app.sheet).toHaveCount(0);
});

test("a double tap on the Hub's next task ticks that one alone", async ({ app, page }) => {
  await app.tab('Hub').click();
  await expect(app.heading('Next up')).toBeVisible();
  await page.getByRole('checkbox').dblclick({ delay: 30 });
  await expect(app.button(/^Checklist/)).toContainText(/^Checklist1 of/);
});

test('Enter in a form that is refused keeps the focus', async ({ app, page }) => {
  await app.tab('Guests').click();
  await app.button('Add guest').click();
  await app.field("Child's name").press('Enter');
  await expect(app.sheet.getByRole('alert')).toBeVisible();
  await page.keyboard.type('Ava', { delay: 30 });
  await expect(app.field("Child's name")).toHaveValue('Ava');
});

test('Tab never stops under the dock', async ({ page }) => {
  const dock = (await page.getByRole('tablist').boundingBox())!;
  await expect(page.getByRole('checkbox').nth(20)).toBeAttached();
  await page.getByRole('checkbox').first().focus();
  for (let stop = 0; stop < 35; stop++) {
    await page.keyboard.press('Tab');
    expect((await page.locator(':focus').boundingBox())!.y).toBeLessThan(dock.y - 12);
  }
});
