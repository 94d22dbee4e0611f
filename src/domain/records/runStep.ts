import * as v from 'valibot';

import { between, count, generatable, id, note, title, wholeNumber } from './fields';

export const STEP_FIELDS = ['title', 'durationMin', 'notes'] as const;
export type StepField = (typeof STEP_FIELDS)[number];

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
  hasMeal: v.optional(v.boolean()),
  /** What the parent changed. The other fields go on following the party. */
  editedFields: v.optional(v.array(v.picklist(STEP_FIELDS))),
  /** The start, length and age for which the minutes were last shared out. */
  fittedTo: v.optional(v.string()),
});

export type RunStep = v.InferOutput<typeof runStepSchema>;
