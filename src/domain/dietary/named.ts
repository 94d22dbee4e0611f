import { type Allergen, ALLERGENS } from '@/domain/packs/vocabulary';

import { readDietary } from './read';

const LEFT_OUT = /\S+[- ]free\b|\b(?:no|without) \S+|\b[gd]f\b/gi;

/** The allergens that a parent's own name for something gives away. It can add a warning, never clear one. */
export function allergensNamedIn(name: string): Allergen[] {
  const { needs } = readDietary(name);
  // A pasted flood reads as nothing, and must not reach the pattern, which is slow on a long word.
  if (needs.length === 0) return [];
  const leftOut = readDietary(name.match(LEFT_OUT)?.join(', ') ?? '').needs;
  return ALLERGENS.filter((allergen) => needs.includes(allergen) && !leftOut.includes(allergen));
}
