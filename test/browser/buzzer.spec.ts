import AxeBuilder from '@axe-core/playwright';

import { aPlan } from '#test/support/plans';

import { expect, test } from './app';

const BUZZER = '/party/mia/buzzer';
const PADS = ['Buzzer', 'Ding', 'Drum roll', 'Fanfare', 'Whistle', 'Sad trombone'];

test.beforeEach(({ page }) =>
  page.addInitScript(`
    window.played = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function () {
      const from = this.currentTime;
      await play.call(this);
      played.push(this.src.match(/sounds.([a-z-]+)/)[1] + ' from ' + from);
    };
  `),
);

test('each pad plays its own sound, from the start on a second tap too', async ({ page, app }) => {
  await app.open(BUZZER, { plans: [aPlan()] });
  for (const pad of [...PADS, 'Sad trombone']) {
    await app.button(pad).click();
    await expect
      .poll(() => page.evaluate('played.pop()'))
      .toBe(`${pad.toLowerCase().replace(' ', '-')} from 0`);
  }
});

test('a pad that fails to load stays silent, with no error', async ({ page, app }) => {
  await page.route(/ding.*\.wav/, (route) => route.fulfill({ body: 'not a sound' }));
  await app.open(BUZZER, { plans: [aPlan()] });
  await app.button('Ding').click();
  await app.button('Whistle').click();
  await expect.poll(() => page.evaluate('played')).toEqual(['whistle from 0']);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('the scoreboard keeps named teams, rounds and the leader through a restart', async ({
  page,
  app,
}) => {
  await app.open(BUZZER, { plans: [aPlan()] });
  await app.button('Keep score').click();
  await app.button('Add team').click();
  await app.field('Team name').fill('team 1');
  await app.button('Save').click();
  await expect(app.text('Another team has this name')).toBeVisible();
  await app.field('Team name').fill('Raptors');
  await app.finish();

  await app.button('Add a point to Raptors').click({ clickCount: 3 });
  await app.button('Next round').click();
  await app.button('Add a point to Team 1').click();
  await app.button('Previous round').click();
  await app.button('Take a point from Raptors').click();
  await expect
    .poll(() => app.stored('scoreboards'))
    .toMatchObject([{ rounds: 2, teams: [{ scores: [0, 1] }, { scores: [] }, { scores: [2] }] }]);

  await page.reload();
  await expect(app.text('Round 2')).toBeVisible();
  await expect(app.text('Raptors in the lead with 2 points')).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await app.button('Reset').click();
  await expect(app.text('No points yet')).toBeVisible();
  await app.button('Undo').click();
  await app.button(/^Raptors/).click();
  await app.finish('Delete');
  await app.button('Add a point to Team 1').click();
  await app.button('Undo').click();
  await expect(app.text('Team 1 and Raptors level on 2 points')).toBeVisible();
});
