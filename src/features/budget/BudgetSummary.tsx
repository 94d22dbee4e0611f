import type { ReactElement } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { Callout } from '@/components/Callout';
import { Meter } from '@/components/Meter';
import { Summary } from '@/components/Summary';
import { Text } from '@/components/Text';
import { planBudget } from '@/domain/budget/plan';
import { leftToSpend, totalSpent, unallocated } from '@/domain/budget/totals';

export function BudgetSummary(): ReactElement {
  const plan = usePlan();
  const {
    edit,
    formats: { money },
    readOnly,
  } = useDesk();
  const [spent, left, gap] = [totalSpent(plan), leftToSpend(plan), unallocated(plan)];
  const canClose = gap !== 0 && !readOnly && unallocated(planBudget(plan)) !== gap;

  return (
    <>
      <Summary
        art="1f4b0"
        figures={[
          left < 0
            ? { label: 'Over budget by', value: money(-left), tone: 'danger' }
            : { label: 'Left to spend', value: money(left) },
        ]}
      >
        <Meter label="Budget spent" value={spent} max={plan.party.budgetTotal} />
        <Text variant="small" tone="soft">
          {money(spent)} spent · {money(Math.round(spent / plan.party.guestCount))} a child
        </Text>
      </Summary>
      {gap !== 0 && (
        <Callout
          tone={gap < 0 ? 'caution' : 'soft'}
          message={`The estimates come to ${money(Math.abs(gap))} ${gap < 0 ? 'more' : 'less'} than the budget.`}
          action={
            canClose
              ? {
                  label: 'Balance',
                  onPress: () =>
                    edit(planBudget, {
                      undo: 'The other estimates now share the rest',
                    }),
                }
              : undefined
          }
        />
      )}
    </>
  );
}
