/** Calls back soon after another browser tab has written to one of these keys. */
export function watchOtherTabs(keyPrefix: string, onWrite: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function listener({ key }: StorageEvent): void {
    if (key !== null && !key.startsWith(keyPrefix)) return;
    // One edit can write several keys in a row.
    clearTimeout(timer);
    timer = setTimeout(onWrite, 0);
  }

  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
