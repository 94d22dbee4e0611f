import { memo, type ReactElement } from 'react';

import { useDesk } from '@/blocks/party/context';
import { Warnings } from '@/blocks/Warnings';
import { ArtTile } from '@/components/Art';
import { Row } from '@/components/Row';
import { Tag, TagButton, Tags } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Tick } from '@/components/Tick';
import { useRoom } from '@/components/useRoom';
import type { ShoppingLine } from '@/domain/shopping/list';
import { markLine } from '@/domain/shopping/marks';
import { dotted } from '@/domain/words';

type Shared = {
  /** Among the bags' own lines, a row shows its picture in place of what it is for. */
  inBags?: boolean;
  onOpen: (lineId: string) => void;
};

/** Plain values only, with one warning a line, so that a tick redraws one row. */
type RowProps = Shared & Omit<ShoppingLine, 'warnings'> & { warnings: string };

const ShoppingRow = memo(function ShoppingRow({ inBags, onOpen, ...line }: RowProps): ReactElement {
  const { edit, remove, formats, readOnly } = useDesk();
  const roomy = useRoom() >= 360;

  function tick(bought: boolean): void {
    edit((plan) => markLine(plan, line.id, { boughtQty: bought ? line.qtyInPacks : undefined }));
  }

  function putBack(): void {
    edit((plan) => markLine(plan, line.id, { atHome: false }), {
      undo: `${line.name} added to the shopping`,
    });
  }

  return (
    <Row
      leading={!line.atHome && <Tick label={line.name} checked={line.bought} onChange={tick} />}
      picture={inBags && roomy && line.art && <ArtTile code={line.art} />}
      title={line.name}
      struck={line.bought}
      subtitle={dotted(line.amount, inBags && line.atHome && 'already at home')}
      value={
        line.costMinor > 0 && (
          <Text variant="strong" tone={line.bought ? 'soft' : 'ink'} tabular>
            {formats.money(line.costMinor)}
          </Text>
        )
      }
      trailing={
        line.atHome &&
        !readOnly && (
          <TagButton icon="cart" label="Buy" name={`Buy ${line.name}`} onPress={putBack} />
        )
      }
      onPress={readOnly ? undefined : () => onOpen(line.id)}
      onDelete={line.own ? () => remove('shoppingMarks', line.id, line.name) : undefined}
    >
      {!inBags && line.purpose !== '' && (
        <Text variant="small" tone="soft">
          {line.purpose}
        </Text>
      )}
      {line.more !== '' && (
        <Tags>
          <Tag icon="cart" label={line.more} />
        </Tags>
      )}
      {line.warnings !== '' && <Warnings warnings={line.warnings.split('\n')} />}
    </Row>
  );
});

/** Lines of the shopping list, for a card. */
export function ShoppingRows({
  lines,
  ...shared
}: Shared & { lines: readonly ShoppingLine[] }): ReactElement[] {
  return lines.map((line) => (
    <ShoppingRow key={line.id} {...line} {...shared} warnings={line.warnings.join('\n')} />
  ));
}
