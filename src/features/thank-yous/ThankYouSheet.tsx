import type { ReactElement } from 'react';

import { ContactLinks } from '@/blocks/ContactLinks';
import { MessageBubble, MessageButtons } from '@/blocks/messages/Message';
import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { Card } from '@/components/Card';
import { TickField } from '@/components/form/ChoiceField';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { thankYouMessage } from '@/domain/messages/thankYou';
import { patchRecord } from '@/domain/plan';
import type { Guest } from '@/domain/records/guest';

type Props = { guest: Guest; onClose: () => void };

export function ThankYouSheet({ guest, onClose }: Props): ReactElement {
  const { edit, readOnly } = useDesk();
  const text = thankYouMessage(usePlan().party, usePack(), guest);

  return (
    <Sheet title="Thank-you message" onClose={onClose} footer={<MessageButtons text={text} />}>
      <MessageBubble text={text} art="1f381" />
      <Card>
        <Row title="Parent contact" subtitle={guest.contactNote || 'No contact noted'}>
          <ContactLinks note={guest.contactNote} />
        </Row>
        {!readOnly && (
          <TickField
            label="Mark as sent"
            hint="Tick this once it has gone."
            value={guest.thankYouSent}
            onChange={(thankYouSent) =>
              edit((plan) => patchRecord(plan, 'guests', guest.id, { thankYouSent }))
            }
          />
        )}
      </Card>
    </Sheet>
  );
}
