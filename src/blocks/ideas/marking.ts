import type { Desk } from '@/blocks/party/context';
import { loadPack } from '@/data/packs';
import { planFood } from '@/domain/food/plan';
import { type Mark, setMark } from '@/domain/ideas/choices';
import type { Idea } from '@/domain/ideas/idea';
import { planRunSheet } from '@/domain/runSheet/plan';

/** An idea, and where its tick is stored. */
export type Listed = { idea: Idea; tool: string; mark?: Mark };

/** The list that a tool's choices go into. The shopping list and the allergy sheet are derived. */
const FOLLOWERS: Partial<Record<string, typeof planFood>> = {
  games: planRunSheet,
  crafts: planRunSheet,
  'food-ideas': planFood,
};

export function markIdea(edit: Desk['edit'], { idea, tool, mark }: Listed, on: boolean): boolean {
  return edit((plan) => {
    const marked = setMark(plan, tool, idea.id, on, mark);
    return FOLLOWERS[tool]?.(marked, loadPack(plan.party.themeId)) ?? marked;
  });
}
