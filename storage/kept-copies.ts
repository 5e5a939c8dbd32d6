import type { DayMoment, PlannerDay } from '@/planner/day/day';
import type { Orphan } from '@/planner/sources/orphans';
import type { RemoteSource } from '@/planner/tasks/task';
import { deleteTask, type StoredTask } from '@/planner/tasks/task-edits';

import type { Reader, Writer } from './database';
import { EACH } from './sql';
import { changeTasks, readStoredTasks } from './tasks';

export type Account = { source: RemoteSource; accountId: string | null };

/**
 * The local tasks that came from this account, and that have not rejoined their originals. Those
 * that an unlink removed from today's slots are among them, as deleted ones.
 */
export async function readKeptCopies(
  reader: Reader,
  { source, accountId }: Account,
  today: PlannerDay,
): Promise<StoredTask[]> {
  const ids = await reader.items<string>(
    `SELECT json_quote(id) AS item FROM tasks
     WHERE origin IS NOT NULL AND origin ->> 'source' = ? AND origin ->> 'accountId' IS ?
       AND (NOT deleted OR id IN (SELECT taskId FROM focus_snapshots WHERE date = ?))`,
    [source, accountId, today],
  );
  return ids.length === 0 ? [] : readStoredTasks(reader, ids);
}

/** Open ones first. */
export function readOrphans(reader: Reader): Promise<Orphan[]> {
  return reader.items(
    `SELECT json_object('id', id, 'title', title, 'source', origin ->> 'source') AS item FROM tasks
     WHERE origin IS NOT NULL AND origin ->> 'source' IN ('apple', 'google')
       AND origin ->> 'orphan' = 'undecided' AND NOT deleted
     ORDER BY done, position DESC`,
  );
}

/** The user's answer. A copy that has found its original meanwhile is left alone. */
export async function decideOrphans(
  writer: Writer,
  ids: readonly string[],
  keep: boolean,
  moment: DayMoment,
): Promise<void> {
  const undecided = (await readOrphans(writer))
    .map(({ id }) => id)
    .filter((id) => ids.includes(id));
  await writer.run(
    'integrations',
    `UPDATE tasks SET origin = json_set(origin, '$.orphan', 'kept') WHERE id IN ${EACH}`,
    [JSON.stringify(undecided)],
  );
  if (!keep) await changeTasks(writer, undecided, moment, (task) => deleteTask(task, moment.now));
}
