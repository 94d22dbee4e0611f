import type { Desk } from '@/blocks/party/context';
import { loadPack } from '@/data/packs';
import { deleteLine } from '@/domain/food/edit';
import type { FoodLine } from '@/domain/records/foodLine';

export function removeLine(edit: Desk['edit'], line: FoodLine): boolean {
  return edit((plan) => deleteLine(plan, loadPack(plan.party.themeId), line), {
    undo: `${line.name} deleted`,
  });
}
