import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContactLinks } from '@/blocks/ContactLinks';
import { useDesk } from '@/blocks/party/context';
import { DietaryFlag } from '@/blocks/Warnings';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Tick } from '@/components/Tick';
import { saysMoreThanContacts } from '@/domain/contacts';
import { dietaryNote, hasDietaryNeed } from '@/domain/dietary/guest';
import { RSVP_LABELS } from '@/domain/guests/headcount';
import { markArrived, markCollected } from '@/domain/partyDay/register';
import type { Guest } from '@/domain/records/guest';
import { capitalised, counted, dotted } from '@/domain/words';
import { size, space } from '@/theme/metrics';

const MARKS = [
  ['arrived', markArrived],
  ['collected', markCollected],
] as const;

export const RegisterRow = memo(function RegisterRow({ guest }: { guest: Guest }): ReactElement {
  const { edit } = useDesk();
  const details = dotted(
    guest.rsvp !== 'yes' && `RSVP: ${RSVP_LABELS[guest.rsvp]}`,
    guest.siblings > 0 && `With ${counted(guest.siblings, 'sibling')}`,
    saysMoreThanContacts(guest.contactNote) && guest.contactNote,
  );

  return (
    <Row
      title={guest.childName}
      badge={<DietaryFlag guest={guest} />}
      subtitle={hasDietaryNeed(guest) ? dietaryNote(guest) : undefined}
      subtitleTone="caution"
      trailing={
        <View style={styles.marks}>
          {MARKS.map(([field, mark]) => (
            <View key={field} style={styles.mark}>
              <Tick
                label={`${guest.childName} ${field}`}
                checked={Boolean(guest[field])}
                onChange={(checked) => edit((plan) => mark(plan, guest.id, checked))}
              />
              <Text aria-hidden variant="tag" tone="soft" style={styles.caption}>
                {capitalised(field)}
              </Text>
            </View>
          ))}
        </View>
      }
    >
      {details ? (
        <Text variant="small" tone="soft">
          {details}
        </Text>
      ) : null}
      <ContactLinks note={guest.contactNote} />
    </Row>
  );
});

const styles = StyleSheet.create({
  marks: { alignSelf: 'flex-start', flexDirection: 'row', gap: space.sm, paddingBottom: space.sm },
  mark: { minWidth: size.touch, alignItems: 'center' },
  caption: { marginTop: -space.sm, pointerEvents: 'none' },
});
