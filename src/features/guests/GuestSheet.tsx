import { type ReactElement, useState } from 'react';

import { useDesk } from '@/blocks/party/context';
import { Card } from '@/components/Card';
import { optionsFrom } from '@/components/Chips';
import { ChipsField, ChoiceField } from '@/components/form/ChoiceField';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { Sheet } from '@/components/Sheet';
import { NEED_LABELS } from '@/domain/dietary/labels';
import { needsAfterTyping } from '@/domain/dietary/read';
import { guestDraft, readGuestDraft, saveGuest } from '@/domain/guests/edit';
import { RSVP_LABELS } from '@/domain/guests/headcount';
import { LIMITS } from '@/domain/limits';
import type { Guest } from '@/domain/records/guest';
import { newId } from '@/native/newId';

export function GuestSheet({
  guest,
  onClose,
}: {
  guest: Guest | undefined;
  onClose: () => void;
}): ReactElement {
  const { edit, remove } = useDesk();
  const form = useForm(guestDraft(guest));
  // Typing is measured from the last tap on a chip, so that passing through "egg" on the way to
  // "eggplant" undoes no correction.
  const [corrected, setCorrected] = useState(form.draft);

  function save(): boolean {
    const values = form.check(readGuestDraft(form.draft));
    return values !== undefined && edit((plan) => saveGuest(plan, guest?.id ?? newId(), values));
  }

  return (
    <Sheet
      title={guest ? 'Edit guest' : 'Add guest'}
      changed={form.changed}
      onClose={onClose}
      onSave={save}
      onDelete={guest && (() => remove('guests', guest.id, guest.childName))}
    >
      <Card>
        <TextField
          label="Child's name"
          placeholder="Name"
          autoCapitalize="words"
          autoCorrect={false}
          {...form.field('childName')}
        />
        <TextField
          label="Parent contact"
          placeholder="Name and number"
          {...form.field('contactNote')}
        />
        <ChoiceField label="RSVP" options={optionsFrom(RSVP_LABELS)} {...form.field('rsvp')} />
        <StepperField
          label="Siblings"
          hint="Coming along too"
          min={0}
          max={LIMITS.siblings}
          {...form.field('siblings')}
        />
        <TextField label="Gift note" placeholder="What they gave" {...form.field('giftNote')} />
      </Card>
      <Card>
        <TextField
          stacked
          label="Dietary needs"
          placeholder="Nut allergy, coeliac, veggie"
          {...form.field('dietary')}
          onChange={(dietary) =>
            form.set({
              dietary,
              needs: needsAfterTyping(corrected.needs, corrected.dietary, dietary),
            })
          }
        />
        <ChipsField
          label="Warn me about"
          hint="These follow what you type. Tap to correct them."
          options={optionsFrom(NEED_LABELS)}
          value={form.draft.needs}
          onChange={(needs) => {
            form.set({ needs });
            setCorrected({ ...form.draft, needs });
          }}
        />
      </Card>
    </Sheet>
  );
}
