import { type Day, daysBetween, formatDay, shiftDay } from '@/domain/calendar';
import type { Venue } from '@/domain/packs/vocabulary';
import { patchParty, type Plan } from '@/domain/plan';
import { readDay, type Reading, refuse } from '@/domain/reading';
import type { Party } from '@/domain/records/party';

/** A hired venue wants its numbers sooner. */
export const RSVP_DAYS_AHEAD: Record<Venue, number> = { home: 7, hall: 10, outdoor: 7 };

/** The usual deadline, or half-way to the party when time is short. */
function suggestedRsvpBy(party: Party, today: Day): Day {
  const daysLeft = Math.max(0, daysBetween(today, party.date));
  return shiftDay(party.date, -Math.min(RSVP_DAYS_AHEAD[party.venueType], Math.ceil(daysLeft / 2)));
}

/** The stored deadline, unless there is none or the party has since moved to before it. */
export function rsvpByOf(party: Party, today: Day): Day {
  return party.rsvpBy && party.rsvpBy <= party.date ? party.rsvpBy : suggestedRsvpBy(party, today);
}

/** The deadline to give guests. There is none once it has passed or the party's day has come. */
export function rsvpByToQuote(party: Party, today: Day): Day | undefined {
  const day = rsvpByOf(party, today);
  return today <= day && today < party.date ? day : undefined;
}

/** A new deadline to offer, when the old one has passed and the party is still to come. */
export function laterRsvpBy(party: Party, today: Day): Day | undefined {
  const lapsed = rsvpByOf(party, today) < today && today < party.date;
  return lapsed ? suggestedRsvpBy(party, today) : undefined;
}

/** Stores the deadline as a message goes out, because the suggested one moves with the days. */
export function holdRsvpBy(plan: Plan, today: Day): Plan {
  const rsvpBy = rsvpByToQuote(plan.party, today);
  return rsvpBy && rsvpBy !== plan.party.rsvpBy ? patchParty(plan, { rsvpBy }) : plan;
}

/** A stored deadline stays the same number of days ahead when the party moves to `date`. */
export function rsvpByMovedTo(party: Party, date: Day): Day | undefined {
  return party.rsvpBy && shiftDay(party.rsvpBy, daysBetween(party.date, date));
}

export function readRsvpBy(typed: string, party: Party, today: Day): Reading<Day> {
  const reading = readDay(typed);
  if (!reading.ok) return reading;
  if (typed < today) return refuse('That day has passed. Choose today or later.');
  return typed > party.date
    ? refuse(`That is after the party. Choose ${formatDay(party.date)} or earlier.`)
    : reading;
}
