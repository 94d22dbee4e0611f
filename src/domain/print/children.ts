import { attending, mayCome } from '@/domain/guests/presence';
import type { Plan } from '@/domain/plan';
import type { Guest } from '@/domain/records/guest';

import { timesOver } from './counting';

/** A child with no name gets a line to write it on. */
export type Child = { id: string; name?: string };

export function invitedGuests({ guests }: Plan): Guest[] {
  return guests.filter(mayCome);
}

export function attendingGuests({ guests }: Plan): Guest[] {
  return attending(guests);
}

export function birthdayChild({ party }: Plan): Child {
  return { id: party.id, name: party.childName };
}

export function withSiblings(guests: readonly Guest[]): Child[] {
  return guests.flatMap(({ id, childName, siblings }) => [
    { id, name: childName },
    ...timesOver(siblings, (sibling) => ({ id: `${id}/${sibling}` })),
  ]);
}

/** Adds spares until there are at least this many. */
export function toppedUp(children: Child[], count: number): Child[] {
  return [
    ...children,
    ...timesOver(count - children.length, (spare) => ({ id: `spare/${spare}` })),
  ];
}
