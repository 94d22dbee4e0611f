import type { ReactElement } from 'react';

import { AdultsField } from '@/blocks/party/AdultsField';
import { useDesk } from '@/blocks/party/context';
import { ArtTile } from '@/components/Art';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import type { Venue } from '@/domain/packs/vocabulary';
import { CAPACITY } from '@/domain/party/capacity';
import type { Party } from '@/domain/records/party';
import { supervisionOf } from '@/domain/venue/supervision';

const VENUE_ART: Record<Venue, string> = { home: '1f3e0', hall: '1f3db-fe0f', outdoor: '1f333' };

/** How many children a venue holds, and how many adults the party needs. */
export function Numbers({ party, venue }: { party: Party; venue: Venue }): ReactElement {
  const { readOnly } = useDesk();
  const { needed, short, working } = supervisionOf(party);

  return (
    <Card>
      <Row
        picture={<ArtTile code={VENUE_ART[venue]} />}
        title={`Suits up to ${CAPACITY[venue]} guests`}
        subtitle={`This party is planned for ${party.guestCount}.`}
      />
      <Row
        picture={<ArtTile code="1f440" />}
        title={`${needed} adults needed`}
        badge={
          short > 0 ? (
            <Tag
              tone="caution"
              icon="warning"
              label={readOnly ? `${short} short` : `Ask ${short} more`}
            />
          ) : (
            <Tag icon="check" label="Covered" />
          )
        }
        subtitle={working}
      />
      {readOnly ? (
        <Row title="Adults coming" value={<Text variant="strong">{party.adults}</Text>} />
      ) : (
        <AdultsField label="Adults coming" hint="Including you" />
      )}
    </Card>
  );
}
