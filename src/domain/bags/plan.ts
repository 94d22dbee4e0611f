import { sortedBy } from '@/domain/lists';
import type { Pack } from '@/domain/packs/schema';
import { patchParty, type Plan } from '@/domain/plan';
import type { BagItem } from '@/domain/records/bagItem';

import { bagFunds, fittedBag } from './fit';
import {
  basisOf,
  fillerOf,
  holds,
  isGot,
  itemFrom,
  keptItems,
  pickableFillers,
  sourceOf,
  withContents,
} from './items';

function hasDeletions({ party }: Plan, pack: Pack): boolean {
  return pack.bagItems.some((filler) => party.dismissed.includes(sourceOf(filler)));
}

/** Whether the parent has decided what the bag holds, so that it no longer follows the money. */
export function isSettled(plan: Plan, pack: Pack): boolean {
  return plan.bagItems.some(({ adopted }) => adopted) || hasDeletions(plan, pack);
}

/** Whether the bags exist. Taking an item off the list would then take away only its warning. */
function isMadeUp(plan: Plan): boolean {
  return (
    plan.guests.some(({ bagPacked, arrived }) => bagPacked || arrived) ||
    plan.bagItems.every((item) => isGot(plan, item))
  );
}

function suggestBag(plan: Plan, pack: Pack): Plan {
  const items = fittedBag(plan, pack, bagFunds(plan));
  return withContents(
    plan,
    items.map((item) => ({ ...item, adopted: undefined })),
  );
}

/** Changes each of the app's items that no longer suits the children for the nearest that does. */
function suitedToAges(plan: Plan, pack: Pack): BagItem[] {
  const kept = keptItems(plan);
  const pickable = pickableFillers(plan, pack);
  const unused = new Set(pickable.filter((filler) => !holds(plan.bagItems, sourceOf(filler))));
  // What the parent settled on despite a guest's need stays, with its warning.
  const rightAge = pickableFillers({ ...plan, guests: [] }, pack);

  return plan.bagItems.flatMap((item) => {
    const old = fillerOf(pack, item);
    if (!old || rightAge.includes(old) || kept.includes(item)) return [item];
    const [nearest] = sortedBy(
      [...unused].filter(
        ({ role, plasticFree }) => role === old.role && (plasticFree || !old.plasticFree),
      ),
      ({ estCostMinor }) => Math.abs(estCostMinor - old.estCostMinor),
    );
    if (!nearest) return [];
    unused.delete(nearest);
    return [{ ...itemFrom(plan, nearest, item.qtyPerBag), adopted: item.adopted }];
  });
}

/** Gives the party a bag, or brings it into line. Returns the same plan when nothing is to do. */
export function planBags(plan: Plan, pack: Pack): Plan {
  if (plan.bagItems.length === 0) return hasDeletions(plan, pack) ? plan : suggestBag(plan, pack);

  const now = basisOf(plan);
  const before = plan.bagItems.find(({ plannedFor }) => plannedFor)?.plannedFor ?? now;
  if (before.theme !== now.theme) return suggestBag(plan, pack);
  if (isMadeUp(plan)) return plan;
  const sameNeeds = (before.needs ?? '') === now.needs;
  if (sameNeeds && before.ages === now.ages && before.funds === now.funds) return plan;
  if (!isSettled(plan, pack)) return suggestBag(plan, pack);
  if (before.ages === now.ages) return withContents(plan, plan.bagItems);

  const suited = suitedToAges(plan, pack);
  return suited.some(({ role }) => role !== 'bag')
    ? withContents(plan, suited)
    : suggestBag(plan, pack);
}

/** Forgets what the parent deleted, fitted or took, and suggests a bag round their own items. */
export function suggestAfresh(plan: Plan, pack: Pack): Plan {
  const sources = pack.bagItems.map(sourceOf);
  const dismissed = plan.party.dismissed.filter((source) => !sources.includes(source));
  return suggestBag(patchParty(plan, { dismissed }), pack);
}
