import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useDesk } from '@/blocks/party/context';
import { ArtTile } from '@/components/Art';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Tags } from '@/components/Tag';
import { Text } from '@/components/Text';
import type { Expense } from '@/domain/records/budget';
import type { Supplier } from '@/domain/records/supplier';
import { bookingProgress } from '@/domain/suppliers/booking';
import { isCancelled, SUPPLIER_KINDS } from '@/domain/suppliers/kinds';

import { Deposit } from './Deposit';
import { Particulars } from './Particulars';
import { StatusTag } from './StatusTag';
import { useSupplierEdits } from './useSupplierEdits';

function openBooking({ id, partyId }: Supplier): void {
  router.navigate({
    pathname: '/party/[id]/[tool]',
    params: { tool: 'entertainer', id: partyId, supplier: id },
  });
}

type Props = {
  supplier: Supplier;
  expense: Expense | undefined;
  onEdit: (sheet: { supplier: Supplier }) => void;
};

export function SupplierCard({ supplier, expense, onEdit }: Props): ReactElement {
  const { readOnly } = useDesk();
  const { remove } = useSupplierEdits();
  const { done, total } = bookingProgress(supplier);

  return (
    <Card>
      <Row
        picture={<ArtTile code={SUPPLIER_KINDS[supplier.type].art} />}
        title={supplier.name}
        struck={isCancelled(supplier)}
        chevron={!readOnly}
        onPress={readOnly ? undefined : () => onEdit({ supplier })}
        onDelete={() => remove(supplier, expense)}
      >
        <Tags>
          <StatusTag status={supplier.status} />
        </Tags>
      </Row>
      <Particulars supplier={supplier} />
      <Deposit supplier={supplier} expense={expense} />
      {supplier.type === 'entertainer' && (
        <Row
          title="Booking checklist"
          value={total > 0 && <Text tone="soft">{`${done} of ${total}`}</Text>}
          chevron
          onPress={() => openBooking(supplier)}
        />
      )}
    </Card>
  );
}
