import * as v from 'valibot';
import { expect, test } from 'vitest';

import { aGuest, PACK_IDS, packOf } from '#test/support/builders';
import { aBusyPlan, aPlan } from '#test/support/plans';
import { readDietary } from '@/domain/dietary/read';
import { blankLine, saveLine } from '@/domain/food/edit';
import { setMark } from '@/domain/ideas/choices';
import { allIdeasOn } from '@/domain/ideas/shelves';
import { contentsOf } from '@/domain/ideas/supplies';
import { ALLERGENS } from '@/domain/packs/vocabulary';
import { patchRecord, type Plan } from '@/domain/plan';
import { bagItemSchema } from '@/domain/records/bagItem';
import type { Guest } from '@/domain/records/guest';
import { replan } from '@/domain/setup/replan';

import { allergySheet, type ChildEntry } from './sheet';

const pack = packOf();
const eater = (name: string, dietary: string, changes: Partial<Guest> = {}) =>
  aGuest(name, { dietary, needs: readDietary(dietary).needs, ...changes });
const entryOf = (plan: Plan, guest: Guest, from = pack) =>
  allergySheet({ ...plan, guests: [guest] }, from).children[0];
const checksAt = ({ places }: ChildEntry, at: string) =>
  places.find(({ place }) => place === at)?.items.map(({ name, cause }) => `${name}: ${cause}`);

test('lists by name the children with a need who have not said no', () => {
  const guests = [
    eater('Zara', 'Vegan', { rsvp: 'pending' }),
    eater('Finn', 'eggs', { rsvp: 'no' }),
    eater('Ben', 'none'),
    eater('Ava', 'NUTS and kiwi', { contactNote: 'Mum, 07700 900123' }),
  ];
  expect(allergySheet(aPlan({}, { guests }), pack).children).toMatchObject([
    {
      name: 'Ava',
      note: 'NUTS and kiwi',
      contact: 'Mum, 07700 900123',
      notChecked: 'Not checked: kiwi. Look out for this yourself.',
    },
    {
      name: 'Zara',
      reply: 'No reply yet',
      contact: 'No parent contact noted',
      notChecked: undefined,
    },
  ]);
});

test('names what to check on the menu and in the chosen cake, with each cause', () => {
  const entry = entryOf(aBusyPlan(), eater('Ava', 'eggs, halal'));
  expect(checksAt(entry, 'On the menu')).toEqual([
    'Sausage rolls for adults: Eggs, may not be halal',
  ]);
  expect(checksAt(entry, 'The cake')).toEqual(['Dig site traybake: Eggs']);
  expect(entry.verdict).toBe('2 things to check');
  expect(allergySheet(aBusyPlan(), pack).notChecked).toEqual([]);
});

test('says that the cake is not checked while none is chosen', () => {
  expect(allergySheet(aPlan(), pack).notChecked).toMatchObject([
    { name: 'The cake', reason: 'None is chosen, so it is not checked' },
  ]);
});

test('a note with no chip on is never passed as having no match', () => {
  expect(entryOf(aPlan(), eater('Ava', 'kiwi and milk', { needs: [] }))).toMatchObject({
    places: [],
    verdict: expect.stringContaining('cannot check'),
    notChecked: expect.stringContaining('kiwi and milk'),
  });
});

test('what the parent wrote or renamed is not checked, and a renamed line keeps its warning', () => {
  let plan = aBusyPlan();
  plan = saveLine(plan, pack, { ...plan.foodLines[0], name: 'Satay wraps' });
  plan = saveLine(plan, pack, { ...blankLine(plan.party, 'own'), name: 'Sandwiches' });
  plan = patchRecord(plan, 'runSteps', plan.runSteps[4].id, {
    title: 'Ice biscuits',
    userEdited: true,
    editedFields: ['title'],
  });

  expect(allergySheet(plan, pack).notChecked.map(({ name }) => name)).toEqual([
    'Satay wraps',
    'Sandwiches',
    'Ice biscuits',
  ]);
  expect(checksAt(entryOf(plan, eater('Dev', 'coeliac')), 'On the menu')).toContain(
    'Satay wraps: Gluten',
  );
});

test("checks the run sheet's craft though nobody chose it", () => {
  const supplies = [{ id: 'plain-flour', qty: 50, per: 'child' as const }];
  const floury = { ...pack, crafts: [{ ...pack.crafts[0], supplies }] };
  expect(checksAt(entryOf(aPlan(), eater('Dev', 'coeliac'), floury), 'Crafts and games')).toEqual([
    'Dinosaur fossil craft: Gluten',
  ]);
});

test('checks the bags, apart from an item that the parent wrote or renamed', () => {
  const bagItems = [
    { name: 'Jelly dinosaurs', source: 'bag:dinosaurs-jelly-dinosaurs', exclusions: ['gelatine'] },
    { name: 'Fudge', source: 'bag:dinosaurs-stickers' },
    { name: 'Flapjack' },
  ].map((item) =>
    v.parse(bagItemSchema, {
      ...item,
      id: item.name,
      partyId: 'mia',
      qtyPerBag: 1,
      unitCostMinor: 20,
    }),
  );
  const plan = { ...aBusyPlan(), bagItems };

  expect(checksAt(entryOf(plan, eater('Ava', 'veggie')), 'In the party bags')).toEqual([
    'Jelly dinosaurs: Not vegetarian',
  ]);
  expect(allergySheet(plan, pack).notChecked.map(({ name }) => name)).toEqual([
    'Fudge',
    'Flapjack',
  ]);
});

test.each(PACK_IDS)('%s: every chosen idea with an allergen is listed once', (themeId) => {
  const themed = packOf(themeId);
  const shelves = ['games', 'crafts', 'food-ideas', 'cake', 'decorations', 'costumes'] as const;
  const ideas = shelves
    .flatMap((shelf) => allIdeasOn(themed, shelf))
    .filter((idea) => !idea.subStyleId && contentsOf(themed, idea).allergens.length > 0);
  const plan = ideas.reduce(
    (next, { id }) => setMark(next, 'theme-pack', id, true),
    aPlan({ themeId }),
  );
  const { places } = entryOf(
    replan(plan, themed),
    aGuest('Ava', { needs: [...ALLERGENS] }),
    themed,
  );
  const names = places
    .filter(({ place }) => place !== 'In the party bags')
    .flatMap(({ items }) => items.map(({ name }) => name));

  expect(ideas.length).toBeGreaterThan(0);
  for (const { title } of ideas) expect(names.filter((name) => name === title)).toEqual([title]);
});

test('a nut allergy with no match is told where traces turn up', () => {
  expect(entryOf(aBusyPlan(), eater('Leo', 'peanuts')).verdict).toContain('may contain nuts');
  expect(entryOf(aBusyPlan(), eater('Leo', 'lupin')).verdict).not.toContain('nuts');
});
