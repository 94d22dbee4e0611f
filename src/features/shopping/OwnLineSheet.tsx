import { type ReactElement, useState } from 'react';

import { useDesk } from '@/blocks/party/context';
import { Card } from '@/components/Card';
import { ChoiceField, TickField } from '@/components/form/ChoiceField';
import { MoneyField } from '@/components/form/MoneyField';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { Sheet } from '@/components/Sheet';
import { moneyToField } from '@/domain/money/format';
import { SHOP_SECTIONS } from '@/domain/packs/vocabulary';
import type { ShoppingMark } from '@/domain/records/shoppingMark';
import { markLine, readOwnLineDraft } from '@/domain/shopping/marks';
import { SECTION_SIGNS } from '@/domain/shopping/sections';
import { newId } from '@/native/newId';

type Props = { mark: ShoppingMark | undefined; onClose: () => void };

export function OwnLineSheet({ mark: opened, onClose }: Props): ReactElement {
  // As it was when the sheet opened, so that deleting does not change the sheet as it slides away.
  const [mark] = useState(opened);
  const { edit, remove, formats } = useDesk();
  const form = useForm({
    name: mark?.name ?? '',
    costMinor: mark?.costMinor ? moneyToField(mark.costMinor, formats) : '',
    section: mark?.section ?? 'other',
    atHome: mark?.atHome ?? false,
  });

  function save(): boolean {
    const values = form.check(readOwnLineDraft(form.draft, formats));
    return values !== undefined && edit((plan) => markLine(plan, mark?.id ?? newId(), values));
  }

  return (
    <Sheet
      title={mark ? 'Edit item' : 'Add item'}
      changed={form.changed}
      onClose={onClose}
      onSave={save}
      onDelete={mark && (() => remove('shoppingMarks', mark.id, mark.name ?? 'Item'))}
    >
      <Card>
        <TextField label="Item" placeholder="Bin bags" {...form.field('name')} />
        <MoneyField label="Price" currency={formats.currency} {...form.field('costMinor')} />
        {mark && <TickField label="Already at home" {...form.field('atHome')} />}
        <ChoiceField
          label="Shop section"
          options={SHOP_SECTIONS.map((value) => ({ value, label: SECTION_SIGNS[value].title }))}
          {...form.field('section')}
        />
      </Card>
    </Sheet>
  );
}
