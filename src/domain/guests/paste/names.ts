import { LIMITS } from '@/domain/limits';

import { opensDetail } from './details';

const MOST_WORDS_IN_A_NAME = 6;

const LIST_MARKER =
  /^(?:[\s*•◦▪●○·‣>#☐–—-]|\[[ x]?\]|\(?\d{1,3}(?:\ufe0f?\u20e3|[.):-](?!\d)|\s(?!\d)|$)|\(?[a-z]\))+/;
const TITLE_WORDS =
  /\b(?:party|birthday|guests|guest ?list|class|reception|nursery|school|village hall|saturday|register|invite[ds]?|invitees|invitations?|rsvps?|names?|children|kids|girls|boys|friends|cousins|(?:sub)?totals?|count|please|thanks|thank you|hello|everyone|who|exported|generated|printed|updated|sent from)\b|^(?:list|guest|child|family|notes?|source|hi|hi all|xx+|end)$/i;

/** Takes off a bullet or a number, and a chat's bold and italic marks. */
export function withoutMarker(line: string): string {
  return line
    .replace(LIST_MARKER, '')
    .replace(/^_+|[*_]+$/g, '')
    .trim();
}

function hasLetters(text: string): boolean {
  return /\p{L}/u.test(text);
}

/** False of a title, a total, a date or a sentence. One figure may follow a name, as in "Ava 2". */
export function isName(text: string): boolean {
  return (
    hasLetters(text) &&
    text.length <= LIMITS.titleLength &&
    text.split(' ').length <= MOST_WORDS_IN_A_NAME &&
    !TITLE_WORDS.test(text) &&
    !/[@=]|^\d|\d{4}|\d(?:st|nd|rd|th| ?[ap]m)\b|\b(?:year|page|sheet) ?\d/i.test(text)
  );
}

/** Parts "Ava (nut allergy) - 07700 900123" into the name and what is said about the child. */
export function splitName(text: string): { name: string; remarks: string[] } {
  const asides: string[] = [];
  const plain = text
    // Brackets round a dialling code belong to the phone number.
    .replace(
      /[([](?!\d+\) ?\d)([^()[\]]*)(?:[)\]]|$)|([✅✔✓☑👍❌✗✘✖👎❓]|\?+$)/gu,
      (_, inner?: string, sign?: string) => {
        asides.push(inner ?? sign ?? '');
        return ' ';
      },
    )
    .trim();
  const [head = '', ...tail] = plain.split(/ -|- |[–—]|:(?!\d\d\b|\/)|-(?=\d{5})/);
  const words = head.trim().split(/\s+/);
  const end = words
    .slice(0, MOST_WORDS_IN_A_NAME + 1)
    .findIndex((_, index) => index > 0 && opensDetail(words.slice(index).join(' '), head));
  const runOn = end < 0 ? [] : words.splice(end);
  return {
    name: words
      .join(' ')
      .replace(/^[^\p{L}\d]+|(?:[^\p{L}\p{M}\d.]|\ufe0f)+$/gu, '')
      .replace(/(\p{L}{3})\.+$/u, '$1'),
    remarks: [...asides, [runOn.join(' '), ...tail].join(',')].filter((remark) =>
      /[^\s,]/.test(remark),
    ),
  };
}
