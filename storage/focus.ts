import { type FocusCard, focusIdsOf, type Slot, slotRefusal } from '@/planner/check-in/focus';
import { type LocalDate, localDate, type Moment } from '@/planner/day/day';
import { Refusal, TASK_REMOVED } from '@/planner/refusal';
import type { Task } from '@/planner/tasks/task';
import { editTask } from '@/planner/tasks/task-edits';

import type { Reader, Writer } from './database';
import { columns, EACH, flag } from './sql';
import { changeTask, readTasks, TASK } from './tasks';

/** The four cards of a complete entry, and none for any other date. */
export function readFocus(reader: Reader, date: LocalDate): Promise<FocusCard[]> {
  return reader.items(
    `SELECT json_object(${columns('f', 'slot titleAtSelection')}, 'task', ${TASK},
       ${flag('doneAtEndOfDay', 'doneAtEndOfDay')}, ${flag('repeated', 'repeated')}) AS item
     FROM focus_snapshots f JOIN tasks t ON t.id = f.taskId JOIN task_lists l ON l.id = t.listId
     WHERE f.date = ? ORDER BY slot`,
    [date],
  );
}

/** The tasks that the last check-in before today did not get done. */
export function readLeftUnfinished(reader: Reader, today: LocalDate): Promise<string[]> {
  return reader.items(
    `SELECT json_quote(taskId) AS item FROM focus_snapshots
     WHERE date = (SELECT max(date) FROM focus_snapshots WHERE date < ?) AND NOT doneAtEndOfDay`,
    [today],
  );
}

export function fillSlots(
  writer: Writer,
  date: LocalDate,
  choices: readonly { slot: Slot; task: Task }[],
): Promise<void> {
  return writer.run(
    'days',
    `INSERT INTO focus_snapshots (date, slot, taskId, titleAtSelection)
     SELECT ?, value ->> 'slot', value ->> '$.task.id', value ->> '$.task.title'
     FROM json_each(?) WHERE true
     ON CONFLICT (date, slot) DO UPDATE
     SET (taskId, titleAtSelection, doneAtEndOfDay, repeated) =
       (excluded.taskId, excluded.titleAtSelection, 0, 0)`,
    [date, JSON.stringify(choices)],
  );
}

/** `date` is the day that the user was looking at, which may have ended since. */
async function readLiveFocus(
  reader: Reader,
  date: LocalDate,
  moment: Moment,
): Promise<FocusCard[]> {
  const cards = date === localDate(moment) ? await readFocus(reader, date) : [];
  if (cards.length === 0) throw new Refusal('A new day has started. Do its check-in first.');
  return cards;
}

export async function replaceSlot(
  writer: Writer,
  date: LocalDate,
  slot: Slot,
  taskId: string,
  moment: Moment,
): Promise<void> {
  const cards = await readLiveFocus(writer, date, moment);
  const [task] = await readTasks(writer, [taskId]);
  if (!task) throw new Refusal(TASK_REMOVED);
  const refusal = slotRefusal(task, focusIdsOf(cards));
  if (refusal) throw new Refusal(refusal);
  await fillSlots(writer, date, [{ slot, task }]);
}

export async function tickSlot(
  writer: Writer,
  date: LocalDate,
  taskId: string,
  done: boolean,
  moment: Moment,
): Promise<void> {
  const card = (await readLiveFocus(writer, date, moment)).find(({ task }) => task.id === taskId);
  if (card?.repeated) {
    // The task now stands for its next date, which this card must not complete.
    await writer.run(
      'days',
      'UPDATE focus_snapshots SET doneAtEndOfDay = ? WHERE date = ? AND slot = ?',
      [done, date, card.slot],
    );
    if (done) return;
  }
  await changeTask(writer, taskId, moment, (task) => editTask(task, { done }, moment.now));
}

/** Keeps today's tick on repeating tasks that their source has reopened. */
export async function markRepeated(
  writer: Writer,
  taskIds: readonly string[],
  today: LocalDate,
): Promise<void> {
  if (taskIds.length === 0) return;
  await writer.run(
    'days',
    `UPDATE focus_snapshots SET repeated = 1 WHERE date = ? AND taskId IN ${EACH}`,
    [today, JSON.stringify(taskIds)],
  );
}
