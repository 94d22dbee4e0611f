import * as v from 'valibot';

import { CURRENCIES } from '@/domain/money/currencies';

import { timestamp } from './fields';

/** A setting that the parent has not chosen is left out, and follows the device. */
export const preferencesSchema = v.object({
  currency: v.optional(v.picklist(CURRENCIES)),
  timeFormat: v.optional(v.picklist(['24h', '12h'])),
});

export const entitlementSchema = v.object({
  proUnlocked: v.boolean(),
  lastVerifiedAt: timestamp,
  /** When the store first stopped listing the purchase. */
  missingSince: v.optional(timestamp),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;
export type Entitlement = v.InferOutput<typeof entitlementSchema>;
