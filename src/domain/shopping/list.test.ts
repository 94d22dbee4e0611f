import { expect, test } from 'vitest';

import { withEditedItem } from '#test/support/bags';
import { aBarePlan, PACK_IDS, packOf } from '#test/support/builders';
import { aBusyPlan, aPlan } from '#test/support/plans';
import { bagTotals } from '@/domain/bags/cost';
import { formatsFor } from '@/domain/formats';
import { setMark } from '@/domain/ideas/choices';
import { costOfAmounts } from '@/domain/ideas/cost';
import { plannedUses } from '@/domain/ideas/uses';
import { CURRENCIES } from '@/domain/money/currencies';
import { patchParty, type Plan } from '@/domain/plan';
import { replan } from '@/domain/setup/replan';
import { switchCurrency } from '@/domain/setup/switchCurrency';

import { bagLines, shoppingList } from './list';
import { markLine } from './marks';
import { shoppingText } from './text';
import { unlistedActivities } from './unlisted';

const pack = packOf();
const STICKERS = 'Dinosaur sticker sheet';
const linesOf = (plan: Plan) => shoppingList(plan, pack).sections.flatMap(({ lines }) => lines);
const lineNamed = (plan: Plan, name: string) => linesOf(plan).find((line) => line.name === name)!;

test.each(PACK_IDS)("the %s list costs what the plan's supplies and bags do", (themeId) => {
  const themed = packOf(themeId);
  const currency = CURRENCIES[PACK_IDS.indexOf(themeId) % CURRENCIES.length];
  const plan = aBusyPlan({ themeId, currency });
  const table = Object.entries({
    'paper-plates': 19,
    'paper-cups': 19,
    napkins: 38,
    candles: 5,
  }).map(([id, qty]) => ({ supply: themed.supplies.get(id)!, qty }));
  expect(shoppingList(plan, themed).totalMinor).toBe(
    costOfAmounts([...plannedUses(plan, themed), ...table], currency) +
      bagTotals(plan.bagItems, 12).inPacks,
  );
});

test('a supply is listed once, with everything that it is for', () => {
  const ids = linesOf(aBusyPlan()).map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
  expect(lineNamed(aPlan({ guestCount: 25 }), 'Paper napkins')).toMatchObject({
    amount: '2 packs of 50 · 52 needed',
    purpose: 'For the table and the cake',
    costMinor: 260,
  });
});

test('a tick holds while its packs cover the need, and then shows what more to buy', () => {
  const plan = withEditedItem(aPlan({ guestCount: 10 }), STICKERS, { qtyPerBag: '2' });
  const { id, qtyInPacks } = lineNamed(plan, STICKERS);
  const withSpares = (spareBags: number) =>
    patchParty(markLine(plan, id, { boughtQty: qtyInPacks }), { spareBags });

  expect(lineNamed(withSpares(2), STICKERS)).toMatchObject({
    bought: true,
    more: '',
    toBuyMinor: 0,
  });
  expect(lineNamed(withSpares(3), STICKERS)).toMatchObject({
    bought: false,
    more: '2 more needed: 1 pack',
    costMinor: 540,
    toBuyMinor: 180,
  });
  expect(bagLines(withSpares(3))).toContainEqual(lineNamed(withSpares(3), STICKERS));
  expect(markLine(withSpares(3), id, { boughtQty: undefined }).shoppingMarks).toEqual([]);
});

test('what most homes have costs nothing until it is switched, and the other way round', () => {
  const plan = aBusyPlan();
  const { totalMinor, sections } = shoppingList(plan, pack);
  const [usual] = sections.find(({ title }) => title === 'Already at home')!.lines;
  const needed = markLine(plan, usual.id, { atHome: false });
  const owned = markLine(plan, lineNamed(plan, 'Birthday candles').id, { atHome: true });

  expect(usual.costMinor).toBe(0);
  expect(lineNamed(needed, usual.name).atHome).toBe(false);
  expect(shoppingList(needed, pack).totalMinor).toBeGreaterThan(totalMinor);
  expect(shoppingList(owned, pack).totalMinor).toBe(totalMinor - 100);
});

test("the parent's own line keeps its face value in a new currency", () => {
  const plan = markLine(aPlan(), 'own', { name: 'Ice', costMinor: 300, section: 'frozen' });
  expect(lineNamed(switchCurrency(plan, pack, 'JPY'), 'Ice')).toMatchObject({
    own: true,
    costMinor: 3,
  });
});

test('copies as text', () => {
  const plan = markLine(aBarePlan(), 'own', {
    name: 'Ice',
    costMinor: 150,
    section: 'frozen',
    boughtQty: 1,
  });
  const formats = formatsFor({ currency: 'GBP', locale: 'en-GB' }, '24h');
  expect(shoppingText(plan.party, shoppingList(plan, pack), formats).split('\n')).toEqual([
    "Shopping list for Mia's party",
    '',
    'Frozen',
    '[x] Ice · £1.50',
    '',
    'Partyware',
    '[ ] Birthday candles · 1 pack of 24 · 5 needed · £1.00 · For the cake',
    '[ ] Paper cups · 1 pack of 20 · 13 needed · £1.80 · For the table',
    '[ ] Paper napkins · 1 pack of 50 · 26 needed · £1.30 · For the table and the cake',
    '[ ] Paper plates · 1 pack of 20 · 13 needed · £2.00 · For the table',
    '',
    'Estimated total: £7.60',
  ]);
});

test.each(PACK_IDS)(
  'choosing what the %s run sheet names leaves nothing off the list',
  (themeId) => {
    const themed = packOf(themeId);
    for (const childAge of [2, 5, 8, 12]) {
      const plan = aPlan({ themeId, childAge });
      const offered = unlistedActivities(plan, themed);
      const chosen = offered.reduce(
        (next, { tool, idea }) => replan(setMark(next, tool, idea.id, true), themed),
        plan,
      );

      expect(unlistedActivities(chosen, themed)).toEqual([]);
      expect(chosen.runSteps.map(({ ideaId }) => ideaId)).toEqual(
        expect.arrayContaining(offered.map(({ idea }) => idea.id)),
      );
    }
  },
);
