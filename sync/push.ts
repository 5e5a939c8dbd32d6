import { contentOf, displayTitle } from '@/planner/tasks/task';
import type { StoredTask } from '@/planner/tasks/task-edits';
import { readLists } from '@/storage/lists';
import { readStoredTasks } from '@/storage/tasks';

import {
  changesToSend,
  type RemoteTask,
  remoteWins,
  removedAtSource,
  settle,
} from './merge/conflict';
import { saveRemoteChanges, type TaskRun } from './run';
import { failedWith, nullIfNotFound } from './source';

/** Changes the task as it is stored now, since the user may have edited it during a request. */
function amend(
  run: TaskRun,
  id: string,
  change: (current: StoredTask) => StoredTask,
  remote?: RemoteTask,
): Promise<StoredTask | undefined> {
  return run.write(async (writer) => {
    const [before] = await readStoredTasks(writer, [id]);
    if (!before) return undefined;
    const after = change(before);
    if (after !== before) await saveRemoteChanges(writer, [{ before, after, remote }], run.clock());
    return after;
  });
}

async function settleWith(run: TaskRun, pushed: StoredTask, remote: RemoteTask): Promise<void> {
  await amend(run, pushed.id, (current) => settle(current, pushed, remote), remote);
}

async function pushCreate(run: TaskRun, id: string, listId: string): Promise<void> {
  // Noted first: if the reply is lost, the next pull looks for the task before it is sent again.
  const task = await amend(run, id, (current) =>
    current.deleted
      ? current
      : { ...current, unconfirmed: { ...contentOf(current), at: run.clock().now } },
  );
  if (!task || task.deleted) return;
  try {
    await settleWith(run, task, await run.service.createTask(listId, contentOf(task)));
  } catch (error) {
    if (failedWith(error, 'rejected')) {
      await amend(run, id, (current) =>
        current.deleted ? removedAtSource(current) : { ...current, unconfirmed: null },
      );
    }
    throw error;
  }
}

async function pushChange(run: TaskRun, task: StoredTask, remote: RemoteTask): Promise<void> {
  if (remoteWins(task, remote)) return settleWith(run, task, remote);
  if (task.deleted) {
    await run.service.deleteTask(remote).catch(nullIfNotFound);
    await amend(run, task.id, removedAtSource);
    return;
  }
  const changes = changesToSend(task, remote);
  if (Object.keys(changes).length === 0) return settleWith(run, task, remote);
  const unconfirmed = { ...contentOf(remote), ...changes, at: run.clock().now };
  // Only what is going out stays marked, so that a tick which was held back is not sent later.
  const heldBack = task.changedFields.filter((field) => !(field in changes));
  await amend(run, task.id, (current) => ({
    ...current,
    unconfirmed,
    remoteUpdatedAt: remote.updatedAt,
    changedFields: current.changedFields.filter(
      (field) => !heldBack.includes(field) || current[field] !== task[field],
    ),
  }));
  await settleWith(run, task, await run.service.updateTask(remote, changes));
}

async function pushTask(run: TaskRun, task: StoredTask, listId: string): Promise<void> {
  if (task.externalId === null) {
    if (task.unconfirmed === null) await pushCreate(run, task.id, listId);
    return;
  }
  const remote = await run.service.getTask(listId, task.externalId);
  if (remote) await pushChange(run, task, remote);
}

/**
 * Sends these tasks' pending changes. One that the source cannot find stays pending: it may have
 * been deleted, moved or given a new id, and only a pull can tell which.
 */
export async function pushTasks(run: TaskRun, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  const lists = await run.read(readLists);
  for (const [index, id] of ids.entries()) {
    run.showProgress(`Sending change ${index + 1} of ${ids.length}`);
    const [task] = await run.read((reader) => readStoredTasks(reader, [id]));
    const listId = lists.find((list) => list.id === task?.listId)?.externalId;
    if (!task || !listId || task.pendingSync === 'none') continue;
    try {
      await pushTask(run, task, listId).catch(nullIfNotFound);
    } catch (error) {
      if (!failedWith(error, 'rejected')) throw error;
      run.report(`“${displayTitle(task)}” was not sent. ${error.message}`);
    }
  }
}
