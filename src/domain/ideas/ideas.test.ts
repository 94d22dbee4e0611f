import { describe, expect, test } from 'vitest';

import { aBarePlan, aGuest, aParty, PACK_IDS, packOf } from '#test/support/builders';
import { aBusyPlan, aPlan } from '#test/support/plans';
import { THEMES } from '@/domain/packs/catalogue';
import { VENUES } from '@/domain/packs/vocabulary';
import { suitsAge } from '@/domain/party/ages';
import { changeParty, firstPlan } from '@/domain/setup/replan';
import { shoppingList } from '@/domain/shopping/list';

import { amountsFor, formatQuantity, mergeAmounts } from './cost';
import { ideaWarnings } from './describe';
import { applyPicks, proposeTheRest } from './pickTheRest';
import { chosenIdeas, shelfFor } from './shelves';
import { isAgeHazard, suitsVenue } from './suitability';
import { contentsOf } from './supplies';

const AGES = Array.from({ length: 16 }, (_, n) => n + 1);
const AT_LEAST = {
  games: 4,
  crafts: 2,
  'food-ideas': 6,
  cake: 2,
  costumes: 3,
  decorations: 5,
  music: 4,
  'shot-list': 14,
};
const dinosaurs = packOf();

describe.each(PACK_IDS)('%s', (themeId) => {
  const pack = packOf(themeId);

  test('gives a full list in every tool at every age', () => {
    for (const childAge of AGES) {
      for (const [shelf, least] of Object.entries(AT_LEAST)) {
        const ideas = shelfFor(aBarePlan({ themeId, childAge }), pack, shelf).flatMap(
          (group) => group.ideas,
        );
        expect(ideas.length, `${shelf} at ${childAge}`).toBeGreaterThanOrEqual(least);
      }
    }
  });

  test('"Pick the rest" fills every part, suitably, at the cost that it showed', () => {
    for (const childAge of AGES) {
      const plan = firstPlan(aParty({ themeId, childAge, venueType: VENUES[childAge % 3] }), pack);
      const { picks, addedMinor } = proposeTheRest(plan, pack);
      const cost = (of) => shoppingList(of, pack).totalMinor;

      expect([...new Set(picks.map(({ shelf }) => shelf))], `age ${childAge}`).toEqual([
        'games',
        'crafts',
        'food-ideas',
        'cake',
        'decorations',
      ]);
      for (const { idea } of picks) {
        expect(suitsAge(idea, childAge) && !isAgeHazard(pack, plan.party, idea), idea.id).toBe(
          true,
        );
        if ('space' in idea) expect(suitsVenue(idea, plan.party.venueType), idea.id).toBe(true);
      }
      expect(cost(applyPicks(plan, pack, picks)) - cost(plan)).toBe(addedMinor);
    }
  });
});

test("a style's ideas lead every list, and no other style's appear", () => {
  for (const { id: themeId, subStyles } of THEMES) {
    for (const { id: subStyleId } of subStyles) {
      for (const shelf of Object.keys(AT_LEAST)) {
        const groups = shelfFor(
          aBarePlan({ themeId, subStyleId, childAge: 7 }),
          packOf(themeId),
          shelf,
        );
        const styles = groups.flatMap(({ ideas }) => ideas.map((idea) => idea.subStyleId));
        expect(styles).toEqual([
          ...styles.filter((style) => style === subStyleId),
          ...styles.filter((style) => !style),
        ]);
      }
    }
  }
});

describe('Pick the rest', () => {
  test('keeps within a budget that can stretch, and shows when one cannot', () => {
    const [tight, usual] = [1000, 20000].map((budgetTotal) =>
      proposeTheRest(aPlan({ budgetTotal }), dinosaurs),
    );
    expect(usual.addedMinor).toBeLessThanOrEqual(usual.roomMinor);
    expect(tight.addedMinor).toBeGreaterThan(tight.roomMinor);
    expect(tight.picks.length).toBeLessThan(usual.picks.length);
  });

  test.each(PACK_IDS)('%s: agrees with the shopping list to the penny', (themeId) => {
    const pack = packOf(themeId);
    const plan = aPlan({ themeId, guestCount: 28, adults: 20 });
    const { picks, addedMinor, roomMinor } = proposeTheRest(plan, pack);
    const { totalMinor } = shoppingList(applyPicks(plan, pack, picks), pack);
    expect(roomMinor - addedMinor).toBe(20000 - 6000 - totalMinor);
  });

  test.each([
    ['yes', 'Herbivore swamp'],
    ['no', 'Sandwich herd'],
  ] as const)('when a coeliac child says %s, the savoury is %s', (rsvp, title) => {
    const plan = aPlan({}, { guests: [aGuest('Dev', { rsvp, needs: ['gluten'] })] });
    const { picks } = proposeTheRest(plan, dinosaurs);
    expect(picks.find(({ shelf }) => shelf === 'food-ideas')?.idea.title).toBe(title);
    expect(picks.map(({ shelf }) => shelf)).toContain('cake');
  });

  test('leaves alone what the parent has chosen', () => {
    const shelves = proposeTheRest(aBusyPlan(), dinosaurs).picks.map(({ shelf }) => shelf);
    expect(shelves).toContain('decorations');
    expect(shelves.filter((shelf) => shelf === 'cake' || shelf === 'crafts')).toEqual([]);
  });
});

test('choices lie dormant under another theme, and come back', () => {
  const space = changeParty(aBusyPlan(), packOf('space'), { themeId: 'space' });
  expect(chosenIdeas(space, packOf('space'))).toEqual([]);
  expect(
    chosenIdeas(changeParty(space, dinosaurs, { themeId: 'dinosaurs' }), dinosaurs),
  ).toHaveLength(4);
});

test("an idea's supplies scale to the party and give its warnings", () => {
  const [{ supply, qty }] = amountsFor(aPlan({ guestCount: 13 }), dinosaurs, dinosaurs.crafts[0]);
  expect(formatQuantity(qty, supply.unit)).toBe('1.04 kg');
  expect(ideaWarnings(aBusyPlan(), dinosaurs, dinosaurs.foods[0])).toEqual([
    'Gluten: check for Dev',
  ]);
});

test('ideas share their crayons, but not their bread', () => {
  const amounts = ['crayons', 'bread'].flatMap((id) =>
    [24, 12].map((qty) => ({ supply: dinosaurs.supplies.get(id)!, qty })),
  );
  expect(mergeAmounts(amounts).map(({ qty }) => qty)).toEqual([24, 36]);
});

test('a decoration rules out no diet, because nobody eats it', () => {
  const decoration = {
    ...dinosaurs.decorations.table[0],
    supplies: [{ id: 'ham', qty: 1, per: 'party' as const }],
  };
  expect(contentsOf(dinosaurs, decoration).exclusions).toEqual([]);
  expect(
    contentsOf(dinosaurs, { ...dinosaurs.foods[0], supplies: decoration.supplies }).exclusions,
  ).toEqual(['meat', 'pork']);
});
