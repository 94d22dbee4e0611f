import { hasDietaryNeed } from '@/domain/dietary/guest';
import { folded } from '@/domain/folded';
import { LIMITS } from '@/domain/limits';
import { sortedBy, sumOf } from '@/domain/lists';
import type { Plan } from '@/domain/plan';
import type { Guest, Rsvp } from '@/domain/records/guest';
import { remembered } from '@/domain/remembered';

import { mayCome } from './presence';

export const RSVP_LABELS: Record<Rsvp, string> = {
  pending: 'Pending',
  yes: 'Yes',
  no: 'No',
  maybe: 'Maybe',
};

const sortName = remembered((guest: Guest) => folded(guest.childName));

export function byName(guests: readonly Guest[]): Guest[] {
  return sortedBy(guests, sortName);
}

export function withReply(guests: readonly Guest[], rsvp: Rsvp): Guest[] {
  return guests.filter((guest) => guest.rsvp === rsvp);
}

/** The guests with a dietary need who may come. */
export function childrenToCheck(guests: readonly Guest[]): Guest[] {
  return guests.filter((guest) => mayCome(guest) && hasDietaryNeed(guest));
}

/** Everyone who has not said no, and their siblings. */
export function listHeadcount(guests: readonly Guest[]): number {
  return sumOf(guests, (guest) => (guest.rsvp === 'no' ? 0 : 1 + guest.siblings));
}

/** The guest count that the list points to, when the party is planned for another. */
export function suggestedGuestCount(plan: Plan): number | undefined {
  const count = Math.min(listHeadcount(plan.guests), LIMITS.guestCount);
  return count > 0 && count !== plan.party.guestCount ? count : undefined;
}
