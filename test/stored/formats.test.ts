import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { packOf } from '#test/support/builders';
import { MemoryStorage, openStore, storageWith } from '#test/support/memoryStorage';
import { FORMAT_VERSION, migrate } from '@/data/saving/format';
import { chosenIdeas } from '@/domain/ideas/shelves';

// Each file is a whole device's storage as that version wrote it. Never change one: add another.
const versions = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);

test('there is a saved store for every format version', () => {
  expect(readdirSync('test/stored').filter((file) => file.endsWith('.json'))).toHaveLength(
    FORMAT_VERSION,
  );
});

test.each(versions)('version %i opens whole', async (version) => {
  const saved = JSON.parse(readFileSync(`test/stored/version-${version}.json`, 'utf8'));
  const store = await openStore(
    new MemoryStorage(Object.entries(saved).map(([key, value]) => [key, JSON.stringify(value)])),
  );
  const { plans, preferences, entitlement, troubles } = store.state.getState();
  expect(troubles).toEqual({});
  expect([preferences?.timeFormat, entitlement?.proUnlocked]).toEqual(['12h', true]);

  // Written out again, every record is still there with every field.
  const { values } = await storageWith(...plans.values());
  expect(values.size).toBeGreaterThanOrEqual(Object.keys(saved).length - 2);
  for (const [key, value] of values) {
    expect(JSON.parse(value).records, key).toMatchObject(
      migrate(key.replace('bunting/', ''), saved[key]),
    );
  }

  for (const plan of plans.values()) {
    expect(chosenIdeas(plan, packOf(plan.party.themeId))).toHaveLength(
      plan.selections.filter(({ chosen }) => chosen).length,
    );
  }
});

test('a value goes through the migrations after its version, in order', () => {
  const steps = ['two', 'three'].map((name) => (_type, records) => [...records, name]);
  expect([1, 2, 3].map((version) => migrate('tasks', { version, records: [] }, steps))).toEqual([
    ['two', 'three'],
    ['three'],
    [],
  ]);
});
