import type { ReactElement } from 'react';

import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { Card } from '@/components/Card';
import { RadioChips } from '@/components/Chips';
import { Field } from '@/components/form/Field';
import { MomentField } from '@/components/form/MomentField';
import { TextField } from '@/components/form/TextField';
import type { Day } from '@/domain/calendar';
import { openingIndex } from '@/domain/messages/invitation';
import { patchParty } from '@/domain/plan';

import type { InviteFields } from './useInviteFields';

type Props = { fields: InviteFields; today: Day };

export function InvitationForm({ fields, today }: Props): ReactElement {
  const { party } = usePlan();
  const pack = usePack();
  const { edit } = useDesk();

  return (
    <Card>
      <Field label="Opening">
        <RadioChips
          label="Opening"
          options={pack.wording.openings.map((_, value) => ({ value, label: String(value + 1) }))}
          value={openingIndex(party, pack)}
          onChange={(inviteOpening) => edit((plan) => patchParty(plan, { inviteOpening }))}
        />
      </Field>
      <TextField
        stacked
        label="Venue name and address"
        placeholder="Where should they come?"
        {...fields.address}
      />
      {today <= party.date && <MomentField mode="date" label="RSVP by" {...fields.rsvpBy} />}
      <TextField
        multiline
        label="Extra note"
        placeholder="What to wear, or where to park"
        {...fields.note}
      />
    </Card>
  );
}
