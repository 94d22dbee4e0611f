import { type Day, daysBetween, shiftDay } from '@/domain/calendar';
import { countOf, sortedBy } from '@/domain/lists';
import type { Plan } from '@/domain/plan';
import type { Task } from '@/domain/records/task';
import { capitalised, spelled } from '@/domain/words';

export function dueDay(partyDate: Day, task: Task): Day {
  return shiftDay(partyDate, task.dueOffsetDays);
}

function inOrder(tasks: readonly Task[]): Task[] {
  return sortedBy(tasks, (task) => task.dueOffsetDays);
}

/** Once the party has been, its preparations no longer need doing. */
function hasLapsed(offset: number, now: number): boolean {
  return offset <= 0 && now > 0;
}

export function nextTask(plan: Plan, today: Day): Task | undefined {
  const now = daysBetween(plan.party.date, today);
  return inOrder(plan.tasks).find((task) => !task.done && !hasLapsed(task.dueOffsetDays, now));
}

export function overdueTasks(plan: Plan, today: Day): Task[] {
  const now = daysBetween(plan.party.date, today);
  return plan.tasks.filter(
    (task) => !task.done && task.dueOffsetDays < now && !hasLapsed(task.dueOffsetDays, now),
  );
}

export const OVERDUE = 'Overdue';
const LAPSED = 'Left from before the party';
const DONE_EARLIER = 'Done earlier';

function headingFor(offset: number, now: number): string {
  if (hasLapsed(offset, now)) return LAPSED;
  if (offset < now) return OVERDUE;
  if (offset === now) return 'Today';
  if (offset > 0) return 'Afterwards';
  if (offset === 0) return 'On the day';
  if (offset === -1) return 'The day before';
  if (offset < now + 7) return 'This week';
  const weeks = Math.round(-offset / 7);
  return weeks <= 1 ? 'The week before' : `${capitalised(spelled(weeks))} weeks before`;
}

/**
 * Tasks by when they are due. A task whose day has passed goes to the end once it is in `filed`,
 * and not as it is ticked, so that no row jumps from under the finger.
 */
export function groupTasks(
  plan: Plan,
  today: Day,
  filed: ReadonlySet<string>,
): [heading: string, tasks: Task[]][] {
  // Nothing is overdue in the archive.
  const now = plan.party.status === 'archived' ? -Infinity : daysBetween(plan.party.date, today);
  const groups = new Map<string, Task[]>();
  for (const task of inOrder(plan.tasks)) {
    const earlier = task.done && task.dueOffsetDays < now && filed.has(task.id);
    const heading = earlier ? DONE_EARLIER : headingFor(task.dueOffsetDays, now);
    groups.set(heading, [...(groups.get(heading) ?? []), task]);
  }
  return sortedBy([...groups], ([heading]) => [LAPSED, DONE_EARLIER].indexOf(heading));
}

function isMovable(task: Task): boolean {
  return !task.done && !task.dueSetByParent && task.dueOffsetDays < 0;
}

/** How many overdue tasks "Catch up" would give a new day. */
export function tasksToCatchUp(plan: Plan, today: Day): number {
  return today > plan.party.date ? 0 : countOf(overdueTasks(plan, today), isMovable);
}

/** Squeezes the remaining tasks, in order, between today and the party's eve. None moves earlier. */
export function catchUp(plan: Plan, today: Day): Plan {
  if (tasksToCatchUp(plan, today) === 0) return plan;
  const now = daysBetween(plan.party.date, today);
  const first = Math.min(...plan.tasks.filter(isMovable).map((task) => task.dueOffsetDays));
  const [daysLeft, daysPlanned] = [Math.max(0, -1 - now), Math.max(1, -1 - first)];

  const tasks = inOrder(plan.tasks).map((task) => {
    if (!isMovable(task)) return task;
    // Squared, so that the invitations go out soon and the busy last week gains little.
    const share = ((task.dueOffsetDays - first) / daysPlanned) ** 2;
    const dueOffsetDays = Math.max(task.dueOffsetDays, now + Math.round(share * daysLeft));
    return { ...task, dueOffsetDays, caughtUpFor: plan.party.date };
  });
  return { ...plan, tasks };
}
