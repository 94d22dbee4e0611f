import { folded } from '@/domain/folded';
import { LIMITS } from '@/domain/limits';
import { DIETARY_NEEDS, type DietaryNeed } from '@/domain/packs/vocabulary';

import {
  FILLER,
  MOST_WORDS_IN_A_TERM,
  NOTHING_PADDING,
  NOTHING_WORDS,
  type Term,
  termFor,
} from './terms';

type DietaryReading = {
  needs: DietaryNeed[];
  /** What no chip covers, as typed: the kiwi in "nuts and kiwi". */
  unmatched: string[];
};

type Word = { typed: string; key: string };

/** A word, a picture of a food, or a mark that ends a phrase. Hyphens and spaces end none. */
const WORD =
  /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['’]\p{L}+)?|[\u{1F345}-\u{1F37F}\u{1F950}-\u{1F96F}🧀🐟]|[,;:.!?/&+()\n]/gu;
const MARK = /^[,;:.!?/&+()\n]$/;

/** A note over its limit cannot be saved. One far over it is not read either, so typing stays quick. */
function isFlood(text: string): boolean {
  return text.length > LIMITS.noteLength * 10;
}

function wordsOf(text: string): Word[] {
  const found = text.replace(/[\u00ad\u200b-\u200d]/g, '').match(WORD) ?? [];
  return found.map((typed) => ({ typed, key: folded(typed).replace(/['’]/, '') }));
}

function longestTermAt(words: Word[], start: number): { term?: Term; length: number } {
  const keys = words.slice(start, start + MOST_WORDS_IN_A_TERM).map(({ key }) => key);
  for (let length = keys.length; length > 0; length -= 1) {
    const term = termFor(keys.slice(0, length).join(' '));
    if (term) return { term, length };
  }
  return { length: 1 };
}

function amountsToNothing(words: Word[]): boolean {
  const keys = words.map(({ key }) => key).filter((key) => key === '?' || !MARK.test(key));
  if (keys.length === 0) return true;
  return (
    keys.every((key) => NOTHING_WORDS.has(key) || NOTHING_PADDING.has(key)) &&
    keys.some((key) => NOTHING_WORDS.has(key))
  );
}

/** True of "", "-", "none", "n/a", "no allergies" and the like. */
export function saysNothing(typed: string): boolean {
  return !isFlood(typed) && amountsToNothing(wordsOf(typed));
}

/** Every food that is named counts, even in "peanuts fine": doubt errs toward a warning. */
export function readDietary(typed: string): DietaryReading {
  if (isFlood(typed)) return { needs: [], unmatched: ['a note too long to read'] };
  const words = wordsOf(typed);
  if (amountsToNothing(words)) return { needs: [], unmatched: [] };

  const needs = new Set<DietaryNeed>();
  const leftovers: Word[][] = [[]];
  for (let start = 0; start < words.length;) {
    const { term, length } = longestTermAt(words, start);
    const phrase = words.slice(start, start + length);
    term?.needs.forEach((need) => needs.add(need));
    const isSpent = term?.isCovered ?? phrase.every(({ key }) => FILLER.has(key) || MARK.test(key));
    if (isSpent) leftovers.push([]);
    else leftovers.at(-1)?.push(...phrase);
    start += length;
  }

  const phrases = leftovers.map((run) => run.map((word) => word.typed).join(' '));
  return {
    needs: DIETARY_NEEDS.filter((need) => needs.has(need)),
    unmatched: [...new Set(phrases)].filter((phrase) => !/^(?:[\d ]*|[a-z])$/i.test(phrase)),
  };
}

/**
 * Switches only the chips whose words came or went, so the parent's corrections stay.
 * Given the chips and text as they stood at the last correction, rather than at the last keystroke,
 * a half-typed word (the "egg" of "eggplant") cannot take a hand-picked chip away with it.
 */
export function needsAfterTyping(
  chipsOn: readonly DietaryNeed[],
  previousText: string,
  nextText: string,
): DietaryNeed[] {
  if (isFlood(previousText) || isFlood(nextText)) return [...chipsOn];
  const before = readDietary(previousText).needs;
  const after = readDietary(nextText).needs;
  return DIETARY_NEEDS.filter((need) =>
    before.includes(need) === after.includes(need) ? chipsOn.includes(need) : after.includes(need),
  );
}
