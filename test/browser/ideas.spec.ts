import { aPlan } from '#test/support/plans';

import { expect, test } from './app';

test('a chosen game reaches the run sheet, and an edited step outlives a new theme', async ({
  app,
  page,
}) => {
  await app.open('/party/mia/games', { plans: [aPlan()] });
  await expect(app.radio('4–6')).toBeChecked();
  await app.tick('Fossil dig').check();

  await page.goto('/party/mia/run-sheet');
  await app.button(/Fossil dig/).click();
  await expect(app.heading('How to play')).toBeVisible();
  await expect(app.heading('For 12 children')).toBeVisible();
  await app.button('Edit step').click();
  await app.field('Notes').fill('Trays by the door');
  await app.button('Save').click();
  await expect(app.heading('Edit step')).toHaveCount(0);
  await app.finish('Close');
  await expect(app.button(/Fossil dig/)).toContainText('Trays by the door');

  await app.button(/Cake and singing/).click();
  await app.field('Title').fill("Granny's cake");
  await app.field('Minutes').fill('20');
  await app.finish();
  await expect(app.text('Pickup is 10 min late.')).toBeInViewport();
  await app.button('Refit').click();

  await app.tab('Hub').click();
  await app.button('Edit party').click();
  await app.radio('Space').click();
  await app.button('Save').click();
  await expect(app.sheet).toContainText(/Replaced: .*1 idea chosen from Dinosaurs.*Kept: /s);
  await app.finish('Change theme');

  await app.tab('Run sheet').click();
  await expect(app.button(/Granny's cake/)).toContainText('20 min');
  await expect(app.button(/Space rocket craft/)).toBeVisible();
  await expect(app.button(/Fossil dig/)).toHaveCount(0);
  await expect(app.button(/^16:00 Pickup/)).toBeVisible();
});

test('"Pick the rest for me" shows its picks first, and can be undone', async ({ app }) => {
  await app.open('/party/mia/theme-pack', { plans: [aPlan({ budgetTotal: 2000 })] });
  await app.button('Pick the rest for me').click();
  await expect(app.sheet).toContainText('The budget cannot stretch');
  expect(await app.stored('selections')).toEqual([]);
  await app.finish(/^Choose \d+ ideas/);
  await expect(app.text(/^\d+ chosen · about £/)).toBeVisible();

  await app.button('Undo').click();
  await expect(app.text('Nothing chosen yet')).toBeVisible();
});

test('a shot stays ticked', async ({ app, page }) => {
  await app.open('/party/mia/shot-list', { plans: [aPlan()] });
  await app.tick('The cake, uncut').check();
  await page.reload();
  await expect(app.text('1 of 14 taken')).toBeVisible();
});

test('Home evaluates no pack, and a party only its own', async ({ app, page }) => {
  async function packsEvaluated() {
    return (await page.coverage.stopJSCoverage()).flatMap(({ source = '', functions }) =>
      functions
        .map(({ ranges: [whole] }) => whole)
        .filter(({ count, startOffset }) => count > 0 && startOffset > 0)
        .flatMap(
          ({ startOffset }) =>
            /exports=\{id:"(\w+)",supplies/.exec(
              source.slice(startOffset, startOffset + 80),
            )?.[1] ?? [],
        ),
    );
  }

  await page.coverage.startJSCoverage();
  await app.open('/', { plans: [aPlan(), aPlan({ id: 'theo', themeId: 'space' })] });
  await app.button('Settings').click();
  await expect(app.heading('Settings')).toBeVisible();
  expect(await packsEvaluated()).toEqual([]);

  await page.coverage.startJSCoverage();
  await page.goto('/party/theo/games');
  await expect(app.heading('Games')).toBeVisible();
  expect(await packsEvaluated()).toEqual(['space']);
});
