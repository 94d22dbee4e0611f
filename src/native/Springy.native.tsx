import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { pressed, pressSpring } from '@/theme/movement';

import type { SpringyProps } from './Springy';

const MovingPressable = Animated.createAnimatedComponent(Pressable);

export function Springy({ style, ...props }: SpringyProps): ReactElement {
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
      onPressIn={() => depth.set(withSpring(1, pressSpring))}
      onPressOut={() => depth.set(withSpring(0, pressSpring))}
      style={[style, giving]}
    />
  );
}
