import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { expect, test } from 'vitest';

import { sumOf } from '@/domain/lists';
import { THEMES } from '@/domain/packs/catalogue';
import type { BagIdea, ContentItem, Filler, PackFile, Supply } from '@/domain/packs/schema';
import type { Hazard } from '@/domain/packs/vocabulary';

export type TestPack = PackFile & { supplyById: ReadonlyMap<string, Supply> };
export type MadeIdea = ReturnType<typeof madeIdeasOf>[number];
/** A piece of text, and the id or path that a writer finds it by. */
export type Passage = { where: string; text: string };

export const PACK_IDS = readdirSync('assets/packs')
  .filter((file) => file.endsWith('.json'))
  .map((file) => basename(file, '.json'));

export function readPackFile(id: string): PackFile {
  return JSON.parse(readFileSync(`assets/packs/${id}.json`, 'utf8'));
}

export function readCommonSupplies(): Supply[] {
  return JSON.parse(readFileSync('assets/supplies.json', 'utf8'));
}

/**
 * One test for each pack, which passes when `faultsOf` finds nothing. The pack is read inside its
 * test, so a broken file fails no other theme.
 */
export function everyPack(rule: string, faultsOf: (pack: TestPack) => string[]) {
  // `-t art` would select a rule with "party" or "artist" in its name for every theme.
  const clash = THEMES.find(({ id }) => rule.includes(id));
  if (clash) throw new Error(`The test name "${rule}" holds the theme id "${clash.id}"`);

  test.each(PACK_IDS)(`%s: ${rule}`, (id) => {
    const file = readPackFile(id);
    const supplies = [...readCommonSupplies(), ...file.supplies];
    const supplyById = new Map(supplies.map((supply) => [supply.id, supply]));
    expect(faultsOf({ ...file, id, supplyById })).toEqual([]);
  });
}

export function faultIf(wrong: unknown, fault: string) {
  return wrong ? [fault] : [];
}

export function repeatsIn(values: string[]) {
  return [...new Set(values.filter((value, index) => values.indexOf(value) !== index))];
}

export function decorationsOf(pack: PackFile) {
  return Object.values(pack.decorations).flat();
}

/** The ideas that list supplies. */
export function madeIdeasOf(pack: PackFile) {
  const { games, crafts, foods, cakes, costumes } = pack;
  return [...games, ...crafts, ...foods, ...cakes, ...costumes, ...decorationsOf(pack)];
}

export function itemsOf(pack: PackFile): ContentItem[] {
  return [
    ...madeIdeasOf(pack),
    ...pack.music.genres,
    ...pack.music.artists,
    ...pack.shots,
    ...pack.bagItems,
    ...pack.bagIdeas,
    ...pack.venueTips,
    ...pack.weatherTips,
  ];
}

export function suppliesOf(pack: TestPack, idea: MadeIdea) {
  return idea.supplies.flatMap(({ id }) => pack.supplyById.get(id) ?? []);
}

export function hazardsOf(pack: TestPack, item: MadeIdea | Filler): Hazard[] {
  const sources = 'supplies' in item ? [item, ...suppliesOf(pack, item)] : [item];
  return [...new Set(sources.flatMap(({ hazards }) => hazards ?? []))];
}

export function bagItemOf(pack: PackFile, id: string) {
  return pack.bagItems.find((item) => item.id === id);
}

export function bagCostOf(pack: PackFile, idea: BagIdea) {
  return sumOf(idea.items, ({ id, qty }) => qty * (bagItemOf(pack, id)?.estCostMinor ?? 0));
}

const CODE_FIELDS = new Set(['id', 'subStyleId', 'art', 'hazards', 'allergens', 'exclusions']);

/** Every string in a value but its ids and tags, placed by the nearest id: `<id>.steps.2`. */
export function passagesIn(value: unknown, where = ''): Passage[] {
  if (typeof value === 'string') return [{ where, text: value }];
  if (typeof value !== 'object' || value === null) return [];
  const owner = 'id' in value ? value.id : where;
  return Object.entries(value)
    .filter(([field]) => !CODE_FIELDS.has(field))
    .flatMap(([field, inner]) => passagesIn(inner, `${owner}.${field}`));
}

export function passagesMatching(value: unknown, pattern: RegExp) {
  return passagesIn(value).flatMap(({ where, text }) => {
    const found = pattern.exec(text);
    return found ? [`${where} says "${found[0]}"`] : [];
  });
}
