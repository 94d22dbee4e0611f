import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { JPEG_QUALITY, keptSize } from '@/domain/keepsakes/photos';
import { excludeFromBackup } from '@/modules/backup-exclusion';

function photoFolder(): Directory {
  return new Directory(Paths.document, 'photos');
}

export async function shrinkPhoto(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  // Each holds a whole bitmap, and twenty cannot wait for the garbage collector.
  const held: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    held.push(original);
    const shrunk = await context.resize(keptSize(original)).renderAsync();
    held.push(shrunk);
    const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return new File(saved.uri);
  } finally {
    held.forEach((object) => object.release());
  }
}

export async function writePhotoFile(name: string, shrunk: File): Promise<void> {
  try {
    const folder = photoFolder();
    folder.create({ idempotent: true });
    excludeFromBackup(folder.uri);
    await shrunk.copy(new File(folder, name));
  } finally {
    shrunk.delete();
  }
}

export async function listPhotoFiles(): Promise<string[]> {
  const folder = photoFolder();
  return folder.exists ? folder.list().map(({ name }) => name) : [];
}

export async function removePhotoFiles(names: string[]): Promise<void> {
  for (const name of names) {
    const file = new File(photoFolder(), name);
    if (file.exists) file.delete();
  }
}

export function usePhotoUri(name: string): string | null {
  const file = new File(photoFolder(), name);
  return file.exists ? file.uri : null;
}
