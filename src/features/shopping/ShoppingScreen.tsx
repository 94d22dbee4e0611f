import { type ReactElement, useState } from 'react';

import { copyText } from '@/blocks/copyText';
import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { ToolFrame } from '@/blocks/party/ToolFrame';
import { PrintButton } from '@/blocks/print/PrintButton';
import { LineSheet } from '@/blocks/shopping/LineSheet';
import { ShoppingRows } from '@/blocks/shopping/ShoppingRows';
import { RoundButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { useGradually } from '@/components/gradually';
import { leftToSpend } from '@/domain/budget/totals';
import { shoppingPrintout } from '@/domain/print/shoppingList';
import { shoppingList, tallyOf } from '@/domain/shopping/list';
import { markOf } from '@/domain/shopping/marks';
import { roomAfter } from '@/domain/shopping/room';
import { shoppingText } from '@/domain/shopping/text';
import { counted } from '@/domain/words';

import { OwnLineSheet } from './OwnLineSheet';
import { SectionSign } from './SectionSign';
import { ShoppingSummary } from './ShoppingSummary';
import { UnlistedActivities } from './UnlistedActivities';

export function ShoppingScreen(): ReactElement {
  const plan = usePlan();
  const { formats, readOnly } = useDesk();
  const [adding, setAdding] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const pack = usePack();
  const list = shoppingList(plan, pack);
  const drawn = useGradually(list.sections.length, 1);
  const opened = list.sections.flatMap(({ lines }) => lines).find(({ id }) => id === openId);

  return (
    <ToolFrame
      tool="shopping-list"
      subtitle={`For ${counted(plan.party.guestCount, 'guest')} · prices are estimates`}
      add={{ label: 'Add item', onPress: () => setAdding(true) }}
      actions={
        <>
          <PrintButton build={() => shoppingPrintout(plan.party, list, formats)} />
          <RoundButton
            icon="copy"
            label="Copy"
            onPress={() =>
              copyText(shoppingText(plan.party, list, formats), 'Shopping list copied')
            }
          />
        </>
      }
    >
      <ShoppingSummary tally={list} left={leftToSpend(plan)} room={roomAfter(plan, pack, list)} />
      {!readOnly && <UnlistedActivities />}
      {list.sections.slice(0, drawn).map(({ title, art, lines }) => (
        <Card key={title}>
          <SectionSign title={title} art={art} {...tallyOf(lines)} />
          <ShoppingRows lines={lines} onOpen={setOpenId} />
        </Card>
      ))}
      {adding && <OwnLineSheet mark={undefined} onClose={() => setAdding(false)} />}
      {openId !== undefined &&
        (opened && !opened.own ? (
          <LineSheet line={opened} onClose={() => setOpenId(undefined)} />
        ) : (
          <OwnLineSheet mark={markOf(plan, openId)} onClose={() => setOpenId(undefined)} />
        ))}
    </ToolFrame>
  );
}
