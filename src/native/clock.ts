import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type Day, dayOf } from '@/domain/calendar';

export function afterPaint(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work, 0));
}

/** Calls back as each period turns over, and when the app wakes. */
export function onEvery(periodMs: number, tick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function wait(): void {
    timer = setTimeout(
      () => {
        wait();
        tick();
      },
      periodMs - (Date.now() % periodMs),
    );
  }

  wait();
  const waking = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    waking.remove();
  };
}

const onEveryMinute = (tick: () => void): (() => void) => onEvery(60_000, tick);

/** Something worked out from the time, checked each minute. It must be a string, number or boolean. */
export function useFromClock<Value extends string | number | boolean>(
  read: (now: Date) => Value,
): Value {
  return useSyncExternalStore(onEveryMinute, () => read(new Date()));
}

export function useToday(): Day {
  return useFromClock(dayOf);
}
