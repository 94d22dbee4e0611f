import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { column, size, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

import { Scroller } from './Scroller';
import { Text } from './Text';
import { TopBar, useTopBarHeight } from './TopBar';

/** What a virtual list needs in order to be the screen's scroller. */
export type ListParts = {
  header: ReactElement;
  contentStyle: ViewStyle;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

export type ScreenProps = {
  title: string;
  subtitle?: string;
  /** Puts the title in the bar, as forms have it. */
  compact?: boolean;
  /** Takes the place of the large title, and runs under the bar to the screen's edges. */
  hero?: ReactNode;
  leading?: ReactNode;
  actions?: ReactNode;
  /** Stays at the foot of the screen, for its main buttons. */
  footer?: ReactNode;
  /** Floats over the foot of the screen. */
  dock?: ReactNode;
  /** Floats above the dock, for a warning that must be seen however far the screen is scrolled. */
  pinned?: ReactNode;
  /** Draws a virtual list as the scroller. The screen's children become part of its header. */
  renderList?: (parts: ListParts) => ReactElement;
  children?: ReactNode;
};

/** The one screen frame. It owns safe areas, scrolling, the keyboard and the centred column. */
export function Screen({
  title,
  subtitle,
  compact,
  hero,
  leading,
  actions,
  footer,
  dock,
  pinned,
  renderList,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const top = useTopBarHeight();
  const bottom = Math.max(useSafeAreaInsets().bottom, space.lg);
  const [scrolled, setScrolled] = useState(false);

  const parts: ListParts = {
    header: (
      <>
        {hero}
        <View
          style={[
            styles.body,
            renderList && styles.aboveList,
            { paddingTop: hero ? space.md : top },
          ]}
        >
          {!hero && !compact && (
            <View style={styles.titles}>
              <Text level={1} variant="display">
                {title}
              </Text>
              {subtitle ? <Text tone="soft">{subtitle}</Text> : null}
            </View>
          )}
          {children}
        </View>
      </>
    ),
    contentStyle: {
      ...column,
      paddingBottom:
        space.lg + (footer ? 0 : bottom) + (dock ? size.dock : 0) + (pinned ? size.dock : 0),
    },
    onScroll: (event) => setScrolled(event.nativeEvent.contentOffset.y > space.md),
  };

  return (
    <View role="main" style={styles.screen}>
      <TopBar
        title={compact || scrolled ? title : undefined}
        titleIsHeading={Boolean(compact)}
        solid={scrolled}
        leading={leading}
        actions={actions}
      />
      {renderList ? (
        renderList(parts)
      ) : (
        <Scroller
          avoidsKeyboard
          onScroll={parts.onScroll}
          scrollEventThrottle={32}
          contentContainerStyle={parts.contentStyle}
        >
          {parts.header}
        </Scroller>
      )}
      {footer ? <View style={[styles.footer, { paddingBottom: bottom }]}>{footer}</View> : null}
      {dock ? (
        <>
          <View style={[styles.skirt, { height: bottom + size.dock / 2 }]} />
          <View style={[styles.dock, { bottom }]}>
            {pinned}
            {dock}
          </View>
        </>
      ) : null}
    </View>
  );
}

const useStyles = paintedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  body: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg },
  aboveList: { paddingBottom: space.md },
  skirt: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colours.page },
  titles: { paddingHorizontal: space.xs },
  footer: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
  dock: {
    ...column,
    position: 'absolute',
    gap: space.sm,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
}));
