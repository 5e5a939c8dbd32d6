import { contentOf, differingFields, fieldsOf, type TaskContent } from '@/planner/tasks/task';
import type { StoredTask } from '@/planner/tasks/task-edits';

/** A task as its source reports it. Both ids are the source's own. */
export type RemoteTask = TaskContent & {
  id: string;
  listId: string;
  doneAt: number | null;
  createdAt: number | null;
  updatedAt: number;
  repeats: boolean;
  deleted: boolean;
};

const SETTLED: Pick<StoredTask, 'pendingSync' | 'changedFields' | 'unconfirmed'> = {
  pendingSync: 'none',
  changedFields: [],
  unconfirmed: null,
};

export function sameContent(a: TaskContent, b: TaskContent): boolean {
  return differingFields(a, b).length === 0;
}

/** The task as the source has it, with nothing left to send. */
export function adopt(task: StoredTask, remote: RemoteTask): StoredTask {
  return {
    ...task,
    ...contentOf(remote),
    ...SETTLED,
    doneAt: remote.done ? (task.doneAt ?? remote.doneAt ?? remote.updatedAt) : null,
    externalId: remote.id,
    remoteCreatedAt: remote.createdAt,
    remoteUpdatedAt: remote.updatedAt,
    deleted: false,
  };
}

export function removedAtSource(task: StoredTask): StoredTask {
  return { ...task, ...SETTLED, deleted: true };
}

/**
 * The newer side wins, and a tie goes to the source. The times only count if someone else changed
 * the remote task: our own push renews its time, and the device's clock may be behind.
 */
export function remoteWins(task: StoredTask, remote: RemoteTask): boolean {
  const seen = remote.updatedAt === task.remoteUpdatedAt;
  const ownPush = task.unconfirmed !== null && sameContent(task.unconfirmed, remote);
  return !seen && !ownPush && remote.updatedAt >= task.localUpdatedAt;
}

function isDueLater(remote: TaskContent, than: TaskContent): boolean {
  return remote.due !== null && than.due !== null && remote.due > than.due;
}

/** Google does not say which tasks repeat, but one that reopens with a later date does. */
export function reopenedAsRepeat(task: TaskContent, remote: RemoteTask): boolean {
  return task.done && !remote.done && (remote.repeats || isDueLater(remote, task));
}

/** A repeating task has moved on to its next date, so ticking it again would skip that one. */
function alreadyCompleted(task: StoredTask, remote: RemoteTask): boolean {
  if (remote.updatedAt === task.remoteUpdatedAt || !task.done || remote.done) return false;
  if (task.unconfirmed?.done) return isDueLater(remote, task.unconfirmed);
  return remote.repeats && !task.changedFields.includes('due') && isDueLater(remote, task);
}

export function changesToSend(task: StoredTask, remote: RemoteTask): Partial<TaskContent> {
  const fields = differingFields(task, remote).filter(
    (field) =>
      task.changedFields.includes(field) && !(field === 'done' && alreadyCompleted(task, remote)),
  );
  return fieldsOf(task, fields);
}

/** The task once the source has answered for `pushed`. What was edited meanwhile stays pending. */
export function settle(current: StoredTask, pushed: StoredTask, remote: RemoteTask): StoredTask {
  const adopted = adopt(current, remote);
  if (current.deleted && !pushed.deleted) {
    return { ...adopted, deleted: true, pendingSync: 'delete' };
  }
  const editedMeanwhile = differingFields(current, pushed).filter(
    (field) => current[field] !== remote[field],
  );
  if (editedMeanwhile.length === 0) return adopted;
  return {
    ...adopted,
    ...fieldsOf(current, editedMeanwhile),
    ...(editedMeanwhile.includes('done') && { doneAt: current.doneAt }),
    pendingSync: 'update',
    changedFields: editedMeanwhile,
  };
}
