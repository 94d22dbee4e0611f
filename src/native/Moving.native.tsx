import { type ReactElement, useEffect, useEffectEvent } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AT_REST, springCurve } from '@/theme/movement';

import type { MovingProps } from './Moving';

export function Moving({ move, onEnd, style, ...props }: MovingProps): ReactElement {
  const duration = useReducedMotion() ? 0 : move.duration;
  const pose = useSharedValue({ ...AT_REST, ...move.from });
  const finish = useEffectEvent(() => onEnd?.());

  useEffect(() => {
    const easing =
      move.easing === 'spring' ? Easing.bezier(...springCurve) : Easing.in(Easing.quad);
    pose.set(withTiming({ ...AT_REST, ...move.to }, { duration, easing }));
    const timer = setTimeout(() => finish(), duration);
    return () => clearTimeout(timer);
  }, [move, duration, pose]);

  const posed = useAnimatedStyle(() => {
    const { x, y, degrees, scale, opacity } = pose.get();
    return {
      opacity,
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${degrees}deg` }, { scale }],
    };
  });

  return <Animated.View {...props} style={[style, posed]} />;
}
