import * as v from 'valibot';

import { count, flag, generatable, id, title } from './fields';

export const foodLineSchema = v.object({
  ...generatable,
  name: title,
  perChild: v.pipe(v.number(), v.finite(), v.minValue(0)),
  unit: title,
  overrideQty: v.optional(count),
  /** The pack's food idea that this line serves. */
  ideaId: v.optional(id),
  /** `perChild` is then the amount for each adult, and no age factor applies. */
  forAdults: flag,
});

export type FoodLine = v.InferOutput<typeof foodLineSchema>;
