const LOCK = 'planner-storage';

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

/** SQLite's worker does not recover from a failed start. */
export function retryLaunch(): void {
  location.reload();
}

export function keepStorage(): void {
  void navigator.storage.persist();
}
