import * as v from 'valibot';
import { expect, test } from 'vitest';

import { THEMES } from '@/domain/packs/catalogue';
import { packSchema, supplySchema } from '@/domain/packs/schema';

import {
  everyPack,
  faultIf,
  itemsOf,
  PACK_IDS,
  passagesIn,
  passagesMatching,
  readCommonSupplies,
  readPackFile,
  repeatsIn,
} from './walk';

// Hermes stores a string with any other character at two bytes a character.
const NOT_ASCII = /[^ -~]/u;
const PRICE =
  /£|\bGBP\b|\b(\d+p|(\d+|a|one|two|three|four|five|ten|twenty|fifty) (pounds?|pence|quid))\b(?! (coin|piece|shop|cake))/i;

function schemaFaults(schema: v.GenericSchema, value: unknown) {
  return (v.safeParse(schema, value).issues ?? []).map((issue) => {
    const ids = (issue.path ?? []).flatMap(({ input }) =>
      v.is(v.object({ id: v.string() }), input) ? input.id : [],
    );
    return `${ids.at(-1)} (${v.getDotPath(issue)}): ${issue.message}`;
  });
}

test('each of the 19 themes has a pack', () => {
  expect(THEMES).toHaveLength(19);
  expect([...PACK_IDS].sort()).toEqual(THEMES.map(({ id }) => id).sort());
});

test('the common supplies fit the schema, each once, in plain ASCII', () => {
  const supplies = readCommonSupplies();
  expect(schemaFaults(v.array(supplySchema), supplies)).toEqual([]);
  expect(repeatsIn(supplies.map(({ id }) => id))).toEqual([]);
  expect(passagesMatching(supplies, NOT_ASCII)).toEqual([]);
});

test.each(PACK_IDS)('%s: fits the schema, under the id of its file', (id) => {
  const file = readPackFile(id);
  expect(schemaFaults(packSchema, file)).toEqual([]);
  expect(file.id).toBe(id);
});

everyPack('ids begin with the theme and are unique', (pack) => {
  const ids = [...itemsOf(pack), ...pack.tasks].map(({ id }) => id);
  return [
    ...ids.flatMap((id) => faultIf(!id.startsWith(`${pack.id}-`), `${id} lacks ${pack.id}-`)),
    ...repeatsIn(ids).map((id) => `${id} is used twice`),
  ];
});

everyPack('age ranges run upwards', (pack) =>
  itemsOf(pack).flatMap(({ id, ageMin, ageMax }) =>
    faultIf(ageMin > ageMax, `${id} is for ages ${ageMin}-${ageMax}`),
  ),
);

everyPack('is plain ASCII', (pack) => passagesMatching(pack, NOT_ASCII));

everyPack('gives no price in prose', (pack) => passagesMatching(pack, PRICE));

everyPack('every opening holds {name}', (pack) =>
  pack.wording.openings.filter((opening) => !opening.includes('{name}')),
);

everyPack('the only placeholders are {name} and {age}, in the wording', (pack) =>
  passagesIn(pack).flatMap(({ where, text }) => {
    const unfilled = where.includes('.wording.') ? text.replace(/\{(name|age)\}/g, '') : text;
    return faultIf(/[{}]/.test(unfilled), `${where}: ${text}`);
  }),
);

everyPack('cake supplies are for the whole cake', (pack) =>
  pack.cakes.flatMap((cake) =>
    cake.supplies.flatMap(({ id, per }) =>
      faultIf(per !== 'party', `${cake.id}: ${id} must be per party`),
    ),
  ),
);
