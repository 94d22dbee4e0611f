import { formatDay } from '@/domain/calendar';
import type { Formats } from '@/domain/formats';
import { partyTitle } from '@/domain/party/describe';
import type { Party } from '@/domain/records/party';
import type { ShoppingList } from '@/domain/shopping/list';
import { counted, dotted } from '@/domain/words';

import { listPrintout } from './listPrintout';
import type { Printout } from './printout';

export function shoppingPrintout(party: Party, list: ShoppingList, { money }: Formats): Printout {
  return listPrintout({
    title: 'Shopping list',
    subtitle: dotted(partyTitle(party), formatDay(party.date), counted(party.guestCount, 'guest')),
    art: '1f6d2',
    footnote: `Estimated total: ${money(list.totalMinor)}, in whole packs.`,
    sections: list.sections.map(({ title, lines }) => ({
      heading: title,
      rows: lines.map((line) => ({
        tick: line.bought || line.atHome,
        text: line.name,
        detail: dotted(line.amount, line.purpose),
        warning: dotted(line.more, ...line.warnings),
        trailing: line.costMinor > 0 ? money(line.costMinor) : undefined,
      })),
    })),
  });
}
