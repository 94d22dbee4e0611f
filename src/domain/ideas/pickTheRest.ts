import { clashingNeeds, combinedNeeds } from '@/domain/dietary/match';
import { planFood } from '@/domain/food/plan';
import { sortedBy } from '@/domain/lists';
import type { Pack } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';
import { replan } from '@/domain/setup/replan';
import { shoppingList } from '@/domain/shopping/list';
import { type Room, roomAfter } from '@/domain/shopping/room';
import { supplyUses } from '@/domain/shopping/wants';

import { chosenFrom, isMarked, setMark } from './choices';
import { costOfAmounts } from './cost';
import type { Idea } from './idea';
import type { Shelf } from './shelves';
import { forParty, isAgeHazard } from './suitability';
import { contentsOf } from './supplies';

export type PickedIdea = { shelf: Shelf; idea: Idea };

/** One thing still to choose. Its options are in order of preference. */
type Gap = { shelf: Shelf; options: Idea[]; essential: boolean };

type Trial = { choices: Map<Gap, Idea>; added: number; clashes: number };

/** Its room is what there is before the picks. */
export type Proposal = Room & {
  picks: PickedIdea[];
  /** What the picks add to the shopping, with packs shared between ideas. */
  addedMinor: number;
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

function marked(plan: Plan, picks: readonly PickedIdea[]): Plan {
  return picks.reduce((next, { shelf, idea }) => setMark(next, shelf, idea.id, true), plan);
}

/**
 * Takes the cheapest essentials. While the money lasts, it swaps those that clash with the guests'
 * needs, then adds extras, then trades up.
 */
export function proposeTheRest(plan: Plan, pack: Pack): Proposal {
  const costOf = (picks: PickedIdea[]): number =>
    costOfAmounts(supplyUses(planFood(marked(plan, picks), pack), pack), plan.party.currency);
  const committed = costOf([]);
  const room = roomAfter(plan, pack, shoppingList(plan, pack));
  const eaters = combinedNeeds(plan.guests);
  const gaps = gapsIn(plan, pack);
  let filled = new Map<Gap, Idea>();

  const picksOf = (choices: Map<Gap, Idea>): PickedIdea[] =>
    gaps.flatMap((gap) =>
      [choices.get(gap) ?? []].flat().map((idea) => ({ shelf: gap.shelf, idea })),
    );

  function trials(gap: Gap): Trial[] {
    const taken = [...filled].flatMap(([other, idea]) => (other === gap ? [] : [idea]));
    return gap.options
      .filter((idea) => !taken.includes(idea))
      .map((idea) => {
        const choices = new Map(filled).set(gap, idea);
        const clashes = clashingNeeds(eaters, contentsOf(pack, idea)).length;
        return { choices, clashes, added: costOf(picksOf(choices)) - committed };
      });
  }

  const cheapestFirst = (gap: Gap): Trial[] => sortedBy(trials(gap), ({ added }) => added);

  /** Of those that fit, takes the first with the fewest clashes. */
  function takeBest(options: Trial[]): void {
    const fitting = options.filter(({ added }) => added <= Math.max(0, room.roomMinor));
    filled = sortedBy(fitting, ({ clashes }) => clashes)[0]?.choices ?? filled;
  }

  for (const gap of gaps) if (gap.essential) filled = cheapestFirst(gap)[0]?.choices ?? filled;
  for (const gap of sortedBy(gaps, ({ essential }) => Number(!essential)))
    takeBest(cheapestFirst(gap));
  for (const gap of gaps) takeBest(trials(gap));

  const picks = picksOf(filled);
  return { ...room, picks, addedMinor: Math.max(0, costOf(picks) - committed) };
}

export function applyPicks(plan: Plan, pack: Pack, picks: readonly PickedIdea[]): Plan {
  return replan(marked(plan, picks), pack);
}
