import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

/** Runs a navigation that needs no question, because the work is done. */
export type Leave = (go: () => void) => void;

/** While `guarded`, every way off the screen asks first: buttons, gestures and Android's back. */
export function useLeaveGuard(
  guarded: boolean,
  question: () => Promise<boolean>,
): { leave: Leave; hasLeft: () => boolean } {
  const navigation = useNavigation();
  const left = useRef(false);

  usePreventRemove(guarded, async ({ data }) => {
    if (left.current || (await question())) navigation.dispatch(data.action);
  });

  return {
    leave: (go) => {
      left.current = true;
      go();
    },
    hasLeft: () => left.current,
  };
}
