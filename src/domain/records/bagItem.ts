import * as v from 'valibot';

import { between, generatable, money, title } from './fields';

export const bagItemSchema = v.object({
  ...generatable,
  name: title,
  qtyPerBag: between(1, 20),
  unitCostMinor: money,
});

export type BagItem = v.InferOutput<typeof bagItemSchema>;
