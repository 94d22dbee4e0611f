import type { ReactElement } from 'react';

import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { optionsFrom } from '@/components/Chips';
import { ChoiceField } from '@/components/form/ChoiceField';
import { MoneyField } from '@/components/form/MoneyField';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import type { Form } from '@/components/form/useForm';
import { Section } from '@/components/Section';
import { LIMITS } from '@/domain/limits';
import type { Currency } from '@/domain/money/currencies';
import { youngestAge } from '@/domain/party/ages';
import { capacityWarning } from '@/domain/party/capacity';
import { VENUE_LABELS } from '@/domain/party/describe';
import type { SetupDraft } from '@/domain/setup/draft';

type Props = { form: Form<SetupDraft>; currency: Currency };

/** Who is coming, where, and for how much. */
export function PlaceFields({ form, currency }: Props): ReactElement {
  const { draft } = form;
  const childAge = parseInt(draft.childAge, 10);
  const crowded = capacityWarning(draft.venueType, Number(draft.guestCount));

  return (
    <>
      <Section title="How many">
        <Card>
          <StepperField
            label="Guests"
            hint="Children to feed and give a bag"
            min={1}
            max={LIMITS.guestCount}
            {...form.field('guestCount')}
          />
          <StepperField
            label="Adults"
            hint="All who stay, including you"
            min={0}
            max={LIMITS.adults}
            {...form.field('adults')}
          />
          <StepperField
            label="Youngest child"
            hint="Their age, for safety warnings"
            min={1}
            max={childAge || LIMITS.age}
            {...form.field('youngestAge')}
            value={draft.youngestAge ?? (childAge ? String(youngestAge({ childAge })) : '')}
          />
        </Card>
      </Section>
      <Section title="Where">
        <Card>
          <ChoiceField
            label="Venue"
            options={optionsFrom(VENUE_LABELS)}
            {...form.field('venueType')}
          />
          <TextField
            stacked
            label="Venue name and address"
            placeholder="Optional, for the invitations"
            {...form.field('venueName')}
          />
        </Card>
        {crowded && <Callout tone="caution" message={crowded} />}
      </Section>
      <Section title="How much">
        <Card>
          <MoneyField label="Budget" currency={currency} {...form.field('budgetTotal')} />
        </Card>
      </Section>
    </>
  );
}
