import { expect, test } from 'vitest';

import { aGuest } from '#test/support/builders';
import { aBusyPlan } from '#test/support/plans';
import { dietaryWarnings } from '@/domain/dietary/match';
import { childrenToCheck } from '@/domain/guests/headcount';
import { attending, unthanked } from '@/domain/guests/presence';
import type { Plan } from '@/domain/plan';

import {
  bagLine,
  collectionLine,
  dietaryLine,
  markArrived,
  markCollected,
  registerGroups,
} from './register';

const plan = aBusyPlan();
const ben = ({ guests }: Plan) => guests.find(({ id }) => id === 'Ben');
const arriving = (...ids: string[]) => ids.reduce((next, id) => markArrived(next, id, true), plan);

test('a child who turns up unexpected is counted, and their row stays where it was', () => {
  const { guests } = arriving('Finn');
  expect(attending(plan.guests)).toHaveLength(8);
  expect(attending(guests)).toHaveLength(9);
  expect(registerGroups(guests)[1][1].map(({ id }) => id)).toEqual([
    'Chloé',
    'Elsie',
    'Finn',
    'Jude',
  ]);
});

test('the two ticks never contradict each other', () => {
  const collected = markCollected(plan, 'Ben', true);
  expect(ben(collected)).toMatchObject({ arrived: true, collected: true });
  expect(ben(markCollected(collected, 'Ben', false))).toMatchObject({
    arrived: true,
    collected: false,
  });
  expect(ben(markArrived(collected, 'Ben', false))).toMatchObject({
    arrived: false,
    collected: false,
  });
});

test.each([
  [undefined, plan],
  ['Ben is still to be collected.', arriving('Ben')],
  ['Ben and Kit are still to be collected.', arriving('Ben', 'Kit')],
  ['5 children are still to be collected.', arriving('Ben', 'Kit', 'Max', 'Dev', 'Hana')],
  ['Everyone who arrived has been collected.', markCollected(plan, 'Ben', true)],
])('at pickup it says: %s', (line, { guests }) => expect(collectionLine(guests)).toBe(line));

test('the meal and the cake name the children with dietary needs', () => {
  const warned = plan.runSteps.filter((step) => dietaryLine(plan.guests, step));
  expect(warned.map(({ title }) => title)).toEqual(['Party tea', 'Cake and singing']);
  expect(dietaryLine(plan.guests, warned[0])).toBe('Check dietary needs for Amara and Dev.');
});

test('a child with a need who never replied is named too, as is one who said no and came', () => {
  const meal = plan.runSteps.find((step) => step.hasMeal)!;
  const guests = arriving('Finn')
    .guests.filter(({ id }) => ['Chloé', 'Finn'].includes(id))
    .map((guest) => ({ ...guest, dietary: 'egg' }));
  expect(dietaryLine(guests, meal)).toBe('Check dietary needs for Chloé and Finn.');
  expect(childrenToCheck(guests)).toEqual(guests);
});

test('a child who said no and came is warned about, and owed a thank-you', () => {
  const guests = [aGuest('Finn', { rsvp: 'no', arrived: true, needs: ['eggs'] })];
  expect(dietaryWarnings(guests, { allergens: ['eggs'] })).toEqual(['Eggs: check for Finn']);
  expect(unthanked(guests)).toEqual(guests);
});

test('a bag with something that its child avoids is named as the bags go out', () => {
  const milky = {
    ...plan,
    guests: [aGuest('Ben', { needs: ['milk'] }), aGuest('Kit', { needs: ['fish'] })],
  };
  const warned = milky.runSteps.filter((step) => bagLine(milky, step));
  expect(warned.map(({ title }) => title)).toEqual(['Party bags', 'Pickup']);
  expect(bagLine(milky, warned[0])).toBe('Check the bag for Ben: Foil-wrapped chocolate dinosaur.');
});
