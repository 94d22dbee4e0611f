import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, Text, View } from 'react-native';

import {
  dayOf,
  formatClock,
  formatDay,
  minutesOf,
  momentOn,
  PLAIN_DAY,
  timeOf,
} from '@/domain/calendar';
import { useColours } from '@/theme/colours';
import { LETTERING } from '@/theme/lettering';
import { corner, size, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

import type { MomentInputProps } from './MomentInput';
import { Springy } from './Springy';

function momentFor({ mode, value }: Pick<MomentInputProps, 'mode' | 'value'>): Date {
  if (!value) return new Date();
  return mode === 'date' ? momentOn(value, 12 * 60) : momentOn(PLAIN_DAY, minutesOf(value));
}

/** Android opens the system's dialog. iOS unfolds the picker on a line of its own in the row. */
export function MomentInput({
  mode,
  label,
  value,
  onChange,
  timeFormat = '24h',
}: MomentInputProps): ReactElement {
  const colours = useColours();
  const styles = useStyles();
  const [unfolded, setUnfolded] = useState(false);
  const shown =
    value &&
    (mode === 'date' ? formatDay(value, 'withYear') : formatClock(minutesOf(value), timeFormat));

  function onValueChange(_event: unknown, moment: Date): void {
    onChange(
      mode === 'date' ? dayOf(moment) : timeOf(moment.getHours() * 60 + moment.getMinutes()),
    );
  }

  function open(): void {
    Keyboard.dismiss();
    const moment = momentFor({ mode, value });
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: moment,
        is24Hour: timeFormat === '24h',
        onValueChange,
      });
      return;
    }
    // The picker always shows a selection, and sends no event for it.
    if (!value) onValueChange(undefined, moment);
    setUnfolded(!unfolded);
  }

  return (
    <>
      <Springy
        role="button"
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        style={styles.button}
      >
        <Text style={styles.value}>{shown || 'Choose'}</Text>
      </Springy>
      {unfolded && (
        <View style={styles.picker}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={momentFor({ mode, value })}
            onValueChange={onValueChange}
            themeVariant={colours.scheme}
            accentColor={colours.accent}
          />
        </View>
      )}
    </>
  );
}

const useStyles = paintedStyles((colours) => ({
  button: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: corner.control,
    backgroundColor: colours.well,
  },
  value: { ...LETTERING.body.style, color: colours.ink },
  picker: { width: '100%', alignItems: 'center' },
}));
