import { memo, type ReactElement, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useColours } from '@/theme/colours';
import { LETTERING, useLargeText } from '@/theme/lettering';
import { corner, size, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

import { Field, type Labelled } from './Field';
import { SubmitContext } from './submit';
import type { Bound } from './useForm';

type InputProps = Omit<TextInputProps, 'value' | 'onChange'> &
  Omit<Bound<string>, 'error'> & { label: string };

/** A bare text input, for editing in place. The label is its accessible name. */
export function Input({ label, onChange, style, ...props }: InputProps): ReactElement {
  const colours = useColours();
  const styles = useStyles();
  const submit = use(SubmitContext);
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      placeholderTextColor={colours.soft}
      cursorColor={colours.accent}
      keyboardAppearance={colours.scheme}
      onChangeText={onChange}
      // If the form is refused, the parent carries on typing.
      {...(submit && !props.multiline && { onSubmitEditing: submit, blurOnSubmit: false })}
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

export type TextFieldProps = Labelled & InputProps;

export const TextField = memo(function TextField({
  hint,
  error,
  stacked,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const below = useLargeText() || stacked || input.multiline;
  return (
    <Field label={input.label} hint={hint} error={error} stacked={below}>
      <Input {...input} aria-invalid={Boolean(error)} style={[!below && styles.beside, style]} />
    </Field>
  );
});

/** A phone's field grows with its text by itself, and a browser's has to be told to. */
const GROWING = { fieldSizing: 'content' };

const useStyles = paintedStyles((colours) => ({
  input: {
    fontFamily: LETTERING.body.style.fontFamily,
    fontSize: LETTERING.body.style.fontSize,
    minHeight: size.touch,
    minWidth: 0,
    // The padding is room for the focus ring, and the margin keeps the text in line with its label.
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: corner.control,
    color: colours.ink,
    outlineColor: colours.accent,
  },
  multiline: { ...GROWING, minHeight: 72, paddingVertical: space.sm, textAlignVertical: 'top' },
  beside: { flex: 1.3, textAlign: 'right' },
}));
