import * as v from 'valibot';

import { flag, money, note, owned, title } from './fields';

export const SUPPLIER_TYPES = ['venue', 'entertainer', 'baker', 'decor', 'other'] as const;
const SUPPLIER_STATUSES = ['enquired', 'booked', 'confirmed', 'cancelled'] as const;

export const supplierSchema = v.object({
  ...owned,
  type: v.picklist(SUPPLIER_TYPES),
  name: title,
  contactNote: note,
  notes: note,
  depositMinor: money,
  depositPaid: flag,
  status: v.picklist(SUPPLIER_STATUSES),
  checklist: v.array(v.object({ label: title, done: flag })),
});

export type Supplier = v.InferOutput<typeof supplierSchema>;
export type SupplierType = Supplier['type'];
export type SupplierStatus = Supplier['status'];
