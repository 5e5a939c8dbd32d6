import { SYNCED_FIELDS } from './fields';
import {
  agreedCopy,
  editTimes,
  LOCAL_LIST,
  type Origin,
  placedIn,
  type StoredTask,
} from './task-edits';

/** The origin that a linked task has once it is a kept copy. */
function originOf(task: StoredTask, link: Pick<Origin, 'source' | 'accountId' | 'listId'>): Origin {
  return {
    ...link,
    externalId: task.externalId,
    createdAt: task.remoteCreatedAt,
    agreed: agreedCopy(task),
    updatedAt: task.remoteUpdatedAt,
  };
}

/** A linked task as a local one that remembers enough to rejoin its original. */
export function keptCopy(task: StoredTask, link: Parameters<typeof originOf>[1]): StoredTask {
  const unsent = task.externalId === null;
  const edited = unsent ? SYNCED_FIELDS : task.changedFields;
  return {
    ...task,
    ...placedIn(LOCAL_LIST),
    editedAt: editTimes(task, edited),
    unconfirmed: task.unconfirmed,
    // Nothing was ever agreed about a task that is still to be sent.
    origin: {
      ...originOf(task, link),
      ...(unsent && { agreed: {}, updatedAt: task.unconfirmed?.at ?? task.localUpdatedAt }),
    },
  };
}
