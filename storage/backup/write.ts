import type { Contents, FinishedDay, SavedTask } from '@/planner/backup/backup';
import { LINE_FIELDS, type Lines } from '@/planner/check-in/check-in';
import type { PlannerDay } from '@/planner/day/day';
import { LOCAL_LIST, newTask, type StoredTask } from '@/planner/tasks/task-edits';

import type { Writer } from '../database';
import { saveTasks } from '../tasks';

const LINES = LINE_FIELDS.join();
const LINE_PATHS = LINE_FIELDS.map((field) => `'$.${field}'`);

function asLocalTask(saved: SavedTask): StoredTask {
  const { id, title, notes, due, doneAt, updatedAt, deleted, origin } = saved;
  const content = { title, notes, due, done: doneAt !== null };
  return { ...newTask(id, content, LOCAL_LIST, updatedAt), doneAt, deleted, origin };
}

/** Every entry starts as a draft. Whatever a day has besides its lines becomes `progress`. */
function saveEntries(
  writer: Writer,
  days: readonly (Lines & { date: PlannerDay })[],
): Promise<void> {
  return writer.run(
    'days',
    `INSERT INTO day_entries (date, ${LINES}, progress)
     SELECT value ->> 'date', ${LINE_PATHS.map((path) => `value ->> ${path}`).join()},
       json_remove(value, '$.date', ${LINE_PATHS.join()})
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET (${LINES}, progress) =
       (${LINE_FIELDS.map((field) => `excluded.${field}`).join()}, excluded.progress)`,
    [JSON.stringify(days)],
  );
}

async function saveFinishedDays(writer: Writer, days: readonly FinishedDay[]): Promise<void> {
  const run = (sql: string, rows: readonly unknown[]): Promise<void> =>
    writer.run('days', sql, [JSON.stringify(rows)]);
  await saveEntries(
    writer,
    days.map(({ slots: _slots, swappedOut: _swappedOut, ...entry }) => entry),
  );
  await run(
    `INSERT INTO focus_snapshots (date, slot, taskId, titleAtSelection, doneAtEndOfDay, repeated, removed)
     SELECT value ->> 'date', value ->> 'slot', value ->> 'taskId', value ->> 'title',
       value ->> 'done', value ->> 'repeated', value ->> 'removed'
     FROM json_each(?)`,
    days.flatMap(({ date, slots }) => slots.map((held, at) => ({ date, slot: at + 1, ...held }))),
  );
  await run(
    `INSERT INTO swapped_out (date, taskId, titleAtSelection, repeated)
     SELECT value ->> 'date', value ->> 'taskId', value ->> 'title', value ->> 'repeated'
     FROM json_each(?) WHERE true ON CONFLICT DO NOTHING`,
    days.flatMap(({ date, swappedOut }) => swappedOut.map((held) => ({ date, ...held }))),
  );
  await run(
    `UPDATE day_entries
     SET status = 'complete', completedAt = progress ->> 'finishedAt', progress = NULL
     WHERE date IN (SELECT value FROM json_each(?))`,
    days.map(({ date }) => date),
  );
}

/** Tasks arrive as local ones, so nothing is sent to a source. No date may be complete already. */
export async function addContents(writer: Writer, contents: Contents): Promise<void> {
  await saveTasks(writer, contents.tasks.map(asLocalTask));
  await saveEntries(writer, contents.unfinished);
  await saveFinishedDays(writer, contents.finished);
}
