import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesk } from '@/blocks/party/context';
import { ArtTile } from '@/components/Art';
import { Icon } from '@/components/Icon';
import { Meter } from '@/components/Meter';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { categoryArt } from '@/domain/budget/plan';
import type { Category } from '@/domain/records/budget';
import { dotted } from '@/domain/words';
import { space } from '@/theme/metrics';

type Props = { category: Category; spent: number; onEdit: (sheet: { category: Category }) => void };

export function CategoryRow({ category, spent, onEdit }: Props): ReactElement {
  const {
    formats: { money },
    readOnly,
  } = useDesk();
  const { name, estimateMinor } = category;
  const over = spent - estimateMinor;

  return (
    <Row
      picture={<ArtTile code={categoryArt(category)} />}
      title={name}
      badge={
        <Text variant="small" tone="soft" style={styles.figures}>
          <Text variant="smallStrong" tone={over > 0 ? 'danger' : 'ink'}>
            {money(spent)}
          </Text>{' '}
          of {money(estimateMinor)}
        </Text>
      }
      onPress={readOnly ? undefined : () => onEdit({ category })}
    >
      <View style={styles.bar}>
        <Meter label={`${name} spent`} value={spent} max={estimateMinor} />
      </View>
      {over > 0 && (
        <View style={styles.warning}>
          <Icon name="warning" size={16} tone="danger" />
          <Text variant="small" tone="danger" style={styles.words}>
            {dotted(
              `${money(over)} over budget`,
              estimateMinor > 0 && `${Math.ceil((spent * 100) / estimateMinor)}%`,
            )}
          </Text>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { marginLeft: 'auto' },
  bar: { paddingVertical: space.sm },
  warning: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
});
