import { LIMITS } from '@/domain/limits';
import { sortedBy, sumOf } from '@/domain/lists';
import type { Pack } from '@/domain/packs/schema';
import { patchRecord, type Plan } from '@/domain/plan';
import { type Readings, readText, readWholeNumber } from '@/domain/reading';
import { type RunStep, STEP_FIELDS, type StepField } from '@/domain/records/runStep';

import { planRunSheet } from './plan';
import { MARK_MINUTES } from './shareMinutes';
import {
  endToEnd,
  isEdited,
  MIN_STEP_MINUTES,
  orderedSteps,
  READY_MINUTES,
  stageOf,
} from './steps';

export function readStepDraft(
  draft: Record<StepField, string>,
): Readings<Pick<RunStep, StepField>> {
  return {
    title: readText(draft.title, LIMITS.titleLength, 'Give the step a title.'),
    durationMin: readWholeNumber(draft.durationMin, MIN_STEP_MINUTES, LIMITS.maxDurationMin),
    notes: readText(draft.notes, LIMITS.noteLength),
  };
}

function patchStep(plan: Plan, stepId: string, changes: Partial<RunStep>): Plan {
  const patched = patchRecord(plan, 'runSteps', stepId, changes);
  return { ...plan, runSteps: endToEnd(orderedSteps(patched)) };
}

function stepsOf(plan: Plan, stage: ReturnType<typeof stageOf>): RunStep[] {
  return orderedSteps(plan).filter((step) => stageOf(step) === stage);
}

/** Saves a step and moves the later ones. Only the fields that differ become the parent's. */
export function editStep(plan: Plan, stepId: string, values: Pick<RunStep, StepField>): Plan {
  const step = plan.runSteps.find(({ id }) => id === stepId);
  if (!step) return plan;
  const minutes = Math.max(MIN_STEP_MINUTES, Math.round(values.durationMin));
  const next = {
    title: values.title.trim() || step.title,
    durationMin: Math.min(minutes, LIMITS.maxDurationMin) || step.durationMin,
    notes: values.notes.trim(),
  };
  const differs = (field: StepField): boolean => next[field] !== step[field];
  if (!STEP_FIELDS.some(differs)) return plan;

  const editedFields = STEP_FIELDS.filter((field) => differs(field) || isEdited(step, field));
  return patchStep(plan, stepId, { ...next, userEdited: true, editedFields });
}

/** How many minutes late the guests' arrival and pickup now fall. Early is negative. */
export function runSheetDrift(plan: Plan): { startMin: number; pickupMin: number } {
  const [arrival] = stepsOf(plan, 'party');
  const [pickup] = stepsOf(plan, 'pickup');
  return {
    startMin: arrival?.offsetMin ?? 0,
    pickupMin: pickup ? pickup.offsetMin - plan.party.durationMin : 0,
  };
}

function fits(plan: Plan): boolean {
  const { startMin, pickupMin } = runSheetDrift(plan);
  return startMin === 0 && pickupMin === 0;
}

function shareAfresh(plan: Plan, pack: Pack): Plan {
  const runSteps = plan.runSteps.map((step) => ({ ...step, fittedTo: undefined }));
  return planRunSheet({ ...plan, runSteps }, pack);
}

/** Meets `total` whatever it takes: the app's own minutes give way first, then the longest step. */
function forceInto(total: number, steps: readonly RunStep[]): RunStep[] {
  const forced = steps.map((step) => ({ ...step }));
  let over = sumOf(steps, (step) => step.durationMin) - total;
  while (over !== 0) {
    const able = forced.filter((step) => over < 0 || step.durationMin > MIN_STEP_MINUTES);
    const longestFirst = sortedBy(able, (step) => -step.durationMin);
    const giver = longestFirst.find((step) => !isEdited(step, 'durationMin')) ?? longestFirst[0];
    if (!giver) break;
    const cut = Math.min(over, MARK_MINUTES, giver.durationMin - MIN_STEP_MINUTES);
    giver.durationMin -= cut;
    over -= cut;
  }
  return forced;
}

/** Brings arrival and pickup back on time, changing the parent's minutes only when it must. */
export function refitRunSheet(plan: Plan, pack: Pack): Plan {
  const shared = shareAfresh(plan, pack);
  const runSteps = endToEnd([
    ...forceInto(READY_MINUTES, stepsOf(shared, 'ready')),
    ...forceInto(plan.party.durationMin, stepsOf(shared, 'party')),
    ...stepsOf(shared, 'pickup'),
  ]);
  return planRunSheet({ ...shared, runSteps }, pack);
}

/** Puts a step back to the suggestion. A sheet that other edits leave out of fit is not refitted. */
export function resetStep(plan: Plan, pack: Pack, stepId: string): Plan {
  const step = plan.runSteps.find(({ id }) => id === stepId);
  if (!step?.userEdited) return plan;
  const cleared = patchStep(plan, stepId, { userEdited: false, editedFields: undefined });
  if (!isEdited(step, 'durationMin')) return planRunSheet(cleared, pack);

  const hasOtherMinutes = cleared.runSteps.some((other) => isEdited(other, 'durationMin'));
  const suggestion = planRunSheet({ ...plan, runSteps: [] }, pack).runSteps.find(
    ({ source }) => source === step.source,
  );
  return suggestion && hasOtherMinutes && !fits(plan)
    ? planRunSheet(patchStep(cleared, stepId, { durationMin: suggestion.durationMin }), pack)
    : shareAfresh(cleared, pack);
}
