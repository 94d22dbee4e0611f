import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { MomentField } from '@/components/form/MomentField';
import type { Form } from '@/components/form/useForm';
import { Section } from '@/components/Section';
import { useTimeFormat } from '@/data/preferences';
import { MINUTES_A_DAY, minutesOf } from '@/domain/calendar';
import { type SetupDraft, withEnd, withStart } from '@/domain/setup/draft';

const LENGTHS = [
  { value: 60, label: '1 hour' },
  { value: 90, label: '90 min' },
  { value: 120, label: '2 hours' },
  { value: 150, label: '2½ hours' },
  { value: 180, label: '3 hours' },
];

const MORNING_PICKUP = MINUTES_A_DAY + 10 * 60;

export function WhenFields({ form }: { form: Form<SetupDraft> }): ReactElement {
  const timeFormat = useTimeFormat();
  const { set } = form;
  const { startTime, endTime, durationMin } = form.draft;
  const start = minutesOf(startTime);
  const overnight = { value: Math.min(MINUTES_A_DAY, MORNING_PICKUP - start), label: 'Overnight' };

  return (
    <Section title="When">
      <Card>
        <MomentField mode="date" label="Date" {...form.field('date')} />
        <MomentField
          mode="time"
          label="Start time"
          timeFormat={timeFormat}
          {...form.field('startTime')}
          onChange={(time) => set(withStart(time, durationMin))}
        />
        <ChoiceField
          label="Duration"
          options={[...LENGTHS, overnight]}
          value={durationMin}
          onChange={(minutes) => set(withStart(startTime, minutes))}
        />
        <MomentField
          mode="time"
          label="End time"
          hint={start + durationMin >= MINUTES_A_DAY ? 'The next day' : undefined}
          timeFormat={timeFormat}
          value={endTime}
          error={form.field('durationMin').error}
          onChange={(time) => set(withEnd({ startTime, durationMin }, time))}
        />
      </Card>
    </Section>
  );
}
