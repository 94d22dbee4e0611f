import {
  addItems,
  blankItem,
  edited,
  type ItemDraft,
  itemDraft,
  readItemDraft,
  replaceItem,
} from '@/domain/bags/edit';
import type { Plan } from '@/domain/plan';
import type { BagItem } from '@/domain/records/bagItem';

/** An item after its form is opened, typed in and saved. */
export function typedInto(plan: Plan, item: BagItem, typed: Partial<ItemDraft>, locale = 'en-GB') {
  const style = { currency: plan.party.currency, locale };
  const readings = readItemDraft({ ...itemDraft(item, style), ...typed }, style);
  const values = Object.entries(readings).map(([name, reading]) => {
    if (!reading.ok) throw new Error(reading.error);
    return [name, reading.value];
  });
  return edited(item, Object.fromEntries(values));
}

export function withOwnItem(plan: Plan, typed: Partial<ItemDraft> & { name: string }) {
  return addItems(plan, [typedInto(plan, blankItem(plan.party.id, typed.name), typed)]);
}

export function itemNamed(plan: Plan, name: string) {
  const item = plan.bagItems.find((other) => other.name === name);
  if (!item) throw new Error(`The bag has no ${name}`);
  return item;
}

export function withEditedItem(plan: Plan, name: string, typed: Partial<ItemDraft>) {
  const item = itemNamed(plan, name);
  return replaceItem(plan, item.id, typedInto(plan, item, typed));
}

export const namesIn = (plan: Plan) => plan.bagItems.map(({ name }) => name);
