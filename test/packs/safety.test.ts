import { expect, test } from 'vitest';

import type { ContentItem, Filler, Supply } from '@/domain/packs/schema';
import type { Hazard } from '@/domain/packs/vocabulary';

import {
  everyPack,
  faultIf,
  hazardsOf,
  type MadeIdea,
  madeIdeasOf,
  passagesIn,
  passagesMatching,
  readCommonSupplies,
  type TestPack,
} from './walk';
import {
  BRANDS,
  CALLED_SAFE,
  FORBIDDEN,
  HAZARD_WORDS,
  isMakeBelieve,
  NUTS,
  wordUsed,
} from './watchWords';

const AGE_LIMITS: [Hazard, number][] = [
  ['small-parts', 4],
  ['choking-food', 5],
];
const EATEN: Hazard[] = ['choking-food', 'cut-lengthways'];
const JUDGED_BY_AGE: Hazard[] = ['small-parts', 'balloon', ...EATEN];
const ADULT_JOBS: Hazard[] = ['flame', 'heat', 'blade', 'water'];

function handledItemsOf(pack: TestPack) {
  return [...madeIdeasOf(pack), ...pack.bagItems];
}

function withHazard(pack: TestPack, hazard: Hazard) {
  return handledItemsOf(pack).filter((item) => hazardsOf(pack, item).includes(hazard));
}

function methodOf(item: ContentItem & { steps?: string[]; quick?: string }) {
  return [item.title, item.body, ...(item.steps ?? []), item.quick ?? ''].join('. ');
}

/** A bag item has no `adultJob`, so its body says what the adult does. */
function adviceOf(item: MadeIdea | Filler) {
  return 'role' in item ? item.body : (item.adultJob ?? '');
}

function passagesUsing(value: unknown, pattern: RegExp) {
  return passagesIn(value).flatMap(({ where, text }) => {
    const word = wordUsed(pattern, text);
    return faultIf(word, `${where} uses "${word}"`);
  });
}

function untaggedSupplyFaults({ id, name, hazards }: Supply) {
  return JUDGED_BY_AGE.flatMap((hazard) =>
    faultIf(
      wordUsed(HAZARD_WORDS[hazard], name) && !hazards?.includes(hazard),
      `the supply ${id} (${name}) needs the hazard ${hazard}`,
    ),
  );
}

function untaggedItemFaults(pack: TestPack, item: MadeIdea | Filler) {
  const method = methodOf(item);
  const isFood = 'course' in item || 'level' in item || ('role' in item && item.role === 'treat');
  const tagged = hazardsOf(pack, item);
  return JUDGED_BY_AGE.filter((hazard) => !tagged.includes(hazard)).flatMap((hazard) => {
    if (!isFood && EATEN.includes(hazard) && isMakeBelieve(HAZARD_WORDS[hazard], method)) return [];
    const word = wordUsed(HAZARD_WORDS[hazard], method);
    return faultIf(word, `${item.id} uses "${word}" without the hazard ${hazard}`);
  });
}

function nutAllergenFaults({ id, allergens = [] }: Supply | Filler) {
  return faultIf(
    allergens.includes('peanuts') || allergens.includes('tree-nuts'),
    `${id} holds peanuts or tree nuts`,
  );
}

test('the common supplies are tagged, and hold nothing forbidden', () => {
  const supplies = readCommonSupplies();
  expect([
    ...supplies.flatMap(untaggedSupplyFaults),
    ...supplies.flatMap(nutAllergenFaults),
    ...[FORBIDDEN, NUTS].flatMap((pattern) => passagesUsing(supplies, pattern)),
    ...[BRANDS, CALLED_SAFE].flatMap((pattern) => passagesMatching(supplies, pattern)),
  ]).toEqual([]);
});

everyPack('keeps choking hazards from the youngest', (pack) =>
  AGE_LIMITS.flatMap(([hazard, least]) =>
    withHazard(pack, hazard).flatMap(({ id, ageMin }) =>
      faultIf(ageMin < least, `${id} has ageMin ${ageMin}, but ${hazard} needs ${least}`),
    ),
  ),
);

everyPack('puts no balloon in a bag under 8', (pack) =>
  withHazard(pack, 'balloon').flatMap((item) =>
    faultIf('role' in item && item.ageMin < 8, `${item.id} has ageMin ${item.ageMin}`),
  ),
);

everyPack('says to bin burst balloons', (pack) =>
  withHazard(pack, 'balloon').flatMap((item) => {
    const says = [/\bbin(s|ned)?\b/i, /\b(bursts?|popped)\b/i].every((word) =>
      word.test(adviceOf(item)),
    );
    return faultIf(!('role' in item) && !says, `${item.id}: adultJob must say to bin burst pieces`);
  }),
);

everyPack('says to cut round food lengthways under 5', (pack) =>
  withHazard(pack, 'cut-lengthways').flatMap((item) =>
    faultIf(
      item.ageMin < 5 && !/lengthways/i.test(adviceOf(item)),
      `${item.id} has ageMin ${item.ageMin}, so adultJob must say "lengthways"`,
    ),
  ),
);

everyPack("names the adult's job for flame, heat, blades and water", (pack) =>
  ADULT_JOBS.flatMap((hazard) =>
    withHazard(pack, hazard).flatMap((item) =>
      'role' in item
        ? faultIf(!/adult|grown-up|parent/i.test(item.body), `${item.id}: body names no adult`)
        : faultIf(!item.adultJob, `${item.id} has ${hazard} and no adultJob`),
    ),
  ),
);

everyPack('tags every hazard that its words give away', (pack) => [
  ...pack.supplies.flatMap(untaggedSupplyFaults),
  ...handledItemsOf(pack).flatMap((item) => untaggedItemFaults(pack, item)),
  ...madeIdeasOf(pack).flatMap((idea) =>
    ADULT_JOBS.flatMap((hazard) => {
      const word = wordUsed(HAZARD_WORDS[hazard], methodOf(idea));
      return faultIf(word && !idea.adultJob, `${idea.id} uses "${word}" without an adultJob`);
    }),
  ),
]);

everyPack('tips and bag ideas suggest no choking hazard for the youngest', (pack) =>
  [...pack.venueTips, ...pack.weatherTips, ...pack.bagIdeas].flatMap((item) =>
    AGE_LIMITS.flatMap(([hazard, least]) => {
      const word = wordUsed(HAZARD_WORDS[hazard], methodOf(item));
      return faultIf(word && item.ageMin < least, `${item.id} uses "${word}" at ${item.ageMin}`);
    }),
  ),
);

everyPack('uses no button batteries, LED tea lights, magnets or water beads', (pack) =>
  // A word on a puzzle sheet puts nothing in a child's hand.
  passagesUsing({ ...pack, bingoWords: [], wordSearchWords: [] }, FORBIDDEN),
);

everyPack('uses no peanuts or tree nuts', ({ supplies, foods, cakes, bagItems }) => [
  ...[...supplies, ...bagItems].flatMap(nutAllergenFaults),
  ...passagesUsing([supplies, foods, cakes, bagItems.filter(({ role }) => role === 'treat')], NUTS),
]);

everyPack('calls nothing safe', (pack) => passagesMatching(pack, CALLED_SAFE));

everyPack('names no brand or licensed character, musicians aside', (pack) =>
  passagesMatching({ ...pack, music: pack.music.genres }, BRANDS),
);

test.each([
  ['Top each cup with marshmallows.', HAZARD_WORDS['choking-food'], 'marshmallows'],
  ['No oven needed: stir in the popcorn.', HAZARD_WORDS['choking-food'], 'popcorn'],
  ['If there is no jam, use marshmallows.', HAZARD_WORDS['choking-food'], 'marshmallows'],
  ['Serve puffs instead of popcorn.', HAZARD_WORDS['choking-food'], undefined],
  ['Tape it to a lollipop stick.', HAZARD_WORDS['choking-food'], undefined],
  ['Roll a marble through the paint.', HAZARD_WORDS['small-parts'], 'marble'],
  ['Marble the icing on a marble cake.', HAZARD_WORDS['small-parts'], undefined],
  ['Add a grape for the nose.', HAZARD_WORDS['cut-lengthways'], 'grape'],
  ['Mix grape juice and grapefruit.', HAZARD_WORDS['cut-lengthways'], undefined],
  ['Pass it on, wearing oven gloves.', HAZARD_WORDS.heat, undefined],
  ['Drop in an LED tea light.', FORBIDDEN, 'LED tea light'],
  ['Use a torch, never LED tea lights.', FORBIDDEN, undefined],
  ['Fold in the ground almonds.', NUTS, 'almonds'],
  ['Dust nut-free doughnuts with coconut.', NUTS, undefined],
])('the word check reads "%s"', (text, pattern, word) => {
  expect(wordUsed(pattern, text)).toBe(word);
});
