import { aBusyPlan } from '#test/support/plans';

import { driving, expect, test } from './app';

test('a failed write says "Could not save" until Retry lands it', async ({ app, page }) => {
  await app.open('/party/mia/checklist', { plans: [aBusyPlan()] });
  // Fills the browser's storage to the last character.
  await page.evaluate(() => {
    let filler = '';
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {}
    }
  });
  await app.button('Add task').click();
  await app.field('Task').fill('Ring Granny');
  await app.finish();
  await expect(app.text('Could not save')).toBeVisible();
  await expect(app.tick('Ring Granny')).toBeVisible();

  await page.evaluate(() => localStorage.removeItem('filler'));
  await app.button('Retry').click();
  await expect(app.text('Could not save')).toHaveCount(0);
  await page.reload();
  await expect(app.tick('Ring Granny')).toBeVisible();
});

test('with a damaged value, the rest opens and says what happened', async ({ app, page }) => {
  await app.open('/party/mia/budget', {
    plans: [aBusyPlan()],
    storage: { 'bunting/guests': '{"vers' },
  });
  await expect(app.text('Some saved guests could not be read')).toBeVisible();
  await expect(app.text('£124.00 spent')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('bunting/unreadable/guests/1'))).toBe(
    '{"vers',
  );
});

test("two tabs keep each other's edits", async ({ app, page, context }) => {
  await app.open('/party/mia/checklist', { plans: [aBusyPlan()] });
  const secondTab = await context.newPage();
  const other = driving(secondTab);
  await secondTab.goto('/party/mia/checklist');
  await expect(other.tick('Send the invitations')).not.toBeChecked();

  await app.tick('Send the invitations').check();
  await other.tick('Pay the hall deposit').check();
  await expect(app.text('10 of 33 done')).toBeVisible();
  await expect(other.text('10 of 33 done')).toBeVisible();
  await page.reload();
  await expect(app.text('10 of 33 done')).toBeVisible();
});
