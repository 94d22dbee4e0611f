import { type ReactElement, useState } from 'react';

import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { Card } from '@/components/Card';
import { optionsFrom } from '@/components/Chips';
import { ChipsField } from '@/components/form/ChoiceField';
import { MoneyField } from '@/components/form/MoneyField';
import { useForm } from '@/components/form/useForm';
import { Sheet } from '@/components/Sheet';
import { bagCount } from '@/domain/bags/cost';
import { fittedBag, fundsPerBag, type Wish, WISH_LABELS } from '@/domain/bags/fit';
import { adoptBag } from '@/domain/bags/items';
import { moneyToField } from '@/domain/money/format';
import { readMoney } from '@/domain/money/read';

import { Proposal } from './Proposal';

export function FitSheet({ onClose }: { onClose: () => void }): ReactElement {
  // As it was when the sheet opened, so that applying does not change the sheet as it slides away.
  const [plan] = useState(usePlan());
  const pack = usePack();
  const { edit, formats } = useDesk();
  // The last amount that could be read, so that the proposal stays put between keystrokes.
  const [perBag, setPerBag] = useState(fundsPerBag(plan));
  const form = useForm({ amount: moneyToField(perBag, formats), wishes: [] as Wish[] });
  const funds = perBag * bagCount(plan.party);
  const proposed = fittedBag(plan, pack, funds, form.draft.wishes);

  function type(amount: string): void {
    form.set({ amount });
    const reading = readMoney(amount, formats);
    if (reading.ok) setPerBag(reading.value);
  }

  function apply(): boolean {
    const values = form.check({ amount: readMoney(form.draft.amount, formats) });
    const undo = `Bag fitted to ${formats.money(perBag)}`;
    return values !== undefined && edit((current) => adoptBag(current, proposed), { undo });
  }

  return (
    <Sheet
      title="Fit to budget"
      changed={form.changed}
      onClose={onClose}
      confirm={{ label: 'Use this bag', onPress: apply, disabled: proposed.length === 0 }}
    >
      <Card>
        <MoneyField
          label="Amount per bag"
          currency={formats.currency}
          {...form.field('amount')}
          onChange={type}
        />
        <ChipsField label="Make it" options={optionsFrom(WISH_LABELS)} {...form.field('wishes')} />
      </Card>
      <Proposal plan={plan} proposed={proposed} funds={funds} />
    </Sheet>
  );
}
