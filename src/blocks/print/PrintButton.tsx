import { type ReactElement, useState } from 'react';

import { RoundButton } from '@/components/Button';
import type { Printout } from '@/domain/print/printout';

import { PrintSheet } from './PrintSheet';

/** A round Print button for a tool's bar. `build` runs only when it is pressed. */
export function PrintButton({ build }: { build: () => Printout }): ReactElement {
  const [printout, setPrintout] = useState<Printout>();
  return (
    <>
      <RoundButton icon="print" label="Print" onPress={() => setPrintout(build())} />
      {printout && <PrintSheet printout={printout} onClose={() => setPrintout(undefined)} />}
    </>
  );
}
