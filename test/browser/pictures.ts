import type { Page } from '@playwright/test';

type Upload = { name: string; mimeType: string; buffer: Buffer };

export async function aJpeg(page: Page, width = 300, height = 200): Promise<Upload> {
  const address = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = canvas.getContext('2d')!;
      pen.fillStyle = 'teal';
      pen.fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  const buffer = Buffer.from(address.split(',')[1], 'base64');
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

const hex = (...parts: string[]) => Buffer.from(parts.join('').replaceAll(' ', ''), 'hex');

/** 51° 30′ 26″, as three fractions. */
export const LATITUDE = hex('00000033 00000001 0000001e 00000001 0000001a 00000001');

/** Adds the EXIF tags of a phone that was held upright in London. */
export function withLocation({ buffer, ...file }: Upload): Upload {
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0MM'),
    hex('002a 00000008'),
    // Orientation 6, and where the GPS tags start.
    hex('0002', '0112 0003 00000001 00060000', '8825 0004 00000001 00000026', '00000000'),
    // North, and where the latitude starts.
    hex('0002', '0001 0002 00000002 4e000000', '0002 0005 00000003 00000044', '00000000'),
    LATITUDE,
  ]);
  const marker = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  return {
    ...file,
    buffer: Buffer.concat([buffer.subarray(0, 2), marker, exif, buffer.subarray(2)]),
  };
}

export async function addPhotos(page: Page, files: Upload[]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await (await chooser).setFiles(files);
}

/** The bytes of every photo in IndexedDB. */
export async function storedFiles(page: Page) {
  const files = await page.evaluate(
    () =>
      new Promise<number[][]>((resolve) => {
        const opening = indexedDB.open('bunting');
        opening.onsuccess = () => {
          const reading = opening.result.transaction('photos').objectStore('photos').getAll();
          reading.onsuccess = () =>
            resolve(reading.result.map((bytes) => [...new Uint8Array(bytes)]));
        };
      }),
  );
  return files.map((bytes) => Buffer.from(bytes));
}

export function shownPhotos(page: Page) {
  return page.locator('img[src^="blob:"]').filter({ visible: true });
}
