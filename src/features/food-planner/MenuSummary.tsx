import type { ReactElement } from 'react';

import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { Meter } from '@/components/Meter';
import { Summary } from '@/components/Summary';
import { Text } from '@/components/Text';
import { categoryOf } from '@/domain/budget/plan';
import { dishOf } from '@/domain/food/menu';
import { countOf } from '@/domain/lists';
import { counted, dotted } from '@/domain/words';

export function MenuSummary({ cost }: { cost: number }): ReactElement {
  const plan = usePlan();
  const pack = usePack();
  const { money } = useDesk().formats;
  const people = plan.party.guestCount + plan.party.adults;
  const setAside = categoryOf(plan, 'food')?.estimateMinor ?? 0;
  const unpriced = countOf(plan.foodLines, (line) => !dishOf(pack, line));

  return (
    <Summary
      art="1f96a"
      figures={[
        { label: 'Estimated cost', value: money(cost) },
        { label: 'A head', value: money(Math.round(cost / people)) },
      ]}
    >
      {setAside > 0 && <Meter label="Share of the food budget" value={cost} max={setAside} />}
      <Text variant="small" tone="soft">
        {dotted(
          'In whole packs',
          setAside > 0 && `${money(setAside)} set aside`,
          setAside > 0 && cost > setAside && `${money(cost - setAside)} over`,
          unpriced > 0 && `${counted(unpriced, 'item')} of your own not priced`,
        )}
      </Text>
    </Summary>
  );
}
