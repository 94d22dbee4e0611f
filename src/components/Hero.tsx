import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { corner, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

import { Art } from './Art';
import { Text } from './Text';
import { useTopBarHeight } from './TopBar';
import { useRoom } from './useRoom';

type PairProps = { lead: string; companion: string; size: number; companionAt: 'top' | 'bottom' };

/** A large picture with a smaller one behind it to the left. */
export function ArtPair({ lead, companion, size, companionAt }: PairProps): ReactElement {
  return (
    <View style={{ height: size, paddingLeft: size * (companionAt === 'top' ? 0.3 : 0.42) }}>
      <Art
        code={companion}
        size={size * 0.5}
        style={{
          position: 'absolute',
          left: 0,
          ...(companionAt === 'top' ? { top: -space.sm } : { bottom: 0 }),
        }}
      />
      <Art code={lead} size={size} />
    </View>
  );
}

type Props = {
  title: string;
  lines: string[];
  art: [lead: string, companion: string];
  children?: ReactNode;
};

/** A screen's washed opening: its title, a few lines and two pictures. */
export function Hero({ title, lines, art: [lead, companion], children }: Props): ReactElement {
  const styles = useStyles();
  const roomy = useRoom() >= 360;

  return (
    <View style={[styles.hero, { paddingTop: useTopBarHeight() }]}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text level={1} variant={title.length > (roomy ? 18 : 11) ? 'title' : 'display'}>
            {/* An age is never left alone on the last line. */}
            {title.replace(/ (?=\d+$)/, '\u00a0')}
          </Text>
          {lines.map((line) => (
            <Text key={line} tone="soft" numberOfLines={4}>
              {line}
            </Text>
          ))}
        </View>
        <ArtPair lead={lead} companion={companion} size={roomy ? 108 : 64} companionAt="top" />
      </View>
      {children}
    </View>
  );
}

const useStyles = paintedStyles((colours) => ({
  hero: {
    gap: space.md,
    padding: space.lg,
    borderBottomLeftRadius: corner.hero,
    borderBottomRightRadius: corner.hero,
    backgroundColor: colours.wash,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingTop: space.sm },
  words: { flex: 1, paddingLeft: space.xs },
}));
