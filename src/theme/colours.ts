import { createContext, use } from 'react';

import type { Theme } from '@/domain/packs/catalogue';

export type Scheme = 'light' | 'dark';

const LIGHT = {
  page: '#F9F5EE',
  card: '#FFFDF9',
  well: '#F0E9DE',
  hairline: '#E3DACC',
  ink: '#26221E',
  soft: '#675F56',
  danger: '#B3312A',
  dangerWash: '#F8E4DF',
  caution: '#8F5200',
  cautionWash: '#F3E8D8',
  accent: '#26221E',
  wash: '#F0E9DE',
  onAccent: '#FFFFFF',
  /** The empty part of a bar, over any surface. */
  track: '#26221E1A',
  dock: '#26221E',
  dockActive: '#FFFFFF29',
  onDock: '#F4F0E9',
  scrim: '#26221E73',
};

const DARK: typeof LIGHT = {
  page: '#12161C',
  card: '#1D232B',
  well: '#2A313A',
  hairline: '#333B45',
  ink: '#F4F0E9',
  soft: '#B1AFA9',
  danger: '#FF948A',
  dangerWash: '#3D3036',
  caution: '#F0B45C',
  cautionWash: '#3A3732',
  accent: '#F4F0E9',
  wash: '#2A313A',
  onAccent: '#12161C',
  track: '#F4F0E91F',
  dock: '#333B45',
  dockActive: '#FFFFFF29',
  onDock: '#F4F0E9',
  scrim: '#000000A6',
};

/** The mark's flags, in order along the string. */
export const FLAG_COLOURS = ['#E8604C', '#F2B63C', '#3FA77A', '#4C8DE0', '#B476D6'] as const;

export type Palette = typeof LIGHT & { scheme: Scheme };
export type Tone = 'ink' | 'soft' | 'accent' | 'danger' | 'caution' | 'onAccent' | 'onDock';

const palettes = new Map<string, Palette>();

/** The same object for the same arguments, so that styles are built once for each. */
export function paletteFor(scheme: Scheme, theme?: Theme): Palette {
  const key = `${scheme}/${theme?.id}`;
  const palette = palettes.get(key) ?? {
    ...(scheme === 'dark' ? DARK : LIGHT),
    ...theme?.[scheme],
    scheme,
  };
  palettes.set(key, palette);
  return palette;
}

export const PaletteContext = createContext(paletteFor('light'));

export function useColours(): Palette {
  return use(PaletteContext);
}
