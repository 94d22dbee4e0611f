import { categoryOf } from '@/domain/budget/plan';
import { planFood } from '@/domain/food/plan';
import { sortedBy, sumOf } from '@/domain/lists';
import type { Pack } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';
import { replan } from '@/domain/setup/replan';

import { chosenFrom, isMarked, setMark } from './choices';
import { costOfAmounts } from './cost';
import type { Idea } from './idea';
import type { Shelf } from './shelves';
import { forParty, isAgeHazard } from './suitability';
import { plannedUses } from './uses';

export type PickedIdea = { shelf: Shelf; idea: Idea };

/** One thing still to choose. Its options are in order of preference. */
type Gap = { shelf: Shelf; options: Idea[]; essential: boolean };

export type Proposal = {
  picks: PickedIdea[];
  /** What the picks add to the shopping, with packs shared between ideas. */
  addedMinor: number;
  /** What the budget has for them, after the menu and what is chosen already. */
  roomMinor: number;
};

/** A longer party eats more. */
const SECOND_SAVOURY_FROM_MIN = 150;

function gapsIn(plan: Plan, pack: Pack): Gap[] {
  const { party } = plan;
  const { balloons, backdrops, centrepieces, entrance, table } = pack.decorations;

  function gap(shelf: Shelf, ideas: readonly Idea[], essential: boolean, wanted = 1): Gap[] {
    const options = forParty(party, ideas).filter(
      (idea) => !isMarked(plan, idea.id) && !isAgeHazard(pack, party, idea),
    );
    return chosenFrom(plan, ideas).length < wanted ? [{ shelf, options, essential }] : [];
  }

  const course = (name: string): Idea[] => pack.foods.filter((food) => food.course === name);
  // The run sheet already names as many games as there is time for, suited to the age and venue.
  const games = plan.runSteps.flatMap((step) => pack.games.filter(({ id }) => id === step.ideaId));

  return [
    ...games.flatMap((game) => gap('games', [game], true)),
    ...gap('crafts', pack.crafts, true),
    ...gap('food-ideas', course('savoury'), true),
    ...(party.durationMin >= SECOND_SAVOURY_FROM_MIN
      ? gap('food-ideas', course('savoury'), false, 2)
      : []),
    ...gap('food-ideas', course('sweet'), false),
    ...gap('food-ideas', course('drink'), false),
    ...gap('cake', pack.cakes, true),
    ...gap('decorations', [...table, ...centrepieces], true),
    ...[entrance, backdrops, balloons].flatMap((ideas) => gap('decorations', ideas, false)),
  ];
}

/** The estimates that pay for ideas, less what other things have taken from them. */
function allowance(plan: Plan): number {
  const categories = (['entertainment', 'food', 'cake', 'decorations'] as const).flatMap(
    (kind) => categoryOf(plan, kind) ?? [],
  );
  // The menu and the cake are counted through their supplies.
  const others = plan.expenses.filter(
    ({ categoryId, sourceTool }) =>
      categories.some(({ id }) => id === categoryId) &&
      sourceTool !== 'food-planner' &&
      sourceTool !== 'cake',
  );
  return (
    sumOf(categories, (category) => category.estimateMinor) -
    sumOf(others, (expense) => expense.amountMinor)
  );
}

function marked(plan: Plan, picks: readonly PickedIdea[]): Plan {
  return picks.reduce((next, { shelf, idea }) => setMark(next, shelf, idea.id, true), plan);
}

/** Takes the cheapest essentials, adds the extras that fit, then trades up while the money lasts. */
export function proposeTheRest(plan: Plan, pack: Pack): Proposal {
  const costOf = (picks: PickedIdea[]): number =>
    costOfAmounts(plannedUses(planFood(marked(plan, picks), pack), pack), plan.party.currency);
  const committed = costOf([]);
  const roomMinor = Math.max(0, allowance(plan) - committed);
  const gaps = gapsIn(plan, pack);
  let filled = new Map<Gap, Idea>();

  const picksOf = (choices: Map<Gap, Idea>): PickedIdea[] =>
    gaps.flatMap((gap) =>
      [choices.get(gap) ?? []].flat().map((idea) => ({ shelf: gap.shelf, idea })),
    );

  function trials(gap: Gap): { choices: Map<Gap, Idea>; added: number }[] {
    const taken = [...filled].flatMap(([other, idea]) => (other === gap ? [] : [idea]));
    return gap.options
      .filter((idea) => !taken.includes(idea))
      .map((idea) => new Map(filled).set(gap, idea))
      .map((choices) => ({ choices, added: costOf(picksOf(choices)) - committed }));
  }

  for (const gap of sortedBy(gaps, ({ essential }) => Number(!essential))) {
    const [cheapest] = sortedBy(trials(gap), ({ added }) => added);
    if (cheapest && (gap.essential || cheapest.added <= roomMinor)) filled = cheapest.choices;
  }
  for (const gap of gaps)
    filled = trials(gap).find(({ added }) => added <= roomMinor)?.choices ?? filled;

  const picks = picksOf(filled);
  return { picks, addedMinor: Math.max(0, costOf(picks) - committed), roomMinor };
}

export function applyPicks(plan: Plan, pack: Pack, picks: readonly PickedIdea[]): Plan {
  return replan(marked(plan, picks), pack);
}
