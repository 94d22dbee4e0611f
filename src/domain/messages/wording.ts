import { formatClock, formatDay, type TimeFormat } from '@/domain/calendar';
import { venueLine } from '@/domain/party/describe';
import { clockAt, dayAt } from '@/domain/party/timing';
import type { Party } from '@/domain/records/party';

import { wholeCharacters } from './link';

/** Puts the child's name and age into a line of a pack's wording. */
export function personalised(line: string, party: Party): string {
  return line.replace(/\{name\}|\{age\}/g, (slot) =>
    slot === '{name}' ? party.childName : String(party.childAge),
  );
}

/** A message of these paragraphs, leaving out the empty ones. */
export function messageOf(...paragraphs: string[]): string {
  return paragraphs.map(wholeCharacters).filter(Boolean).join('\n\n');
}

function placeOf(party: Party): string {
  return party.venueName || `${venueLine(party)} (address to follow)`;
}

/** Nobody drops off a toddler. */
export function parentsStay(party: Party): boolean {
  return party.childAge <= 3;
}

/** When, until when and where, a line each. A pickup on another day names that day. */
export function arrangements(party: Party, timeFormat: TimeFormat, place = placeOf(party)): string {
  const clock = (offsetMin: number): string => formatClock(clockAt(party, offsetMin), timeFormat);
  const lastDay = dayAt(party, party.durationMin);
  const pickupDay = lastDay === party.date ? '' : `${formatDay(lastDay, 'long')}, `;
  return [
    `When: ${formatDay(party.date, 'long')}, ${clock(0)}`,
    `${parentsStay(party) ? 'Ends' : 'Pickup'}: ${pickupDay}${clock(party.durationMin)}`,
    `Where: ${place}`,
  ].join('\n');
}
