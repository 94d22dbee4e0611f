import { loadAsync } from 'expo-font';

import { FONT_FILES } from '@/theme/fontFiles';

export async function loadFaces(): Promise<void> {
  // The system's font is better than no app.
  await Promise.allSettled([loadAsync(FONT_FILES)]);
}
