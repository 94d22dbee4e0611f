import * as v from 'valibot';

import { day, flag, generatable, id, title, wholeNumber } from './fields';

export const taskSchema = v.object({
  ...generatable,
  title,
  /** Negative before the party. */
  dueOffsetDays: wholeNumber,
  done: flag,
  /** The tool that does the task. */
  tool: v.optional(id),
  dueSetByParent: flag,
  /** The party date for which "Catch up" chose this task's day. */
  caughtUpFor: v.optional(day),
});

export type Task = v.InferOutput<typeof taskSchema>;
