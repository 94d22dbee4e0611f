import * as v from 'valibot';

import { SHOP_SECTIONS } from '@/domain/packs/vocabulary';

import { count, money, owned, title } from './fields';

/** What the parent has said about a line of the shopping list. Its `id` is the line's. */
export const shoppingMarkSchema = v.object({
  ...owned,
  /** The units in the whole packs that were ticked as bought. */
  boughtQty: v.optional(count),
  /** Unset, the line is at home if most homes have it. */
  atHome: v.optional(v.boolean()),
  /** Only a line that the parent wrote has these three. */
  name: v.optional(title),
  costMinor: v.optional(money),
  section: v.optional(v.picklist(SHOP_SECTIONS)),
});

export type ShoppingMark = v.InferOutput<typeof shoppingMarkSchema>;
