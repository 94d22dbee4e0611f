/**
 * Takes over the Back button of Android or of the browser until the result is called. A browser
 * allows it only within the site, and only if it has the Navigation API.
 */
export function onBackKey(handle: () => void): () => void {
  function listener(event: NavigateEvent): void {
    const here = window.navigation.currentEntry?.index ?? 0;
    const isBack = event.navigationType === 'traverse' && event.destination.index < here;
    if (!isBack || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    handle();
  }

  window.navigation?.addEventListener('navigate', listener);
  return () => window.navigation?.removeEventListener('navigate', listener);
}
