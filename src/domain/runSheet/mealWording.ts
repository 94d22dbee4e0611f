import { isOvernight } from '@/domain/party/timing';
import type { Party } from '@/domain/records/party';

import { hourAt, isOlderParty, mealtimesOf } from './hours';

/** What a parent would call the party's meal at this hour. */
export function mealAt(party: Party, offsetMin: number): { title: string; art: string } {
  const hour = hourAt(party, offsetMin);
  const isLate = hour < 5 || hour >= 21;
  if (isOvernight(party)) return { title: isLate ? 'Late dinner' : 'Dinner', art: '1f355' };
  if (hour < 2 || hour >= 23) return { title: 'Midnight feast', art: '1f355' };
  if (isLate) return { title: 'Late supper', art: '1f355' };
  if (hour < 10) return { title: 'Party breakfast', art: '1f95e' };
  if (hour < 11) return { title: 'Morning snack', art: '1f34c' };

  const isPicnic = party.venueType === 'outdoor';
  const afternoonMeal = hour < (isOlderParty(party) ? 17 : 17.5) ? 'tea' : 'dinner';
  return {
    title: `${isPicnic ? 'Picnic' : 'Party'} ${hour < 14.25 ? 'lunch' : afternoonMeal}`,
    art: isPicnic ? '1f9fa' : '1f355',
  };
}

const MINUTES_BETWEEN_MEALS = 180;

/** The meals, besides the party's own, that fall in a stretch of free time. */
export function mealsDuring(party: Party, from: number, to: number, mealOffset: number): string[] {
  return mealtimesOf(party)
    .filter(({ offsetMin }) => from <= offsetMin && offsetMin < to)
    .filter(({ offsetMin }) => Math.abs(offsetMin - mealOffset) >= MINUTES_BETWEEN_MEALS)
    .map(({ meal }) => meal);
}
