import { type ReactElement, useState } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { expenseFor, type Origin } from '@/domain/budget/expenses';
import { type CategoryKind, categoryOf } from '@/domain/budget/plan';
import { moneyToField } from '@/domain/money/format';
import type { Plan } from '@/domain/plan';
import type { ToolId } from '@/domain/tools/tools';

import { ExpenseSheet, type OfferedAmount } from './ExpenseSheet';

/** A cost that a tool offers to the budget. */
export type Charge = {
  tool: ToolId;
  /** One of the tool's records. Leave it out for the tool's whole list. */
  item?: string;
  label: string;
  category: CategoryKind;
  /** The first is filled in, and any other is one tap away. Each label follows its figure. */
  amounts: [OfferedAmount, ...OfferedAmount[]];
};

function noteFor(plan: Plan, origin: Origin): string | undefined {
  const existing = expenseFor(plan, origin);
  if (existing) {
    return existing.sourceItem === origin.sourceItem
      ? 'This is in the budget already. Saving updates that expense.'
      : "This is already counted in the whole list's expense, shown here.";
  }
  const hasItems =
    !origin.sourceItem && plan.expenses.some(({ sourceTool }) => sourceTool === origin.sourceTool);
  return hasItems
    ? 'This replaces the single items added from this list, so nothing counts twice.'
    : undefined;
}

/** "Add to budget", for every tool: the expense sheet, filled in, and never counting a cost twice. */
export function AddToBudgetSheet({
  charge,
  onClose,
}: {
  charge: Charge;
  onClose: () => void;
}): ReactElement {
  // As it was when the sheet opened, so that saving does not change the sheet as it slides away.
  const [plan] = useState(usePlan());
  const { formats } = useDesk();
  const origin = { sourceTool: charge.tool, sourceItem: charge.item };
  const expense = expenseFor(plan, origin);
  const coveredByList = expense && expense.sourceItem !== charge.item;

  const draft = {
    ...(!expense && {
      label: charge.label,
      categoryId: categoryOf(plan, charge.category)?.id ?? '',
    }),
    ...(!coveredByList && { amountMinor: moneyToField(charge.amounts[0].minor, formats) }),
  };
  const amounts = coveredByList
    ? []
    : [...new Map(charge.amounts.map((amount) => [amount.minor, amount])).values()];

  return (
    <ExpenseSheet
      expense={expense}
      onClose={onClose}
      from={{ origin, draft, amounts, note: noteFor(plan, origin) }}
    />
  );
}
