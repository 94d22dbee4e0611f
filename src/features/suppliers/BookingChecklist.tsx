import { type ReactElement, useState } from 'react';

import { useDesk } from '@/blocks/party/context';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Tick } from '@/components/Tick';
import { patchRecord } from '@/domain/plan';
import type { Supplier } from '@/domain/records/supplier';
import { type BookingItem, patchBookingItem, usualChecklist } from '@/domain/suppliers/booking';

import { BookingItemSheet } from './BookingItemSheet';
import { useSupplierEdits } from './useSupplierEdits';

type LineProps = {
  supplierId: string;
  item: BookingItem;
  index: number;
  onEdit: (sheet: { item: BookingItem }) => void;
};

function BookingLine({ supplierId, item, index, onEdit }: LineProps): ReactElement {
  const { edit, readOnly } = useDesk();
  const { removeItem } = useSupplierEdits();

  return (
    <Row
      leading={
        <Tick
          label={item.label}
          checked={item.done}
          onChange={(done) =>
            edit((plan) => patchBookingItem(plan, supplierId, item.label, { done }))
          }
        />
      }
      title={item.label}
      struck={item.done}
      onPress={readOnly ? undefined : () => onEdit({ item })}
      onDelete={() => removeItem(supplierId, item, index)}
    />
  );
}

export function BookingChecklist({ supplier }: { supplier: Supplier }): ReactElement {
  const { edit, readOnly } = useDesk();
  const [sheet, setSheet] = useState<{ item?: BookingItem }>();
  const { id, checklist } = supplier;

  function fill(): void {
    edit((plan) => patchRecord(plan, 'suppliers', id, { checklist: usualChecklist() }));
  }

  return (
    <Section title="Booking checklist" aside={checklist.length}>
      {checklist.length > 0 ? (
        <Card>
          {checklist.map((item, index) => (
            <BookingLine
              key={item.label}
              supplierId={id}
              item={item}
              index={index}
              onEdit={setSheet}
            />
          ))}
        </Card>
      ) : (
        <Callout
          icon="checklist"
          message="There is nothing on this list."
          action={readOnly ? undefined : { label: 'Use the usual list', onPress: fill }}
        />
      )}
      {!readOnly && (
        <Button compact kind="secondary" icon="add" label="Add item" onPress={() => setSheet({})} />
      )}
      {sheet && (
        <BookingItemSheet
          supplier={supplier}
          item={sheet.item}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Section>
  );
}
