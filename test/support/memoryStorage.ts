import type { KeyValueStorage } from '@/data/saving/storage';
import { createStore } from '@/data/store/createStore';
import type { Plan } from '@/domain/plan';

type Call = 'get' | 'set' | 'remove';

export class MemoryStorage implements KeyValueStorage {
  values: Map<string, string>;
  writes: string[] = [];
  /** Runs before each call. Throw to fail the call, or return a promise to stall it. */
  before: (call: Call, key: string) => unknown = () => {};

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  failWhen(test: (call: Call, key: string) => boolean) {
    this.before = (call, key) => {
      if (test(call, key)) throw new Error(`Cannot ${call} ${key}`);
    };
  }

  async getItem(key: string) {
    await this.before('get', key);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    await this.before('set', key);
    this.writes.push(`set ${key}`);
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    await this.before('remove', key);
    this.writes.push(`remove ${key}`);
    this.values.delete(key);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }
}

/** Launches a store. Nothing is written until the test calls `flush`. */
export async function openStore(storage = new MemoryStorage()) {
  const store = createStore({
    storage,
    afterPaint: () => {},
    now: () => new Date('2027-01-07T09:00:00Z'),
  });
  await store.open();
  return {
    ...store,
    storage,
    plan: (id = 'mia') => store.state.getState().plans.get(id)!,
    add: (...plans: Plan[]) =>
      store.commit({
        plans: new Map([
          ...store.state.getState().plans,
          ...plans.map((plan) => [plan.party.id, plan] as const),
        ]),
      }),
  };
}

/** The storage of a device that has saved these plans. */
export async function storageWith(...plans: Plan[]) {
  const store = await openStore();
  const outcome = store.add(...plans);
  if (!outcome.ok) throw new Error(outcome.error);
  await store.flush();
  return new MemoryStorage(store.storage.values);
}
