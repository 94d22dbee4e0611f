import type { ReactElement } from 'react';

import { ReuseButton } from '@/blocks/keepsakes/ReuseButton';
import { Art } from '@/components/Art';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';

/** Stands where the countdown was. */
export function ArchivedNotice({ partyId }: { partyId: string }): ReactElement {
  return (
    <>
      <Card>
        <Row
          picture={<Art code="1f5c3-fe0f" size={40} />}
          title="This party is archived"
          subtitle="It is read-only, except for its photos."
        />
      </Card>
      <ReuseButton partyId={partyId} />
    </>
  );
}
