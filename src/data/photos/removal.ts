import AsyncStorage from '@react-native-async-storage/async-storage';

import { store } from '@/data/appStore';
import { JOURNAL } from '@/data/saving/load';
import { keyOf } from '@/data/saving/storage';
import { abandonedFiles } from '@/domain/keepsakes/photos';
import { listPhotoFiles, removePhotoFiles } from '@/native/photoFiles';

/** Resolves once every edit so far is in storage, however many retries that takes. */
async function whenSaved(): Promise<void> {
  await store.flush();
  if (!store.state.getState().saveFailed) return;
  await new Promise<void>((resolve) => {
    const stop = store.state.subscribe(({ saveFailed }) => {
      if (saveFailed) return;
      stop();
      resolve();
    });
  });
}

/** Removes files that no stored record names. Any that will not go are left to the sweep. */
export function discardFiles(names: string[]): Promise<void> {
  return removePhotoFiles(names).catch(() => {});
}

/** Removes the files of deleted photos, once no launch could bring their records back. */
export function discardFilesOnceSaved(names: string[]): void {
  if (names.length > 0) void whenSaved().then(() => discardFiles(names));
}

/** Whether a file may belong to a record that could not be read, at this launch or an earlier one. */
async function recordsInDoubt(): Promise<boolean> {
  const copies = ['parties', 'photos', JOURNAL].map((name) => keyOf(`unreadable/${name}/`));
  const keys = await AsyncStorage.getAllKeys();
  const { ready, troubles } = store.state.getState();
  return (
    !ready ||
    Object.keys(troubles).length > 0 ||
    keys.some((key) => copies.some((copy) => key.startsWith(copy)))
  );
}

/** Removes the files that a crash or a failed write left without a record. */
export async function sweepFiles(): Promise<void> {
  const names = await listPhotoFiles();
  const abandoned = abandonedFiles(names, store.state.getState().plans.values(), new Date());
  if (abandoned.length > 0 && !(await recordsInDoubt())) discardFilesOnceSaved(abandoned);
}
