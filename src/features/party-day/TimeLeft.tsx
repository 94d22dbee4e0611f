import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '@/blocks/whileVisible';
import { Meter } from '@/components/Meter';
import { Text } from '@/components/Text';
import { timeLeft } from '@/domain/partyDay/describe';
import { space } from '@/theme/metrics';

/** The only part of the mode that redraws each second. With a start, it has a bar too. */
export function TimeLeft({ from, to }: { from?: number; to: number }): ReactElement {
  const now = useNow();

  return (
    <View style={styles.clock}>
      <View accessible role="timer" style={styles.parts}>
        {timeLeft(to, now).map(({ figure, unit = '' }) => (
          <View key={unit} style={styles.part}>
            <Text variant="giant" tone="accent" tabular>
              {figure}
            </Text>
            {unit ? (
              <Text variant="heading" tone="accent">
                {unit}
              </Text>
            ) : null}
          </View>
        ))}
      </View>
      {from !== undefined && (
        <Meter
          label="Time used"
          value={Math.max(0, Math.min(now.getTime(), to) - from)}
          max={to - from}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { marginBottom: space.xs },
  parts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.sm,
    marginHorizontal: -space.md,
  },
  part: { flexDirection: 'row', alignItems: 'baseline' },
});
