import { type ReactElement, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { AT_REST, type Move, type Pose, springCurve } from '@/theme/movement';

export type MovingProps = ViewProps & { move: Move; onEnd?: () => void };

function keyframe(pose: Partial<Pose> | undefined): Keyframe {
  const { x, y, degrees, scale, opacity } = { ...AT_REST, ...pose };
  return { opacity, transform: `translate(${x}px, ${y}px) rotate(${degrees}deg) scale(${scale})` };
}

/** A view that plays each move that it is given. Under Reduce Motion it jumps to the end. */
export function Moving({ move, onEnd, ...props }: MovingProps): ReactElement {
  const view = useRef<View & HTMLElement>(null);
  const finish = useEffectEvent(() => onEnd?.());

  useLayoutEffect(() => {
    const animation = view.current?.animate([keyframe(move.from), keyframe(move.to)], {
      duration: matchMedia('(prefers-reduced-motion: reduce)').matches ? 0 : move.duration,
      easing: move.easing === 'spring' ? `cubic-bezier(${springCurve.join()})` : 'ease-in',
      fill: move.to ? 'forwards' : 'none',
    });
    animation?.addEventListener('finish', () => finish());
    return () => animation?.cancel();
  }, [move]);

  return <View ref={view} {...props} />;
}
