import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { writeServiceWorker } from '../../scripts/lib/builds';
import { BUNDLES, TEST_BUILD } from '../../scripts/lib/folders';
import { serve } from '../../scripts/lib/serve';
import { expect, test } from './app';

for (const platform of ['web', 'ios', 'android']) {
  test(`the production bundle for ${platform} holds nothing from dev/ or test/`, () => {
    const folder = join(BUNDLES, '_expo/static/js', platform);
    const files = readdirSync(folder).map((name) => ({
      name,
      text: readFileSync(join(folder, name), 'utf8'),
    }));
    const sources = files
      .filter(({ name }) => name.endsWith('.map'))
      .flatMap(({ text }) => JSON.parse(text).sources);
    const ours = sources.filter((source) => !source.includes('node_modules'));

    expect(ours).toContainEqual(expect.stringMatching(/src\/native\/billing(\.native)?\.ts$/));
    expect(ours.filter((source) => /^\/?(dev|test)\/|\.test\./.test(source))).toEqual([]);
    expect(files.filter(({ text }) => text.includes('dev-store/')).map(({ name }) => name)).toEqual(
      [],
    );
  });
}

test('the web build starts with one bundle, which holds no tool and no pack', () => {
  const [entry, ...others] = readFileSync(join(BUNDLES, 'index.html'), 'utf8').match(
    /_expo[^"]+\.js/g,
  )!;
  const { sources } = JSON.parse(readFileSync(join(BUNDLES, `${entry}.map`), 'utf8'));

  expect(others).toEqual([]);
  expect(sources).toContainEqual(expect.stringContaining('src/features/home/'));
  expect(
    sources.filter((source) => /src\/features\/(?!home)|src\/data\/packs/.test(source)),
  ).toEqual([]);
});

test('a build with no store says so and stays locked', async ({ app, page }) => {
  const site = await serve(BUNDLES);
  await app.open(`${site.url}/pro`);
  await expect(app.text('has no store')).toBeVisible();
  await expect(app.button('Buy')).toHaveCount(0);
  await page.close();
  site.close();
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('Acceptance check 10: with no network, the app reloads, and creates and edits a party', async ({
    app,
    page,
    context,
  }) => {
    const site = await serve(TEST_BUILD);
    await app.open(site.url);
    await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 90_000 });
    site.close();
    await context.setOffline(true);

    await page.goto(`${site.url}/party/new`);
    await app.field("Child's name").fill('Theo');
    await app.field('Age').fill('7');
    await app.radio('Pirates').click();
    await app.field('Date').fill('2027-03-14');
    await app.button('Create party').click();
    await app.button('Edit party').click();
    await app.field('Age').fill('8');
    await app.button('Save').click();
    await expect(page).not.toHaveURL(/edit$/);
    await page.reload();

    await expect(app.heading('Theo turns 8')).toBeVisible();
    await expect(page.locator('img').first()).toHaveJSProperty('naturalWidth', 256);
  });

  test('a new version is picked up', async ({ app, page }, { outputDir }) => {
    cpSync(TEST_BUILD, outputDir, { recursive: true });
    const site = await serve(outputDir);
    await app.open(site.url);
    await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 90_000 });

    const index = join(outputDir, 'index.html');
    writeFileSync(index, readFileSync(index, 'utf8').replace('<title>Bunting', '<title>Bunting 2'));
    await writeServiceWorker(outputDir);
    await expect(async () => {
      await page.reload();
      await expect(page).toHaveTitle('Bunting 2', { timeout: 3000 });
    }).toPass();
    await page.close();
    site.close();
  });
});
