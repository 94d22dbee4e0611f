import * as v from 'valibot';

import { flag, id, owned } from './fields';

/** A tick on a piece of bundled content. Its `id` is the content's. */
export const selectionSchema = v.object({
  ...owned,
  contentItemId: id,
  tool: id,
  chosen: flag,
  done: flag,
});

export type Selection = v.InferOutput<typeof selectionSchema>;
