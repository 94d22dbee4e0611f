import { EMERGENCY_STEPS, EMERGENCY_TITLE, SEVERE_SIGNS } from '@/domain/allergy/emergency';
import { type AllergySheet, LABEL_ADVICE } from '@/domain/allergy/sheet';
import { formatDay } from '@/domain/calendar';
import { partyTitle, venueLine } from '@/domain/party/describe';
import type { Party } from '@/domain/records/party';
import { dotted } from '@/domain/words';

import { listPrintout } from './listPrintout';
import type { Printout } from './printout';

export function allergyPrintout(party: Party, { children, notChecked }: AllergySheet): Printout {
  return listPrintout({
    title: 'Allergy sheet',
    subtitle: dotted(partyTitle(party), formatDay(party.date), venueLine(party)),
    art: '1fa7a',
    footnote: LABEL_ADVICE,
    sections: [
      ...children.map((child) => ({
        heading: child.name,
        aside: child.reply,
        rows: [
          {
            text: child.note,
            warning: child.notChecked,
            detail: dotted(child.contact, child.verdict),
          },
          ...child.places.flatMap(({ place, items }) =>
            // Each row names the child, because a page may end between it and its heading.
            items.map(({ name, art, cause }) => ({
              art,
              text: name,
              warning: `${cause}: check for ${child.name}`,
              trailing: place,
            })),
          ),
        ],
      })),
      {
        heading: 'Not checked',
        rows: notChecked.map(({ name, art, reason }) => ({ art, text: name, detail: reason })),
      },
      {
        heading: EMERGENCY_TITLE,
        rows: [
          { text: SEVERE_SIGNS },
          ...EMERGENCY_STEPS.map((step, index) => ({ text: `${index + 1}. ${step}` })),
        ],
      },
    ],
  });
}
