import type { Desk } from '@/blocks/party/context';
import { loadPack } from '@/data/packs';
import { type Mark, setMark } from '@/domain/ideas/choices';
import type { Idea } from '@/domain/ideas/idea';
import { replan } from '@/domain/setup/replan';

/** An idea, and where its tick is stored. */
export type Listed = { idea: Idea; tool: string; mark?: Mark };

/** Ticks or unticks an idea, and lets that reach the run sheet and the menu. */
export function markIdea(edit: Desk['edit'], { idea, tool, mark }: Listed, on: boolean): boolean {
  return edit((plan) =>
    replan(setMark(plan, tool, idea.id, on, mark), loadPack(plan.party.themeId)),
  );
}
