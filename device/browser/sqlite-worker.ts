// expo-sqlite would start its worker at the first query, and wait for ever if that failed.
import { StorageObstacle } from '../storage-obstacle';
import { isPoolWhole, topUpPool } from './file-pool';

// Chromium lets a closed page's busy worker hold the files for two seconds more.
const TRIES_WHILE_LOCKED = 8;
const PAUSE_MS = 500;

// It deletes nothing, and makes the worker load SQLite and take the files.
const FIRST_MESSAGE = { id: -1, type: 'deleteDatabase', data: { databasePath: ':memory:' } };

type Starting = { worker: Worker; failure: Promise<Error | null>; poolWhole: Promise<boolean> };

function explain(error: Error): Error {
  const text = String(error);
  if (/NoModificationAllowed|InvalidState/.test(text)) return new StorageObstacle('locked');
  if (/createSyncAccessHandle is not/.test(text)) return new StorageObstacle('unsupported');
  if (/wasm|WebAssembly/i.test(text)) return new StorageObstacle('engine');
  return error;
}

/** The worker begins to load, and takes no file yet. */
export function createSqliteWorker(): Starting {
  const worker = new Worker(
    new URL('../../node_modules/expo-sqlite/web/worker', window.location.href),
  );
  const failure = new Promise<Error | null>((resolve) => {
    worker.onmessage = ({ data: { error } }) => resolve(error ? explain(error) : null);
    worker.onerror = (event) => {
      event.preventDefault();
      resolve(new StorageObstacle('engine'));
    };
  });
  return { worker, failure, poolWhole: isPoolWhole() };
}

/** expo-sqlite has no way to be given a worker, so its one `new Worker` is answered with ours. */
function handOver(worker: Worker): void {
  // A statement that failed fails again as it is finalized, and that error would hide the cause.
  worker.onmessage = ({ data }) => {
    if (data.error?.message === 'Error finalizing statement') delete data.error;
  };
  const original = window.Worker;
  window.Worker = new Proxy(original, {
    construct() {
      window.Worker = original;
      return worker;
    },
  });
}

export async function startSqlite(
  { worker, failure, poolWhole }: Starting,
  tries = 1,
): Promise<void> {
  worker.postMessage(FIRST_MESSAGE);
  const error = await failure;
  // Also after a failure, which it explains if this window may store no files.
  const grown = !(await poolWhole) && (await topUpPool());
  if (!error && !grown) return handOver(worker);
  worker.terminate();
  const locked = error instanceof StorageObstacle && error.obstacle === 'locked';
  if (error && (!locked || tries >= TRIES_WHILE_LOCKED)) throw error;
  await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  return startSqlite(createSqliteWorker(), tries + 1);
}
