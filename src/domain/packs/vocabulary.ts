/** The UK's 14 allergens. */
export const ALLERGENS = [
  'celery',
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'lupin',
  'milk',
  'molluscs',
  'mustard',
  'peanuts',
  'sesame',
  'soya',
  'sulphites',
  'tree-nuts',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

const DIETS = ['vegetarian', 'vegan', 'halal', 'kosher'] as const;
export type Diet = (typeof DIETS)[number];

/** Everything that a guest's chips can say. */
export const DIETARY_NEEDS = [...ALLERGENS, ...DIETS] as const;
export type DietaryNeed = (typeof DIETARY_NEEDS)[number];

/** What rules a supply out of a diet, beyond its allergens. `insect` is carmine or shellac. */
export const EXCLUSIONS = ['meat', 'pork', 'gelatine', 'honey', 'alcohol', 'insect'] as const;
export type Exclusion = (typeof EXCLUSIONS)[number];

export const HAZARDS = [
  /** Small parts, marbles and small balls: not up to age 3. */
  'small-parts',
  /** Popcorn, marshmallows, hard sweets, lollipops and whole seeds: not under 5. */
  'choking-food',
  /** Grapes, strawberries, cherry tomatoes and sausages: cut lengthways under 5. */
  'cut-lengthways',
  /** Never in a bag under 8, and burst pieces are binned at once. */
  'balloon',
  // The rest are an adult's job.
  'flame',
  'heat',
  'blade',
  'water',
] as const;
export type Hazard = (typeof HAZARDS)[number];

/** In the order of a walk round the shops. */
export const SHOP_SECTIONS = [
  'fruit-veg',
  'bakery',
  'chilled',
  'frozen',
  'cupboard',
  'baking',
  'snacks',
  'drinks',
  'party',
  'toys',
  'craft',
  'clothing',
  'household',
  'garden',
  'other',
] as const;
export type ShopSection = (typeof SHOP_SECTIONS)[number];

export const BAG_ROLES = ['bag', 'keepsake', 'activity', 'treat', 'extra'] as const;
export type BagRole = (typeof BAG_ROLES)[number];

/** The parts of the day, in order. */
export const MOMENTS = ['before', 'arrival', 'craft', 'games', 'food', 'cake', 'goodbye'] as const;
export type Moment = (typeof MOMENTS)[number];

export const VENUES = ['home', 'hall', 'outdoor'] as const;
export type Venue = (typeof VENUES)[number];
