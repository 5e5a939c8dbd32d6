import type { FocusCard } from '@/planner/check-in/focus';
import type { LastCheckIn } from '@/planner/check-in/offers';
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

export async function readLastCheckIn(
  reader: Reader,
  today: PlannerDay,
): Promise<LastCheckIn | null> {
  const lastWithout = `SELECT date FROM day_entries d WHERE date < e.date AND status = 'complete'
    AND NOT EXISTS (SELECT 1 FROM focus_snapshots
      WHERE date = d.date AND taskId = f.taskId AND NOT doneAtEndOfDay)
    ORDER BY date DESC LIMIT 1`;
  const carried = `SELECT json_object('id', f.taskId, 'since', min(date), 'mornings', count(*))
    FROM focus_snapshots
    WHERE taskId = f.taskId AND date <= e.date AND date > coalesce((${lastWithout}), '')`;
  const [last = null] = await reader.items<LastCheckIn>(
    `SELECT json_object('date', date, 'finishedAt', completedAt,
       'unfinished', json((SELECT json_group_array(json((${carried})) ORDER BY slot)
         FROM focus_snapshots f WHERE date = e.date AND NOT doneAtEndOfDay))) AS item
     FROM day_entries e WHERE date < ? AND status = 'complete' ORDER BY date DESC LIMIT 1`,
    [today],
  );
  return last;
}

/** Puts these cards in their slots. */
export async function saveFocus(
  writer: Writer,
  date: PlannerDay,
  cards: readonly FocusCard[],
): Promise<void> {
  // A card replaces whatever had its slot or its task.
  await writer.run(
    'focus',
    `INSERT OR REPLACE INTO focus_snapshots (date, slot, taskId, titleAtSelection, doneAtEndOfDay, repeated, removed)
     SELECT ?, value ->> 'slot', value ->> '$.task.id', value ->> 'titleAtSelection',
       value ->> 'doneAtEndOfDay', value ->> 'repeated', value ->> 'removed'
     FROM json_each(?)`,
    [date, JSON.stringify(cards)],
  );
}

/** The titles of tasks that were finished in a slot and then swapped out, oldest first. */
export async function readSwappedOut(reader: Reader, date: PlannerDay): Promise<string[]> {
  return (await readSwappedOutRows(reader, date)).map((row) => row.titleAtSelection);
}

export type SwappedOutRow = { taskId: string; titleAtSelection: string; repeated: boolean };

export function readSwappedOutRows(reader: Reader, date: PlannerDay): Promise<SwappedOutRow[]> {
  return reader.items(
    `SELECT json_object(${columns('s', 'taskId titleAtSelection')}, ${flag('repeated', 'repeated')})
     AS item FROM swapped_out s WHERE date = ? ORDER BY rowid`,
    [date],
  );
}

/** These become the day's latest, in this order. */
export function keepSwappedOut(
  writer: Writer,
  date: PlannerDay,
  rows: readonly SwappedOutRow[],
): Promise<void> {
  return writer.run(
    'focus',
    `INSERT OR REPLACE INTO swapped_out (date, taskId, titleAtSelection, repeated)
     SELECT ?, value ->> 'taskId', value ->> 'titleAtSelection', value ->> 'repeated'
     FROM json_each(?)`,
    [date, JSON.stringify(rows)],
  );
}

export function forgetSwappedOut(writer: Writer, date: PlannerDay, taskId: string): Promise<void> {
  return writer.run('focus', 'DELETE FROM swapped_out WHERE date = ? AND taskId = ?', [
    date,
    taskId,
  ]);
}

export async function hasHadSlot(reader: Reader, taskId: string): Promise<boolean> {
  const slots = await reader.items('SELECT 1 AS item FROM focus_snapshots WHERE taskId = ?', [
    taskId,
  ]);
  return slots.length > 0;
}
