import { readDietary } from '@/domain/dietary/read';
import type { Rsvp } from '@/domain/records/guest';

import { factsIn, isContact, isDetail, isReplyOrSiblings, opensDetail, replyIn } from './details';
import { guestNamed, type PastedList, withFacts } from './entry';
import { isName, splitName, withoutMarker } from './names';

/** The time and sender that a chat app puts before a copied message. */
const CHAT_STAMP = /^(?:\[\d[\d/.,: apm]{7,}\]|\d[\d/.]+, [\d: apm]+ -) [^:]{1,40}:/i;
const BETWEEN_NAMES = /((?:[,;\t、] ?(?:and |& )?| (?:and|&|\/) | \+ (?!\d))(?![^()[\]]*[)\]]))/i;

/** Whether `piece` is another child, or more about the child in `entry`. */
function startsEntry(entry: string, separator: string, piece: string): boolean {
  const next = splitName(piece);
  if (!next.name || isDetail(next.name) || opensDetail(piece, '')) return false;

  const [remark] = splitName(entry.replace(/\([^()]*\)|\[[^[\]]*\]/g, '')).remarks;
  const unfinished = remark?.replace(/^[\s,]+/, '');
  if (!unfinished || isReplyOrSiblings(unfinished) || next.remarks.length > 0) return true;
  // Only its capital tells the Leo of "Ava - nuts, Leo" from the kiwi of "Ava - nuts, kiwi".
  return (
    !separator.startsWith(' ') &&
    /^[\p{Lu}\p{Lo}]/u.test(piece) &&
    !/^\p{Lu}\p{Ll}/u.test(unfinished)
  );
}

/** One entry a child: "Ava (nuts, eggs), Leo and Mia" has three. */
function entriesIn(line: string): string[] {
  const [first = '', ...rest] = line.split(BETWEEN_NAMES);
  const entries: string[] = [];
  let entry = first;
  for (let index = 0; index < rest.length; index += 2) {
    const separator = rest[index] ?? '';
    const piece = rest[index + 1]?.trim();
    if (!piece) continue;
    if (!entry || startsEntry(entry, separator, piece)) {
      entries.push(entry);
      entry = piece;
    } else {
      const isMidRemark = splitName(entry).remarks.length > 0 && !/[)\]]$/.test(entry);
      entry += (isMidRemark ? separator : ' - ') + piece;
    }
  }
  return [...entries, entry].filter(Boolean);
}

/** Gives each child of "1. Ava 2. Leo" a line, and a label such as "Girls:" or a chat's stamp too. */
function unfolded(line: string): string[] {
  const [stamp = ''] = CHAT_STAMP.exec(line) ?? [];
  const message = line.slice(stamp.length).replace(/["“”]/g, '').trim();
  const [, label = '', names = ''] = /^([^:]+):\s*(\p{L}.*|1[.)].*)$/u.exec(message) ?? [];
  const isLabel =
    label &&
    (replyIn(label) || (withoutMarker(label) && !isName(splitName(withoutMarker(label)).name)));
  const parts =
    isLabel && !isDetail(names) && !/^(?:notes?|source)$/i.test(label)
      ? [`${label}:`, names]
      : [message];
  return [
    stamp,
    ...parts.flatMap((part) =>
      /^\d+[.)]/.test(part) ? part.split(/,? (?<!\([^()]*)(?=\d{1,3}[.)](?: ?\p{L}|$))/u) : [part],
    ),
  ];
}

/** Adds "07700 900123" or "nut allergy", on a line of its own, to the child above. */
function addToLastGuest(list: PastedList, text: string): boolean {
  const last = list.guests.at(-1);
  // "Vegetarian: Mia and Zoe" and "No nuts please, everyone" are not about the child above.
  const isAboutOthers =
    !isContact(text) &&
    readDietary(text).unmatched.some((words) => /^\p{Lu}|everyone/u.test(words));
  if (!last || isAboutOthers) return false;
  list.guests.splice(-1, 1, withFacts(last, factsIn(text)));
  return true;
}

function addEntries(list: PastedList, line: string, rsvp: Rsvp | undefined): void {
  const entries = entriesIn(withoutMarker(line)).map((entry) => ({ entry, ...splitName(entry) }));
  if (!isName(entries[0]?.name ?? '')) {
    list.skipped.push(line);
    return;
  }
  for (const { entry, name, remarks } of entries) {
    if (isName(name)) list.guests.push(guestNamed(name, [{ rsvp }, ...remarks.flatMap(factsIn)]));
    else list.skipped.push(entry);
  }
}

/** Reads a list from a chat or a note. A heading such as "Coming:" answers for the names under it. */
export function readLines(text: string): PastedList {
  const list: PastedList = { guests: [], skipped: [] };
  let sectionReply: Rsvp | undefined;
  let isUnderGuest = false;
  for (const line of text.split('\n').flatMap(unfolded)) {
    const content = withoutMarker(line);
    const skippedSoFar = list.skipped.length;
    if (!/[\p{L}\d]/u.test(content)) continue;
    const reply = replyIn(content.replace(/(?: ?\(\d+\))?:?$/, ''));
    if (CHAT_STAMP.test(line)) {
      list.skipped.push(line);
    } else if (reply || (content.endsWith(':') && !/^\d/.test(line))) {
      sectionReply = reply;
      list.skipped.push(line);
    } else if (!opensDetail(content, '')) {
      addEntries(list, line, sectionReply);
    } else if (!isUnderGuest || !addToLastGuest(list, content)) {
      list.skipped.push(line);
    }
    isUnderGuest = list.skipped.length === skippedSoFar;
  }
  return list;
}
