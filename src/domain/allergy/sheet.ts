import { dietaryFlag, dietaryNote } from '@/domain/dietary/guest';
import { NEED_LABELS, NUTS } from '@/domain/dietary/labels';
import { namesByCause } from '@/domain/dietary/match';
import { readDietary } from '@/domain/dietary/read';
import { byName, childrenToCheck } from '@/domain/guests/headcount';
import { chosenOn } from '@/domain/ideas/shelves';
import { sumOf } from '@/domain/lists';
import type { Pack } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';
import type { Guest, Rsvp } from '@/domain/records/guest';
import { capitalised, counted, listed } from '@/domain/words';

import { type Exposure, exposuresOf } from './exposures';

export const LABEL_ADVICE =
  "This goes by what things usually contain. Read every label, and ask the child's parent if in doubt.";

const OPEN_REPLIES: Partial<Record<Rsvp, string>> = { pending: 'No reply yet', maybe: 'May come' };

type Check = { name: string; art: string; cause: string };

export type ChildEntry = {
  id: string;
  name: string;
  /** A short badge, such as "Nuts". */
  flag: string;
  /** Set while it is not certain that they are coming. */
  reply: string | undefined;
  /** As the parent typed it, then any chips that it does not explain. */
  note: string;
  contact: string;
  /** "3 things to check", or why nothing is listed. */
  verdict: string;
  places: { place: string; items: Check[] }[];
  /** A sentence on the words in the note that no chip covers. */
  notChecked: string | undefined;
};

export type AllergySheet = {
  children: ChildEntry[];
  /** What could not be checked for anyone. */
  notChecked: { name: string; art: string; reason: string }[];
};

/** The causes in the words that the other screens' warnings use: "Gluten, not vegan". */
function causeOf(alone: [Guest], { contents }: Exposure): string {
  const causes = [...namesByCause(alone, contents).keys()];
  return capitalised(causes.join(', ').toLowerCase());
}

/** Words that match no chip, and those whose chip the parent switched off. */
function uncheckedWords(guest: Guest): string[] {
  const { needs, unmatched } = readDietary(guest.dietary);
  const switchedOff = needs.filter((need) => !guest.needs.includes(need));
  return [...unmatched, ...switchedOff.map((need) => NEED_LABELS[need].toLowerCase())];
}

function verdictOn(guest: Guest, found: number): string {
  if (found > 0) return `${counted(found, 'thing')} to check`;
  if (guest.needs.some((need) => NUTS.includes(need)))
    return 'No match in what could be checked, but cake, biscuits and chocolate often say “may contain nuts”. Read the labels.';
  return guest.needs.length > 0
    ? 'No match in what could be checked. Still read the labels.'
    : 'Bunting cannot check for this. Go through the menu with their parent.';
}

function entryFor(guest: Guest, exposures: [string, Exposure[]][]): ChildEntry {
  const alone: [Guest] = [guest];
  const places = exposures
    .map(([place, items]) => ({
      place,
      items: items
        .map((item) => ({ name: item.name, art: item.art, cause: causeOf(alone, item) }))
        .filter(({ cause }) => cause),
    }))
    .filter(({ items }) => items.length > 0);
  const found = sumOf(places, ({ items }) => items.length);
  const words = listed(uncheckedWords(guest));

  return {
    id: guest.id,
    name: guest.childName,
    flag: dietaryFlag(guest) ?? '',
    reply: OPEN_REPLIES[guest.rsvp],
    note: dietaryNote(guest),
    contact: guest.contactNote || 'No parent contact noted',
    verdict: verdictOn(guest, found),
    places,
    notChecked: words ? `Not checked: ${words}. Look out for this yourself.` : undefined,
  };
}

/** What to check for each child with a dietary need who may come, ready to show or print. */
export function allergySheet(plan: Plan, pack: Pack): AllergySheet {
  const exposures = exposuresOf(plan, pack);
  const unknown = exposures.flatMap(([place, items]) =>
    items
      .filter(({ known }) => !known)
      .map(({ name, art }) => ({ name, art, reason: `${place}, added or changed by you` })),
  );
  const noCake = { name: 'The cake', art: '1f382', reason: 'None is chosen, so it is not checked' };

  return {
    children: byName(childrenToCheck(plan.guests)).map((guest) => entryFor(guest, exposures)),
    notChecked: chosenOn(plan, pack, 'cake').length > 0 ? unknown : [noCake, ...unknown],
  };
}
