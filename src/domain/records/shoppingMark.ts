import * as v from 'valibot';

import { owned } from './fields';

export const shoppingMarkSchema = v.object({
  ...owned,
});

export type ShoppingMark = v.InferOutput<typeof shoppingMarkSchema>;
