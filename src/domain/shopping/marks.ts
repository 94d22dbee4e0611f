import { LIMITS } from '@/domain/limits';
import type { MoneyStyle } from '@/domain/money/format';
import { readMoney } from '@/domain/money/read';
import type { ShopSection } from '@/domain/packs/vocabulary';
import { deleteRecord, type Plan, putRecord } from '@/domain/plan';
import { accept, type Readings, readText } from '@/domain/reading';
import type { ShoppingMark } from '@/domain/records/shoppingMark';

type Said = Omit<ShoppingMark, 'id' | 'partyId'>;
type OwnLineDraft = { name: string; costMinor: string; section: ShopSection; atHome: boolean };

export function markOf(plan: Plan, lineId: string): ShoppingMark | undefined {
  return plan.shoppingMarks.find(({ id }) => id === lineId);
}

/** Records what the parent says about a line. A mark with nothing left to say is dropped. */
export function markLine(plan: Plan, lineId: string, changes: Said): Plan {
  const mark = { id: lineId, partyId: plan.party.id, ...markOf(plan, lineId), ...changes };
  return mark.name || mark.boughtQty || mark.atHome !== undefined
    ? putRecord(plan, 'shoppingMarks', mark)
    : deleteRecord(plan, 'shoppingMarks', lineId);
}

export function readOwnLineDraft(
  draft: OwnLineDraft,
  style: MoneyStyle,
): Readings<Required<Pick<Said, keyof OwnLineDraft>>> {
  return {
    name: readText(draft.name, LIMITS.titleLength, 'Say what to buy.'),
    costMinor: draft.costMinor.trim() ? readMoney(draft.costMinor, style) : accept(0),
    section: accept(draft.section),
    atHome: accept(draft.atHome),
  };
}
