import { describe, expect, test } from 'vitest';

import { aGuest, packOf } from '#test/support/builders';
import { MemoryStorage, openStore, storageWith } from '#test/support/memoryStorage';
import { aBusyPlan, aPlan } from '#test/support/plans';
import { deleteRecord, patchParty, patchRecord, type Plan, putRecord } from '@/domain/plan';
import { changeParty } from '@/domain/setup/replan';

import { troubleMessage } from './messages';

const tick = (plan: Plan) => patchRecord(plan, 'tasks', 'task:invite', { done: true });
const addZoe = (plan: Plan) => putRecord(plan, 'guests', aGuest('Zoë'));
const toSpace = (plan: Plan) => changeParty(plan, packOf('space'), { themeId: 'space' });
const opened = async (...plans: Plan[]) => openStore(await storageWith(...plans));
const relaunch = (storage: MemoryStorage) => openStore(new MemoryStorage(storage.values));

describe('writing', () => {
  test('keeps one versioned key for each record type', async () => {
    const { values } = await storageWith(aBusyPlan());
    expect(JSON.parse(values.get('bunting/parties')!)).toMatchObject({
      version: 1,
      records: [{ childName: 'Mia' }],
    });
    expect(JSON.parse(values.get('bunting/runSteps')!).records).toHaveLength(12);
    expect(values.has('bunting/pending')).toBe(false);
  });

  test('shows an edit at once, and merges edits into one write of the key that changed', async () => {
    const store = await opened(aBusyPlan());
    store.edit('mia', tick);
    store.edit('mia', (plan) => patchRecord(plan, 'tasks', 'task:thanks', { done: true }));
    expect(store.plan().tasks.filter((task) => task.done)).toHaveLength(10);
    expect(store.storage.writes).toEqual([]);

    await Promise.all([store.flush(), store.flush()]);
    expect(store.storage.writes).toEqual(['set bunting/tasks']);
  });

  test('a failed write keeps the edit, and a retry lands it', async () => {
    const store = await opened(aBusyPlan());
    store.storage.failWhen((call) => call === 'set');
    store.edit('mia', addZoe);
    expect(await store.flush()).toBe(false);
    expect(store.state.getState().saveFailed).toBe(true);
    expect(store.plan().guests).toHaveLength(13);

    store.storage.failWhen(() => false);
    expect(await store.flush()).toBe(true);
    expect(store.state.getState().saveFailed).toBe(false);
    expect((await relaunch(store.storage)).plan().guests).toHaveLength(13);
  });

  test.each([0, 1, 2, 3, 4])(
    'a theme change cut short after %i writes is all there or not at all',
    async (writes) => {
      const store = await opened(aBusyPlan());
      const before = store.plan();
      store.storage.failWhen((call) => call !== 'get' && store.storage.writes.length >= writes);
      store.edit('mia', toSpace);
      await store.flush();

      const next = await relaunch(store.storage);
      expect(next.plan()).toEqual(writes === 0 ? before : store.plan());
      await next.flush();
      expect(next.storage.values.has('bunting/pending')).toBe(false);
      expect((await relaunch(next.storage)).plan()).toEqual(next.plan());
    },
  );

  test('a journal that could not be cleared does not undo a later edit', async () => {
    const store = await opened(aBusyPlan());
    store.storage.failWhen((call) => call === 'remove');
    for (const change of [toSpace, tick]) {
      store.edit('mia', change);
      await store.flush();
    }
    expect((await relaunch(store.storage)).plan()).toEqual(store.plan());
  });

  test("an unsaved edit is carried over another tab's write", async () => {
    const first = await opened(aBusyPlan());
    const second = await openStore(first.storage);
    second.edit('mia', addZoe);
    first.edit('mia', (plan) => patchRecord(plan, 'guests', 'Jude', { rsvp: 'yes' }));
    await first.flush();
    await second.open();
    await second.flush();

    const { guests } = (await relaunch(first.storage)).plan();
    expect(guests).toHaveLength(13);
    expect(guests.find(({ id }) => id === 'Jude')?.rsvp).toBe('yes');
  });

  test('deleting all data leaves only the purchase', async () => {
    const storage = await storageWith(aBusyPlan());
    storage.values.set('bunting/guests', 'not JSON');
    const store = await openStore(storage);
    store.commit({
      entitlement: { proUnlocked: true, lastVerifiedAt: '2027-01-07T09:00:00.000Z' },
    });
    await store.erase();
    await store.flush();
    expect([...storage.values.keys()]).toEqual(['bunting/entitlement']);
  });
});

describe('reading', () => {
  test.each(['{"version":1,"rec', '', '[]', '{"version":1,"records":7}'])(
    'sets the damaged value %j aside before writing over it',
    async (damaged) => {
      const storage = await storageWith(aBusyPlan());
      storage.values.set('bunting/guests', damaged);
      const store = await openStore(storage);
      expect(store.plan().expenses).toHaveLength(3);
      expect(troubleMessage(store.state.getState().troubles)).toMatch(
        /^Some saved guests could not be read/,
      );

      store.edit('mia', addZoe);
      await store.flush();
      expect(storage.writes[0]).toBe('set bunting/unreadable/guests/1');
      expect(storage.values.get('bunting/unreadable/guests/1')).toBe(damaged);
      expect((await relaunch(storage)).state.getState().troubles).toEqual({});
    },
  );

  test('one bad record costs only itself', async () => {
    const storage = await storageWith(aBusyPlan());
    storage.values.set(
      'bunting/guests',
      storage.values.get('bunting/guests')!.replace('"maybe"', '"perhaps"'),
    );
    expect((await openStore(storage)).plan().guests).toHaveLength(11);
    expect(storage.values.get('bunting/unreadable/guests/1')).toContain('perhaps');
  });

  test("an unreadable party's other records outlive later writes", async () => {
    const storage = await storageWith(aBusyPlan());
    storage.values.set('bunting/parties', '{');
    const store = await openStore(storage);
    store.add(aBusyPlan({ id: 'theo' }));
    await store.flush();
    expect(JSON.parse(storage.values.get('bunting/guests')!).records).toHaveLength(24);
  });

  const LOCKS: Record<string, (storage: MemoryStorage) => unknown> = {
    'is from a newer version': (storage) =>
      storage.values.set('bunting/guests', '{"version":2,"people":{}}'),
    'fails to read': (storage) =>
      storage.failWhen((call, key) => call === 'get' && key === 'bunting/guests'),
    'cannot be set aside': (storage) => {
      storage.values.set('bunting/guests', '{');
      storage.failWhen((call, key) => call === 'set' && key.includes('unreadable'));
    },
  };

  test.each(Object.keys(LOCKS))(
    'a value that %s is left untouched, and the rest works',
    async (kind) => {
      const storage = await storageWith(aBusyPlan());
      LOCKS[kind](storage);
      const value = storage.values.get('bunting/guests');
      const store = await openStore(storage);

      expect(store.edit('mia', addZoe)).toMatchObject({
        ok: false,
        error: expect.stringContaining('untouched'),
      });
      expect(store.edit('mia', tick).ok).toBe(true);
      await store.flush();
      expect(storage.writes).toEqual(['set bunting/tasks']);
      expect(storage.values.get('bunting/guests')).toBe(value);
    },
  );

  test("a newer version's unfinished journal stops every edit", async () => {
    const storage = await storageWith(aBusyPlan());
    storage.values.set('bunting/pending', '{"version":2,"records":[]}');
    const store = await openStore(storage);
    expect(store.edit('mia', tick).ok).toBe(false);
    await store.flush();
    expect(storage.writes).toEqual([]);
  });
});

describe('Undo', () => {
  test('puts a deleted row back in its place, and keeps what was edited since', async () => {
    const store = await opened(aBusyPlan());
    const expected = tick(store.plan());
    const undo = store.edit('mia', (plan) => deleteRecord(plan, 'tasks', 'task:chase'));
    store.edit('mia', tick);
    store.edit('mia', undo.value);
    expect(store.plan()).toEqual(expected);
  });
});

describe('limits', () => {
  const crowd = (partyId: string, count: number, note = '') =>
    Array.from({ length: count }, (_, n) =>
      aGuest(`Guest ${n}`, { partyId, contactNote: note, dietary: note, giftNote: note }),
    );

  test('refuses a 201st guest and a 101st party', async () => {
    const store = await opened(
      aPlan({}, { guests: crowd('mia', 200) }),
      ...Array.from({ length: 99 }, (_, n) => aPlan({ id: `p${n}` })),
    );
    expect(store.edit('mia', addZoe)).toEqual({
      ok: false,
      error: 'A party can have up to 200 guests. Delete some to make room.',
    });
    expect(store.add(aPlan({ id: 'one-more' }))).toMatchObject({
      ok: false,
      error: expect.stringContaining('100 parties'),
    });
  });

  test('refuses to grow a key past 1.8 MB of UTF-8, and deleting still works', async () => {
    const wordy = (id: string) => aPlan({ id }, { guests: crowd(id, 200, 'é'.repeat(500)) });
    const store = await opened(wordy('mia'), wordy('theo'));
    expect(store.add(wordy('third'))).toMatchObject({
      ok: false,
      error: expect.stringContaining('no room'),
    });
    expect(store.edit('mia', (plan) => deleteRecord(plan, 'guests', 'Guest 1')).ok).toBe(true);
  });

  test('refuses a record that would not open again', async () => {
    const store = await opened(aPlan());
    expect(store.edit('mia', (plan) => patchParty(plan, { budgetTotal: 19.99 })).ok).toBe(false);
    expect(store.plan().party.budgetTotal).toBe(20000);
  });
});
