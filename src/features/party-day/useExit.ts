import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { goBack, hubRoute, toolRoute } from '@/blocks/routes';
import { useLeaveGuard } from '@/blocks/useLeaveGuard';
import { ask } from '@/components/overlays/questions';
import { onBackKey } from '@/native/backKey';

function askToLeave(): Promise<boolean> {
  return ask({
    title: 'Leave Party day mode?',
    message: 'Your timings and ticks are kept, and the screen can go to sleep again.',
    confirm: 'Leave',
    cancel: 'Stay',
  });
}

/** The ways out of the mode. All but going on to Reflect ask first. */
export function useExit(partyId: string): { close: () => void; reflect: () => void } {
  const { leave } = useLeaveGuard(true, askToLeave);
  const close = useCallback(() => goBack(hubRoute(partyId)), [partyId]);
  // The guard hears nothing of a browser's Back, nor of Android's when no screen lies beneath.
  useFocusEffect(useCallback(() => onBackKey(close), [close]));

  return { close, reflect: () => leave(() => router.replace(toolRoute(partyId, 'reflect'))) };
}
