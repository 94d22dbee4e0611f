import type { ComponentProps, ReactElement } from 'react';

import { Callout } from '@/components/Callout';
import { celebrate } from '@/components/overlays/Confetti';
import { Row } from '@/components/Row';
import { Tick } from '@/components/Tick';
import { type Day, formatDay } from '@/domain/calendar';
import { catchUp, dueDay, tasksToCatchUp } from '@/domain/checklist/schedule';
import { patchRecord } from '@/domain/plan';
import type { Task } from '@/domain/records/task';
import { counted } from '@/domain/words';

import { type Desk, useDesk, usePlan } from './context';

function tickTask(edit: Desk['edit'], task: Task, done: boolean): void {
  let allDone = false;
  const saved = edit((plan) => {
    const next = patchRecord(plan, 'tasks', task.id, { done });
    allDone = next.tasks.every((other) => other.done);
    return next;
  });
  if (saved && allDone) celebrate();
}

type Props = Pick<ComponentProps<typeof Row>, 'onPress' | 'onDelete' | 'trailing' | 'chevron'> & {
  task: Task;
  partyDate: Day;
  today: Day;
};

/** A task with its tick and its day, red when it is overdue. */
export function TaskLine({ task, partyDate, today, ...row }: Props): ReactElement {
  const { edit, readOnly } = useDesk();
  const due = dueDay(partyDate, task);
  const overdue = !task.done && !readOnly && due < today;

  return (
    <Row
      {...row}
      leading={
        <Tick
          label={task.title}
          checked={task.done}
          onChange={(done) => tickTask(edit, task, done)}
        />
      }
      title={task.title}
      titleTone={overdue ? 'danger' : 'ink'}
      struck={task.done}
      subtitle={overdue ? `Overdue · was due ${formatDay(due)}` : formatDay(due)}
      subtitleTone={overdue ? 'danger' : 'soft'}
    />
  );
}

/** Offers to spread the tasks over the days that are left, when some have fallen behind. */
export function CatchUpOffer({ today }: { today: Day }): ReactElement | null {
  const behind = tasksToCatchUp(usePlan(), today);
  const { edit, readOnly } = useDesk();
  if (behind === 0 || readOnly) return null;

  return (
    <Callout
      icon="calendar"
      message={`${counted(behind, 'task is', 'tasks are')} behind. Spread the list over the days left?`}
      action={{
        label: 'Catch up',
        onPress: () =>
          edit((plan) => catchUp(plan, today), { undo: 'Tasks spread over the days left' }),
      }}
    />
  );
}
