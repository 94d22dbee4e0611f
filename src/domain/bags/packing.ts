import { clashingNeeds } from '@/domain/dietary/match';
import { listHeadcount, withReply } from '@/domain/guests/headcount';
import { LIMITS } from '@/domain/limits';
import { patchParty, type Plan } from '@/domain/plan';
import type { BagItem } from '@/domain/records/bagItem';
import type { Guest } from '@/domain/records/guest';

import { bagCount } from './cost';

/** The items that hold something this child avoids. */
export function itemsToCheck(guest: Guest, items: readonly BagItem[]): BagItem[] {
  return items.filter((item) => clashingNeeds(guest, item).length > 0);
}

/** How many of the children who are coming, siblings included, have no bag. */
export function bagsShort(plan: Plan): number {
  return Math.max(0, listHeadcount(withReply(plan.guests, 'yes')) - bagCount(plan.party));
}

export function addMissingSpares(plan: Plan): Plan {
  const spareBags = Math.min(LIMITS.spareBags, plan.party.spareBags + bagsShort(plan));
  return patchParty(plan, { spareBags });
}
