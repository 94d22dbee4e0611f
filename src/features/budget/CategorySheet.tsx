import type { ReactElement } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { Card } from '@/components/Card';
import { MoneyField } from '@/components/form/MoneyField';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { Footnote } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import {
  heirName,
  readCategoryDraft,
  removeCategory,
  saveCategory,
} from '@/domain/budget/categories';
import { countOf } from '@/domain/lists';
import { moneyToField } from '@/domain/money/format';
import type { Category } from '@/domain/records/budget';
import { counted } from '@/domain/words';
import { newId } from '@/native/newId';

export function CategorySheet({
  category,
  onClose,
}: {
  category: Category | undefined;
  onClose: () => void;
}): ReactElement {
  const plan = usePlan();
  const { edit, formats } = useDesk();
  const form = useForm({
    name: category?.name ?? '',
    estimate: category ? moneyToField(category.estimateMinor, formats) : '',
  });
  const expenses = countOf(plan.expenses, ({ categoryId }) => categoryId === category?.id);

  function save(): boolean {
    const values = form.check(readCategoryDraft(plan, category?.id, form.draft, formats));
    return (
      values !== undefined &&
      edit((current) => saveCategory(current, category?.id ?? newId(), values))
    );
  }

  return (
    <Sheet
      title={category ? 'Edit category' : 'Add category'}
      changed={form.changed}
      onClose={onClose}
      onSave={save}
      onDelete={
        category &&
        (() =>
          edit((current) => removeCategory(current, category.id, newId()), {
            undo: `${category.name} deleted`,
          }))
      }
    >
      <Card>
        <TextField label="Name" placeholder="Outfits" {...form.field('name')} />
        <MoneyField label="Estimate" currency={formats.currency} {...form.field('estimate')} />
      </Card>
      {category && expenses > 0 && (
        <Footnote>
          Deleting it moves {counted(expenses, 'expense')} to {heirName(plan, category.id)}.
        </Footnote>
      )}
    </Sheet>
  );
}
