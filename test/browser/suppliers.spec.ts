import AxeBuilder from '@axe-core/playwright';

import { aPlan } from '#test/support/plans';
import { MARVO, withSuppliers } from '#test/support/suppliers';

import { expect, test } from './app';

const unpaid = withSuppliers(aPlan(), { marvo: MARVO });
const paid = withSuppliers(unpaid, { marvo: { depositPaid: true } });
const PRICE = 'Agree the full price, with travel and prizes';
const BALANCE = 'Have the balance ready for the day';

test('a paid deposit reaches the budget once, from either screen', async ({ app, page }) => {
  await app.open('/party/mia/suppliers', { plans: [aPlan()] });
  await app.button('Add the first supplier').click();
  await app.tick('Deposit paid').click();
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter their name.',
    'Enter what you paid, or untick Deposit paid.',
  ]);
  await app.field('Name').fill('Magic Marvo');
  await app.radio('Entertainer').click();
  await app.field('Deposit').fill('£40');
  await app.finish();
  await expect(app.text('£40.00 added to the budget, under Entertainment')).toBeVisible();

  await app.button(/^Booking checklist/).click();
  await app.button('Edit entertainer').click();
  await app.field('Deposit').fill('45');
  await app.finish();
  await expect.poll(() => app.stored('expenses')).toMatchObject([{ amountMinor: 4500 }]);

  await app.tick('Deposit paid to Magic Marvo').click();
  await expect(app.text('£45.00 taken out of the budget')).toBeVisible();
  await expect.poll(() => app.stored('expenses')).toEqual([]);
  await app.button('Undo').click();
  await expect(app.tick('Deposit paid to Magic Marvo')).toBeChecked();
  await expect.poll(() => app.stored('expenses')).toMatchObject([{ amountMinor: 4500 }]);
});

test('a cancelled booking keeps its expense until it is refunded', async ({ app }) => {
  await app.open('/party/mia/entertainer', { plans: [paid] });
  await app.radio('Cancelled').click();
  await expect(app.text('The £40.00 stays in the budget until you get it back.')).toBeVisible();
  await app.button('Refunded').click();
  await expect.poll(() => app.stored('expenses')).toEqual([]);
  await expect(app.text('Nothing to pay')).toBeVisible();
});

test('a deleted supplier leaves its expense, and Undo joins them again', async ({ app }) => {
  await app.open('/party/mia/suppliers', { plans: [paid] });
  await app.button(/^Magic Marvo/).click();
  await app.finish('Delete');
  await expect(app.text('Magic Marvo deleted. The £40.00 stays in the budget.')).toBeVisible();
  await expect.poll(() => app.stored('suppliers')).toEqual([]);
  expect(await app.stored('expenses')).toHaveLength(1);
  await app.button('Undo').click();
  await expect(app.text('Paid, and in the budget')).toBeVisible();
});

test('a deposit that the budget lacks, or has at another amount, can be put right', async ({
  app,
}) => {
  await app.open('/party/mia/suppliers', { plans: [{ ...paid, expenses: [] }] });
  await app.button('Add to budget').click();
  await app.field('Amount').fill('120');
  await app.finish();
  await expect(
    app.text('The budget has £120.00 for this, but the deposit is £40.00.'),
  ).toBeVisible();

  await app.button('Review').click();
  await app.radio('£40.00 deposit').click();
  await app.finish();
  await expect(app.text('Paid, and in the budget')).toBeVisible();
  await expect.poll(() => app.stored('expenses')).toMatchObject([{ amountMinor: 4000 }]);
});

test('each entertainer has a checklist of their own that can be changed', async ({ app, page }) => {
  const two = withSuppliers(unpaid, { fay: { name: 'Faces by Fay', type: 'entertainer' } });
  await app.open('/party/mia/suppliers', { plans: [two] });
  await app.button(/^Booking checklist/).click();
  await expect(app.heading('Faces by Fay')).toBeVisible();

  await app.button('Add item').click();
  await app.field('Item').fill('Ask about glitter');
  await app.finish();
  await app.button(BALANCE).click();
  await app.finish('Delete');
  await app.tick('Ask about glitter').click();
  await app.button('Undo').click();
  await expect
    .poll(async () => (await app.stored('suppliers'))[1].checklist.slice(-2))
    .toEqual([
      { label: BALANCE, done: false },
      { label: 'Ask about glitter', done: true },
    ]);

  await page.reload();
  await expect(app.text('1 of 13 on the checklist done')).toBeVisible();
  await app.radio('Magic Marvo').click();
  await app.tick(PRICE).click();
  await expect(app.text('1 of 12 on the checklist done')).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test('a number and an address in the contact note can be tapped', async ({ app, page }) => {
  const links: string[] = [];
  await app.open('/party/mia/suppliers', { plans: [unpaid] });
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await page.exposeFunction('recordLink', (link: string) => links.push(link));
  await page.evaluate('void (window.open = window.recordLink)');

  await app.button('Call 07700 900321').click();
  await expect(app.text('If no call starts, copy the number.')).toBeVisible();
  await app.button('Email marvo@example.com').click();
  await expect.poll(() => links).toEqual(['tel:07700900321', 'mailto:marvo@example.com']);
});

for (const tool of ['suppliers', 'entertainer']) {
  test(`an archived party's ${tool} screen has nothing that edits`, async ({ app, page }) => {
    const archived = aPlan({ status: 'archived' }, { suppliers: paid.suppliers });
    await app.open(`/party/mia/${tool}`, { plans: [archived] });
    await expect(app.text('Booking checklist')).toBeVisible();
    await expect(page.getByRole('checkbox').or(page.getByRole('radio'))).toHaveCount(0);
    await expect(page.getByRole('button', { name: /^(Add|Edit|Magic)/ })).toHaveCount(0);
  });
}
