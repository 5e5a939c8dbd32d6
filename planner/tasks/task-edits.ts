import { Refusal, TASK_REMOVED } from '../refusal';
import {
  differingFields,
  editedFields,
  type FieldName,
  fieldsOf,
  INITIAL_VALUES,
  SYNCED_FIELDS,
  type SyncedField,
  type TaskContent,
  type TaskEdits,
  type TaskValues,
} from './fields';
import { LOCAL_LIST_ID, type RemoteSource, type Source, type TaskList } from './task';

/** Where a kept copy came from. Every id is the source's own. */
export type Origin = {
  source: RemoteSource;
  accountId: string | null;
  listId: string;
  /** Kept for an unsent task, since Apple's lists have other ids on another device. */
  listName?: string;
  /** Null for a task that had not reached its source yet. */
  externalId: string | null;
  createdAt: number | null;
  /** What the source held when the two last agreed, as far as that is known. */
  agreed: Partial<TaskContent>;
  /** When the source had last touched it by then. For an unsent task, the earliest it can have. */
  updatedAt: number | null;
  /**
   * A backup's unsent task, which the device that saved it may have sent since, under one of
   * `titles`. `namesakes` are the source's other tasks with such a title.
   */
  maybeSent?: { titles: string[]; namesakes: string[] };
  /** The source no longer has the original. The user is asked once whether the copy stays. */
  orphan?: 'undecided' | 'kept';
};

/** A task as it is stored, with what sync has to remember about it. */
export type StoredTask = TaskValues & {
  id: string;
  doneAt: number | null;
  source: Source;
  externalId: string | null;
  listId: string;
  remoteCreatedAt: number | null;
  remoteUpdatedAt: number | null;
  localUpdatedAt: number;
  pendingSync: 'none' | 'create' | 'update' | 'delete';
  changedFields: SyncedField[];
  /** What the source last held in each changed field. Format 1 did not keep that. */
  agreed: Partial<TaskContent>;
  editedAt: Partial<Record<SyncedField, number>>;
  /** What the source holds if the last push arrived. Set until a reply settles that. */
  unconfirmed: (TaskContent & { at: number }) | null;
  /** A deletion went out and may have arrived, whether or not it has been undone here since. */
  deletionSent: boolean;
  origin: Origin | null;
  parentExternalId: string | null;
  deleted: boolean;
};

export type TargetList = Pick<TaskList, 'id' | 'source'>;

export const LOCAL_LIST: TargetList = { id: LOCAL_LIST_ID, source: 'local' };

type Placement = Omit<StoredTask, FieldName | 'id' | 'doneAt' | 'localUpdatedAt' | 'deleted'>;

/** The state of a task that has just entered a list, and that no source has seen. */
export function placedIn(list: TargetList): Placement {
  return {
    source: list.source,
    listId: list.id,
    externalId: null,
    remoteCreatedAt: null,
    remoteUpdatedAt: null,
    pendingSync: list.source === 'local' ? 'none' : 'create',
    changedFields: [],
    agreed: {},
    editedAt: {},
    unconfirmed: null,
    deletionSent: false,
    origin: null,
    parentExternalId: null,
  };
}

export function newTask(
  id: string,
  content: Partial<TaskValues> & { title: string },
  list: TargetList,
  now: number,
): StoredTask {
  return {
    id,
    ...INITIAL_VALUES,
    ...content,
    doneAt: content.done ? now : null,
    localUpdatedAt: now,
    deleted: false,
    ...placedIn(list),
  };
}

/** The task as it was when both sides last agreed, as far as that is known. */
export function agreedCopy(task: StoredTask): Partial<TaskContent> {
  const unchanged = SYNCED_FIELDS.filter((field) => !task.changedFields.includes(field));
  return { ...fieldsOf(task, unchanged), ...task.agreed };
}

/** When each of these fields was last edited here. Format 1 kept one time for them all. */
export function editTimes(
  task: StoredTask,
  fields: readonly SyncedField[],
): StoredTask['editedAt'] {
  return Object.fromEntries(
    fields.map((field) => [field, task.editedAt[field] ?? task.localUpdatedAt]),
  );
}

export function editTask(task: StoredTask, changes: TaskEdits, now: number): StoredTask {
  if (task.deleted) throw new Refusal(TASK_REMOVED);
  const edited = { ...task, ...changes };
  const fields = differingFields(task, edited);
  // What stays on this device must not make the task look newer to a sync.
  if (fields.length === 0) return editedFields(task, edited).length === 0 ? task : edited;
  const firstChanged = fields.filter((field) => !task.changedFields.includes(field));
  return {
    ...edited,
    localUpdatedAt: now,
    editedAt: { ...task.editedAt, ...Object.fromEntries(fields.map((field) => [field, now])) },
    ...(fields.includes('done') && { doneAt: edited.done ? now : null }),
    ...(task.externalId !== null && {
      pendingSync: 'update',
      changedFields: [...task.changedFields, ...firstChanged],
      agreed: { ...task.agreed, ...fieldsOf(task, firstChanged) },
    }),
  };
}

export function moveTask(task: StoredTask, list: TargetList): StoredTask {
  if (list.id === task.listId) return task;
  if (task.source !== 'local') throw new Refusal('A synced task stays in its list.');
  // A kept copy can still rejoin its original from another local list.
  if (list.source === 'local') return { ...task, listId: list.id };
  return { ...task, ...placedIn(list), repeat: null };
}

export function deleteTask(task: StoredTask, now: number): StoredTask {
  if (task.deleted) return task;
  const mayExistRemotely = task.externalId !== null || task.unconfirmed !== null;
  return {
    ...task,
    deleted: true,
    localUpdatedAt: now,
    pendingSync: mayExistRemotely ? 'delete' : 'none',
  };
}

/** The task as one that its list has yet to receive. */
export function sentAfresh(task: StoredTask): StoredTask {
  return { ...task, ...placedIn({ id: task.listId, source: task.source }) };
}

/** Undoes a deletion. If the source has already been told, the task goes there again as new. */
export function restoreTask(task: StoredTask, before: StoredTask, now: number): StoredTask {
  if (!task.deleted) return task;
  if (task.pendingSync === 'delete') {
    const unsettled = task.deletionSent || task.changedFields.length > 0;
    const pendingSync = task.externalId === null ? 'create' : unsettled ? 'update' : 'none';
    return { ...task, deleted: false, pendingSync };
  }
  if (before.source === 'local') return before;
  return sentAfresh({ ...before, listId: task.listId, source: task.source, localUpdatedAt: now });
}
