import * as v from 'valibot';

import { id, owned, title, wholeNumber } from './fields';

/** At most one a party. */
export const scoreboardSchema = v.object({
  ...owned,
  /** Each team has a score for every round so far. */
  teams: v.array(v.object({ id, name: title, scores: v.array(wholeNumber) })),
});

export type Scoreboard = v.InferOutput<typeof scoreboardSchema>;
