import { sumOf } from '@/domain/lists';
import type { Plan } from '@/domain/plan';
import { type Claim, shareMinutes, toMark } from '@/domain/runSheet/shareMinutes';
import { MIN_STEP_MINUTES, servesFood, stageOf } from '@/domain/runSheet/steps';

import {
  type LiveStep,
  MINUTE_MS,
  plannedTimetable,
  runningIndex,
  timetableOf,
  withTimetable,
} from './timetable';

// Time moves only between the steps of one stage, so the guests' arrival and pickup stay put.

export const EXTRA_MINUTES = 5;
const BRISK_STEP_MINUTES = 10;
const BRISK_MEAL_MINUTES = 15;

function minutesIn({ from, to }: LiveStep): number {
  return Math.floor((to - from) / MINUTE_MS);
}

/** This step and the rest of its stage. */
function stageFrom(timetable: readonly LiveStep[], index: number): LiveStep[] {
  const first = timetable[index];
  if (!first) return [];
  return timetable.slice(index).filter(({ step }) => stageOf(step) === stageOf(first.step));
}

/** Shares out the steps' minutes, changed by `difference`, so that the last still ends on time. */
function refit(
  steps: readonly LiveStep[],
  difference: number,
  claimOf: (live: LiveStep) => Claim,
): LiveStep[] {
  const minutes = shareMinutes(sumOf(steps, minutesIn) + difference, steps.map(claimOf));
  const end = Math.max(...steps.map(({ to }) => to));
  const startOf = (index: number): number => end - sumOf(minutes.slice(index), Number) * MINUTE_MS;
  return steps.map(({ step }, index) => ({ step, from: startOf(index), to: startOf(index + 1) }));
}

function withChanged(plan: Plan, changed: readonly LiveStep[]): Plan {
  return withTimetable(
    plan,
    timetableOf(plan).map((live) => changed.find(({ step }) => step === live.step) ?? live),
  );
}

/** How many minutes "+5 min" can give this step: fewer, or none, once the slack has run out. */
export function extraMinutesFor(timetable: readonly LiveStep[], index: number): number {
  const [current, ...later] = stageFrom(timetable, index);
  if (current && stageOf(current.step) === 'pickup') return EXTRA_MINUTES;
  const slack = sumOf(later, (live) => Math.max(0, minutesIn(live) - MIN_STEP_MINUTES));
  return Math.min(EXTRA_MINUTES, slack);
}

/** Long steps give way first, and a meal last. */
function shrinking(live: LiveStep): Claim {
  const has = minutesIn(live);
  const rounds = servesFood(live.step)
    ? [BRISK_MEAL_MINUTES, has]
    : [MIN_STEP_MINUTES, BRISK_STEP_MINUTES];
  return [Math.min(MIN_STEP_MINUTES, has), ...rounds.map((asks) => Math.min(asks, has)), has];
}

/** Gives the step under way five more minutes, out of the steps after it. */
export function addTime(plan: Plan, now: Date): Plan {
  const timetable = timetableOf(plan);
  const index = runningIndex(timetable, now);
  const [current, ...later] = stageFrom(timetable, index);
  const extra = extraMinutesFor(timetable, index);
  if (!current || extra === 0) return plan;
  return withChanged(plan, [
    { ...current, to: current.to + extra * MINUTE_MS },
    ...refit(later, -extra, shrinking),
  ]);
}

/** Steps that were cut get their minutes back, then all grow. The first takes any odd ones. */
function broughtForward(plan: Plan, steps: readonly LiveStep[], now: Date): LiveStep[] {
  const [first] = steps;
  if (!first) return [];
  const saved = toMark((first.from - now.getTime()) / MINUTE_MS);
  const total = sumOf(steps, minutesIn) + saved;
  const planned = plannedTimetable(plan);
  const growing = (live: LiveStep): Claim => [
    minutesIn(live),
    minutesIn(planned.find(({ step }) => step === live.step) ?? live),
    live.step.durationMin * total,
  ];
  return refit(steps, saved, growing).map((live, index) =>
    index === 0 ? { ...live, from: now.getTime() } : live,
  );
}

/** Ends the step under way. After the last of its stage, that leaves a wait. */
export function moveOn(plan: Plan, now: Date): Plan {
  const timetable = timetableOf(plan);
  const [current, ...later] = stageFrom(timetable, runningIndex(timetable, now));
  if (!current) return plan;
  return withChanged(plan, [
    { ...current, to: now.getTime() },
    ...broughtForward(plan, later, now),
  ]);
}

/** Starts getting ready before the run sheet says to. */
export function startEarly(plan: Plan, now: Date): Plan {
  const ready = stageFrom(timetableOf(plan), 0);
  if (ready.some(({ from }) => from <= now.getTime())) return plan;
  return withChanged(plan, broughtForward(plan, ready, now));
}
