import { useEffect, useRef, useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

import { dueIndex, type LiveStep, runningIndex } from '@/domain/partyDay/timetable';
import { onEvery } from '@/native/clock';
import { feel } from '@/native/haptics';

const onEverySecond = (tick: () => void): (() => void) => onEvery(1000, tick);

/**
 * The step that is due and whether it has begun. It redraws, with a haptic, only when the day
 * moves on, and keeps watch under the buzzer too.
 */
export function usePlace(timetable: readonly LiveStep[]): { index: number; running: boolean } {
  const index = useSyncExternalStore(onEverySecond, () => dueIndex(timetable, new Date()));
  const running = useSyncExternalStore(
    onEverySecond,
    () => runningIndex(timetable, new Date()) >= 0,
  );
  const title = running ? timetable[index]?.step.title : undefined;
  const place = `${index}/${running}`;
  const felt = useRef(place);

  useEffect(() => {
    if (felt.current === place) return;
    felt.current = place;
    feel('success');
    if (title) AccessibilityInfo.announceForAccessibility(`Now: ${title}`);
  }, [place, title]);

  return { index, running };
}
