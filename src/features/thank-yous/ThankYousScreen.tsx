import { type ReactElement, useState } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { ToolFrame } from '@/blocks/party/ToolFrame';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { useGradually } from '@/components/gradually';
import { Meter } from '@/components/Meter';
import { Section } from '@/components/Section';
import { Summary } from '@/components/Summary';
import { Text } from '@/components/Text';
import { byName } from '@/domain/guests/headcount';
import { attending } from '@/domain/guests/presence';
import { countOf } from '@/domain/lists';
import type { Guest } from '@/domain/records/guest';
import { counted } from '@/domain/words';

import { ThankYouRow } from './ThankYouRow';
import { ThankYouSheet } from './ThankYouSheet';

function ThanksSoFar({ guests }: { guests: readonly Guest[] }): ReactElement {
  const sent = countOf(guests, (guest) => guest.thankYouSent);
  const left = guests.length - sent;

  return (
    <Summary
      art={left > 0 ? '1f381' : '1f970'}
      figures={[{ label: 'Thank-yous sent', value: `${sent} of ${guests.length}` }]}
    >
      <Meter label="Thank-yous sent" value={sent} max={guests.length} />
      <Text variant="small" tone="soft">
        {left > 0 ? `${counted(left, 'friend')} still to thank` : 'Everyone has been thanked'}
      </Text>
    </Summary>
  );
}

export function ThankYousScreen(): ReactElement {
  const { party, guests } = usePlan();
  const { open, readOnly } = useDesk();
  const [writingTo, setWritingTo] = useState<string>();
  const came = byName(attending(guests));
  const drawn = useGradually(came.length, 7);
  const recipient = came.find(({ id }) => id === writingTo);

  return (
    <ToolFrame tool="thank-yous" subtitle={`With love from ${party.childName}`}>
      {came.length === 0 ? (
        <Empty
          art="1f381"
          title={readOnly ? 'No one to thank' : 'No one to thank yet'}
          message="Guests who say yes appear here, with room to note their gifts."
          action={readOnly ? undefined : { label: 'Open Guests', onPress: () => open('guests') }}
        />
      ) : (
        <>
          <ThanksSoFar guests={came} />
          <Section title="Guests and gifts" aside={came.length}>
            <Card>
              {came.slice(0, drawn).map((guest) => (
                <ThankYouRow key={guest.id} guest={guest} onWrite={setWritingTo} />
              ))}
            </Card>
          </Section>
        </>
      )}
      {recipient && <ThankYouSheet guest={recipient} onClose={() => setWritingTo(undefined)} />}
    </ToolFrame>
  );
}
