import { SYNCED_FIELDS } from './fields';
import type { TaskList } from './task';
import {
  agreedCopy,
  editTimes,
  LOCAL_LIST,
  type Origin,
  placedIn,
  type StoredTask,
} from './task-edits';

/** A linked task as a local one that remembers enough to rejoin its original. */
export function keptCopy(
  task: StoredTask,
  account: Pick<Origin, 'source' | 'accountId'>,
  list: TaskList | undefined,
): StoredTask {
  const unsent = task.externalId === null;
  return {
    ...task,
    ...placedIn(LOCAL_LIST),
    editedAt: editTimes(task, unsent ? SYNCED_FIELDS : task.changedFields),
    unconfirmed: task.unconfirmed,
    origin: {
      ...account,
      listId: list?.externalId ?? '',
      ...(unsent && { listName: list?.name }),
      externalId: task.externalId,
      createdAt: task.remoteCreatedAt,
      agreed: unsent ? {} : agreedCopy(task),
      updatedAt: unsent ? (task.unconfirmed?.at ?? task.localUpdatedAt) : task.remoteUpdatedAt,
    },
  };
}
