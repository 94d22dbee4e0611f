import type { ReactElement } from 'react';

import { useDesk, usePack } from '@/blocks/party/context';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { Sheet } from '@/components/Sheet';
import { LIMITS } from '@/domain/limits';
import type { RunStep } from '@/domain/records/runStep';
import { editStep, readStepDraft, resetStep } from '@/domain/runSheet/edit';
import { MARK_MINUTES } from '@/domain/runSheet/shareMinutes';
import { MIN_STEP_MINUTES } from '@/domain/runSheet/steps';

export function StepSheet({ step, onClose }: { step: RunStep; onClose: () => void }): ReactElement {
  const pack = usePack();
  const { edit } = useDesk();
  const form = useForm({
    title: step.title,
    durationMin: String(step.durationMin),
    notes: step.notes,
  });

  function save(): boolean {
    const values = form.check(readStepDraft(form.draft));
    return values !== undefined && edit((plan) => editStep(plan, step.id, values));
  }

  function reset(): void {
    if (edit((plan) => resetStep(plan, pack, step.id), { undo: 'Step put back' })) onClose();
  }

  return (
    <Sheet title="Edit step" changed={form.changed} onClose={onClose} onSave={save}>
      <Card>
        <TextField stacked label="Title" {...form.field('title')} />
        <StepperField
          label="Minutes"
          hint="Later steps move to fit"
          min={MIN_STEP_MINUTES}
          max={LIMITS.maxDurationMin}
          by={MARK_MINUTES}
          {...form.field('durationMin')}
        />
        <TextField
          multiline
          label="Notes"
          placeholder="Who does what, and what to have ready"
          {...form.field('notes')}
        />
      </Card>
      {step.userEdited && (
        <Button kind="secondary" icon="reset" label="Back to the suggestion" onPress={reset} />
      )}
    </Sheet>
  );
}
