import type { Plan } from '@/domain/plan';
import { saveSupplier, type SupplierValues } from '@/domain/suppliers/edit';

export const MARVO: Partial<SupplierValues> = {
  name: 'Magic Marvo',
  type: 'entertainer',
  status: 'booked',
  contactNote: '07700 900321, marvo@example.com',
  depositMinor: 4000,
};

/** Adds suppliers as their sheet would, each under its key as its id. */
export function withSuppliers(plan: Plan, suppliers: Record<string, Partial<SupplierValues>>) {
  return Object.entries(suppliers).reduce(
    (next, [id, values]) => saveSupplier(next, id, values, '2027-01-05'),
    plan,
  );
}
