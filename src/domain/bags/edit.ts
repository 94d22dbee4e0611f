import { allergensNamedIn } from '@/domain/dietary/named';
import { LIMITS } from '@/domain/limits';
import { formatMoney, type MoneyStyle } from '@/domain/money/format';
import { readPrice } from '@/domain/money/read';
import type { BagRole } from '@/domain/packs/vocabulary';
import { deleteRecord, type Plan, putRecord } from '@/domain/plan';
import { accept, type Readings, readText, readWholeNumber } from '@/domain/reading';
import { type BagItem, MAX_PER_BAG, MAX_PER_PACK } from '@/domain/records/bagItem';

import { packCostOf, pricedByPack } from './cost';
import { holds, withContents } from './items';

export type ItemDraft = Record<'name' | 'qtyPerBag' | 'price' | 'packSize', string> & {
  role: BagRole;
};

type ItemValues = Pick<BagItem, 'name' | 'qtyPerBag' | 'packSize' | 'role'> & {
  price: { costMinor: number; count: number };
};

/** The picture and the shop section of an item that the parent wrote. */
const BY_ROLE: Record<BagRole, Pick<BagItem, 'art' | 'section'>> = {
  bag: { art: '1f6cd-fe0f', section: 'party' },
  keepsake: { art: '1f9f8', section: 'toys' },
  activity: { art: '1f58d-fe0f', section: 'toys' },
  treat: { art: '1f36c', section: 'snacks' },
  extra: { art: '1f381', section: 'party' },
};

/** Where an item of the parent's own starts. */
export function blankItem(partyId: string, id: string): BagItem {
  return {
    ...{ id, partyId, generated: false, userEdited: true },
    ...{ name: '', qtyPerBag: 1, unitCostMinor: 0, packSize: 1 },
    role: 'extra',
    ...BY_ROLE.extra,
  };
}

export function itemDraft(item: BagItem, style: MoneyStyle): ItemDraft {
  const dividesExactly = packCostOf(item) === item.unitCostMinor * item.packSize;
  return {
    name: item.name,
    role: item.role,
    qtyPerBag: String(item.qtyPerBag),
    packSize: String(item.packSize),
    price: dividesExactly
      ? formatMoney(item.unitCostMinor, style)
      : `${formatMoney(packCostOf(item), style)} for ${item.packSize}`,
  };
}

/** The pack size that a price such as "£2.00 for 12" gives. */
export function packSizeIn(typedPrice: string, style: MoneyStyle): number | undefined {
  const price = readPrice(typedPrice, style);
  return price.ok && price.value.count > 1 ? price.value.count : undefined;
}

export function readItemDraft(draft: ItemDraft, style: MoneyStyle): Readings<ItemValues> {
  const packSize = packSizeIn(draft.price, style);
  return {
    name: readText(draft.name, LIMITS.titleLength, 'Say what the item is.'),
    qtyPerBag: readWholeNumber(draft.qtyPerBag, 1, MAX_PER_BAG),
    price: readPrice(draft.price, style),
    packSize: packSize ? accept(packSize) : readWholeNumber(draft.packSize, 1, MAX_PER_PACK),
    role: accept(draft.role),
  };
}

/** The item with the form's values. If they change nothing, it does not count as edited. */
export function edited(
  item: BagItem,
  { name, qtyPerBag, price, packSize, role }: ItemValues,
): BagItem {
  const pricing =
    price.count > 1
      ? pricedByPack(price.costMinor, packSize)
      : { packSize, packCostMinor: undefined, unitCostMinor: price.costMinor };
  const samePrice = packCostOf(pricing) * item.packSize === packCostOf(item) * packSize;
  const sameAmounts = qtyPerBag === item.qtyPerBag && packSize === item.packSize;
  if (samePrice && sameAmounts && name === item.name && role === item.role) return item;

  const staysEstimated = samePrice && item.estimatePence !== undefined;
  const known = item.generated ? (item.allergens ?? []) : [];
  return {
    ...item,
    ...{ name, qtyPerBag, packSize, role, userEdited: true },
    ...(!staysEstimated && { ...pricing, estimatePence: undefined }),
    ...(name !== item.name && { allergens: [...new Set([...known, ...allergensNamedIn(name)])] }),
    ...(role !== item.role && BY_ROLE[role]),
  };
}

/** The item as the form has it so far, once its numbers can be read. */
export function previewOf(item: BagItem, draft: ItemDraft, style: MoneyStyle): BagItem | undefined {
  const { qtyPerBag, price, packSize } = readItemDraft(draft, style);
  if (!qtyPerBag.ok || !price.ok || !packSize.ok) return undefined;
  return edited(item, {
    ...draft,
    qtyPerBag: qtyPerBag.value,
    price: price.value,
    packSize: packSize.value,
  });
}

export function addItems(plan: Plan, items: readonly BagItem[]): Plan {
  const added = items
    .filter(({ id }) => !holds(plan.bagItems, id))
    .map((item) => ({ ...item, userEdited: true }));
  return withContents(plan, [...plan.bagItems, ...added]);
}

/** Puts `item` in the place of the one with this id. An item that is swapped out counts as deleted. */
export function replaceItem(plan: Plan, id: string, item: BagItem): Plan {
  if (item.id === id) return putRecord(plan, 'bagItems', item);
  return withContents(
    deleteRecord(plan, 'bagItems', id),
    plan.bagItems.map((other) => (other.id === id ? { ...item, userEdited: true } : other)),
  );
}
