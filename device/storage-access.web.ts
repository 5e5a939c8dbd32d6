import { createSqliteWorker, startSqlite } from './browser/sqlite-worker';
import { StorageObstacle } from './storage-obstacle';

const LOCK = 'planner-storage';

function checkBrowser(): void {
  if (!isSecureContext) throw new StorageObstacle('insecure');
  if (!navigator.locks || !navigator.storage?.getDirectory || !window.WebAssembly) {
    throw new StorageObstacle('unsupported');
  }
}

/** Only one tab can have the database open, so a later one waits for the first to close. */
function takeLock(onWaiting: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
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
      .catch(() => reject(new StorageObstacle('blocked')));
  });
}

async function claim(onWaiting: () => void): Promise<void> {
  checkBrowser();
  const worker = createSqliteWorker();
  await takeLock(onWaiting);
  await startSqlite(worker);
}

let claimed: Promise<void> | undefined;

export function claimStorage(onWaiting: () => void): Promise<void> {
  return (claimed ??= claim(onWaiting));
}

/** SQLite's worker does not recover from a failure, and a reload also brings any newer build. */
export function retryLaunch(): void {
  location.reload();
}

export function keepStorage(): void {
  void navigator.storage.persist();
}
