import type { Day } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import { type MoneyStyle, moneyToField } from '@/domain/money/format';
import { readMoney } from '@/domain/money/read';
import { type Plan, putRecord } from '@/domain/plan';
import { accept, type Reading, type Readings, readText, refuse } from '@/domain/reading';
import type { Supplier, SupplierType } from '@/domain/records/supplier';

import { usualChecklist } from './booking';
import { followDeposit } from './deposit';

export type SupplierValues = Omit<Supplier, 'id' | 'partyId' | 'checklist'>;
type SupplierDraft = Omit<SupplierValues, 'depositMinor'> & { depositMinor: string };

const BLANK: SupplierValues = {
  name: '',
  type: 'other',
  contactNote: '',
  status: 'enquired',
  depositMinor: 0,
  depositPaid: false,
  notes: '',
};

/** `newType` is the type that a new supplier starts with. */
export function supplierDraft(
  supplier: Supplier | undefined,
  style: MoneyStyle,
  newType: SupplierType = BLANK.type,
): SupplierDraft {
  const { name, contactNote, status, depositMinor, depositPaid, notes } = supplier ?? BLANK;
  return {
    ...{ name, contactNote, status, depositPaid, notes },
    type: supplier?.type ?? newType,
    depositMinor: depositMinor ? moneyToField(depositMinor, style) : '',
  };
}

function readDeposit(draft: SupplierDraft, style: MoneyStyle): Reading<number> {
  const deposit = draft.depositMinor.trim() ? readMoney(draft.depositMinor, style) : accept(0);
  return draft.depositPaid && deposit.ok && deposit.value === 0
    ? refuse('Enter what you paid, or untick Deposit paid.')
    : deposit;
}

export function readSupplierDraft(
  draft: SupplierDraft,
  style: MoneyStyle,
): Readings<SupplierValues> {
  return {
    name: readText(draft.name.replace(/\s+/g, ' '), LIMITS.titleLength, 'Enter their name.'),
    type: accept(draft.type),
    contactNote: readText(draft.contactNote, LIMITS.noteLength),
    status: accept(draft.status),
    depositMinor: readDeposit(draft, style),
    depositPaid: accept(draft.depositPaid),
    notes: readText(draft.notes, LIMITS.noteLength),
  };
}

/** Changes a supplier, or adds one if the id is new, and keeps the budget in step. */
export function saveSupplier(
  plan: Plan,
  id: string,
  changes: Partial<SupplierValues>,
  today: Day,
): Plan {
  const was = plan.suppliers.find((other) => other.id === id);
  const now: Supplier = { id, partyId: plan.party.id, ...BLANK, checklist: [], ...was, ...changes };
  const startsBooking =
    now.type === 'entertainer' && was?.type !== 'entertainer' && now.checklist.length === 0;
  const saved = startsBooking ? { ...now, checklist: usualChecklist() } : now;
  return followDeposit(putRecord(plan, 'suppliers', saved), was, saved, today);
}
