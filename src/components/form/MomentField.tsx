import { memo, type ReactElement } from 'react';

import { MomentInput, type MomentInputProps } from '@/native/MomentInput';

import { Field, type Labelled } from './Field';

/** A date or a time, through the device's own picker. */
export const MomentField = memo(function MomentField({
  hint,
  error,
  ...input
}: Labelled & MomentInputProps): ReactElement {
  return (
    <Field label={input.label} hint={hint} error={error}>
      <MomentInput {...input} />
    </Field>
  );
});
