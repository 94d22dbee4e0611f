import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { create } from 'zustand';

import { feel } from '@/native/haptics';
import { Moving } from '@/native/Moving';
import { FLAG_COLOURS } from '@/theme/colours';

const PIECES = 28;
const FALL_MS = 1500;

const useConfetti = create(() => ({ falling: false }));

export function celebrate(): void {
  feel('success');
  useConfetti.setState({ falling: true });
}

/** From 0 to 1, evenly spread but in no visible order. */
function scatter(piece: number, step: number): number {
  return (piece * step) % 1;
}

export function Confetti(): ReactElement | null {
  const { height } = useWindowDimensions();
  if (!useConfetti().falling) return null;

  return (
    <View aria-hidden style={styles.sky}>
      {Array.from({ length: PIECES }, (_, piece) => (
        <Moving
          key={piece}
          move={{
            from: { y: -200 * scatter(piece, 0.414) },
            to: {
              x: 120 * scatter(piece, 0.732) - 60,
              y: height + 40,
              degrees: 900 * scatter(piece, 0.236) - 450,
            },
            duration: FALL_MS * (1 - 0.4 * scatter(piece, 0.303)),
            easing: 'fall',
          }}
          // The first piece is the slowest.
          onEnd={piece === 0 ? () => useConfetti.setState({ falling: false }) : undefined}
          style={[
            styles.piece,
            {
              left: `${100 * scatter(piece, 0.618)}%`,
              backgroundColor: FLAG_COLOURS[piece % FLAG_COLOURS.length],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: -20, width: 9, height: 15, borderRadius: 2 },
});
