import type { ReactElement } from 'react';

import { type Feel, feel } from '@/native/haptics';
import { Springy, type SpringyProps } from '@/native/Springy';

type Props = SpringyProps & { haptic?: Feel };

/** The app's one pressable: a role, a spring and a haptic. */
export function Tap({ role = 'button', haptic = 'tap', onPress, ...props }: Props): ReactElement {
  return (
    <Springy
      {...props}
      role={role}
      onPress={() => {
        feel(haptic);
        onPress();
      }}
    />
  );
}
