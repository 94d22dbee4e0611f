import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { aFullPlan, DELETIONS, OTHER_EDITS, PHOTO_EDITS } from '#test/support/edits';
import { MemoryStorage, openStore, storageWith } from '#test/support/memoryStorage';
import { aBusyPlan } from '#test/support/plans';
import { archive } from '@/domain/keepsakes/archive';
import { patchParty, type Plan } from '@/domain/plan';

describe('an archived party', () => {
  const attempts = [
    ...Object.entries({
      ...OTHER_EDITS,
      reopen: (plan: Plan) => patchParty(plan, { status: 'planning' }),
    }).map(([name, edit]) => ({ name, edit, build: aBusyPlan })),
    ...Object.entries(DELETIONS).map(([name, edit]) => ({ name, edit, build: aFullPlan })),
  ];

  test.each(attempts)('refuses to $name', async ({ edit, build }) => {
    const store = await openStore(await storageWith(archive(build())));
    const before = store.plan();
    expect(store.edit('mia', (plan) => edit(plan, 'new'))).toEqual({
      ok: false,
      error: 'This party is in the archive, so only its photos can change.',
    });
    await store.flush();
    expect(store.plan()).toBe(before);
    expect(store.storage.writes).toEqual([]);
  });

  test('lets its photos change, and can be deleted', async () => {
    const store = await openStore(await storageWith(archive(aBusyPlan())));
    for (const edit of Object.values(PHOTO_EDITS)) {
      store.edit('mia', (plan) => edit(plan, 'new'));
      await store.flush();
    }
    expect(store.storage.writes).toEqual(['set bunting/photos', 'set bunting/photos']);
    expect(store.commit({ plans: new Map() }).ok).toBe(true);
  });
});

test('through failed, stalled and stopped writes, a restart finds a whole state no older than the last saved', async () => {
  const edits = Object.values({
    ...OTHER_EDITS,
    ...PHOTO_EDITS,
    archive,
    remove: DELETIONS['delete from tasks'],
  });
  const seeded = await storageWith(aBusyPlan(), aBusyPlan({ id: 'theo' }));
  const idle = () => new Promise(setImmediate);

  const step = fc.record({
    action: fc.constantFrom(
      'edit',
      'edit',
      'edit',
      'edit',
      'edit',
      'create',
      'delete',
      'restart',
      'restart',
      'unstall',
    ),
    pick: fc.nat(),
    flushes: fc.boolean(),
  });
  const fates = fc.infiniteStream(
    fc.constantFrom(...Array<string>(7).fill('lands'), 'fails', 'stalls'),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 15, maxLength: 30 }),
      fates,
      async (steps, fate) => {
        let stalled: (() => void)[] = [];
        async function launch(values: Map<string, string>) {
          const storage = new MemoryStorage(values);
          stalled = [];
          storage.before = (call) => {
            const outcome = call === 'get' ? 'lands' : fate.next().value;
            if (outcome === 'fails') throw new Error('Disk full');
            return outcome === 'stalls' && new Promise<void>((resume) => stalled.push(resume));
          };
          const store = await openStore(storage);
          // Every state since launch, and the index of the latest that is known to be saved.
          return { store, states: [store.state.getState().plans], saved: 0 };
        }

        let run = await launch(seeded.values);
        for (const [index, { action, pick, flushes }] of [
          ...steps,
          { action: 'restart' },
        ].entries()) {
          const { plans } = run.store.state.getState();
          const id = [...plans.keys()][pick % plans.size];
          if (action === 'edit')
            run.store.edit(id, (plan) => edits[pick % edits.length](plan, `new-${index}`));
          if (action === 'create') run.store.add(aBusyPlan({ id: `party-${index}` }));
          if (action === 'delete')
            run.store.commit({ plans: new Map([...plans].filter(([other]) => other !== id)) });
          if (action === 'unstall') stalled.splice(0).forEach((resume) => resume());
          if (action === 'restart') {
            const allowed = run.states.slice(run.saved);
            run = await launch(run.store.storage.values);
            expect(allowed).toContainEqual(run.states[0]);
            expect(run.store.state.getState().troubles).toEqual({});
          }

          const current = run;
          const latest = current.states.push(current.store.state.getState().plans) - 1;
          if (flushes)
            void current.store.flush().then((landed) => landed && (current.saved = latest));
          await idle();
        }
      },
    ),
    { numRuns: 120, unbiased: true },
  );
});
