import type { ReactElement } from 'react';
import { type GestureResponderEvent, type NativeTouchEvent, Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { size } from '@/theme/metrics';
import { pressed, pressSpring } from '@/theme/movement';

import type { SpringyProps } from './Springy';

const MovingPressable = Animated.createAnimatedComponent(Pressable);

const DOUBLE_TAP_MS = 300;

type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'> & {
  control: unknown;
  stray: boolean;
};

let last: Touch | undefined;

/** A stray touch is a double tap's second half, landing on whatever its first half brought up. */
function noteTouch({
  currentTarget,
  nativeEvent: { pageX, pageY, timestamp },
}: GestureResponderEvent): void {
  const stray =
    last !== undefined &&
    last.control !== currentTarget &&
    timestamp - last.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < size.touch / 2;
  last = { control: currentTarget, stray, pageX, pageY, timestamp };
}

function wasStray(): boolean {
  const stray = last?.stray ?? false;
  // A screen reader presses with no touch, and must not inherit this one.
  if (stray) last = undefined;
  return stray;
}

export function Springy({ style, onPress, ...props }: SpringyProps): ReactElement {
  const shrink = useReducedMotion() ? 0 : 1 - pressed.scale;
  const fade = 1 - pressed.opacity;
  const depth = useSharedValue(0);
  const giving = useAnimatedStyle(() => ({
    opacity: 1 - fade * depth.get(),
    transform: [{ scale: 1 - shrink * depth.get() }],
  }));

  return (
    <MovingPressable
      {...props}
      onPress={() => wasStray() || onPress()}
      onPressIn={(event) => {
        noteTouch(event);
        depth.set(withSpring(1, pressSpring));
      }}
      onPressOut={() => depth.set(withSpring(0, pressSpring))}
      style={[style, giving]}
    />
  );
}
