import type { ReactElement } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { Warnings } from '@/blocks/Warnings';
import { ArtTile } from '@/components/Art';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Tick } from '@/components/Tick';
import { bagCount, bagTotals } from '@/domain/bags/cost';
import { contentWarnings } from '@/domain/ideas/describe';
import type { BagItem } from '@/domain/records/bagItem';

type Props = {
  items: readonly BagItem[];
  ticked: readonly BagItem[];
  onTick: (item: BagItem, on: boolean) => void;
};

/** Items from the pack, to tick for adding or swapping in. */
export function OfferList({ items, ticked, onTick }: Props): ReactElement {
  const plan = usePlan();
  const { money } = useDesk().formats;
  const bags = bagCount(plan.party);

  return (
    <Card>
      {items.map((item) => (
        <Row
          key={item.id}
          picture={<ArtTile code={item.art} />}
          title={item.name}
          subtitle={`${money(item.unitCostMinor)} each · ${money(bagTotals([item], bags).inPacks)} in whole packs`}
          onPress={() => onTick(item, !ticked.includes(item))}
          trailing={
            <Tick
              label={item.name}
              checked={ticked.includes(item)}
              onChange={(on) => onTick(item, on)}
            />
          }
        >
          <Warnings warnings={contentWarnings(plan, item)} />
        </Row>
      ))}
    </Card>
  );
}
