import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNow } from '@/blocks/whileVisible';
import { Art } from '@/components/Art';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { countdownTo, type Timing } from '@/domain/party/timing';
import { useLargeText } from '@/theme/lettering';
import { corner, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

import { useDesk } from './context';

const UNITS = ['days', 'hours', 'minutes', 'seconds'] as const;

const STARTED = {
  during: { words: 'Party time!', art: '1f389', tool: 'party-day' },
  after: { words: 'Party over – reflect', art: '2b50', tool: 'reflect' },
} as const;

export function Countdown({ party }: { party: Timing }): ReactElement {
  const styles = useStyles();
  const { open } = useDesk();
  const large = useLargeText();
  const countdown = countdownTo(party, useNow());

  if (countdown.phase !== 'before') {
    const { words, art, tool } = STARTED[countdown.phase];
    return (
      <Tap onPress={() => open(tool)} style={[styles.card, styles.started]}>
        <Art code={art} size={40} />
        <Text variant="title" tone="accent" style={styles.words}>
          {words}
        </Text>
        <Icon name="forward" size={18} tone="soft" />
      </Tap>
    );
  }

  return (
    <View accessible role="timer" style={[styles.card, styles.units]}>
      {UNITS.map((unit) => (
        <View key={unit} style={[styles.unit, large && styles.half]}>
          <Text variant="figure" tone="accent" tabular>
            {String(countdown[unit]).padStart(unit === 'days' ? 1 : 2, '0')}
          </Text>
          <Text variant="small" tone="soft">
            {countdown[unit] === 1 ? unit.slice(0, -1) : unit}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = paintedStyles((colours) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.card,
    backgroundColor: colours.card,
  },
  started: { gap: space.md, padding: space.md },
  words: { flex: 1 },
  units: { flexWrap: 'wrap', paddingVertical: 10 },
  unit: { width: '25%', alignItems: 'center' },
  half: { width: '50%' },
}));
