import { jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { type MemoryStorage, storageWith } from '#test/support/memoryStorage';
import { store } from '@/data/appStore';
import type { Plan } from '@/domain/plan';

export const deviceStorage = AsyncStorage as unknown as MemoryStorage;

/** Lets animations end, long lists fill and writes land. */
export async function settle(ms = 600) {
  for (let step = 0; step < 6; step++) await act(() => jest.advanceTimersByTimeAsync(ms / 6));
}

/** Launches the app at a path, on a phone that holds these plans. */
export async function launch(path: string, plans: Plan[] = [], now = '2027-01-07T09:47:24Z') {
  jest.useFakeTimers({ now: new Date(now) });
  await store.flush();
  deviceStorage.values = (await storageWith(...plans)).values;
  await store.open();
  renderRouter('src/app', { initialUrl: path });
  jest.setSystemTime(new Date(now));
  await settle();
}

/** Presses the topmost control of this name. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await settle();
}

export function stored(type: string) {
  return JSON.parse(deviceStorage.values.get(`bunting/${type}`) ?? '{"records":[]}').records;
}
