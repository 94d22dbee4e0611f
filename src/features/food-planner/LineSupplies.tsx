import type { ReactElement } from 'react';

import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Footnote, Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { ideaOfLine, lineAmounts } from '@/domain/food/plan';
import { costOfAmounts, formatQuantity } from '@/domain/ideas/cost';
import { putRecord } from '@/domain/plan';
import type { FoodLine } from '@/domain/records/foodLine';

/** What a line would take and cost, whether or not it has been saved. */
export function LineSupplies({ line }: { line: FoodLine }): ReactElement {
  const plan = usePlan();
  const pack = usePack();
  const { formats } = useDesk();
  const amounts = lineAmounts(putRecord(plan, 'foodLines', line), pack, line);
  const swap = ideaOfLine(pack, line)?.swap;

  return (
    <Section
      title="What it takes"
      aside={formats.estimate(costOfAmounts(amounts, formats.currency))}
    >
      <Card>
        {amounts.map(({ supply, qty }, index) => (
          <Row
            key={index}
            title={supply.name}
            value={<Text tone="soft">{formatQuantity(qty, supply.unit)}</Text>}
          />
        ))}
      </Card>
      {swap && <Footnote>Free-from swap: {swap}</Footnote>}
    </Section>
  );
}
