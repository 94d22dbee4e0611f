import { expect, test } from 'vitest';

import { expoJson } from './expoJson';

async function linkedOn(platform: string) {
  const { modules } = await expoJson<{ modules: { packageName: string }[] }>(
    `expo-modules-autolinking resolve --platform ${platform}`,
  );
  return new Map(modules.map((linked) => [linked.packageName, linked]));
}

const [apple, android] = await Promise.all([linkedOn('apple'), linkedOn('android')]);

test.each([
  ['store-billing', 'StoreBilling'],
  ['backup-exclusion', 'BackupExclusion'],
])('iOS links %s', (name, podName) => {
  expect(apple.get(name)).toMatchObject({
    pods: [{ podName }],
    modules: [{ class: `${podName}Module` }],
  });
});

test('Android links billing, and not the backup exclusion', () => {
  expect(android.get('store-billing')).toMatchObject({
    projects: [{ modules: [{ classifier: 'app.bunting.storebilling.StoreBillingModule' }] }],
  });
  expect(android.has('backup-exclusion')).toBe(false);
});

// A library's own manifest is merged only at build time, out of the resolved config's sight.
test('no camera, location, contacts or push module is linked', () => {
  const names = [...apple.keys(), ...android.keys()];
  expect(names.filter((name) => /camera|location|contacts|notifications/.test(name))).toEqual([]);
});
