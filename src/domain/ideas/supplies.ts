import type { Filler, Need, Pack, Supply } from '@/domain/packs/schema';

import type { Idea } from './idea';

export type ItemContents = Required<Pick<Supply, 'allergens' | 'exclusions' | 'hazards'>>;

export function needsOf(pack: Pack, item: Idea | Filler): { need: Need; supply: Supply }[] {
  return ('supplies' in item ? item.supplies : []).flatMap((need) => {
    const supply = pack.supplies.get(need.id);
    return supply ? [{ need, supply }] : [];
  });
}

/** What an item holds: its own allergens, exclusions and hazards, and those of its supplies. */
export function contentsOf(pack: Pack, item: Idea | Filler): ItemContents {
  const parts: (Partial<ItemContents> & { id: string })[] = [
    item,
    ...needsOf(pack, item).map(({ supply }) => supply),
  ];
  return {
    allergens: [...new Set(parts.flatMap((part) => part.allergens ?? []))],
    // Nobody eats a decoration, though a child may still touch its allergens.
    exclusions:
      'setupMinutes' in item ? [] : [...new Set(parts.flatMap((part) => part.exclusions ?? []))],
    hazards: [...new Set(parts.flatMap((part) => part.hazards ?? []))],
  };
}

export function needsNothingBought(pack: Pack, item: Idea): boolean {
  return needsOf(pack, item).every(({ supply }) => supply.atHome);
}
