import * as v from 'valibot';

import { owned, wholeNumber } from './fields';

/** How the day is really going, kept apart from the planned run sheet. At most one a party. */
export const liveDaySchema = v.object({
  ...owned,
  offsets: v.array(wholeNumber),
});

export type LiveDay = v.InferOutput<typeof liveDaySchema>;
