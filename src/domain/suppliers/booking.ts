import { folded } from '@/domain/folded';
import { LIMITS } from '@/domain/limits';
import { countOf } from '@/domain/lists';
import { patchRecord, type Plan } from '@/domain/plan';
import { type Readings, readText, refuse } from '@/domain/reading';
import type { Supplier } from '@/domain/records/supplier';

/** A line of a booking checklist. It has no id, so no two on a list share a label. */
export type BookingItem = Supplier['checklist'][number];

const MOST_ITEMS = 40;

const USUAL_ITEMS = [
  'Check that they are free, and that the act suits the age',
  'Read reviews, or ask a parent who has booked them',
  'Ask to see their insurance and background check',
  'Agree the full price, with travel and prizes',
  'Ask what happens if they are ill or you cancel',
  'Get the date, times and address in writing',
  'Ask what space, power and parking they need',
  "Send the theme, the numbers and your child's name",
  'Mention allergies, fears and any extra needs',
  'Agree when they will stop for food and cake',
  'Confirm their arrival time in the last week',
  'Have the balance ready for the day',
];

export function usualChecklist(): BookingItem[] {
  return USUAL_ITEMS.map((label) => ({ label, done: false }));
}

export function bookingProgress({ checklist }: Supplier): { done: number; total: number } {
  return { done: countOf(checklist, (item) => item.done), total: checklist.length };
}

/** `item` is the one being reworded, if the draft is not for a new one. */
export function readBookingItem(
  { checklist }: Supplier,
  item: BookingItem | undefined,
  draft: { label: string },
): Readings<{ label: string }> {
  const label = draft.label.replace(/\s+/g, ' ').trim();
  if (!item && checklist.length >= MOST_ITEMS) {
    return { label: refuse(`The list holds up to ${MOST_ITEMS} items. Delete one to make room.`) };
  }
  const taken = checklist.some(
    (other) => other.label !== item?.label && folded(other.label) === folded(label),
  );
  return {
    label: taken
      ? refuse('This is already on the list.')
      : readText(label, LIMITS.titleLength, 'Say what to ask or do.'),
  };
}

function changeChecklist(
  plan: Plan,
  supplierId: string,
  change: (items: BookingItem[]) => BookingItem[],
): Plan {
  const items = plan.suppliers.find(({ id }) => id === supplierId)?.checklist ?? [];
  return patchRecord(plan, 'suppliers', supplierId, { checklist: change(items) });
}

/** Adds the item at the end or at `index`, unless it is on the list already. */
export function addBookingItem(
  plan: Plan,
  supplierId: string,
  item: BookingItem,
  index = Infinity,
): Plan {
  return changeChecklist(plan, supplierId, (items) =>
    items.some(({ label }) => label === item.label)
      ? items
      : [...items.slice(0, index), item, ...items.slice(index)],
  );
}

export function patchBookingItem(
  plan: Plan,
  supplierId: string,
  label: string,
  changes: Partial<BookingItem>,
): Plan {
  return changeChecklist(plan, supplierId, (items) =>
    items.map((item) => (item.label === label ? { ...item, ...changes } : item)),
  );
}

export function removeBookingItem(plan: Plan, supplierId: string, label: string): Plan {
  return changeChecklist(plan, supplierId, (items) => items.filter((item) => item.label !== label));
}
