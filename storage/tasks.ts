import { randomUUID } from 'expo-crypto';

import { plannerDay, type DayMoment } from '@/planner/day/day';
import { Refusal, TASK_REMOVED } from '@/planner/refusal';
import type { RemoteSource, Task } from '@/planner/tasks/task';
import { LOCAL_LIST, newTask, type StoredTask } from '@/planner/tasks/task-edits';

import type { Reader, Writer } from './database';
import { followTasks } from './day-record';
import { columns, EACH, flag } from './sql';

/** A `Task` from `tasks t` joined to `task_lists l`. */
export const TASK = `json_object(${columns('t', 'id title notes due doneAt source listId position')},
  'listName', l.name,
  'parent', json((SELECT json_object(${columns('p', 'id title')}) FROM tasks p
    WHERE p.source = t.source AND p.externalId = t.parentExternalId AND NOT p.deleted)),
  ${flag('done', 't.done')}, ${flag('deleted', 't.deleted')}, ${flag('hidden', 'NOT l.enabled')})`;

const TASKS = `SELECT ${TASK} AS item FROM tasks t JOIN task_lists l ON l.id = t.listId`;

const PLAIN_COLUMNS =
  'id title notes due doneAt source externalId listId remoteCreatedAt remoteUpdatedAt ' +
  'localUpdatedAt pendingSync parentExternalId';
const STORED_COLUMNS = [
  ...PLAIN_COLUMNS.split(' '),
  'done',
  'deleted',
  'changedFields',
  'unconfirmed',
  'origin',
];

const STORED_TASKS = `SELECT json_object(${columns('t', PLAIN_COLUMNS)},
  ${flag('done', 'done')}, ${flag('deleted', 'deleted')},
  'changedFields', json(changedFields), 'unconfirmed', json(unconfirmed), 'origin', json(origin)) AS item FROM tasks t`;

/** Every open task, or every done one, of the lists that are switched on. Newest first. */
export function readListedTasks(reader: Reader, done: boolean): Promise<Task[]> {
  return reader.items(
    `${TASKS} WHERE l.enabled AND NOT t.deleted AND t.done = ? ORDER BY t.position DESC`,
    [done],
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

export function readTasksOfSource(reader: Reader, source: RemoteSource): Promise<StoredTask[]> {
  return reader.items(`${STORED_TASKS} WHERE source = ?`, [source]);
}

export function readPendingIds(reader: Reader, source: RemoteSource): Promise<string[]> {
  return reader.items(
    `SELECT json_quote(id) AS item FROM tasks
     WHERE source = ? AND pendingSync <> 'none' ORDER BY localUpdatedAt, position`,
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

export async function addLocalTasks(
  writer: Writer,
  titles: readonly string[],
  now: number,
): Promise<Task[]> {
  if (titles.length === 0) return [];
  const tasks = titles.map((title) => newTask(randomUUID(), { title }, LOCAL_LIST, now));
  await saveTasks(writer, tasks);
  return readTasks(
    writer,
    tasks.map(({ id }) => id),
  );
}

/** Applies one of the user's edits to these tasks as they are stored now. Returns them as they were. */
export async function changeTasks(
  writer: Writer,
  ids: readonly string[],
  moment: DayMoment,
  change: (task: StoredTask) => StoredTask,
): Promise<StoredTask[]> {
  const before = await readStoredTasks(writer, ids);
  const after = before.map(change).filter((task, index) => task !== before[index]);
  await saveTasks(writer, after);
  await followTasks(writer, plannerDay(moment));
  return before;
}

export async function changeTask(
  writer: Writer,
  id: string,
  moment: DayMoment,
  change: (task: StoredTask) => StoredTask,
): Promise<StoredTask> {
  const [before] = await changeTasks(writer, [id], moment, change);
  if (!before) throw new Refusal(TASK_REMOVED);
  return before;
}
