import * as v from 'valibot';

import { owned, wholeNumber } from './fields';

/** How the day is really going, kept apart from the planned run sheet. At most one a party. */
export const liveDaySchema = v.object({
  ...owned,
  /** The date, times and minutes that it departs from. It is ignored once they have changed. */
  plannedAs: v.string(),
  /** When each step starts and ends, in elapsed milliseconds from the party's start. */
  spans: v.array(v.tuple([wholeNumber, wholeNumber])),
});
