import fc from 'fast-check';
import * as v from 'valibot';
import { expect } from 'vitest';

import { timeOf } from '@/domain/calendar';
import type { Game, Pack } from '@/domain/packs/schema';
import { VENUES } from '@/domain/packs/vocabulary';
import { timeAt } from '@/domain/party/describe';
import type { Plan } from '@/domain/plan';
import type { Party } from '@/domain/records/party';
import { runStepSchema } from '@/domain/records/runStep';
import { type Role, sourceOf } from '@/domain/runSheet/layout';
import { planRunSheet } from '@/domain/runSheet/plan';

import { aBarePlan, packOf } from './builders';

export function aGame(title: string, changes: Partial<Game> = {}): Game {
  return {
    id: title.toLowerCase(),
    title,
    body: 'A game.',
    ageMin: 1,
    ageMax: 16,
    art: '1f996',
    supplies: [],
    minutes: 10,
    energy: 'lively',
    space: 'small',
    steps: ['Gather round.', 'Play.', 'Cheer.'],
    tip: 'Play in pairs.',
    ...changes,
  };
}

/** Dinosaurs with a few plain games, so that exact sheets do not move when the pack is rewritten. */
export const plainPack: Pack = {
  ...packOf(),
  games: [
    aGame('Hunt'),
    aGame('Stomp'),
    aGame('Relay'),
    aGame('Whispers', { energy: 'calm' }),
    aGame('Riddles', { energy: 'calm' }),
  ],
};

export function aSheet(party: Partial<Party> = {}, pack = plainPack) {
  return planRunSheet(aBarePlan(party), pack);
}

export function stepOf(plan: Plan, role: Role) {
  const step = plan.runSteps.find(({ source }) => source === sourceOf(role));
  if (!step) throw new Error(`The sheet has no ${role} step`);
  return step;
}

export function linesOf({ party, runSteps }: Plan) {
  return runSteps.map(
    (step) => `${timeAt(party, step.offsetMin, '24h')} ${step.title} ${step.durationMin}`,
  );
}

export const anySetup = fc.record({
  childAge: fc.integer({ min: 1, max: 16 }),
  venueType: fc.constantFrom(...VENUES),
  startTime: fc.integer({ min: 0, max: 1439 }).map(timeOf),
  durationMin: fc.oneof(fc.integer({ min: 60, max: 240 }), fc.integer({ min: 60, max: 1440 })),
});

/** Twelve storable steps, end to end from two hours before, with no idea twice. */
export function expectWholeSheet({ runSteps }: Plan) {
  const ends = runSteps.map((step) => step.offsetMin + step.durationMin);
  const ideas = runSteps.flatMap((step) => step.ideaId ?? []);
  expect(v.is(v.array(runStepSchema), runSteps)).toBe(true);
  expect(runSteps.map((step) => step.order)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
  expect(runSteps.map((step) => step.offsetMin)).toEqual([-120, ...ends.slice(0, -1)]);
  expect(runSteps.filter((step) => step.durationMin < 5)).toEqual([]);
  expect([...new Set(ideas)]).toEqual(ideas);
}
