import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Art } from '@/components/Art';
import { Icon } from '@/components/Icon';

export const RATINGS = [1, 2, 3, 4, 5];

export function Star({ lit, size }: { lit: boolean; size: number }): ReactElement {
  return (
    <View style={[styles.star, { width: size, height: size }]}>
      {lit ? <Art code="2b50" size={size} /> : <Icon name="star" size={size * 0.8} tone="accent" />}
    </View>
  );
}

/** A rating that cannot be changed. */
export function Stars({ rating, size }: { rating: number; size: number }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${rating} of ${RATINGS.length} stars`}
      style={[styles.stars, { gap: size / 8 }]}
    >
      {RATINGS.map((stars) => (
        <Star key={stars} lit={stars <= rating} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  star: { alignItems: 'center', justifyContent: 'center' },
  stars: { flexDirection: 'row' },
});
