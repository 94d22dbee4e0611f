import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import type { Tone } from '@/theme/colours';
import { LETTERING, type TextVariant } from '@/theme/lettering';
import { paintedStyles } from '@/theme/paintedStyles';

type Props = TextProps & {
  variant?: TextVariant;
  tone?: Tone;
  centred?: boolean;
  /** For ticking numbers and columns of figures. */
  tabular?: boolean;
  /** Makes it a heading of this level. */
  level?: 1 | 2 | 3;
};

export function Text({
  variant = 'body',
  tone = 'ink',
  centred,
  tabular,
  level,
  style,
  ...props
}: Props): ReactElement {
  const tones = useTones();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={LETTERING[variant].maxScale}
      style={[
        variants[variant],
        tones[tone],
        centred && styles.centred,
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

// Without a least width of 0, a browser never breaks a long word that stands in a row.
const variants = StyleSheet.create(
  Object.fromEntries(
    Object.entries(LETTERING).map(([name, { style }]) => [name, { ...style, minWidth: 0 }]),
  ),
);

const useTones = paintedStyles((colours) => ({
  ink: { color: colours.ink },
  soft: { color: colours.soft },
  accent: { color: colours.accent },
  danger: { color: colours.danger },
  caution: { color: colours.caution },
  onAccent: { color: colours.onAccent },
  onDock: { color: colours.onDock },
}));

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
