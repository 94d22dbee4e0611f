import type { Passage } from './walk';

/** The share of two texts' word pairs that they must have in common (Dice's coefficient). */
const NEAR = 0.6;
/** Short texts share a few pairs by chance, so below this only an exact repeat counts. */
const FEWEST_SHARED = 6;

export function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/[a-z0-9']+/g) ?? [];
}

function shinglesOf(text: string) {
  const words = wordsOf(text);
  const pairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  return new Set(pairs.length ? pairs : words);
}

type Entry = Passage & { shingles: Set<string> };

function isNear(shared: number, one: Entry, other: Entry) {
  const similarity = (2 * shared) / (one.shingles.size + other.shingles.size);
  return similarity === 1 || (similarity >= NEAR && shared >= FEWEST_SHARED);
}

function matchesOf(entry: Entry, holders: Map<string, Entry[]>) {
  const sharedWith = new Map<Entry, number>();
  for (const shingle of entry.shingles) {
    for (const other of holders.get(shingle) ?? []) {
      sharedWith.set(other, (sharedWith.get(other) ?? 0) + 1);
    }
  }
  return [...sharedWith].filter(([other, shared]) => isNear(shared, entry, other));
}

/** Each of `own` that repeats, or nearly repeats, one of `others` or an earlier one of its own. */
export function nearRepeats(own: Passage[], others: Passage[]) {
  const holders = new Map<string, Entry[]>();
  return [...others, ...own].flatMap((passage, position) => {
    const entry = { ...passage, shingles: shinglesOf(passage.text) };
    const matches = position < others.length ? [] : matchesOf(entry, holders);
    for (const shingle of entry.shingles) {
      const entries = holders.get(shingle) ?? [];
      entries.push(entry);
      holders.set(shingle, entries);
    }
    return matches.map(([other]) => `${entry.where} is too like ${other.where}: ${other.text}`);
  });
}
