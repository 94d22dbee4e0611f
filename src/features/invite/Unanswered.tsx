import type { ReactElement } from 'react';

import { ContactLinks } from '@/blocks/ContactLinks';
import { useDesk } from '@/blocks/party/context';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { useGradually } from '@/components/gradually';
import { Initial } from '@/components/Initial';
import { Row } from '@/components/Row';
import { Footnote, Section } from '@/components/Section';
import { byName } from '@/domain/guests/headcount';
import type { Guest } from '@/domain/records/guest';

/** Who the nudge is for, and how to reach them. */
export function Unanswered({ guests }: { guests: readonly Guest[] }): ReactElement {
  const { open } = useDesk();
  const drawn = useGradually(guests.length, 4);

  if (guests.length === 0) {
    return (
      <Callout
        icon="guests"
        message="Add your guests to see who has not replied."
        action={{ label: 'Open Guests', onPress: () => open('guests') }}
      />
    );
  }

  return (
    <Section title="Not replied yet" aside={guests.length}>
      <Card>
        {byName(guests)
          .slice(0, drawn)
          .map(({ id, childName, contactNote }) => (
            <Row
              key={id}
              picture={<Initial of={childName} />}
              title={childName}
              subtitle={contactNote || 'No contact noted'}
            >
              <ContactLinks note={contactNote} />
            </Row>
          ))}
      </Card>
      <Footnote>The nudge names no guest, so it suits a group chat too.</Footnote>
    </Section>
  );
}
