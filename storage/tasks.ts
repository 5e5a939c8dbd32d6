import { type DayMoment, plannerDay } from '@/planner/day/day';
import { Refusal, TASK_REMOVED } from '@/planner/refusal';
import { FIELD_NAMES, TASK_FIELDS } from '@/planner/tasks/fields';
import type { RemoteSource, Task } from '@/planner/tasks/task';
import type { StoredTask } from '@/planner/tasks/task-edits';

import type { Reader, Writer } from './database';
import { followTasks } from './day-record';
import { columns, EACH, flag } from './sql';

type Columns = Record<string, 'plain' | 'flag' | 'json'>;

const SHOWN_COLUMNS: Columns = {
  ...Object.fromEntries(FIELD_NAMES.map((name) => [name, TASK_FIELDS[name].column])),
  id: 'plain',
  doneAt: 'plain',
  source: 'plain',
  listId: 'plain',
  deleted: 'flag',
};

const SYNC_COLUMNS: Columns = {
  externalId: 'plain',
  remoteCreatedAt: 'plain',
  remoteUpdatedAt: 'plain',
  localUpdatedAt: 'plain',
  pendingSync: 'plain',
  parentExternalId: 'plain',
  deletionSent: 'flag',
  changedFields: 'json',
  agreed: 'json',
  editedAt: 'json',
  unconfirmed: 'json',
  origin: 'json',
};

/** Arguments for json_object that read these columns of `tasks t`. */
function properties(kinds: Columns): string {
  const read = {
    plain: (name: string) => columns('t', name),
    flag: (name: string) => flag(name, `t.${name}`),
    json: (name: string) => `'${name}', json(t.${name})`,
  };
  return Object.entries(kinds)
    .map(([name, kind]) => read[kind](name))
    .join();
}

/** A `Task` from `tasks t` joined to `task_lists l`. */
export const TASK = `json_object(${properties(SHOWN_COLUMNS)}, 'position', t.position,
  'listName', l.name,
  'parent', json((SELECT json_object(${columns('p', 'id title')}) FROM tasks p
    WHERE p.source = t.source AND p.externalId = t.parentExternalId AND NOT p.deleted)),
  ${flag('hidden', 'NOT l.enabled')})`;

const TASKS = `SELECT ${TASK} AS item FROM tasks t JOIN task_lists l ON l.id = t.listId`;

const STORED_COLUMNS = Object.keys({ ...SHOWN_COLUMNS, ...SYNC_COLUMNS });
const STORED_TASKS = `SELECT json_object(${properties(SHOWN_COLUMNS)}, ${properties(SYNC_COLUMNS)})
  AS item FROM tasks t`;

/** The open tasks together with those done from `since` on, top first. */
export function readCurrentTasks(reader: Reader, since: number): Promise<Task[]> {
  return reader.items(
    `${TASKS} WHERE l.enabled AND NOT t.deleted AND (NOT t.done OR t.doneAt >= ?)
     ORDER BY t.position DESC`,
    [since],
  );
}

/** For each title, the task that was finished last. The latest come first, and -1 is no limit. */
export function readFinishedTasks(reader: Reader, limit: number): Promise<Task[]> {
  return reader.items(
    `${TASKS} JOIN (SELECT position, max(doneAt) AS latest FROM tasks WHERE done AND NOT deleted
       GROUP BY title ORDER BY latest DESC LIMIT ?) USING (position)
     WHERE l.enabled ORDER BY latest DESC`,
    [limit],
  );
}

export function readTasks(reader: Reader, ids: readonly string[]): Promise<Task[]> {
  return reader.items(`${TASKS} WHERE t.id IN ${EACH} ORDER BY t.position DESC`, [
    JSON.stringify(ids),
  ]);
}

export function readStoredTasks(reader: Reader, ids: readonly string[]): Promise<StoredTask[]> {
  return reader.items(`${STORED_TASKS} WHERE id IN ${EACH}`, [JSON.stringify(ids)]);
}

export async function readOpenOccurrence(
  reader: Reader,
  seriesId: string,
): Promise<StoredTask | undefined> {
  const [open] = await reader.items<StoredTask>(
    `${STORED_TASKS} WHERE (seriesId = ?1 OR id = ?1)
     AND repeat IS NOT NULL AND NOT done AND NOT deleted`,
    [seriesId],
  );
  return open;
}

export function readTasksOfSource(reader: Reader, source: RemoteSource): Promise<StoredTask[]> {
  return reader.items(`${STORED_TASKS} WHERE source = ?`, [source]);
}

/** Deleted ones too. */
export function readStoredSubtasks(reader: Reader, parent: StoredTask): Promise<StoredTask[]> {
  return reader.items(`${STORED_TASKS} WHERE source = ? AND parentExternalId = ?`, [
    parent.source,
    parent.externalId,
  ]);
}

/** Oldest change first, but subtasks before the rest: a parent's deletion waits for theirs. */
export function readPendingIds(reader: Reader, source: RemoteSource): Promise<string[]> {
  return reader.items(
    `SELECT json_quote(id) AS item FROM tasks
     WHERE source = ? AND pendingSync <> 'none'
     ORDER BY parentExternalId IS NULL, localUpdatedAt, position`,
    [source],
  );
}

/** Inserts or replaces. New tasks go on top of the list, in the order given. */
export async function saveTasks(writer: Writer, tasks: readonly StoredTask[]): Promise<void> {
  if (tasks.length === 0) return;
  const updates = STORED_COLUMNS.filter((name) => name !== 'id');
  await writer.run(
    'tasks',
    `INSERT INTO tasks (${STORED_COLUMNS.join()})
     SELECT ${STORED_COLUMNS.map((name) => `value ->> '${name}'`).join()}
     FROM json_each(?) WHERE true ORDER BY key DESC
     ON CONFLICT (id) DO UPDATE SET ${updates.map((name) => `${name} = excluded.${name}`).join()}`,
    [JSON.stringify(tasks)],
  );
  writer.changedTasks(tasks.map((task) => task.id));
}

/** Puts these tasks in this order, top first, within the places that they hold among all others. */
export async function orderTasks(
  writer: Writer,
  source: RemoteSource,
  externalIds: readonly string[],
): Promise<void> {
  const tasks = await writer.items<{ id: string; position: number }>(
    `SELECT json_object(${columns('t', 'id position')}) AS item
     FROM json_each(?) wanted CROSS JOIN tasks t ON t.source = ? AND t.externalId = wanted.value
     ORDER BY wanted.key`,
    [JSON.stringify(externalIds), source],
  );
  const places = tasks.map(({ position }) => position).sort((a, b) => b - a);
  const moves = tasks.flatMap(({ id, position }, index) =>
    position === places[index] ? [] : [{ id, position: places[index] }],
  );
  if (moves.length === 0) return;
  // By way of negative places, since no two tasks may share one even for a moment.
  await writer.run(
    'tasks',
    `UPDATE tasks SET position = -(move.value ->> 'position')
     FROM json_each(?) move WHERE tasks.id = move.value ->> 'id'`,
    [JSON.stringify(moves)],
  );
  await writer.run('tasks', 'UPDATE tasks SET position = -position WHERE position < 0');
  writer.changedTasks(moves.map(({ id }) => id));
}

export type TaskChange = { before: StoredTask; after: StoredTask };

/** Stores the user's edits, and carries ticks and deletions into the live day's record. */
export async function saveChanges(
  writer: Writer,
  changes: readonly TaskChange[],
  moment: DayMoment,
): Promise<void> {
  const changed = changes.filter(({ before, after }) => before !== after);
  await saveTasks(
    writer,
    changed.map(({ after }) => after),
  );
  const ids = changed
    .filter(({ before, after }) => before.done !== after.done || before.deleted !== after.deleted)
    .map(({ after }) => after.id);
  if (ids.length > 0) await followTasks(writer, plannerDay(moment), ids);
}

/** Applies one of the user's edits to these tasks as they are stored now. */
export async function changeTasks(
  writer: Writer,
  ids: readonly string[],
  moment: DayMoment,
  change: (task: StoredTask) => StoredTask,
): Promise<TaskChange[]> {
  const changes = (await readStoredTasks(writer, ids)).map((before) => ({
    before,
    after: change(before),
  }));
  await saveChanges(writer, changes, moment);
  return changes;
}

export async function changeTask(
  writer: Writer,
  id: string,
  moment: DayMoment,
  change: (task: StoredTask) => StoredTask,
): Promise<TaskChange> {
  const [changed] = await changeTasks(writer, [id], moment, change);
  if (!changed) throw new Refusal(TASK_REMOVED);
  return changed;
}
