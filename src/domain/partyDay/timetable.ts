import { dayOf } from '@/domain/calendar';
import { isPartyDay, momentAt } from '@/domain/party/timing';
import type { Plan } from '@/domain/plan';
import type { RunStep } from '@/domain/records/runStep';
import { orderedSteps } from '@/domain/runSheet/steps';

import { stillHere } from './register';

export const MINUTE_MS = 60_000;

/** A step with the moments, in epoch milliseconds, at which it starts and ends. */
export type LiveStep = { step: RunStep; from: number; to: number };

function plannedAs(plan: Plan): string {
  const { date, startTime, durationMin } = plan.party;
  const minutes = orderedSteps(plan).map((step) => `${step.id}=${step.durationMin}`);
  return [date, startTime, durationMin, ...minutes].join(' ');
}

export function plannedTimetable(plan: Plan): LiveStep[] {
  const steps = orderedSteps(plan);
  const moments = steps.map((step) => momentAt(plan.party, step.offsetMin).getTime());
  // A time in the hour that the clocks skip falls an hour late, and must not pass a later step.
  const startOf = (index: number): number => Math.min(...moments.slice(index));

  return steps.map((step, index) => {
    const from = startOf(index);
    const isLast = index === steps.length - 1;
    return { step, from, to: isLast ? from + step.durationMin * MINUTE_MS : startOf(index + 1) };
  });
}

export function isRetimed(plan: Plan): boolean {
  return plan.liveDays[0]?.plannedAs === plannedAs(plan);
}

/** The steps as the day is really going. */
export function timetableOf(plan: Plan): LiveStep[] {
  const spans = isRetimed(plan) ? plan.liveDays[0]?.spans : undefined;
  const start = momentAt(plan.party, 0).getTime();
  return plannedTimetable(plan).map((planned, index) => {
    const span = spans?.[index];
    return span ? { ...planned, from: start + span[0], to: start + span[1] } : planned;
  });
}

export function withTimetable(plan: Plan, timetable: readonly LiveStep[]): Plan {
  const start = momentAt(plan.party, 0).getTime();
  const spans = timetable.map(({ from, to }): [number, number] => [from - start, to - start]);
  return {
    ...plan,
    liveDays: [{ id: 'day', partyId: plan.party.id, plannedAs: plannedAs(plan), spans }],
  };
}

export function backToPlannedTimes(plan: Plan): Plan {
  return { ...plan, liveDays: [] };
}

/** The first step that has not ended, or −1 once they all have. */
export function dueIndex(timetable: readonly LiveStep[], now: Date): number {
  return timetable.findIndex(({ to }) => now.getTime() < to);
}

/** The step under way, or −1 before the first, after the last and in a wait between two. */
export function runningIndex(timetable: readonly LiveStep[], now: Date): number {
  return timetable.findIndex(({ from, to }) => from <= now.getTime() && now.getTime() < to);
}

/**
 * Whether Party day mode opens: on the party day, during any step on the day before or after it,
 * and on the day of pickup for as long as a child is waiting to be collected.
 */
export function isDayLive(plan: Plan, now: Date): boolean {
  if (isPartyDay(plan.party, now)) return true;
  const timetable = timetableOf(plan);
  const [first, last] = [timetable[0], timetable.at(-1)];
  if (!first || !last || now.getTime() < first.from) return false;
  const isPickupDay = dayOf(now) === dayOf(new Date(last.to));
  return now.getTime() < last.to || (isPickupDay && stillHere(plan.guests).length > 0);
}
