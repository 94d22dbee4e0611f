import { mayCome } from '@/domain/guests/presence';
import {
  type Allergen,
  type Diet,
  DIETARY_NEEDS,
  type DietaryNeed,
  type Exclusion,
} from '@/domain/packs/vocabulary';
import type { Guest } from '@/domain/records/guest';
import { remembered } from '@/domain/remembered';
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

/** The one rule that matches needs to anything eaten or handled. */
function needsBrokenBy({ allergens = [], exclusions = [] }: Contents): DietaryNeed[] {
  const held = [...allergens, ...exclusions];
  if (held.length === 0) return [];
  return DIETARY_NEEDS.filter((need) => ruleFor(need).avoids.some((thing) => held.includes(thing)));
}

/** Goes by the guest's chips alone. */
export function clashingNeeds(guest: Pick<Guest, 'needs'>, contents: Contents): DietaryNeed[] {
  return needsBrokenBy(contents).filter((need) => guest.needs.includes(need));
}

type Eaters = readonly Pick<Guest, 'childName' | 'needs' | 'rsvp' | 'arrived'>[];

/** The names under each need, among the guests who may come. */
const namesByNeed = remembered((guests: Eaters): Map<DietaryNeed, string> => {
  const coming = guests.filter((guest) => mayCome(guest) && guest.needs.length > 0);
  return new Map(
    DIETARY_NEEDS.flatMap((need) => {
      const children = coming.filter(({ needs }) => needs.includes(need));
      return children.length > 0
        ? [[need, listed(children.map(({ childName }) => childName))]]
        : [];
    }),
  );
});

/** What any guest who may come avoids, as if they were one eater. */
export function combinedNeeds(guests: Eaters): Pick<Guest, 'needs'> {
  return { needs: [...namesByNeed(guests).keys()] };
}

/** Who to check for, by cause, among the guests who may come. */
export function namesByCause(guests: Eaters, contents: Contents): Map<string, string> {
  const broken = needsBrokenBy(contents);
  const clashes = new Map([...namesByNeed(guests)].filter(([need]) => broken.includes(need)));
  const nutsAgree = clashes.get('peanuts') === clashes.get('tree-nuts');

  return new Map(
    [...clashes].map(([need, names]) => [
      nutsAgree && NUTS.includes(need) ? 'Nuts' : ruleFor(need).cause,
      names,
    ]),
  );
}

/** One line a cause: "Gluten: check for Dev". */
export function dietaryWarnings(guests: Eaters, contents: Contents): string[] {
  return [...namesByCause(guests, contents)].map(
    ([cause, names]) => `${cause}: check for ${names}`,
  );
}
