import {
  type Allergen,
  type Diet,
  DIETARY_NEEDS,
  type DietaryNeed,
  type Exclusion,
} from '@/domain/packs/vocabulary';
import type { Guest } from '@/domain/records/guest';
import { listed } from '@/domain/words';

import { NEED_LABELS, NUTS } from './labels';

/** What is in a bag item, food, cake or craft. */
export type Contents = { allergens?: readonly Allergen[]; exclusions?: readonly Exclusion[] };

type Rule = { avoids: readonly (Allergen | Exclusion)[]; cause: string };

const FROM_ANIMALS = ['meat', 'pork', 'gelatine', 'insect'] as const;
const SHELLFISH = ['crustaceans', 'molluscs'] as const;

const DIET_RULES: Record<Diet, Rule> = {
  vegetarian: { avoids: [...FROM_ANIMALS, ...SHELLFISH, 'fish'], cause: 'Not vegetarian' },
  vegan: {
    avoids: [...FROM_ANIMALS, ...SHELLFISH, 'fish', 'milk', 'eggs', 'honey'],
    cause: 'Not vegan',
  },
  // Only the label can say whether meat or gelatine is halal or kosher.
  halal: { avoids: [...FROM_ANIMALS, 'alcohol'], cause: 'May not be halal' },
  kosher: { avoids: [...FROM_ANIMALS, ...SHELLFISH], cause: 'May not be kosher' },
};

function isDiet(need: DietaryNeed): need is Diet {
  return need in DIET_RULES;
}

function ruleFor(need: DietaryNeed): Rule {
  return isDiet(need) ? DIET_RULES[need] : { avoids: [need], cause: NEED_LABELS[need] };
}

/** The one rule that matches a guest to anything eaten or handled. It goes by the chips alone. */
export function clashingNeeds(guest: Pick<Guest, 'needs'>, contents: Contents): DietaryNeed[] {
  const held = [...(contents.allergens ?? []), ...(contents.exclusions ?? [])];
  return DIETARY_NEEDS.filter(
    (need) =>
      guest.needs.includes(need) && ruleFor(need).avoids.some((thing) => held.includes(thing)),
  );
}

type Eaters = readonly Pick<Guest, 'childName' | 'needs' | 'rsvp'>[];

/** What any guest who has not said no avoids, as if they were one eater. */
export function combinedNeeds(guests: Eaters): Pick<Guest, 'needs'> {
  return {
    needs: DIETARY_NEEDS.filter((need) =>
      guests.some(({ rsvp, needs }) => rsvp !== 'no' && needs.includes(need)),
    ),
  };
}

/** Who to check for, by cause, among all but the guests who said no. */
export function namesByCause(guests: Eaters, contents: Contents): Map<string, string> {
  const clashes = guests
    .filter((guest) => guest.rsvp !== 'no' && guest.needs.length > 0)
    .map((guest) => ({ name: guest.childName, needs: clashingNeeds(guest, contents) }));
  const namesFor = (need: DietaryNeed): string =>
    listed(clashes.filter(({ needs }) => needs.includes(need)).map(({ name }) => name));
  const nutsAgree = namesFor('peanuts') === namesFor('tree-nuts');

  return new Map(
    DIETARY_NEEDS.filter(namesFor).map((need) => {
      const cause = nutsAgree && NUTS.includes(need) ? 'Nuts' : ruleFor(need).cause;
      return [cause, namesFor(need)];
    }),
  );
}

/** One line a cause: "Gluten: check for Dev". */
export function dietaryWarnings(guests: Eaters, contents: Contents): string[] {
  return [...namesByCause(guests, contents)].map(
    ([cause, names]) => `${cause}: check for ${names}`,
  );
}
