import * as v from 'valibot';

import {
  ALLERGENS,
  BAG_ROLES,
  EXCLUSIONS,
  HAZARDS,
  SHOP_SECTIONS,
} from '@/domain/packs/vocabulary';

import { between, count, generatable, id, money, title } from './fields';

export const MAX_PER_BAG = 20;
export const MAX_PER_PACK = 1000;

/** The facts of the party that a bag follows, each as text to compare. */
const basisSchema = v.object({
  theme: v.string(),
  ages: v.string(),
  funds: v.string(),
  needs: v.optional(v.string()),
});

/** An item carries its own picture and contents, so that it outlives its theme's pack. */
export const bagItemSchema = v.object({
  ...generatable,
  name: title,
  qtyPerBag: between(1, MAX_PER_BAG),
  unitCostMinor: money,
  packSize: v.optional(between(1, MAX_PER_PACK), 1),
  /** A pack's price as the parent typed it. `unitCostMinor` is then its rounded share. */
  packCostMinor: v.optional(money),
  /** The app's own price for one, in pence. Unset once the parent types a price. */
  estimatePence: v.optional(count),
  role: v.optional(v.picklist(BAG_ROLES), 'extra'),
  art: v.optional(id, '1f381'),
  section: v.optional(v.picklist(SHOP_SECTIONS), 'party'),
  allergens: v.optional(v.array(v.picklist(ALLERGENS))),
  exclusions: v.optional(v.array(v.picklist(EXCLUSIONS))),
  hazards: v.optional(v.array(v.picklist(HAZARDS))),
  /** Part of a bag that the parent fitted or took ready-made. */
  adopted: v.optional(v.boolean()),
  plannedFor: v.optional(basisSchema),
});

export type BagItem = v.InferOutput<typeof bagItemSchema>;
export type BagBasis = v.InferOutput<typeof basisSchema>;
