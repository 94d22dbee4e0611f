import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colours';
import { corner, size, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const TONES = {
  primary: 'onAccent',
  secondary: 'ink',
  quiet: 'accent',
  danger: 'danger',
} satisfies Record<string, Tone>;

export type Action = { label: string; onPress: () => void; icon?: IconName };

type Props = Action & { kind?: keyof typeof TONES; disabled?: boolean; compact?: boolean };

export function Button({
  label,
  onPress,
  icon,
  kind = 'primary',
  disabled,
  compact,
}: Props): ReactElement {
  const styles = useStyles();
  const tone = disabled ? 'soft' : TONES[kind];
  return (
    <Tap
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles[disabled ? 'secondary' : kind], compact && styles.compact]}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text variant={compact ? 'label' : 'strong'} tone={tone} centred style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

/** Shows only its icon, so the label is its accessible name. */
export function RoundButton({
  label,
  onPress,
  icon,
  kind = 'secondary',
  disabled,
}: Props & { icon: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.round, styles[disabled ? 'secondary' : kind]]}
    >
      <Icon name={icon} tone={disabled ? 'soft' : TONES[kind]} />
    </Tap>
  );
}

/** Buttons side by side, stacking when they do not fit. */
export function ButtonRow({ children }: { children: ReactNode[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {children.map(
        (child, index) =>
          child && (
            <View key={index} style={styles.share}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const useStyles = paintedStyles((colours) => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.tile,
  },
  compact: { minHeight: size.touch, borderRadius: corner.control },
  label: { flexShrink: 1 },
  round: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
  primary: { backgroundColor: colours.accent },
  secondary: { backgroundColor: colours.well },
  quiet: {},
  danger: { backgroundColor: colours.dangerWash },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  share: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
}));
