import type { ReactNode } from 'react';

export type SwipeProps = { renderAction: () => ReactNode; children: ReactNode };

/** Sideways swipes belong to the browser, so the web has only each action's tap route. */
export function Swipe({ children }: SwipeProps): ReactNode {
  return children;
}
