import type { FocusCard } from '@/planner/check-in/focus';
import type { PlannerDay } from '@/planner/day/day';

import type { Reader, Writer } from './database';
import { columns, flag } from './sql';
import { TASK } from './tasks';

/** The four cards of a complete entry, and none for any other date. */
export function readFocus(reader: Reader, date: PlannerDay): Promise<FocusCard[]> {
  return reader.items(
    `SELECT json_object(${columns('f', 'slot titleAtSelection')}, 'task', ${TASK},
       ${flag('doneAtEndOfDay', 'doneAtEndOfDay')}, ${flag('repeated', 'repeated')},
       ${flag('removed', 'removed')}) AS item
     FROM focus_snapshots f JOIN tasks t ON t.id = f.taskId JOIN task_lists l ON l.id = t.listId
     WHERE f.date = ? ORDER BY slot`,
    [date],
  );
}

/** The tasks that the last check-in before today did not get done, in slot order. */
export function readLeftUnfinished(reader: Reader, today: PlannerDay): Promise<string[]> {
  return reader.items(
    `SELECT json_quote(taskId) AS item FROM focus_snapshots
     WHERE date = (SELECT max(date) FROM focus_snapshots WHERE date < ?) AND NOT doneAtEndOfDay
     ORDER BY slot`,
    [today],
  );
}

/** Makes these the day's four cards. */
export async function saveFocus(
  writer: Writer,
  date: PlannerDay,
  cards: readonly FocusCard[],
): Promise<void> {
  // Two tasks that change places would collide in an update.
  await writer.run('days', 'DELETE FROM focus_snapshots WHERE date = ?', [date]);
  await writer.run(
    'days',
    `INSERT INTO focus_snapshots (date, slot, taskId, titleAtSelection, doneAtEndOfDay, repeated, removed)
     SELECT ?, value ->> 'slot', value ->> '$.task.id', value ->> 'titleAtSelection',
       value ->> 'doneAtEndOfDay', value ->> 'repeated', value ->> 'removed'
     FROM json_each(?)`,
    [date, JSON.stringify(cards)],
  );
}

/** The titles of tasks that were finished in a slot and then swapped out, oldest first. */
export function readSwappedOut(reader: Reader, date: PlannerDay): Promise<string[]> {
  return reader.items(
    'SELECT json_quote(titleAtSelection) AS item FROM swapped_out WHERE date = ? ORDER BY rowid',
    [date],
  );
}

export async function wasSwappedOut(
  reader: Reader,
  date: PlannerDay,
  taskId: string,
): Promise<boolean> {
  const found = await reader.items(
    'SELECT 1 AS item FROM swapped_out WHERE date = ? AND taskId = ?',
    [date, taskId],
  );
  return found.length > 0;
}

export function keepSwappedOut(writer: Writer, date: PlannerDay, card: FocusCard): Promise<void> {
  return writer.run(
    'days',
    `INSERT INTO swapped_out (date, taskId, titleAtSelection, repeated) VALUES (?, ?, ?, ?)
     ON CONFLICT DO NOTHING`,
    [date, card.task.id, card.titleAtSelection, card.repeated],
  );
}

export function forgetSwappedOut(writer: Writer, date: PlannerDay, taskId: string): Promise<void> {
  return writer.run('days', 'DELETE FROM swapped_out WHERE date = ? AND taskId = ?', [
    date,
    taskId,
  ]);
}
