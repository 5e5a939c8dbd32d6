import { randomUUID } from 'expo-crypto';

import {
  type Contents,
  type FinishedDay,
  SAVED_FIELDS,
  type SavedTask,
  type SwappedOut,
} from '@/planner/backup/backup';
import { LINE_FIELDS, type Lines } from '@/planner/check-in/check-in';
import type { PlannerDay } from '@/planner/day/day';
import { fieldsOf } from '@/planner/tasks/fields';
import { LOCAL_LIST, newTask, type StoredTask } from '@/planner/tasks/task-edits';
import { joinLines } from '@/planner/text/text';

import type { Topic, Writer } from '../database';
import { saveLists } from '../lists';
import { EACH } from '../sql';
import { saveTasks } from '../tasks';

/** Rows are arrays with only the columns that they need, which SQLite reads several times faster. */
function insert(
  writer: Writer,
  topic: Topic,
  table: string,
  names: string,
  rows: readonly unknown[][],
  onConflict = '',
): Promise<void> {
  const values = names.split(',').map((_, index) => `value ->> '$[${index}]'`);
  return writer.run(
    topic,
    `INSERT INTO ${table} (${names}) SELECT ${values.join()} FROM json_each(?) WHERE true ${onConflict}`,
    [JSON.stringify(rows)],
  );
}

function asLocalTask(saved: SavedTask): StoredTask {
  const { id, listId, doneAt, updatedAt, deleted, origin } = saved;
  const values = { ...fieldsOf(saved, SAVED_FIELDS), done: doneAt !== null, addedAt: null };
  const task = newTask(id, values, { id: listId, source: 'local' }, updatedAt);
  return { ...task, doneAt, deleted, origin };
}

const TASK_COLUMNS = [
  ...SAVED_FIELDS,
  ...(['id', 'source', 'listId', 'done', 'doneAt', 'localUpdatedAt', 'deleted', 'origin'] as const),
];

/** New tasks go on top. One that was deleted here returns to its old place. */
async function addTasks(writer: Writer, tasks: readonly SavedTask[]): Promise<void> {
  const deletedHere = new Set(
    await writer.items<string>('SELECT json_quote(id) AS item FROM tasks WHERE deleted'),
  );
  await saveTasks(writer, tasks.filter(({ id }) => deletedHere.has(id)).map(asLocalTask));
  const fresh = tasks.filter(({ id }) => !deletedHere.has(id)).reverse();
  await insert(
    writer,
    'tasks',
    'tasks',
    TASK_COLUMNS.join(),
    fresh.map(asLocalTask).map((task) => TASK_COLUMNS.map((name) => task[name])),
  );
  writer.changedTasks(fresh.map(({ id }) => id));
}

/** Every entry starts as a draft. What a day has besides its date and lines becomes `progress`. */
function saveEntries(
  writer: Writer,
  days: readonly (Lines & { date: PlannerDay })[],
): Promise<void> {
  const replaced = [...LINE_FIELDS, 'progress'];
  return insert(
    writer,
    'days',
    'day_entries',
    `date, ${replaced.join()}`,
    days.map(({ date, grateful1, grateful2, grateful3, excitement, ...progress }) => [
      date,
      grateful1,
      grateful2,
      grateful3,
      excitement,
      progress,
    ]),
    `ON CONFLICT DO UPDATE SET ${replaced.map((name) => `${name} = excluded.${name}`).join()}`,
  );
}

async function addFinishedDays(writer: Writer, days: readonly FinishedDay[]): Promise<void> {
  const held = 'date, taskId, titleAtSelection, repeated';
  const heldRow = (date: PlannerDay, task: SwappedOut): unknown[] => [
    date,
    task.taskId,
    task.title,
    task.repeated,
  ];
  await saveEntries(
    writer,
    days.map(({ slots: _slots, swappedOut: _swappedOut, ...entry }) => entry),
  );
  await insert(
    writer,
    'days',
    'focus_snapshots',
    `${held}, slot, doneAtEndOfDay, removed`,
    days.flatMap(({ date, slots }) =>
      slots.map((slot, index) => [...heldRow(date, slot), index + 1, slot.done, slot.removed]),
    ),
  );
  await insert(
    writer,
    'days',
    'swapped_out',
    held,
    days.flatMap(({ date, swappedOut }) => swappedOut.map((task) => heldRow(date, task))),
    'ON CONFLICT DO NOTHING',
  );
  await writer.run(
    'days',
    `UPDATE day_entries
     SET status = 'complete', completedAt = progress ->> 'finishedAt', progress = NULL
     WHERE date IN ${EACH}`,
    [JSON.stringify(days.map(({ date }) => date))],
  );
}

/** Tasks arrive as local ones, so nothing is sent to a source. No date may be complete already. */
export async function addContents(writer: Writer, contents: Contents): Promise<void> {
  const local = { source: 'local', externalId: null, enabled: true, gone: false } as const;
  await saveLists(
    writer,
    contents.lists.map((list) => ({ ...list, ...local })),
  );
  await addTasks(writer, contents.tasks);
  await saveEntries(writer, contents.unfinished);
  await addFinishedDays(writer, contents.finished);
}

/** Takes these check-ins out, and keeps the words of each in a task's notes. */
export async function setDaysAside(
  writer: Writer,
  days: readonly FinishedDay[],
  now: number,
): Promise<void> {
  if (days.length === 0) return;
  const dates = JSON.stringify(days.map(({ date }) => date));
  for (const table of ['focus_snapshots', 'swapped_out', 'day_entries']) {
    await writer.run('days', `DELETE FROM ${table} WHERE date IN ${EACH}`, [dates]);
  }
  await saveTasks(
    writer,
    days.map((day) => {
      const title = `Words from a replaced check-in, ${day.date}`;
      const notes = joinLines(LINE_FIELDS.map((field) => day[field]));
      return newTask(randomUUID(), { title, notes }, LOCAL_LIST, now);
    }),
  );
}
