import type { Cake } from '@/domain/packs/schema';
import { ageBandOf } from '@/domain/party/ages';
import type { FoodLine } from '@/domain/records/foodLine';
import type { Party } from '@/domain/records/party';
import { counted } from '@/domain/words';

import { formatHelping, inParts, PARTS } from './helping';

const AGE_FACTOR_TENTHS = { '1–3': 6, '4–6': 8, '7–9': 10, '10+': 12 };

/** A sum as it is written, and its exact answer as a fraction of two whole numbers. */
type Sum = { written: string; top: number; bottom: number };

function tenthsFor(party: Party): number {
  return AGE_FACTOR_TENTHS[ageBandOf(party.childAge).label];
}

export function ageFactor(party: Party): number {
  return tenthsFor(party) / 10;
}

function childrenSum(party: Party, perChild: number): Sum {
  return {
    written: `${party.guestCount} × ${formatHelping(perChild)} × ${ageFactor(party)}`,
    top: party.guestCount * inParts(perChild) * tenthsFor(party),
    bottom: PARTS * 10,
  };
}

function lineSum(party: Party, { perChild, forAdults }: FoodLine): Sum {
  if (!forAdults) return childrenSum(party, perChild);
  return {
    written: `${party.adults} × ${formatHelping(perChild)}`,
    top: party.adults * inParts(perChild),
    bottom: PARTS,
  };
}

function cakeSum({ guestCount, adults }: Party): Sum {
  return {
    written: `${counted(guestCount, 'guest')} + ${counted(adults, 'adult')} + 10%`,
    top: (guestCount + adults) * 11,
    bottom: 10,
  };
}

function roundedUp({ top, bottom }: Sum): number {
  return Math.ceil(top / bottom);
}

function workingOf({ written, top, bottom }: Sum): string {
  const shortened = Math.floor((top * 1000) / bottom) / 1000;
  const answer = (top * 1000) % bottom === 0 ? shortened : `${shortened.toFixed(3)}…`;
  return `${written} = ${answer}${top % bottom === 0 ? '' : ', rounded up'}`;
}

/** guests × per child × age factor, rounded up. Whole numbers throughout: 25 × 2.2 × 1 is 55. */
export function childrenQuantity(party: Party, perChild: number): number {
  return roundedUp(childrenSum(party, perChild));
}

export function lineQuantity(party: Party, line: FoodLine): number {
  return line.overrideQty ?? roundedUp(lineSum(party, line));
}

/** "12 × 2 × 0.8 = 19.2, rounded up". */
export function lineWorking(party: Party, line: FoodLine): string {
  const sum = lineSum(party, line);
  if (line.overrideQty === undefined) return workingOf(sum);
  return [0, line.overrideQty].includes(roundedUp(sum))
    ? 'Your own total'
    : `Your own total, in place of ${roundedUp(sum)}`;
}

/** Guests and adults, and a tenth more, rounded up. */
export function cakePortions(party: Party): number {
  return roundedUp(cakeSum(party));
}

/** How many times over a cake is needed. A recipe grows by halves, and a shop cake by whole ones. */
export function cakeBatches(
  { serves, level }: Pick<Cake, 'serves' | 'level'>,
  portions: number,
): number {
  const parts = level === 'shop' ? 1 : 2;
  return Math.max(1, Math.ceil((parts * portions) / serves) / parts);
}

export function cakeWorking(party: Party): string {
  return workingOf(cakeSum(party));
}
