import { describe, expect, test } from 'vitest';

import { PACK_IDS, packOf } from '#test/support/builders';
import {
  aGame,
  aSheet,
  expectWholeSheet,
  linesOf,
  plainPack,
  stepOf,
} from '#test/support/runSheets';
import { setMark } from '@/domain/ideas/choices';
import type { Plan } from '@/domain/plan';

import { planRunSheet } from './plan';
import { orderedSteps, servesFood, stageOf } from './steps';

const partyLines = (...args: Parameters<typeof aSheet>) => linesOf(aSheet(...args)).slice(3, 11);
const gamesOf = (plan: Plan) =>
  (['game', 'play', 'calm'] as const).map((role) => stepOf(plan, role).title);
const choose = (plan: Plan, ...ids: string[]) =>
  planRunSheet(
    ids.reduce((next, id) => setMark(next, 'games', id, true), plan),
    plainPack,
  );

describe('a day party', () => {
  test('two hours in a hall at five', () => {
    const plan = aSheet();
    expect(linesOf(plan)).toEqual([
      '12:00 Load up and decorate 55',
      '12:55 Lay out the food 40',
      '13:35 Get into costume 25',
      '14:00 Guests arrive 15',
      '14:15 Dinosaur fossil craft 15',
      '14:30 Hunt 15',
      '14:45 Stomp 15',
      '15:00 Party tea 25',
      '15:25 Cake and singing 10',
      '15:35 Whispers 15',
      '15:50 Party bags 10',
      '16:00 Pickup 10',
    ]);
    expect(plan.runSteps.map(stageOf)).toEqual([
      ...Array(3).fill('ready'),
      ...Array(8).fill('party'),
      'pickup',
    ]);
    expect(plan.runSteps.filter(servesFood)).toEqual([stepOf(plan, 'meal')]);
    expect(orderedSteps({ runSteps: [...plan.runSteps].reverse() })).toEqual(plan.runSteps);
  });

  test('one hour at eight serves the food during the craft', () => {
    const plan = aSheet({ childAge: 8, durationMin: 60 });
    expect(linesOf(plan).slice(4, 8)).toEqual([
      '14:05 Hunt 5',
      '14:10 Stomp 5',
      '14:15 Dinosaur fossil craft 25',
      '14:40 Finish eating 5',
    ]);
    expect(plan.runSteps.filter(servesFood)).toEqual([stepOf(plan, 'craft')]);
  });

  test.each([
    [65, 10, false],
    [70, 15, true],
    [80, 25, true],
  ])('%i minutes at eight gives the food %i', (durationMin, minutes, isServed) => {
    const meal = stepOf(aSheet({ childAge: 8, durationMin }), 'meal');
    expect([meal.durationMin, servesFood(meal)]).toEqual([minutes, isServed]);
  });

  test('toddlers in the park get a game and free play', () => {
    expect(
      partyLines({ childAge: 2, venueType: 'outdoor', startTime: '10:30', durationMin: 90 }),
    ).toEqual([
      '10:30 Guests arrive 10',
      '10:40 Dinosaur fossil craft 15',
      '10:55 Hunt 10',
      '11:05 Free play 15',
      '11:20 Picnic lunch 20',
      '11:40 Cake and singing 10',
      '11:50 Whispers 5',
      '11:55 Party bags 5',
    ]);
  });

  test('a long party has free time on both sides of lunch', () => {
    expect(partyLines({ childAge: 8, startTime: '10:00', durationMin: 360 }).slice(3)).toEqual([
      '11:15 Free time 75',
      '12:30 Party lunch 45',
      '13:15 Cake and singing 15',
      '13:30 Whispers 30',
      '14:00 Free time and party bags 120',
    ]);
  });

  test.each([
    ['08:00', 'Party breakfast'],
    ['09:30', 'Morning snack'],
    ['10:00', 'Party lunch'],
    ['15:30', 'Party tea'],
    ['18:00', 'Party dinner'],
    ['20:30', 'Late supper'],
    ['23:00', 'Midnight feast'],
  ])('a start at %s serves %s', (startTime, title) => {
    expect(stepOf(aSheet({ startTime }), 'meal').title).toBe(title);
  });
});

describe('an overnight party', () => {
  test('17:00 to 10:00 at eleven, on the night the clocks change', () => {
    expect(
      partyLines({ childAge: 11, date: '2027-03-27', startTime: '17:00', durationMin: 1020 }),
    ).toEqual([
      '17:00 Guests arrive 35',
      '17:35 Dinosaur fossil craft 25',
      '18:00 Hunt 30',
      '18:30 Dinner 45',
      '19:15 Cake and singing 15',
      '19:30 Whispers, then pyjamas and a film 150',
      '22:00 Lights out 630',
      'Sun 08:30 Breakfast and packing up 90',
    ]);
  });

  test('21:00 to 07:00 has a brisk evening and an early breakfast', () => {
    expect(partyLines({ childAge: 9, startTime: '21:00', durationMin: 600 }).slice(3)).toEqual([
      '21:45 Late dinner 25',
      '22:10 Cake and singing 10',
      '22:20 Pyjamas and a short film 30',
      '22:50 Lights out 460',
      'Sun 06:30 Breakfast 30',
    ]);
  });

  test('24 hours from 14:00 has free time on both days', () => {
    expect(partyLines({ childAge: 10, durationMin: 1440 }).slice(2)).toEqual([
      '15:00 Hunt, then free time 225',
      '18:45 Dinner and cake 45',
      '19:30 Whispers, then pyjamas and a film 150',
      '22:00 Lights out 630',
      'Sun 08:30 Breakfast 45',
      'Sun 09:15 Free time, lunch and party bags 285',
    ]);
  });
});

describe('games and crafts', () => {
  test('chosen games take the steps, lively before the food and calm after', () => {
    expect(gamesOf(choose(aSheet(), 'riddles', 'relay'))).toEqual(['Relay', 'Hunt', 'Riddles']);
    expect(gamesOf(choose(aSheet(), 'riddles', 'whispers'))).toEqual([
      'Whispers',
      'Hunt',
      'Riddles',
    ]);
  });

  test('a third lively choice is named as the spare', () => {
    const plan = choose(aSheet(), 'relay', 'stomp', 'hunt');
    expect(gamesOf(plan)).toEqual(['Relay', 'Stomp', 'Whispers']);
    expect(stepOf(plan, 'game').notes).toBe('If there is time: Hunt');
  });

  test('a sleepover names every chosen game and craft, with a calm game before the film', () => {
    const [signature, other] = plainPack.crafts;
    const sleepover = aSheet({ childAge: 11, startTime: '17:00', durationMin: 1020 });
    const plan = choose(sleepover, 'relay', 'riddles', 'stomp', 'whispers', signature.id, other.id);
    expect(stepOf(plan, 'game')).toMatchObject({
      title: 'Relay',
      notes: 'If there is time: Stomp and Whispers',
    });
    expect(stepOf(plan, 'film')).toMatchObject({
      title: 'Riddles, then pyjamas and a film',
      ideaId: 'riddles',
    });
    expect(stepOf(plan, 'craft').title).toBe(other.title);
    expect(stepOf(plan, 'craft').notes).toContain(`If there is time: ${signature.title}`);
  });

  test('a game never crowds out the film', () => {
    const plan = choose(aSheet({ childAge: 6, startTime: '17:00', durationMin: 1020 }), 'riddles');
    expect(stepOf(plan, 'film').title).toBe('Pyjamas and a film');
    expect(stepOf(plan, 'game').title).toBe('Riddles');
  });

  test.each(PACK_IDS)(
    'choosing all that %s has names each once, in notes that can be stored',
    (themeId) => {
      const pack = packOf(themeId);
      const ideas = [...pack.games, ...pack.crafts].filter(({ subStyleId }) => !subStyleId);
      const plan = planRunSheet(
        ideas.reduce((next, { id }) => setMark(next, 'games', id, true), aSheet({ themeId }, pack)),
        pack,
      );
      expectWholeSheet(plan);
      for (const { id, title } of ideas) {
        expect(
          plan.runSteps.filter((step) => step.ideaId === id || step.notes.includes(title)),
          title,
        ).toHaveLength(1);
      }
    },
  );

  test('a second choice opens the free play', () => {
    const plan = choose(aSheet({ childAge: 2 }), 'relay', 'stomp');
    expect(stepOf(plan, 'play')).toMatchObject({ title: 'Stomp, then free play', ideaId: 'stomp' });
  });

  test('a game that does not suit the party is never suggested', () => {
    const games = [
      aGame('Older', { ageMin: 9 }),
      aGame('Outside', { space: 'outdoor' }),
      aGame('Marbles', { hazards: ['small-parts'] }),
      aGame('Styled', { subStyleId: 'other' }),
    ];
    expect(gamesOf(aSheet({ youngestAge: 2 }, { ...plainPack, games }))).toEqual([
      'Dance-off',
      'Musical statues',
      'Story time',
    ]);
  });

  test('among games that fit, the style’s lead, then those with nothing to buy', () => {
    const supplies = [...plainPack.supplies.values()]
      .filter(({ atHome, hazards }) => !atHome && !hazards)
      .slice(0, 1)
      .map(({ id }) => ({ id, qty: 1, per: 'party' as const }));
    const games = [
      aGame('Long', { minutes: 30, subStyleId: 'ours' }),
      aGame('Bought', { supplies }),
      aGame('Free'),
      aGame('Styled', { supplies, subStyleId: 'ours' }),
    ];
    const plan = aSheet({ subStyleId: 'ours' }, { ...plainPack, games });
    expect(gamesOf(plan).slice(0, 2)).toEqual(['Styled', 'Free']);
  });

  test.each(plainPack.crafts.slice(1))('choosing $title changes the craft', ({ id, title }) => {
    expect(stepOf(choose(aSheet(), id), 'craft')).toMatchObject({
      title,
      ideaId: id,
      durationMin: 15,
    });
  });
});
