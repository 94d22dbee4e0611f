import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContactLinks } from '@/blocks/ContactLinks';
import { Art } from '@/components/Art';
import { Callout } from '@/components/Callout';
import { Card, CardLine } from '@/components/Card';
import { Initial } from '@/components/Initial';
import { Row } from '@/components/Row';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import type { ChildEntry } from '@/domain/allergy/sheet';
import { saysMoreThanContacts } from '@/domain/contacts';
import { dotted } from '@/domain/words';
import { space } from '@/theme/metrics';

export function ChildCard({ child }: { child: ChildEntry }): ReactElement {
  return (
    <View role="group" aria-label={child.name}>
      <Card>
        <Row
          picture={<Initial of={child.name} />}
          title={child.name}
          badge={<Tag tone="caution" icon="warning" label={child.flag} />}
          subtitle={dotted(saysMoreThanContacts(child.contact) && child.contact, child.reply)}
        >
          <ContactLinks note={child.contact} />
        </Row>
        <CardLine style={styles.part}>
          <View>
            <Text variant="large">{child.note}</Text>
            <Text variant="small" tone="soft">
              {child.verdict}
            </Text>
          </View>
          {child.notChecked && <Callout tone="caution" message={child.notChecked} />}
        </CardLine>
        {child.places.map(({ place, items }) => (
          <CardLine key={place} style={styles.part}>
            <Text variant="smallStrong" tone="accent">
              {place}
            </Text>
            {items.map(({ name, art, cause }, index) => (
              <View key={index} style={styles.item}>
                <Art code={art} size={28} />
                <View style={styles.words}>
                  <Text style={styles.phrase}>{name}</Text>
                  <Text variant="smallStrong" tone="caution" style={styles.phrase}>
                    {cause}
                  </Text>
                </View>
              </View>
            ))}
          </CardLine>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  part: { gap: space.sm, paddingVertical: space.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  phrase: { maxWidth: '100%' },
});
