import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { column, size, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

import { Text } from './Text';

const BAR_HEIGHT = size.touch + space.md * 2;

/** How far down the screen the bar reaches. */
export function useTopBarHeight(): number {
  return useSafeAreaInsets().top + BAR_HEIGHT;
}

type Props = {
  title: string | undefined;
  /** False when the title only repeats a large one that has scrolled away. */
  titleIsHeading: boolean;
  /** Whether content has scrolled under the bar. */
  solid: boolean;
  leading: ReactNode;
  actions: ReactNode;
};

export function TopBar({ title, titleIsHeading, solid, leading, actions }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, solid && styles.solid, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.line}>
        <View style={styles.side}>{leading}</View>
        {title ? (
          <Text
            variant="heading"
            numberOfLines={1}
            level={titleIsHeading ? 1 : undefined}
            aria-hidden={!titleIsHeading}
            style={styles.title}
          >
            {title}
          </Text>
        ) : null}
        <View style={[styles.side, styles.end]}>{actions}</View>
      </View>
    </View>
  );
}

const useStyles = paintedStyles((colours) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  solid: {
    backgroundColor: colours.page,
    borderBottomWidth: 1,
    borderBottomColor: colours.hairline,
  },
  line: {
    ...column,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
  },
  side: { minWidth: size.touch, flexDirection: 'row', gap: space.sm },
  end: { marginLeft: 'auto' },
  title: { flex: 1, paddingHorizontal: space.sm, textAlign: 'center' },
}));
