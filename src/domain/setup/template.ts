import { NEW_DATE_TASK } from '@/domain/checklist/newDate';
import { reflectionOf } from '@/domain/keepsakes/reflection';
import { LIMITS } from '@/domain/limits';
import type { MoneyStyle } from '@/domain/money/format';
import type { Pack } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';
import type { Guest } from '@/domain/records/guest';
import type { Party } from '@/domain/records/party';
import type { Supplier } from '@/domain/records/supplier';

import { type SetupDraft, setupOf } from './draft';
import { changeParty } from './replan';

function aYearOlder(age: number): number {
  return Math.min(age + 1, LIMITS.age);
}

/** Setup as it was for an earlier party, with everyone a year older and the date still to choose. */
export function setupFromTemplate(party: Party, style: MoneyStyle): SetupDraft {
  const childAge = aYearOlder(party.childAge);
  const youngestAge = party.youngestAge && aYearOlder(party.youngestAge);
  return { ...setupOf({ ...party, childAge, youngestAge }, style), date: '' };
}

function uninvited({ id, partyId, childName, contactNote, dietary, needs }: Guest): Guest {
  return {
    ...{ id, partyId, childName, contactNote, dietary, needs },
    rsvp: 'pending',
    siblings: 0,
    giftNote: '',
    thankYouSent: false,
  };
}

function unbooked(supplier: Supplier): Supplier {
  return {
    ...supplier,
    status: 'enquired',
    depositMinor: 0,
    depositPaid: false,
    checklist: supplier.checklist.map((line) => ({ ...line, done: false })),
  };
}

/**
 * Plans a new party from an earlier one: what was decided carries over, and what happened does not.
 * `pack` is the new party's. Its amounts must be in the earlier party's currency.
 */
export function planFromTemplate(earlier: Plan, party: Party, pack: Pack): Plan {
  const { currency, dismissed, spareBags, backupVenue, budgetTotal, venueType } = earlier.party;
  const moved = <Item>(records: readonly Item[]): Item[] =>
    records.map((record) => ({ ...record, partyId: party.id }));

  const copy: Plan = {
    party: {
      ...party,
      ...{ currency, dismissed, spareBags, backupVenue, budgetTotal, venueType },
      lastTimeNote: reflectionOf(earlier).changeNext,
    },
    tasks: moved(earlier.tasks)
      .filter(({ id }) => id !== NEW_DATE_TASK)
      .map((task) => ({ ...task, done: false, caughtUpFor: undefined })),
    runSteps: moved(earlier.runSteps),
    guests: moved(earlier.guests).map(uninvited),
    categories: moved(earlier.categories),
    // Unless it is adopted, a bag is suggested afresh for the new age.
    bagItems: moved(earlier.bagItems).map((item) => ({ ...item, adopted: true })),
    foodLines: moved(earlier.foodLines),
    suppliers: moved(earlier.suppliers).map(unbooked),
    selections: moved(earlier.selections)
      .filter(({ chosen }) => chosen)
      .map((selection) => ({ ...selection, done: false })),
    expenses: [],
    shoppingMarks: [],
    photos: [],
    reflections: [],
    liveDays: [],
    scoreboards: [],
  };
  // Made as a change, so that the estimates move only for a new budget or venue.
  return changeParty(copy, pack, { budgetTotal: party.budgetTotal, venueType: party.venueType });
}
