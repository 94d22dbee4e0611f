import type { ComponentProps, ReactElement } from 'react';

import { useDesk } from '@/blocks/party/context';
import { Warnings } from '@/blocks/Warnings';
import { ArtTile } from '@/components/Art';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { bagTotals } from '@/domain/bags/cost';
import { itemLine } from '@/domain/bags/describe';
import type { BagItem } from '@/domain/records/bagItem';

type Props = Pick<ComponentProps<typeof Row>, 'badge' | 'struck' | 'onPress' | 'onDelete'> & {
  item: BagItem;
  bags: number;
  warnings: readonly string[];
};

/** A bag item wherever it is listed: its picture, its sum, its packs and its warnings. */
export function ItemRow({ item, bags, warnings, ...row }: Props): ReactElement {
  const { formats } = useDesk();
  return (
    <Row
      {...row}
      picture={<ArtTile code={item.art} />}
      title={item.name}
      subtitle={itemLine(item, bags, formats)}
      value={
        <Text variant="strong" tone={row.struck ? 'soft' : 'ink'} tabular>
          {formats.money(bagTotals([item], bags).perBag)}
        </Text>
      }
    >
      <Warnings warnings={warnings} />
    </Row>
  );
}
