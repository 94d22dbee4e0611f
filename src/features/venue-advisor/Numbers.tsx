import type { ReactElement } from 'react';

import { useDesk } from '@/blocks/party/context';
import { ArtTile } from '@/components/Art';
import { Card } from '@/components/Card';
import { CountField } from '@/components/form/StepperField';
import { Row } from '@/components/Row';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { loadPack } from '@/data/packs';
import { LIMITS } from '@/domain/limits';
import type { Venue } from '@/domain/packs/vocabulary';
import { CAPACITY } from '@/domain/party/capacity';
import type { Party } from '@/domain/records/party';
import { changeParty } from '@/domain/setup/replan';
import { supervisionOf } from '@/domain/venue/supervision';

const VENUE_ART: Record<Venue, string> = { home: '1f3e0', hall: '1f3db-fe0f', outdoor: '1f333' };

/** How many children a venue holds, and how many adults the party needs. */
export function Numbers({ party, venue }: { party: Party; venue: Venue }): ReactElement {
  const { edit, readOnly } = useDesk();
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
        <CountField
          label="Adults coming"
          hint="Including you"
          min={0}
          max={LIMITS.adults}
          value={party.adults}
          onChange={(adults) =>
            edit((plan) => changeParty(plan, loadPack(plan.party.themeId), { adults }))
          }
        />
      )}
    </Card>
  );
}
