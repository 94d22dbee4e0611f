import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import type { PrintJob } from '@/domain/print/printout';

export type PaperViewProps = { job: PrintJob; label: string };

/** Fills its parent with the job's pages, scaled to fit across. No script in them can run. */
export function PaperView({ job, label }: PaperViewProps): ReactElement {
  const [room, setRoom] = useState<LayoutRectangle>();
  const scale = (room?.width ?? 0) / job.previewWidth;

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setRoom(event.nativeEvent.layout)}>
      {room && scale > 0 && (
        <iframe
          // A frame that is given new HTML would add a step to the browser's history.
          key={job.html}
          title={label}
          sandbox="allow-same-origin"
          srcDoc={job.html}
          style={{
            flex: 'none',
            width: job.previewWidth,
            height: room.height / scale,
            border: 0,
            colorScheme: 'light',
            transform: `scale(${scale})`,
            transformOrigin: '0 0',
          }}
        />
      )}
    </View>
  );
}
