import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { aGuest, packOf } from '#test/support/builders';
import { aBusyPlan, aPlan } from '#test/support/plans';
import { shoppingList } from '@/domain/shopping/list';
import { markLine } from '@/domain/shopping/marks';

import { expect, test } from './app';

const STICKERS = /^Dinosaur sticker sheet/;

async function expectAccessible(page: Page) {
  await page.evaluate(() =>
    Promise.allSettled(document.getAnimations().map(({ finished }) => finished)),
  );
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

test('a bag is edited, fitted and budgeted twice, leaving one expense and the right list', async ({
  app,
  page,
}) => {
  await app.open('/party/mia/party-bags', { plans: [aPlan()] });
  await app.button('Increase spare bags').click();
  await app.button(STICKERS).click();
  await app.field('Quantity per bag').fill('2');
  await expect(app.sheet).toContainText('£0.3013 bags£3.90');
  await expect(app.sheet).toContainText('£5.40 in whole packs · 3 packs of 12, 10 left over');
  await app.field('Unit cost').fill('2 for 12');
  await app.button('Save').click();
  await expect(app.text('Either number could be the price')).toBeVisible();
  await app.field('Unit cost').fill('£2.00 for 12');
  await expect(app.sheet).toContainText('£6.00 in whole packs');
  await app.button('Add to budget').click();
  await expect(app.field('Amount')).toHaveValue('4.42');
  await app.button('Save').click();
  await expect(app.field('Amount')).toBeHidden();
  await app.finish();
  await expect(app.button(STICKERS)).toContainText('2 × £0.17');

  await app.button('Fit to budget').click();
  await app.field('Amount per bag').fill('1.25');
  await app.tick('No sweets').click();
  await expect(app.heading('Coming out')).toBeVisible();
  await expect(app.sheet).toContainText('£15.60 in whole packs · £16.25 to spend');
  await expectAccessible(page);
  await app.finish('Use this bag');

  await app.button('Add to budget').click();
  await expect(app.field('Amount')).toHaveValue('9.62');
  await app.finish();
  await app.button('Add to budget').click();
  await app.radio('£15.60 in whole packs').click();
  await app.finish();
  await expect
    .poll(() => app.stored('expenses'))
    .toMatchObject([{ label: 'Party bags', amountMinor: 1560, categoryId: 'budget:bags' }]);

  await app.radio('To buy').click();
  await app.tick('Pocket dinosaur').click();
  await app.button('See the whole shopping list').click();
  await expect(page.getByRole('button', { name: /For the party bags/ })).toHaveText([
    /^Dinosaur sticker sheet3 packs of 12 · 26 needed.*£6\.00$/,
    /^Footprint paper bag2 packs of 12 · 13 needed.*£3\.60$/,
    /^Pocket dinosaur2 packs of 12 · 13 needed.*£6\.00$/,
  ]);
  await expect(app.tick('Pocket dinosaur')).toBeChecked();
  await expect(app.text('£184.40')).toBeVisible();
});

test('items are added, swapped and deleted with Undo', async ({ app, page }) => {
  await app.open('/party/mia/party-bags', { plans: [aBusyPlan()] });
  await app.button('Add item').click();
  await app.tick('Jelly dinosaurs').click();
  await app.tick('Mini pack of dinosaur biscuits').click();
  await app.radio('Your own').click();
  await app.field('Item').fill('Bubbles');
  await app.field('Unit cost').press('End');
  await app.field('Unit cost').pressSequentially('3 for 10');
  await app.finish();
  await expect(app.button(/^Bubbles/)).toContainText('1 × £0.30 · 2 packs of 10, 8 left over');
  await expect(app.text('Gluten: check for Dev')).toBeVisible();
  await expect(app.button(/^Jelly dinosaurs/)).toContainText('Choking risk: not for under-5s');

  await app.button(STICKERS).click();
  await app.tick('Bone-print pencil').click();
  await expectAccessible(page);
  await app.finish('Swap');
  await expect(app.button(STICKERS)).toBeHidden();

  await app.button(/^Bone-print pencil/).click();
  await app.finish('Delete');
  await expect(app.button(/^Bone-print pencil/)).toBeHidden();
  await app.button('Undo').click();
  await expect(app.button(/^Bone-print pencil/)).toBeVisible();
});

test("packing shows each child's note, and the totals stay in view", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open('/party/mia/party-bags', { plans: [aBusyPlan()] });
  await app.radio('Packing').click();
  await expect(app.text('coeliac, and no kiwi')).toBeVisible();
  await app.tick('Bag packed for Max').click();

  await expect(app.heading('1 of 8 packed')).toBeAttached();
  await expect(app.text(/a bag · £[\d.]+ for 12/)).toBeInViewport();
  await expect(app.text('under the estimate')).toBeInViewport();
  await expectAccessible(page);
});

test('the bag follows a reply, a deletion and its Undo, with no bag screen opened', async ({
  app,
}) => {
  const names = async () => (await app.stored('bagItems')).map(({ name }) => name).join();
  const guests = [aGuest('Dev', { rsvp: 'no', needs: ['milk'] })];
  await app.open('/party/mia/guests', { plans: [aPlan({}, { guests })] });

  await app.button('No, RSVP for Dev').click();
  await expect.poll(names).not.toContain('chocolate');
  await app.button(/^Dev/).click();
  await app.finish('Delete');
  await expect.poll(names).toContain('chocolate');
  await app.button('Undo').click();
  await expect.poll(names).not.toContain('chocolate');
});

test('shopping that is all ticked, and not recorded, leads to the budget', async ({ app }) => {
  const bought = shoppingList(aPlan(), packOf())
    .sections.flatMap(({ lines }) => lines)
    .reduce((plan, { id, qtyInPacks }) => markLine(plan, id, { boughtQty: qtyInPacks }), aPlan());
  await app.open('/party/mia/shopping-list', { plans: [bought] });
  await expect(app.text('Add what you paid to the budget')).toBeVisible();
  await app.button('Budget').click();
  await expect(app.heading('Budget')).toBeVisible();
});

test('a single gift is offered when no bag fits', async ({ app }) => {
  await app.open('/party/mia/party-bags', { plans: [aPlan({ budgetTotal: 2200 })] });
  await expect(app.text('£5.40 in whole packs · £3.30 set aside · £2.10 over')).toBeVisible();

  await app.button('Use the gift').click();
  await expect.poll(() => app.stored('bagItems')).toMatchObject([{ name: 'Pocket dinosaur' }]);
});

test('a ready-made bag replaces the suggested one, with Undo', async ({ app, page }) => {
  await app.open('/party/mia/bag-ideas', { plans: [aPlan()] });
  await expect(app.heading('Adopt a hatchling')).toBeVisible();
  await expectAccessible(page);
  await app.button('Use this bag').click();
  await expect.poll(() => app.stored('bagItems')).toMatchObject([{ name: 'Soft hatchling' }]);

  await app.button('Undo').click();
  await expect.poll(() => app.stored('bagItems')).toEqual(aPlan().bagItems);
});

test('the shopping list takes a craft, a line of your own and what is at home', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open('/party/mia/shopping-list', { plans: [aPlan()] });
  await app.button('Choose Dinosaur fossil craft').click();
  await expect(app.text(/^For Dinosaur fossil craft/).first()).toBeVisible();

  await app.button('Add item').click();
  await app.field('Item').fill('Ice');
  await app.field('Price').fill('1.50');
  await app.radio('Frozen').click();
  await app.finish();
  await app.tick('Ice').click();

  await app.button(/^Paper cups/).click();
  await app.finish('Already at home');
  await expect(app.button('Buy Paper cups')).toBeVisible();
  await expectAccessible(page);

  await app.button('Copy').click();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toContain('[x] Ice · £1.50');
  expect(copied.split('Already at home')[1]).toContain('Paper cups');
});

test('an archived party shows its bags and shopping with nothing to change', async ({
  app,
  page,
}) => {
  await app.open('/party/mia/party-bags', { plans: [aBusyPlan({ status: 'archived' })] });
  await expect(app.text('Pocket dinosaur')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(2);

  await page.goto('/party/mia/shopping-list');
  await expect(app.heading('Already at home')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await expect(app.button(/^(Add|Buy|Choose) /)).toBeHidden();
});
