import { sumOf } from '@/domain/lists';
import type { Venue } from '@/domain/packs/vocabulary';
import type { Plan } from '@/domain/plan';
import type { Category } from '@/domain/records/budget';
import { generatedFrom, regenerate } from '@/domain/regenerate';

/** Each standard category's percentage of the budget, by venue. */
const STANDARD = {
  venue: { name: 'Venue', art: '1f3e0', home: 0, hall: 30, outdoor: 5 },
  food: { name: 'Food', art: '1f96a', home: 35, hall: 25, outdoor: 45 },
  cake: { name: 'Cake', art: '1f382', home: 15, hall: 10, outdoor: 15 },
  bags: { name: 'Party bags', art: '1f6cd-fe0f', home: 15, hall: 15, outdoor: 15 },
  decorations: { name: 'Decorations', art: '1f388', home: 10, hall: 5, outdoor: 5 },
  entertainment: { name: 'Entertainment', art: '1f3a9', home: 20, hall: 10, outdoor: 10 },
  spare: { name: 'Spare', art: '1fa99', home: 5, hall: 5, outdoor: 5 },
} satisfies Record<string, { name: string; art: string } & Record<Venue, number>>;

export type CategoryKind = keyof typeof STANDARD;

const BY_SOURCE = new Map(
  Object.entries(STANDARD).map(([kind, facts]) => [`budget:${kind}`, facts]),
);

/** The standard category of this kind, whatever it is now called, unless the parent removed it. */
export function categoryOf(plan: Plan, kind: CategoryKind): Category | undefined {
  return plan.categories.find(({ source }) => source === `budget:${kind}`);
}

export function categoryArt(category: Category): string {
  return BY_SOURCE.get(category.source ?? '')?.art ?? '1f3f7-fe0f';
}

/** A category's weight when the budget is shared out. 0 means that its estimate stays. */
function shareOf(plan: Plan, category: Category): number {
  if (category.estimateSetByParent) return 0;
  return BY_SOURCE.get(category.source ?? '')?.[plan.party.venueType] ?? 0;
}

/** Gives the party its venue's categories, the unedited ones sharing what the edited ones leave. */
export function planBudget(plan: Plan): Plan {
  const { party } = plan;
  const fresh = [...BY_SOURCE]
    .filter(([, facts]) => facts[party.venueType] > 0)
    .map(([source, { name }]) => ({
      ...generatedFrom(party, source),
      name,
      estimateMinor: 0,
      estimateSetByParent: false,
    }));
  const kept = regenerate<Category>(party, plan.categories, fresh, {
    touched: (category) =>
      category.userEdited || plan.expenses.some(({ categoryId }) => categoryId === category.id),
  });

  let shares = sumOf(kept, (category) => shareOf(plan, category));
  const fixed = sumOf(kept, (category) => (shareOf(plan, category) ? 0 : category.estimateMinor));
  let left = Math.max(0, party.budgetTotal - fixed);

  // Each takes its share of what is left, so the last takes the rounding and the sum is exact.
  const categories = kept.map((category) => {
    const share = shareOf(plan, category);
    if (!share) return category;
    const estimateMinor = Math.round((left * share) / shares);
    left -= estimateMinor;
    shares -= share;
    return { ...category, estimateMinor };
  });
  return { ...plan, categories };
}
