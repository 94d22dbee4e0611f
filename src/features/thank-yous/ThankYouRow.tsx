import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDesk } from '@/blocks/party/context';
import { useLeaveGuard } from '@/blocks/useLeaveGuard';
import { useSavedAsTyped } from '@/blocks/useSavedAsTyped';
import { RoundButton } from '@/components/Button';
import { ErrorLine } from '@/components/form/Field';
import { Input } from '@/components/form/TextField';
import type { FieldError } from '@/components/form/useForm';
import { askToDiscard } from '@/components/overlays/questions';
import { Row } from '@/components/Row';
import { Tag } from '@/components/Tag';
import { Tick } from '@/components/Tick';
import { patchRecord } from '@/domain/plan';
import type { Guest } from '@/domain/records/guest';
import { space } from '@/theme/metrics';

/** Holds the leave guard, so that only a row with something to lose has one. */
function UnsavedNote({ error }: { error: FieldError }): ReactElement {
  useLeaveGuard(true, askToDiscard);
  return <ErrorLine error={error} />;
}

type Props = { guest: Guest; onWrite: (guestId: string) => void };

export const ThankYouRow = memo(function ThankYouRow({ guest, onWrite }: Props): ReactElement {
  const { edit, readOnly } = useDesk();
  const save = (changes: Partial<Guest>): boolean =>
    edit((plan) => patchRecord(plan, 'guests', guest.id, changes));
  const { error, ...gift } = useSavedAsTyped(guest.giftNote, (giftNote) => save({ giftNote }));

  return (
    <Row
      leading={
        <Tick
          label={`Thank-you sent to ${guest.childName}`}
          checked={guest.thankYouSent}
          onChange={(thankYouSent) => save({ thankYouSent })}
        />
      }
      title={guest.childName}
      badge={guest.thankYouSent && <Tag label="Sent" />}
      subtitle={readOnly ? guest.giftNote || 'No gift noted' : undefined}
      trailing={
        <RoundButton
          icon="mail"
          label={`Write to ${guest.childName}`}
          onPress={() => onWrite(guest.id)}
        />
      }
    >
      {!readOnly && (
        <Input
          {...gift}
          label={`Gift note for ${guest.childName}`}
          placeholder="Add their gift"
          returnKeyType="done"
          aria-invalid={Boolean(error)}
          style={!error && styles.gift}
        />
      )}
      {error && <UnsavedNote error={error} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  // The input is a full touch target, which gives the row its padding below.
  gift: { marginTop: -space.xs, marginBottom: -space.sm },
});
