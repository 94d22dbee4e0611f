import type { ReactElement } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { Card } from '@/components/Card';
import { optionsFrom } from '@/components/Chips';
import { ChoiceField, TickField } from '@/components/form/ChoiceField';
import { MoneyField } from '@/components/form/MoneyField';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { Sheet } from '@/components/Sheet';
import { type Supplier, SUPPLIER_TYPES, type SupplierType } from '@/domain/records/supplier';
import { depositExpense } from '@/domain/suppliers/deposit';
import { readSupplierDraft, supplierDraft } from '@/domain/suppliers/edit';
import { STATUS_LABELS, SUPPLIER_KINDS } from '@/domain/suppliers/kinds';
import { newId } from '@/native/newId';

import { useSupplierEdits } from './useSupplierEdits';

const TYPES = SUPPLIER_TYPES.map((value) => ({ value, label: SUPPLIER_KINDS[value].label }));

type Props = {
  /** The supplier to edit. Without one, the sheet adds a supplier. */
  supplier: Supplier | undefined;
  /** Names the sheet, and is the type that a new supplier starts with. */
  type?: SupplierType;
  onSaved?: (id: string) => void;
  onClose: () => void;
};

export function SupplierSheet({ supplier, type, onSaved, onClose }: Props): ReactElement {
  const plan = usePlan();
  const { formats } = useDesk();
  const edits = useSupplierEdits();
  const form = useForm(supplierDraft(supplier, formats, type));

  function save(): boolean {
    const values = form.check(readSupplierDraft(form.draft, formats));
    const id = supplier?.id ?? newId();
    if (!values || !edits.save({ id, partyId: plan.party.id }, values)) return false;
    onSaved?.(id);
    return true;
  }

  return (
    <Sheet
      title={`${supplier ? 'Edit' : 'Add'} ${type ?? 'supplier'}`}
      changed={form.changed}
      onClose={onClose}
      onSave={save}
      onDelete={supplier && (() => edits.remove(supplier, depositExpense(plan, supplier.id)))}
    >
      <Card>
        <TextField
          label="Name"
          placeholder="Person or business"
          autoCapitalize="words"
          autoCorrect={false}
          {...form.field('name')}
        />
        <ChoiceField label="Type" options={TYPES} {...form.field('type')} />
        <TextField
          multiline
          label="Contact"
          placeholder="Phone, email and who to ask for"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field('contactNote')}
        />
      </Card>
      <Card>
        <ChoiceField
          label="Status"
          options={optionsFrom(STATUS_LABELS)}
          {...form.field('status')}
        />
        <MoneyField label="Deposit" currency={formats.currency} {...form.field('depositMinor')} />
        <TickField
          label="Deposit paid"
          hint="A paid deposit goes into the budget"
          value={form.draft.depositPaid}
          // Setting the amount as well clears its error, which may be about this tick.
          onChange={(depositPaid) =>
            form.set({ depositPaid, depositMinor: form.draft.depositMinor })
          }
        />
      </Card>
      <Card>
        <TextField
          multiline
          label="Notes"
          placeholder="The full price, and what it includes"
          {...form.field('notes')}
        />
      </Card>
    </Sheet>
  );
}
