import { StyleSheet } from 'react-native';

import { remembered } from '@/domain/remembered';

import { type Palette, useColours } from './colours';

const compiled = new Map<string, object>();

/** Most styles come out the same in every party's colours, so each is compiled once. */
function compile(style: object): object {
  const key = JSON.stringify(style);
  const shared = compiled.get(key) ?? StyleSheet.create({ style }).style;
  compiled.set(key, shared);
  return shared;
}

/** Makes a hook that gives a style sheet in the current colours. */
export function paintedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Palette) => Styles,
): () => Styles {
  const sheetFor = remembered((colours: Palette) => {
    const styles = Object.entries<object>(build(colours));
    return Object.fromEntries(styles.map(([name, style]) => [name, compile(style)])) as Styles;
  });

  return function useStyles() {
    return sheetFor(useColours());
  };
}
