import { type ReactElement, useState } from 'react';

import { IdeaSheet } from '@/blocks/ideas/IdeaSheet';
import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { ToolFrame } from '@/blocks/party/ToolFrame';
import { PrintButton } from '@/blocks/print/PrintButton';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { formatDay } from '@/domain/calendar';
import { childrenToCheck } from '@/domain/guests/headcount';
import { timeAt } from '@/domain/party/describe';
import { lengthLabel } from '@/domain/partyDay/describe';
import { runSheetPrintout } from '@/domain/print/runSheet';
import type { RunStep } from '@/domain/records/runStep';
import { clockChangeNotice } from '@/domain/runSheet/clockChange';
import { driftMessage, ideaOfStep, notesOf, stagedSteps } from '@/domain/runSheet/describe';
import { refitRunSheet } from '@/domain/runSheet/edit';
import { needsDietaryCheck, READY_MINUTES } from '@/domain/runSheet/steps';

import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';

/** A step with a game or a craft opens its rules first, and any other its form. */
function OpenStep({ step, onClose }: { step: RunStep; onClose: () => void }): ReactElement {
  const idea = ideaOfStep(usePack(), step);
  const { readOnly } = useDesk();
  const [editing, setEditing] = useState(false);
  if (!idea) return <StepSheet step={step} onClose={onClose} />;

  return (
    <IdeaSheet
      idea={idea}
      onClose={onClose}
      footer={
        !readOnly && (
          <Button kind="secondary" icon="edit" label="Edit step" onPress={() => setEditing(true)} />
        )
      }
    >
      {editing && <StepSheet step={step} onClose={() => setEditing(false)} />}
    </IdeaSheet>
  );
}

export function RunSheetScreen(): ReactElement {
  const plan = usePlan();
  const pack = usePack();
  const { party } = plan;
  const { edit, formats, readOnly } = useDesk();
  const [tapped, setTapped] = useState<RunStep>();
  const opened = plan.runSteps.find(({ id }) => id === tapped?.id);
  const drift = driftMessage(plan);
  const clocks = clockChangeNotice(party);
  const dietary = childrenToCheck(plan.guests).length;
  const [first, pickup] = [-READY_MINUTES, party.durationMin].map((offset) =>
    timeAt(party, offset, formats.time),
  );

  return (
    <ToolFrame
      tool="run-sheet"
      subtitle={`${formatDay(party.date)} · ${first} to pickup at ${pickup}`}
      actions={<PrintButton build={() => runSheetPrintout(plan, formats.time)} />}
      pinned={
        drift &&
        !readOnly && (
          <Callout
            tone="caution"
            message={drift}
            action={{
              label: 'Refit',
              onPress: () =>
                edit((current) => refitRunSheet(current, pack), { undo: 'Run sheet refitted' }),
            }}
          />
        )
      }
    >
      {clocks && <Callout tone="accent" icon="clock" message={clocks} />}
      {stagedSteps(plan).map(([heading, steps]) => (
        <Section key={heading} title={heading}>
          <Card>
            {steps.map((live) => (
              <StepRow
                key={live.step.id}
                step={live.step}
                notes={notesOf(live)}
                lasts={lengthLabel(live)}
                party={party}
                dietary={needsDietaryCheck(live.step) ? dietary : 0}
                onOpen={setTapped}
              />
            ))}
          </Card>
        </Section>
      ))}
      {opened && <OpenStep step={opened} onClose={() => setTapped(undefined)} />}
    </ToolFrame>
  );
}
