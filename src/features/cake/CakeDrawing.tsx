import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { metricSize } from '@/domain/cake/describe';
import { portionsIn, type Tin } from '@/domain/cake/tins';
import { size, space } from '@/theme/metrics';

import { BOARD, CutCake } from './CutCake';

const MAX_HEIGHT = 176;
/** The screen's gutters and the card's padding. */
const MARGINS = 4 * space.lg;

type Props = { label: string; cakes: Tin[]; spare: number };

/** Every cake of a suggestion, all to one scale. */
export function CakeDrawing({ label, cakes, spare }: Props): ReactElement {
  const room = Math.min(useWindowDimensions().width, size.column) - MARGINS;
  const abreast = Math.ceil(Math.sqrt(cakes.length));
  const scale = Math.min(
    ...cakes.flatMap(({ length, width }) => [
      (room / abreast - space.sm) / (length + 2 * BOARD),
      MAX_HEIGHT / (width + 2 * BOARD),
    ]),
  );

  return (
    <View accessible role="img" aria-label={label} style={styles.cakes}>
      {cakes.map((tin, index) => (
        <View key={index} style={styles.cake}>
          <CutCake tin={tin} scale={scale} spare={index === cakes.length - 1 ? spare : 0} />
          {cakes.length > 1 && (
            <Text variant="tag" tone="soft">
              {metricSize(tin)} · {portionsIn(tin)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cakes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: space.sm,
    marginBottom: space.sm,
  },
  cake: { alignItems: 'center', gap: space.xs },
});
