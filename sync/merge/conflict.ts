// How one task is merged with its source's copy: field by field, against what both last agreed on.
import type { LostText } from '@/planner/sources/lost-text';
import {
  contentOf,
  fieldsOf,
  SYNCED_FIELDS,
  type SyncedField,
  type TaskContent,
} from '@/planner/tasks/fields';
import { agreedCopy, editTimes, sentAfresh, type StoredTask } from '@/planner/tasks/task-edits';

import { alreadyCompleted } from './repeats';

/** A task as its source reports it. Every id is the source's own. */
export type RemoteTask = TaskContent & {
  id: string;
  listId: string;
  doneAt: number | null;
  createdAt: number | null;
  updatedAt: number;
  repeats: boolean;
  deleted: boolean;
  parentId?: string;
  /** Sorts as text among its siblings. */
  position?: string;
};

/** The task to store, and the edit made here that it no longer has. */
export type Merged = { after: StoredTask; lost?: Pick<LostText, 'cause' | 'fields'> };

/** `remote` is the source's copy, where the change came from one. */
export type TaskChange = Merged & { before: StoredTask | null; remote?: RemoteTask };

const SETTLED = {
  pendingSync: 'none',
  changedFields: [],
  agreed: {},
  editedAt: {},
  unconfirmed: null,
  deletionSent: false,
} satisfies Partial<StoredTask>;

/** The task as the source has it, with nothing left to send. */
export function adopt(task: StoredTask, remote: RemoteTask): StoredTask {
  return {
    ...task,
    ...contentOf(remote),
    ...SETTLED,
    doneAt: remote.done ? (task.doneAt ?? remote.doneAt ?? remote.updatedAt) : null,
    externalId: remote.id,
    parentExternalId: remote.parentId ?? null,
    remoteCreatedAt: remote.createdAt,
    remoteUpdatedAt: remote.updatedAt,
    deleted: false,
  };
}

/** An edit that was taken back before it went out is no edit. */
function editedHere(task: StoredTask): SyncedField[] {
  return task.changedFields.filter(
    (field) => task.unconfirmed !== null || task[field] !== task.agreed[field],
  );
}

/** By someone else: our own push changes the source too. */
function changedThere(task: StoredTask, remote: RemoteTask, field: SyncedField): boolean {
  if (remote[field] === task.unconfirmed?.[field]) return false;
  const agreed = agreedCopy(task)[field];
  if (agreed !== undefined) return remote[field] !== agreed;
  // With no agreed value only the time can tell. But a tick has just one other state, and a date
  // that is set where the source has none replaces nothing.
  if (field === 'done' || (field === 'due' && remote.due === null)) return false;
  return remote.updatedAt !== task.remoteUpdatedAt;
}

/** What the user may want back: typed words, and a date that lost on a guess. */
function loss(task: StoredTask, fields: SyncedField[], cause: LostText['cause']): Merged['lost'] {
  const wanted = fields.filter((field) =>
    field === 'due'
      ? cause === 'changed' && !('due' in task.agreed)
      : field !== 'done' && Boolean(task[field]),
  );
  return wanted.length > 0 ? { cause, fields: wanted } : undefined;
}

/** A task that was changed at its source after it was deleted here is still wanted. */
function outlivesDeletion(task: StoredTask, remote: RemoteTask): boolean {
  const changed =
    SYNCED_FIELDS.some((field) => changedThere(task, remote, field)) ||
    task.parentExternalId !== (remote.parentId ?? null);
  return changed && remote.updatedAt >= task.localUpdatedAt;
}

/**
 * Takes in the source's changes, and leaves pending what is still to be sent. Only where both
 * sides changed the same field do the times count: the newer wins, and a tie goes to the source.
 */
export function merge(task: StoredTask, remote: RemoteTask): Merged {
  const differing = editedHere(task).filter(
    (field) =>
      task[field] !== remote[field] && !(field === 'done' && alreadyCompleted(task, remote)),
  );
  const editedAt = editTimes(task, differing);
  const outdated = differing.filter(
    (field) => changedThere(task, remote, field) && remote.updatedAt >= (editedAt[field] ?? 0),
  );
  const ours = differing.filter((field) => !outdated.includes(field));
  const deleted = task.pendingSync === 'delete' && !outlivesDeletion(task, remote);
  return {
    after: {
      ...adopt(task, remote),
      ...fieldsOf(task, ours),
      ...(ours.includes('done') && { doneAt: task.doneAt }),
      deleted,
      pendingSync: deleted ? 'delete' : ours.length > 0 ? 'update' : 'none',
      changedFields: ours,
      agreed: fieldsOf(remote, ours),
      editedAt: editTimes(task, ours),
    },
    lost: deleted ? undefined : loss(task, outdated, 'changed'),
  };
}

/** The source has taken `sent`, and now holds `remote`. What was edited meanwhile stays pending. */
export function acknowledge(
  task: StoredTask,
  sent: Partial<TaskContent>,
  remote: RemoteTask,
): Merged {
  const changedFields = SYNCED_FIELDS.filter((field) =>
    field in sent ? task[field] !== sent[field] : task.changedFields.includes(field),
  );
  const sentFields = SYNCED_FIELDS.filter((field) => field in sent);
  const agreed = { ...task.agreed, ...fieldsOf(remote, sentFields) };
  return merge({ ...task, changedFields, agreed }, remote);
}

/** The source no longer has the task. If that is our own deletion, since undone, it goes back. */
export function removedAtSource(task: StoredTask): Merged {
  if (task.deletionSent && !task.deleted) return { after: sentAfresh(task) };
  return {
    after: { ...task, ...SETTLED, deleted: true },
    lost: task.deleted ? undefined : loss(task, editedHere(task), 'deleted'),
  };
}
