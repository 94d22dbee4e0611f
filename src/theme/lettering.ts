import type { TextStyle } from 'react-native';

import { ownTextScale, useTextScale } from './textScale';

export const FACES = {
  title: 'Fraunces_600SemiBold',
  regular: 'Figtree_400Regular',
  strong: 'Figtree_600SemiBold',
} as const;

/** `maxScale` limits how far large text enlarges what is already large, or must fit a fixed bar. */
type Lettering = { style: TextStyle; maxScale: number };

function letters(
  face: keyof typeof FACES,
  points: number,
  leading: number,
  maxScale = 3,
): Lettering {
  const scale = Math.min(ownTextScale, maxScale);
  return {
    style: { fontFamily: FACES[face], fontSize: points * scale, lineHeight: leading * scale },
    maxScale,
  };
}

export const LETTERING = {
  giant: letters('strong', 88, 96, 1),
  display: letters('title', 34, 40, 1.3),
  title: letters('title', 24, 29, 1.5),
  figure: letters('strong', 24, 29, 1.5),
  heading: letters('strong', 17, 22, 1.6),
  /** For reading aloud. */
  large: letters('regular', 20, 28),
  body: letters('regular', 16, 22),
  strong: letters('strong', 16, 22),
  label: letters('strong', 14, 20),
  small: letters('regular', 13, 18),
  smallStrong: letters('strong', 13, 18),
  tag: letters('strong', 12, 16),
  dock: letters('strong', 11, 14, 1.1),
};

export type TextVariant = keyof typeof LETTERING;

/** Whether text is so large that things side by side should stack. */
export function useLargeText(): boolean {
  return useTextScale() > 1.35;
}
