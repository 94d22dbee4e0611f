import type { Food } from '@/domain/packs/schema';
import { youngestAge } from '@/domain/party/ages';
import { isOvernight } from '@/domain/party/timing';
import type { Party } from '@/domain/records/party';

export type Staple = {
  name: string;
  art: string;
  /** What one unit is, or how to serve it. */
  serving: string;
  /** The amount for a child of 7 to 9, or for an adult. */
  each: number;
  unit: string;
  /** How many of each supply's units go into one of the line's. */
  supplies: Record<string, number>;
  meal: 'party' | 'breakfast' | 'adults';
  suits?: (party: Party) => boolean;
};

const SANDWICH = { bread: 1, butter: 5, cheddar: 15 };
const hasToddlers = (party: Party): boolean => youngestAge(party) <= 3;

/** The plain menu that every party starts with. The keys are stored, so never change. */
export const STAPLES: Record<string, Staple> = {
  sandwiches: {
    name: 'Sandwiches',
    art: '1f96a',
    serving: 'Each is one slice of bread, folded over cheese.',
    each: 2,
    unit: 'sandwich',
    supplies: SANDWICH,
    meal: 'party',
  },
  pizza: {
    name: 'Pizza',
    art: '1f355',
    serving: 'A slice is an eighth of a pizza.',
    each: 1,
    unit: 'slice',
    supplies: { pizza: 1 },
    meal: 'party',
  },
  crisps: {
    name: 'Crisps',
    art: '1f954',
    serving: 'A handful is about 15 g.',
    each: 15,
    unit: 'g',
    supplies: { crisps: 1 },
    meal: 'party',
    suits: (party) => !hasToddlers(party),
  },
  breadsticks: {
    name: 'Breadsticks',
    art: '1f956',
    serving: 'Easier than crisps for the youngest children.',
    each: 2,
    unit: 'stick',
    supplies: { breadsticks: 1 },
    meal: 'party',
    suits: hasToddlers,
  },
  vegetables: {
    name: 'Cucumber sticks',
    art: '1f952',
    serving: 'Cut into thin sticks. Four weigh about 40 g.',
    each: 40,
    unit: 'g',
    supplies: { cucumber: 1 },
    meal: 'party',
  },
  fruit: {
    name: 'Satsumas',
    art: '1f34a',
    serving: 'Peeled and split into segments, with any pips out.',
    each: 0.5,
    unit: 'satsuma',
    supplies: { satsumas: 1 },
    meal: 'party',
  },
  biscuits: {
    name: 'Biscuits',
    art: '1f36a',
    serving: 'Keep them back until the savoury food has gone.',
    each: 2,
    unit: 'biscuit',
    supplies: { 'plain-biscuits': 1 },
    meal: 'party',
  },
  squash: {
    name: 'Squash',
    art: '1f964',
    serving: 'A cup is about 180 ml, once diluted.',
    each: 2,
    unit: 'cup',
    supplies: { squash: 30 },
    meal: 'party',
  },
  cereal: {
    name: 'Cereal and milk',
    art: '1f963',
    serving: 'A bowl is 30 g of cereal and 125 ml of milk.',
    each: 1,
    unit: 'bowl',
    supplies: { cereal: 30, milk: 125 },
    meal: 'breakfast',
  },
  croissants: {
    name: 'Croissants and jam',
    art: '1f950',
    serving: 'Warmed, with a spoonful of jam each.',
    each: 1,
    unit: 'croissant',
    supplies: { croissants: 1, jam: 15 },
    meal: 'breakfast',
  },
  juice: {
    name: 'Orange juice',
    art: '1f9c3',
    serving: 'A cup is 150 ml.',
    each: 1,
    unit: 'cup',
    supplies: { 'orange-juice': 150 },
    meal: 'breakfast',
  },
  'adult-food': {
    name: 'Sausage rolls for adults',
    art: '1f95f',
    serving: 'Party size, easy to eat standing up.',
    each: 2,
    unit: 'roll',
    supplies: { 'sausage-rolls': 1 },
    meal: 'adults',
  },
  'adult-drinks': {
    name: 'Tea for adults',
    art: '2615',
    serving: "With milk. Keep hot drinks out of children's reach.",
    each: 1.5,
    unit: 'cup',
    supplies: { 'tea-bags': 1, milk: 30 },
    meal: 'adults',
    suits: ({ venueType }) => venueType !== 'outdoor',
  },
  'adult-cold-drinks': {
    name: 'Juice for adults',
    art: '1f9c3',
    serving: 'Apple juice with as much water, kept in the cool box.',
    each: 1.5,
    unit: 'cup',
    supplies: { 'apple-juice': 90 },
    meal: 'adults',
    suits: ({ venueType }) => venueType === 'outdoor',
  },
};

export function staplesFor(party: Party): [key: string, staple: Staple][] {
  const served = { party: true, breakfast: isOvernight(party), adults: party.adults > 0 };
  return Object.entries(STAPLES).filter(
    ([, { meal, suits }]) => served[meal] && (suits?.(party) ?? true),
  );
}

const BREADS = ['bread', 'bread-rolls', 'hot-dog-rolls', 'wraps'];

/** The key of the staple whose place a chosen idea takes. A helping of bread makes it a sandwich. */
export function stapleReplacedBy({ course, supplies }: Food): string | undefined {
  if (course !== 'savoury') return course === 'sweet' ? 'biscuits' : undefined;
  return supplies.some(
    ({ id, qty }) => (BREADS.includes(id) && qty >= 1) || id.endsWith('baguette'),
  )
    ? 'sandwiches'
    : 'pizza';
}
