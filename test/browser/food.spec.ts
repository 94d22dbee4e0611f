import AxeBuilder from '@axe-core/playwright';

import { aBusyPlan, aPlan } from '#test/support/plans';

import { expect, test } from './app';

test('Acceptance check 3: 12 five-year-olds at 2 each need 20 sandwiches', async ({ app }) => {
  await app.open('/party/mia', { plans: [aPlan()] });
  await app.button(/^Food planner/).click();

  await expect(app.button(/^Sandwiches/)).toContainText('20 sandwiches');
  await expect(app.button(/^Sandwiches/)).toContainText('12 × 2 × 0.8 = 19.2, rounded up');
});

test('a line takes a fraction or a total, keeps it, and can be reset', async ({ app, page }) => {
  await app.open('/party/mia/food-planner', { plans: [aPlan()] });
  const row = app.button(/^Sandwiches/);
  await row.click();
  await app.field('Per child').fill('lots');
  await app.button('Save').click();
  await expect(app.text('Enter just a number, such as 2 or 0.5.')).toBeVisible();
  await app.field('Per child').fill('1½');
  await app.finish();
  await expect(row).toContainText('15 sandwiches');

  await row.click();
  await app.field('Total').fill('30');
  await app.finish();
  await expect.poll(async () => (await app.stored('foodLines'))[0].overrideQty).toBe(30);
  await page.reload();
  await expect(row).toContainText('30 sandwiches');

  await row.click();
  await app.button('Reset').click();
  await app.finish();
  await expect(row).toContainText('20 sandwiches');
});

test("deleting an idea's line unticks it, and Undo or a new tick brings it back", async ({
  app,
}) => {
  await app.open('/party/mia/food-planner', { plans: [aBusyPlan()] });
  await app.button(/^Raptor claws/).click();
  await app.finish('Delete');
  await app.button('Undo').click();
  await app.button(/^Raptor claws/).click();
  await app.finish('Delete');

  await app.button(/^Food ideas/).click();
  await expect(app.tick('Raptor claws')).not.toBeChecked();
  await app.tick('Raptor claws').click();
  await app.button('Back').press('Enter');
  await expect(app.button(/^Raptor claws/)).toContainText('20 claws');
});

test('resetting the menu brings back a deleted line and keeps an added one', async ({ app }) => {
  await app.open('/party/mia/food-planner', { plans: [aPlan()] });
  await app.button('Add item').click();
  await app.field('Item').fill('Jelly');
  await app.radio('Pots').click();
  await app.finish();
  await app.button(/^Squash/).click();
  await app.finish('Delete');
  await expect(app.button(/^Squash/)).toHaveCount(0);

  await app.button('Reset').click();
  await expect(app.button(/^Squash/)).toContainText('20 cups');
  await expect(app.button(/^Jelly/)).toContainText('10 pots');
});

test('the menu reaches the budget once', async ({ app }) => {
  await app.open('/party/mia/food-planner', { plans: [aPlan()] });
  await app.button('Add to budget').click();
  await app.finish();
  await app.field('Adults').fill('4');
  await app.button('Add to budget').click();
  await app.finish();

  await expect
    .poll(() => app.stored('expenses'))
    .toMatchObject([{ sourceTool: 'food-planner', categoryId: 'budget:food', amountMinor: 2355 }]);
});

test('the cake is drawn in the pieces that it claims', async ({ app, page }) => {
  await app.open('/party/mia/cake', { plans: [aPlan({ guestCount: 30, adults: 20 })] });
  await expect(app.text('55 portions')).toBeVisible();

  for (const [choice, pieces] of Object.entries({
    Round: 56,
    Square: 61,
    Tray: 59,
    'Finger slices': 77,
  })) {
    await app.radio(choice).click();
    const drawing = page.getByRole('img', { name: `How to cut ${pieces} pieces` });
    await expect(drawing).toBeVisible();
    const outlines = await drawing
      .locator('g path')
      .evaluateAll((paths) => paths.map((path) => path.getAttribute('d')).join(''));
    expect(outlines.match(/M[^M]+Z/g)).toHaveLength(pieces);
  }
});

test('a chosen cake reaches the budget', async ({ app }) => {
  await app.open('/party/mia/cake', { plans: [aPlan()] });
  await app.heading('Cakes for this theme').scrollIntoViewIfNeeded();
  await app.tick('Dig site traybake').click();
  await expect(app.text('Your cake serves 24, so one is enough.')).toBeVisible();
  await app.button('Add to budget').click();
  await app.finish();

  await expect
    .poll(() => app.stored('expenses'))
    .toMatchObject([{ sourceTool: 'cake', categoryId: 'budget:cake' }]);
});

test('the allergy sheet says what to check, and what it could not', async ({ app, page }) => {
  await app.open('/party/mia/allergy-sheet', {
    plans: [aPlan({}, { guests: aBusyPlan().guests })],
  });
  const dev = page.getByRole('group', { name: 'Dev' });
  for (const words of ['coeliac, and no kiwi', '07700 900789', 'Sandwiches', 'Not checked: kiwi']) {
    await expect(dev).toContainText(words);
  }
  await expect(app.text('None is chosen, so it is not checked')).toBeVisible();

  await app.button('What to do').click();
  await expect(app.sheet).toContainText('Ring your emergency number');
});

for (const tool of ['food-planner', 'cake', 'allergy-sheet']) {
  test(`${tool} has no accessibility violation`, async ({ app, page }) => {
    await app.open(`/party/mia/${tool}`, { plans: [aBusyPlan()] });
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  });

  test(`${tool} offers no edit on an archived party`, async ({ app }) => {
    await app.open(`/party/mia/${tool}`, { plans: [aBusyPlan({ status: 'archived' })] });
    await expect(app.text(/Archived/)).toBeVisible();
    await expect(app.button(/^(Add|Reset|Increase|Sandwiches)/)).toHaveCount(0);
  });
}
