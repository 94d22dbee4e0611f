import * as v from 'valibot';

import { planBags } from '@/domain/bags/plan';
import { planBudget } from '@/domain/budget/plan';
import { planChecklist } from '@/domain/checklist/plan';
import { planFood } from '@/domain/food/plan';
import { rsvpByMovedTo } from '@/domain/messages/rsvpBy';
import type { Pack } from '@/domain/packs/schema';
import { emptyPlan, patchParty, type Plan } from '@/domain/plan';
import { type Party, partySchema } from '@/domain/records/party';
import { planRunSheet } from '@/domain/runSheet/plan';

import type { SetupAnswers } from './draft';

/** Each is idempotent and keeps the parent's work, so any edit may run them all. */
const PLANNERS = [planChecklist, planRunSheet, planFood, planBags];

/** Brings every generated list into line with the party and its chosen ideas. */
export function replan(plan: Plan, pack: Pack): Plan {
  return PLANNERS.reduce((next, planner) => planner(next, pack), plan);
}

export function newParty(answers: SetupAnswers & Pick<Party, 'id' | 'currency'>, now: Date): Party {
  const createdAt = now.toISOString();
  return v.parse(partySchema, { ...answers, status: 'planning', createdAt, updatedAt: createdAt });
}

export function firstPlan(party: Party, pack: Pack): Plan {
  return replan(planBudget(emptyPlan(party)), pack);
}

/** Changes the party, and lets the change flow through its plan. `pack` is the new theme's. */
export function changeParty(plan: Plan, pack: Pack, changes: Partial<Party>): Plan {
  const rsvpBy = rsvpByMovedTo(plan.party, changes.date ?? plan.party.date);
  const changed = patchParty(plan, { rsvpBy, ...changes });
  // Only these share the budget out again: a gap that the parent left is theirs to close.
  const reshare = (['budgetTotal', 'venueType'] as const).some(
    (field) => changed.party[field] !== plan.party[field],
  );
  return replan(reshare ? planBudget(changed) : changed, pack);
}

/** What `changeParty` would give, fast enough for a stepper: only two lists follow the adults. */
export function changeAdults(plan: Plan, pack: Pack, adults: number): Plan {
  return planFood(planChecklist(patchParty(plan, { adults }), pack), pack);
}
