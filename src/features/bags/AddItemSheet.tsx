import { type ReactElement, useState } from 'react';

import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { optionsFrom, RadioChips } from '@/components/Chips';
import { useForm } from '@/components/form/useForm';
import { Footnote } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { addItems, blankItem, edited, itemDraft, readItemDraft } from '@/domain/bags/edit';
import { itemsOnOffer } from '@/domain/bags/items';
import { CURRENCY_FACTS } from '@/domain/money/currencies';
import type { BagItem } from '@/domain/records/bagItem';
import { counted } from '@/domain/words';
import { newId } from '@/native/newId';

import { ItemFields } from './ItemFields';
import { OfferList } from './OfferList';

const ORIGINS = { pack: 'From the pack', own: 'Your own' };

export function AddItemSheet({ onClose }: { onClose: () => void }): ReactElement {
  const plan = usePlan();
  const pack = usePack();
  const { edit, formats } = useDesk();
  const [offered] = useState(() => itemsOnOffer(plan, pack));
  const [blank] = useState(() => blankItem(plan.party.id, newId()));
  const [origin, setOrigin] = useState(offered.length > 0 ? 'pack' : 'own');
  const [ticked, setTicked] = useState<BagItem[]>([]);
  // The symbol says which figure of "2 for 12" is the price.
  const form = useForm({
    ...itemDraft(blank, formats),
    price: CURRENCY_FACTS[formats.currency].symbol,
  });

  function add(items: BagItem[]): boolean {
    const undo = `${counted(items.length, 'item')} added`;
    return items.length === 0 || edit((current) => addItems(current, items), { undo });
  }

  /** Saves both what is ticked and what is typed, whichever is showing. */
  function save(): boolean {
    if (!form.changed && (origin === 'pack' || ticked.length > 0)) return add(ticked);
    const values = form.check(readItemDraft(form.draft, formats));
    if (!values) setOrigin('own');
    return values !== undefined && add([...ticked, edited(blank, values)]);
  }

  return (
    <Sheet
      title="Add item"
      changed={form.changed || ticked.length > 0}
      onClose={onClose}
      onSave={save}
    >
      {offered.length > 0 && (
        <RadioChips
          label="Where from"
          options={optionsFrom(ORIGINS)}
          value={origin}
          onChange={setOrigin}
        />
      )}
      {origin === 'pack' ? (
        <OfferList
          items={offered}
          ticked={ticked}
          onTick={(item, on) =>
            setTicked(on ? [...ticked, item] : ticked.filter((other) => other !== item))
          }
        />
      ) : (
        <>
          <ItemFields item={blank} form={form} />
          <Footnote>Your own items get no allergy or age warnings, so check the label.</Footnote>
        </>
      )}
    </Sheet>
  );
}
