import { type ReactElement, useState } from 'react';

import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { PrintSheet } from '@/blocks/print/PrintSheet';
import { RadioChips } from '@/components/Chips';
import { holdRsvpBy } from '@/domain/messages/rsvpBy';
import { type PrintableId, PRINTABLES, printoutOf } from '@/domain/print/printables';
import { useToday } from '@/native/clock';

const NAMING = [
  { value: true, label: 'Each guest' },
  { value: false, label: 'Blank' },
];

export function PrintableSheet({
  id,
  onClose,
}: {
  id: PrintableId;
  onClose: () => void;
}): ReactElement {
  const plan = usePlan();
  const pack = usePack();
  const today = useToday();
  const { edit, formats, readOnly } = useDesk();
  const [named, setNamed] = useState(true);
  const { naming } = PRINTABLES[id];
  const guests = naming?.guests(plan) ?? [];
  const order = { plan, pack, today, timeFormat: formats.time, guests: named ? guests : [] };

  function keepReplyDate(): void {
    if (id === 'invitation' && !readOnly) edit((current) => holdRsvpBy(current, today));
  }

  return (
    <PrintSheet
      printout={printoutOf(id, order)}
      onClose={onClose}
      onOutput={keepReplyDate}
      notice={guests.length === 0 ? naming?.whenNobody : undefined}
      choices={
        guests.length > 0 && (
          <RadioChips label="Names" options={NAMING} value={named} onChange={setNamed} />
        )
      }
    />
  );
}
