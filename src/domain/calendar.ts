import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';

/** A calendar day where the parent is, as `2027-01-30`. Days compare correctly as strings. */
export type Day = string;
/** A wall-clock time, as `14:00`. */
export type Time = string;
export type TimeFormat = '24h' | '12h';

export const MINUTES_A_DAY = 24 * 60;

function partsOf(day: Day): [year: number, monthIndex: number, date: number] {
  return [Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8))];
}

export function isDay(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isExists(...partsOf(text));
}

/** The moment at which the wall clock shows this many minutes past the day's midnight. */
export function momentOn(day: Day, clockMinutes = 0): Date {
  return new Date(...partsOf(day), 0, clockMinutes);
}

export function dayOf(moment: Date): Day {
  return lightFormat(moment, 'yyyy-MM-dd');
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(momentOn(day), days));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(momentOn(to), momentOn(from));
}

const DAY_PATTERNS = {
  weekday: 'EEE',
  short: 'EEE d MMM',
  long: 'EEEE d MMMM',
  withYear: 'EEE d MMM yyyy',
};

export function formatDay(day: Day, style: keyof typeof DAY_PATTERNS = 'short'): string {
  return format(momentOn(day), DAY_PATTERNS[style]);
}

export function minutesOf(time: Time): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Minutes past midnight, brought into one day: −30 is 23:30. */
export function wrapMinutes(clockMinutes: number): number {
  return ((clockMinutes % MINUTES_A_DAY) + MINUTES_A_DAY) % MINUTES_A_DAY;
}

/** No zone changed its clocks on this day, so it has every time. */
export const PLAIN_DAY: Day = '2024-01-15';

export function formatClock(clockMinutes: number, timeFormat: TimeFormat): string {
  const moment = momentOn(PLAIN_DAY, wrapMinutes(clockMinutes));
  return lightFormat(moment, timeFormat === '24h' ? 'HH:mm' : 'h:mm aaa');
}

export function timeOf(clockMinutes: number): Time {
  return formatClock(clockMinutes, '24h');
}

export function formatMinutes(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  if (minutes <= 90) return `${minutes} min`;
  return rest ? `${hours} h ${rest} min` : `${hours} h`;
}
