import type { ComponentProps, ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { size } from '@/theme/metrics';

export function KeyboardLift(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}

export function KeyboardScroll(
  props: ComponentProps<typeof KeyboardAwareScrollView>,
): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={size.row} {...props} />;
}
