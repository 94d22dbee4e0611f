import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import {
  type Day,
  dayOf,
  daysBetween,
  MINUTES_A_DAY,
  minutesOf,
  momentOn,
  shiftDay,
} from '@/domain/calendar';
import type { Party } from '@/domain/records/party';
import { counted } from '@/domain/words';

export type Timing = Pick<Party, 'date' | 'startTime' | 'durationMin'>;

/** Wall-clock minutes past the party date's midnight, at an offset from the start. */
export function clockAt(party: Timing, offsetMin: number): number {
  return minutesOf(party.startTime) + offsetMin;
}

export function momentAt(party: Timing, offsetMin: number): Date {
  return momentOn(party.date, clockAt(party, offsetMin));
}

export function dayAt(party: Timing, offsetMin: number): Day {
  return shiftDay(party.date, Math.floor(clockAt(party, offsetMin) / MINUTES_A_DAY));
}

/** Whether the party runs to 07:00 or later the next day. */
export function isOvernight(party: Timing): boolean {
  return clockAt(party, party.durationMin) >= MINUTES_A_DAY + 7 * 60;
}

/** The whole party date, and until pickup when that is on the next day. */
export function isPartyDay(party: Timing, now: Date): boolean {
  const today = dayOf(now);
  return today === party.date || (today > party.date && now < momentAt(party, party.durationMin));
}

export type Countdown =
  | { phase: 'before'; days: number; hours: number; minutes: number; seconds: number }
  | { phase: 'during' | 'after' };

/** Counts elapsed time, so a night on which the clocks change is an hour longer or shorter. */
export function countdownTo(party: Timing, now: Date): Countdown {
  const left = differenceInSeconds(momentAt(party, 0), now, { roundingMethod: 'ceil' });
  if (left <= 0) return { phase: now < momentAt(party, party.durationMin) ? 'during' : 'after' };
  return {
    phase: 'before',
    days: Math.floor(left / 86_400),
    hours: Math.floor(left / 3600) % 24,
    minutes: Math.floor(left / 60) % 60,
    seconds: left % 60,
  };
}

export function daysLeftLabel(party: Timing, today: Day): string {
  const days = daysBetween(today, party.date);
  if (days === 0) return 'Today';
  if (days === 1) return 'Tomorrow';
  if (days === -1) return 'Yesterday';
  return days > 0 ? `${days} days left` : `${counted(-days, 'day')} ago`;
}
