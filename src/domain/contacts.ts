import { sortedBy } from './lists';

/** A way to reach someone: `label` as the parent wrote it, `href` as a device opens it. */
export type Contact = { kind: 'phone' | 'email'; label: string; href: string };

/** Whatever a pasted link has after the address is matched too, so that it is dropped. */
const EMAIL = /[\p{L}\d_][\p{L}\d._%&+'-]*@(?:[\p{L}\d-]+\.)+\p{L}{2,}(?:\?\S+)?/gu;

/** Runs of digits that nobody can ring. */
const LOOKALIKES = {
  webAddress: /(?:https?:\/\/|www\.|\b[a-z][\w-]*\.[a-z]{2,}\/)\S+/gi,
  reference:
    /\b(?:ref|reference|invoice|account|acct?|a\/c|sort code|policy|postcode|zip|(?:order|charity) ?(?:no|number|#))(?: no| number| code)?[ .:#]*\d+(?:-\d+)*/gi,
  iban: /\b[A-Z]{2}\d{2}(?: [A-Z\d]{4}){3,7}(?: \d{1,3}\b)?/g,
  date: /(?<![\d+])(?:20\d\d([./-])[01]?\d\1[0-3]?\d|[0-3]?\d([./-])[0-3]?\d\2(?:20\d\d)|(?<!\d )[0-3]?\d [01]?\d 20\d\d)(?!\d)/g,
  shortDate: /(?<!\d[./-]?|\+)(?:[0-3]?\d([./-])[0-3]?\d\1\d\d(?!\1?\d)-?)+/g,
  time: /\b\d{1,2}:\d\d(?!\d)|\b(?:\d{1,2}-)?\d{1,2}(?:\.\d\d)? ?[ap]m\b/gi,
  hours: /(?<!\d[ .-]?|\) ?)[0-2]?\d\.?(?:[03]0|[14]5) ?- ?[0-2]?\d\.?(?:[03]0|[14]5)(?!\d)/g,
  price:
    /(?:[£$€¥₹₩₦]|\b(?:rs|rp|kr|gbp|usd|eur|inr|jpy)\.?) ?\d+(?:[.,]\d{1,3}\b| \d00\b)*|\b\d+(?:[.,]\d+| \d00)* ?(?:[€円]|(?:kr|gbp|usd|eur|inr|jpy|yen|rupees)\b)(?! ?\d)/gi,
  millions: /(?<!\d[ .-]?|\+|\) ?)[1-9]\d?([ .])\d{3}\1\d00(?![ .-]?\d)/g,
  zipCode: /(?<!\+\d{1,3} (?:\d\d )?|\) ?)\b\d{5}-\d{4}\b/g,
};

/** British and North American numbers have a known length, so digits beside them are left out. */
const FAMILIAR_NUMBER = new RegExp(
  `(?<![\\d+])(?:${[
    /\(?(?:\+ ?|00)44\)?[ .-]?(?:\(0\) ?|0)?[1-9](?:[ .-]?\d){9}/,
    /(?:\+ ?1[ .-]?|\b1[ .-]?)?(?:\([2-9]\d\d\)|\b[2-9]\d\d)[ .-]?\d{3}[ .-]?\d{4}/,
    /\(?(?:\+ ?|\b00)[1-9](?:[ .-]?[()]?[ .-]?\d){7,15}/,
    /\(?\b0[1-9](?:\d{3}\)?[ -]{0,3}\d{3}[ -]?\d{3}|\d\d\)?[ -]{0,3}\d{3}[ -]{0,3}\d{4}|\d\)?[ -]{0,3}\d{4}[ -]{0,3}\d{4})/,
  ]
    .map(({ source }) => source)
    .join('|')})(?![.-]?\\d)`,
  'g',
);
const ANY_NUMBER = /(?<![\w#]|[A-Z]-|\d[.-])\(?\d(?:[ .-]?[()]?[ .-]?\d){6,}\b/g;

/** Numbers copied from a phone's contacts carry invisible marks and unusual spaces and dashes. */
function plain(note: string): string {
  return note
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/’/g, "'")
    .replace(/ +/g, ' ');
}

function asEmail(found: string): Contact {
  const label = found.replace(/\?.*/, '');
  const address = label.split('@').map(encodeURIComponent).join('@');
  return { kind: 'email', label, href: `mailto:${address}` };
}

function asPhone(found: string): Contact | undefined {
  const label = found.includes(')') ? found : found.replace(/^\(/, '');
  // The 0 of "+44 (0)20" is dialled only without the country's code.
  const dialled = label
    .replace(/(?!^)\(0\)/, '')
    .replace(/[^\d+]/g, '')
    .replace(/^(\+44|0044)0/, '$1');
  return /^\+?\d{7,15}$/.test(dialled)
    ? { kind: 'phone', label, href: `tel:${dialled}` }
    : undefined;
}

/** The phone numbers and email addresses in a note, each once, in the order written. */
export function contactsIn(note: string): Contact[] {
  const found: { at: number; contact: Contact }[] = [];
  let unread = plain(note);

  function take(pattern: RegExp, read?: (text: string) => Contact | undefined): void {
    for (const match of unread.matchAll(pattern)) {
      const contact = read?.(match[0]);
      if (contact) found.push({ at: match.index, contact });
    }
    unread = unread.replace(pattern, (text) => '\n'.repeat(text.length));
  }

  take(EMAIL, asEmail);
  for (const pattern of Object.values(LOOKALIKES)) take(pattern);
  take(FAMILIAR_NUMBER, asPhone);
  take(ANY_NUMBER, asPhone);

  const contacts = sortedBy(found, ({ at }) => at).map(({ contact }) => contact);
  const links = contacts.map(({ href }) => href.toLowerCase());
  return contacts.filter(({ href }, index) => links.indexOf(href.toLowerCase()) === index);
}

/** Whether a note has words or figures that its contacts' labels leave out. */
export function saysMoreThanContacts(note: string): boolean {
  const rest = contactsIn(note).reduce((text, { label }) => text.replace(label, ''), plain(note));
  return /[^\s,;./|]/.test(rest);
}
