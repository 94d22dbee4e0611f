import type { Charge } from '@/blocks/budget/AddToBudgetSheet';
import type { BagTotals } from '@/domain/bags/cost';
import type { BagItem } from '@/domain/records/bagItem';

/** One item's cost, or the whole list's. A ready-made bag shares the list's one expense. */
export function bagCharge({ overall, inPacks }: BagTotals, item?: BagItem): Charge {
  return {
    tool: 'party-bags',
    item: item?.id,
    label: item?.name ?? 'Party bags',
    category: 'bags',
    amounts: [
      { label: 'overall', minor: overall },
      { label: 'in whole packs', minor: inPacks },
    ],
  };
}
