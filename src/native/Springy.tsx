import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { pace, pressed } from '@/theme/movement';

export type SpringyProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onPress: () => void;
};

/** A pressable that gives under the finger. The page's style sheet applies Reduce Motion. */
export function Springy({ style, ...props }: SpringyProps): ReactElement {
  // react-native-web lets Space press buttons only.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || props.role === 'button' || props.disabled) return;
    event.preventDefault();
    if (!event.repeat) props.onPress();
  }

  return (
    <Pressable
      {...props}
      {...{ onKeyDown }}
      style={(state) => [styles.springy, style, state.pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  springy: { transitionProperty: 'transform, opacity', transitionDuration: `${pace.press}ms` },
  pressed: { transform: [{ scale: pressed.scale }], opacity: pressed.opacity },
});
