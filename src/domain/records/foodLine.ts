import * as v from 'valibot';

import { count, generatable, title } from './fields';

export const foodLineSchema = v.object({
  ...generatable,
  name: title,
  perChild: v.pipe(v.number(), v.finite(), v.minValue(0)),
  unit: title,
  overrideQty: v.optional(count),
});

export type FoodLine = v.InferOutput<typeof foodLineSchema>;
