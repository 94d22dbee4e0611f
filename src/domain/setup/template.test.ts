import * as v from 'valibot';
import { expect, test } from 'vitest';

import { aGuest, aParty, packOf } from '#test/support/builders';
import { anArchivedPlan, somePhotos } from '#test/support/keepsakes';
import { openStore, storageWith } from '#test/support/memoryStorage';
import { saveCategory } from '@/domain/budget/categories';
import { unallocated } from '@/domain/budget/totals';
import { saveTask } from '@/domain/checklist/edit';
import { catchUp } from '@/domain/checklist/schedule';
import { setMark } from '@/domain/ideas/choices';
import { deleteRecord, LIST_NAMES, patchRecord, type Plan } from '@/domain/plan';
import { bagItemSchema } from '@/domain/records/bagItem';
import type { Party } from '@/domain/records/party';
import { supplierSchema } from '@/domain/records/supplier';
import { editStep } from '@/domain/runSheet/edit';

import { planFromTemplate, setupFromTemplate } from './template';

const STYLE = { currency: 'GBP', locale: 'en-GB' } as const;
const lastYear = anArchivedPlan();

function reuse(earlier: Plan, changes: Partial<Party> = {}) {
  const party = aParty({ id: 'next', childAge: 6, adults: 6, ...changes });
  return planFromTemplate(earlier, party, packOf(party.themeId));
}

const moved = (records: readonly object[]) =>
  records.map((record) => ({ ...record, partyId: 'next' }));

test('Setup is filled in a year older, with no date', () => {
  expect(setupFromTemplate({ ...lastYear.party, youngestAge: 2 }, STYLE)).toMatchObject({
    childName: 'Mia',
    childAge: '6',
    youngestAge: '3',
    themeId: 'dinosaurs',
    date: '',
    venueName: "St Mark's Hall",
  });
  expect(setupFromTemplate(aParty({ childAge: 16 }), STYLE)).toMatchObject({
    childAge: '16',
    youngestAge: undefined,
  });
});

test("the party keeps its currency and last time's note, but not the invitation's details", () => {
  const earlier = anArchivedPlan({
    currency: 'JPY',
    spareBags: 2,
    rsvpBy: '2026-01-20',
    inviteNote: 'The car park is shut',
    lastTimeNote: 'From two years ago',
  });
  const { party } = reuse(earlier);
  expect(party).toMatchObject({
    id: 'next',
    status: 'planning',
    date: '2027-01-30',
    currency: 'JPY',
    spareBags: 2,
    inviteNote: '',
    lastTimeNote: 'Half as many sandwiches.',
  });
  expect(party.rsvpBy).toBeUndefined();
});

test("tasks come unticked, the parent's own among them", () => {
  const { tasks } = reuse(saveTask(lastYear, 'own', { title: 'Ring Gran', due: '2026-01-28' }));
  expect(tasks.filter(({ done }) => done)).toEqual([]);
  expect(tasks.at(-1)).toMatchObject({ title: 'Ring Gran', dueOffsetDays: -3 });
});

test('tasks that were squeezed to catch up go back to their usual days', () => {
  const days = ({ tasks }: Plan) => tasks.map(({ dueOffsetDays }) => dueOffsetDays);
  const squeezed = catchUp(lastYear, '2026-01-26');
  expect(days(squeezed)).not.toEqual(days(lastYear));
  expect(days(reuse(squeezed, { childAge: 5, date: '2026-01-31' }))).toEqual(days(lastYear));
});

test('the run sheet keeps its edits, and follows the new age', () => {
  const [first] = lastYear.runSteps;
  const { runSteps } = reuse(editStep(lastYear, first.id, { ...first, title: 'Fetch the key' }));
  expect(runSteps).toHaveLength(12);
  expect(runSteps[0].title).toBe('Fetch the key');
  expect(runSteps.find(({ source }) => source?.endsWith('craft'))?.durationMin).toBe(25);
});

test('guests keep their contact and diet, and lose their reply, gift and ticks', () => {
  const lasting = { contactNote: 'Dad', dietary: 'no kiwi', needs: lastYear.guests[0].needs };
  const guest = aGuest('Ava', {
    ...lasting,
    siblings: 1,
    giftNote: 'A kite',
    thankYouSent: true,
    bagPacked: true,
    arrived: true,
    collected: true,
  });
  expect(reuse({ ...lastYear, guests: [guest] }).guests).toEqual([
    aGuest('Ava', { ...lasting, partyId: 'next', rsvp: 'pending' }),
  ]);
});

test('estimates stay as they were, unless the budget changes', () => {
  const earlier = saveCategory(lastYear, 'budget:cake', { name: 'Cake', estimate: 4500 });
  expect(reuse(earlier).categories).toEqual(moved(earlier.categories));

  const richer = reuse(earlier, { budgetTotal: 30000 });
  expect(richer.party.budgetTotal).toBe(30000);
  expect(richer.categories.find(({ name }) => name === 'Cake')?.estimateMinor).toBe(4500);
  expect(unallocated(richer)).toBe(0);
});

test('bag items come over whole, though the age and the budget change', () => {
  const own = v.parse(bagItemSchema, {
    id: 'own',
    partyId: 'mia',
    name: 'Conkers',
    qtyPerBag: 2,
    unitCostMinor: 5,
    userEdited: true,
  });
  const bagItems = [...lastYear.bagItems, own];
  expect(reuse({ ...lastYear, bagItems }, { budgetTotal: 40000 }).bagItems).toMatchObject(
    moved(bagItems.map(({ plannedFor, ...item }) => ({ ...item, adopted: true }))),
  );
});

test("food lines keep the parent's amounts", () => {
  const edit = { overrideQty: 9, userEdited: true };
  const earlier = patchRecord(lastYear, 'foodLines', lastYear.foodLines[0].id, edit);
  expect(reuse(earlier, { childAge: 5 }).foodLines).toEqual(moved(earlier.foodLines));
});

test('choices stay, and ticked shots do not', () => {
  const earlier = setMark(lastYear, 'shot-list', 'candles', true, 'done');
  expect(reuse(earlier).selections).toEqual(moved(lastYear.selections));
});

test('suppliers keep their details, and must be booked and paid again', () => {
  const supplier = v.parse(supplierSchema, {
    id: 'rex',
    partyId: 'mia',
    type: 'entertainer',
    name: 'Ranger Rex',
    contactNote: '07700 900111',
    notes: 'Needs a socket',
    depositMinor: 3000,
    depositPaid: true,
    status: 'confirmed',
    checklist: [{ label: 'Agree the price', done: true }],
  });
  expect(reuse({ ...lastYear, suppliers: [supplier] }).suppliers).toEqual([
    {
      ...supplier,
      partyId: 'next',
      depositMinor: 0,
      depositPaid: false,
      status: 'enquired',
      checklist: [{ label: 'Agree the price', done: false }],
    },
  ]);
});

test.each(['expenses', 'shoppingMarks', 'photos', 'reflections', 'liveDays', 'scoreboards'])(
  '%s are left behind',
  (list) => {
    expect(reuse({ ...lastYear, [list]: [{ id: 'x', partyId: 'mia' }] })[list]).toEqual([]);
  },
);

test.each(['tasks', 'categories', 'foodLines'] as const)('deleted %s stay deleted', (list) => {
  const { id } = lastYear[list][0];
  const idsAfter = (earlier: Plan) =>
    reuse(earlier, { budgetTotal: 30000 })[list].map((record) => record.id);
  expect(idsAfter(lastYear)).toContain(id);
  expect(idsAfter(deleteRecord(lastYear, list, id))).not.toContain(id);
});

test('a new theme replaces what the old one suggested', () => {
  const { runSteps, tasks } = reuse(lastYear, { themeId: 'space' });
  expect([...runSteps, ...tasks].map(({ title }) => title).join()).not.toMatch(/dino|fossil/i);
});

test('both parties come back from storage with their own records', async () => {
  const earlier = { ...lastYear, photos: somePhotos(2) };
  const next = reuse(earlier);
  const store = await openStore(await storageWith(earlier, next));
  for (const list of LIST_NAMES) {
    expect(store.plan('mia')[list]).toEqual(earlier[list]);
    expect(store.plan('next')[list]).toEqual(next[list]);
  }
});
