import { notify } from '@/components/overlays/notices';
import { ask } from '@/components/overlays/questions';
import type { Party } from '@/domain/records/party';

import { store } from './appStore';
import { removePlan } from './edits';

/** Asks first. Resolves to whether the party is gone. */
export async function deleteParty(party: Party): Promise<boolean> {
  const sure = await ask({
    title: `Delete ${party.childName}'s party?`,
    message: 'Its guests, tasks, budget and photos go with it. This cannot be undone.',
    confirm: 'Delete',
    destructive: true,
  });
  return sure && removePlan(party.id);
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
  try {
    await store.erase();
    return true;
  } catch {
    notify('Some data could not be deleted. Please try again.', { problem: true });
    return false;
  }
}
