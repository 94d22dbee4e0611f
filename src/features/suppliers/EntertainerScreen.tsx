import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { ToolFrame } from '@/blocks/party/ToolFrame';
import { RoundButton } from '@/components/Button';
import { ChipBar } from '@/components/Chips';
import { Empty } from '@/components/Empty';
import { BelowTheFold } from '@/components/gradually';
import { formatDay } from '@/domain/calendar';
import { timeRange } from '@/domain/party/describe';
import type { Supplier } from '@/domain/records/supplier';
import { depositExpense } from '@/domain/suppliers/deposit';
import { leadEntertainer, ofType, SUPPLIER_KINDS } from '@/domain/suppliers/kinds';
import { dotted } from '@/domain/words';

import { Booking } from './Booking';
import { BookingChecklist } from './BookingChecklist';
import { SupplierSheet } from './SupplierSheet';

export function EntertainerScreen(): ReactElement {
  const plan = usePlan();
  const { formats, readOnly } = useDesk();
  const linked = useLocalSearchParams<{ supplier?: string }>().supplier;
  const entertainers = ofType(plan.suppliers, 'entertainer');
  const lead = leadEntertainer(plan.suppliers);
  const [shownId, setShownId] = useState(linked ?? lead?.id);
  const [sheet, setSheet] = useState<{ supplier?: Supplier }>();
  const shown = entertainers.find(({ id }) => id === shownId) ?? lead;
  const add = { label: 'Add entertainer', onPress: (): void => setSheet({}) };

  // Once another has taken a deleted one's place, a change of status must not swap it again.
  if (shown && shown.id !== shownId) setShownId(shown.id);

  function show(supplier: string): void {
    setShownId(supplier);
    router.setParams({ supplier });
  }

  return (
    <ToolFrame
      tool="entertainer"
      subtitle={dotted(formatDay(plan.party.date), timeRange(plan.party, formats.time))}
      add={add}
      actions={
        shown &&
        !readOnly && (
          <RoundButton
            icon="edit"
            label="Edit entertainer"
            onPress={() => setSheet({ supplier: shown })}
          />
        )
      }
    >
      {entertainers.length > 1 && (
        <ChipBar
          label="Entertainers"
          options={entertainers.map(({ id, name }) => ({ value: id, label: name }))}
          value={shown?.id}
          onChange={show}
        />
      )}
      {shown ? (
        <>
          <Booking supplier={shown} expense={depositExpense(plan, shown.id)} onEdit={setSheet} />
          <BelowTheFold>
            <BookingChecklist supplier={shown} />
          </BelowTheFold>
        </>
      ) : (
        <Empty
          art={SUPPLIER_KINDS.entertainer.art}
          title={readOnly ? 'No entertainer' : 'Booking an act?'}
          message={
            readOnly
              ? 'None was noted for this party.'
              : 'Add anyone you have in mind, and get a checklist of what to ask before the day.'
          }
          action={readOnly ? undefined : { ...add, label: 'Add an entertainer' }}
        />
      )}
      {sheet && (
        <SupplierSheet
          supplier={sheet.supplier}
          type="entertainer"
          onSaved={show}
          onClose={() => setSheet(undefined)}
        />
      )}
    </ToolFrame>
  );
}
