import { notify } from '@/components/overlays/notices';
import { ask } from '@/components/overlays/questions';
import { fileNamesIn } from '@/domain/keepsakes/photos';
import { deleteRecord } from '@/domain/plan';
import type { Photo } from '@/domain/records/keepsakes';
import type { Party } from '@/domain/records/party';
import { listPhotoFiles, removePhotoFiles } from '@/native/photoFiles';
import { deleteExportedPdfs } from '@/native/printer';

import { store } from './appStore';
import { editPlan, removePlan } from './edits';
import { discardFilesOnceSaved } from './photos/removal';

/** Asks first. Resolves to whether the photo is gone. */
export async function deletePhoto({ id, partyId, localUri }: Photo): Promise<boolean> {
  const sure = await ask({
    title: 'Delete this photo?',
    message: 'It goes from this party for good. The original in your own library is not touched.',
    confirm: 'Delete',
    destructive: true,
  });
  if (!sure || !editPlan(partyId, (plan) => deleteRecord(plan, 'photos', id))) return false;
  discardFilesOnceSaved([localUri]);
  return true;
}

/** Asks first. Resolves to whether the party is gone. */
export async function deleteParty(party: Party): Promise<boolean> {
  const sure = await ask({
    title: `Delete ${party.childName}'s party?`,
    message: 'Its guests, tasks, budget and photos go with it. This cannot be undone.',
    confirm: 'Delete',
    destructive: true,
  });
  const plan = store.state.getState().plans.get(party.id);
  if (!sure || !removePlan(party.id)) return false;
  if (plan) discardFilesOnceSaved(fileNamesIn([plan]));
  deleteExportedPdfs();
  return true;
}

/** Asks first. Resolves to whether everything is gone. */
export async function deleteAllData(): Promise<boolean> {
  const sure = await ask({
    title: 'Delete all data?',
    message:
      'Every party, photo and setting on this device will go. This cannot be undone. If you have Pro, you keep it.',
    confirm: 'Delete',
    destructive: true,
  });
  if (!sure) return false;
  const files = fileNamesIn(store.state.getState().plans.values());
  try {
    await store.erase();
    deleteExportedPdfs();
    await removePhotoFiles(await listPhotoFiles());
    return true;
  } catch {
    discardFilesOnceSaved(files);
    notify('Some data could not be deleted. Please try again.', { problem: true });
    return false;
  }
}
