import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { afterPaint } from '@/native/clock';
import { watchOtherTabs } from '@/native/otherTabs';

import { KEY_PREFIX } from './saving/storage';
import { createStore, type StoreState } from './store/createStore';

export const store = createStore({
  storage: AsyncStorage,
  afterPaint,
  now: () => new Date(),
});

/** Opens the store and keeps it in step with storage, until the returned function is called. */
export function startStore(): () => void {
  void store.open().then(store.flush);
  const hiding = AppState.addEventListener('change', (status) => {
    if (status !== 'active') void store.flush();
  });
  const stopWatching = watchOtherTabs(KEY_PREFIX, store.open);
  return () => {
    hiding.remove();
    stopWatching();
  };
}

export function useStored<Value>(select: (state: StoreState) => Value): Value {
  return useStore(store.state, select);
}
