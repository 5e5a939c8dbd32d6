import { type RemoteSource, TASK_FIELDS, type TaskContent } from './task';
import { agreedCopy, editTimes, LOCAL_LIST, placedIn, type StoredTask } from './task-edits';

/** Where a kept copy came from. Every id is the source's own. */
export type Origin = {
  source: RemoteSource;
  accountId: string | null;
  listId: string;
  /** Null for a task that had not reached its source yet. */
  externalId: string | null;
  createdAt: number | null;
  /** What the source held when the two last agreed, as far as that is known. */
  agreed: Partial<TaskContent>;
};

/** The origin that a linked task has once it is a kept copy. */
export function originOf(
  task: StoredTask,
  link: Pick<Origin, 'source' | 'accountId' | 'listId'>,
): Origin {
  return {
    ...link,
    externalId: task.externalId,
    createdAt: task.remoteCreatedAt,
    agreed: agreedCopy(task),
  };
}

/** A linked task as a local one that remembers enough to rejoin its original. */
export function keptCopy(task: StoredTask, link: Parameters<typeof originOf>[1]): StoredTask {
  const unsent = task.externalId === null;
  const edited = unsent ? TASK_FIELDS : task.changedFields;
  return {
    ...task,
    ...placedIn(LOCAL_LIST),
    editedAt: editTimes(task, edited),
    unconfirmed: task.unconfirmed,
    // Nothing was ever agreed about a task that is still to be sent.
    origin: { ...originOf(task, link), ...(unsent && { agreed: {} }) },
  };
}
