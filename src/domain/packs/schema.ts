import * as v from 'valibot';

import {
  ALLERGENS,
  BAG_ROLES,
  EXCLUSIONS,
  HAZARDS,
  MOMENTS,
  SHOP_SECTIONS,
  VENUES,
} from './vocabulary';

// Tests hold the bundled content to these schemas. The app uses only their types, so nothing here
// may have a default or a transform.

const text = v.pipe(v.string(), v.nonEmpty());
const title = v.pipe(text, v.maxLength(44));
const slug = v.pipe(v.string(), v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/));
/** A Fluent Emoji file name without its ending, such as `1f996`. */
const art = v.pipe(v.string(), v.regex(/^[0-9a-f]{4,5}(-[0-9a-f]{4,5})*$/));
const count = v.pipe(v.number(), v.integer(), v.minValue(1));
const age = v.pipe(count, v.maxValue(16));
const steps = v.pipe(v.array(text), v.minLength(3));

/** What a thing holds, as it is usually sold. A list that would be empty is left out. */
const contents = {
  section: v.picklist(SHOP_SECTIONS),
  allergens: v.optional(v.array(v.picklist(ALLERGENS))),
  exclusions: v.optional(v.array(v.picklist(EXCLUSIONS))),
  hazards: v.optional(v.array(v.picklist(HAZARDS))),
};

export const supplySchema = v.strictObject({
  id: slug,
  name: title,
  /** `g`, `ml`, `m`, or a singular noun whose plural adds an s: `slice`, `sheet`, `piece`. */
  unit: text,
  /** Units in the pack that a shop sells. */
  packSize: count,
  /** Pence. */
  packCostMinor: count,
  /** Most homes have it, so it adds nothing to an idea's cost. */
  atHome: v.optional(v.literal(true)),
  /** Ideas take turns with it, so a party needs only the most that any one of them does. */
  reusable: v.optional(v.literal(true)),
  ...contents,
});

/** So many of a supply's units, for each child or for the whole party. */
const needSchema = v.strictObject({
  id: slug,
  qty: v.pipe(v.number(), v.minValue(0.01)),
  per: v.picklist(['child', 'party']),
});

const item = {
  /** Starts with the theme's id. Parties store it, so it never changes. */
  id: slug,
  title,
  body: text,
  ageMin: age,
  ageMax: age,
  art,
  subStyleId: v.optional(slug),
};

const madeItem = {
  ...item,
  supplies: v.array(needSchema),
  /** Hazards of the method, on top of those of its supplies. */
  hazards: contents.hazards,
  /** What the adult does about each hazard. */
  adultJob: v.optional(text),
};

const gameSchema = v.strictObject({
  ...madeItem,
  minutes: count,
  energy: v.picklist(['calm', 'lively']),
  /** `small` fits a living room, `large` needs a hall or a park, `outdoor` must be outside. */
  space: v.picklist(['small', 'large', 'outdoor']),
  steps,
  /** For a shy child or a big group. */
  tip: text,
});

const craftSchema = v.strictObject({
  ...madeItem,
  steps,
  /** The 15-minute version. */
  quick: text,
  mess: v.picklist(['low', 'medium', 'high']),
});

/** Supplies per child are one helping for a child of 7 to 9. */
const foodSchema = v.strictObject({
  ...madeItem,
  course: v.picklist(['savoury', 'sweet', 'drink']),
  /** That helping, in a unit whose plural adds an s: 2 and `biscuit`. */
  perChild: count,
  unit: text,
  steps: v.pipe(v.array(text), v.minLength(2)),
  /** How far ahead it can be made. */
  ahead: text,
  /** A free-from swap. */
  swap: text,
});

/** Supplies are per party, for a cake of `serves` party portions. */
const cakeSchema = v.strictObject({
  ...madeItem,
  level: v.picklist(['shop', 'easy', 'showstopper']),
  serves: count,
  flavours: v.pipe(v.array(text), v.minLength(2)),
  steps,
});

const costumeSchema = v.strictObject({
  ...madeItem,
  wearer: v.picklist(['child', 'guests', 'diy']),
});

const decorationSchema = v.strictObject({ ...madeItem, setupMinutes: count });
const decorations = v.array(decorationSchema);

const momentItemSchema = v.strictObject({ ...item, moment: v.picklist(MOMENTS) });

const fillerSchema = v.strictObject({
  ...item,
  /** Pence for one. A pack costs this times `packSize`. */
  estCostMinor: count,
  packSize: count,
  role: v.picklist(BAG_ROLES),
  appeal: v.pipe(count, v.maxValue(5)),
  plasticFree: v.boolean(),
  ...contents,
});

const bagIdeaSchema = v.strictObject({
  ...item,
  /** One gift handed over in place of a bag. */
  singleGift: v.optional(v.literal(true)),
  items: v.pipe(v.array(v.strictObject({ id: slug, qty: count })), v.nonEmpty()),
});

export const packSchema = v.strictObject({
  id: slug,
  /** Supplies that only this theme needs. */
  supplies: v.array(supplySchema),
  games: v.array(gameSchema),
  crafts: v.array(craftSchema),
  foods: v.array(foodSchema),
  cakes: v.array(cakeSchema),
  costumes: v.array(costumeSchema),
  decorations: v.strictObject({
    balloons: decorations,
    backdrops: decorations,
    centrepieces: decorations,
    entrance: decorations,
    table: decorations,
  }),
  music: v.strictObject({ genres: v.array(momentItemSchema), artists: v.array(momentItemSchema) }),
  shots: v.array(momentItemSchema),
  bagItems: v.array(fillerSchema),
  bagIdeas: v.array(bagIdeaSchema),
  venueTips: v.array(v.strictObject({ ...item, venue: v.picklist(VENUES) })),
  weatherTips: v.array(v.strictObject({ ...item, weather: v.picklist(['sun', 'rain']) })),
  bingoWords: v.array(
    v.strictObject({ word: v.pipe(text, v.maxLength(14)), art: v.optional(art) }),
  ),
  wordSearchWords: v.array(v.pipe(v.string(), v.regex(/^[A-Z]{3,12}$/))),
  /** `{name}` is the birthday child and `{age}` the age that they turn. */
  wording: v.strictObject({
    openings: v.array(text),
    thankYou: text,
    certificates: v.array(title),
  }),
  tasks: v.array(
    v.strictObject({
      id: slug,
      title: v.pipe(text, v.maxLength(60)),
      dueOffsetDays: v.pipe(v.number(), v.integer(), v.minValue(-42), v.maxValue(7)),
    }),
  ),
});

export type Supply = v.InferOutput<typeof supplySchema>;
export type Need = v.InferOutput<typeof needSchema>;
export type Game = v.InferOutput<typeof gameSchema>;
export type Craft = v.InferOutput<typeof craftSchema>;
export type Food = v.InferOutput<typeof foodSchema>;
export type Cake = v.InferOutput<typeof cakeSchema>;
export type Costume = v.InferOutput<typeof costumeSchema>;
export type Decoration = v.InferOutput<typeof decorationSchema>;
export type MomentItem = v.InferOutput<typeof momentItemSchema>;
export type Filler = v.InferOutput<typeof fillerSchema>;
export type BagIdea = v.InferOutput<typeof bagIdeaSchema>;
export type ContentItem = Pick<Game, keyof typeof item>;
export type PackFile = v.InferOutput<typeof packSchema>;

/** A theme's content, with every supply that it can name: the common ones and its own. */
export type Pack = Omit<PackFile, 'supplies'> & { supplies: ReadonlyMap<string, Supply> };
