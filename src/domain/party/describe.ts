import { formatClock, formatDay, type TimeFormat } from '@/domain/calendar';
import type { Venue } from '@/domain/packs/vocabulary';
import type { Party } from '@/domain/records/party';

import { clockAt, dayAt, type Timing } from './timing';

export const VENUE_LABELS: Record<Venue, string> = {
  home: 'Home',
  hall: 'Hall',
  outdoor: 'Outdoor',
};

const VENUE_PHRASES: Record<Venue, string> = {
  home: 'At home',
  hall: 'In a hall',
  outdoor: 'Outdoors',
};

export function partyTitle(party: Pick<Party, 'childName' | 'childAge'>): string {
  return `${party.childName} turns ${party.childAge}`;
}

/** The venue's name and address, or its kind until the parent gives one. */
export function venueLine(party: Party): string {
  return party.venueName || VENUE_PHRASES[party.venueType];
}

/** The weekday at an offset from the start, when that is not the party's date. */
export function otherWeekday(party: Timing, offsetMin: number): string | undefined {
  const day = dayAt(party, offsetMin);
  return day === party.date ? undefined : formatDay(day, 'weekday');
}

/** "16:00", or "Sun 10:00" on another date. */
export function timeAt(party: Timing, offsetMin: number, timeFormat: TimeFormat): string {
  const clock = formatClock(clockAt(party, offsetMin), timeFormat);
  const weekday = otherWeekday(party, offsetMin);
  return weekday ? `${weekday} ${clock}` : clock;
}

export function timeRange(party: Timing, timeFormat: TimeFormat): string {
  const joiner = otherWeekday(party, party.durationMin) ? ' to ' : '–';
  return timeAt(party, 0, timeFormat) + joiner + timeAt(party, party.durationMin, timeFormat);
}
