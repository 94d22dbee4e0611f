import type { Shelf } from '@/domain/ideas/shelves';

export const SECTIONS: Record<Shelf, string> = {
  games: 'Games',
  crafts: 'Crafts',
  'food-ideas': 'Food',
  cake: 'Cakes',
  decorations: 'Decorations',
  costumes: 'Costumes',
  music: 'Music',
  'shot-list': 'Shots',
};
