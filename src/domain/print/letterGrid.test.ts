import { expect, test } from 'vitest';

import { aParty, PACK_IDS, packOf } from '#test/support/builders';
import { solve } from '#test/support/wordSearchSolver';

import { letterGridFor } from './letterGrid';
import { RUDE_WORDS } from './rudeWords';

const LEVELS = [
  { childAge: 3, side: 5, words: 3, directions: 1 },
  { childAge: 5, side: 8, words: 6, directions: 2 },
  { childAge: 8, side: 11, words: 10, directions: 3 },
  { childAge: 12, side: 14, words: 14, directions: 8 },
];

test.each(PACK_IDS)(
  '%s: a solver finds each word once, and nothing rude, at every age',
  (themeId) => {
    const pack = packOf(themeId);
    for (const { childAge, side, words, directions } of LEVELS) {
      for (const id of ['a', 'b', 'c', 'd']) {
        const { letters, hidden } = letterGridFor(aParty({ id, themeId, childAge }), pack);
        const found = hidden.flatMap(({ word }) => solve(letters, word));

        expect(letters).toHaveLength(side * side);
        expect(hidden).toHaveLength(words);
        expect(found.map(({ cells }) => cells)).toEqual(hidden.map(({ cells }) => cells));
        expect(new Set(found.map(({ across, down }) => `${across} ${down}`)).size).toBe(directions);
        expect(found.some(({ across, down }) => across < 0 || down < 0)).toBe(childAge >= 10);

        const accidents = RUDE_WORDS.flatMap((word) => solve(letters, word)).filter(
          (run) => !hidden.some(({ cells }) => run.cells.every((cell) => cells.includes(cell))),
        );
        expect(accidents).toEqual([]);
      }
    }
  },
);

test('a reprint matches, and another party gets another puzzle', () => {
  const grid = letterGridFor(aParty(), packOf());
  expect(letterGridFor(aParty({ guestCount: 30 }), packOf())).toEqual(grid);
  expect(letterGridFor(aParty({ id: 'theo' }), packOf()).letters).not.toEqual(grid.letters);
});
