import { pickFile } from '@/device/file-picker';
import { restoreBackup } from '@/runtime/backup/restore';
import { prepareBackup } from '@/runtime/backup/save';
import { startRuntime } from '@/runtime/runtime';
import { readBackupFile } from '@/storage/backup/file';

import { disk } from './disk';
import { files } from './files';
import { MORNING } from './seed';

/** Lets everything run that is not waiting for a timer. */
export const settle = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.useFakeTimers({ now: MORNING }));

/** Launches on whatever the disk holds, after killing the planner that was running. */
export async function relaunch() {
  disk.kill();
  await settle();
  Object.assign(disk, { dead: false, beforeWrite: () => {} });
  const runtime = await startRuntime();
  await settle();
  return runtime;
}

/** Another device: a fresh install, or one seeded with `data` and then changed by `data.sql`. */
export function newDevice(data) {
  disk.reset({ inMemory: true });
  if (data) disk.seed(data);
  if (data?.sql) disk.exec(data.sql);
  return relaunch();
}

export async function save(runtime) {
  const handOver = await prepareBackup(runtime);
  await handOver();
  return files.shared.at(-1).content;
}

export function read(text) {
  files.toPick = text;
  return pickFile(readBackupFile);
}

export async function restore(runtime, text) {
  const summary = await restoreBackup(runtime, await read(text));
  await settle();
  return summary;
}
