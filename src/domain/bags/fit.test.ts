import { expect, test } from 'vitest';

import { itemNamed, namesIn, withOwnItem } from '#test/support/bags';
import { aBarePlan, PACK_IDS, packOf } from '#test/support/builders';
import { aPlan } from '#test/support/plans';

import { bagTotals } from './cost';
import { changeTo, fittedBag, type Wish } from './fit';
import { adoptBag, fillerOf } from './items';
import { giftInstead, readyBags } from './readyMade';

const pack = packOf();
const AGES = Array.from({ length: 16 }, (_, index) => index + 1);

test.each(PACK_IDS)('%s grants each wish at every age', (themeId) => {
  const themed = packOf(themeId);
  for (const childAge of AGES) {
    const fillers = (wish: Wish) => {
      const items = fittedBag(aBarePlan({ themeId, childAge }), themed, 6000, [wish]);
      expect(items.length, `${wish} at ${childAge}`).toBeGreaterThan(1);
      return items.map((item) => fillerOf(themed, item)!);
    };
    expect(fillers('plasticFree').filter(({ plasticFree }) => !plasticFree)).toEqual([]);
    expect(fillers('noSweets').filter(({ role }) => role === 'treat')).toEqual([]);
    expect(
      fillers('underThrees').filter(
        ({ ageMin, hazards }) => ageMin > 2 || hazards?.includes('small-parts'),
      ),
    ).toEqual([]);
  }
});

test("a fit pays for the parent's items first, and adds no second bag", () => {
  const plan = withOwnItem(aPlan(), { name: 'Tote', role: 'bag', price: '£1' });
  const proposed = fittedBag(plan, pack, 1800);

  expect(proposed.filter(({ role }) => role === 'bag')).toEqual([itemNamed(plan, 'Tote')]);
  expect(bagTotals(proposed, 12).inPacks).toBeLessThanOrEqual(1800);
  const { removed, staying } = changeTo(plan, proposed);
  expect(staying).toContain(itemNamed(plan, 'Tote'));
  expect(removed).toContain(itemNamed(plan, 'Footprint paper bag'));
});

test('ready-made bags come cheapest first, with a single gift among them', () => {
  expect(readyBags(aPlan(), pack).map(({ idea, totals }) => [idea.title, totals])).toEqual([
    ['Little stomper', { perBag: 100, overall: 1200, inPacks: 1200 }],
    ['The whole herd', { perBag: 105, overall: 1260, inPacks: 1260 }],
    ['Adopt a hatchling', { perBag: 250, overall: 3000, inPacks: 3000 }],
  ]);
});

test("a ready-made bag replaces the app's items and keeps the parent's", () => {
  const plan = withOwnItem(aPlan(), { name: 'Bubbles', price: '25p' });
  const after = adoptBag(plan, readyBags(plan, pack)[2].items);
  expect(namesIn(after)).toEqual(['Soft hatchling', 'Bubbles']);
  expect(readyBags(after, pack).map(({ inUse }) => inUse)).toEqual([false, false, true]);
});

test('a single gift is offered only when no bag fits, and only once', () => {
  const tight = aPlan({ budgetTotal: 2200 });
  const gift = giftInstead(tight, pack)!;

  expect(gift.name).toBe('Pocket dinosaur');
  expect(giftInstead(adoptBag(tight, [gift]), pack)).toBeUndefined();
  expect(giftInstead(aPlan(), pack)).toBeUndefined();
  expect(giftInstead(withOwnItem(aPlan(), { name: 'Book', price: '£9' }), pack)).toBeUndefined();
});
