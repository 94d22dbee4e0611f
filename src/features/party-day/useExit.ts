import { router } from 'expo-router';

import { hubRoute, toolRoute } from '@/blocks/routes';
import { useLeaveGuard } from '@/blocks/useLeaveGuard';
import { ask } from '@/components/overlays/questions';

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
  const { close, leave } = useLeaveGuard(true, askToLeave, hubRoute(partyId));
  return { close, reflect: () => leave(() => router.replace(toolRoute(partyId, 'reflect'))) };
}
