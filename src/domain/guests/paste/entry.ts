import type { Guest } from '@/domain/records/guest';

export type PastedGuest = Pick<
  Guest,
  'childName' | 'contactNote' | 'rsvp' | 'dietary' | 'giftNote' | 'siblings'
>;

/** `skipped` holds the titles, headings and footers that were left out. */
export type PastedList = { guests: PastedGuest[]; skipped: string[] };

/** Something that a list says about a child. */
export type Fact = Partial<Omit<PastedGuest, 'childName'>>;

function joined(first: string, second = ''): string {
  return [first, second].filter(Boolean).join(', ');
}

export function withFacts(guest: PastedGuest, facts: readonly Fact[]): PastedGuest {
  return facts.reduce<PastedGuest>(
    (known, fact) => ({
      childName: known.childName,
      contactNote: joined(known.contactNote, fact.contactNote),
      rsvp: fact.rsvp ?? known.rsvp,
      dietary: joined(known.dietary, fact.dietary),
      giftNote: joined(known.giftNote, fact.giftNote),
      siblings: fact.siblings ?? known.siblings,
    }),
    guest,
  );
}

export function guestNamed(childName: string, facts: readonly Fact[]): PastedGuest {
  return withFacts(
    { childName, contactNote: '', rsvp: 'pending', dietary: '', giftNote: '', siblings: 0 },
    facts,
  );
}
