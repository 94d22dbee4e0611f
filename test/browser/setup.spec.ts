import { aBusyPlan, aPlan } from '#test/support/plans';

import { type App, expect, test } from './app';

async function fillSetup(app: App, theme = 'Dinosaurs') {
  await app.field("Child's name").fill('Mia');
  await app.field('Age').fill('5');
  await app.radio(theme).click();
  await app.field('Date').fill('2027-01-30');
}

test('Acceptance check 1: a fresh install offers a first party and no sign-in', async ({ app }) => {
  await app.open('/');
  await expect(app.button('Plan your first party')).toBeVisible();
  await expect(app.text(/sign in|log in/i)).toHaveCount(0);
});

test('Acceptance check 2: Setup gives a countdown and a 12-step run sheet', async ({
  app,
  page,
}) => {
  await app.open('/');
  await app.button('Plan your first party').click();
  await fillSetup(app);
  await expect(app.field('Youngest child')).toHaveValue('4');
  await expect(app.text('All who stay, including you')).toBeVisible();
  await app.button('Create party').dblclick();

  await expect(page.getByRole('timer')).toHaveText(/^23days04hours1\dminutes\d\dseconds?$/);
  await app.tab('Run sheet').click();
  await expect(app.heading('Run sheet')).toBeVisible();
  await page.reload();
  const steps = page.getByRole('button', { name: /^\d\d:\d\d/ });
  await expect(steps).toHaveCount(12);
  await expect(steps.first()).toContainText('12:00');
  await expect(steps.filter({ hasText: 'Dinosaur fossil craft' })).toContainText('15 min');
  await expect(steps.last()).toContainText(/16:00.*Pickup/);
  expect(await app.stored('parties')).toHaveLength(1);

  await app.button('Back').click();
  await expect(app.heading('Mia turns 5')).toBeVisible();
  await app.button('Back').click();
  await expect(app.heading('Parties')).toBeVisible();
});

test('Acceptance check 4: a locked theme opens Pro and stays unselected', async ({ app }) => {
  await app.open('/party/new');
  await app.field("Child's name").fill('Mia');
  await app.radio('Wizard').click();
  await expect(app.heading('Bunting Pro')).toBeVisible();
  await app.button('Look inside Wizard').click();
  await expect(app.sheet).toContainText('Wizard wand craft');
  await app.finish('Close');
  await app.button('Back').click();
  await expect(app.radio('Wizard')).not.toBeChecked();
  await expect(app.field("Child's name")).toHaveValue('Mia');
});

for (const [outcome, message] of Object.entries({
  cancel: 'was cancelled',
  fail: 'did not go through',
  pending: 'waiting for approval',
})) {
  test(`a purchase that ends in "${outcome}" says so and unlocks nothing`, async ({ app }) => {
    await app.open('/pro', { storage: { 'dev-store/outcome': outcome } });
    await app.button('Buy').click();
    await expect(app.text(message)).toBeVisible();
    expect(await app.stored('entitlement')).toEqual([]);
  });
}

test('buying Pro unlocks its themes and styles, and they stay unlocked with no store', async ({
  app,
  page,
}) => {
  await app.open('/party/new');
  await app.radio('Wizard').click();
  await expect(app.text('£4.99').first()).toBeVisible();
  await app.button('Buy').click();
  await app.button('Done').click();
  await expect(app.radio('Wizard')).toBeChecked();
  await page.evaluate(() => localStorage.setItem('dev-store/outcome', 'offline'));
  await page.reload();

  await fillSetup(app, 'Wizard');
  await app.radio('Potions Lab').click();
  await app.button('Create party').click();
  await expect
    .poll(() => app.stored('parties'))
    .toMatchObject([{ themeId: 'wizard', subStyleId: 'potions-lab' }]);
});

test('an error is scrolled into view, and closing with changes asks first', async ({
  app,
  page,
}) => {
  await app.open('/');
  await app.button('Plan your first party').click();
  await fillSetup(app);
  await app.field('Budget').fill('-20');
  await app.field('Age').focus();
  await app.button('Create party').click();
  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(app.field('Budget')).toHaveValue('-20');

  await app.button('Close').click();
  await app.button('Keep editing').click();
  await expect(app.field("Child's name")).toHaveValue('Mia');
  await app.button('Close').click();
  await app.button('Discard').click();
  await expect(app.button('Plan your first party')).toBeVisible();
});

test('an edit flows through to the run sheet, the budget and the tasks', async ({ app }) => {
  await app.open('/party/mia', { plans: [aPlan()] });
  await app.button('Edit party').click();
  await app.field('Start time').fill('17:00');
  await app.field('End time').fill('10:00');
  await app.radio('Home').click();
  await app.field('Guests').fill('16');
  await expect(app.text('More than 15 guests')).toBeVisible();
  await app.field('Budget').fill('£100');
  await app.button('Save').click();

  await app.tab('Run sheet').click();
  await expect(app.button(/^Sun 10:00 Pickup/)).toBeVisible();
  await app.tab('Budget').click();
  await expect(app.button(/^Food/)).toContainText('of £35.00');
  await app.tab('Checklist').click();
  await expect(app.tick('Ask guests to bring sleeping bags')).toBeVisible();
  await expect(app.tick('Book the hall')).toHaveCount(0);
});

test('a party is deleted after asking, and its link then leads Home', async ({ app, page }) => {
  await app.open('/party/mia/edit', { plans: [aBusyPlan()] });
  await app.button('Delete').click();
  await expect(app.heading("Delete Mia's party?")).toBeVisible();
  await app.finish('Delete');
  await expect(app.button('Plan your first party')).toBeVisible();
  await expect.poll(() => app.stored('guests')).toEqual([]);

  for (const path of ['/party/mia/budget', '/nowhere']) {
    await page.goto(path);
    await app.button('Go Home').click();
    await expect(app.button('Plan your first party')).toBeVisible();
  }
});

test('the countdown is right after the app has slept', async ({ app, page }) => {
  await app.open('/party/mia', { plans: [aPlan()], now: '2027-01-30T13:00:00Z' });
  await page.clock.fastForward('01:30:00');
  await expect(app.button('Party time!')).toBeVisible();
  await page.clock.fastForward('02:00:00');
  await expect(app.button('Party over – reflect')).toBeVisible();
});

test('Settings switches currency and clock, and deletes everything', async ({ app, page }) => {
  await app.open('/settings', { plans: [aBusyPlan()] });
  await app.radio('12-hour').click();
  await app.radio('USD').click();
  await expect(app.sheet).toContainText('£200 becomes $200');
  await app.finish('Switch');
  await page.goto('/party/mia');
  await expect(app.text('2:00 pm–4:00 pm')).toBeVisible();
  await expect(app.button('Budget $76.00 left')).toBeVisible();

  await page.goto('/settings');
  await app.button('Delete all data').click();
  await app.finish('Delete');
  await expect(app.button('Plan your first party')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['test/seeded']);
});

for (const [locale, currency, clock] of [
  ['en-US', 'USD', '12-hour'],
  ['de-DE', 'EUR', '24-hour'],
  ['ja-JP', 'JPY', '24-hour'],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test("settings start from the device's", async ({ app }) => {
      await app.open('/settings');
      await expect(app.radio(currency)).toBeChecked();
      await expect(app.radio(clock)).toBeChecked();
    });
  });
}

test('an error that compares two ages goes when either changes', async ({ app }) => {
  await app.open('/party/new');
  await fillSetup(app);
  await app.field('Youngest child').fill('9');
  await app.button('Create party').click();
  await expect(app.text('cannot be older')).toBeVisible();
  await app.field('Age').fill('10');
  await expect(app.text('cannot be older')).toHaveCount(0);
});
