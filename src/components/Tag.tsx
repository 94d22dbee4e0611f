import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { corner, size, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export type TagLook = {
  label: string;
  icon?: IconName;
  tone?: 'accent' | 'soft' | 'caution' | 'danger';
  onWash?: boolean;
};

/** A small pill that states a fact. */
export function Tag({ label, icon, tone = 'accent', onWash }: TagLook): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tag, styles[tone], onWash && styles.onWash]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="tag" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A tag that can be pressed. `name` says more than the label to a screen reader, and must include it. */
export function TagButton({
  name,
  onPress,
  ...look
}: TagLook & { name?: string; onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Tap aria-label={name} onPress={onPress} style={styles.target}>
      <View style={styles.label}>
        <Tag {...look} />
      </View>
    </Tap>
  );
}

export function Tags({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().tags}>{children}</View>;
}

const useStyles = paintedStyles((colours) => ({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: corner.control,
  },
  label: { flexShrink: 1 },
  accent: { backgroundColor: `${colours.accent}1F` },
  soft: { backgroundColor: colours.well },
  caution: { backgroundColor: colours.cautionWash },
  danger: { backgroundColor: colours.dangerWash },
  onWash: { backgroundColor: `${colours.card}A6` },
  target: {
    minWidth: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
}));
