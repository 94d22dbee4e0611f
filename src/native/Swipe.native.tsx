import type { ReactElement } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { SwipeProps } from './Swipe';

export function Swipe({ renderAction, children }: SwipeProps): ReactElement {
  return (
    <Swipeable renderRightActions={renderAction} overshootRight={false}>
      {children}
    </Swipeable>
  );
}
