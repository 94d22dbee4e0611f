import { useDesk } from '@/blocks/party/context';
import { notify } from '@/components/overlays/notices';
import { store } from '@/data/appStore';
import { dayOf } from '@/domain/calendar';
import { deleteRecord, type Plan } from '@/domain/plan';
import type { Expense } from '@/domain/records/budget';
import type { Supplier } from '@/domain/records/supplier';
import { addBookingItem, type BookingItem, removeBookingItem } from '@/domain/suppliers/booking';
import { budgetNews, deletionNews } from '@/domain/suppliers/deposit';
import { saveSupplier, type SupplierValues } from '@/domain/suppliers/edit';

/** Each returns whether it went ahead. */
type SupplierEdits = {
  save: (supplier: Pick<Supplier, 'id' | 'partyId'>, changes: Partial<SupplierValues>) => boolean;
  remove: (supplier: Supplier, expense: Expense | undefined) => boolean;
  removeItem: (supplierId: string, item: BookingItem, index: number) => boolean;
};

/** The edits that both screens make. Any that bears on the budget says so. */
export function useSupplierEdits(): SupplierEdits {
  const { edit, formats } = useDesk();

  return {
    save: ({ id, partyId }, changes) => {
      const change = (plan: Plan): Plan => saveSupplier(plan, id, changes, dayOf(new Date()));
      const before = store.state.getState().plans.get(partyId);
      const news = before && budgetNews(before, change(before), id, formats);
      if (before?.suppliers.some((supplier) => supplier.id === id))
        return edit(change, { undo: news });

      // Undo would take the new supplier away too, with all that was typed.
      const added = edit(change);
      if (added && news) notify(news);
      return added;
    },

    remove: (supplier, expense) =>
      edit((plan) => deleteRecord(plan, 'suppliers', supplier.id), {
        undo: deletionNews(supplier, expense, formats),
      }),

    // The usual Undo would put the whole checklist back, and lose any tick made since.
    removeItem: (supplierId, item, index) => {
      if (!edit((plan) => removeBookingItem(plan, supplierId, item.label))) return false;
      const run = (): boolean => edit((plan) => addBookingItem(plan, supplierId, item, index));
      notify('Item deleted', { action: { label: 'Undo', run } });
      return true;
    },
  };
}
