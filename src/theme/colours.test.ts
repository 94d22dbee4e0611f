import { expect, test } from 'vitest';

import { THEMES } from '@/domain/packs/catalogue';

import { paletteFor } from './colours';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const SURFACES = ['page', 'card', 'well', 'wash'];
const GROUNDS = {
  ink: SURFACES,
  soft: SURFACES,
  accent: SURFACES,
  danger: [...SURFACES, 'dangerWash'],
  caution: [...SURFACES, 'cautionWash'],
  onAccent: ['accent', 'ink'],
  onDock: ['dock'],
};

test.each(['light', 'dark'] as const)(
  '%s text keeps a contrast of 4.5 under every theme',
  (scheme) => {
    for (const theme of [undefined, ...THEMES]) {
      const palette = paletteFor(scheme, theme);
      for (const [tone, grounds] of Object.entries(GROUNDS)) {
        for (const ground of grounds) {
          const ratio = luminance(palette[tone]) / luminance(palette[ground]);
          expect(
            Math.max(ratio, 1 / ratio),
            `${theme?.id}: ${tone} on ${ground}`,
          ).toBeGreaterThanOrEqual(4.5);
        }
      }
    }
  },
);
