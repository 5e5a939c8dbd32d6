/** It also looks for a newer build, which the next launch then gets. */
export function keepOfflineCopy(): void {
  if (__DEV__) return;
  navigator.serviceWorker
    ?.register('/sw.js')
    .then((registration) => registration.update())
    // With the server stopped or storage full, the copy that is there stays.
    .catch(() => {});
}
