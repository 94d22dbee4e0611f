import type { ReactElement } from 'react';

import { useDesk } from '@/blocks/party/context';
import { Meter } from '@/components/Meter';
import { Summary } from '@/components/Summary';
import { Text } from '@/components/Text';
import type { BagTotals } from '@/domain/bags/cost';
import { counted, dotted } from '@/domain/words';

type Props = {
  /** Unset while a form's numbers cannot be read. */
  totals: BagTotals | undefined;
  bags: number;
  art?: string;
  /** What the whole packs may cost. */
  limit?: number;
  /** Follows the cost in whole packs. */
  note: string;
};

export function BagSummary({ totals, bags, art = '1f6cd-fe0f', limit, note }: Props): ReactElement {
  const { money } = useDesk().formats;
  return (
    <Summary
      art={art}
      figures={[
        { label: 'Per bag', value: totals ? money(totals.perBag) : '–' },
        { label: counted(bags, 'bag'), value: totals ? money(totals.overall) : '–' },
      ]}
    >
      {totals && limit !== undefined && (
        <Meter label="Cost in whole packs" value={totals.inPacks} max={limit} />
      )}
      <Text variant="small" tone="soft">
        {dotted(totals && `${money(totals.inPacks)} in whole packs`, note)}
        {totals && limit !== undefined && totals.inPacks > limit && (
          <>
            {' · '}
            <Text variant="smallStrong">{money(totals.inPacks - limit)}&nbsp;over</Text>
          </>
        )}
      </Text>
    </Summary>
  );
}
