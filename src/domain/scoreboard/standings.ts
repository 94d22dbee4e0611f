import { sumOf } from '@/domain/lists';
import { artOf } from '@/domain/packs/catalogue';
import type { Plan } from '@/domain/plan';
import type { Party } from '@/domain/records/party';
import type { Scoreboard, Team } from '@/domain/records/scoreboard';
import { counted, listed } from '@/domain/words';

export function boardOf(plan: Plan): Scoreboard {
  return plan.scoreboards[0] ?? { id: 'scores', partyId: plan.party.id, rounds: 1, teams: [] };
}

export function mascotOf(party: Party, team: Team): string {
  const pictures = artOf(party);
  return pictures[team.mascot % pictures.length] ?? pictures[0];
}

/** Rounds count from 1. */
export function pointsIn(team: Team, round: number): number {
  return team.scores[round - 1] ?? 0;
}

export function pointsOf(team: Team): number {
  return sumOf(team.scores, Number);
}

/** The teams with the most points, once anyone has scored. */
export function leadersOf({ teams }: Scoreboard): Team[] {
  const most = Math.max(...teams.map(pointsOf));
  return teams.filter((team) => most > 0 && pointsOf(team) === most);
}

export function leaderLine(board: Scoreboard): string {
  const leaders = leadersOf(board);
  const [leader] = leaders;
  if (!leader) return 'No points yet';
  const points = counted(pointsOf(leader), 'point');
  if (leaders.length === 1) return `${leader.name} in the lead with ${points}`;
  const who =
    leaders.length === board.teams.length ? 'All' : listed(leaders.map(({ name }) => name));
  return `${who} level on ${points}`;
}
