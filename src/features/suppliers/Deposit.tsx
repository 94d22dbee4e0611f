import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddToBudgetSheet, type Charge } from '@/blocks/budget/AddToBudgetSheet';
import { useDesk } from '@/blocks/party/context';
import type { Action } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Row } from '@/components/Row';
import { Tick } from '@/components/Tick';
import type { Expense } from '@/domain/records/budget';
import type { Supplier } from '@/domain/records/supplier';
import {
  depositLabel,
  type DepositQuery,
  depositQuery,
  depositState,
} from '@/domain/suppliers/deposit';
import { SUPPLIER_KINDS } from '@/domain/suppliers/kinds';
import { space } from '@/theme/metrics';

import { useSupplierEdits } from './useSupplierEdits';

function chargeFor(supplier: Supplier, expense: Expense | undefined): Charge {
  const deposit = { label: 'deposit', minor: supplier.depositMinor };
  return {
    tool: 'suppliers',
    item: supplier.id,
    label: depositLabel(supplier),
    category: SUPPLIER_KINDS[supplier.type].category,
    amounts: expense ? [{ label: 'as it is', minor: expense.amountMinor }, deposit] : [deposit],
  };
}

type Props = { supplier: Supplier; expense: Expense | undefined };

/** A card's lines for a deposit: its paid tick, and anything to settle with the budget. */
export function Deposit({ supplier, expense }: Props): ReactElement {
  const { formats, readOnly } = useDesk();
  const { save } = useSupplierEdits();
  const [charge, setCharge] = useState<Charge>();
  const query = depositQuery(supplier, expense, formats);
  const offer = (): void => setCharge(chargeFor(supplier, expense));
  const answers: Record<DepositQuery['kind'], Action> = {
    missing: { label: 'Add to budget', onPress: offer },
    differs: { label: 'Review', onPress: offer },
    refundable: { label: 'Refunded', onPress: () => save(supplier, { depositPaid: false }) },
  };

  return (
    <>
      {supplier.depositMinor > 0 && (
        <Row
          title={`${formats.money(supplier.depositMinor)} deposit`}
          subtitle={depositState(supplier, expense)}
          trailing={
            <Tick
              label={`Deposit paid to ${supplier.name}`}
              checked={supplier.depositPaid}
              onChange={(depositPaid) => save(supplier, { depositPaid })}
            />
          }
        />
      )}
      {query && (
        <View style={styles.query}>
          <Callout
            tone={query.kind === 'missing' ? 'caution' : 'soft'}
            icon="budget"
            message={query.message}
            action={readOnly ? undefined : answers[query.kind]}
          />
        </View>
      )}
      {charge && <AddToBudgetSheet charge={charge} onClose={() => setCharge(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  query: { paddingHorizontal: space.sm, paddingBottom: space.sm },
});
