import { readdirSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { PACK_IDS, packOf } from '#test/support/builders';
import { anySetup, aSheet, expectWholeSheet, plainPack, stepOf } from '#test/support/runSheets';
import { forParty, isAgeHazard, suitsVenue } from '@/domain/ideas/suitability';
import { sumOf } from '@/domain/lists';
import { clockAt, isOvernight } from '@/domain/party/timing';
import { patchParty, type Plan } from '@/domain/plan';
import { type RunStep, STEP_FIELDS } from '@/domain/records/runStep';

import { editStep, refitRunSheet, resetStep, runSheetDrift } from './edit';
import { planRunSheet } from './plan';
import { isEdited, servesFood, stageOf } from './steps';

const ON_TIME = { startMin: 0, pickupMin: 0 };
const PICTURES = new Set(readdirSync('node_modules/@lobehub/fluent-emoji-3d/assets'));
const anyPack = fc.constantFrom(...PACK_IDS);
const packs = new Map(PACK_IDS.map((id) => [id, packOf(id)]));

const anyEdit = fc.record(
  {
    title: fc.constantFrom('Magician', 'Swimming'),
    notes: fc.constant('Ask Gran'),
    durationMin: fc.oneof(fc.integer({ min: 5, max: 40 }), fc.integer({ min: 5, max: 700 })),
  },
  { requiredKeys: [] },
);
const anyEdits = fc.array(fc.tuple(fc.nat(11), anyEdit), { maxLength: 24, size: 'max' });

function withEdits(plan: Plan, edits: [number, Partial<RunStep>][]) {
  return edits.reduce((next, [index, changes]) => {
    const step = next.runSteps[index];
    return step ? editStep(next, step.id, { ...step, ...changes }) : next;
  }, plan);
}

test('every new sheet keeps to time', () => {
  fc.assert(
    fc.property(anySetup, (setup) => {
      const plan = aSheet(setup);
      expectWholeSheet(plan);
      expect(runSheetDrift(plan)).toEqual(ON_TIME);
      expect(plan.runSteps.slice(0, 11).filter((step) => step.offsetMin % 5)).toEqual([]);
      expect(stepOf(plan, 'craft').durationMin).toBe(setup.childAge <= 5 ? 15 : 25);
      expect(servesFood(stepOf(plan, 'craft'))).toBe(stepOf(plan, 'meal').durationMin < 15);
      for (const step of plan.runSteps.slice(3).filter(({ durationMin }) => durationMin >= 50)) {
        expect(step.title).toMatch(/free (time|play)|film|lights out|packing up/i);
      }
      expect(planRunSheet(plan, plainPack).runSteps).toEqual(plan.runSteps);
    }),
    { numRuns: 800 },
  );
});

test('every pack gives short notes, real pictures and games that suit the party', () => {
  fc.assert(
    fc.property(anySetup, anyPack, (setup, themeId) => {
      const pack = packs.get(themeId) ?? plainPack;
      const plan = aSheet({ ...setup, themeId }, pack);
      expect(plan.runSteps.filter(({ art }) => !PICTURES.has(`${art}.webp`))).toEqual([]);
      expect(plan.runSteps.filter(({ notes }) => notes.length > 40 || /\d/.test(notes))).toEqual(
        [],
      );
      for (const step of plan.runSteps) {
        const game = pack.games.find(({ id }) => id === step.ideaId);
        if (!game) continue;
        expect(forParty(plan.party, [game])).toHaveLength(1);
        expect(suitsVenue(game, setup.venueType)).toBe(true);
        expect(isAgeHazard(pack, plan.party, game)).toBe(false);
        if (step.order > stepOf(plan, 'meal').order) expect(game.energy).toBe('calm');
      }
    }),
    { numRuns: 700 },
  );
});

test('every overnight sheet has a game, dinner, a film, sleep and breakfast at sensible hours', () => {
  fc.assert(
    fc.property(
      anySetup.filter((setup) => isOvernight({ ...setup, date: '2027-01-30' })),
      (setup) => {
        const plan = aSheet(setup);
        const hourOf = (step: RunStep) => clockAt(plan.party, step.offsetMin) / 60;
        const latestBedtime = Math.max(22.5, hourOf(stepOf(plan, 'arrive')) + 2);
        expect(stepOf(plan, 'game').ideaId).toBe('hunt');
        expect(hourOf(stepOf(plan, 'meal'))).toBeGreaterThanOrEqual(17);
        expect(stepOf(plan, 'film').durationMin).toBeLessThanOrEqual(150);
        expect(hourOf(stepOf(plan, 'sleep'))).toBeGreaterThan(19);
        expect(hourOf(stepOf(plan, 'sleep'))).toBeLessThanOrEqual(latestBedtime);
        expect(hourOf(stepOf(plan, 'breakfast')) - 24).toBeGreaterThan(6.25);
        expect(hourOf(stepOf(plan, 'breakfast')) - 24).toBeLessThanOrEqual(8.5);
      },
    ),
    { numRuns: 400 },
  );
});

test('every edited field outlives a new setup, and resetting them all leaves no trace', () => {
  fc.assert(
    fc.property(anySetup, anyEdits, anySetup, (first, edits, second) => {
      const edited = withEdits(aSheet(first), edits);
      const plan = planRunSheet(patchParty(edited, second), plainPack);
      expectWholeSheet(plan);
      for (const step of edited.runSteps) {
        for (const field of STEP_FIELDS.filter((name) => isEdited(step, name))) {
          expect(plan.runSteps.find(({ id }) => id === step.id)?.[field]).toBe(step[field]);
        }
      }
      expect(planRunSheet(plan, plainPack).runSteps).toEqual(plan.runSteps);

      const reset = plan.runSteps.reduce((next, { id }) => resetStep(next, plainPack, id), plan);
      expect(reset.runSteps).toEqual(aSheet(second).runSteps);
    }),
    { numRuns: 120 },
  );
});

test('a refit always ends on time, and keeps the parent’s minutes where they can fit', () => {
  fc.assert(
    fc.property(anySetup, anyEdits, (setup, edits) => {
      const edited = withEdits(aSheet(setup), edits);
      const plan = refitRunSheet(edited, plainPack);
      expectWholeSheet(plan);
      expect(runSheetDrift(plan)).toEqual(ON_TIME);
      expect(planRunSheet(plan, plainPack).runSteps).toEqual(plan.runSteps);

      for (const [stage, total] of Object.entries({ ready: 120, party: setup.durationMin })) {
        const steps = edited.runSteps.filter((step) => stageOf(step) === stage);
        const set = steps.filter((step) => isEdited(step, 'durationMin'));
        const over =
          sumOf(set, (step) => step.durationMin) + 5 * (steps.length - set.length) - total;
        const changed = sumOf(set, ({ id, durationMin }) =>
          Math.abs(durationMin - (plan.runSteps.find((step) => step.id === id)?.durationMin ?? 0)),
        );
        expect(changed).toBe(set.length === steps.length ? Math.abs(over) : Math.max(0, over));
      }
    }),
    { numRuns: 250 },
  );
});
