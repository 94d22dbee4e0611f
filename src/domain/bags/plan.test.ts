import * as v from 'valibot';
import { describe, expect, test } from 'vitest';

import { itemNamed, namesIn, withEditedItem, withOwnItem } from '#test/support/bags';
import { aBarePlan, aGuest, packOf } from '#test/support/builders';
import { aPlan } from '#test/support/plans';
import { removeCategory, saveCategory } from '@/domain/budget/categories';
import { planBudget } from '@/domain/budget/plan';
import { contentWarnings } from '@/domain/ideas/describe';
import { forParty, isAgeHazard } from '@/domain/ideas/suitability';
import { THEMES } from '@/domain/packs/catalogue';
import { DIETARY_NEEDS } from '@/domain/packs/vocabulary';
import { deleteRecord, type Plan } from '@/domain/plan';
import { bagItemSchema } from '@/domain/records/bagItem';
import type { Party } from '@/domain/records/party';
import { changeParty, replan } from '@/domain/setup/replan';
import { switchCurrency } from '@/domain/setup/switchCurrency';
import { markLine } from '@/domain/shopping/marks';

import { bagCount, bagEstimate, bagTotals } from './cost';
import { fittedBag } from './fit';
import { adoptBag, fillerOf, itemFrom } from './items';
import { planBags, suggestAfresh } from './plan';
import { readyBags } from './readyMade';

const pack = packOf();
const CHOCOLATE = 'Foil-wrapped chocolate dinosaur';
const cost = (plan: Plan) => bagTotals(plan.bagItems, bagCount(plan.party)).inPacks;

const CROWDS: Partial<Party>[] = [
  { budgetTotal: 0 },
  { budgetTotal: 3000 },
  { budgetTotal: 8000, youngestAge: 1 },
  { budgetTotal: 20000, guestCount: 60 },
  { budgetTotal: 20000, guestCount: 13, currency: 'JPY' },
  { budgetTotal: 500000 },
];

test.each(THEMES)('$name has a suitable bag for every style, age and budget', (theme) => {
  const themed = packOf(theme.id);
  const styles = theme.subStyles.length ? theme.subStyles.map(({ id }) => id) : [undefined];
  const parties = styles.flatMap((subStyleId) =>
    CROWDS.flatMap((crowd) =>
      Array.from({ length: 16 }, (_, index) => ({
        ...crowd,
        themeId: theme.id,
        subStyleId,
        childAge: index + 1,
      })),
    ),
  );

  for (const answers of parties) {
    const plan = planBags(planBudget(aBarePlan(answers)), themed);
    const suitable = forParty(plan.party, themed.bagItems).filter(
      (filler) => !isAgeHazard(themed, plan.party, filler),
    );
    const cheapest = (isBag: boolean) =>
      Math.min(
        ...suitable
          .filter(({ role }) => (role === 'bag') === isBag)
          .map((filler) => cost({ ...plan, bagItems: [itemFrom(plan, filler)] })),
      );
    const [bag, ...fillers] = plan.bagItems.map((item) => fillerOf(themed, item)!);
    const estimate = bagEstimate(plan)!;
    const styleCanLead =
      answers.budgetTotal === 500000 &&
      suitable.some(({ subStyleId, role }) => subStyleId && role !== 'bag');

    expect({
      answers,
      shaped: bag.role === 'bag' && fillers.length > 0 && fillers.length <= 5,
      suitable: [bag, ...fillers].every((filler) => suitable.includes(filler)),
      fits: cost(plan) <= estimate,
      styleLeads: !styleCanLead || fillers[0].subStyleId !== undefined,
      storable: plan.bagItems.every((item) => v.is(bagItemSchema, item)),
      settled: planBags(plan, themed) === plan,
    }).toEqual({
      answers,
      shaped: true,
      suitable: true,
      fits: cheapest(true) + cheapest(false) <= estimate,
      styleLeads: true,
      storable: true,
      settled: true,
    });
  }
});

describe('an untouched bag', () => {
  test.each<Partial<Party>>([
    { themeId: 'space' },
    { themeId: 'wizard', subStyleId: 'potions-lab' },
    { childAge: 2 },
    { youngestAge: 1 },
    { guestCount: 30 },
    { budgetTotal: 6000 },
  ])('follows %o', (change) => {
    const changed = changeParty(aPlan(), packOf(change.themeId), change);
    expect(changed.bagItems).toEqual(aPlan(change).bagItems);
    expect(namesIn(changed)).not.toEqual(namesIn(aPlan()));
  });

  test('follows the currency and its own estimate', () => {
    expect(switchCurrency(aPlan(), pack, 'USD').bagItems).toEqual(
      aPlan({ currency: 'USD' }).bagItems,
    );
    const trimmed = saveCategory(aPlan(), 'budget:bags', { name: 'Favours', estimate: 1000 });
    expect(cost(replan(trimmed, pack))).toBeLessThanOrEqual(1000);
  });

  test('stays as it is when a spare is added', () => {
    expect(changeParty(aPlan(), pack, { spareBags: 1 }).bagItems).toEqual(aPlan().bagItems);
  });

  test('costs at most £2 a bag when the budget has no category for it', () => {
    const plan = replan(removeCategory(aPlan(), 'budget:bags', 'other'), pack);
    expect(plan.bagItems.length).toBeGreaterThan(3);
    expect(cost(plan)).toBeLessThanOrEqual(2400);
  });
});

describe("the parent's work", () => {
  const plan = aPlan();
  const decided = {
    'a fitted bag': adoptBag(plan, fittedBag(plan, pack, 1200, ['noSweets'])),
    'a ready-made bag': adoptBag(plan, readyBags(plan, pack)[0].items),
    'a hole': deleteRecord(plan, 'bagItems', itemNamed(plan, CHOCOLATE).id),
  };

  test.each(Object.entries(decided))(
    '%s outlasts the date, guests, budget and currency',
    (_, before) => {
      const after = changeParty(before, pack, {
        date: '2027-02-06',
        guestCount: 20,
        budgetTotal: 90000,
      });
      expect(namesIn(switchCurrency(after, pack, 'EUR'))).toEqual(namesIn(before));
    },
  );

  test.each(Object.entries(decided))('%s gives way to a new theme', (_, before) => {
    const change = { themeId: 'space' };
    expect(changeParty(before, packOf('space'), change).bagItems).toEqual(aPlan(change).bagItems);
  });

  test('a fitted bag loses only its hazards when a toddler is coming', () => {
    const before = decided['a fitted bag'];
    const after = changeParty(before, pack, { youngestAge: 2 });
    const harmless = before.bagItems.filter(({ hazards }) => !hazards).map(({ name }) => name);

    expect(harmless.length).toBeLessThan(before.bagItems.length);
    expect(namesIn(after)).toEqual(expect.arrayContaining(harmless));
    expect(after.bagItems.filter(({ hazards, role }) => hazards || role === 'treat')).toEqual([]);
  });

  test('edited and added items keep their pictures and warnings in a new theme', () => {
    const guests = [aGuest('Dev', { needs: ['milk'] })];
    const before = withOwnItem(withEditedItem({ ...plan, guests }, CHOCOLATE, { price: '30p' }), {
      name: 'Bubbles',
      price: '25p',
    });
    const after = changeParty(before, packOf('space'), {
      themeId: 'space',
      childAge: 9,
      guestCount: 10,
    });

    expect(itemNamed(after, 'Bubbles').unitCostMinor).toBe(25);
    expect(itemNamed(after, CHOCOLATE)).toMatchObject({
      unitCostMinor: 30,
      art: itemNamed(plan, CHOCOLATE).art,
    });
    expect(contentWarnings(after, itemNamed(after, CHOCOLATE))).toEqual(['Milk: check for Dev']);
    expect(after.bagItems.filter(({ id }) => id.startsWith('bag:dinosaurs'))).toHaveLength(1);
    expect(cost(after)).toBeLessThanOrEqual(3000);
  });

  test('a bag that is all bought gains nothing when there is more money for each child', () => {
    const bought = plan.bagItems.reduce(
      (next, { id }) => markLine(next, id, { boughtQty: 60 }),
      plan,
    );
    expect(changeParty(bought, pack, { budgetTotal: 60000 }).bagItems).toBe(plan.bagItems);
  });

  test('what is already bought stays when the money shrinks', () => {
    const bought = markLine(plan, itemNamed(plan, CHOCOLATE).id, { boughtQty: 20 });
    expect(namesIn(changeParty(plan, pack, { budgetTotal: 5000 }))).not.toContain(CHOCOLATE);
    expect(namesIn(changeParty(bought, pack, { budgetTotal: 5000 }))).toContain(CHOCOLATE);
  });

  test('a party stored with no list gets one, but an emptied list stays empty until asked', () => {
    const emptied = plan.bagItems.reduce(
      (next, { id }) => deleteRecord(next, 'bagItems', id),
      plan,
    );
    expect(replan({ ...plan, bagItems: [] }, pack).bagItems).toEqual(plan.bagItems);
    expect(changeParty(emptied, pack, { guestCount: 8 }).bagItems).toEqual([]);
    expect(suggestAfresh(emptied, pack)).toEqual(plan);
  });
});

describe("guests' needs", () => {
  const guests = [aGuest('Dev', { needs: [...DIETARY_NEEDS] })];

  test.each(THEMES)('$name suggests a bag with nothing that a guest avoids', ({ id: themeId }) => {
    for (const childAge of [1, 2, 5, 9, 16]) {
      const plan = planBags(aPlan({ themeId, childAge }, { guests }), packOf(themeId));
      expect(plan.bagItems.flatMap((item) => contentWarnings(plan, item))).toEqual([]);
      expect(plan.bagItems.length).toBeGreaterThan(2);
    }
  });

  test('once a bag is packed, a new need or a younger child adds a warning and takes nothing out', () => {
    const packed = aPlan({}, { guests: [aGuest('Dev', { needs: ['milk'], bagPacked: true })] });
    const after = changeParty(packed, pack, { youngestAge: 1, budgetTotal: 3000 });
    expect(after.bagItems).toBe(packed.bagItems);
    expect(contentWarnings(after, itemNamed(after, CHOCOLATE))).toContain('Milk: check for Dev');
  });

  test('a guest who said no changes nothing, and a bag that the parent settled stays', () => {
    const away = aPlan({}, { guests: [{ ...guests[0], rsvp: 'no' }] });
    expect(planBags(away, pack)).toBe(away);
    const settled = { ...adoptBag(away, away.bagItems), guests };
    expect(namesIn(changeParty(settled, pack, { childAge: 6 }))).toContain(CHOCOLATE);
  });
});
