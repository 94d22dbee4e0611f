import type { Formats } from '@/domain/formats';
import type { Party } from '@/domain/records/party';
import { dotted } from '@/domain/words';

import type { ShoppingLine, ShoppingList } from './list';

function lineText(line: ShoppingLine, { money }: Formats): string {
  const cost = line.costMinor > 0 && money(line.costMinor);
  const box = line.bought || line.atHome ? '[x]' : '[ ]';
  return `${box} ${dotted(line.name, line.amount, line.more, cost, line.purpose)}`;
}

/** The list as plain text, for a message or a note. */
export function shoppingText(party: Party, list: ShoppingList, formats: Formats): string {
  return [
    `Shopping list for ${party.childName}'s party`,
    ...list.sections.map(({ title, lines }) =>
      [title, ...lines.map((line) => lineText(line, formats))].join('\n'),
    ),
    `Estimated total: ${formats.money(list.totalMinor)}`,
  ].join('\n\n');
}
