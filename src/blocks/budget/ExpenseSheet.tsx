import type { ReactElement } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { MomentField } from '@/components/form/MomentField';
import { MoneyField } from '@/components/form/MoneyField';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { Sheet } from '@/components/Sheet';
import {
  type ExpenseDraft,
  type Origin,
  readExpenseDraft,
  saveExpense,
} from '@/domain/budget/expenses';
import { moneyToField } from '@/domain/money/format';
import type { Expense } from '@/domain/records/budget';
import { useToday } from '@/native/clock';
import { newId } from '@/native/newId';

export type OfferedAmount = { label: string; minor: number };

type Props = {
  /** The expense to edit. Without one, the sheet adds an expense. */
  expense?: Expense;
  onClose: () => void;
  /** What another tool has filled in. */
  from?: { origin: Origin; draft: Partial<ExpenseDraft>; amounts: OfferedAmount[]; note?: string };
};

export function ExpenseSheet({ expense, onClose, from }: Props): ReactElement {
  const { categories } = usePlan();
  const { edit, remove, formats } = useDesk();
  const today = useToday();
  const form = useForm<ExpenseDraft>({
    label: expense?.label ?? '',
    amountMinor: expense ? moneyToField(expense.amountMinor, formats) : '',
    categoryId: expense?.categoryId ?? '',
    date: expense?.date ?? today,
    ...from?.draft,
  });

  function save(): boolean {
    const values = form.check(readExpenseDraft(form.draft, formats));
    if (!values) return false;
    const undo = from && (expense ? 'Budget updated' : 'Added to the budget');
    return edit(
      (plan) => saveExpense(plan, { id: newId(), ...(expense ?? from?.origin), ...values }),
      { undo },
    );
  }

  return (
    <Sheet
      title={expense ? 'Edit expense' : 'Add expense'}
      changed={form.changed}
      onClose={onClose}
      onSave={save}
      onDelete={expense && (() => remove('expenses', expense.id, 'Expense'))}
    >
      {from?.note && <Callout message={from.note} />}
      <Card>
        <TextField label="What for" placeholder="Balloons" {...form.field('label')} />
        <MoneyField label="Amount" currency={formats.currency} {...form.field('amountMinor')} />
        {from && from.amounts.length > 1 && (
          <ChoiceField
            label="Count it"
            options={from.amounts.map(({ label, minor }) => ({
              value: moneyToField(minor, formats),
              label: `${formats.money(minor)} ${label}`,
            }))}
            value={form.draft.amountMinor}
            onChange={(amountMinor) => form.set({ amountMinor })}
          />
        )}
        <ChoiceField
          label="Category"
          hint={categories.length === 0 ? 'Add a category in Budget first.' : undefined}
          options={categories.map(({ id, name }) => ({ value: id, label: name }))}
          {...form.field('categoryId')}
        />
        <MomentField mode="date" label="Date" {...form.field('date')} />
      </Card>
    </Sheet>
  );
}
