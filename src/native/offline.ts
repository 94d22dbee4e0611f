/** Has the browser keep the whole app, so that it opens with no network. */
export function keepForOffline(): void {
  // Without a secure address there are no service workers, and the app runs online only.
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => {});
}
