// How tasks leave their mark on the days whose slots held them.
import type { PlannerDay } from '@/planner/day/day';

import type { Writer } from './database';
import { EACH } from './sql';

/** Makes the live day's record say what these tasks say. It then stands still once the day ends. */
export async function followTasks(
  writer: Writer,
  today: PlannerDay,
  ids: readonly string[],
): Promise<void> {
  const state = '(iif(repeated, doneAtEndOfDay, t.done), t.deleted)';
  const named = `date = ? AND taskId IN ${EACH}`;
  const params = [today, JSON.stringify(ids)];
  await writer.run(
    'focus',
    `UPDATE focus_snapshots SET (doneAtEndOfDay, removed) = ${state} FROM tasks t
     WHERE ${named} AND t.id = taskId AND (doneAtEndOfDay, removed) <> ${state}`,
    params,
  );
  await writer.run(
    'focus',
    `DELETE FROM swapped_out WHERE ${named} AND NOT repeated
     AND EXISTS (SELECT 1 FROM tasks WHERE id = taskId AND NOT done)`,
    params,
  );
}

/** A task has been done, or open, from the instant `at`, which fell on the day `since`. */
export type Tick = { id: string; done: boolean; at: number; since: PlannerDay };

/**
 * Carries a source's ticks into the slots. Days that had ended by then stay as they were: those
 * before `since`, and, whatever the zone and the day's start are now, those before a check-in.
 */
export async function recordTicks(
  writer: Writer,
  ticks: readonly Tick[],
  today: PlannerDay,
): Promise<void> {
  if (ticks.length === 0) return;
  await writer.run(
    'days',
    `UPDATE focus_snapshots SET doneAtEndOfDay = tick.value ->> 'done'
     FROM json_each(?1) tick
     WHERE taskId = tick.value ->> 'id' AND NOT repeated AND NOT removed
       AND date BETWEEN min(tick.value ->> 'since', ?2) AND ?2
       AND NOT EXISTS (SELECT 1 FROM day_entries later WHERE later.date > focus_snapshots.date
         AND later.date <= ?2 AND later.completedAt <= tick.value ->> 'at')`,
    [JSON.stringify(ticks), today],
  );
}

/** Keeps today's tick on repeating tasks that their source has reopened. */
export async function markRepeated(
  writer: Writer,
  taskIds: readonly string[],
  today: PlannerDay,
): Promise<void> {
  if (taskIds.length === 0) return;
  for (const table of ['focus_snapshots', 'swapped_out']) {
    await writer.run(
      'days',
      `UPDATE ${table} SET repeated = 1 WHERE date = ? AND taskId IN ${EACH}`,
      [today, JSON.stringify(taskIds)],
    );
  }
}

/** Ticks the card of a repeating task that was completed at its source on that day. */
export function recordRepeat(writer: Writer, taskId: string, day: PlannerDay): Promise<void> {
  return writer.run(
    'days',
    'UPDATE focus_snapshots SET repeated = 1, doneAtEndOfDay = 1 WHERE date = ? AND taskId = ?',
    [day, taskId],
  );
}

/** Gives each `from` task's slots to its `to` task, on every day that did not hold both. */
export async function handOverSlots(
  writer: Writer,
  moves: readonly { from: string; to: string }[],
): Promise<void> {
  for (const table of ['focus_snapshots', 'swapped_out']) {
    await writer.run(
      'days',
      `UPDATE OR IGNORE ${table} SET taskId = move.value ->> 'to'
       FROM json_each(?) move WHERE taskId = move.value ->> 'from'`,
      [JSON.stringify(moves)],
    );
  }
}
