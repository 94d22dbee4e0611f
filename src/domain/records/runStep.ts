import * as v from 'valibot';

import { between, count, generatable, id, note, title, wholeNumber } from './fields';

export const runStepSchema = v.object({
  ...generatable,
  order: between(1, 12),
  /** Wall-clock minutes from the party's start. */
  offsetMin: wholeNumber,
  title,
  durationMin: count,
  notes: note,
  art: v.optional(id, '1f388'),
  /** The game or craft whose rules this step opens. */
  ideaId: v.optional(id),
});

export type RunStep = v.InferOutput<typeof runStepSchema>;
