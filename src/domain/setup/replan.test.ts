import fc from 'fast-check';
import { expect, test } from 'vitest';

import { packOf } from '#test/support/builders';
import { aBusyPlan } from '#test/support/plans';
import { THEMES } from '@/domain/packs/catalogue';
import { LIST_NAMES } from '@/domain/plan';

import { changeAdults, changeParty, replan } from './replan';

const plans = fc
  .record({
    themeId: fc.constantFrom(...THEMES.map(({ id }) => id)),
    childAge: fc.integer({ min: 1, max: 16 }),
    guestCount: fc.integer({ min: 1, max: 60 }),
    adults: fc.nat(3),
    durationMin: fc.constantFrom(60, 120, 180, 1020),
    venueType: fc.constantFrom('home', 'hall', 'outdoor'),
  })
  .map(aBusyPlan);

test('replanning a stored plan that is in line keeps its very lists', () => {
  fc.assert(
    fc.property(plans, (fresh) => {
      const plan = JSON.parse(JSON.stringify(fresh));
      const again = replan(plan, packOf(plan.party.themeId));
      expect(LIST_NAMES.filter((name) => again[name] !== plan[name])).toEqual([]);
    }),
  );
});

test('changing the adults gives what a full replan would', () => {
  fc.assert(
    fc.property(plans, fc.oneof(fc.constant(0), fc.nat(60)), (plan, adults) => {
      const pack = packOf(plan.party.themeId);
      expect(changeAdults(plan, pack, adults)).toEqual(changeParty(plan, pack, { adults }));
    }),
  );
});

test.each([
  ['2027-01-20', { date: '2027-02-27' }, '2027-02-17'],
  ['2027-01-20', { date: '2027-01-23' }, '2027-01-13'],
  ['2027-01-20', { guestCount: 9 }, '2027-01-20'],
  [undefined, { date: '2027-02-27' }, undefined],
])('an RSVP-by date of %s for 30 January, after %j, is %s', (rsvpBy, changes, moved) => {
  expect(changeParty(aBusyPlan({ rsvpBy }), packOf(), changes).party.rsvpBy).toBe(moved);
});
