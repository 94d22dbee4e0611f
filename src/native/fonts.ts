import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';

import { FACES } from '@/theme/lettering';

export const FONT_FILES = {
  [FACES.title]: Fraunces_600SemiBold,
  [FACES.regular]: Figtree_400Regular,
  [FACES.strong]: Figtree_600SemiBold,
};

/** Resolves when text can be drawn. A browser need not wait: it redraws text as fonts arrive. */
export async function loadFaces(): Promise<void> {
  const loading = Promise.allSettled([loadAsync(FONT_FILES)]);
  if (Platform.OS !== 'web') await loading;
}
