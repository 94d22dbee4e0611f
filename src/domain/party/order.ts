import type { Day } from '@/domain/calendar';
import { sortedBy } from '@/domain/lists';
import type { Plan } from '@/domain/plan';

import { dayAt, type Timing } from './timing';

/** Whether pickup was before today. */
export function isPast(party: Timing, today: Day): boolean {
  return party.date < today && dayAt(party, party.durationMin) < today;
}

/** The parties still to come, soonest first, and then those that are over. */
export function soonestFirst(plans: readonly Plan[], today: Day): Plan[] {
  return sortedBy(
    plans,
    ({ party }) => `${Number(isPast(party, today))} ${party.date} ${party.startTime}`,
  );
}
