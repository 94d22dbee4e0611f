import type { ReactElement } from 'react';

import { ThoughtsKept } from '@/blocks/keepsakes/ThoughtsKept';
import { openFromHome } from '@/blocks/openFromHome';
import { useDesk, usePlan } from '@/blocks/party/context';
import { ToolFrame } from '@/blocks/party/ToolFrame';
import { useLeaveGuard } from '@/blocks/useLeaveGuard';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { notify } from '@/components/overlays/notices';
import { ask, askToDiscard } from '@/components/overlays/questions';
import { Footnote } from '@/components/Section';
import { formatDay } from '@/domain/calendar';
import { archive, archiveWarning } from '@/domain/keepsakes/archive';
import { reflectionOf, THOUGHT_LABELS, THOUGHT_NAMES } from '@/domain/keepsakes/reflection';
import { partyTitle } from '@/domain/party/describe';
import { dotted } from '@/domain/words';

import { Figures } from './Figures';
import { RatingCard } from './RatingCard';
import { useThought } from './useThought';

const PROMPTS = {
  worked: 'The game they asked for twice, the food that went first…',
  changeNext: 'What you would skip, buy less of or start sooner…',
};

export function ReflectScreen(): ReactElement {
  const plan = usePlan();
  const { party } = plan;
  const { edit, readOnly } = useDesk();
  const reflection = reflectionOf(plan);
  const fields = { worked: useThought('worked'), changeNext: useThought('changeNext') };
  const unsaved = THOUGHT_NAMES.find((name) => fields[name].error);
  const { leave } = useLeaveGuard(Boolean(unsaved), askToDiscard);

  async function saveToArchive(): Promise<void> {
    if (unsaved) {
      notify(`Check “${THOUGHT_LABELS[unsaved]}” first: it has not been saved.`, { problem: true });
      return;
    }
    const sure = await ask({
      title: `Archive ${party.childName}'s party?`,
      message: archiveWarning(plan, new Date()),
      confirm: 'Save to archive',
    });
    if (sure && edit(archive)) leave(() => openFromHome('/archive'));
  }

  return (
    <ToolFrame
      tool="reflect"
      subtitle={dotted(partyTitle(party), formatDay(party.date))}
      footer={
        !readOnly && <Button icon="archive" label="Save to archive" onPress={saveToArchive} />
      }
    >
      <RatingCard party={party} rating={reflection.rating} />
      {readOnly ? (
        <ThoughtsKept thoughts={reflection} />
      ) : (
        <>
          <Card>
            {THOUGHT_NAMES.map((name) => (
              <TextField
                key={name}
                multiline
                label={THOUGHT_LABELS[name]}
                placeholder={PROMPTS[name]}
                {...fields[name]}
              />
            ))}
          </Card>
          <Footnote>Saved as you type, and kept for when you plan the next one.</Footnote>
        </>
      )}
      <Figures />
    </ToolFrame>
  );
}
