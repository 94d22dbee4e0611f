import { type ReactElement, useState } from 'react';

import { AddToBudgetSheet, type Charge } from '@/blocks/budget/AddToBudgetSheet';
import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { Warnings } from '@/blocks/Warnings';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { useForm } from '@/components/form/useForm';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { bagCount, bagTotals } from '@/domain/bags/cost';
import { edited, itemDraft, readItemDraft, replaceItem } from '@/domain/bags/edit';
import { fillerOf, swapsFor } from '@/domain/bags/items';
import { contentWarnings } from '@/domain/ideas/describe';
import type { BagItem } from '@/domain/records/bagItem';

import { bagCharge } from './charge';
import { ItemFields } from './ItemFields';
import { OfferList } from './OfferList';

type Props = { item: BagItem; onClose: () => void };

export function EditItemSheet({ item, onClose }: Props): ReactElement {
  const plan = usePlan();
  const pack = usePack();
  const { edit, remove, formats } = useDesk();
  const form = useForm(itemDraft(item, formats));
  const [swaps] = useState(() => swapsFor(plan, pack, item));
  const [shown, setShown] = useState(item);
  const [charge, setCharge] = useState<Charge>();
  const swapping = shown !== item;
  const tip = fillerOf(pack, shown)?.body;

  function show(next: BagItem): void {
    setShown(next);
    form.set({ ...itemDraft(next, formats), qtyPerBag: form.draft.qtyPerBag });
  }

  function checked(): BagItem | undefined {
    const values = form.check(readItemDraft(form.draft, formats));
    return values && edited(shown, values);
  }

  function save(): boolean {
    const next = checked();
    const undo = swapping ? `${item.name} swapped` : undefined;
    return next !== undefined && edit((current) => replaceItem(current, item.id, next), { undo });
  }

  function addToBudget(): void {
    const next = checked();
    setCharge(next && bagCharge(bagTotals([next], bagCount(plan.party)), next));
  }

  return (
    <Sheet
      title="Edit item"
      changed={form.changed}
      onClose={onClose}
      onSave={save}
      onDelete={swapping ? undefined : () => remove('bagItems', item.id, item.name)}
      confirm={swapping ? { label: 'Swap', onPress: save } : undefined}
    >
      <ItemFields item={shown} form={form} />
      <Warnings warnings={contentWarnings(plan, shown)} />
      {tip !== undefined && <Callout icon="idea" message={tip} />}
      <Button
        compact
        kind="secondary"
        icon="budget"
        label="Add to budget"
        disabled={swapping}
        onPress={addToBudget}
      />
      {swaps.length > 0 && (
        <Section title="Swap for a similar item">
          <OfferList
            items={swaps}
            ticked={[shown]}
            onTick={(other, on) => show(on ? other : item)}
          />
        </Section>
      )}
      {charge && <AddToBudgetSheet charge={charge} onClose={() => setCharge(undefined)} />}
    </Sheet>
  );
}
