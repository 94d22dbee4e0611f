import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadPack } from '@/data/packs';
import { createDisk } from '@/data/saving/disk';
import { NO_CONTENTS } from '@/data/saving/slots';
import { keyOf, type KeyValueStorage } from '@/data/saving/storage';

import { samplePlans } from './samples';

/** Keeps the demo apart from any real parties on the same device. */
const PREFIX = 'demo/';

const corner: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(PREFIX + key),
  getAllKeys: async () =>
    (await AsyncStorage.getAllKeys())
      .filter((key) => key.startsWith(PREFIX))
      .map((key) => key.slice(PREFIX.length)),
};

async function seed(): Promise<void> {
  if (await corner.getItem(keyOf('parties'))) return;
  const plans = new Map(samplePlans(new Date(), loadPack).map((plan) => [plan.party.id, plan]));
  await createDisk(corner).write({ ...NO_CONTENTS, plans });
}

const seeded = seed();

/** Takes AsyncStorage's place under `npm run demo`. "Delete all data" brings the samples back. */
const demoStorage: KeyValueStorage = {
  ...corner,
  getItem: (key) => seeded.then(() => corner.getItem(key)),
};

export default demoStorage;
