import { type ReactElement, useState } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { ToolFrame } from '@/blocks/party/ToolFrame';
import { Empty } from '@/components/Empty';
import { useGradually } from '@/components/gradually';
import { Meter } from '@/components/Meter';
import { Section } from '@/components/Section';
import { Summary } from '@/components/Summary';
import { Text } from '@/components/Text';
import { firstAcross } from '@/domain/lists';
import type { Supplier } from '@/domain/records/supplier';
import { depositExpense, depositTotals } from '@/domain/suppliers/deposit';
import { byType, confirmations } from '@/domain/suppliers/kinds';
import { counted } from '@/domain/words';

import { SupplierCard } from './SupplierCard';
import { SupplierSheet } from './SupplierSheet';

const CARD_INDEX = '1f4c7';

function Standing({ suppliers }: { suppliers: readonly Supplier[] }): ReactElement {
  const { money } = useDesk().formats;
  const { paid, owed } = depositTotals(suppliers);
  const { done, total } = confirmations(suppliers);

  return (
    <Summary
      art={CARD_INDEX}
      figures={[
        { label: 'Deposits paid', value: money(paid) },
        { label: 'To pay', value: money(owed) },
      ]}
    >
      <Meter label="Suppliers confirmed" value={done} max={total} />
      <Text variant="small" tone="soft">
        {total > 0 ? `${done} of ${total} confirmed` : 'Nothing is booked'}
      </Text>
    </Summary>
  );
}

export function SuppliersScreen(): ReactElement {
  const plan = usePlan();
  const { suppliers } = plan;
  const { readOnly } = useDesk();
  const [sheet, setSheet] = useState<{ supplier?: Supplier }>();
  const drawn = useGradually(suppliers.length, 4);
  const add = { label: 'Add supplier', onPress: (): void => setSheet({}) };

  return (
    <ToolFrame
      tool="suppliers"
      subtitle={suppliers.length > 0 ? counted(suppliers.length, 'contact') : undefined}
      add={add}
    >
      {suppliers.length > 0 ? (
        <Standing suppliers={suppliers} />
      ) : (
        <Empty
          art={CARD_INDEX}
          title={readOnly ? 'No suppliers' : 'Everyone in one place'}
          message={
            readOnly
              ? 'None were noted for this party.'
              : 'Keep the hall, the baker and anyone else you book here, with their numbers and deposits.'
          }
          action={readOnly ? undefined : { ...add, label: 'Add the first supplier' }}
        />
      )}
      {firstAcross(byType(suppliers), drawn).map(({ heading, items, total }) => (
        <Section key={heading} title={heading} aside={total}>
          {items.map((supplier) => (
            <SupplierCard
              key={supplier.id}
              supplier={supplier}
              expense={depositExpense(plan, supplier.id)}
              onEdit={setSheet}
            />
          ))}
        </Section>
      ))}
      {sheet && <SupplierSheet supplier={sheet.supplier} onClose={() => setSheet(undefined)} />}
    </ToolFrame>
  );
}
