import { formatClock, formatMinutes, type TimeFormat } from '@/domain/calendar';
import { clockChange } from '@/domain/runSheet/clockChange';
import { stageOf } from '@/domain/runSheet/steps';
import { counted } from '@/domain/words';

import { EXTRA_MINUTES, extraMinutesFor } from './retime';
import { type LiveStep, MINUTE_MS } from './timetable';

/** What the clock on the wall shows at a moment. */
export function wallClock(moment: number | Date, timeFormat: TimeFormat): string {
  const date = new Date(moment);
  return formatClock(date.getHours() * 60 + date.getMinutes(), timeFormat);
}

export function lengthLabel({ from, to }: LiveStep): string {
  return formatMinutes(Math.round((to - from) / MINUTE_MS));
}

/** "7:42" for the last hour, and hours and minutes before that. */
export function timeLeft(until: number, now: Date): { figure: string; unit?: string }[] {
  const seconds = Math.max(0, Math.ceil((until - now.getTime()) / 1000));
  const minutes = Math.floor(seconds / 60);
  const padded = (count: number): string => String(count % 60).padStart(2, '0');
  if (minutes < 60) return [{ figure: `${minutes}:${padded(seconds)}` }];
  return [
    { figure: String(Math.floor(minutes / 60)), unit: 'h' },
    { figure: padded(minutes), unit: 'min' },
  ];
}

/** Says which time stays put while this step runs, and when the slack before it runs out. */
export function slackLine(
  timetable: readonly LiveStep[],
  index: number,
  timeFormat: TimeFormat,
): string {
  const current = timetable[index];
  const fixed =
    current && timetable.slice(index).find(({ step }) => stageOf(step) !== stageOf(current.step));
  if (!fixed) return 'This is the last step';

  const change = clockChange(current.from, fixed.from);
  const time = wallClock(fixed.from, timeFormat) + (change ? `, after ${change}` : '');
  const isPickup = stageOf(fixed.step) === 'pickup';
  const extra = extraMinutesFor(timetable, index);
  if (extra === EXTRA_MINUTES)
    return `${isPickup ? 'Pickup stays' : 'Guests still arrive'} at ${time}`;
  const slack = extra === 0 ? 'No more slack' : `Only ${counted(extra, 'minute')} of slack`;
  return `${slack} before ${isPickup ? 'pickup' : 'guests arrive'} at ${time}`;
}
