import type { Formats } from '@/domain/formats';
import { packsFor } from '@/domain/ideas/cost';
import type { BagRole } from '@/domain/packs/vocabulary';
import type { BagItem } from '@/domain/records/bagItem';
import { counted, dotted } from '@/domain/words';

export const ROLE_LABELS: Record<BagRole, string> = {
  bag: 'Bag',
  keepsake: 'Keepsake',
  activity: 'Activity',
  treat: 'Treat',
  extra: 'Extra',
};

/** "3 packs of 12, 10 left over", or "sold singly". */
export function packsLine({ qtyPerBag, packSize }: BagItem, bags: number): string {
  if (packSize === 1) return 'sold singly';
  const packs = packsFor(qtyPerBag * bags, packSize);
  const over = packs * packSize - qtyPerBag * bags;
  return `${counted(packs, 'pack')} of ${packSize}${over > 0 ? `, ${over} left over` : ''}`;
}

/** "2 × £0.15 · 3 packs of 12, 10 left over". */
export function itemLine(item: BagItem, bags: number, { money }: Formats): string {
  return dotted(`${item.qtyPerBag} × ${money(item.unitCostMinor)}`, packsLine(item, bags));
}

/** How a cost in whole packs stands against the estimate: "£2.40 under the estimate". */
export function standing(inPacks: number, estimate: number, { money }: Formats): string {
  if (inPacks === estimate) return 'Exactly the estimate';
  return `${money(Math.abs(estimate - inPacks))} ${inPacks > estimate ? 'over' : 'under'} the estimate`;
}
