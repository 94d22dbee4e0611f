import { sortedBy } from '@/domain/lists';
import type { Plan } from '@/domain/plan';
import type { RunStep, StepField } from '@/domain/records/runStep';

import { sourceOf } from './layout';

export const MIN_STEP_MINUTES = 5;
export const READY_MINUTES = 120;

export function stageOf(step: Pick<RunStep, 'order'>): 'ready' | 'party' | 'pickup' {
  if (step.order <= 3) return 'ready';
  return step.order === 12 ? 'pickup' : 'party';
}

export function servesFood(step: RunStep): boolean {
  return step.hasMeal === true;
}

/** Dietary needs belong beside every meal, and the cake. */
export function needsDietaryCheck(step: RunStep): boolean {
  return servesFood(step) || step.source === sourceOf('cake');
}

export function orderedSteps(plan: Pick<Plan, 'runSteps'>): RunStep[] {
  return sortedBy(plan.runSteps, (step) => step.order);
}

/** An edited step that does not say which fields changed is the parent's in all of them. */
export function isEdited(step: RunStep, field: StepField): boolean {
  return step.userEdited && (step.editedFields?.includes(field) ?? true);
}

/** Numbers the steps and starts each one as the one before it ends. */
export function endToEnd(steps: readonly Omit<RunStep, 'order' | 'offsetMin'>[]): RunStep[] {
  let end = -READY_MINUTES;
  return steps.map((step, index) => {
    const offsetMin = end;
    end += step.durationMin;
    return { ...step, order: index + 1, offsetMin };
  });
}
