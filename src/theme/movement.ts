export const pace = { press: 90, leave: 140, enter: 260, slow: 340 } as const;

export const pressed = { scale: 0.97, opacity: 0.75 } as const;

export const pressSpring = { duration: pace.leave, dampingRatio: 0.7 } as const;

/** The control points of a curve that settles as a damped spring does. */
export const springCurve = [0.2, 0.9, 0.3, 1] as const;

export type Pose = { x: number; y: number; degrees: number; scale: number; opacity: number };

export const AT_REST: Pose = { x: 0, y: 0, degrees: 0, scale: 1, opacity: 1 };

/** A pose's missing values are those at rest. */
export type Move = {
  from?: Partial<Pose>;
  to?: Partial<Pose>;
  duration: number;
  easing: 'spring' | 'fall';
};

export const MOVES = {
  rise: { from: { y: 320, opacity: 0 }, duration: pace.slow, easing: 'spring' },
  sink: { to: { y: 320, opacity: 0 }, duration: pace.leave, easing: 'fall' },
  drop: { from: { y: -24, opacity: 0 }, duration: pace.enter, easing: 'spring' },
  pop: { from: { scale: 0.92, opacity: 0 }, duration: pace.enter, easing: 'spring' },
  fadeIn: { from: { opacity: 0 }, duration: pace.enter, easing: 'spring' },
  fadeOut: { to: { opacity: 0 }, duration: pace.leave, easing: 'fall' },
} satisfies Record<string, Move>;
