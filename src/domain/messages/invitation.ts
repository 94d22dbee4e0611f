import { type Day, formatDay, type TimeFormat } from '@/domain/calendar';
import type { Pack } from '@/domain/packs/schema';
import { isOvernight } from '@/domain/party/timing';
import type { Party } from '@/domain/records/party';
import { clockChangeNotice } from '@/domain/runSheet/clockChange';

import { rsvpByToQuote } from './rsvpBy';
import { arrangements, messageOf, parentsStay, personalised } from './wording';

const ALLERGY_QUESTION = 'Does your child have any allergies or dietary needs?';
const EARLY_ORDINALS: Partial<Record<number, string>> = { 1: '1st', 2: '2nd', 3: '3rd' };

/** Which of the pack's openings is in use: the first, if the stored one is not in this pack. */
export function openingIndex(party: Party, pack: Pack): number {
  return party.inviteOpening < pack.wording.openings.length ? party.inviteOpening : 0;
}

function occasion({ childName, childAge }: Party): string {
  return `${childName}'s ${EARLY_ORDINALS[childAge] ?? `${childAge}th`} birthday party`;
}

function byWhen(party: Party, today: Day): string {
  // The archive shows the invitation as it read when it went out.
  const day = rsvpByToQuote(party, party.status === 'archived' ? (party.rsvpBy ?? today) : today);
  return day ? `by ${formatDay(day, 'long')}` : 'as soon as you can';
}

function outdoorsNote({ venueType, backupVenue }: Party): string {
  if (venueType !== 'outdoor') return '';
  return `We will be outside, so dress for the weather.${backupVenue && `\nIf it pours: ${backupVenue}`}`;
}

function sleepoverNote(party: Party): string {
  if (!isOvernight(party)) return '';
  return [
    'It is a sleepover, so please bring a sleeping bag, pyjamas and a toothbrush.',
    clockChangeNotice(party),
  ]
    .join(' ')
    .trim();
}

export function invitationMessage(
  party: Party,
  pack: Pack,
  today: Day,
  timeFormat: TimeFormat,
): string {
  return messageOf(
    personalised(pack.wording.openings[openingIndex(party, pack)] ?? '', party),
    `${occasion(party)}\n${arrangements(party, timeFormat)}`,
    sleepoverNote(party),
    outdoorsNote(party),
    parentsStay(party) ? 'Grown-ups, please stay and join in.' : '',
    party.inviteNote,
    `Please reply ${byWhen(party, today)}. ${ALLERGY_QUESTION}`,
  );
}

/** It names no guest, so that it can go to a group chat without showing anyone up. */
export function nudgeMessage(party: Party, today: Day, timeFormat: TimeFormat): string {
  return messageOf(
    `Hello! We are counting heads for ${occasion(party)}, and would love to know if you can make it.`,
    arrangements(party, timeFormat),
    `Please send a yes or no ${byWhen(party, today)}. ${ALLERGY_QUESTION}`,
  );
}
