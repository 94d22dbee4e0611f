import type { ReactElement } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { Warnings } from '@/blocks/Warnings';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { useGradually } from '@/components/gradually';
import { Initial } from '@/components/Initial';
import { Row } from '@/components/Row';
import { Footnote, Section } from '@/components/Section';
import { Tag } from '@/components/Tag';
import { Tick } from '@/components/Tick';
import { addMissingSpares, bagsShort, itemsToCheck } from '@/domain/bags/packing';
import { dietaryNote, hasDietaryNeed } from '@/domain/dietary/guest';
import { byName, withReply } from '@/domain/guests/headcount';
import { countOf } from '@/domain/lists';
import { patchRecord } from '@/domain/plan';
import type { BagItem } from '@/domain/records/bagItem';
import type { Guest } from '@/domain/records/guest';
import { counted } from '@/domain/words';

function PackingRow({ guest, items }: { guest: Guest; items: readonly BagItem[] }): ReactElement {
  const { edit } = useDesk();
  return (
    <Row
      picture={<Initial of={guest.childName} />}
      title={guest.childName}
      badge={
        guest.siblings > 0 && (
          <Tag tone="soft" label={`and ${counted(guest.siblings, 'sibling')}`} />
        )
      }
      subtitle={hasDietaryNeed(guest) ? dietaryNote(guest) : undefined}
      subtitleTone="caution"
      trailing={
        <Tick
          label={`Bag packed for ${guest.childName}`}
          checked={guest.bagPacked ?? false}
          onChange={(on) =>
            edit((plan) => patchRecord(plan, 'guests', guest.id, { bagPacked: on || undefined }))
          }
        />
      }
    >
      <Warnings warnings={itemsToCheck(guest, items).map(({ name }) => `Check: ${name}`)} />
    </Row>
  );
}

export function Packing(): ReactElement {
  const plan = usePlan();
  const { edit, open, readOnly } = useDesk();
  const coming = byName(withReply(plan.guests, 'yes'));
  const drawn = useGradually(coming.length, 8);
  const unsure = plan.guests.length - coming.length - withReply(plan.guests, 'no').length;
  const short = bagsShort(plan);

  if (coming.length === 0) {
    return (
      <Empty
        art="1f3f7-fe0f"
        title="No one to pack for yet"
        message="Each child who says yes gets a bag to tick off here."
        action={{ label: 'Open Guests', onPress: () => open('guests') }}
      />
    );
  }

  return (
    <>
      {short > 0 && !readOnly && (
        <Callout
          tone="caution"
          message={`You are ${counted(short, 'bag')} short for the children who are coming.`}
          action={{
            label: 'Add spares',
            onPress: () => edit(addMissingSpares, { undo: 'Spare bags added' }),
          }}
        />
      )}
      <Section
        title={`${countOf(coming, ({ bagPacked }) => bagPacked)} of ${coming.length} packed`}
      >
        <Card>
          {coming.slice(0, drawn).map((guest) => (
            <PackingRow key={guest.id} guest={guest} items={plan.bagItems} />
          ))}
        </Card>
        {unsure > 0 && (
          <Footnote>{counted(unsure, 'more guest')} will show here once they say yes.</Footnote>
        )}
      </Section>
    </>
  );
}
