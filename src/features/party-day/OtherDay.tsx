import type { ReactElement } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { ToolFrame } from '@/blocks/party/ToolFrame';
import { ArtTile } from '@/components/Art';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Summary } from '@/components/Summary';
import { Text } from '@/components/Text';
import { formatDay } from '@/domain/calendar';
import { timeAt } from '@/domain/party/describe';
import { daysLeftLabel } from '@/domain/party/timing';
import { READY_MINUTES } from '@/domain/runSheet/steps';
import { dotted } from '@/domain/words';
import { useToday } from '@/native/clock';

const WHAT_IT_DOES = [
  {
    art: '23f1-fe0f',
    title: 'One step at a time',
    subtitle: "A big countdown, the game's rules and what comes next. It moves on by itself.",
  },
  {
    art: '23f3',
    title: 'Room to run late',
    subtitle: 'Add five minutes or skip ahead. The other steps refit, and pickup stays put.',
  },
  {
    art: '1f4cb',
    title: 'A register at the door',
    subtitle: "Tick children in and out, with their dietary needs and a parent's contact.",
  },
  {
    art: '1f4f1',
    title: 'A screen that stays on',
    subtitle: 'Prop it up where you can see it. The buzzer is one tap away.',
  },
];

/** What the mode does, for any day but the party's. */
export function OtherDay(): ReactElement {
  const { party } = usePlan();
  const { open, formats, readOnly } = useDesk();
  const today = useToday();
  const over = readOnly || today > party.date;
  const [first, pickup] = [-READY_MINUTES, party.durationMin].map((offset) =>
    timeAt(party, offset, formats.time),
  );

  return (
    <ToolFrame
      tool="party-day"
      subtitle={over ? 'This party is over' : 'Your run sheet, live on the day'}
      footer={
        <ButtonRow>
          <Button kind="secondary" label="Run sheet" onPress={() => open('run-sheet')} />
          {over ? (
            <Button label="Reflect" onPress={() => open('reflect')} />
          ) : (
            <Button label="Try the buzzer" onPress={() => open('buzzer')} />
          )}
        </ButtonRow>
      }
    >
      <Summary
        art="1f389"
        figures={[{ label: over ? 'Party date' : 'Opens on', value: formatDay(party.date) }]}
      >
        <Text variant="small" tone="soft">
          {dotted(!readOnly && daysLeftLabel(party, today), `${first} to pickup at ${pickup}`)}
        </Text>
      </Summary>
      <Section title="On the day">
        <Card>
          {WHAT_IT_DOES.map(({ art, ...words }) => (
            <Row key={art} picture={<ArtTile code={art} />} {...words} />
          ))}
        </Card>
      </Section>
    </ToolFrame>
  );
}
