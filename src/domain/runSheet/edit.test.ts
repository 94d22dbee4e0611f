import { describe, expect, test } from 'vitest';

import { aGame, aSheet, linesOf, plainPack, stepOf } from '#test/support/runSheets';
import { setMark } from '@/domain/ideas/choices';
import { patchParty, type Plan } from '@/domain/plan';
import type { Party } from '@/domain/records/party';
import type { RunStep } from '@/domain/records/runStep';

import { editStep, refitRunSheet, resetStep, runSheetDrift } from './edit';
import type { Role } from './layout';
import { planRunSheet } from './plan';

const ON_TIME = { startMin: 0, pickupMin: 0 };
const SLEEPOVER = { childAge: 11, startTime: '17:00', durationMin: 1020 };

const edit = (plan: Plan, role: Role, changes: Partial<RunStep>) =>
  editStep(plan, stepOf(plan, role).id, { ...stepOf(plan, role), ...changes });
const change = (plan: Plan, party: Partial<Party>, pack = plainPack) =>
  planRunSheet(patchParty(plan, party), pack);
const timesOf = (plan: Plan) => plan.runSteps.map((step) => step.offsetMin);

describe('editing', () => {
  test('minutes move the later steps', () => {
    expect(runSheetDrift(edit(aSheet(), 'cake', { durationMin: 20 }))).toEqual({
      startMin: 0,
      pickupMin: 10,
    });
    expect(runSheetDrift(edit(aSheet(), 'dress', { durationMin: 10 }))).toEqual({
      startMin: -15,
      pickupMin: -15,
    });
  });

  test('saving nothing new changes nothing', () => {
    const plan = aSheet();
    expect(edit(plan, 'cake', { title: ' ', durationMin: NaN })).toBe(plan);
    expect(editStep(plan, 'missing', stepOf(plan, 'cake'))).toBe(plan);
  });

  test.each([
    [-3, 5],
    [12.4, 12],
    [1e9, 1440],
  ])('%d minutes is saved as %i', (durationMin, saved) => {
    expect(stepOf(edit(aSheet(), 'cake', { durationMin }), 'cake').durationMin).toBe(saved);
  });
});

describe('edits outlive other changes', () => {
  test('words stay while the minutes refit', () => {
    const words = { title: 'Clay time', notes: 'Gran leads' };
    const plan = change(edit(aSheet(), 'craft', words), { childAge: 8 });
    expect(stepOf(plan, 'craft')).toMatchObject({ ...words, durationMin: 25 });
  });

  test('a choice changes the title and keeps the times of a sheet left out of fit', () => {
    const late = edit(aSheet(), 'game', { durationMin: 30 });
    const plan = planRunSheet(setMark(late, 'games', 'relay', true), plainPack);
    expect(stepOf(plan, 'game')).toMatchObject({ title: 'Relay', durationMin: 30 });
    expect(timesOf(plan)).toEqual(timesOf(late));
    expect(runSheetDrift(change(plan, { durationMin: 150 }))).toEqual(ON_TIME);
  });

  test('a renamed game opens its rules until the theme changes', () => {
    const plan = change(edit(aSheet(), 'game', { title: 'Garden hunt' }), {});
    expect([stepOf(plan, 'game').ideaId, stepOf(plan, 'play').ideaId]).toEqual(['hunt', 'stomp']);

    const space = change(plan, { themeId: 'space' }, { ...plainPack, games: [aGame('Orbit')] });
    expect(linesOf(space).slice(4, 7)).toEqual([
      '14:15 Space rocket craft 15',
      '14:30 Garden hunt 15',
      '14:45 Orbit 15',
    ]);
    expect(stepOf(space, 'game').ideaId).toBeUndefined();
  });

  test('a day step joins an overnight sheet without costing it the night', () => {
    const plan = change(edit(aSheet(), 'calm', { title: 'Magician', durationMin: 40 }), SLEEPOVER);
    expect(plan.runSteps.slice(6, 9).map((step) => step.title)).toEqual([
      'Dinner and cake',
      'Magician',
      'Riddles, then pyjamas and a film',
    ]);
    expect(linesOf(plan).slice(9, 11)).toEqual([
      '22:00 Lights out 630',
      'Sun 08:30 Breakfast and packing up 90',
    ]);
  });

  test('a kept lights out does not swallow a day party', () => {
    const night = edit(aSheet(SLEEPOVER), 'sleep', { notes: 'Landing light on' });
    expect(stepOf(change(night, { durationMin: 120 }), 'sleep').durationMin).toBe(10);
  });

  test('a film stays in a day sheet until it is reset', () => {
    const plan = change(edit(aSheet(SLEEPOVER), 'film', { title: 'Cartoons' }), {
      durationMin: 180,
    });
    expect(stepOf(plan, 'film').title).toBe('Cartoons');
    expect(resetStep(plan, plainPack, 'step:film')).toEqual(
      aSheet({ ...SLEEPOVER, durationMin: 180 }),
    );
  });
});

describe('refitting and resetting', () => {
  test.each([
    ['game', 45, 45],
    ['game', 80, 80],
    ['game', 200, 85],
    ['decorate', 150, 110],
  ] as const)('%s set to %i minutes ends with %i', (role, durationMin, kept) => {
    const plan = refitRunSheet(edit(aSheet(), role, { durationMin }), plainPack);
    expect(stepOf(plan, role).durationMin).toBe(kept);
    expect(runSheetDrift(plan)).toEqual(ON_TIME);
  });

  test('resetting the only edit gives back the suggested sheet', () => {
    const edited = edit(aSheet(), 'game', { title: 'Magician', durationMin: 45 });
    expect(resetStep(refitRunSheet(edited, plainPack), plainPack, 'step:game')).toEqual(aSheet());
  });

  test('resetting one step leaves another’s overrun alone', () => {
    const late = edit(aSheet(), 'cake', { durationMin: 20 });
    const plan = resetStep(edit(late, 'game', { durationMin: 45 }), plainPack, 'step:game');
    expect(timesOf(plan)).toEqual(timesOf(late));
  });
});
