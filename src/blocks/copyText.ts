import { setStringAsync } from 'expo-clipboard';

import { notify } from '@/components/overlays/notices';

/** Copies to the clipboard, and says whether it worked. */
export async function copyText(text: string, message = 'Copied'): Promise<void> {
  if (await setStringAsync(text)) notify(message);
  else notify('That could not be copied. Please try again.', { problem: true });
}
