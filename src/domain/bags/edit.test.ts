import { expect, test } from 'vitest';

import { itemNamed, namesIn, typedInto, withEditedItem, withOwnItem } from '#test/support/bags';
import { aBarePlan, aGuest, packOf } from '#test/support/builders';
import { aPlan } from '#test/support/plans';
import { CURRENCIES } from '@/domain/money/currencies';
import { changeParty } from '@/domain/setup/replan';
import { switchCurrency } from '@/domain/setup/switchCurrency';

import { bagTotals } from './cost';
import { packsLine } from './describe';
import { replaceItem } from './edit';
import { swapsFor } from './items';
import { addMissingSpares, bagsShort } from './packing';

const pack = packOf();
const STICKERS = 'Dinosaur sticker sheet';

test('13 bags with 2 sticker sheets at £0.15, sold in twelves', () => {
  const stickers = itemNamed(withEditedItem(aPlan(), STICKERS, { qtyPerBag: '2' }), STICKERS);
  expect(bagTotals([stickers], 13)).toEqual({ perBag: 30, overall: 390, inPacks: 540 });
  expect(packsLine(stickers, 13)).toBe('3 packs of 12, 10 left over');
});

test.each([
  ['GBP', '£2.00 for 12'],
  ['JPY', '¥200 for 12'],
] as const)('a pack price stays exact in %s', (currency, price) => {
  const { bagItems } = withOwnItem(aBarePlan({ currency }), {
    name: 'Bubbles',
    qtyPerBag: '2',
    price,
  });
  expect(bagItems).toMatchObject([{ unitCostMinor: 17, packSize: 12 }]);
  expect(bagTotals(bagItems, 13)).toEqual({ perBag: 34, overall: 442, inPacks: 600 });
});

test('a new unit cost keeps the pack size', () => {
  const stickers = itemNamed(withEditedItem(aPlan(), STICKERS, { price: '20p' }), STICKERS);
  expect(bagTotals([stickers], 13).inPacks).toBe(480);
});

test.each(CURRENCIES)('saving an untouched form changes nothing in %s', (currency) => {
  const plan = withOwnItem(aPlan({ currency }), {
    name: 'Bubbles',
    price: `${currency} 1250 for 12`,
  });
  for (const locale of ['en-GB', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ja-JP', 'sv-SE', 'ar-AE']) {
    for (const item of plan.bagItems) expect(typedInto(plan, item, {}, locale)).toBe(item);
  }
});

test.each([
  [{ name: ' ' }, 'Say what the item is.'],
  [{ qtyPerBag: '0' }, 'from 1 to 20'],
  [{ price: '-1' }, 'negative'],
  [{ price: '2 for 12' }, 'Either number could be the price'],
  [{ packSize: '' }, 'from 1 to 1000'],
])('refuses %o', (typed, message) => {
  expect(() => withEditedItem(aPlan(), STICKERS, typed)).toThrow(message);
});

test("a new currency keeps a typed price's face value, and works out the app's again", () => {
  const plan = withOwnItem(withEditedItem(aPlan(), STICKERS, { qtyPerBag: '2' }), {
    name: 'Books',
    price: '£25 for 12',
  });
  const yen = switchCurrency(plan, pack, 'JPY');

  expect(itemNamed(yen, 'Books')).toMatchObject({ packCostMinor: 25, unitCostMinor: 2 });
  expect(itemNamed(yen, STICKERS)).toMatchObject({ qtyPerBag: 2, unitCostMinor: 26 });
  expect(itemNamed(switchCurrency(yen, pack, 'GBP'), STICKERS).unitCostMinor).toBe(15);
});

test('a swap takes the same place and role, and the old item stays out', () => {
  const plan = aPlan();
  const stickers = itemNamed(plan, STICKERS);
  const swaps = swapsFor(plan, pack, stickers);
  const swapped = changeParty(replaceItem(plan, stickers.id, swaps[0]), pack, { guestCount: 10 });

  expect(new Set(swaps.map(({ role }) => role))).toEqual(new Set(['extra']));
  expect(namesIn(swapped)).toEqual(
    namesIn(plan).map((name) => (name === STICKERS ? swaps[0].name : name)),
  );
});

test('spares make up for the children and siblings who have no bag', () => {
  const guests = [aGuest('Ava', { siblings: 2 }), aGuest('Leo'), aGuest('Finn', { rsvp: 'no' })];
  const plan = aPlan({ guestCount: 2 }, { guests });
  expect(bagsShort(plan)).toBe(2);
  expect(addMissingSpares(plan).party.spareBags).toBe(2);
});
