import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesk } from '@/blocks/party/context';
import { Card, Panel } from '@/components/Card';
import { optionsFrom } from '@/components/Chips';
import { ChoiceField } from '@/components/form/ChoiceField';
import { ArtPair } from '@/components/Hero';
import { Meter } from '@/components/Meter';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useRoom } from '@/components/useRoom';
import type { Expense } from '@/domain/records/budget';
import type { Supplier } from '@/domain/records/supplier';
import { bookingProgress } from '@/domain/suppliers/booking';
import { STATUS_LABELS, SUPPLIER_KINDS } from '@/domain/suppliers/kinds';
import { space } from '@/theme/metrics';

import { Deposit } from './Deposit';
import { Particulars } from './Particulars';
import { StatusTag } from './StatusTag';
import { useSupplierEdits } from './useSupplierEdits';

const WAND = '1fa84';

function Playbill({ supplier }: { supplier: Supplier }): ReactElement {
  const { done, total } = bookingProgress(supplier);
  const roomy = useRoom() >= 360;

  return (
    <Panel washed>
      <View style={styles.top}>
        <View style={styles.words}>
          <StatusTag status={supplier.status} onWash />
          <Text level={2} variant="title">
            {supplier.name}
          </Text>
        </View>
        <ArtPair
          lead={SUPPLIER_KINDS.entertainer.art}
          companion={WAND}
          size={roomy ? 80 : 48}
          companionAt="bottom"
        />
      </View>
      {total > 0 && (
        <>
          <Meter label="Booking checklist done" value={done} max={total} />
          <Text variant="small" tone="soft">{`${done} of ${total} on the checklist done`}</Text>
        </>
      )}
    </Panel>
  );
}

type Props = {
  supplier: Supplier;
  expense: Expense | undefined;
  onEdit: (sheet: { supplier: Supplier }) => void;
};

/** Where one entertainer's booking stands. */
export function Booking({ supplier, expense, onEdit }: Props): ReactElement {
  const { readOnly } = useDesk();
  const { save } = useSupplierEdits();
  const blank = {
    subtitle: 'None noted',
    chevron: !readOnly,
    onPress: readOnly ? undefined : (): void => onEdit({ supplier }),
  };

  return (
    <>
      <Playbill supplier={supplier} />
      <Card>
        {!supplier.contactNote && <Row title="Contact" {...blank} />}
        <Particulars supplier={supplier} />
        {supplier.depositMinor === 0 && <Row title="Deposit" {...blank} />}
        <Deposit supplier={supplier} expense={expense} />
        {!readOnly && (
          <ChoiceField
            label="Status"
            options={optionsFrom(STATUS_LABELS)}
            value={supplier.status}
            onChange={(status) => save(supplier, { status })}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: space.xs },
  words: { flex: 1, gap: space.sm },
});
