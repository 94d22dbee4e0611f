import type { ReactElement, ReactNode } from 'react';

import type { Theme } from '@/domain/packs/catalogue';

import { PaletteContext, paletteFor, useColours } from './colours';

type Props = { theme: Theme | undefined; children: ReactNode };

/** Gives everything inside it a party theme's accent and wash. */
export function Accent({ theme, children }: Props): ReactElement {
  return <PaletteContext value={paletteFor(useColours().scheme, theme)}>{children}</PaletteContext>;
}
