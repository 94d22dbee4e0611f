import { type ReactElement, useState } from 'react';

import { AddToBudgetSheet } from '@/blocks/budget/AddToBudgetSheet';
import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { ToolFrame } from '@/blocks/party/ToolFrame';
import { Button, ButtonRow, RoundButton } from '@/components/Button';
import { ChipBar, optionsFrom } from '@/components/Chips';
import { Empty } from '@/components/Empty';
import { bagCount, bagEstimate, bagTotals } from '@/domain/bags/cost';
import { suggestAfresh } from '@/domain/bags/plan';
import { themeName } from '@/domain/packs/catalogue';
import type { BagItem } from '@/domain/records/bagItem';

import { AddItemSheet } from './AddItemSheet';
import { BagSummary } from './BagSummary';
import { bagCharge } from './charge';
import { Contents } from './Contents';
import { EditItemSheet } from './EditItemSheet';
import { FitSheet } from './FitSheet';
import { GiftOffer } from './GiftOffer';
import { Packing } from './Packing';
import { ToBuy } from './ToBuy';
import { TotalsScroller } from './TotalsScroller';

const VIEWS = { contents: 'Contents', toBuy: 'To buy', packing: 'Packing' };

export function PartyBagsScreen(): ReactElement {
  const plan = usePlan();
  const pack = usePack();
  const { edit, open, formats, readOnly } = useDesk();
  const [view, setView] = useState<keyof typeof VIEWS>('contents');
  const [sheet, setSheet] = useState<'add' | 'fit' | 'budget' | BagItem>();
  const bags = bagCount(plan.party);
  const totals = bagTotals(plan.bagItems, bags);
  const estimate = bagEstimate(plan);
  const filled = plan.bagItems.length > 0;

  function close(): void {
    setSheet(undefined);
  }

  function suggest(): void {
    edit((current) => suggestAfresh(current, pack), { undo: 'Bag suggested' });
  }

  return (
    <ToolFrame
      tool="party-bags"
      subtitle={`${themeName(plan.party)}, age ${plan.party.childAge} · prices are estimates`}
      actions={<RoundButton icon="idea" label="Bag ideas" onPress={() => open('bag-ideas')} />}
      add={{ label: 'Add item', onPress: () => setSheet('add') }}
      renderList={(parts) => (
        <TotalsScroller {...parts} totals={totals} bags={bags} estimate={estimate} />
      )}
      footer={
        filled &&
        !readOnly && (
          <ButtonRow>
            <Button kind="secondary" label="Fit to budget" onPress={() => setSheet('fit')} />
            <Button label="Add to budget" onPress={() => setSheet('budget')} />
          </ButtonRow>
        )
      }
    >
      <BagSummary
        totals={totals}
        bags={bags}
        limit={estimate}
        note={
          estimate === undefined
            ? 'no estimate in the budget'
            : `${formats.money(estimate)} set aside`
        }
      />
      {!readOnly && <GiftOffer plan={plan} />}
      <ChipBar label="Show" options={optionsFrom(VIEWS)} value={view} onChange={setView} />
      {view === 'contents' && filled && (
        <Contents plan={plan} onEdit={setSheet} onSuggest={suggest} />
      )}
      {view === 'toBuy' && filled && <ToBuy />}
      {view === 'packing' && <Packing />}
      {view !== 'packing' && !filled && (
        <Empty
          art="1f381"
          title="The bags are empty"
          message={
            readOnly
              ? 'This party had no party bags.'
              : 'Start from a bag that suits the theme and the budget.'
          }
          action={
            readOnly ? undefined : { label: 'Suggest a bag', icon: 'sparkles', onPress: suggest }
          }
        />
      )}
      {sheet === 'add' && <AddItemSheet onClose={close} />}
      {sheet === 'fit' && <FitSheet onClose={close} />}
      {sheet === 'budget' && <AddToBudgetSheet charge={bagCharge(totals)} onClose={close} />}
      {typeof sheet === 'object' && <EditItemSheet item={sheet} onClose={close} />}
    </ToolFrame>
  );
}
