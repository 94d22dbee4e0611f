import { countOf } from '@/domain/lists';
import { themeOf } from '@/domain/packs/catalogue';
import type { ContentItem } from '@/domain/packs/schema';
import { VENUES } from '@/domain/packs/vocabulary';
import { suitsAge } from '@/domain/party/ages';

import { bagCostOf, bagItemOf, decorationsOf, everyPack, faultIf, suppliesOf } from './walk';

const AGES = Array.from({ length: 16 }, (_, index) => index + 1);
const CHEAP_BAG_MINOR = 150;

function atLeast(least: number, what: string, found: unknown[]) {
  return faultIf(found.length < least, `needs ${least} ${what}, has ${found.length}`);
}

function withoutStyles(items: ContentItem[]) {
  return items.filter(({ subStyleId }) => !subStyleId);
}

function inAll(least: number, what: string, items: ContentItem[]) {
  return atLeast(least, `${what} with no subStyleId`, withoutStyles(items));
}

function atEveryAge(least: number, what: string, items: ContentItem[]) {
  const short = AGES.filter(
    (age) => countOf(withoutStyles(items), (item) => suitsAge(item, age)) < least,
  );
  return faultIf(short.length, `needs ${least} ${what} at ages ${short.join(', ')}`);
}

function having<Item, Field extends keyof Item>(items: Item[], field: Field, value: Item[Field]) {
  return items.filter((item) => item[field] === value);
}

everyPack('has enough games', (pack) => {
  const small = having(pack.games, 'space', 'small');
  const free = small.filter((game) => suppliesOf(pack, game).every(({ atHome }) => atHome));
  return [
    ...inAll(12, 'games', pack.games),
    ...atEveryAge(4, 'small-space games', small),
    ...atEveryAge(1, 'calm small-space game', having(small, 'energy', 'calm')),
    ...atEveryAge(2, 'small-space games with only atHome supplies', free),
  ];
});

everyPack('has enough crafts', ({ crafts }) => [
  ...inAll(3, 'crafts', crafts),
  ...atEveryAge(2, 'crafts', crafts),
]);

everyPack("leads with the catalogue's craft, for every age", ({ id, crafts: [first] }) => {
  if (!first) return ['has no craft'];
  const { craftName } = themeOf({ themeId: id });
  return [
    ...faultIf(first.title !== craftName, `${first.id} must be titled ${craftName}`),
    ...faultIf(first.ageMin !== 1 || first.ageMax !== 16, `${first.id} must be for ages 1-16`),
    ...faultIf(first.subStyleId, `${first.id} must have no subStyleId`),
  ];
});

everyPack('has enough food and drink', ({ foods }) => [
  ...inAll(10, 'foods', foods),
  ...atEveryAge(6, 'foods', foods),
  ...(['savoury', 'sweet', 'drink'] as const).flatMap((course) =>
    atEveryAge(1, course, having(foods, 'course', course)),
  ),
]);

everyPack('has enough cakes', ({ cakes }) => [
  ...(['shop', 'easy', 'showstopper'] as const).flatMap((level) =>
    inAll(1, `${level} cake`, having(cakes, 'level', level)),
  ),
  ...atEveryAge(2, 'cakes', cakes),
]);

everyPack('has enough costumes', ({ costumes }) =>
  (['child', 'guests', 'diy'] as const).flatMap((wearer) => {
    const worn = having(costumes, 'wearer', wearer);
    return [...inAll(2, `${wearer} costumes`, worn), ...atEveryAge(1, `${wearer} costume`, worn)];
  }),
);

everyPack('has enough decorations', ({ decorations }) =>
  Object.entries(decorations).flatMap(([group, ideas]) => [
    ...inAll(2, `under ${group}`, ideas),
    ...atEveryAge(1, `under ${group}`, ideas),
  ]),
);

everyPack('has enough music and shots', ({ music, shots }) => [
  ...inAll(3, 'genres', music.genres),
  ...inAll(5, 'artists', music.artists),
  ...atEveryAge(2, 'genres', music.genres),
  ...atEveryAge(2, 'artists', music.artists),
  ...atEveryAge(4, 'shots', shots),
]);

everyPack('has enough bag items', ({ bagItems }) => {
  const plasticFree = having(bagItems, 'plasticFree', true);
  const fillers = plasticFree.filter(({ role }) => role !== 'bag' && role !== 'treat');
  return [
    ...inAll(18, 'bag items', bagItems),
    ...atEveryAge(8, 'bag items', bagItems),
    ...atEveryAge(1, 'plastic-free bag', having(plasticFree, 'role', 'bag')),
    ...atEveryAge(3, 'plastic-free fillers that are not treats', fillers),
  ];
});

everyPack('has enough bag ideas', (pack) => {
  const cheapBags = pack.bagIdeas.filter(
    (idea) =>
      !idea.singleGift &&
      idea.items.some(({ id }) => bagItemOf(pack, id)?.role === 'bag') &&
      bagCostOf(pack, idea) <= CHEAP_BAG_MINOR,
  );
  return [
    ...inAll(6, 'bag ideas', pack.bagIdeas),
    ...atEveryAge(3, 'bag ideas', pack.bagIdeas),
    ...atEveryAge(1, `idea with a bag, at most ${CHEAP_BAG_MINOR}p,`, cheapBags),
    ...atEveryAge(1, 'singleGift', having(pack.bagIdeas, 'singleGift', true)),
  ];
});

everyPack('has every kind of tip', ({ venueTips, weatherTips }) => [
  ...VENUES.flatMap((venue) => atEveryAge(1, `${venue} tip`, having(venueTips, 'venue', venue))),
  ...(['sun', 'rain'] as const).flatMap((weather) =>
    atEveryAge(1, `${weather} tip`, having(weatherTips, 'weather', weather)),
  ),
]);

everyPack('has enough words, wording and tasks', (pack) => {
  const pictured = pack.bingoWords.filter(({ art }) => art);
  const short = pack.wordSearchWords.filter((word) => word.length <= 5);
  return [
    ...atLeast(30, 'bingo words', pack.bingoWords),
    ...atLeast(16, 'bingo words with a picture', pictured),
    ...atLeast(16, 'word search words', pack.wordSearchWords),
    ...atLeast(6, 'word search words of five letters or fewer', short),
    ...atLeast(3, 'openings', pack.wording.openings),
    ...atLeast(6, 'certificate titles', pack.wording.certificates),
    ...atLeast(3, 'tasks', pack.tasks),
  ];
});

everyPack('each style has ideas of its own', (pack) => {
  const { games, crafts, foods, cakes, bagItems } = pack;
  const kinds = { games, crafts, foods, cakes, bagItems, decorations: decorationsOf(pack) };
  return themeOf({ themeId: pack.id }).subStyles.flatMap(({ id }) => {
    const own = (items: ContentItem[]) => having(items, 'subStyleId', id);
    return [
      ...atLeast(8, `items for ${id}`, own(Object.values(kinds).flat())),
      ...Object.entries(kinds).flatMap(([kind, items]) =>
        atLeast(1, `of ${kind} for ${id}`, own(items)),
      ),
    ];
  });
});
