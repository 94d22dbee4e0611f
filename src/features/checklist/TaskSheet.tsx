import type { ReactElement } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { Card } from '@/components/Card';
import { MomentField } from '@/components/form/MomentField';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { Sheet } from '@/components/Sheet';
import { type Day, formatDay } from '@/domain/calendar';
import { readTaskDraft, saveTask } from '@/domain/checklist/edit';
import { dueDay } from '@/domain/checklist/schedule';
import type { Task } from '@/domain/records/task';
import { newId } from '@/native/newId';

type Props = { task: Task | undefined; today: Day; onClose: () => void };

export function TaskSheet({ task, today, onClose }: Props): ReactElement {
  const { date } = usePlan().party;
  const { edit, remove } = useDesk();
  const form = useForm({ title: task?.title ?? '', due: task ? dueDay(date, task) : today });

  function save(): boolean {
    const values = form.check(readTaskDraft(form.draft));
    return values !== undefined && edit((plan) => saveTask(plan, task?.id ?? newId(), values));
  }

  return (
    <Sheet
      title={task ? 'Edit task' : 'Add task'}
      changed={form.changed}
      onClose={onClose}
      onSave={save}
      onDelete={task && (() => remove('tasks', task.id, 'Task'))}
    >
      <Card>
        <TextField stacked label="Task" placeholder="What needs doing?" {...form.field('title')} />
        <MomentField
          mode="date"
          label="Due"
          hint={`The party is ${formatDay(date)}`}
          {...form.field('due')}
        />
      </Card>
    </Sheet>
  );
}
