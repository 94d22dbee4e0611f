import type { CategoryKind } from '@/domain/budget/plan';
import { countOf, sortedBy } from '@/domain/lists';
import {
  type Supplier,
  SUPPLIER_TYPES,
  type SupplierStatus,
  type SupplierType,
} from '@/domain/records/supplier';

type Kind = { label: string; art: string; category: CategoryKind };

export const SUPPLIER_KINDS: Record<SupplierType, Kind> = {
  venue: { label: 'Venue', art: '1f3db-fe0f', category: 'venue' },
  entertainer: { label: 'Entertainer', art: '1f3a9', category: 'entertainment' },
  baker: { label: 'Baker', art: '1f382', category: 'cake' },
  decor: { label: 'Decor', art: '1f388', category: 'decorations' },
  other: { label: 'Other', art: '1f4e6', category: 'spare' },
};

export const STATUS_LABELS: Record<SupplierStatus, string> = {
  enquired: 'Enquired',
  booked: 'Booked',
  confirmed: 'Confirmed',
  cancelled: 'Cancelled',
};

export function isCancelled(supplier: Supplier): boolean {
  return supplier.status === 'cancelled';
}

/** In the order added, with the cancelled ones last. */
export function ofType(suppliers: readonly Supplier[], type: SupplierType): Supplier[] {
  return sortedBy(
    suppliers.filter((supplier) => supplier.type === type),
    (supplier) => Number(isCancelled(supplier)),
  );
}

export function byType(suppliers: readonly Supplier[]): [heading: string, items: Supplier[]][] {
  return SUPPLIER_TYPES.map((type) => [SUPPLIER_KINDS[type].label, ofType(suppliers, type)]);
}

/** A cancelled supplier is not counted. */
export function confirmations(suppliers: readonly Supplier[]): { done: number; total: number } {
  const live = suppliers.filter((supplier) => !isCancelled(supplier));
  return { done: countOf(live, ({ status }) => status === 'confirmed'), total: live.length };
}

const SUREST_FIRST: SupplierStatus[] = ['confirmed', 'booked', 'enquired', 'cancelled'];

/** The entertainer whose booking has got furthest. */
export function leadEntertainer(suppliers: readonly Supplier[]): Supplier | undefined {
  return sortedBy(ofType(suppliers, 'entertainer'), ({ status }) =>
    SUREST_FIRST.indexOf(status),
  )[0];
}
