import { aBusyPlan, aPlan } from '#test/support/plans';

import { expect, test } from './app';

test('the checklist ticks by keyboard, adds, deletes with Undo and catches up', async ({
  app,
  page,
}) => {
  await app.open('/party/mia/checklist', { plans: [aPlan()] });
  await app.tick('Book the hall').press('Space');
  await app.button('Add task').click();
  await app.field('Task').fill('Ring Granny');
  await app.field('Due').fill('2027-01-12');
  await app.finish();

  await app.button(/^Make the playlist/).click();
  await app.finish('Delete');
  await expect(app.tick('Make the playlist')).toHaveCount(0);
  await app.button('Undo').click();
  await app.button('Catch up').click();

  await page.reload();
  await expect(app.text('1 of 34 done')).toBeVisible();
  await expect(app.button('Ring Granny Tue 12 Jan')).toBeVisible();
  await expect(app.text(/Overdue/)).toHaveCount(0);
  await app.button('Invite').click();
  await expect(page).toHaveURL(/invite$/);
});

test('a pasted list is previewed, corrected and added, and then sets the guest count', async ({
  app,
  page,
}) => {
  await app.open('/party/mia/guests', { plans: [aPlan()] });
  await app.button('Paste a list').click();
  await app
    .field('Names')
    .fill("Mia's party list:\n1. Ava (nut allergy)\n2. Loe\n3.\n4. AVA\n5. Sam");
  await expect(app.text('Repeat')).toHaveCount(1);
  await app.field('Guest 2').fill('Leo');
  await app.finish('Add 3 guests');

  await app.button('Pending, RSVP for Ava').click();
  await app.button('Update to 3').click();
  await page.reload();
  await expect(app.text('1/3 attending')).toBeVisible();
  await app.radio('Yes 1').click();
  await expect(app.button('Ava Nuts')).toBeVisible();
  await expect(app.button('Leo')).toHaveCount(0);
  await app.tab('Budget').click();
  await expect(app.text('£200.00 for 3 guests')).toBeVisible();
});

test('typed dietary needs switch on chips, which the parent can correct', async ({ app }) => {
  await app.open('/party/mia/guests', { plans: [aPlan()] });
  await app.button('Add guest').click();
  await app.field("Child's name").fill('<b>Zoë</b>');
  await app.field('Dietary needs').pressSequentially('cashews, peanuts fine');
  await expect(app.tick('Tree nuts')).toBeChecked();
  await app.tick('Peanuts').uncheck();
  await app.button('Close').click();
  await app.button('Keep editing').click();
  await app.finish();

  await expect(app.text('<b>Zoë</b>')).toBeVisible();
  await expect
    .poll(() => app.stored('guests'))
    .toMatchObject([{ dietary: 'cashews, peanuts fine', needs: ['tree-nuts'] }]);
});

test('Acceptance check 8: an expense over its estimate warns, with a bar past 100%', async ({
  app,
  page,
}) => {
  await app.open('/party/mia/budget', { plans: [aPlan()] });
  await app.button('Add expense').click();
  await app.field('What for').fill('Supermarket');
  await app.field('Amount').fill('60');
  await app.radio('Food').click();
  await app.finish();

  await page.reload();
  await expect(app.text('£10.00 over budget · 120%')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Food spent' })).toHaveAttribute(
    'aria-valuenow',
    '120',
  );
});

test('an edited estimate shows its gap, and a removed category keeps its expenses', async ({
  app,
}) => {
  await app.open('/party/mia/budget', { plans: [aBusyPlan()] });
  await app.button(/^Cake/).click();
  await app.field('Estimate').fill('32,50');
  await app.finish();
  await expect(app.text('The estimates come to £12.50 more than the budget.')).toBeVisible();

  await app.button(/^Venue/).click();
  await app.finish('Delete');
  await expect(app.button(/^Hall hire Spare/)).toBeVisible();
  await app.button('Balance').click();
  await expect(app.text('The estimates come to')).toHaveCount(0);
});

test('the Overview links to what needs attention', async ({ app }) => {
  await app.open('/party/mia/overview', { plans: [aBusyPlan()] });
  await app.button('Food is £10.00 over budget').click();
  await expect(app.heading('Budget')).toBeVisible();
});

test('the Hub shows an edit made in a tool', async ({ app }) => {
  await app.open('/party/mia', { plans: [aPlan()] });
  await app.tab('Checklist').click();
  await app.tick('Book the hall').check();
  await app.tab('Hub').click();
  await expect(app.button('Checklist 1 of 33')).toBeVisible();
});
