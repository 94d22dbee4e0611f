import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/theme/lettering';
import { corner, size, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

type Props = {
  message: string;
  tone?: 'soft' | 'accent' | 'caution' | 'danger';
  icon?: IconName;
  action?: Action;
};

/** A line that tells the parent something, and may offer what to do about it. */
export function Callout({ message, tone = 'soft', icon, action }: Props): ReactElement {
  const styles = useStyles();
  const stacked = useLargeText();
  const warns = tone === 'caution' || tone === 'danger';

  return (
    <View style={[styles.callout, styles[tone]]}>
      <Icon name={icon ?? (warns ? 'warning' : 'info')} size={18} tone={tone} />
      <Text
        variant="small"
        tone={warns ? tone : 'ink'}
        style={[styles.message, stacked && styles.wide]}
      >
        {message}
      </Text>
      {action && (
        <Tap onPress={action.onPress} style={styles.action}>
          <Text variant="label" tone={warns ? tone : 'accent'} style={styles.link}>
            {action.label}
          </Text>
        </Tap>
      )}
    </View>
  );
}

const useStyles = paintedStyles((colours) => ({
  callout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.tile,
  },
  soft: { backgroundColor: colours.well },
  accent: { backgroundColor: colours.wash },
  caution: { backgroundColor: colours.cautionWash },
  danger: { backgroundColor: colours.dangerWash },
  message: { flex: 1, minWidth: '45%', paddingVertical: space.md },
  wide: { minWidth: '85%' },
  action: {
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  link: { textDecorationLine: 'underline' },
}));
