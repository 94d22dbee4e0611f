import type { ReactElement } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { useGradually } from '@/components/gradually';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Summary } from '@/components/Summary';
import { Text } from '@/components/Text';
import { attending } from '@/domain/guests/presence';
import { countOf, firstAcross, sumOf } from '@/domain/lists';
import { registerGroups, stillHere } from '@/domain/partyDay/register';
import { counted } from '@/domain/words';

import { RegisterRow } from './RegisterRow';

export function RegisterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { guests } = usePlan();
  const { open } = useDesk();
  const drawn = useGradually(guests.length, 10);
  const arrived = countOf(guests, (guest) => guest.arrived);
  const collected = countOf(guests, (guest) => guest.collected);
  const here = stillHere(guests);
  const siblings = sumOf(here, (guest) => guest.siblings);

  function openGuests(): void {
    onClose();
    open('guests');
  }

  return (
    <Sheet title="Register" onClose={onClose}>
      {guests.length === 0 ? (
        <Empty
          art="1f4cb"
          title="No one is on the list"
          message="Add the children's names, then tick them in and out here."
          action={{ label: 'Open Guests', onPress: openGuests }}
        />
      ) : (
        <Summary
          art="1f44b"
          figures={[
            { label: 'Arrived', value: `${arrived} of ${attending(guests).length}` },
            { label: 'Collected', value: arrived > 0 ? `${collected} of ${arrived}` : '0' },
          ]}
        >
          {siblings > 0 && (
            <Text variant="small" tone="soft">
              {counted(here.length + siblings, 'child', 'children')} here, with siblings
            </Text>
          )}
        </Summary>
      )}
      {firstAcross(registerGroups(guests), drawn).map(({ heading, items, total }) => (
        <Section key={heading} title={heading} aside={total}>
          <Card>
            {items.map((guest) => (
              <RegisterRow key={guest.id} guest={guest} />
            ))}
          </Card>
        </Section>
      ))}
    </Sheet>
  );
}
