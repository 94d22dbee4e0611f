import { readDietary, saysNothing } from '@/domain/dietary/read';
import { type Rsvp, RSVPS } from '@/domain/records/guest';

import type { Fact } from './entry';

const REPLIES: Record<Rsvp, RegExp> = {
  pending:
    /^(?:pending|invited|sent|waiting|not yet|not replied|(?:no|awaiting) (?:reply|response|answer)(?: yet)?)$/,
  yes: /^(?:y|yes|yep|true|coming|going|attending|accepted|confirmed|can (?:come|make it)|[✅✔✓☑👍]+)$/u,
  no: /^(?:n|no|nope|false|declined|away|not (?:coming|going|attending)|(?:cant|cannot) (?:come|attend|make it)|[❌✗✘✖👎]+)$/u,
  maybe: /^(?:maybe|tbc|tbd|possibly|probably|hopefully|tentative|unsure|not sure|[?❓]+)$/u,
};

export function replyIn(text: string): Rsvp | undefined {
  const words = text
    .toLowerCase()
    .replace(/[.,!'’]|\ufe0f|[\u{1F3FB}-\u{1F3FF}]|\b(?:is|are|please|thanks|sorry)\b/gu, '')
    .trim();
  return RSVPS.find((rsvp) => REPLIES[rsvp].test(words));
}

const SIBLINGS =
  /^(?:(?:\+|plus) ?(\d)|(?:\+|&|plus|and|with|bringing)? ?(?:(\d)|a|one|his|her)? ?(?:(?:baby|little|big) )?(?:sibling|sib|brother|sister)(s?))$/i;

function siblingsIn(text: string): number | undefined {
  const [found, bare, counted, plural] = SIBLINGS.exec(text) ?? [];
  if (!found || (plural && !counted)) return undefined;
  return Number(bare ?? counted ?? 1);
}

const PHONE_OR_EMAIL = /[+(]{0,2}\d(?:[ ().-]{0,2}\d){6,}|[\w.+-]{1,64}@[\w-]+\.[\w.-]+/;
const PARENT =
  /\b(?:mum|mummy|mom|dad|daddy|mother|father|parent|carer|guardian|nanny|grandma|tel|phone|mobile)\b/i;
const ABOUT_DIET =
  /all?erg|intoleran|anaphyla|epi ?-?pen|\w[ -]free\b|\b(?:no|avoids?|eat) \S|\b(?:vegan|vegetarian|veggie|pesc[ae]tarian|halal|kosher|co?eliac|diabetic|gf|df)\b/i;

const DIET_LEAD_IN =
  /^(?:(?:no|severe|mild|strict|tree|allergic|intolerant|diabetic|avoids?|epi ?-?pen)(?:ly)?\b|allerg\w+(?::| to))/i;
const NAME_PARTICLE =
  /^(?:d[aeiou]|de[lnr]|della|d[ao]s|v[ao]n|te[nr]|l[ae]|[ae]l|bint?|ibn|ap|d)[ '’-]/;

export function isContact(text: string): boolean {
  return PHONE_OR_EMAIL.test(text) || PARENT.test(text);
}

/** "Nuts" is, but "Tom Fish" is not. */
function isPlainlyDietary(text: string): boolean {
  const { needs, unmatched } = readDietary(text);
  return ABOUT_DIET.test(text) || (needs.length > 0 && unmatched.length === 0);
}

export function isReplyOrSiblings(text: string): boolean {
  return replyIn(text) !== undefined || siblingsIn(text) !== undefined;
}

/** Whether the text says something about a child, where another name could have stood. */
export function isDetail(text: string): boolean {
  return (
    isReplyOrSiblings(text) ||
    isContact(text) ||
    isPlainlyDietary(text) ||
    /^(?:none|n\/a|sorry|\d+)$/i.test(text)
  );
}

/** Whether a name ends before these words, though nothing marks it: "Ava nut allergy", "Leo +1". */
export function opensDetail(text: string, name: string): boolean {
  // These belong with the word before them, as in "Ava N" and "Kiwi allergy".
  if (/^(?:[a-z]\.?|allergy|intoleran\w+)$/i.test(text)) return false;
  if (isReplyOrSiblings(text) || text.search(PHONE_OR_EMAIL) === 0 || text.search(PARENT) === 0)
    return true;
  const isLowerCase = /^\p{Ll}/u.test(text) && !NAME_PARTICLE.test(text);
  if (isLowerCase && /^\p{Lu}/u.test(name)) return isPlainlyDietary(text);
  const [firstWord = ''] = text.split(/[^\p{L}]/u);
  const isSurname =
    !ABOUT_DIET.test(firstWord) && DIET_LEAD_IN.test(text.slice(firstWord.length + 1));
  const leadsIn =
    DIET_LEAD_IN.test(text) || (!isSurname && readDietary(firstWord).needs.length > 0);
  return leadsIn && (ABOUT_DIET.test(text) || (isLowerCase && !name));
}

/** Nothing for a part that could be about anything. */
function factIn(part: string): Fact | undefined {
  if (isReplyOrSiblings(part)) return { rsvp: replyIn(part), siblings: siblingsIn(part) };
  const words = part.replace(PHONE_OR_EMAIL, '').trim();
  if (isPlainlyDietary(words))
    return { dietary: words, contactNote: PHONE_OR_EMAIL.exec(part)?.[0] };
  if (isContact(part)) return { contactNote: part };
  const isAboutFood =
    readDietary(part).needs.length > 0 || (/[a-z]/i.test(part) && saysNothing(part));
  return isAboutFood ? { dietary: part } : undefined;
}

/** Sorts a remark into fields. A part that fits none stays with a food beside it, or else with the contact. */
export function factsIn(remark: string): Fact[] {
  const parts = remark
    .split(/[,;\t]| [-–—] /)
    .map((part) => part.trim())
    .filter(Boolean);
  const facts = parts.map(factIn);
  const isAboutFood = facts.some((fact) => fact?.dietary);
  return parts.map((part, index) => {
    const namesParent = /^\p{Lu}/u.test(part) && facts[index + 1]?.contactNote;
    return (
      facts[index] ?? (isAboutFood && !namesParent ? { dietary: part } : { contactNote: part })
    );
  });
}
