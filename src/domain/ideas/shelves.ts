import { countOf, sortedBy } from '@/domain/lists';
import { styleOf } from '@/domain/packs/catalogue';
import type { Pack } from '@/domain/packs/schema';
import type { Moment } from '@/domain/packs/vocabulary';
import { type AgeBand, suitsAge } from '@/domain/party/ages';
import type { Plan } from '@/domain/plan';

import { chosenFrom, isMarked, type Mark } from './choices';
import { COMMON_SHOTS } from './commonShots';
import type { Idea } from './idea';
import { forStyle } from './suitability';

/** Ideas listed together. Their ticks are stored under `tool`. */
export type IdeaGroup = { title?: string; ideas: readonly Idea[]; tool: string; mark?: Mark };

type Grouping = Pick<IdeaGroup, 'title' | 'ideas' | 'mark'>[];

export const MOMENT_LABELS: Record<Moment, string> = {
  before: 'Getting ready',
  arrival: 'As guests arrive',
  craft: 'During the craft',
  games: 'During the games',
  food: 'At the table',
  cake: 'With the cake',
  goodbye: 'At home time',
};

function split<Item extends Idea>(
  items: readonly Item[],
  key: (item: Item) => string,
  titles: Record<string, string>,
): Grouping {
  return Object.entries(titles).map(([value, title]) => ({
    title,
    ideas: items.filter((item) => key(item) === value),
  }));
}

/** How a pack's ideas are laid out, by the id of the tool that lists them. */
const SHELVES = {
  games: (pack) => [{ ideas: pack.games }],
  crafts: (pack) => [{ ideas: pack.crafts }],
  'food-ideas': (pack) =>
    split(pack.foods, (food) => food.course, {
      savoury: 'Savoury',
      sweet: 'Sweet',
      drink: 'Drinks',
    }),
  cake: (pack) => [{ ideas: pack.cakes }],
  decorations: ({ decorations }) => [
    { title: 'Balloons', ideas: decorations.balloons },
    { title: 'Backdrops', ideas: decorations.backdrops },
    { title: 'Centrepieces', ideas: decorations.centrepieces },
    { title: 'Entrance', ideas: decorations.entrance },
    { title: 'Table', ideas: decorations.table },
  ],
  costumes: (pack) =>
    split(pack.costumes, (costume) => costume.wearer, {
      child: 'Birthday child',
      guests: 'Guests',
      diy: 'DIY',
    }),
  music: ({ music }) => [
    { title: 'Genres', ideas: music.genres },
    { title: 'Artists', ideas: music.artists },
  ],
  'shot-list': (pack) =>
    split([...COMMON_SHOTS, ...pack.shots], (shot) => shot.moment, MOMENT_LABELS).map((group) => ({
      ...group,
      mark: 'done',
    })),
} satisfies Record<string, (pack: Pack) => Grouping>;

export type Shelf = keyof typeof SHELVES;

export function allIdeasOn(pack: Pack, shelf: Shelf): Idea[] {
  const groups: Grouping = SHELVES[shelf](pack);
  return groups.flatMap(({ ideas }) => ideas);
}

/** The ideas that suit the child, and any that are chosen anyway. The style's ideas lead. */
export function shelfFor(plan: Plan, pack: Pack, shelf: Shelf): IdeaGroup[] {
  const suits = (idea: Idea): boolean =>
    suitsAge(idea, plan.party.childAge) || isMarked(plan, idea.id);
  const grouping: Grouping = SHELVES[shelf](pack);
  const groups = grouping.map((group) => ({
    ...group,
    tool: shelf,
    ideas: forStyle(plan.party, group.ideas).filter(suits),
  }));
  if (groups.length === 1) return groups;

  const styled = groups.flatMap(({ ideas }) => ideas.filter((idea) => idea.subStyleId));
  return [
    { title: styleOf(plan.party)?.name, tool: shelf, mark: groups[0]?.mark, ideas: styled },
    ...groups.map((group) => ({ ...group, ideas: group.ideas.filter((idea) => !idea.subStyleId) })),
  ].filter(({ ideas }) => ideas.length > 0);
}

/** The games for any age in a band: the style's, then those for the child's own age, then the rest. */
export function gamesForBand(plan: Plan, pack: Pack, band: AgeBand): IdeaGroup[] {
  const games = pack.games.filter(
    (game) => game.ageMin <= band.ageMax && game.ageMax >= band.ageMin,
  );
  const nearestFirst = sortedBy(games, (game) => Number(!suitsAge(game, plan.party.childAge)));
  return [{ tool: 'games', ideas: forStyle(plan.party, nearestFirst) }];
}

export function chosenOn(plan: Plan, pack: Pack, shelf: Shelf): Idea[] {
  return chosenFrom(plan, allIdeasOn(pack, shelf));
}

export function chosenIdeas(plan: Plan, pack: Pack): Idea[] {
  return (Object.keys(SHELVES) as Shelf[]).flatMap((shelf) => chosenOn(plan, pack, shelf));
}

export function shotProgress(plan: Plan, pack: Pack): { done: number; total: number } {
  const shots = shelfFor(plan, pack, 'shot-list').flatMap(({ ideas }) => ideas);
  return { done: countOf(shots, ({ id }) => isMarked(plan, id, 'done')), total: shots.length };
}
