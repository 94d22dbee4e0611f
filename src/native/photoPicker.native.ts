import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { InterruptedPick, Picked } from './photoPicker';

const PICKING_FOR = 'bunting/pickingPhotosFor';

function urisIn({ assets }: ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

function causeOf({ code = '' }: { code?: string }): Picked {
  return code.includes('PERMISSION') ? 'denied' : 'failed';
}

async function openLibrary(): Promise<Picked> {
  // The picker needs no permission, so none is asked for and `granted` is usually false.
  const { status } = await getMediaLibraryPermissionsAsync();
  if (status === 'denied') return 'denied';
  // With a limit, Android drops the extra photos without saying how many there were.
  return urisIn(
    await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: 0,
    }),
  );
}

export async function pickPhotos(partyId: string): Promise<Picked> {
  // The note matters only if the app is closed mid-pick, so picking goes ahead without it.
  await AsyncStorage.setItem(PICKING_FOR, partyId).catch(() => {});
  const picked = await openLibrary().catch(causeOf);
  await AsyncStorage.removeItem(PICKING_FOR).catch(() => {});
  return picked;
}

/** What was picked while Android had closed the app behind its picker. It is given once. */
export async function takeInterruptedPick(): Promise<InterruptedPick | undefined> {
  const partyId = await AsyncStorage.getItem(PICKING_FOR);
  const result = partyId && (await getPendingResultAsync());
  if (!result) return undefined;
  await AsyncStorage.removeItem(PICKING_FOR).catch(() => {});
  return { partyId, picked: 'code' in result ? causeOf(result) : urisIn(result) };
}

/** Deletes the picker's copy, which still holds the photo's location. */
export function releasePicked(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}
