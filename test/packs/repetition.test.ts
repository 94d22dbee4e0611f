import * as v from 'valibot';
import { expect, test } from 'vitest';

import { type PackFile, packSchema } from '@/domain/packs/schema';

import { nearRepeats, wordsOf } from './nearRepeats';
import { everyPack, faultIf, PACK_IDS, passagesIn, readPackFile, repeatsIn } from './walk';

const OWN_WORDS = /\.(body|tip|steps\.\d+|wording\..+)$/;
const LONGEST_STOCK_SENTENCE = 25;

/** Nothing for a file that is broken, since its own schema test reports it. */
function readIfSound(id: string): PackFile[] {
  try {
    return [{ ...v.parse(packSchema, readPackFile(id)), id }];
  } catch {
    return [];
  }
}

let soundPacks: PackFile[] | undefined;

function packsBeside(pack: PackFile) {
  soundPacks ??= PACK_IDS.flatMap(readIfSound);
  return soundPacks.filter(({ id }) => id !== pack.id);
}

function proseOf(pack: PackFile) {
  return passagesIn(pack).flatMap(({ where, text }) => {
    if (!where.endsWith('.adultJob')) return OWN_WORDS.test(where) ? [{ where, text }] : [];
    return text
      .split('. ')
      .filter((sentence) => wordsOf(sentence).length > LONGEST_STOCK_SENTENCE)
      .map((sentence) => ({ where, text: sentence }));
  });
}

function titlesOf({ games, crafts, foods, cakes }: PackFile) {
  return [...games, ...crafts, ...foods, ...cakes].map(
    ({ id, title }) => [wordsOf(title).join(' '), id] as const,
  );
}

everyPack('repeats no text, of its own or from another theme', (pack) =>
  nearRepeats(proseOf(pack), packsBeside(pack).flatMap(proseOf)),
);

everyPack('shares no game, craft, food or cake title with another theme', (pack) => {
  const taken = new Map(packsBeside(pack).flatMap(titlesOf));
  return titlesOf(pack).flatMap(([title, id]) =>
    faultIf(taken.has(title), `${id} has the title of ${taken.get(title)}: ${title}`),
  );
});

everyPack('puzzle words and pictures are all different', ({ bingoWords, wordSearchWords }) =>
  repeatsIn([
    ...bingoWords.map(({ word }) => `bingo word ${word.toLowerCase()}`),
    ...bingoWords.flatMap(({ art }) => (art ? `bingo picture ${art}` : [])),
    ...wordSearchWords.map((word) => `word search word ${word}`),
  ]),
);

const eggHunt = {
  where: 'eggs',
  text: 'The nest is empty and the dinosaur is on her way home. Everyone wins when the last egg is back.',
};

test('the near-repeat check catches a text with its nouns swapped', () => {
  const coinHunt = {
    where: 'coins',
    text: 'The chest is empty and the captain is on her way home. Everyone wins when the last coin is back.',
  };
  const caught = [`coins is too like eggs: ${eggHunt.text}`];
  expect(nearRepeats([coinHunt], [eggHunt])).toEqual(caught);
  expect(nearRepeats([eggHunt, coinHunt], [])).toEqual(caught);
});

test('the near-repeat check catches a short text that differs only in punctuation', () => {
  const others = [{ where: 'first', text: 'Loudest roar' }];
  expect(nearRepeats([{ where: 'second', text: 'Loudest ROAR!' }], others)).toHaveLength(1);
});

test('the near-repeat check passes a text that shares only a phrase', () => {
  const relay = {
    where: 'relay',
    text: 'Pass the moon rocks down the line using only elbows. Everyone wins when the bucket fills.',
  };
  expect(nearRepeats([relay], [eggHunt])).toEqual([]);
});

test('the near-repeat check leaves a repeat between two other themes to them', () => {
  expect(nearRepeats([], [eggHunt, { ...eggHunt, where: 'copy' }])).toEqual([]);
});
