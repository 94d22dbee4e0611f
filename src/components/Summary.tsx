import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colours';
import { space } from '@/theme/metrics';

import { Art } from './Art';
import { Panel } from './Card';
import { Text } from './Text';
import { useRoom } from './useRoom';

type Figure = { label: string; value: string; tone?: Tone };

type Props = { art: string; figures: Figure[]; children?: ReactNode };

/** The washed card at the top of a tool: its headline figures, a picture, then a bar or a line. */
export function Summary({ art, figures, children }: Props): ReactElement {
  const letters = figures.map(({ value }) => value).join('').length;
  const roomy = useRoom() > 170 + letters * 19;

  return (
    <Panel washed>
      <View style={styles.top}>
        <View style={styles.figures}>
          {figures.map(({ label, value, tone }) => (
            <View key={label} style={styles.figure}>
              <Text variant="small" tone="soft">
                {label}
              </Text>
              <Text variant={roomy ? 'display' : 'title'} tone={tone}>
                {value}
              </Text>
            </View>
          ))}
        </View>
        <Art code={art} size={60} />
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
  figure: { maxWidth: '100%' },
});
