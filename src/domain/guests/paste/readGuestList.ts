import { LIMITS } from '@/domain/limits';
import { accept, type Reading, refuse } from '@/domain/reading';

import type { PastedList } from './entry';
import { readLines } from './lines';
import { readTable } from './table';

export type { PastedGuest } from './entry';

const MAX_PASTE_LENGTH = 40_000;
const MAX_LINE_LENGTH = 3000;

/** Evens out line ends and spaces, and drops the unseen marks that chats and spreadsheets add. */
function tidied(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/(?![\t\n])[\p{Cc}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/gu, '')
    .replace(/[^\S\t\n]+/g, ' ');
}

function withinLimits(list: PastedList): Reading<PastedList> {
  const { guests } = list;
  if (guests.length === 0) return refuse('No names found. Put one child on each line.');
  if (guests.length > LIMITS.records) {
    return refuse(
      `That is ${guests.length} names, and a party holds up to ${LIMITS.records}. Paste a shorter list.`,
    );
  }
  const wordy = guests.find(({ contactNote, dietary, giftNote }) =>
    [contactNote, dietary, giftNote].some((note) => note.length > LIMITS.noteLength),
  );
  return wordy
    ? refuse(
        `A note for ${wordy.childName} is too long. Keep it to ${LIMITS.noteLength} characters.`,
      )
    : accept(list);
}

/** Reads names as parents have them: in a sentence, a chat list or spreadsheet rows. */
export function readGuestList(pasted: string): Reading<PastedList> {
  if (pasted.length > MAX_PASTE_LENGTH) {
    return refuse(
      `That is too long for a guest list. Paste just the names, up to ${LIMITS.records}.`,
    );
  }
  const text = tidied(pasted);
  if (!text.trim()) return refuse('Paste or type some names.');
  const longLine = text.split('\n').findIndex((line) => line.length > MAX_LINE_LENGTH);
  if (longLine >= 0) return refuse(`Line ${longLine + 1} is too long. Put one child on each line.`);

  const reading = readTable(text) ?? accept(readLines(text));
  return reading.ok ? withinLimits(reading.value) : reading;
}
