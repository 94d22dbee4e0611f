import { expect, type Page, test as base } from '@playwright/test';

import { storageWith } from '#test/support/memoryStorage';
import type { Plan } from '@/domain/plan';

import { TEST_BUILD } from '../../scripts/lib/folders';
import { serve } from '../../scripts/lib/serve';

export { expect };

/** Every test starts 23 days before Mia's party, unless it says otherwise. */
const NOW = '2027-01-07T09:47:24Z';

type Start = { plans?: Plan[]; now?: string; storage?: Record<string, string> };

/** Drives the app as a parent does, by what is on the screen. */
export function driving(page: Page) {
  const byRole = (role: Parameters<Page['getByRole']>[0]) => (name: string | RegExp) =>
    // A sheet or a dialog comes last in the page, and covers what is before it.
    page.getByRole(role, { name, exact: true }).last();

  return {
    button: byRole('button'),
    radio: byRole('radio'),
    tick: byRole('checkbox'),
    tab: byRole('tab'),
    heading: byRole('heading'),
    field: (label: string) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).last(),
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),
    sheet: page.getByRole('dialog'),

    /** Launches the app at a path, on a device that holds these plans. */
    async open(path: string, { plans = [], now = NOW, storage = {} }: Start = {}) {
      const values = { ...Object.fromEntries((await storageWith(...plans)).values), ...storage };
      await page.clock.install({ time: new Date(now) });
      await page.addInitScript((stored) => {
        if (!localStorage.getItem('test/seeded'))
          Object.assign(localStorage, stored, { 'test/seeded': 'yes' });
      }, values);
      await page.goto(path, { waitUntil: 'commit' });
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    },

    /** Presses a button that closes the open sheet, and waits until it has. */
    async finish(label: string | RegExp = 'Save') {
      await byRole('button')(label).click();
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },

    /** page.goBack() would wait for a navigation that the app may refuse. */
    async browserBack() {
      const browser = await page.context().newCDPSession(page);
      const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
      await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
    },

    /** The stored records of one type. Writes follow the paint, so poll it. */
    stored: (type: string) =>
      page.evaluate(
        (key) => JSON.parse(localStorage.getItem(key) ?? '{"records":[]}').records,
        `bunting/${type}`,
      ),
  };
}

export type App = ReturnType<typeof driving>;

export const test = base.extend<{ app: App }, { site: string }>({
  site: [
    async ({ browserName: _ }, provide) => {
      const site = await serve(TEST_BUILD);
      await provide(site.url);
      site.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site),

  // Every test also fails on a console error, a crash or a request to another host.
  app: async ({ page }, provide) => {
    const faults: string[] = [];
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('request', (request) => {
      if (!/^(blob:|data:|http:\/\/127\.0\.0\.1:)/.test(request.url()))
        faults.push(`Requested ${request.url()}`);
    });
    await provide(driving(page));
    // Playwright puts its scripts into every frame, and a print preview's sandbox refuses them.
    expect(faults.filter((fault) => !fault.includes('is sandboxed'))).toEqual([]);
  },
});
