import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { useEffect, useState } from 'react';

import { JPEG_QUALITY, keptSize } from '@/domain/keepsakes/photos';

const folder = createStore('bunting', 'photos');

/** Redraws a picture as a smaller JPEG, which leaves its location and other tags behind. */
export async function shrinkPhoto(uri: string): Promise<Blob> {
  const original = new Image();
  original.src = uri;
  await original.decode();

  const { width, height } = keptSize(original);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The browser gave no canvas to draw on.');
  // JPEG would turn anything transparent black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(original, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/** Stores plain bytes, because Safari's private windows refuse to store a Blob. */
export async function writePhotoFile(name: string, shrunk: Blob): Promise<void> {
  await set(name, await shrunk.arrayBuffer(), folder);
}

export function listPhotoFiles(): Promise<string[]> {
  return keys<string>(folder);
}

export function removePhotoFiles(names: string[]): Promise<void> {
  return delMany(names, folder);
}

/** Where a file can be shown from: undefined while that is found out, and null if it is missing. */
export function usePhotoUri(name: string): string | null | undefined {
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    const opening = get<ArrayBuffer>(name, folder).then(
      (bytes) => (bytes ? URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })) : null),
      () => null,
    );
    void opening.then(setUri);
    return () => void opening.then((opened) => opened && URL.revokeObjectURL(opened));
  }, [name]);

  return uri;
}
