import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Art } from '@/components/Art';
import { Garland } from '@/components/Garland';
import { Text } from '@/components/Text';
import { useRoom } from '@/components/useRoom';
import { Moving } from '@/native/Moving';
import { corner, size, space } from '@/theme/metrics';
import { MOVES } from '@/theme/movement';
import { paintedStyles } from '@/theme/paintedStyles';
import { useTextScale } from '@/theme/textScale';

/** The height of the mode with no picture. */
const BARE_HEIGHT = 680;
const DISPLAY_LETTER_WIDTH = 21;

/** How much of the screen's height is left once the buttons are all in sight. */
export function useSpareHeight(): number {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom - BARE_HEIGHT * useTextScale();
}

type Props = {
  art: string;
  kicker: string;
  title: string;
  /** Hangs flags across the top. */
  festive?: boolean;
  children: ReactNode;
};

/** The big washed card, to be read from across a table. */
export function Spotlight({ art, kicker, title, festive, children }: Props): ReactElement {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width, size.column) - 2 * space.lg;
  const artSize = Math.max(44, Math.min(useSpareHeight(), 128));
  const fitsALine = useRoom() >= title.length * DISPLAY_LETTER_WIDTH;

  return (
    <Moving move={MOVES.pop} style={styles.card}>
      {festive && <Garland flags={Math.round(width / 50)} width={width} />}
      <View style={styles.content}>
        <View style={styles.heading}>
          <Art code={art} size={artSize} style={styles.art} />
          <Text variant="smallStrong" tone="accent" centred style={styles.kicker}>
            {kicker}
          </Text>
          <Text level={2} variant={fitsALine ? 'display' : 'title'} centred>
            {title}
          </Text>
        </View>
        {children}
      </View>{' '}
    </Moving>
  );
}

const useStyles = paintedStyles((colours) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: corner.hero,
    backgroundColor: colours.wash,
  },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.lg },
  heading: { marginBottom: -space.sm },
  art: { alignSelf: 'center', marginBottom: space.sm },
  kicker: { textTransform: 'uppercase', letterSpacing: 0.4 },
}));
