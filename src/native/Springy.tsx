import type { KeyboardEvent, MouseEvent, ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { pace, pressed } from '@/theme/movement';

export type SpringyProps = ViewProps & { disabled?: boolean; onPress: () => void };

const MARK = { springy: '' };

/** CSS draws the press, where `Pressable` would render again for each hover, focus and press. */
export const SPRINGY_CSS = `
  [data-springy] {
    touch-action: manipulation;
    -webkit-user-select: none;
    user-select: none;
    transition: scale ${pace.press}ms, opacity ${pace.press}ms;
  }
  :where([data-springy]) { outline-offset: 2px }
  [data-springy]:not([aria-disabled]) { cursor: pointer }
  [data-springy]:not([aria-disabled]):active { opacity: ${pressed.opacity} }
  @media (prefers-reduced-motion: no-preference) {
    [data-springy]:not([aria-disabled]):active { scale: ${pressed.scale} }
  }
`;

let lastPressed: WeakRef<object> | undefined;

/** Whether this is a double tap's second half, landing on whatever its first half brought up. */
function isStrayTap({ detail, currentTarget }: MouseEvent): boolean {
  const stray = detail === 2 && currentTarget !== lastPressed?.deref();
  lastPressed = new WeakRef(currentTarget);
  return stray;
}

/** A pressable that gives under the finger. */
export function Springy({ disabled, onPress, ...props }: SpringyProps): ReactElement {
  function onClick(event: MouseEvent): void {
    event.stopPropagation();
    if (!disabled && !isStrayTap(event)) onPress();
  }

  // A browser lets the keyboard press buttons only.
  function onKeyDown(event: KeyboardEvent): void {
    if (![' ', 'Enter'].includes(event.key) || props.role === 'button' || disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <View
      tabIndex={disabled ? -1 : 0}
      {...props}
      {...{ onClick, onKeyDown, dataSet: MARK }}
      aria-disabled={disabled}
    />
  );
}
