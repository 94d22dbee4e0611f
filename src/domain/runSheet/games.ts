import { chosenFrom } from '@/domain/ideas/choices';
import { forParty, isAgeHazard, suitsVenue } from '@/domain/ideas/suitability';
import { needsNothingBought } from '@/domain/ideas/supplies';
import { sortedBy } from '@/domain/lists';
import type { Game, Pack } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';

import type { Role } from './layout';

export const GAME_ROLES: readonly Role[] = ['game', 'play', 'calm', 'film'];

/** What a game must leave of the film's step, for pyjamas and the film itself. */
const FILM_MINUTES = 100;

type GameStep = { role: Role; suggestedMin: number; isFree: boolean };

function followsFood({ role }: GameStep): boolean {
  return role === 'calm' || role === 'film';
}

/** Only a calm game follows food. Before it, a calm game will do when no lively one is left. */
function canHold(step: GameStep, game: Game): boolean {
  if (step.role === 'film' && step.suggestedMin - game.minutes < FILM_MINUTES) return false;
  return !followsFood(step) || game.energy === 'calm';
}

function hasRightEnergy(step: GameStep, game: Game): boolean {
  return followsFood(step) === (game.energy === 'calm');
}

function bestFor(step: GameStep, pack: Pack, games: readonly Game[]): Game | undefined {
  const leastImportantFirst: ((game: Game) => number)[] = [
    (game) => Math.abs(step.suggestedMin - game.minutes),
    (game) => Number(!needsNothingBought(pack, game)),
    (game) => Number(!game.subStyleId),
    (game) => Number(!hasRightEnergy(step, game)),
    (game) => Math.max(0, game.minutes - step.suggestedMin),
  ];
  const candidates = games.filter((game) => canHold(step, game));
  return leastImportantFirst.reduce((ranked, key) => sortedBy(ranked, key), candidates)[0];
}

/**
 * Gives the steps their games, the parent's choices first, and none twice. `spare` holds the
 * chosen games that found no step.
 */
export function placeGames(
  plan: Plan,
  pack: Pack,
  steps: readonly GameStep[],
  takenIds: readonly (string | undefined)[],
): { placed: ReadonlyMap<Role, Game>; spare: Game[] } {
  const { party } = plan;
  const chosen = chosenFrom(plan, pack.games);
  const suitable = forParty(party, pack.games).filter(
    (game) => suitsVenue(game, party.venueType) && !isAgeHazard(pack, party, game),
  );

  const placed = new Map<Role, Game>();
  const taken = new Set(takenIds);
  const left = (games: readonly Game[]): Game[] => games.filter(({ id }) => !taken.has(id));
  const calmFirst = sortedBy(steps, (step) => Number(!followsFood(step)));
  const fill = (pick: (step: GameStep) => Game | undefined): void => {
    for (const step of calmFirst.filter(({ role }) => !placed.has(role))) {
      const game = pick(step);
      if (!game) continue;
      placed.set(step.role, game);
      taken.add(game.id);
    }
  };

  fill((step) => left(chosen).find((game) => canHold(step, game) && hasRightEnergy(step, game)));
  fill((step) => left(chosen).find((game) => canHold(step, game)));
  fill((step) =>
    step.role === 'play' && step.isFree ? undefined : bestFor(step, pack, left(suitable)),
  );
  return { placed, spare: left(chosen) };
}
