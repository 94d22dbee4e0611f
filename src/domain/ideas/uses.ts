import { lineAmounts } from '@/domain/food/plan';
import type { Pack } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';

import { type Amount, amountsFor } from './cost';
import { chosenIdeas } from './shelves';

/** An amount of a supply, and the idea or food line that it is for. */
export type Use = Amount & { purpose: string };

/** Every supply that the plan calls for. A food counts once, through its line on the menu. */
export function plannedUses(plan: Plan, pack: Pack): Use[] {
  const ideas = chosenIdeas(plan, pack).filter((idea) => !('course' in idea));
  return [
    ...plan.foodLines.flatMap((line) =>
      lineAmounts(plan, pack, line).map((amount) => ({ ...amount, purpose: line.name })),
    ),
    ...ideas.flatMap((idea) =>
      amountsFor(plan, pack, idea).map((amount) => ({ ...amount, purpose: idea.title })),
    ),
  ].filter(({ qty }) => qty > 0);
}
