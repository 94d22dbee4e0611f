import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useDesk } from '@/blocks/party/context';
import { DietaryFlag } from '@/blocks/Warnings';
import { Initial } from '@/components/Initial';
import { Row } from '@/components/Row';
import { Tag, TagButton, type TagLook } from '@/components/Tag';
import { RSVP_LABELS } from '@/domain/guests/headcount';
import { patchRecord } from '@/domain/plan';
import type { Guest, Rsvp } from '@/domain/records/guest';
import { counted, dotted } from '@/domain/words';

const REPLIES: Record<Rsvp, Omit<TagLook, 'label'> & { next: Rsvp }> = {
  pending: { icon: 'clock', tone: 'soft', next: 'yes' },
  yes: { icon: 'check', tone: 'accent', next: 'no' },
  no: { icon: 'close', tone: 'danger', next: 'maybe' },
  maybe: { icon: 'maybe', tone: 'soft', next: 'pending' },
};

type Props = { guest: Guest; onEdit: (sheet: { guest: Guest }) => void };

export const GuestRow = memo(function GuestRow({ guest, onEdit }: Props): ReactElement {
  const { edit, remove, readOnly } = useDesk();
  const { next, ...look } = REPLIES[guest.rsvp];
  const label = RSVP_LABELS[guest.rsvp];

  return (
    <Row
      picture={<Initial of={guest.childName} />}
      title={guest.childName}
      badge={<DietaryFlag guest={guest} />}
      subtitle={dotted(
        guest.contactNote,
        guest.siblings > 0 && `Bringing ${counted(guest.siblings, 'sibling')}`,
      )}
      onPress={readOnly ? undefined : () => onEdit({ guest })}
      onDelete={() => remove('guests', guest.id, guest.childName)}
      trailing={
        readOnly ? (
          <View>
            <Tag {...look} label={label} />
          </View>
        ) : (
          <TagButton
            {...look}
            label={label}
            name={`${label}, RSVP for ${guest.childName}`}
            onPress={() => edit((plan) => patchRecord(plan, 'guests', guest.id, { rsvp: next }))}
          />
        )
      }
    />
  );
});
