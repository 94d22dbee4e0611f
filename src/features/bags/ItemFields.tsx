import type { ReactElement } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { Card } from '@/components/Card';
import { optionsFrom } from '@/components/Chips';
import { ChoiceField } from '@/components/form/ChoiceField';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import type { Form } from '@/components/form/useForm';
import { bagCount, bagTotals } from '@/domain/bags/cost';
import { packsLine, ROLE_LABELS } from '@/domain/bags/describe';
import { type ItemDraft, packSizeIn, previewOf } from '@/domain/bags/edit';
import { type BagItem, MAX_PER_BAG, MAX_PER_PACK } from '@/domain/records/bagItem';

import { BagSummary } from './BagSummary';

/** An item's form, under its totals as they stand with what is typed. */
export function ItemFields({ item, form }: { item: BagItem; form: Form<ItemDraft> }): ReactElement {
  const bags = bagCount(usePlan().party);
  const { formats } = useDesk();
  const preview = previewOf(item, form.draft, formats);

  return (
    <>
      <BagSummary
        art={(preview ?? item).art}
        bags={bags}
        totals={preview && bagTotals([preview], bags)}
        note={preview ? packsLine(preview, bags) : 'Give a quantity and a price to see the totals'}
      />
      <Card>
        <TextField stacked label="Item" placeholder="Bubbles" {...form.field('name')} />
        <StepperField
          label="Quantity per bag"
          min={1}
          max={MAX_PER_BAG}
          {...form.field('qtyPerBag')}
        />
        <TextField
          label="Unit cost"
          hint={`Or “${formats.money(200)} for 12”`}
          inputMode="text"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field('price')}
        />
        {packSizeIn(form.draft.price, formats) === undefined && (
          <StepperField
            label="Pack size"
            hint="1 if sold singly"
            min={1}
            max={MAX_PER_PACK}
            {...form.field('packSize')}
          />
        )}
        {!item.generated && (
          <ChoiceField label="Kind" options={optionsFrom(ROLE_LABELS)} {...form.field('role')} />
        )}
      </Card>
    </>
  );
}
