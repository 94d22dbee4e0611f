import { type ReactElement, useState } from 'react';

import { useDesk } from '@/blocks/party/context';
import { Warnings } from '@/blocks/Warnings';
import { Sheet } from '@/components/Sheet';
import { Summary } from '@/components/Summary';
import { Text } from '@/components/Text';
import type { ShoppingLine } from '@/domain/shopping/list';
import { markLine } from '@/domain/shopping/marks';
import { SECTION_SIGNS } from '@/domain/shopping/sections';

type Props = { line: ShoppingLine; onClose: () => void };

/** A line that the plan calls for, and the switch between buying it and having it at home. */
export function LineSheet({ line: opened, onClose }: Props): ReactElement {
  // As it was when the sheet opened, so that the switch does not change the sheet as it slides away.
  const [line] = useState(opened);
  const { edit, formats } = useDesk();

  function move(): boolean {
    return edit((plan) => markLine(plan, line.id, { atHome: !line.atHome }), {
      undo: `${line.name} ${line.atHome ? 'added to the shopping' : 'marked as at home'}`,
    });
  }

  return (
    <Sheet
      title={line.name}
      onClose={onClose}
      confirm={{ label: line.atHome ? 'I need to buy this' : 'Already at home', onPress: move }}
    >
      <Summary
        art={line.art ?? SECTION_SIGNS[line.section].art}
        figures={[
          line.atHome
            ? { label: 'Nothing to buy', value: 'At home' }
            : { label: 'In whole packs', value: formats.money(line.costMinor) },
        ]}
      >
        <Text variant="strong">{line.more || line.amount}</Text>
        <Text variant="small" tone="soft">
          {line.purpose}
        </Text>
        <Warnings warnings={line.warnings} />
      </Summary>
    </Sheet>
  );
}
