import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { corner, size, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export type Option<Value> = { value: Value; label: string };

/** The options named by a table of labels, in its order. */
export function optionsFrom<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

type ChipProps<Value> = Option<Value> & {
  role: 'radio' | 'checkbox';
  on: boolean;
  onPress: (value: Value) => void;
};

export function Chip<Value>({ value, label, role, on, onPress }: ChipProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Tap role={role} aria-checked={on} onPress={() => onPress(value)} style={styles.target}>
      <View style={[styles.chip, on && styles.on]}>
        {on && role === 'checkbox' && <Icon name="check" size={14} tone="onAccent" />}
        <Text variant="label" tone={on ? 'onAccent' : 'ink'} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

export type ChoiceProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** One of several, wrapping onto more lines if need be. */
export function RadioChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().group}>
      {options.map((option, index) => (
        <Chip key={index} role="radio" {...option} on={option.value === value} onPress={onChange} />
      ))}
    </View>
  );
}

/** One of several on a single line that scrolls to the screen's edges: a list's filter or tabs. */
export function ChipBar<Value>(props: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      <RadioChips {...props} />
    </ScrollView>
  );
}

const useStyles = paintedStyles((colours) => ({
  target: {
    minWidth: size.touch,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: corner.round,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: corner.round,
    backgroundColor: colours.well,
  },
  on: { backgroundColor: colours.ink },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  bar: { flexGrow: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  barContent: { paddingHorizontal: space.lg },
}));
