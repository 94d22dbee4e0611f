import { Asset } from 'expo-asset';

import { FONT_FILES } from '@/theme/fontFiles';

/** Resolves when text can be drawn. A browser need not wait: it redraws text as fonts arrive. */
export async function loadFaces(): Promise<void> {
  for (const [name, file] of Object.entries(FONT_FILES)) {
    document.fonts.add(new FontFace(name, `url("${Asset.fromModule(file).uri}")`));
  }
}
