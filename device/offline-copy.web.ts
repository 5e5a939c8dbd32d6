const CHECK_EVERY = 60 * 60 * 1000;

let watching = false;
/** The copy is of a newer build than this page runs. */
let outdated = false;
let onOutdated: (() => void) | undefined;

function updateCopy(): void {
  navigator.serviceWorker
    .register('/sw.js')
    .then((registration) => registration.update())
    // With the server stopped or storage full, the copy that is there stays.
    .catch(() => {});
}

/** It also keeps looking for a newer build, which the next launch or `takeNewBuild` then gets. */
export function keepOfflineCopy(): void {
  if (__DEV__ || !navigator.serviceWorker || watching) return;
  watching = true;
  let { controller } = navigator.serviceWorker;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    // A first visit's copy is of this very build.
    outdated = controller !== null;
    ({ controller } = navigator.serviceWorker);
    if (outdated) onOutdated?.();
  });
  addEventListener('input', () => (onOutdated = undefined), { capture: true });
  setInterval(updateCopy, CHECK_EVERY);
  updateCopy();
}

/** Restarts into a newer build if there is one, or if one arrives before the user types. */
export function takeNewBuild(mayRestart: () => boolean): void {
  if (!watching) return;
  onOutdated = () => mayRestart() && location.reload();
  if (outdated) onOutdated();
  else updateCopy();
}
