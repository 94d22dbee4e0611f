import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesk } from '@/blocks/party/context';
import { Warnings } from '@/blocks/Warnings';
import { ArtTile } from '@/components/Art';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Tag, Tags } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Tick } from '@/components/Tick';
import { space } from '@/theme/metrics';

import { IdeaNotes } from './IdeaNotes';
import { type Listed, markIdea } from './marking';

/** Plain values only, so that a row redraws only when what it shows has changed. */
export type IdeaRowFacts = Listed & {
  subtitle: string;
  /** One a line. */
  warnings: string;
  checked: boolean;
  onRunSheet: boolean;
  /** Opens the row out into a card of its own. */
  featured: boolean;
  first: boolean;
  last: boolean;
};

type Props = IdeaRowFacts & { onOpen: (listed: Listed) => void };

export const IdeaRow = memo(function IdeaRow({
  idea,
  tool,
  mark,
  subtitle,
  warnings,
  checked,
  onRunSheet,
  featured,
  first,
  last,
  onOpen,
}: Props): ReactElement {
  const { edit } = useDesk();
  const listed = { idea, tool, mark };

  return (
    <Card
      style={[styles.slice, !first && styles.joinedAbove, last ? styles.last : styles.joinedBelow]}
      ruled={!first}
    >
      <Row
        picture={<ArtTile code={idea.art} />}
        title={idea.title}
        subtitle={subtitle}
        onPress={() => onOpen(listed)}
        trailing={
          <Tick
            label={idea.title}
            checked={checked}
            onChange={(on) => markIdea(edit, listed, on)}
          />
        }
      >
        {!featured && onRunSheet && (
          <Tags>
            <Tag icon="clock" label="On the run sheet" />
          </Tags>
        )}
        {!featured && warnings !== '' && <Warnings warnings={warnings.split('\n')} />}
      </Row>
      {featured && (
        <View style={styles.feature}>
          <Text>{idea.body}</Text>
          <IdeaNotes idea={idea} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  slice: { marginHorizontal: space.lg },
  joinedAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  last: { marginBottom: space.md },
  feature: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
