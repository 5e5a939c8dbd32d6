import { randomUUID } from 'expo-crypto';

import { type LocalDate, localDate, type Moment } from '@/planner/day/day';
import { Refusal, TASK_REMOVED } from '@/planner/refusal';
import type { RemoteSource, Task } from '@/planner/tasks/task';
import { LOCAL_LIST, newTask, type StoredTask } from '@/planner/tasks/task-edits';

import type { Reader, Writer } from './database';
import { columns, EACH, flag } from './sql';

/** A `Task` from `tasks t` joined to `task_lists l`. */
export const TASK = `json_object(${columns('t', 'id title notes due source listId position')},
  ${flag('done', 't.done')}, ${flag('deleted', 't.deleted')}, ${flag('hidden', 'NOT l.enabled')})`;

const TASKS = `SELECT ${TASK} AS item FROM tasks t JOIN task_lists l ON l.id = t.listId`;

const PLAIN_COLUMNS =
  'id title notes due doneAt source externalId listId remoteCreatedAt remoteUpdatedAt ' +
  'localUpdatedAt pendingSync';
const STORED_COLUMNS = [...PLAIN_COLUMNS.split(' '), 'done', 'deleted', 'changedFields', 'sent'];

const STORED_TASKS = `SELECT json_object(${columns('t', PLAIN_COLUMNS)},
  ${flag('done', 'done')}, ${flag('deleted', 'deleted')},
  'changedFields', json(changedFields), 'sent', json(sent)) AS item FROM tasks t`;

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

/** A task has been done, or open, from the date `since`. */
export type Tick = { id: string; done: boolean; since: LocalDate };

/** Carries ticks into the slots that hold their tasks. Days before `since` stay as they ended. */
export async function recordTicks(
  writer: Writer,
  ticks: readonly Tick[],
  today: LocalDate,
): Promise<void> {
  if (ticks.length === 0) return;
  await writer.run(
    'days',
    `UPDATE focus_snapshots SET doneAtEndOfDay = tick.value ->> 'done'
     FROM json_each(?1) tick
     WHERE taskId = tick.value ->> 'id' AND NOT repeated
       AND date BETWEEN min(tick.value ->> 'since', ?2) AND ?2`,
    [JSON.stringify(ticks), today],
  );
}

/** Applies one of the user's edits to the task as it is stored now. */
export async function changeTask(
  writer: Writer,
  id: string,
  moment: Moment,
  change: (task: StoredTask) => StoredTask,
): Promise<void> {
  const [before] = await readStoredTasks(writer, [id]);
  if (!before) throw new Refusal(TASK_REMOVED);
  const after = change(before);
  if (after === before) return;
  await saveTasks(writer, [after]);
  const today = localDate(moment);
  if (after.done !== before.done) {
    await recordTicks(writer, [{ id, done: after.done, since: today }], today);
  }
}
