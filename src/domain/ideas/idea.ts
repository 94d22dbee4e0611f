import type {
  Cake,
  ContentItem,
  Costume,
  Craft,
  Decoration,
  Food,
  Game,
  MomentItem,
} from '@/domain/packs/schema';

/** Anything that a parent can read about and tick, from a pack or common to all themes. */
export type Idea = Game | Craft | Food | Cake | Costume | Decoration | MomentItem | ContentItem;
