import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { expect, test } from 'vitest';

import { sumOf } from '@/domain/lists';
import { themeOf, THEMES } from '@/domain/packs/catalogue';
import type { BagIdea, Filler, Supply } from '@/domain/packs/schema';

import {
  bagCostOf,
  bagItemOf,
  decorationsOf,
  everyPack,
  faultIf,
  itemsOf,
  type MadeIdea,
  madeIdeasOf,
  readCommonSupplies,
  repeatsIn,
  type TestPack,
} from './walk';

const CHILDREN = 12;
const PICTURES = new Set(
  readdirSync('node_modules/@lobehub/fluent-emoji-3d/assets').map((file) =>
    basename(file, '.webp'),
  ),
);

function pictureFaults(owner: string, art: string | undefined) {
  if (art === undefined || PICTURES.has(art)) return [];
  const near = [`${art}-fe0f`, art.replace(/-fe0f$/, '')].find((name) => PICTURES.has(name));
  return [`${owner}: no picture ${art}${near ? `, but there is ${near}` : ''}`];
}

function priceFaults(id: string, pence: number, most: number) {
  return faultIf(pence > most, `${id} costs ${pence}p, over ${most}p`);
}

function supplyPriceFaults({ id, packCostMinor }: Supply) {
  return [
    ...faultIf(packCostMinor < 20, `${id} costs only ${packCostMinor}p a pack`),
    ...priceFaults(id, packCostMinor, 4000),
  ];
}

function wholePackCost(pack: TestPack, idea: MadeIdea) {
  return sumOf(idea.supplies, ({ id, qty, per }) => {
    const supply = pack.supplyById.get(id);
    if (!supply || supply.atHome) return 0;
    const hundredths = Math.round(qty * 100 * (per === 'child' ? CHILDREN : 1));
    return Math.ceil(hundredths / (supply.packSize * 100)) * supply.packCostMinor;
  });
}

function fitFaults(idea: BagIdea, item: Filler) {
  return [
    ...faultIf(
      item.ageMin > idea.ageMin || item.ageMax < idea.ageMax,
      `${idea.id} (${idea.ageMin}-${idea.ageMax}) holds ${item.id} (${item.ageMin}-${item.ageMax})`,
    ),
    ...faultIf(
      item.subStyleId && item.subStyleId !== idea.subStyleId,
      `${idea.id} holds ${item.id}, which belongs to the style ${item.subStyleId}`,
    ),
  ];
}

test("the catalogue's pictures exist", () => {
  const faults = THEMES.flatMap((theme) => [
    ...theme.art.flatMap((art) => pictureFaults(theme.id, art)),
    ...theme.subStyles.flatMap(({ id, art }) => pictureFaults(id, art)),
  ]);
  expect(faults).toEqual([]);
});

test('the common supplies have plausible prices', () => {
  expect(readCommonSupplies().flatMap(supplyPriceFaults)).toEqual([]);
});

everyPack('every picture exists', (pack) => [
  ...itemsOf(pack).flatMap(({ id, art }) => pictureFaults(id, art)),
  ...pack.bingoWords.flatMap(({ word, art }) => pictureFaults(`bingo word ${word}`, art)),
]);

everyPack('every style exists', (pack) => {
  const known = themeOf({ themeId: pack.id }).subStyles.map(({ id }) => id);
  return itemsOf(pack).flatMap(({ id, subStyleId }) =>
    faultIf(subStyleId && !known.includes(subStyleId), `${id}: no style ${subStyleId}`),
  );
});

everyPack('ideas list supplies that exist, each once', (pack) =>
  madeIdeasOf(pack).flatMap((idea) => [
    ...idea.supplies.flatMap(({ id }) =>
      faultIf(!pack.supplyById.has(id), `${idea.id}: no supply ${id}`),
    ),
    ...repeatsIn(idea.supplies.map(({ id, per }) => `${id} per ${per}`)).map(
      (need) => `${idea.id} lists ${need} twice`,
    ),
  ]),
);

everyPack('every recipe lists the supplies that its allergens come from', ({ foods, cakes }) =>
  [...foods, ...cakes].filter(({ supplies }) => !supplies.length).map(({ id }) => id),
);

everyPack('its own supplies are new and used', (pack) => {
  const own = pack.supplies.map(({ id }) => id);
  const common = new Set(readCommonSupplies().map(({ id }) => id));
  const used = new Set(madeIdeasOf(pack).flatMap(({ supplies }) => supplies.map(({ id }) => id)));
  return [
    ...repeatsIn(own).map((id) => `${id} is written twice`),
    ...own.flatMap((id) => faultIf(common.has(id), `${id} is already a common supply`)),
    ...own.flatMap((id) => faultIf(!used.has(id), `${id} is never used`)),
  ];
});

everyPack('bag ideas hold items that exist and fit their ages and style', (pack) =>
  pack.bagIdeas.flatMap((idea) =>
    idea.items.flatMap(({ id }) => {
      const item = bagItemOf(pack, id);
      return item ? fitFaults(idea, item) : [`${idea.id}: no bag item ${id}`];
    }),
  ),
);

everyPack(`costs are plausible, in whole packs for ${CHILDREN} children`, (pack) => {
  const atMost = (most: number, ideas: MadeIdea[]) =>
    ideas.flatMap((idea) => priceFaults(idea.id, wholePackCost(pack, idea), most));
  return [
    ...atMost(2500, pack.games),
    ...atMost(3000, pack.foods),
    ...atMost(5000, [...pack.cakes, ...decorationsOf(pack)]),
    ...atMost(6000, [...pack.crafts, ...pack.costumes]),
    ...pack.bagItems.flatMap(({ id, estCostMinor }) => priceFaults(id, estCostMinor, 800)),
    ...pack.bagIdeas.flatMap((idea) => priceFaults(idea.id, bagCostOf(pack, idea), 1000)),
    ...pack.supplies.flatMap(supplyPriceFaults),
  ];
});
