import { clashingNeeds, combinedNeeds } from '@/domain/dietary/match';
import { forParty, isAgeHazard } from '@/domain/ideas/suitability';
import { sortedBy } from '@/domain/lists';
import { fromPence } from '@/domain/money/currencies';
import type { Filler, Pack } from '@/domain/packs/schema';
import { youngestAge } from '@/domain/party/ages';
import { patchParty, type Plan } from '@/domain/plan';
import type { BagBasis, BagItem } from '@/domain/records/bagItem';
import { generatedFrom } from '@/domain/regenerate';
import { markOf } from '@/domain/shopping/marks';

import { bagEstimate } from './cost';

/** The source, and the id, of the item made from a filler. */
export function sourceOf(filler: Filler): string {
  return `bag:${filler.id}`;
}

export function fillerOf(pack: Pack, item: BagItem): Filler | undefined {
  return pack.bagItems.find((filler) => sourceOf(filler) === item.source);
}

/** Spare bags are left out, so that adding one does not change what is in the others. */
export function basisOf(plan: Plan): BagBasis {
  const { party } = plan;
  return {
    theme: [party.themeId, party.subStyleId].join(),
    ages: [party.childAge, youngestAge(party)].join(),
    funds: [party.guestCount, party.currency, bagEstimate(plan)].join(),
    needs: combinedNeeds(plan.guests).needs.join(),
  };
}

export function itemFrom(plan: Plan, filler: Filler, qtyPerBag = 1): BagItem {
  const { packSize, role, art, section, allergens, exclusions, hazards } = filler;
  return {
    ...generatedFrom(plan.party, sourceOf(filler)),
    name: filler.title,
    qtyPerBag,
    unitCostMinor: fromPence(filler.estCostMinor, plan.party.currency),
    estimatePence: filler.estCostMinor,
    ...{ packSize, role, art, section, allergens, exclusions, hazards },
    plannedFor: basisOf(plan),
  };
}

export function holds(items: readonly BagItem[], id: string): boolean {
  return items.some((item) => item.id === id);
}

export function isGot(plan: Plan, item: BagItem): boolean {
  const mark = markOf(plan, item.id);
  return Boolean(mark?.boughtQty || mark?.atHome);
}

/** What the parent added, edited or has already got. The app never takes these out. */
export function keptItems(plan: Plan): BagItem[] {
  return plan.bagItems.filter((item) => !item.generated || item.userEdited || isGot(plan, item));
}

/** What the app may pick by itself: for this age and style, no hazard or clash, never deleted. */
export function pickableFillers({ party, guests }: Plan, pack: Pack): Filler[] {
  const eaters = combinedNeeds(guests);
  return forParty(party, pack.bagItems).filter(
    (filler) =>
      !isAgeHazard(pack, party, filler) &&
      clashingNeeds(eaters, filler).length === 0 &&
      !party.dismissed.includes(sourceOf(filler)),
  );
}

/** The pack's items for this age and style that are not in the bag, with any hazards last. */
export function itemsOnOffer(plan: Plan, pack: Pack): BagItem[] {
  const { party } = plan;
  return sortedBy(forParty(party, pack.bagItems), (filler) =>
    Number(isAgeHazard(pack, party, filler)),
  )
    .map((filler) => itemFrom(plan, filler))
    .filter(({ id }) => !holds(plan.bagItems, id));
}

/** What an item can be swapped for: others of its role or, failing those, any other filler. */
export function swapsFor(plan: Plan, pack: Pack, item: BagItem): BagItem[] {
  const offered = itemsOnOffer(plan, pack).map((other) => ({
    ...other,
    qtyPerBag: item.qtyPerBag,
  }));
  const alike = offered.filter(({ role }) => role === item.role);
  return alike.length > 0 || item.role === 'bag'
    ? alike
    : offered.filter(({ role }) => role !== 'bag');
}

/** Makes these the bag's contents, the bag itself first. None of them counts as deleted any more. */
export function withContents(plan: Plan, items: readonly BagItem[]): Plan {
  const plannedFor = basisOf(plan);
  const dismissed = plan.party.dismissed.filter((source) => !holds(items, source));
  return {
    ...(dismissed.length < plan.party.dismissed.length ? patchParty(plan, { dismissed }) : plan),
    bagItems: sortedBy(items, ({ role }) => Number(role !== 'bag')).map((item) => ({
      ...item,
      plannedFor,
    })),
  };
}

/** Takes a fitted or ready-made bag in place of the app's items. A kept bag is not doubled. */
export function adoptBag(plan: Plan, items: readonly BagItem[]): Plan {
  const kept = keptItems(plan);
  const hasBag = kept.some(({ role }) => role === 'bag');
  const fresh = items.filter(({ id, role }) => !holds(kept, id) && !(hasBag && role === 'bag'));
  return withContents(
    plan,
    [...fresh, ...kept].map((item) => ({ ...item, adopted: true })),
  );
}
