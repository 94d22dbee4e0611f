import { ageBandOf } from '@/domain/party/ages';
import type { FoodLine } from '@/domain/records/foodLine';
import type { Party } from '@/domain/records/party';

const AGE_FACTOR_TENTHS = { '1–3': 6, '4–6': 8, '7–9': 10, '10+': 12 };

/** guests × per child × age factor, rounded up. Whole numbers throughout: 25 × 2.2 × 1 is 55. */
export function childrenQuantity(party: Party, perChild: number): number {
  const tenths = AGE_FACTOR_TENTHS[ageBandOf(party.childAge).label];
  return Math.ceil((party.guestCount * Math.round(perChild * 100) * tenths) / 1000);
}

export function lineQuantity(party: Party, line: FoodLine): number {
  if (line.overrideQty !== undefined) return line.overrideQty;
  return line.forAdults
    ? Math.ceil((party.adults * Math.round(line.perChild * 100)) / 100)
    : childrenQuantity(party, line.perChild);
}

/** Guests and adults, and a tenth more, rounded up. */
export function cakePortions(party: Party): number {
  return Math.ceil(((party.guestCount + party.adults) * 11) / 10);
}
