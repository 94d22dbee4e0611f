import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardLine } from '@/components/Card';
import { ErrorLine } from '@/components/form/Field';
import { Input } from '@/components/form/TextField';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Tick } from '@/components/Tick';
import { RSVP_LABELS } from '@/domain/guests/headcount';
import type { Correction, PreviewedGuest } from '@/domain/guests/paste/preview';
import { counted, dotted } from '@/domain/words';
import { FACES } from '@/theme/lettering';
import { space } from '@/theme/metrics';

type Props = { line: PreviewedGuest; number: number; onCorrect: (correction: Correction) => void };

export function PreviewLine({ line, number, onCorrect }: Props): ReactElement {
  const { name, guest, repeat, included, error } = line;
  const details = dotted(
    guest.rsvp !== 'pending' && RSVP_LABELS[guest.rsvp],
    guest.dietary,
    guest.siblings > 0 && counted(guest.siblings, 'sibling'),
    guest.contactNote,
    guest.giftNote,
  );

  return (
    <CardLine style={styles.line}>
      <Tick
        label={`Include ${name}`}
        checked={included}
        onChange={(on) => onCorrect({ included: on })}
      />
      <View style={styles.words}>
        <Input
          label={`Guest ${number}`}
          value={name}
          autoCorrect={false}
          onChange={(typed) => onCorrect({ name: typed })}
          style={styles.name}
        />
        {details !== '' && (
          <Text variant="small" tone="soft" style={styles.details}>
            {details}
          </Text>
        )}
        {error && included && <ErrorLine error={{ message: error, first: false }} />}
      </View>
      {repeat && (
        <View>
          <Tag tone="caution" label="Repeat" />
        </View>
      )}
    </CardLine>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.xs },
  words: { flex: 1 },
  name: { fontFamily: FACES.strong },
  details: { marginTop: -space.sm, marginBottom: space.sm },
});
