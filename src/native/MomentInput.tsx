import type { ReactElement } from 'react';

import type { TimeFormat } from '@/domain/calendar';
import { useColours } from '@/theme/colours';
import { LETTERING } from '@/theme/lettering';
import { corner, size, space } from '@/theme/metrics';

export type MomentInputProps = {
  mode: 'date' | 'time';
  label: string;
  /** A day such as `2027-01-30` or a time such as `14:00`, or empty. */
  value: string;
  onChange: (value: string) => void;
  timeFormat?: TimeFormat;
};

export function MomentInput({ mode, label, value, onChange }: MomentInputProps): ReactElement {
  const colours = useColours();
  const { fontFamily, fontSize } = LETTERING.body.style;

  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={(event) => onChange(event.target.value)}
      style={{
        fontFamily,
        fontSize,
        minHeight: size.touch,
        maxWidth: '100%',
        boxSizing: 'border-box',
        padding: `0 ${space.md}px`,
        border: 0,
        borderRadius: corner.control,
        background: colours.well,
        color: value ? colours.ink : colours.soft,
        colorScheme: colours.scheme,
      }}
    />
  );
}
