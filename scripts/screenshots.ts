import { chromium, type Page } from '@playwright/test';

import { packOf } from '#test/support/builders';
import { storageWith } from '#test/support/memoryStorage';

import { samplePlans } from '../dev/samples';
import { launchOptions } from './lib/browser';
import { WEB_BUILD } from './lib/folders';
import { serve } from './lib/serve';

// Retakes the README's picture from the production build and the sample parties.

const PLANNING = '2027-01-07T09:47:24Z';
const PARTYING = '2027-01-16T14:37:18Z';
const SHOTS = [
  '/',
  ...['', 'run-sheet', 'theme-pack', 'party-bags'].map((tool) => `/party/mia/${tool}`),
];

async function shoot(page: Page, path: string, time: string): Promise<string> {
  await page.clock.setFixedTime(time);
  await page.goto(path, { waitUntil: 'networkidle' });
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`;
}

async function main(): Promise<void> {
  process.env.TZ = 'Europe/London';
  const { values } = await storageWith(...samplePlans(new Date(PLANNING), packOf));
  const site = await serve(WEB_BUILD);
  const browser = await chromium.launch({
    ...launchOptions(),
    args: ['--font-render-hinting=none'],
  });
  const page = await browser.newPage({
    baseURL: site.url,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: process.env.TZ,
    serviceWorkers: 'block',
  });
  await page.addInitScript(
    `Object.assign(localStorage, ${JSON.stringify(Object.fromEntries(values))})`,
  );

  const pictures: string[] = [];
  for (const path of SHOTS) pictures.push(await shoot(page, path, PLANNING));
  await page.emulateMedia({ colorScheme: 'dark' });
  pictures.push(await shoot(page, '/party/mia/party-day', PARTYING));

  const sheet = await browser.newPage();
  await sheet.setContent(`<style>
    main { display: flex; gap: 20px; width: max-content; padding: 20px; background: #8c877e }
    img { border-radius: 28px }
  </style><main>${pictures.join('')}</main>`);
  await sheet.locator('main').screenshot({ path: 'docs/screens.png' });
  await browser.close();
  site.close();
}

void main();
