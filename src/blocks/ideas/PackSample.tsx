import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Art, ArtTile } from '@/components/Art';
import { Card, Panel } from '@/components/Card';
import { ChipBar } from '@/components/Chips';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { loadPack } from '@/data/packs';
import { allIdeasOn } from '@/domain/ideas/shelves';
import { forParty } from '@/domain/ideas/suitability';
import { sortedBy } from '@/domain/lists';
import { themeOf, THEMES } from '@/domain/packs/catalogue';
import { counted } from '@/domain/words';
import { Accent } from '@/theme/Accent';
import { space } from '@/theme/metrics';

const USUAL_AGE = 6;

type Props = { themeId: string; childAge?: number; onClose: () => void };

/** A look inside any pack, locked or not: one idea from each part. */
export function PackSample({
  themeId: firstId,
  childAge = USUAL_AGE,
  onClose,
}: Props): ReactElement {
  const [themeId, setThemeId] = useState(firstId);
  const theme = themeOf({ themeId });
  const pack = loadPack(themeId);
  const parts = {
    Games: pack.games,
    Crafts: pack.crafts,
    Food: pack.foods,
    Cakes: pack.cakes,
    Decorations: allIdeasOn(pack, 'decorations'),
    'Party bags': pack.bagIdeas,
  };
  const options = sortedBy(THEMES, ({ id }) => Number(id !== firstId)).map(({ id, name }) => ({
    value: id,
    label: name,
  }));

  return (
    <Accent theme={theme}>
      <Sheet title="Look inside" onClose={onClose}>
        <ChipBar label="Pack" options={options} value={themeId} onChange={setThemeId} />
        <Panel washed style={styles.cover}>
          <View style={styles.pictures}>
            {theme.art.slice(0, 4).map((code) => (
              <Art key={code} code={code} size={52} />
            ))}
          </View>
          <Text variant="title" centred>
            {theme.tagline}
          </Text>
        </Panel>
        {Object.entries(parts).map(([title, ideas]) => (
          <Section key={title} title={title} aside={counted(ideas.length, 'idea')}>
            <Card>
              {forParty({ childAge }, ideas)
                .slice(0, 1)
                .map((idea) => (
                  <Row
                    key={idea.id}
                    picture={<ArtTile code={idea.art} />}
                    title={idea.title}
                    subtitle={idea.body}
                  />
                ))}
            </Card>
          </Section>
        ))}
      </Sheet>
    </Accent>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', paddingVertical: space.xl },
  pictures: { flexDirection: 'row', gap: space.sm },
});
