import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDesk } from '@/blocks/party/context';
import { Warnings } from '@/blocks/Warnings';
import { ArtTile } from '@/components/Art';
import { Row } from '@/components/Row';
import { Tag, Tags } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useRoom } from '@/components/useRoom';
import type { FoodLine } from '@/domain/records/foodLine';

import { removeLine } from './removeLine';

/** Plain values beside the record, so that a row redraws only when what it shows has changed. */
type Props = {
  line: FoodLine;
  art: string;
  total: string;
  working: string;
  /** One a line. */
  warnings: string;
  unchecked: boolean;
  onEdit: (line: FoodLine) => void;
};

/** A symbol such as kg stands beside its figure, and a word under it. */
function TotalColumn({ total }: { total: string }): ReactElement {
  const [figure, ...words] = total.split(' ');
  const unit = words.join(' ');
  return (
    <Text variant="heading" tabular style={styles.total}>
      {figure}
      {unit.length > 2 ? '\n' : ' '}
      <Text variant="small" tone="soft">
        {unit}
      </Text>
    </Text>
  );
}

export function MenuRow({
  line,
  art,
  total,
  working,
  warnings,
  unchecked,
  onEdit,
}: Props): ReactElement {
  const { edit, readOnly } = useDesk();
  const roomy = useRoom() >= 360;

  return (
    <Row
      picture={<ArtTile code={art} />}
      title={line.name}
      badge={!roomy && <Tag label={total} />}
      subtitle={working}
      value={roomy && <TotalColumn total={total} />}
      onPress={readOnly ? undefined : () => onEdit(line)}
      onDelete={() => removeLine(edit, line)}
    >
      {warnings !== '' && <Warnings warnings={warnings.split('\n')} />}
      {unchecked && (
        <Tags>
          <Tag tone="soft" icon="maybe" label="Not checked for allergies" />
        </Tags>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  total: { textAlign: 'right' },
});
