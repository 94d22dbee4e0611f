import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Swipe } from '@/native/Swipe';
import type { Tone } from '@/theme/colours';
import { useLargeText } from '@/theme/lettering';
import { size, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

import { CardLine } from './Card';
import { Icon } from './Icon';
import { useReadOnly } from './readOnly';
import { Tap } from './Tap';
import { Text } from './Text';

type Props = {
  title: string;
  titleTone?: Tone;
  /** Struck through, for something done. */
  struck?: boolean;
  /** Beside the title. */
  badge?: ReactNode;
  subtitle?: string;
  subtitleTone?: Tone;
  /** Before the words, and part of what is pressed. */
  picture?: ReactNode;
  /** After the words, and part of what is pressed. */
  value?: ReactNode;
  chevron?: boolean;
  /** Controls of their own, at either end. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Under the words. */
  children?: ReactNode;
  onPress?: () => void;
  /** Offered by a swipe on phones. Give it a tap route too. */
  onDelete?: () => void;
};

export function Row({
  title,
  titleTone = 'ink',
  struck,
  badge,
  subtitle,
  subtitleTone = 'soft',
  picture,
  value,
  chevron,
  leading,
  trailing,
  children,
  onPress,
  onDelete,
}: Props): ReactElement {
  const styles = useStyles();
  const readOnly = useReadOnly();
  const stacked = useLargeText();

  const heading = (
    <Text
      variant="strong"
      tone={struck ? 'soft' : titleTone}
      style={[styles.title, struck && styles.struck]}
    >
      {title}
    </Text>
  );
  const content = (
    <>
      {picture}
      <View style={[styles.words, stacked && styles.wide]}>
        {badge ? (
          <View style={styles.badged}>
            {heading}
            {badge}
          </View>
        ) : (
          heading
        )}
        {subtitle ? (
          <Text variant="small" tone={subtitleTone}>
            {subtitle}
          </Text>
        ) : null}
        {stacked && value}
        {children}
      </View>
      {!stacked && value}
      {chevron && <Icon name="forward" size={18} tone="soft" />}
    </>
  );
  const main = [styles.main, stacked && [styles.wrapping, leading ? styles.wide : styles.whole]];
  const row = (
    <CardLine style={[styles.row, stacked && styles.wrapping]}>
      {leading}
      {onPress ? (
        <Tap onPress={onPress} style={main}>
          {content}
        </Tap>
      ) : (
        <View style={main}>{content}</View>
      )}
      {trailing}
    </CardLine>
  );
  if (!onDelete || readOnly) return row;

  return (
    <Swipe
      renderAction={() => (
        <Tap aria-hidden onPress={onDelete} style={styles.delete}>
          <Text variant="label" tone="danger">
            Delete
          </Text>
        </Tap>
      )}
    >
      {row}
    </Swipe>
  );
}

/** Clips nothing. It lets a browser pass over a row when it looks for what is under the finger. */
const BOUNDED = { clipPath: `inset(-${space.lg}px)` };

const useStyles = paintedStyles((colours) => ({
  row: {
    ...BOUNDED,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
  },
  main: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.md,
    paddingVertical: space.sm,
    // The focus ring lies inside the row, and clear of its words.
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    outlineOffset: -2,
  },
  words: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
  wide: { minWidth: '66%' },
  whole: { minWidth: '82%' },
  title: { maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
  badged: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  delete: {
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    backgroundColor: colours.dangerWash,
  },
}));
