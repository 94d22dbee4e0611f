import type { ReactElement } from 'react';

import { useDesk } from '@/blocks/party/context';
import { Callout } from '@/components/Callout';
import { Meter } from '@/components/Meter';
import { Summary } from '@/components/Summary';
import { Text } from '@/components/Text';
import type { Tally } from '@/domain/shopping/list';
import { keptClause, type Room } from '@/domain/shopping/room';

type Props = {
  tally: Tally;
  /** What is left in the budget. Negative when the party is over it. */
  left: number;
  room: Room;
};

export function ShoppingSummary({ tally, left, room }: Props): ReactElement {
  const {
    formats: { money },
    open,
    readOnly,
  } = useDesk();
  const { count, bought, totalMinor, toBuyMinor } = tally;

  return (
    <>
      <Summary
        art={bought === count ? '1f389' : '1f6d2'}
        figures={[
          { label: 'Estimated total', value: money(totalMinor) },
          left < 0
            ? { label: 'Over budget by', value: money(-left), tone: 'danger' }
            : { label: 'Budget left', value: money(left) },
        ]}
      >
        <Meter label="Bought" value={bought} max={count} />
        <Text variant="small" tone="soft">
          {bought === count
            ? 'You have everything on the list'
            : `${bought} of ${count} bought · ${money(toBuyMinor)} still to buy`}
        </Text>
      </Summary>
      {!readOnly && left >= 0 && room.roomMinor < 0 && (
        <Callout
          tone="caution"
          message={`The shopping costs ${money(-room.roomMinor)} more than the budget has left${keptClause(room, money)}. Tap anything that you already have at home.`}
        />
      )}
      {!readOnly && bought === count && room.unrecordedMinor > totalMinor / 2 && (
        <Callout
          icon="budget"
          message="Add what you paid to the budget: a tick does not spend it."
          action={{ label: 'Budget', onPress: () => open('budget') }}
        />
      )}
    </>
  );
}
