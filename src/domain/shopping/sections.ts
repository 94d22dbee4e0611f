import type { ShopSection } from '@/domain/packs/vocabulary';

export const SECTION_SIGNS: Record<ShopSection, { title: string; art: string }> = {
  'fruit-veg': { title: 'Fruit and veg', art: '1f34e' },
  bakery: { title: 'Bakery', art: '1f35e' },
  chilled: { title: 'Chilled', art: '1f9c0' },
  frozen: { title: 'Frozen', art: '1f9ca' },
  cupboard: { title: 'Food cupboard', art: '1f96b' },
  baking: { title: 'Baking', art: '1f9c1' },
  snacks: { title: 'Snacks and sweets', art: '1f36a' },
  drinks: { title: 'Drinks', art: '1f9c3' },
  party: { title: 'Partyware', art: '1f388' },
  toys: { title: 'Toys and books', art: '1f9f8' },
  craft: { title: 'Craft and stationery', art: '1f58d-fe0f' },
  clothing: { title: 'Clothing', art: '1f455' },
  household: { title: 'Household', art: '1f9fd' },
  garden: { title: 'Garden', art: '1f331' },
  other: { title: 'Other', art: '1f6d2' },
};
