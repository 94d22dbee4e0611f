import { useEffect } from 'react';

/** Gives nothing in a hidden tab, on a low battery or in a browser without wake locks. */
async function requestLock(): Promise<WakeLockSentinel | undefined> {
  try {
    return await navigator.wakeLock.request('screen');
  } catch {
    return undefined;
  }
}

/** Keeps the screen on while the caller is mounted, even under another screen. */
export function useScreenAwake(): void {
  useEffect(() => {
    let lock = requestLock();
    const release = (): void => void lock.then((held) => held?.release());

    // A browser takes the lock away whenever the tab is hidden.
    function renew(): void {
      if (document.hidden) return;
      release();
      lock = requestLock();
    }

    document.addEventListener('visibilitychange', renew);
    return () => {
      document.removeEventListener('visibilitychange', renew);
      release();
    };
  }, []);
}
