import type { PropsWithChildren, ReactElement } from 'react';

import { SPRINGY_CSS } from './Springy';

/** What the device's adapters need around the app. */
export function DeviceRoot({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <style href="springy" precedence="default">
        {SPRINGY_CSS}
      </style>
      {children}
    </>
  );
}
