import { isMarked } from '@/domain/ideas/choices';
import { forStyle } from '@/domain/ideas/suitability';
import { needsNothingBought } from '@/domain/ideas/supplies';
import type { Craft, Game, Pack } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';
import { orderedSteps } from '@/domain/runSheet/steps';

type Activity = { idea: Game | Craft; tool: string };

/** The run sheet's games and crafts that need things bought, but are not chosen and so not listed. */
export function unlistedActivities(plan: Plan, pack: Pack): Activity[] {
  const activities = [
    ...forStyle(plan.party, pack.games).map((idea) => ({ idea, tool: 'games' })),
    ...forStyle(plan.party, pack.crafts).map((idea) => ({ idea, tool: 'crafts' })),
  ];
  const named = new Set(orderedSteps(plan).map(({ ideaId }) => ideaId));
  return [...named]
    .flatMap((ideaId) => activities.filter(({ idea }) => idea.id === ideaId))
    .filter(({ idea }) => !isMarked(plan, idea.id) && !needsNothingBought(pack, idea));
}
