import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useTopBarHeight } from '@/components/TopBar';
import { Moving } from '@/native/Moving';
import { column, corner, lift, size, space } from '@/theme/metrics';
import { MOVES } from '@/theme/movement';
import { paintedStyles } from '@/theme/paintedStyles';

import { clearNotice, type Notice } from './notices';

const BRIEF_MS = 3500;
const LINGERING_MS = 8000;

/** Sits just under the top bar, and lets taps through to the screen. */
export function Toast({ notice }: { notice: Notice }): ReactElement {
  const styles = useStyles();
  const { message, problem, action } = notice;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(
      clearNotice,
      notice.action || notice.problem ? LINGERING_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <View style={[styles.place, { top: useTopBarHeight() - space.xs }]}>
      <Moving move={MOVES.drop} role={problem ? 'alert' : 'status'} style={styles.toast}>
        <View style={styles.words}>
          <Icon name={problem ? 'warning' : 'chosen'} size={20} tone="onDock" />
          <Text variant="label" tone="onDock" style={styles.message}>
            {message}
          </Text>
        </View>
        {action && (
          <Tap
            onPress={() => {
              clearNotice();
              action.run();
            }}
            style={styles.action}
          >
            <Text variant="label" tone="onDock">
              {action.label}
            </Text>
          </Tap>
        )}
      </Moving>
    </View>
  );
}

const useStyles = paintedStyles((colours) => ({
  place: {
    ...column,
    position: 'absolute',
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    borderRadius: corner.card,
    backgroundColor: colours.dock,
    boxShadow: lift,
    pointerEvents: 'box-none',
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
  action: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: corner.control,
    backgroundColor: colours.dockActive,
  },
}));
