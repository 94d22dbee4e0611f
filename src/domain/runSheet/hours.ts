import { MINUTES_A_DAY, wrapMinutes } from '@/domain/calendar';
import { clockAt } from '@/domain/party/timing';
import type { Party } from '@/domain/records/party';

import { toMark } from './shareMinutes';

export function isToddlerParty(party: Party): boolean {
  return party.childAge <= 3;
}

export function isOlderParty(party: Party): boolean {
  return party.childAge >= 10;
}

export const SHORT_CRAFT_MINUTES = 15;

export function hasShortCraft(party: Party): boolean {
  return party.childAge <= 5;
}

/** The offset from the start of an hour, counted from the party date's midnight. */
function offsetOfHour(party: Party, hour: number): number {
  return toMark(hour * 60 - clockAt(party, 0));
}

function habitsAt(age: number): { bedHour: number; wakeHour: number; filmMin: number } {
  if (age <= 3) return { bedHour: 19.5, wakeHour: 7, filmMin: 45 };
  if (age <= 6) return { bedHour: 20.5, wakeHour: 7.5, filmMin: 105 };
  if (age <= 9) return { bedHour: 21, wakeHour: 8, filmMin: 120 };
  return { bedHour: age <= 12 ? 22 : 22.5, wakeHour: 8.5, filmMin: 150 };
}

/** When children of this age go to bed and get up at a sleepover, as offsets from the start. */
export function nightOf(party: Party): { bedtime: number; waking: number; filmMin: number } {
  const { bedHour, wakeHour, filmMin } = habitsAt(party.childAge);
  return {
    bedtime: offsetOfHour(party, bedHour),
    waking: offsetOfHour(party, 24 + wakeHour),
    filmMin,
  };
}

const MEAL_HOURS = { lunch: 12.5, dinner: 17.5 };

/** The usual mealtimes on the party's date and the day after. */
export function mealtimesOf(party: Party): { meal: string; offsetMin: number }[] {
  return [0, MINUTES_A_DAY].flatMap((day) =>
    Object.entries(MEAL_HOURS).map(([meal, hour]) => ({
      meal,
      offsetMin: day + offsetOfHour(party, hour),
    })),
  );
}

export function hourAt(party: Party, offsetMin: number): number {
  return wrapMinutes(clockAt(party, offsetMin)) / 60;
}
