import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

type Props = { label: string; value: number; max: number };

/** A bar. Past its maximum it turns red, and the excess stands apart at the end. */
export function Meter({ label, value, max }: Props): ReactElement {
  const styles = useStyles();
  const over = value > max;
  const share = over ? max / value : value / (max || 1);
  const percent = max > 0 ? Math.round((value * 100) / max) : Number(over) * 100;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.max(100, percent)}
      aria-valuenow={percent}
      aria-valuetext={`${percent}%`}
      style={[styles.bar, !over && styles.track]}
    >
      <View style={[styles.fill, over && styles.used, { width: `${share * 100}%` }]} />
      {over && <View style={[styles.fill, styles.excess]} />}
    </View>
  );
}

const useStyles = paintedStyles((colours) => ({
  bar: { height: space.sm, flexDirection: 'row', gap: 2, borderRadius: corner.round },
  track: { backgroundColor: colours.track },
  fill: { flexShrink: 1, borderRadius: corner.round, backgroundColor: colours.accent },
  used: { backgroundColor: colours.danger, opacity: 0.5 },
  excess: { flexGrow: 1, minWidth: space.sm, backgroundColor: colours.danger },
}));
