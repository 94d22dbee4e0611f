import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDesk } from '@/blocks/party/context';
import { Art } from '@/components/Art';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useRoom } from '@/components/useRoom';
import { formatClock } from '@/domain/calendar';
import { otherWeekday } from '@/domain/party/describe';
import { clockAt, type Timing } from '@/domain/party/timing';
import type { RunStep } from '@/domain/records/runStep';
import { counted } from '@/domain/words';

const CLOCK_WIDTH = { '24h': 46, '12h': 72 };

type Props = {
  step: RunStep;
  notes: string;
  lasts: string;
  party: Timing;
  /** How many children have dietary needs, for a step that serves food. */
  dietary: number;
  onOpen: (step: RunStep) => void;
};

export function StepRow({ step, notes, lasts, party, dietary, onOpen }: Props): ReactElement {
  const { formats, readOnly } = useDesk();
  const weekday = otherWeekday(party, step.offsetMin);
  const narrow = useRoom() - CLOCK_WIDTH[formats.time] < 310;
  const length = (
    <Text variant="small" tone="soft">
      {lasts}
    </Text>
  );

  return (
    <Row
      picture={
        <>
          <View style={{ minWidth: CLOCK_WIDTH[formats.time] }}>
            {weekday && (
              <Text variant="tag" tone="soft">
                {weekday}
              </Text>
            )}
            <Text variant="strong" tone="accent" tabular>
              {formatClock(clockAt(party, step.offsetMin), formats.time)}
            </Text>
          </View>
          <Art code={step.art} size={28} />
        </>
      }
      title={step.title}
      subtitle={notes}
      value={!narrow && length}
      onPress={readOnly && !step.ideaId ? undefined : () => onOpen(step)}
    >
      {dietary > 0 && (
        <Text variant="small" tone="caution">
          {counted(dietary, 'child has', 'children have')} dietary needs
        </Text>
      )}
      {narrow && length}
    </Row>
  );
}
