import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/lib/browser';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.build/browser-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    launchOptions: launchOptions(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // Playwright can take a rising sheet for a still one, and miss what it aims at.
    contextOptions: { reducedMotion: 'reduce' },
    serviceWorkers: 'block',
  },
});
