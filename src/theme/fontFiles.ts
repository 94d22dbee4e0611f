import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';

import { FACES } from './lettering';

export const FONT_FILES = {
  [FACES.title]: Fraunces_600SemiBold,
  [FACES.regular]: Figtree_400Regular,
  [FACES.strong]: Figtree_600SemiBold,
};
