import { categoryOf } from '@/domain/budget/plan';
import { packsFor } from '@/domain/ideas/cost';
import { sumOf } from '@/domain/lists';
import { atFaceValue, type Currency, fromPence } from '@/domain/money/currencies';
import type { Plan } from '@/domain/plan';
import type { BagItem } from '@/domain/records/bagItem';
import type { Party } from '@/domain/records/party';

type Pricing = Pick<BagItem, 'unitCostMinor' | 'packSize' | 'packCostMinor'>;

export type BagTotals = { perBag: number; overall: number; inPacks: number };

export function bagCount(party: Party): number {
  return party.guestCount + party.spareBags;
}

/** What the budget sets aside for bags, unless the parent removed that category. */
export function bagEstimate(plan: Plan): number | undefined {
  return categoryOf(plan, 'bags')?.estimateMinor;
}

export function packCostOf(item: Pricing): number {
  return item.packCostMinor ?? item.unitCostMinor * item.packSize;
}

export function bagTotals(items: readonly BagItem[], bags: number): BagTotals {
  const perBag = sumOf(items, (item) => item.qtyPerBag * item.unitCostMinor);
  const inPacks = sumOf(
    items,
    (item) => packsFor(item.qtyPerBag * bags, item.packSize) * packCostOf(item),
  );
  return { perBag, overall: perBag * bags, inPacks };
}

export function pricedByPack(packCostMinor: number, packSize: number): Pricing {
  return { packSize, packCostMinor, unitCostMinor: Math.round(packCostMinor / packSize) };
}

/** A typed price keeps its face value, and the app's own is worked out again. */
export function inCurrency(item: BagItem, from: Currency, to: Currency): BagItem {
  if (item.estimatePence !== undefined) {
    return { ...item, unitCostMinor: fromPence(item.estimatePence, to) };
  }
  return item.packCostMinor === undefined
    ? { ...item, unitCostMinor: atFaceValue(item.unitCostMinor, from, to) }
    : { ...item, ...pricedByPack(atFaceValue(item.packCostMinor, from, to), item.packSize) };
}
