import { type Href, useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { onBackKey } from '@/native/backKey';

import { goBack } from './routes';

/** Runs a navigation that needs no question, because the work is done. */
export type Leave = (go: () => void) => void;

type Exits = { close: () => void; leave: Leave; hasLeft: () => boolean };

/** While `guarded`, every way off the screen asks first: buttons, gestures and the Back key. */
export function useLeaveGuard(
  guarded: boolean,
  question: () => Promise<boolean>,
  parent?: Href,
): Exits {
  const navigation = useNavigation();
  const left = useRef(false);
  const close = useCallback(() => goBack(parent), [parent]);

  usePreventRemove(guarded, async ({ data }) => {
    if (left.current || (await question())) navigation.dispatch(data.action);
  });
  // The navigator hears nothing of a browser's Back, nor of Android's when no screen lies beneath.
  useFocusEffect(useCallback(() => (guarded ? onBackKey(close) : undefined), [guarded, close]));

  return {
    close,
    leave: (go) => {
      left.current = true;
      go();
    },
    hasLeft: () => left.current,
  };
}
