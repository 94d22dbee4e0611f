import { LIMITS } from '@/domain/limits';
import { type Plan, putRecord } from '@/domain/plan';
import { accept, type Reading, type Readings, readText, readWholeNumber } from '@/domain/reading';
import type { Guest } from '@/domain/records/guest';

type GuestValues = Pick<
  Guest,
  'childName' | 'contactNote' | 'rsvp' | 'siblings' | 'dietary' | 'needs' | 'giftNote'
>;
export type GuestDraft = Omit<GuestValues, 'siblings'> & { siblings: string };

export function guestDraft(guest: Guest | undefined): GuestDraft {
  const {
    childName = '',
    contactNote = '',
    rsvp = 'pending',
    siblings = 0,
    dietary = '',
    needs = [],
    giftNote = '',
  } = guest ?? {};
  return { childName, contactNote, rsvp, siblings: String(siblings), dietary, needs, giftNote };
}

export function readChildName(typed: string): Reading<string> {
  return readText(typed.replace(/\s+/g, ' '), LIMITS.nameLength, "Enter the child's name.");
}

export function readGuestDraft(draft: GuestDraft): Readings<GuestValues> {
  return {
    childName: readChildName(draft.childName),
    contactNote: readText(draft.contactNote, LIMITS.noteLength),
    rsvp: accept(draft.rsvp),
    siblings: readWholeNumber(draft.siblings || '0', 0, LIMITS.siblings),
    dietary: readText(draft.dietary, LIMITS.noteLength),
    needs: accept(draft.needs),
    giftNote: readText(draft.giftNote, LIMITS.noteLength),
  };
}

/** Adds the guest if the id is new. */
export function saveGuest(plan: Plan, id: string, values: GuestValues): Plan {
  const guest = plan.guests.find((other) => other.id === id);
  return putRecord(plan, 'guests', {
    ...(guest ?? { id, partyId: plan.party.id, thankYouSent: false }),
    ...values,
  });
}
