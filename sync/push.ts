import type { Problem } from '@/planner/sources/problem';
import {
  contentOf,
  fieldsOf,
  SYNCED_FIELDS,
  type SyncedField,
  type TaskContent,
} from '@/planner/tasks/fields';
import type { StoredTask } from '@/planner/tasks/task-edits';
import { readSyncedLists } from '@/storage/sync-state';
import { readStoredSubtasks, readStoredTasks } from '@/storage/tasks';

import {
  acknowledge,
  merge,
  type Merged,
  type RemoteTask,
  removedAtSource,
} from './merge/conflict';
import { blameItem, saveRemoteChanges, type TaskRun } from './run';
import { failedWith, nullIfNotFound, problemOf, type TaskListing } from './source';

/** A run, with what it asks its source at most once however many tasks it sends. */
type Push = TaskRun & {
  reach(): Promise<unknown>;
  listing(task: StoredTask, listId: string): Promise<TaskListing>;
};

/** Changes the task as it is stored now, since the user may have edited it during a request. */
function amend(
  run: TaskRun,
  id: string,
  change: (current: StoredTask) => Merged,
  remote?: RemoteTask,
): Promise<StoredTask | undefined> {
  return run.write(async (writer) => {
    const [before] = await readStoredTasks(writer, [id]);
    if (!before) return undefined;
    const merged = change(before);
    await saveRemoteChanges(writer, [{ ...merged, before, remote }], run.clock());
    return merged.after;
  });
}

/** Noted before a write goes out, so that the next sync can tell whether it arrived. */
function expecting(run: TaskRun, task: StoredTask, content: TaskContent): StoredTask {
  return { ...task, unconfirmed: { ...contentOf(content), at: run.clock().now } };
}

async function pushCreate(push: Push, id: string, listId: string): Promise<void> {
  // A create that fails leaves doubt about whether it arrived, so none is tried while offline.
  await push.reach();
  const task = await amend(push, id, (current) => ({
    after: current.pendingSync === 'create' ? expecting(push, current, current) : current,
  }));
  if (task?.pendingSync !== 'create') return;
  const sent = contentOf(task);
  const created = await push.service.createTask(listId, sent).catch(async (error: unknown) => {
    const refused = failedWith(error, 'rejected', 'not-found', 'denied', 'no-permission');
    if (refused || problemOf(error).code === 'rate-limited') {
      await amend(push, id, (current) =>
        current.deleted ? removedAtSource(current) : { after: { ...current, unconfirmed: null } },
      );
    }
    throw error;
  });
  await amend(push, id, (current) => acknowledge(current, sent, created), created);
}

async function pushDelete(push: Push, task: StoredTask, remote: RemoteTask): Promise<void> {
  // The source would delete the subtasks too, and some may be new to us or wanted after all.
  if (push.service.nests) {
    const known = await push.read((reader) => readStoredSubtasks(reader, task));
    if (known.some(({ pendingSync }) => pendingSync === 'delete')) return;
    const { items } = await push.listing(task, remote.listId);
    const unknown = items.filter(
      ({ id, parentId, deleted }) =>
        parentId === remote.id && !deleted && !known.some(({ externalId }) => externalId === id),
    );
    if ([...known, ...unknown].some(({ deleted }) => !deleted)) {
      const stays = (current: StoredTask): Merged =>
        merge({ ...current, pendingSync: 'update' }, remote);
      await amend(push, task.id, stays, remote);
      return push.report({ code: 'has-subtasks', item: { kind: 'task', name: task.title } });
    }
  }
  const marked = await amend(push, task.id, (current) => ({
    after: { ...current, deletionSent: current.deleted },
  }));
  if (!marked?.deleted) return;
  await push.service.deleteTask(remote).catch(nullIfNotFound);
  await amend(push, task.id, removedAtSource);
}

/** Reads the source's copy, merges it in, and sends what is left of these fields. */
async function pushChange(
  push: Push,
  { id, externalId }: StoredTask,
  listId: string,
  fields: readonly SyncedField[],
): Promise<void> {
  const remote = externalId === null ? null : await push.service.getTask(listId, externalId);
  if (!remote) return;
  let sent: Partial<TaskContent> | undefined;
  const mergeAndExpect = (current: StoredTask): Merged => {
    const { after, lost } = merge(current, remote);
    const toSend = after.changedFields.filter((field) => fields.includes(field));
    if (after.deleted || toSend.length === 0) return { after, lost };
    sent = fieldsOf(after, toSend);
    return { after: expecting(push, after, { ...remote, ...sent }), lost };
  };
  const task = await amend(push, id, mergeAndExpect, remote);
  if (task?.deleted) return pushDelete(push, task, remote);
  const changes = sent;
  if (!changes) return;
  const updated = await push.service.updateTask(remote, changes);
  await amend(push, id, (current) => acknowledge(current, changes, updated), updated);
}

async function pushTask(push: Push, task: StoredTask, listId: string): Promise<void> {
  if (task.externalId === null) {
    if (task.unconfirmed === null) await pushCreate(push, task.id, listId);
    return;
  }
  try {
    await pushChange(push, task, listId, SYNCED_FIELDS);
  } catch (error) {
    if (!failedWith(error, 'rejected') || task.deleted || task.changedFields.length < 2)
      throw error;
    // A field that the source refuses must not hold back the others.
    for (const field of task.changedFields) {
      await pushChange(push, task, listId, [field]).catch((again: unknown) => {
        if (!failedWith(again, 'rejected')) throw again;
      });
    }
    throw error;
  }
}

/**
 * Sends these tasks' pending changes, and returns why any failed, by id. One that the source cannot
 * find stays pending: it may have been deleted, moved or given a new id, and only a pull can tell.
 */
export async function pushTasks(
  run: TaskRun,
  ids: readonly string[],
): Promise<Map<string, Problem>> {
  const failed = new Map<string, Problem>();
  if (ids.length === 0) return failed;
  const lists = await run.read((reader) => readSyncedLists(reader, run.source));
  const probe = (): Promise<unknown> => run.service.listTaskLists();
  const listings = new Map<string, Promise<TaskListing>>();
  let reached: Promise<unknown> | undefined;
  const push: Push = {
    ...run,
    reach: () => (reached ??= probe()),
    listing(task, listId) {
      const since = lists.find(({ id }) => id === task.listId)?.readUntil ?? undefined;
      const listing =
        listings.get(listId) ?? run.service.listTasks(listId, since).then(({ parse }) => parse());
      listings.set(listId, listing);
      return listing;
    },
  };

  for (const [index, id] of ids.entries()) {
    run.showProgress(`Sending change ${index + 1} of ${ids.length}`);
    const [task] = await run.read((reader) => readStoredTasks(reader, [id]));
    const listId = lists.find((list) => list.id === task?.listId)?.externalId;
    if (!task || !listId || task.pendingSync === 'none') continue;
    try {
      await pushTask(push, task, listId).catch(nullIfNotFound);
    } catch (error) {
      failed.set(id, await blameItem(run, { kind: 'task', name: task.title }, error, probe));
    }
  }
  return failed;
}
