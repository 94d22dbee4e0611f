import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/metrics';

type Props = { columns: number; children: ReactNode };

/** Equal columns. Give each child `flexGrow: 1` to make a line's cells the same height. */
export function Grid({ columns, children }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.cell, { width: `${Math.floor(1e4 / columns) / 100}%` }]}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
