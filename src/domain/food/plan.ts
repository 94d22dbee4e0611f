import { chosenFrom } from '@/domain/ideas/choices';
import { type Amount, amountsFor } from '@/domain/ideas/cost';
import { forStyle } from '@/domain/ideas/suitability';
import type { Food, Pack } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';
import type { FoodLine } from '@/domain/records/foodLine';
import { generatedFrom, regenerate } from '@/domain/regenerate';

import { lineQuantity } from './quantities';
import { type Staple, stapleReplacedBy, STAPLES, staplesFor } from './staples';

const SOURCE = 'food:';

/** The menu: the staples that suit the party, and the food ideas that are chosen. */
export function planFood(plan: Plan, pack: Pack): Plan {
  const { party } = plan;
  const chosen = chosenFrom(plan, pack.foods);

  const staples = staplesFor(party)
    .filter(([key]) => !chosen.some((food) => stapleReplacedBy(food) === key))
    .map(([key, { name, each, unit, meal }]) => ({
      ...generatedFrom(party, SOURCE + key),
      name,
      perChild: each,
      unit,
      forAdults: meal === 'adults',
    }));
  const ideas = chosen.map(({ id, title, perChild, unit }) => ({
    ...generatedFrom(party, SOURCE + id),
    name: title,
    perChild,
    unit,
    ideaId: id,
    forAdults: false,
  }));

  // An edited line outlives its theme, but not the parent's unticking of its idea.
  const offered = forStyle(party, pack.foods);
  const touched = (line: FoodLine): boolean =>
    line.userEdited && !offered.some(({ id }) => id === line.ideaId);
  const merge = (line: FoodLine, update: FoodLine): FoodLine => (line.userEdited ? line : update);

  return {
    ...plan,
    foodLines: regenerate<FoodLine>(party, plan.foodLines, [...staples, ...ideas], {
      touched,
      merge,
    }),
  };
}

export function isFoodSource(source: string): boolean {
  return source.startsWith(SOURCE);
}

export function ideaOfLine(pack: Pack, line: FoodLine): Food | undefined {
  return pack.foods.find(({ id }) => id === line.ideaId);
}

export function stapleOf(line: FoodLine): Staple | undefined {
  return STAPLES[line.source?.slice(SOURCE.length) ?? ''];
}

/** The supplies that a line's quantity takes. A line that the parent wrote has none. */
export function lineAmounts(plan: Plan, pack: Pack, line: FoodLine): Amount[] {
  const idea = ideaOfLine(pack, line);
  if (idea) return amountsFor(plan, pack, idea);
  return Object.entries(stapleOf(line)?.supplies ?? {}).flatMap(([id, each]) => {
    const supply = pack.supplies.get(id);
    return supply ? [{ supply, qty: each * lineQuantity(plan.party, line) }] : [];
  });
}
