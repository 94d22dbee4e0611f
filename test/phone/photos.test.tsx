import { beforeEach, expect, jest, test } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { anArchivedPlan, somePhotos } from '#test/support/keepsakes';
import { aPlan } from '#test/support/plans';
import { clearNotice } from '@/components/overlays/notices';
import { store } from '@/data/appStore';
import { sweepFiles } from '@/data/photos/removal';
import type { Photo } from '@/domain/records/keepsakes';
import { excludeFromBackup } from '@/modules/backup-exclusion';

import { deviceStorage, launch, press, settle, stored } from './launch';

jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('@/modules/backup-exclusion', () => ({ excludeFromBackup: jest.fn() }));

const PHOTOS = '/party/mia/photos';
const library = jest.mocked(picker);
const folder = new Directory(Paths.document, 'photos');
const resize = jest.fn().mockReturnThis();

const filesKept = () => (folder.exists ? folder.list().map(({ name }) => name) : []);
const namesOf = (photos: Photo[]) => photos.map(({ localUri }) => localUri);

function makeFile(directory: Directory, name: string) {
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  file.create();
  return { uri: file.uri };
}

function keptPhotos(count: number, partyId?: string) {
  const photos = somePhotos(count, partyId);
  for (const name of namesOf(photos)) makeFile(folder, name);
  return photos;
}

/** The picker hands over copies in the app's cache. */
function aPick(...names: string[]) {
  return { canceled: false, assets: names.map((name) => makeFile(Paths.cache, name)) };
}

beforeEach(() => {
  jest.clearAllMocks();
  clearNotice();
  deviceStorage.failWhen(() => false);
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();

  library.getMediaLibraryPermissionsAsync.mockResolvedValue({
    status: 'undetermined',
    granted: false,
  });
  jest.mocked(ImageManipulator.manipulate).mockImplementation((uri) => ({
    resize,
    release() {},
    async renderAsync() {
      if (uri.includes('broken')) throw new Error('Not a picture');
      const saveAsync = async () => makeFile(Paths.cache, 'shrunk.jpg');
      return { width: 4032, height: 3024, saveAsync, release() {} };
    },
  }));
});

test('Acceptance check 5: with 19 photos, picking 3 adds 1 and reports 2 skipped', async () => {
  await launch(PHOTOS, [aPlan({}, { photos: keptPhotos(19) })]);
  library.launchImageLibraryAsync.mockResolvedValue(aPick('a.heic', 'b.heic', 'c.heic'));
  await press('Add photos');

  expect(library.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 0 }),
  );
  expect(screen.getByText('20/20')).toBeTruthy();
  expect(screen.getByText(/^1 photo added\. 2 skipped/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Add photos', disabled: true })).toBeTruthy();
  expect(filesKept()).toEqual(namesOf(stored('photos')));
});

test('Acceptance check 6: denied access is explained, with a link to Settings', async () => {
  library.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });
  await launch(PHOTOS, [aPlan()]);
  await press('Add photos');

  expect(screen.getByText(/Photo access is turned off/)).toBeTruthy();
  expect(library.launchImageLibraryAsync).not.toHaveBeenCalled();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['ERR_USER_REJECTED_PERMISSIONS', /Photo access is turned off/],
  ['ERR_FAILED_TO_READ_IMAGE', /Those photos could not be opened/],
])('a picker that rejects with %s is explained', async (code, explanation) => {
  library.launchImageLibraryAsync.mockRejectedValue({ code });
  await launch(PHOTOS, [aPlan()]);
  await press('Add photos');
  expect(screen.getByText(explanation)).toBeTruthy();
});

test('photos are shrunk into a folder that is not backed up, past a bad file', async () => {
  const existed: boolean[] = [];
  jest.mocked(excludeFromBackup).mockImplementationOnce(() => existed.push(folder.exists));
  await launch(PHOTOS, [aPlan()]);
  library.launchImageLibraryAsync.mockResolvedValue(aPick('a.heic', 'broken.heic', 'c.heic'));
  await press('Add photos');

  expect(screen.getByText(/^2 photos added\. 1 could not be read/)).toBeTruthy();
  expect(resize).toHaveBeenCalledWith({ width: 2048, height: 1536 });
  expect(excludeFromBackup).toHaveBeenCalledWith(folder.uri);
  expect(existed).toEqual([true]);
  expect(filesKept()).toEqual(namesOf(stored('photos')));
  expect(Paths.cache.list()).toEqual([]);
});

test('a copy that fails half-way leaves no file and no record', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (target) => {
    target.create();
    throw new Error('The disk is full');
  });
  await launch(PHOTOS, [aPlan()]);
  library.launchImageLibraryAsync.mockResolvedValue(aPick('a.heic'));
  await press('Add photos');

  expect(screen.getByText(/1 could not be saved/)).toBeTruthy();
  expect([...filesKept(), ...Paths.cache.list(), ...stored('photos')]).toEqual([]);
});

test('photos picked while the app was closed reach their own party', async () => {
  const plans = [aPlan(), aPlan({ id: 'theo' })];
  library.launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
  await launch('/party/theo/photos', plans);
  await press('Add photos');
  screen.unmount();

  library.getPendingResultAsync.mockResolvedValueOnce(aPick('a.heic'));
  renderRouter('src/app', { initialUrl: PHOTOS });
  await settle();
  expect(stored('photos')).toMatchObject([{ partyId: 'theo' }]);
});

test("a deleted photo's file stays until its record has gone from storage", async () => {
  const photos = keptPhotos(1);
  await launch(PHOTOS, [aPlan({}, { photos })]);
  deviceStorage.failWhen((call) => call === 'set');
  await press('Photo 1, cover');
  await press('Delete');
  await press('Delete');
  expect(screen.getByText('0/20')).toBeTruthy();
  expect(filesKept()).toEqual(namesOf(photos));

  deviceStorage.failWhen(() => false);
  await press('Retry');
  expect([...filesKept(), ...stored('photos')]).toEqual([]);
});

test("deleting an archived party deletes its files, and no other party's", async () => {
  const others = keptPhotos(1, 'theo');
  await launch('/archive', [
    anArchivedPlan({}, { photos: keptPhotos(2) }),
    aPlan({ id: 'theo' }, { photos: others }),
  ]);
  await press('Delete Mia turns 5');
  await press('Delete');
  expect(filesKept()).toEqual(namesOf(others));
});

test('deleting all data deletes every file', async () => {
  await launch('/settings', [aPlan({}, { photos: keptPhotos(2) })]);
  keptPhotos(1, 'lost');
  await press('Delete all data');
  await press('Delete');
  expect(filesKept()).toEqual([]);
});

test('a file whose record never landed is swept away', async () => {
  const photos = keptPhotos(2);
  keptPhotos(1, 'lost');
  await launch(PHOTOS, [aPlan({}, { photos })]);
  expect(filesKept()).toEqual(namesOf(photos));
});

test('nothing is swept after a launch that could not read everything', async () => {
  const photos = keptPhotos(2);
  deviceStorage.failWhen((call, key) => call === 'get' && key === 'bunting/photos');
  await launch(PHOTOS, [aPlan({}, { photos })]);
  expect(screen.getByText('0/20')).toBeTruthy();

  // The store refuses this photo, so its file goes again.
  library.launchImageLibraryAsync.mockResolvedValue(aPick('a.heic'));
  await press('Add photos');
  expect(filesKept()).toEqual(namesOf(photos));
});

test('nothing is swept while a damaged list of photos is set aside', async () => {
  await launch('/', [aPlan()]);
  const photos = keptPhotos(2);
  deviceStorage.values.set('bunting/photos', '{"version":1,"records":[{"id"');
  await act(() => store.open().then(store.flush).then(store.open));
  expect(store.state.getState().troubles).toEqual({});

  await sweepFiles();
  await settle();
  expect(filesKept()).toEqual(namesOf(photos));
});

test('a missing file shows a placeholder', async () => {
  await launch(PHOTOS, [aPlan({}, { photos: [...keptPhotos(1), somePhotos(2)[1]] })]);
  expect(screen.getAllByText('Photo missing')).toHaveLength(1);
});
