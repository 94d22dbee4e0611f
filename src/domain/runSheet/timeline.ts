import { sortedBy, sumOf } from '@/domain/lists';
import type { Plan } from '@/domain/plan';
import type { Party } from '@/domain/records/party';
import type { RunStep } from '@/domain/records/runStep';

import { partyRoles, READY_ROLES, type Role, sourceOf, withCraftBeforeMeal } from './layout';
import { hasFreeTime, type Minutes, scheduleMinutes } from './schedule';
import { isEdited, MIN_STEP_MINUTES, READY_MINUTES } from './steps';

const SHORTEST_MEAL_MINUTES = 15;

/** A step before it has words. */
type Span = {
  role: Role;
  current?: RunStep;
  offsetMin: number;
  minutes: number;
  /** Games are picked for this length, so that editing minutes never swaps one. */
  suggestedMin: number;
  isFree: boolean;
};

export function fitKey(party: Party): string {
  return `${party.startTime}/${party.durationMin}/${party.childAge}`;
}

function minutesIn(minutes: Minutes, role: Role): number {
  return minutes.get(role) ?? MIN_STEP_MINUTES;
}

/** The 12 steps in order. Their minutes are shared out afresh only for a new start, length or age. */
export function timelineOf({ party, runSteps }: Plan): { spans: Span[]; eatsAtCraft: boolean } {
  const stepFor = (role: Role): RunStep | undefined =>
    runSteps.find(({ source }) => source === sourceOf(role));
  const during = partyRoles(party, (role) => stepFor(role)?.userEdited === true);
  const all: Role[] = [...READY_ROLES, ...during, 'pickup'];
  const stored = (test: (step: RunStep) => boolean): Minutes =>
    new Map(
      all.flatMap((role) => {
        const step = stepFor(role);
        return step && test(step) ? [[role, step.durationMin] as const] : [];
      }),
    );

  const suggested = scheduleMinutes(party, during);
  const set = stored((step) => isEdited(step, 'durationMin'));
  const standing = stored((step) => step.fittedTo === fitKey(party));
  const isSettled = standing.size === all.length;
  const actual = isSettled ? standing : scheduleMinutes(party, during, set);

  const isRushed = (minutes: Minutes): boolean =>
    minutesIn(minutes, 'meal') < SHORTEST_MEAL_MINUTES;
  const eatsAtCraft = isRushed(actual) && (isRushed(suggested) || !set.has('meal'));
  const arranged = eatsAtCraft || isRushed(suggested) ? withCraftBeforeMeal(all) : all;
  const roles = isSettled ? sortedBy(all, (role) => stepFor(role)?.order ?? 0) : arranged;

  const spans = roles.map((role, index) => ({
    role,
    current: stepFor(role),
    offsetMin: sumOf(roles.slice(0, index), (other) => minutesIn(actual, other)) - READY_MINUTES,
    minutes: minutesIn(actual, role),
    suggestedMin: minutesIn(suggested, role),
    isFree: hasFreeTime(party, role, minutesIn(set.has(role) ? suggested : actual, role)),
  }));
  return { spans, eatsAtCraft };
}
