import type { ReactElement } from 'react';

import { useDesk } from '@/blocks/party/context';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { Sheet } from '@/components/Sheet';
import type { Supplier } from '@/domain/records/supplier';
import {
  addBookingItem,
  type BookingItem,
  patchBookingItem,
  readBookingItem,
} from '@/domain/suppliers/booking';

import { useSupplierEdits } from './useSupplierEdits';

type Props = { supplier: Supplier; item: BookingItem | undefined; onClose: () => void };

export function BookingItemSheet({ supplier, item, onClose }: Props): ReactElement {
  const { edit } = useDesk();
  const { removeItem } = useSupplierEdits();
  const form = useForm({ label: item?.label ?? '' });
  const index = supplier.checklist.findIndex(({ label }) => label === item?.label);

  function save(): boolean {
    const values = form.check(readBookingItem(supplier, item, form.draft));
    if (!values) return false;
    return edit((plan) =>
      item
        ? patchBookingItem(plan, supplier.id, item.label, values)
        : addBookingItem(plan, supplier.id, { ...values, done: false }),
    );
  }

  return (
    <Sheet
      title={item ? 'Edit item' : 'Add item'}
      changed={form.changed}
      onClose={onClose}
      onSave={save}
      onDelete={item && (() => removeItem(supplier.id, item, index))}
    >
      <Card>
        <TextField stacked label="Item" placeholder="What to ask or do" {...form.field('label')} />
      </Card>
    </Sheet>
  );
}
