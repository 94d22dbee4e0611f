import { type ReactElement, useRef, useState } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { notify } from '@/components/overlays/notices';
import type { PrintJob } from '@/domain/print/printout';
import { exportPdf, sendToPrinter } from '@/native/printer';

type Props = { job: PrintJob | undefined; onOutput?: () => void };

export function OutputButtons({ job, onOutput }: Props): ReactElement {
  const [busy, setBusy] = useState(false);
  // Read at once, so that a double tap prints once.
  const started = useRef(false);

  async function output(send: typeof exportPdf, failure: string): Promise<void> {
    if (!job || started.current) return;
    started.current = true;
    setBusy(true);
    await send(job).then(onOutput, () => notify(failure, { problem: true }));
    started.current = false;
    setBusy(false);
  }

  return (
    <ButtonRow>
      <Button
        kind="secondary"
        icon="export"
        label="Export PDF"
        disabled={!job || busy}
        onPress={() =>
          output(
            exportPdf,
            'Could not make the PDF. Check that there is free space, then try again.',
          )
        }
      />
      <Button
        icon="print"
        label="Print"
        disabled={!job || busy}
        onPress={() => output(sendToPrinter, 'Could not print. Try again, or use Export PDF.')}
      />
    </ButtonRow>
  );
}
