import { hasDietaryNeed } from '@/domain/dietary/guest';
import { byName, withReply } from '@/domain/guests/headcount';
import { patchRecord, type Plan } from '@/domain/plan';
import type { Guest } from '@/domain/records/guest';
import type { RunStep } from '@/domain/records/runStep';
import { needsDietaryCheck } from '@/domain/runSheet/steps';
import { listed } from '@/domain/words';

const MOST_NAMED = 4;

/** Those who said yes, and those who came without saying so. */
export function attending(guests: readonly Guest[]): Guest[] {
  return guests.filter((guest) => guest.rsvp === 'yes' || guest.arrived);
}

/** Everyone invited, grouped by reply alone, so that a tick never moves a row. */
export function registerGroups(guests: readonly Guest[]): [heading: string, guests: Guest[]][] {
  const sorted = byName(guests);
  return [
    ['Attending', withReply(sorted, 'yes')],
    ['In case they turn up', sorted.filter((guest) => guest.rsvp !== 'yes')],
  ];
}

export function stillHere(guests: readonly Guest[]): Guest[] {
  return guests.filter((guest) => guest.arrived && !guest.collected);
}

/** A child who has not arrived cannot have been collected. */
export function markArrived(plan: Plan, guestId: string, arrived: boolean): Plan {
  return patchRecord(plan, 'guests', guestId, { arrived, ...(!arrived && { collected: false }) });
}

/** A child who has been collected must have arrived. */
export function markCollected(plan: Plan, guestId: string, collected: boolean): Plan {
  return patchRecord(plan, 'guests', guestId, { collected, ...(collected && { arrived: true }) });
}

function named(guests: readonly Guest[]): string {
  if (guests.length > MOST_NAMED) return `${guests.length} children`;
  return listed(guests.map((guest) => guest.childName));
}

/** Every child with a dietary need who may be here, replied or not. */
export function mayNeedCare(guests: readonly Guest[]): Guest[] {
  return guests.filter((guest) => (guest.rsvp !== 'no' || guest.arrived) && hasDietaryNeed(guest));
}

/** Whose needs to check, in a step with a meal or the cake. */
export function dietaryLine(guests: readonly Guest[], step: RunStep): string | undefined {
  if (!needsDietaryCheck(step)) return undefined;
  const children = mayNeedCare(guests);
  return children.length > 0 ? `Check dietary needs for ${named(children)}.` : undefined;
}

/** Who is waiting to go home. Says nothing if the register was not used. */
export function collectionLine(guests: readonly Guest[]): string | undefined {
  if (!guests.some((guest) => guest.arrived)) return undefined;
  const waiting = stillHere(guests);
  if (waiting.length === 0) return 'Everyone who arrived has been collected.';
  return `${named(waiting)} ${waiting.length === 1 ? 'is' : 'are'} still to be collected.`;
}
