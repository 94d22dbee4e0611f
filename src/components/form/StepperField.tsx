import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { readWholeNumber } from '@/domain/reading';
import { FACES } from '@/theme/lettering';
import { corner, size } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';
import { useTextScale } from '@/theme/textScale';

import { Field, type Labelled } from './Field';
import { Input } from './TextField';
import type { Bound } from './useForm';

type Range = { min: number; max: number; by?: number };

/** A whole number in a form, stepped or typed. The draft holds it as typed. */
export const StepperField = memo(function StepperField({
  value,
  onChange,
  min,
  max,
  by = 1,
  ...field
}: Labelled & Bound<string> & Range): ReactElement {
  const styles = useStyles();
  const width = size.touch * Math.max(1, useTextScale() * 0.75);
  const number = parseInt(value, 10);

  function step(change: number): void {
    onChange(String(Number.isNaN(number) ? min : Math.min(max, Math.max(min, number + change))));
  }

  return (
    <Field {...field}>
      <View style={styles.place}>
        <View style={styles.stepper}>
          <Tap
            aria-label={`Decrease ${field.label.toLowerCase()}`}
            disabled={number <= min}
            onPress={() => step(-by)}
            style={styles.step}
          >
            <Icon name="minus" size={18} tone={number <= min ? 'soft' : 'ink'} />
          </Tap>
          <Input
            label={field.label}
            value={value}
            onChange={onChange}
            placeholder="?"
            inputMode="numeric"
            selectTextOnFocus
            style={[styles.number, { width }]}
          />
          <Tap
            aria-label={`Increase ${field.label.toLowerCase()}`}
            disabled={number >= max}
            onPress={() => step(by)}
            style={styles.step}
          >
            <Icon name="add" size={18} tone={number >= max ? 'soft' : 'ink'} />
          </Tap>
        </View>
      </View>
    </Field>
  );
});

/** A stepper with no Save button: each good number is passed on at once. */
export function CountField({
  value,
  onChange,
  ...field
}: Labelled & Bound<number> & Range): ReactElement {
  const [unfinished, setUnfinished] = useState<{ typed: string; message: string }>();

  function read(typed: string): void {
    const reading = readWholeNumber(typed, field.min, field.max);
    setUnfinished(reading.ok ? undefined : { typed, message: reading.error });
    if (reading.ok) onChange(reading.value);
  }

  return (
    <StepperField
      {...field}
      value={unfinished?.typed ?? String(value)}
      error={unfinished && { message: unfinished.message, first: false }}
      onChange={read}
    />
  );
}

const useStyles = paintedStyles((colours) => ({
  place: { flexDirection: 'row' },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.round,
    backgroundColor: colours.well,
  },
  step: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  number: {
    marginHorizontal: 0,
    paddingHorizontal: 0,
    fontFamily: FACES.strong,
    textAlign: 'center',
  },
}));
