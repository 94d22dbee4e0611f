import * as v from 'valibot';

import { between, count, id, owned, title, wholeNumber } from './fields';

export const MAX_ROUNDS = 30;

const teamSchema = v.object({
  id,
  name: title,
  /** Which of the theme's pictures is the team's. */
  mascot: count,
  /** Round by round. Rounds past the end have no points yet. */
  scores: v.array(wholeNumber),
});

/** At most one a party. */
export const scoreboardSchema = v.object({
  ...owned,
  rounds: between(1, MAX_ROUNDS),
  teams: v.array(teamSchema),
});

export type Team = v.InferOutput<typeof teamSchema>;
export type Scoreboard = v.InferOutput<typeof scoreboardSchema>;
