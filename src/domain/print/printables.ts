import { bagCount } from '@/domain/bags/cost';
import type { Day, TimeFormat } from '@/domain/calendar';
import type { Pack } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';
import type { Guest } from '@/domain/records/guest';

import { bingo } from './bingo';
import { certificates } from './certificates';
import { attendingGuests, birthdayChild, invitedGuests, toppedUp, withSiblings } from './children';
import { invitations } from './invitations';
import { nameTags } from './nameTags';
import { placemat } from './placemat';
import type { Artwork, Printout } from './printout';
import { thankYouCards } from './thankYouCards';
import { wordSearch } from './wordSearch';

/** `guests` are those to name. With none, names are left blank. */
type Order = { plan: Plan; pack: Pack; guests: Guest[]; today: Day; timeFormat: TimeFormat };

type Printable = {
  name: string;
  blurb: string;
  /** Whose names it can carry, and what to say while there is nobody. */
  naming?: { guests: (plan: Plan) => Guest[]; whenNobody: string };
  layOut: (order: Order) => Artwork;
};

const INVITED = {
  guests: invitedGuests,
  whenNobody: 'Add guests to print these with their names on.',
};
const ATTENDING = {
  guests: attendingGuests,
  whenNobody: 'Once guests say yes, these can carry their names.',
};

const LIST = {
  placemat: {
    name: 'Colouring placemat',
    blurb: 'A scene to colour and a puzzle. Print one for each place.',
    layOut: ({ plan }) => placemat(plan.party),
  },
  bingo: {
    name: 'Bingo',
    blurb: "A card each and a caller's sheet",
    naming: INVITED,
    layOut: ({ plan, pack, guests }) => {
      const named = guests.length > 0 ? [birthdayChild(plan), ...withSiblings(guests)] : [];
      return bingo(plan.party, pack, toppedUp(named, plan.party.guestCount + 1));
    },
  },
  'word-search': {
    name: 'Word search',
    blurb: 'Sized to their age, with the answers',
    layOut: ({ plan, pack }) => wordSearch(plan.party, pack),
  },
  invitation: {
    name: 'Invitation',
    blurb: 'With the day, time and place filled in',
    naming: INVITED,
    layOut: ({ plan, guests, ...occasion }) =>
      invitations({ ...occasion, party: plan.party }, guests),
  },
  'thank-you': {
    name: 'Thank-you card',
    blurb: 'Ready written, or with room to write',
    naming: ATTENDING,
    layOut: ({ plan, pack, guests }) => thankYouCards(plan.party, pack, guests),
  },
  certificate: {
    name: 'Certificate',
    blurb: 'An award for every child who comes',
    naming: ATTENDING,
    layOut: ({ plan, pack, guests }) =>
      certificates(
        plan.party,
        pack,
        guests.length > 0
          ? [birthdayChild(plan), ...withSiblings(guests)]
          : toppedUp([], pack.wording.certificates.length),
      ),
  },
  'name-tags': {
    name: 'Party bag name tags',
    blurb: 'One for every bag, spares too',
    naming: INVITED,
    layOut: ({ plan: { party }, guests }) =>
      nameTags(party, toppedUp(withSiblings(guests), bagCount(party))),
  },
} satisfies Record<string, Printable>;

export type PrintableId = keyof typeof LIST;
export const PRINTABLES: Record<PrintableId, Printable> = LIST;

export function printoutOf(id: PrintableId, order: Order): Printout {
  return { ...PRINTABLES[id].layOut(order), title: PRINTABLES[id].name };
}
