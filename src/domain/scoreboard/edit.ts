import { folded } from '@/domain/folded';
import { LIMITS } from '@/domain/limits';
import { type Plan, putRecord } from '@/domain/plan';
import { type Readings, readText, refuse } from '@/domain/reading';
import { MAX_ROUNDS, type Scoreboard, type Team } from '@/domain/records/scoreboard';

import { boardOf, pointsIn, pointsOf } from './standings';

export const MAX_TEAMS = 10;

type TeamValues = Pick<Team, 'name'>;

function patchBoard(plan: Plan, changes: Partial<Scoreboard>): Plan {
  return putRecord(plan, 'scoreboards', { ...boardOf(plan), ...changes });
}

function patchTeam(plan: Plan, id: string, changes: Partial<Team>): Plan {
  const teams = boardOf(plan).teams.map((team) =>
    team.id === id ? { ...team, ...changes } : team,
  );
  return patchBoard(plan, { teams });
}

export function readTeamDraft(draft: TeamValues, others: readonly Team[]): Readings<TeamValues> {
  const name = readText(
    draft.name.replace(/\s+/g, ' '),
    LIMITS.nameLength,
    'Give the team a name.',
  );
  const isTaken = name.ok && others.some((team) => folded(team.name) === folded(name.value));
  return { name: isTaken ? refuse('Another team has this name. Choose a different one.') : name };
}

/** Puts a team at this place on the board, unless it is there already or the board is full. */
export function placeTeam(plan: Plan, team: Team, index: number): Plan {
  const { teams, rounds } = boardOf(plan);
  if (teams.length >= MAX_TEAMS || teams.some(({ id }) => id === team.id)) return plan;
  return patchBoard(plan, {
    teams: [...teams.slice(0, index), team, ...teams.slice(index)],
    rounds: Math.max(rounds, team.scores.length),
  });
}

/** Adds the team if the id is new. */
export function saveTeam(plan: Plan, id: string, values: TeamValues): Plan {
  const { teams } = boardOf(plan);
  if (teams.some((team) => team.id === id)) return patchTeam(plan, id, values);
  const taken = new Set(teams.map((team) => team.mascot));
  let mascot = 0;
  while (taken.has(mascot)) mascot += 1;
  return placeTeam(plan, { id, mascot, scores: [], ...values }, teams.length);
}

export function addNumberedTeams(plan: Plan, ids: readonly string[]): Plan {
  return ids.reduce((next, id, index) => saveTeam(next, id, { name: `Team ${index + 1}` }), plan);
}

/** The board goes with its last team. */
export function deleteTeam(plan: Plan, id: string): Plan {
  const teams = boardOf(plan).teams.filter((team) => team.id !== id);
  return teams.length > 0 ? patchBoard(plan, { teams }) : { ...plan, scoreboards: [] };
}

/** A round can cost a team points, but its total never falls below nothing. */
export function addPoints(plan: Plan, id: string, round: number, points: number): Plan {
  const team = boardOf(plan).teams.find((other) => other.id === id);
  if (!team || pointsOf(team) + points < 0) return plan;
  const scores = Array.from(
    { length: Math.max(round, team.scores.length) },
    (_, index) => pointsIn(team, index + 1) + (index + 1 === round ? points : 0),
  );
  return patchTeam(plan, id, { scores });
}

export function addRound(plan: Plan): Plan {
  return patchBoard(plan, { rounds: Math.min(boardOf(plan).rounds + 1, MAX_ROUNDS) });
}

/** Back to round 1 with no points. The teams stay. */
export function resetScores(plan: Plan): Plan {
  const teams = boardOf(plan).teams.map((team) => ({ ...team, scores: [] }));
  return patchBoard(plan, { rounds: 1, teams });
}
