import { sortedBy } from '@/domain/lists';
import type { Pack } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';
import type { Task } from '@/domain/records/task';
import { generatedFrom, regenerate } from '@/domain/regenerate';

import { type TaskTemplate, templatesFor } from './templates';

export function planChecklist(plan: Plan, pack: Pack): Plan {
  const { party } = plan;
  const themed = pack.tasks.map(({ id, title, dueOffsetDays }): TaskTemplate => ({
    key: id,
    title,
    day: dueOffsetDays,
  }));

  const fresh = sortedBy([...templatesFor(party), ...themed], ({ day }) => day).map(
    ({ key, day, title, tool }): Task => ({
      ...generatedFrom(party, `task:${key}`),
      title,
      dueOffsetDays: day,
      done: false,
      tool,
      dueSetByParent: false,
    }),
  );

  const touched = (task: Task): boolean => task.userEdited || task.done;

  function merge(task: Task, update: Task): Task {
    const keepsDay = task.dueSetByParent || task.caughtUpFor === party.date;
    return {
      ...task,
      title: touched(task) ? task.title : update.title,
      ...(!keepsDay && { dueOffsetDays: update.dueOffsetDays, caughtUpFor: undefined }),
    };
  }

  return { ...plan, tasks: regenerate(party, plan.tasks, fresh, { touched, merge }) };
}
