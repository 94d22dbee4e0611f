import { expect, test } from 'vitest';

import { aBarePlan } from '#test/support/builders';
import { somePhotos } from '#test/support/keepsakes';

import { abandonedFiles, keptSize, makeCover, newPhoto, reportOn } from './photos';

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [640, 480, 640, 480],
  [30000, 2, 2048, 1],
])('a picture of %i × %i is kept at %i × %i', (width, height, keptWidth, keptHeight) => {
  expect(keptSize({ width, height })).toEqual({ width: keptWidth, height: keptHeight });
});

test('a file is abandoned only when no photo has claimed it for a day', () => {
  const photos = somePhotos(1);
  const fileFrom = (time: string) => newPhoto('x', 'mia', new Date(time)).localUri;
  const old = fileFrom('2027-01-06T08:59:00Z');
  const names = [photos[0].localUri, old, fileFrom('2027-01-06T09:01:00Z'), 'unknown.jpg'];

  expect(
    abandonedFiles(names, [aBarePlan({}, { photos })], new Date('2027-01-07T09:00:00Z')),
  ).toEqual([old]);
});

test('a new cover goes first, and the rest keep their order', () => {
  const { photos } = makeCover(aBarePlan({}, { photos: somePhotos(4) }), 'mia3');
  expect(photos.map(({ id }) => id)).toEqual(['mia3', 'mia1', 'mia2', 'mia4']);
});

test.each([
  [['added', 'added'], '2 photos added.'],
  [['added', 'skipped', 'skipped'], '1 photo added. 2 skipped, as a party holds 20 photos.'],
  [['unreadable', 'added'], '1 photo added. 1 could not be read. Try a JPEG or PNG copy.'],
  [['unsaved'], 'No photos added. 1 could not be saved. Free up some space and try again.'],
] as const)('the report on %j', (fates, report) => {
  expect(reportOn(fates)).toBe(report);
});
