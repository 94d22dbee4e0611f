import { type ReactElement, useState } from 'react';

import { ExpenseSheet } from '@/blocks/budget/ExpenseSheet';
import { useDesk, usePlan } from '@/blocks/party/context';
import { ToolFrame } from '@/blocks/party/ToolFrame';
import { ArtTile } from '@/components/Art';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useGradually } from '@/components/gradually';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { spentIn } from '@/domain/budget/totals';
import { sortedBy } from '@/domain/lists';
import type { Category, Expense } from '@/domain/records/budget';
import { counted } from '@/domain/words';

import { BudgetSummary } from './BudgetSummary';
import { CategoryRow } from './CategoryRow';
import { CategorySheet } from './CategorySheet';
import { ExpenseRow } from './ExpenseRow';

export function BudgetScreen(): ReactElement {
  const plan = usePlan();
  const { party, categories, expenses } = plan;
  const { formats, readOnly } = useDesk();
  const [expenseSheet, setExpenseSheet] = useState<{ expense?: Expense }>();
  const [categorySheet, setCategorySheet] = useState<{ category?: Category }>();
  const drawn = useGradually(expenses.length, 1);
  const newestFirst = sortedBy(expenses, ({ date }) => date).reverse();

  return (
    <ToolFrame
      tool="budget"
      subtitle={`${formats.money(party.budgetTotal)} for ${counted(party.guestCount, 'guest')}`}
      add={{ label: 'Add expense', onPress: () => setExpenseSheet({}) }}
    >
      <BudgetSummary />
      <Section title="Categories">
        <Card>
          {categories.map((category) => (
            <CategoryRow
              key={category.id}
              category={category}
              spent={spentIn(plan, category)}
              onEdit={setCategorySheet}
            />
          ))}
        </Card>
        {!readOnly && (
          <Button
            compact
            kind="secondary"
            icon="add"
            label="Add category"
            onPress={() => setCategorySheet({})}
          />
        )}
      </Section>
      <Section title="Expenses" aside={expenses.length}>
        <Card>
          {expenses.length === 0 && (
            <Row
              picture={<ArtTile code="1f9fe" />}
              title="Nothing spent yet"
              subtitle="Expenses appear here as you add them."
            />
          )}
          {newestFirst.slice(0, drawn).map((expense) => (
            <ExpenseRow
              key={expense.id}
              expense={expense}
              categoryName={categories.find(({ id }) => id === expense.categoryId)?.name}
              onEdit={setExpenseSheet}
            />
          ))}
        </Card>
      </Section>
      {expenseSheet && (
        <ExpenseSheet expense={expenseSheet.expense} onClose={() => setExpenseSheet(undefined)} />
      )}
      {categorySheet && (
        <CategorySheet
          category={categorySheet.category}
          onClose={() => setCategorySheet(undefined)}
        />
      )}
    </ToolFrame>
  );
}
