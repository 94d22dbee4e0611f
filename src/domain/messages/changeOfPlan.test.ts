import { expect, test } from 'vitest';

import { aParty } from '#test/support/builders';

import { changeOfPlanMessage } from './changeOfPlan';

const party = aParty({ venueType: 'outdoor', venueName: 'Oak Park', backupVenue: 'Scout hut' });

test.each([
  ['move', 'Scout hut'],
  ['wet', 'Oak Park'],
  ['hot', 'Oak Park'],
] as const)('"%s" sends guests to %s', (call, place) => {
  expect(changeOfPlanMessage(party, call, '24h')).toContain(
    `When: Saturday 30 January, 14:00\nPickup: 16:00\nWhere: ${place}\n`,
  );
});

test('a move with no backup never sends guests to the first venue', () => {
  expect(changeOfPlanMessage({ ...party, backupVenue: '' }, 'move', '24h')).toContain(
    'Where: Indoors (address to follow)',
  );
});

test('a postponement names the day that is off, and no place', () => {
  const text = changeOfPlanMessage(party, 'postpone', '24h');
  expect(text).toContain('will not go ahead on Saturday 30 January');
  expect(text).not.toContain('Where');
});
