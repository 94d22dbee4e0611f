import { itemsToCheck } from '@/domain/bags/packing';
import { byName, childrenToCheck, withReply } from '@/domain/guests/headcount';
import { patchRecord, type Plan } from '@/domain/plan';
import type { Guest } from '@/domain/records/guest';
import type { RunStep } from '@/domain/records/runStep';
import { sourceOf } from '@/domain/runSheet/layout';
import { needsDietaryCheck, stageOf } from '@/domain/runSheet/steps';
import { listed } from '@/domain/words';

const MOST_NAMED = 4;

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

/** Whose needs to check, in a step with a meal or the cake. */
export function dietaryLine(guests: readonly Guest[], step: RunStep): string | undefined {
  if (!needsDietaryCheck(step)) return undefined;
  const children = childrenToCheck(guests);
  return children.length > 0 ? `Check dietary needs for ${named(children)}.` : undefined;
}

/** Whose bag holds something that they avoid, in the steps where bags are handed out. */
export function bagLine({ guests, bagItems }: Plan, step: RunStep): string | undefined {
  if (step.source !== sourceOf('bags') && stageOf(step) !== 'pickup') return undefined;
  const children = childrenToCheck(guests).filter(
    (guest) => itemsToCheck(guest, bagItems).length > 0,
  );
  const items = new Set(
    children.flatMap((guest) => itemsToCheck(guest, bagItems).map(({ name }) => name)),
  );
  return children.length > 0
    ? `Check the bag for ${named(children)}: ${listed([...items])}.`
    : undefined;
}

/** Who is waiting to go home. Says nothing if the register was not used. */
export function collectionLine(guests: readonly Guest[]): string | undefined {
  if (!guests.some((guest) => guest.arrived)) return undefined;
  const waiting = stillHere(guests);
  if (waiting.length === 0) return 'Everyone who arrived has been collected.';
  return `${named(waiting)} ${waiting.length === 1 ? 'is' : 'are'} still to be collected.`;
}
