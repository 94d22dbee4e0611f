import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { aGuest } from '#test/support/builders';
import { aBusyPlan, aPlan } from '#test/support/plans';

import { expect, test } from './app';

const MODE = '/party/mia/party-day';
const at = (time: string) => ({ plans: [aBusyPlan()], now: `2027-01-30T${time}Z` });

/** Headless Chromium refuses wake locks, so this stands in for them and counts those held. */
async function watchWakeLocks(page: Page) {
  await page.addInitScript(`
    window.locks = new Set();
    navigator.wakeLock.request = async () => {
      const lock = { release: async () => locks.delete(lock) };
      locks.add(lock);
      return lock;
    };
  `);
  return () => page.evaluate('locks.size');
}

async function expectAccessible(page: Page) {
  await page.evaluate(() =>
    Promise.allSettled(document.getAnimations().map((move) => move.finished)),
  );
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

test("Acceptance check 12: past a step's end the next is current, and the screen stays awake", async ({
  page,
  app,
}) => {
  const held = await watchWakeLocks(page);
  await app.open('/party/mia', at('14:37:00'));
  await app.button('Start Party day mode').click();
  await expect(app.heading('Dino egg hunt')).toBeVisible();
  await expect(app.button(/Cross the lava.*Next, at 14:45 · 15 min/)).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^[678]:\d\d$/);
  await expect.poll(held).toBe(1);
  await expectAccessible(page);

  await page.clock.fastForward('08:00');
  await expect(app.heading('Cross the lava')).toBeVisible();
  await expect(app.heading('Step 7 of 12')).toBeVisible();
  expect(await held()).toBe(1);

  await page.evaluate("locks.clear(); document.dispatchEvent(new Event('visibilitychange'))");
  await expect.poll(held).toBe(1);

  await app.button('Buzzer').click();
  await expect(app.button('Sad trombone')).toBeVisible();
  expect(await held()).toBeGreaterThan(0);
  await app.button('Back').click();
  await app.button('Close').click();
  await app.button('Leave').click();
  await expect(app.heading('Mia turns 5')).toBeVisible();
  await expect.poll(held).toBe(0);
});

test('running late survives a restart, keeps pickup and leaves the run sheet alone', async ({
  page,
  app,
}) => {
  await app.open(MODE, at('15:26:00'));
  const planned = await app.stored('runSteps');
  await expect(app.text('Pickup stays at 16:00')).toBeVisible();
  for (let tap = 0; tap < 4; tap++) await app.button('+5 min').click();
  await expect(page.getByRole('alert')).toContainText('No later step has time to give');
  await expect.poll(async () => (await app.stored('liveDays'))[0]?.spans[9][0]).toBe(110 * 60_000);

  await page.reload();
  await expect(app.text('No more slack before pickup at 16:00')).toBeVisible();
  await expect(app.text('Next, at 15:50 · 5 min')).toBeVisible();
  await app.button('Next step').click();
  await expect(app.heading('Sleeping dinosaurs')).toBeVisible();
  await app.button('Undo').click();
  await expect(app.heading('Cake and singing')).toBeVisible();
  expect(await app.stored('runSteps')).toEqual(planned);

  await app.button(/Next, at/).click();
  await app.finish('Back to the planned times');
  await expect(app.text('Next, at 15:35 · 15 min')).toBeVisible();
});

test("a game's rules turn one by one, and stay open in full when the clock moves on", async ({
  page,
  app,
}) => {
  await app.open(MODE, at('14:40:00'));
  await app.button('Later instruction').click();
  await expect(app.text(/^2 of \d/).locator('..')).toHaveCSS('opacity', '1');
  await app.button('How to play').click();
  await page.clock.fastForward('06:00');
  await expect(app.sheet.getByRole('heading', { name: 'Dino egg hunt' })).toBeVisible();
  await app.finish('Close');
  await expect(app.heading('Cross the lava')).toBeVisible();
  await expect(app.text(/^1 of \d/).locator('..')).toHaveCSS('opacity', '1');
});

test('the register has needs and contacts, and ticks in a child who had said no', async ({
  page,
  app,
}) => {
  await app.open(MODE, at('16:01:00'));
  await app.button('8 guests, 2 with dietary needs').click();
  await expect(app.text('coeliac, and no kiwi')).toBeVisible();
  await expect(app.button('Call 07700 900789')).toBeVisible();
  await app.tick('Finn arrived').click();
  await app.tick('Amara collected').click();
  await expect(app.tick('Amara arrived')).toBeChecked();
  await expect(app.text('2 of 9')).toBeVisible();
  await expectAccessible(page);
  await app.finish('Close');

  await page.reload();
  await expect(app.text('Finn is still to be collected.')).toBeVisible();
});

test('an unused register counts no one as collected, and shows a bare number once', async ({
  app,
}) => {
  const guests = [aGuest('Bea', { rsvp: 'yes', contactNote: '07700 900124' })];
  await app.open(MODE, { ...at('14:01:00'), plans: [aPlan({}, { guests })] });
  await app.button('1 guest').click();
  await expect(app.text('07700 900124')).toHaveCount(1);
  await expect(app.sheet).toContainText(/Collected0(?! of)/);
});

test('leaving asks first after a deep link', async ({ app }) => {
  await app.open(MODE, at('14:37:00'));
  await app.button('Close').click();
  await app.finish('Stay');
  await expect(app.heading('Dino egg hunt')).toBeVisible();
  await app.button('Close').click();
  await app.finish('Leave');
  await expect(app.heading('Mia turns 5')).toBeVisible();
});

test("the browser's Back asks first too", async ({ page, app }) => {
  await app.open('/party/mia', at('14:37:00'));
  await app.button('Start Party day mode').click();
  await expect(page).toHaveURL(MODE);
  await app.browserBack();
  await app.finish('Stay');
  await expect(app.heading('Dino egg hunt')).toBeVisible();
  await expect(page).toHaveURL(MODE);

  await app.browserBack();
  await app.finish('Leave');
  await expect(page).toHaveURL('/party/mia');
});

test('the day has a wait before the first step and an end after pickup', async ({ page, app }) => {
  await app.open(MODE, at('09:30:10'));
  await expect(page.getByRole('timer')).toHaveText(/^2h2\dmin$/);
  await app.button('Start getting ready now').click();
  await app.button('Next step').click();
  await app.button('Next step').click();
  await app.button('Next step').click();
  await expect(app.heading('All ready')).toBeVisible();
  await expect(app.button(/Guests arrive.*Next, at 14:00/)).toBeVisible();

  await page.clock.fastForward('07:00:00');
  await expect(app.heading('You did it!')).toBeVisible();
  await app.button('Reflect').click();
  await expect(page).toHaveURL('/party/mia/reflect');
});

test('a sleepover is right as the clocks go forward, and stays open after pickup', async ({
  page,
  app,
}) => {
  const plan = aBusyPlan({
    childAge: 9,
    date: '2027-03-27',
    startTime: '17:00',
    durationMin: 1020,
  });
  await app.open(MODE, { plans: [plan], now: '2027-03-27T23:30:10Z' });
  await expect(app.heading('Lights out')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^7h2\dmin$/);
  await expect(app.text('Pickup stays at 10:00')).toBeVisible();
  await page.clock.fastForward('09:30:00');
  await expect(app.heading('Pickup')).toBeVisible();
  await page.clock.fastForward('30:00');
  await expect(app.heading('You did it!')).toBeVisible();

  await page.goto('/party/mia/run-sheet');
  await expect(app.text('The clocks go forward that night.')).toBeVisible();
  await expect(app.button(/^21:00/)).toContainText(/Lights out.*The clocks go forward10 h$/);
});

test('on another day a short page says what the mode will do, and leaving does not ask', async ({
  page,
  app,
}) => {
  const held = await watchWakeLocks(page);
  await app.open(MODE, { plans: [aBusyPlan()] });
  await expect(app.text('23 days left · 12:00 to pickup at 16:00')).toBeVisible();
  expect(await held()).toBe(0);
  await app.button('Back').click();
  await expect(app.heading('Mia turns 5')).toBeVisible();
});
