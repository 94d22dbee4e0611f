import AxeBuilder from '@axe-core/playwright';

import { somePhotos } from '#test/support/keepsakes';
import { aPlan } from '#test/support/plans';

import { expect, test } from './app';
import { addPhotos, aJpeg, LATITUDE, shownPhotos, storedFiles, withLocation } from './pictures';

const PHOTOS = '/party/mia/photos';

test('Acceptance check 5: with 19 photos, picking 3 adds 1 and reports 2 skipped', async ({
  app,
  page,
}) => {
  await app.open(PHOTOS, { plans: [aPlan({}, { photos: somePhotos(19) })] });
  await addPhotos(page, Array(3).fill(await aJpeg(page)));

  await expect(app.text('1 photo added. 2 skipped')).toBeVisible();
  await expect(app.text('20/20')).toBeVisible();
  await expect(app.button('Add photos')).toBeDisabled();
  await expect(app.text('Photo missing')).toHaveCount(19);
  expect(await storedFiles(page)).toHaveLength(1);
});

test('a photo is kept upright, smaller and without its location, through a reload', async ({
  app,
  page,
}) => {
  await app.open(PHOTOS, { plans: [aPlan()] });
  await addPhotos(page, [withLocation(await aJpeg(page, 4000, 3000))]);
  await expect(app.text('1 photo added.')).toBeVisible();
  await page.reload();

  // It is turned, so the browser did read the tags.
  await expect(shownPhotos(page)).toHaveJSProperty('naturalWidth', 1536);
  await expect(shownPhotos(page)).toHaveJSProperty('naturalHeight', 2048);
  const [kept] = await storedFiles(page);
  expect(kept.includes('JFIF')).toBe(true);
  expect(kept.includes('Exif')).toBe(false);
  expect(kept.includes(LATITUDE)).toBe(false);
});

test('files that are not pictures do not lose the others', async ({ app, page }) => {
  await app.open(PHOTOS, { plans: [aPlan()] });
  const buffer = Buffer.from('Not a picture');
  await addPhotos(page, [
    { name: 'list.txt', mimeType: 'text/plain', buffer },
    await aJpeg(page),
    { name: 'torn.jpg', mimeType: 'image/jpeg', buffer },
  ]);
  await expect(app.text('1 photo added. 2 could not be read.')).toBeVisible();
  await expect(shownPhotos(page)).toHaveCount(1);
});

test('the viewer swipes, changes the cover and deletes after asking', async ({ app, page }) => {
  await app.open(PHOTOS, { plans: [aPlan()] });
  await addPhotos(page, await Promise.all([301, 302, 303].map((width) => aJpeg(page, width))));
  await expect(app.text('3 photos added.')).toBeVisible();

  async function expectShowing(place: number, total: number, width: number) {
    await expect(app.heading(`${place} of ${total}`)).toBeVisible();
    const picture = app.sheet.getByRole('img', { name: `Photo ${place}` });
    await expect(picture).toBeInViewport({ ratio: 0.99 });
    await expect(picture).toHaveJSProperty('naturalWidth', width);
  }
  async function askToDelete(answer: string) {
    await app.button('Delete').click();
    await page.getByLabel('Delete this photo?').getByRole('button', { name: answer }).click();
  }

  await app.button('Photo 2').click();
  await expectShowing(2, 3, 302);
  await page.mouse.move(200, 400);
  await page.mouse.wheel(300, 0);
  await expectShowing(3, 3, 303);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await app.button('Use as cover').click();
  await expectShowing(1, 3, 303);
  await app.button('Next photo').click();
  await page.setViewportSize({ width: 844, height: 390 });
  await askToDelete('Cancel');
  await expectShowing(2, 3, 301);

  await askToDelete('Delete');
  await expectShowing(2, 2, 302);
  await askToDelete('Delete');
  await expectShowing(1, 1, 303);
  await askToDelete('Delete');
  await expect(app.sheet).toHaveCount(0);
  await expect(app.text('0/20')).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual([]);
});

test('every object URL is revoked once the gallery closes', async ({ app, page }) => {
  await app.open(PHOTOS, { plans: [aPlan()] });
  const live = await page.evaluateHandle(() => {
    const urls = new Set<string>();
    const { createObjectURL, revokeObjectURL } = URL;
    URL.createObjectURL = (blob) => {
      const url = createObjectURL(blob);
      urls.add(url);
      return url;
    };
    URL.revokeObjectURL = (url) => {
      urls.delete(url);
      revokeObjectURL(url);
    };
    return urls;
  });
  const liveCount = () => live.evaluate((urls) => urls.size);

  await addPhotos(page, Array(2).fill(await aJpeg(page)));
  await expect(shownPhotos(page)).toHaveCount(2);
  await expect.poll(liveCount).toBe(2);
  await app.button('Back').click();
  await expect.poll(liveCount).toBe(0);
});
