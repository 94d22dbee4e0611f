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
