import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import {
  type GestureResponderEvent,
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

let lastPressed: WeakRef<object> | undefined;

/** Whether this is a double tap's second half, landing on whatever its first half brought up. */
function isStrayTap(event: GestureResponderEvent): boolean {
  const stray =
    'detail' in event && event.detail === 2 && event.currentTarget !== lastPressed?.deref();
  lastPressed = new WeakRef(event.currentTarget);
  return stray;
}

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
      onPress={(event) => isStrayTap(event) || props.onPress()}
      style={(state) => [styles.springy, style, state.pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  springy: { transitionProperty: 'transform, opacity', transitionDuration: `${pace.press}ms` },
  pressed: { transform: [{ scale: pressed.scale }], opacity: pressed.opacity },
});
