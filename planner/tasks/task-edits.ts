import { Refusal, TASK_REMOVED } from '../refusal';
import type { Origin } from './origin';
import {
  differingFields,
  LOCAL_LIST_ID,
  type Source,
  type TaskContent,
  type TaskField,
  type TaskList,
} from './task';

/** A task as it is stored, with what sync has to remember about it. */
export type StoredTask = TaskContent & {
  id: string;
  doneAt: number | null;
  source: Source;
  externalId: string | null;
  listId: string;
  remoteCreatedAt: number | null;
  remoteUpdatedAt: number | null;
  localUpdatedAt: number;
  pendingSync: 'none' | 'create' | 'update' | 'delete';
  changedFields: TaskField[];
  /** What the source holds if the last push arrived. Set until a reply settles that. */
  unconfirmed: (TaskContent & { at: number }) | null;
  origin: Origin | null;
  parentExternalId: string | null;
  deleted: boolean;
};

export type TargetList = Pick<TaskList, 'id' | 'source'>;

export const LOCAL_LIST: TargetList = { id: LOCAL_LIST_ID, source: 'local' };

type Placement = Omit<
  StoredTask,
  keyof TaskContent | 'id' | 'doneAt' | 'localUpdatedAt' | 'deleted'
>;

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
    unconfirmed: null,
    origin: null,
    parentExternalId: null,
  };
}

export function newTask(
  id: string,
  content: Partial<TaskContent> & { title: string },
  list: TargetList,
  now: number,
): StoredTask {
  return {
    id,
    notes: null,
    due: null,
    done: false,
    ...content,
    doneAt: content.done ? now : null,
    localUpdatedAt: now,
    deleted: false,
    ...placedIn(list),
  };
}

export function editTask(task: StoredTask, changes: Partial<TaskContent>, now: number): StoredTask {
  if (task.deleted) throw new Refusal(TASK_REMOVED);
  const edited = { ...task, ...changes };
  const fields = differingFields(task, edited);
  if (fields.length === 0) return task;
  return {
    ...edited,
    localUpdatedAt: now,
    ...(fields.includes('done') && { doneAt: edited.done ? now : null }),
    ...(task.externalId !== null && {
      pendingSync: 'update',
      changedFields: [...new Set([...task.changedFields, ...fields])],
    }),
  };
}

export function moveTask(task: StoredTask, list: TargetList): StoredTask {
  if (list.id === task.listId) return task;
  if (task.source !== 'local') throw new Refusal('A synced task stays in its list.');
  return { ...task, ...placedIn(list) };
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

/** Undoes a deletion. If the source has already been told, the task goes there again as new. */
export function restoreTask(task: StoredTask, before: StoredTask, now: number): StoredTask {
  if (!task.deleted) return task;
  const untold = task.pendingSync === 'delete' && task.externalId === before.externalId;
  if (untold || before.source === 'local') return before;
  return { ...before, ...placedIn({ id: task.listId, source: task.source }), localUpdatedAt: now };
}
