import { type Day, daysBetween } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import { type Plan, putRecord } from '@/domain/plan';
import { readDay, type Readings, readText } from '@/domain/reading';

export type TaskDraft = { title: string; due: Day };

export function readTaskDraft(draft: TaskDraft): Readings<TaskDraft> {
  return {
    title: readText(draft.title, LIMITS.titleLength, 'Say what needs doing.'),
    due: readDay(draft.due),
  };
}

/** Adds the task if the id is new. */
export function saveTask(plan: Plan, id: string, { title, due }: TaskDraft): Plan {
  const task = plan.tasks.find((other) => other.id === id);
  const dueOffsetDays = daysBetween(plan.party.date, due);
  const moved = dueOffsetDays !== task?.dueOffsetDays;
  if (!moved && title === task.title) return plan;

  return putRecord(plan, 'tasks', {
    ...(task ?? { id, partyId: plan.party.id, generated: false, done: false }),
    title,
    dueOffsetDays,
    userEdited: true,
    dueSetByParent: moved || task.dueSetByParent,
  });
}
