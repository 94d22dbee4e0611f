import type { ReactElement } from 'react';

import { useDesk } from '@/blocks/party/context';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatDay } from '@/domain/calendar';
import type { Expense } from '@/domain/records/budget';
import { dotted } from '@/domain/words';

type Props = {
  expense: Expense;
  categoryName: string | undefined;
  onEdit: (sheet: { expense: Expense }) => void;
};

export function ExpenseRow({ expense, categoryName, onEdit }: Props): ReactElement {
  const { remove, formats, readOnly } = useDesk();
  return (
    <Row
      title={expense.label}
      subtitle={dotted(categoryName, formatDay(expense.date))}
      value={
        <Text variant="strong" tabular>
          {formats.money(expense.amountMinor)}
        </Text>
      }
      onPress={readOnly ? undefined : () => onEdit({ expense })}
      onDelete={() => remove('expenses', expense.id, 'Expense')}
    />
  );
}
