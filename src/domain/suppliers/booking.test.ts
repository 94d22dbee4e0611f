import { expect, test } from 'vitest';

import { aBarePlan } from '#test/support/builders';
import { MARVO, withSuppliers } from '#test/support/suppliers';
import { patchRecord } from '@/domain/plan';

import { bookingProgress, patchBookingItem, readBookingItem } from './booking';
import { leadEntertainer } from './kinds';

const plan = withSuppliers(aBarePlan(), {
  marvo: MARVO,
  crumbs: { name: 'Crumbs', type: 'baker' },
});
const [marvo, crumbs] = plan.suppliers;
const [first] = marvo.checklist;

test('a supplier gets the checklist on becoming an entertainer', () => {
  expect(bookingProgress(marvo)).toEqual({ done: 0, total: 12 });
  expect(crumbs.checklist).toEqual([]);
  const changed = withSuppliers(plan, { crumbs: { type: 'entertainer' } });
  expect(changed.suppliers[1].checklist).toEqual(marvo.checklist);
});

test('ticks survive a change of type and back', () => {
  const ticked = patchBookingItem(plan, 'marvo', first.label, { done: true });
  const away = withSuppliers(ticked, { marvo: { type: 'other' } });
  expect(bookingProgress(withSuppliers(away, { marvo: MARVO }).suppliers[0]).done).toBe(1);
});

test('a checklist that the parent emptied stays empty', () => {
  const emptied = patchRecord(plan, 'suppliers', 'marvo', { checklist: [] });
  expect(withSuppliers(emptied, { marvo: MARVO }).suppliers[0].checklist).toEqual([]);
});

test.each([
  ['  ', 'Say what to ask or do.'],
  [` ${first.label.toUpperCase()} `, 'This is already on the list.'],
  ['a'.repeat(81), 'Keep this to 80 characters. It has 81.'],
])('refuses the item "%s"', (label, error) => {
  expect(readBookingItem(marvo, undefined, { label }).label).toEqual({ ok: false, error });
});

test('a full list takes no new item, but its own can still be saved', () => {
  const checklist = Array.from({ length: 40 }, (_, index) => ({ label: `${index}`, done: false }));
  const full = { ...marvo, checklist };
  expect(readBookingItem(full, undefined, { label: 'New' }).label.ok).toBe(false);
  expect(readBookingItem(full, checklist[0], { label: '0' }).label.ok).toBe(true);
});

test('the entertainer whose booking has got furthest leads', () => {
  const two = withSuppliers(plan, { zed: { ...MARVO, status: 'confirmed' } });
  expect(leadEntertainer(two.suppliers)?.id).toBe('zed');
  expect(leadEntertainer([crumbs])).toBeUndefined();
});
