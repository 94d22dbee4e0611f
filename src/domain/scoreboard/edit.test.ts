import { expect, test } from 'vitest';

import { aBarePlan } from '#test/support/builders';
import type { Plan } from '@/domain/plan';
import { MAX_ROUNDS } from '@/domain/records/scoreboard';

import {
  addNumberedTeams,
  addPoints,
  addRound,
  deleteTeam,
  MAX_TEAMS,
  placeTeam,
  readTeamDraft,
  resetScores,
  saveTeam,
} from './edit';
import { boardOf, leaderLine } from './standings';

const three = addNumberedTeams(aBarePlan(), ['a', 'b', 'c']);
const scores = (plan: Plan) => boardOf(plan).teams.map((team) => team.scores);
const scoring = (ids: string) => [...ids].reduce((plan, id) => addPoints(plan, id, 1, 1), three);

test.each([
  ['', 'No points yet'],
  ['b', 'Team 2 in the lead with 1 point'],
  ['aaccb', 'Team 1 and Team 3 level on 2 points'],
  ['abc', 'All level on 1 point'],
])('after points for "%s": %s', (ids, line) => {
  expect(leaderLine(boardOf(scoring(ids)))).toBe(line);
});

test('points belong to their round, and a total never falls below nothing', () => {
  const plan = addPoints(addRound(addRound(scoring('a'))), 'a', 3, -1);
  expect(scores(plan)).toEqual([[1, 0, -1], [], []]);
  expect(addPoints(plan, 'a', 1, -1)).toBe(plan);
});

test('a new name keeps the points, and a reset keeps the teams', () => {
  const [renamed] = boardOf(saveTeam(scoring('a'), 'a', { name: 'Raptors' })).teams;
  expect(renamed).toMatchObject({ name: 'Raptors', scores: [1] });
  expect(resetScores(addRound(scoring('abb')))).toEqual(three);
});

test('a deleted team comes back in its place, and points scored meanwhile stay', () => {
  const plan = scoring('bb');
  const later = addPoints(deleteTeam(plan, 'b'), 'c', 1, 1);
  expect(scores(placeTeam(later, boardOf(plan).teams[1], 1))).toEqual([[], [2], [1]]);
  expect(['a', 'b', 'c'].reduce(deleteTeam, plan).scoreboards).toEqual([]);
});

test('a new team takes the first free mascot', () => {
  const { teams } = boardOf(saveTeam(deleteTeam(three, 'b'), 'd', { name: 'Raptors' }));
  expect(teams.map(({ mascot }) => mascot)).toEqual([0, 2, 1]);
});

test('teams and rounds stop at their limits', () => {
  const many = Array.from({ length: 40 }, (_, index) => String(index));
  expect(boardOf(addNumberedTeams(aBarePlan(), many)).teams).toHaveLength(MAX_TEAMS);
  expect(boardOf(many.reduce(addRound, three)).rounds).toBe(MAX_ROUNDS);
});

test.each([
  ['  The   Raptors ', { value: 'The Raptors' }],
  [' ', { error: 'Give the team a name.' }],
  ['TEAM  1', { error: 'Another team has this name. Choose a different one.' }],
  ['x'.repeat(31), { error: 'Keep this to 30 characters. It has 31.' }],
])('reads the name "%s"', (name, reading) => {
  expect(readTeamDraft({ name }, boardOf(three).teams).name).toMatchObject(reading);
});
