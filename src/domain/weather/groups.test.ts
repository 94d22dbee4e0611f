import { expect, test } from 'vitest';

import { aBarePlan, aParty, PACK_IDS, packOf } from '#test/support/builders';
import { setMark } from '@/domain/ideas/choices';

import { weatherGroups, weatherProgress } from './groups';

test.each(PACK_IDS)('%s leads each list of tips, and no two lines share an id', (themeId) => {
  const groups = weatherGroups(aParty({ themeId }), packOf(themeId));
  const ids = groups.flatMap(({ ideas }) => ideas.map(({ id }) => id));

  expect(groups.map(({ ideas }) => ideas[0])).toMatchObject([
    { weather: 'sun' },
    { weather: 'rain' },
    { id: 'weather-tell-outdoors' },
  ]);
  expect(new Set(ids).size).toBe(ids.length);
});

test("progress leaves out another theme's tips", () => {
  const chosen = ['weather-shade', 'dinosaurs-in-sun'].reduce(
    (plan, id) => setMark(plan, 'weather-plan', id, true),
    aBarePlan(),
  );
  const plan = setMark(chosen, 'weather-plan', 'weather-tell-ring', true, 'done');

  expect(weatherProgress(plan, packOf())).toBe('2 tips chosen · 1 of 6 steps done');
  expect(weatherProgress(plan, packOf('space'))).toBe('1 tip chosen · 1 of 6 steps done');
});
