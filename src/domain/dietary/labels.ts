import type { DietaryNeed } from '@/domain/packs/vocabulary';

export const NEED_LABELS: Record<DietaryNeed, string> = {
  celery: 'Celery',
  gluten: 'Gluten',
  crustaceans: 'Crustaceans',
  eggs: 'Eggs',
  fish: 'Fish',
  lupin: 'Lupin',
  milk: 'Milk',
  molluscs: 'Molluscs',
  mustard: 'Mustard',
  peanuts: 'Peanuts',
  sesame: 'Sesame',
  soya: 'Soya',
  sulphites: 'Sulphites',
  'tree-nuts': 'Tree nuts',
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  halal: 'Halal',
  kosher: 'Kosher',
};

/** Where space is short, these two together are just "Nuts". */
export const NUTS: readonly DietaryNeed[] = ['peanuts', 'tree-nuts'];
