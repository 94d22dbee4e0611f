import { type ReactElement, useState } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { CatchUpOffer } from '@/blocks/party/TaskLine';
import { ToolFrame } from '@/blocks/party/ToolFrame';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { useGradually } from '@/components/gradually';
import { Meter } from '@/components/Meter';
import { Section } from '@/components/Section';
import { groupTasks, OVERDUE } from '@/domain/checklist/schedule';
import { countOf, firstAcross } from '@/domain/lists';
import type { Task } from '@/domain/records/task';
import { useToday } from '@/native/clock';

import { ChecklistRow } from './ChecklistRow';
import { TaskSheet } from './TaskSheet';

export function ChecklistScreen(): ReactElement {
  const plan = usePlan();
  const { party, tasks } = plan;
  const { readOnly } = useDesk();
  const today = useToday();
  const [sheet, setSheet] = useState<{ task?: Task }>();
  const [doneAtOpening] = useState(
    () => new Set(tasks.filter((task) => task.done).map(({ id }) => id)),
  );
  const drawn = useGradually(tasks.length, 9);
  const done = countOf(tasks, (task) => task.done);
  const add = { label: 'Add task', onPress: (): void => setSheet({}) };

  return (
    <ToolFrame tool="checklist" subtitle={`${done} of ${tasks.length} done`} add={add}>
      <Meter label="Tasks done" value={done} max={tasks.length} />
      <CatchUpOffer today={today} />
      {tasks.length === 0 && (
        <Empty
          art="1f4cb"
          title="A clear list"
          message="Add whatever there is to do, and Bunting puts it in order."
          action={readOnly ? undefined : { ...add, label: 'Add the first task' }}
        />
      )}
      {firstAcross(groupTasks(plan, today, doneAtOpening), drawn).map(
        ({ heading, items, total }) => (
          <Section
            key={heading}
            title={heading}
            aside={total}
            tone={heading === OVERDUE ? 'danger' : 'soft'}
          >
            <Card>
              {items.map((task) => (
                <ChecklistRow
                  key={task.id}
                  task={task}
                  partyDate={party.date}
                  today={today}
                  onEdit={setSheet}
                />
              ))}
            </Card>
          </Section>
        ),
      )}
      {sheet && <TaskSheet task={sheet.task} today={today} onClose={() => setSheet(undefined)} />}
    </ToolFrame>
  );
}
