import { sortedBy } from '@/domain/lists';

/** Gives a whole number from 0 up to, but not including, `below`. */
export type Dice = (below: number) => number;

const MODULUS = 2 ** 31 - 1;

/** The same words always give the same throws, so that a reprint matches. */
export function diceFor(...words: string[]): Dice {
  let state = 1;
  const step = (stir = 0): number => (state = ((state + stir) * 48_271) % MODULUS || 1);
  for (const letter of `${words.join('/')}//`) step(letter.charCodeAt(0));
  return (below) => step() % below;
}

export function shuffled<Item>(items: readonly Item[], dice: Dice): Item[] {
  return sortedBy(items, () => dice(MODULUS));
}
