import { readDietary, saysNothing } from '@/domain/dietary/read';
import { folded } from '@/domain/folded';
import { LIMITS } from '@/domain/limits';
import { readWholeNumber } from '@/domain/reading';

import { factsIn, replyIn } from './details';
import type { Fact } from './entry';

/** The first that fits wins, so "Parent's first name" is a contact. */
const HEADINGS = [
  ['rowNumber', /^(?:#|no|nr|id|row|index)$/],
  ['dietary', /all?erg|diet|food|intoleran|medical/],
  ['siblings', /sibling|\bsibs?\b|brother|sister/],
  ['gift', /gift|\bpresents?\b/],
  ['other', /staying|\bdate\b|(?:parent|adult)s? (?:coming|attending)/],
  [
    'contact',
    /parent|\b(?:mum|mom|dad|tel|cell|mob)s?\b|mother|father|guardian|carer|contact|phone|mobile|mail|^number$/,
  ],
  ['rsvp', /rsvp|repl[iy]|response|coming|going|attend|status|confirmed/],
  [
    'surname',
    /^(?:(?:child|guest|pupil|student)s? )?(?:surname|last|(?:last|family|second) ?name)$/,
  ],
  [
    'name',
    /^(?:(?:child|children|kid|guest|pupil|student|invitee|friend|who|first|given|full|preferred|fore|name|your|of|and surname)s? ?)+$/,
  ],
  ['notes', /^$|note|comment|remark|detail|info/],
] as const;

export type Column = { heading: string; role: (typeof HEADINGS)[number][0] };

export function columnHeaded(heading: string): Column {
  const words = folded(heading)
    .replace(/['’.]|\(.*\)/g, '')
    .replace(/[^\p{L}\d#]+/gu, ' ')
    .trim();
  const [role] = HEADINGS.find(([, pattern]) => pattern.test(words)) ?? [];
  return { heading, role: role ?? (readDietary(heading).needs.length > 0 ? 'dietary' : 'other') };
}

function labelled(heading: string, cell: string): string {
  return `${heading.replace(/[:?]$/, '')}: ${cell}`;
}

/** A tick under "Vegetarian" or "Nut allergy" means what the heading says. */
function dietaryUnder(heading: string, cell: string): string {
  const namesNeed = readDietary(heading).needs.length > 0;
  if (replyIn(cell) === 'yes' || /^[x1]$/i.test(cell)) return heading.replace(/[:?]$/, '');
  if (!namesNeed) return cell;
  return saysNothing(cell) ? '' : labelled(heading, cell);
}

/** What a cell says. One that fits no field is kept in the contact note, under its heading. */
export function factsUnder({ heading, role }: Column, cell: string): Fact[] {
  if (/^[-–—]*$/.test(cell)) return [];
  const kept = [{ contactNote: labelled(heading, cell) }];
  switch (role) {
    case 'rowNumber':
      return /^\d{1,3}(?:\.0*)?$/.test(cell) ? [] : kept;
    case 'contact':
      return [{ contactNote: cell }];
    case 'gift':
      return [{ giftNote: cell }];
    case 'dietary':
      return [{ dietary: dietaryUnder(heading.replace(/ ?(?:\(|\be\.?g\b).*/, ''), cell) }];
    case 'rsvp': {
      const rsvp = replyIn(cell);
      return rsvp ? [{ rsvp }] : kept;
    }
    case 'siblings': {
      const count = readWholeNumber(cell.replace(/^\+|[.,]0+$/g, ''), 0, LIMITS.siblings);
      if (count.ok) return [{ siblings: count.value }];
      return /\w/.test(cell) && saysNothing(cell) ? [] : kept;
    }
    case 'notes': {
      // A "no" among the notes could answer anything, so it never stands for the reply.
      const facts = factsIn(cell);
      if (!facts.some((fact) => fact.rsvp)) return facts;
      return [facts.some((fact) => fact.dietary) ? { dietary: cell } : { contactNote: cell }];
    }
    default:
      return !saysNothing(cell) && factsIn(cell).some((fact) => fact.dietary)
        ? [{ dietary: cell }]
        : kept;
  }
}
