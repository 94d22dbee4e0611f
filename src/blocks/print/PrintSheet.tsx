import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { create } from 'zustand';

import { Callout } from '@/components/Callout';
import { optionsFrom, RadioChips } from '@/components/Chips';
import { Footnote } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { type Paper, PAPER_LABELS, paperOfRegion, paperSize } from '@/domain/print/paper';
import type { Printout } from '@/domain/print/printout';
import { counted, dotted } from '@/domain/words';
import { whereabouts } from '@/native/locale';
import { PaperView } from '@/native/PaperView';
import { EXPORT_ADVICE } from '@/native/printer';
import { useColours } from '@/theme/colours';
import { corner, size, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

import { OutputButtons } from './OutputButtons';
import { usePrintJob } from './usePrintJob';

/** The choice carries from one preview to the next. */
const usePaper = create(() => ({ paper: paperOfRegion(whereabouts().regionCode) }));

function choosePaper(paper: Paper): void {
  usePaper.setState({ paper });
}

/** Up to two pages tall, while the choices and buttons stay in sight. */
function usePreviewHeight({ landscape, pageCount }: Printout, paper: Paper): number {
  const { width, height } = useWindowDimensions();
  const across = Math.min(width, size.column) - 2 * space.lg;
  const sheet = paperSize(paper, landscape);
  const pagesTall = pageCount === 1 ? 1.01 : 2;
  return Math.min((across * pagesTall * sheet.height) / sheet.width, height * 0.56);
}

type Props = {
  printout: Printout;
  onClose: () => void;
  /** Called once it has gone to the print dialog or the share sheet. */
  onOutput?: () => void;
  /** Chips beside those for the paper. */
  choices?: ReactNode;
  notice?: string;
};

/** Shows the very HTML that Print and Export PDF send. */
export function PrintSheet({ printout, onClose, onOutput, choices, notice }: Props): ReactElement {
  const styles = useStyles();
  const { soft } = useColours();
  const { paper } = usePaper();
  const { job, retry } = usePrintJob(printout, paper);
  const height = usePreviewHeight(printout, paper);
  const { title, pageCount } = printout;
  const smallPrint = dotted(pageCount !== undefined && counted(pageCount, 'page'), EXPORT_ADVICE);

  return (
    <Sheet title={title} onClose={onClose} footer={<OutputButtons job={job} onOutput={onOutput} />}>
      <View style={styles.choices}>
        {choices}
        <RadioChips
          label="Paper"
          options={optionsFrom(PAPER_LABELS)}
          value={paper}
          onChange={choosePaper}
        />
      </View>
      {notice && <Callout message={notice} />}
      <View style={[styles.desk, { height }]}>
        {job && <PaperView job={job} label={`Preview: ${title}`} />}
        {!job && !retry && <ActivityIndicator aria-label="Laying out the pages" color={soft} />}
        {retry && (
          <Callout
            tone="caution"
            message="The pictures and lettering did not load."
            action={{ label: 'Retry', onPress: retry }}
          />
        )}
      </View>
      {smallPrint ? <Footnote>{smallPrint}</Footnote> : null}
    </Sheet>
  );
}

const useStyles = paintedStyles((colours) => ({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  desk: {
    justifyContent: 'center',
    padding: space.lg,
    borderRadius: corner.control,
    backgroundColor: colours.hairline,
    overflow: 'hidden',
  },
}));
