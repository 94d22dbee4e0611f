import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { aGuest } from '#test/support/builders';
import { aBusyPlan, aPlan } from '#test/support/plans';

import { expect, test } from './app';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const clipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());
const violations = async (page: Page) => (await new AxeBuilder({ page }).analyze()).violations;

/** Gives the browser a share sheet, and returns the texts that reach it. */
async function withShareSheet(page: Page, { dismissed = false } = {}) {
  const shared: string[] = [];
  await page.exposeFunction('recordShare', (text: string) => shared.push(text));
  await page.addInitScript(`navigator.share = async ({ text }) => {
    recordShare(text);
    if (${dismissed}) throw new DOMException('Share canceled', 'AbortError');
  }`);
  return shared;
}

test.describe('Invite', () => {
  test('Acceptance check 9: Send opens the share sheet with the details', async ({ app, page }) => {
    const shared = await withShareSheet(page);
    await app.open('/party/mia/invite', { plans: [aBusyPlan()] });
    await app.radio('2').click();
    await app.field('Extra note').pressSequentially('Tea & cake #1\n+ 🦖');
    await app.button('Send').click();

    await expect.poll(() => shared).toEqual([await app.field('Message preview').textContent()]);
    expect(shared[0]).toMatch(/hatch[^]*Mia[^]*Saturday 30 January, 14:00[^]*St Mark's Hall/);
    expect(shared[0]).toContain('Tea & cake #1\n+ 🦖');
    await expect(app.text(/\bsent\b|Copied/i)).toHaveCount(0);
    expect(await violations(page)).toEqual([]);
  });

  test('dismissing the share sheet is no error', async ({ app, page }) => {
    const shared = await withShareSheet(page, { dismissed: true });
    await app.open('/party/mia/invite', { plans: [aBusyPlan()] });
    await app.button('Send').click();

    await expect.poll(() => shared).toHaveLength(1);
    await expect.poll(() => app.stored('parties')).toMatchObject([{ rsvpBy: '2027-01-20' }]);
    expect(await app.text(/Copied|could not/).count()).toBe(0);
  });

  test('with no share sheet, Send copies the address just typed', async ({ app, page }) => {
    await page.addInitScript('delete Navigator.prototype.share');
    await app.open('/party/mia/invite', { plans: [aPlan()] });
    await expect(app.field('Message preview')).toContainText('In a hall (address to follow)');
    await app.field('Venue name and address').pressSequentially('2 Elm Road');
    await app.button('Send').click();

    await expect(app.text(/^Copied, as sharing is not available/)).toBeVisible();
    expect(await clipboard(page)).toContain('Where: 2 Elm Road');
  });

  test('the RSVP-by date holds once copied, and can be moved when past', async ({ app, page }) => {
    await app.open('/party/mia/invite', { plans: [aPlan()], now: '2027-01-20T10:00:00Z' });
    await app.button('Copy').click();
    await expect.poll(() => app.stored('parties')).toMatchObject([{ rsvpBy: '2027-01-25' }]);

    await page.clock.setSystemTime('2027-01-26T10:00:00Z');
    await page.reload();
    await expect(app.field('RSVP by')).toHaveValue('2027-01-25');
    await expect(app.field('Message preview')).toContainText('as soon as you can');
    await app.button('Use Thu 28 Jan').click();
    await expect(app.field('Message preview')).toContainText('by Thursday 28 January');

    await app.field('RSVP by').fill('2027-02-01');
    await expect(app.text(/^That is after the party/)).toBeVisible();
    await app.field('RSVP by').fill('2027-01-29');
    await expect(app.field('Message preview')).toContainText('by Friday 29 January');
  });

  test('a note past its limit is kept, and holds the invitation back', async ({ app }) => {
    await app.open('/party/mia/invite', { plans: [aPlan()] });
    await app.field('Extra note').fill('a'.repeat(501));
    await app.radio('Nudge').click();
    await app.radio('Invitation').click();
    await app.button('Back').click();
    await app.button('Keep editing').click();
    await app.button('Send').click();

    await expect(app.text(/^Check the extra note first. Keep this to 500/)).toBeVisible();
    await expect(app.field('Extra note')).toHaveValue('a'.repeat(501));
  });

  test('the nudge shows who has not replied', async ({ app, page }) => {
    await app.open('/party/mia/invite', { plans: [aBusyPlan()] });
    await app.radio('Nudge 2').click();
    await expect(app.text(/^(Chloé|Jude|Amara|Elsie|Finn)$/)).toHaveText(['Chloé', 'Jude']);
    await expect(app.text('Mum, 07700 900123')).toBeVisible();
    expect(await violations(page)).toEqual([]);

    await app.button('Copy').click();
    await expect.poll(() => clipboard(page)).toContain("counting heads for Mia's 5th birthday");
  });
});

test.describe('Thank-yous', () => {
  const guests = [aGuest('Ava'), aGuest('Ben'), aGuest('Cal', { rsvp: 'no' })];

  test('Acceptance check 7: two rows, and a tick outlasts a restart', async ({ app, page }) => {
    await app.open('/party/mia/thank-yous', { plans: [aPlan({}, { guests })] });
    await expect(page.getByRole('checkbox')).toHaveCount(2);
    await app.tick('Thank-you sent to Ben').click();
    await page.reload();

    await expect(app.tick('Thank-you sent to Ben')).toBeChecked();
    await expect(app.tick('Thank-you sent to Ava')).not.toBeChecked();
    await expect(app.text('1 of 2')).toBeVisible();
    expect(await violations(page)).toEqual([]);
  });

  test('the message names the gift, and only the parent marks it sent', async ({ app, page }) => {
    const shared = await withShareSheet(page);
    await app.open('/party/mia/thank-yous', { plans: [aPlan({}, { guests })] });
    await app.field('Gift note for Ava').pressSequentially('a red kite');
    await app.button('Write to Ava').click();
    await app.button('Send').click();

    await expect.poll(() => shared.join()).toMatch(/^Dear Ava,[^]*stomping[^]*a red kite/);
    await expect(app.tick('Mark as sent')).not.toBeChecked();
    await app.tick('Mark as sent').click();
    await expect
      .poll(async () => (await app.stored('guests'))[0])
      .toMatchObject({ giftNote: 'a red kite', thankYouSent: true });
  });

  test('leaving a gift note that is past its limit asks first', async ({ app }) => {
    await app.open('/party/mia/thank-yous', { plans: [aPlan({}, { guests })] });
    await app.field('Gift note for Ava').fill('a'.repeat(501));
    await app.field('Gift note for Ben').fill('b'.repeat(502));
    await expect(app.text('Keep this to 500 characters. It has 501.')).toBeVisible();

    await app.button('Back').click();
    await app.button('Discard').click();
    await expect(app.heading('Mia turns 5')).toBeVisible();
  });
});

test.describe('Weather plan', () => {
  test('keeps the backup and the ticks, and sends the change of plan', async ({ app, page }) => {
    const shared = await withShareSheet(page);
    await app.open('/party/mia/weather-plan', { plans: [aPlan({ venueType: 'outdoor' })] });
    await app.field('Backup venue').pressSequentially('The Scout hut');
    await app.tick('Thaw an ice egg').click();
    expect(await violations(page)).toEqual([]);
    await page.mouse.wheel(0, 3000);
    await app.tick('Say that it is outdoors').click();
    await app.button('Change of plan').click();
    await app.button('Send').click();

    await expect.poll(() => shared.join()).toContain('Where: The Scout hut');
    await expect
      .poll(() => app.stored('selections'))
      .toMatchObject([
        { id: 'dinosaurs-in-sun', tool: 'weather-plan', chosen: true },
        { id: 'weather-tell-outdoors', tool: 'weather-plan', done: true },
      ]);
    expect(await violations(page)).toEqual([]);
  });

  test('an indoor party is told whom the tool is for', async ({ app }) => {
    await app.open('/party/mia/weather-plan', { plans: [aPlan()] });
    await expect(app.heading('For outdoor parties')).toBeVisible();
    await app.button('Change the venue').click();
    await app.radio('Outdoor').click();
    await app.button('Save').click();
    await expect(app.field('Backup venue')).toBeVisible();
  });
});

for (const tool of ['invite', 'thank-yous', 'weather-plan']) {
  test(`an archived party's ${tool} has nothing to edit`, async ({ app, page }) => {
    const plans = [aBusyPlan({ status: 'archived', venueType: 'outdoor' })];
    await app.open(`/party/mia/${tool}`, { plans });
    await expect(app.text(/Archived/)).toBeVisible();
    await expect(page.locator('input, textarea, [role=checkbox], [role=radio]')).toHaveCount(0);
  });
}
