import { StyleSheet } from 'react-native';

import { type Palette, useColours } from './colours';

/** Makes a hook that gives a style sheet in the current colours. */
export function paintedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();

  function sheetFor(colours: Palette): Styles {
    const sheet = sheets.get(colours) ?? StyleSheet.create(build(colours));
    sheets.set(colours, sheet);
    return sheet;
  }

  return function useStyles() {
    return sheetFor(useColours());
  };
}
