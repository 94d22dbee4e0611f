import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useState, useSyncExternalStore } from 'react';

import { store } from '@/data/appStore';
import type { StoreState } from '@/data/store/createStore';
import { onEvery } from '@/native/clock';

// Screens under the top one stay mounted. These hooks leave them alone until they show again, so
// that a tap redraws one screen.

export function useStoredWhileVisible<Value>(select: (state: StoreState) => Value): Value {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stops = [
        store.state.subscribe(() => navigation.isFocused() && redraw()),
        navigation.addListener('focus', redraw),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.state.getState()));
}

/** The time, to the second. Call it in the smallest component that needs it. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => {
      setNow(new Date());
      return onEvery(1000, () => setNow(new Date()));
    }, []),
  );
  return now;
}
