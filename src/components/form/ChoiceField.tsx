import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, type ChoiceProps, type Option, RadioChips } from '@/components/Chips';
import { Tick } from '@/components/Tick';
import { space } from '@/theme/metrics';

import { Field, type Labelled } from './Field';
import type { Bound } from './useForm';

/** One of several. */
export function ChoiceField<Value>({
  hint,
  error,
  ...choice
}: Labelled & ChoiceProps<Value>): ReactElement {
  return (
    <Field label={choice.label} hint={hint} error={error} stacked>
      <RadioChips {...choice} />
    </Field>
  );
}

type ChipsProps<Value> = Labelled & Bound<Value[]> & { options: readonly Option<Value>[] };

/** Any of several. */
export function ChipsField<Value>({
  options,
  value,
  onChange,
  ...field
}: ChipsProps<Value>): ReactElement {
  function toggle(chip: Value): void {
    onChange(value.includes(chip) ? value.filter((other) => other !== chip) : [...value, chip]);
  }

  return (
    <Field {...field} stacked>
      <View role="group" aria-label={field.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="checkbox"
            {...option}
            on={value.includes(option.value)}
            onPress={toggle}
          />
        ))}
      </View>
    </Field>
  );
}

/** Yes or no. */
export function TickField({ value, onChange, ...field }: Labelled & Bound<boolean>): ReactElement {
  return (
    <Field {...field}>
      <Tick label={field.label} checked={value} onChange={onChange} />
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
