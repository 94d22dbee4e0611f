/** As on Android, the latest to take the button over is the one to hear it. */
let handlers: (() => void)[] = [];

window.navigation?.addEventListener('navigate', (event) => {
  const handle = handlers.at(-1);
  const here = window.navigation.currentEntry?.index ?? 0;
  const isBack = event.navigationType === 'traverse' && event.destination.index < here;
  if (!handle || !isBack || !event.userInitiated || !event.cancelable) return;
  event.preventDefault();
  handle();
});

/**
 * Takes over the Back button of Android or of the browser until the result is called. A browser
 * allows it only within the site, and only if it has the Navigation API.
 */
export function onBackKey(handle: () => void): () => void {
  handlers.push(handle);
  return () => {
    handlers = handlers.filter((other) => other !== handle);
  };
}
