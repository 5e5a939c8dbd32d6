const LOCK = 'planner-storage';
const SECOND_TRY = 'planner-second-try';
// Chromium lets a closed page's busy worker run for two seconds more.
const WORKER_GONE_MS = 2500;

let claim: Promise<void> | undefined;

/** Only one tab can have the database open, so a later one waits for the first to close. */
export function claimStorage(onWaiting: () => void): Promise<void> {
  claim ??= new Promise((resolve, reject) => {
    if (!isSecureContext) throw new Error('A browser only stores it for https and localhost.');
    const holdForLife = (): Promise<never> => {
      resolve();
      return new Promise(() => {});
    };
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => {
        if (lock) return holdForLife();
        onWaiting();
        return navigator.locks.request(LOCK, holdForLife);
      })
      .catch(reject);
  });
  return claim;
}

/**
 * The last page's worker can hold the files after its lock is free, so a launch that fails
 * gets one quiet second try before it is reported.
 */
export async function openStorage<Opened>(open: () => Promise<Opened>): Promise<Opened> {
  const isSecondTry = sessionStorage.getItem(SECOND_TRY) !== null;
  sessionStorage.removeItem(SECOND_TRY);
  try {
    return await open();
  } catch (error) {
    if (isSecondTry) throw error;
    sessionStorage.setItem(SECOND_TRY, 'yes');
    return new Promise(() => setTimeout(retryLaunch, WORKER_GONE_MS));
  }
}

/** SQLite's worker does not recover from a failed start. */
export function retryLaunch(): void {
  location.reload();
}

export function keepStorage(): void {
  void navigator.storage.persist();
}
