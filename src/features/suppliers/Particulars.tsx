import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ContactLinks } from '@/blocks/ContactLinks';
import { CardLine } from '@/components/Card';
import { Text } from '@/components/Text';
import { saysMoreThanContacts } from '@/domain/contacts';
import type { Supplier } from '@/domain/records/supplier';
import { space } from '@/theme/metrics';

/** A card's line for how to reach a supplier, and the parent's notes on them. */
export function Particulars({ supplier }: { supplier: Supplier }): ReactElement | null {
  const { contactNote, notes } = supplier;
  if (!contactNote && !notes) return null;

  return (
    <CardLine style={styles.line}>
      {saysMoreThanContacts(contactNote) && <Text style={styles.words}>{contactNote}</Text>}
      <ContactLinks note={contactNote} />
      {notes ? (
        <Text variant="small" tone="soft" style={styles.words}>
          {notes}
        </Text>
      ) : null}
    </CardLine>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.sm },
  words: { paddingVertical: space.xs },
});
