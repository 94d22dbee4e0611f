import {
  type PropsWithChildren,
  type ReactNode,
  startTransition,
  useEffect,
  useState,
} from 'react';

/**
 * How many of a long list's items to draw now: a screenful at first, then the rest in batches
 * between frames, so that a screen opens as fast with 200 rows as with 10.
 */
export function useGradually(total: number, screenful: number): number {
  const [limit, setLimit] = useState(total > screenful ? screenful : Infinity);

  useEffect(() => {
    if (limit === Infinity) return undefined;
    const next = limit * 2 + 1;
    const frame = requestAnimationFrame(() =>
      startTransition(() => setLimit(next < total ? next : Infinity)),
    );
    return () => cancelAnimationFrame(frame);
  }, [limit, total]);

  return limit;
}

/** Draws what lies below the first screenful after that has been painted. */
export function BelowTheFold({ children }: PropsWithChildren): ReactNode {
  return useGradually(1, 0) > 0 && children;
}
