import { allergensNamedIn } from '@/domain/dietary/named';
import { costOfAmounts, formatQuantity } from '@/domain/ideas/cost';
import { contentsOf, type ItemContents } from '@/domain/ideas/supplies';
import type { Pack } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';
import type { FoodLine } from '@/domain/records/foodLine';
import type { Party } from '@/domain/records/party';
import { counted } from '@/domain/words';

import { ideaOfLine, lineAmounts, stapleOf } from './plan';
import { lineQuantity } from './quantities';
import type { Staple } from './staples';

const MEAL_LABELS: Record<Staple['meal'], string> = {
  party: 'For the children',
  breakfast: 'Breakfast',
  adults: 'For the adults',
};

type Dish = Pick<Staple, 'name' | 'art' | 'serving' | 'each'>;

/** The staple or idea behind a line. There is none for the parent's own, or one from an old theme. */
export function dishOf(pack: Pack, line: FoodLine): Dish | undefined {
  const idea = ideaOfLine(pack, line);
  if (!idea) return stapleOf(line);
  return { name: idea.title, art: idea.art, serving: idea.body, each: idea.perChild };
}

export function lineArt(pack: Pack, line: FoodLine): string {
  return dishOf(pack, line)?.art ?? '1f37d-fe0f';
}

/** False when the app cannot tell what is in it: the parent wrote it or gave it another name. */
export function isKnownDish(pack: Pack, line: FoodLine): boolean {
  return dishOf(pack, line)?.name === line.name;
}

/** How a line is served, or what the app cannot tell about it. */
export function lineNote(pack: Pack, line: FoodLine): string {
  const dish = dishOf(pack, line);
  if (!dish) return 'Your own items are not priced, or checked for allergies.';
  return isKnownDish(pack, line)
    ? dish.serving
    : `This is still priced as “${dish.name}”, and counts as not checked for allergies.`;
}

function suppliedContents(plan: Plan, pack: Pack, line: FoodLine): ItemContents {
  const idea = ideaOfLine(pack, line);
  if (idea) return contentsOf(pack, idea);
  const supplies = lineAmounts(plan, pack, line).map(({ supply }) => supply);
  return {
    allergens: supplies.flatMap(({ allergens = [] }) => allergens),
    exclusions: supplies.flatMap(({ exclusions = [] }) => exclusions),
    hazards: supplies.flatMap(({ hazards = [] }) => hazards),
  };
}

/** What a line's supplies hold, and what a typed name adds to that: doubt errs toward a warning. */
export function lineContents(plan: Plan, pack: Pack, line: FoodLine): ItemContents {
  const contents = suppliedContents(plan, pack, line);
  return isKnownDish(pack, line)
    ? contents
    : { ...contents, allergens: [...contents.allergens, ...allergensNamedIn(line.name)] };
}

/** "20 sandwiches", "144 g" or "10 pieces". */
export function lineTotal(party: Party, line: FoodLine): string {
  const quantity = lineQuantity(party, line);
  return line.unit === 'piece' ? counted(quantity, 'piece') : formatQuantity(quantity, line.unit);
}

function mealOf(line: FoodLine): Staple['meal'] {
  return line.forAdults ? 'adults' : (stapleOf(line)?.meal ?? 'party');
}

export function linesByMeal(plan: Plan): [heading: string, lines: FoodLine[]][] {
  return Object.entries(MEAL_LABELS).map(([meal, heading]) => [
    heading,
    plan.foodLines.filter((line) => mealOf(line) === meal),
  ]);
}

/** In whole packs, with a supply that several lines share bought once. */
export function menuCost(plan: Plan, pack: Pack): number {
  return costOfAmounts(
    plan.foodLines.flatMap((line) => lineAmounts(plan, pack, line)),
    plan.party.currency,
  );
}
