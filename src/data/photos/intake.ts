import { create } from 'zustand';

import { notify } from '@/components/overlays/notices';
import { store } from '@/data/appStore';
import { editPlan } from '@/data/edits';
import { isGalleryFull, newPhoto, type PhotoFate, reportOn } from '@/domain/keepsakes/photos';
import { putRecord } from '@/domain/plan';
import { newId } from '@/native/newId';
import { shrinkPhoto, writePhotoFile } from '@/native/photoFiles';
import { type Picked, pickPhotos, releasePicked, takeInterruptedPick } from '@/native/photoPicker';

import { discardFiles, sweepFiles } from './removal';

const useIntakes = create<Partial<Record<string, boolean>>>(() => ({}));

/** Whether picked photos are on their way into this party. That carries on if the parent leaves. */
export function useAddingPhotos(partyId: string): boolean {
  return useIntakes((intakes) => intakes[partyId] ?? false);
}

async function addOne(partyId: string, uri: string): Promise<PhotoFate | 'refused'> {
  const plan = store.state.getState().plans.get(partyId);
  if (plan && isGalleryFull(plan)) return 'skipped';
  const shrunk = await shrinkPhoto(uri).catch(() => undefined);
  if (!shrunk) return 'unreadable';

  const photo = newPhoto(newId(), partyId, new Date());
  const written = await writePhotoFile(photo.localUri, shrunk).then(
    () => true,
    () => false,
  );
  if (written && editPlan(partyId, (current) => putRecord(current, 'photos', photo))) {
    // A hidden app does not paint, and so would not write by itself.
    await store.flush();
    return 'added';
  }
  await discardFiles([photo.localUri]);
  return written ? 'refused' : 'unsaved';
}

/** One at a time, so that only one full-size picture is in memory. */
async function addEach(partyId: string, uris: string[]): Promise<void> {
  const fates: PhotoFate[] = [];
  for (const uri of uris) {
    const fate = await addOne(partyId, uri);
    // The store has told the parent why, and would refuse the rest too.
    if (fate === 'refused') return;
    fates.push(fate);
  }
  notify(reportOn(fates), { problem: fates.some((fate) => fate !== 'added') });
}

async function takeIn(partyId: string, picked: Picked): Promise<void> {
  if (typeof picked === 'string') {
    notify(
      'Those photos could not be opened. If some are kept in the cloud, download them first, then try again.',
      { problem: true },
    );
  } else if (picked.length > 0) {
    useIntakes.setState({ [partyId]: true });
    await addEach(partyId, picked);
    useIntakes.setState({ [partyId]: false });
    picked.forEach(releasePicked);
  }
}

/** Opens the photo library, and adds what the parent picks. Resolves to false if access is denied. */
export async function addPhotos(partyId: string): Promise<boolean> {
  const picked = await pickPhotos(partyId);
  if (picked === 'denied') return false;
  void takeIn(partyId, picked);
  return true;
}

/** Finishes what an earlier run left undone. Whatever fails here is tried again next time. */
export function recoverPhotos(): void {
  void Promise.allSettled([
    takeInterruptedPick().then((pick) => pick && takeIn(pick.partyId, pick.picked)),
    sweepFiles(),
  ]);
}
