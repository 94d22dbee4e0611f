import { isOvernight } from '@/domain/party/timing';
import type { Party } from '@/domain/records/party';

import { nightOf } from './hours';

export const READY_ROLES = ['decorate', 'lay-out', 'dress'] as const;

/** Everything that can happen between arrival and pickup, in order. A sheet has room for eight. */
const PARTY_ROLES = [
  'arrive',
  'craft',
  'game',
  'play',
  'meal',
  'cake',
  'calm',
  'film',
  'sleep',
  'breakfast',
  'bags',
] as const;
const PARTY_STEPS = 8;

/** What a step is for. `play` is a second game, or free time where the party has room for it. */
export type Role = (typeof READY_ROLES)[number] | (typeof PARTY_ROLES)[number] | 'pickup';

export function sourceOf(role: Role): string {
  return `step:${role}`;
}

/** The most that arrival, craft, a game, dinner and cake fill without dragging. */
const FULL_EVENING_MINUTES = 180;
const LONGEST_BREAKFAST_MINUTES = 120;

/** The roles that a sheet can do without, the least missed first. */
function spareRoles(party: Party): Role[] {
  if (!isOvernight(party)) {
    return ['film', 'sleep', 'breakfast', 'calm', 'play', 'bags', 'cake', 'game'];
  }
  const { bedtime, waking, filmMin } = nightOf(party);
  const lastToGo: Role[] = ['game', 'film', 'breakfast', 'sleep'];
  if (party.durationMin - waking > LONGEST_BREAKFAST_MINUTES) {
    return ['calm', 'cake', 'play', 'bags', ...lastToGo];
  }
  return bedtime - filmMin > FULL_EVENING_MINUTES
    ? ['calm', 'bags', 'cake', 'play', ...lastToGo]
    : ['calm', 'bags', 'play', 'cake', ...lastToGo];
}

/** The party's eight steps. One that the parent edited stays, in place of the least missed. */
export function partyRoles(party: Party, isKept: (role: Role) => boolean): Role[] {
  const leftOut = spareRoles(party)
    .filter((role) => !isKept(role))
    .slice(0, PARTY_ROLES.length - PARTY_STEPS);
  return PARTY_ROLES.filter((role) => !leftOut.includes(role));
}

/** For a meal served during the craft, so that the lively games still come before food. */
export function withCraftBeforeMeal(roles: readonly Role[]): Role[] {
  return roles
    .filter((role) => role !== 'craft')
    .flatMap((role): Role[] => (role === 'meal' ? ['craft', 'meal'] : [role]));
}
