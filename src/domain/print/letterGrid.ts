import { sortedBy } from '@/domain/lists';
import type { Pack } from '@/domain/packs/schema';
import { ageBandOf } from '@/domain/party/ages';
import type { Party } from '@/domain/records/party';

import { type Dice, diceFor, shuffled } from './chance';
import { timesOver } from './counting';
import { RUDE_WORDS } from './rudeWords';

type Heading = readonly [across: number, down: number];
/** Cells are numbered row by row. */
type HiddenWord = { word: string; cells: number[] };
export type LetterGrid = { side: number; letters: string[]; hidden: HiddenWord[]; hint: string };

/** From the easiest to read to the hardest. */
const HEADINGS: Heading[] = [
  [1, 0],
  [0, 1],
  [1, 1],
  [1, -1],
  [-1, 0],
  [0, -1],
  [-1, -1],
  [-1, 1],
];

const LEVELS = {
  '1–3': { side: 5, words: 3, longest: 4, headings: 1, hint: 'across' },
  '4–6': { side: 8, words: 6, longest: 6, headings: 2, hint: 'across and down' },
  '7–9': { side: 11, words: 10, longest: 9, headings: 3, hint: 'across, down and diagonally' },
  '10+': {
    side: 14,
    words: 14,
    longest: 12,
    headings: 8,
    hint: 'in every direction, even backwards',
  },
};

type Level = (typeof LEVELS)[keyof typeof LEVELS];

/** The cells of a straight run, or none if it would leave the grid. */
function runFrom(start: number, [across, down]: Heading, length: number, side: number): number[] {
  const ends = [
    (start % side) + across * (length - 1),
    Math.floor(start / side) + down * (length - 1),
  ];
  if (ends.some((end) => end < 0 || end >= side)) return [];
  return timesOver(length, (step) => start + step * (across + down * side));
}

function sightings({ letters, side }: LetterGrid, word: string): number[][] {
  const found: number[][] = [];
  const initial = word.charAt(0);
  for (let at = letters.indexOf(initial); at >= 0; at = letters.indexOf(initial, at + 1)) {
    for (const heading of HEADINGS) {
      if (letters[at + heading[0] + heading[1] * side] !== word[1]) continue;
      const cells = runFrom(at, heading, word.length, side);
      if (cells.map((cell) => letters[cell]).join('') === word) found.push(cells);
    }
  }
  return found;
}

/** Leaves out SEA when SEAHORSE is there, since it would be found twice. */
function chooseWords(pack: Pack, level: Level, dice: Dice): string[] {
  const fitting = pack.wordSearchWords.filter(({ length }) => length <= level.longest);
  const distinct = fitting.filter(
    (word) => !fitting.some((other) => other !== word && other.includes(word)),
  );
  return sortedBy(shuffled(distinct, dice).slice(0, level.words), ({ length }) => -length);
}

function hideWords(words: string[], { side, headings, hint }: Level, dice: Dice): LetterGrid {
  const taken = new Map<number, string>();
  const allowed = shuffled(HEADINGS.slice(0, headings), dice);
  const starts = timesOver(side * side, (cell) => cell);

  const hidden = words.flatMap((word, index) => {
    const heading = allowed[index % headings] ?? [1, 0];
    for (const start of shuffled(starts, dice)) {
      const cells = runFrom(start, heading, word.length, side);
      const clashes = cells.some((cell, step) => taken.has(cell) && taken.get(cell) !== word[step]);
      if (cells.length === 0 || clashes) continue;
      cells.forEach((cell, step) => taken.set(cell, word.charAt(step)));
      return [{ word, cells }];
    }
    return [];
  });

  const letters = starts.map((cell) => taken.get(cell) ?? String.fromCharCode(65 + dice(26)));
  return { side, letters, hint, hidden: sortedBy(hidden, ({ word }) => word) };
}

/** Letters inside a hidden word, as in COMPASS, are no accident. */
function isRudeByAccident(grid: LetterGrid): boolean {
  const isInsideWord = (run: number[]): boolean =>
    grid.hidden.some(({ cells }) => run.every((cell) => cells.includes(cell)));
  return RUDE_WORDS.some((word) => !sightings(grid, word).every(isInsideWord));
}

/** A word search for the party's age, with each of its words in it exactly once. */
export function letterGridFor(party: Party, pack: Pack): LetterGrid {
  const level = LEVELS[ageBandOf(party.childAge).label];
  const dice = diceFor(party.id, 'word search');
  for (;;) {
    const words = chooseWords(pack, level, dice);
    const grid = hideWords(words, level, dice);
    const isWhole =
      grid.hidden.length === words.length &&
      words.every((word) => sightings(grid, word).length === 1);
    if (isWhole && !isRudeByAccident(grid)) return grid;
  }
}
