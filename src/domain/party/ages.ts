import type { Party } from '@/domain/records/party';

export type AgeBand = { label: string; ageMin: number; ageMax: number };

export const AGE_BANDS = [
  { label: '1–3', ageMin: 1, ageMax: 3 },
  { label: '4–6', ageMin: 4, ageMax: 6 },
  { label: '7–9', ageMin: 7, ageMax: 9 },
  { label: '10+', ageMin: 10, ageMax: 16 },
] as const satisfies AgeBand[];

export function suitsAge(range: { ageMin: number; ageMax: number }, age: number): boolean {
  return range.ageMin <= age && age <= range.ageMax;
}

export function ageBandOf(age: number): (typeof AGE_BANDS)[number] {
  return AGE_BANDS.find((band) => suitsAge(band, age)) ?? AGE_BANDS[3];
}

/** Hazards are judged by this age. It is never above the birthday child's, who is there too. */
export function youngestAge(party: Pick<Party, 'childAge' | 'youngestAge'>): number {
  return Math.min(party.youngestAge ?? Math.max(1, party.childAge - 1), party.childAge);
}
