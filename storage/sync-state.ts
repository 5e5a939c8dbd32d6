// What one sync leaves for the next. No screen shows it, so it makes none read its tasks again.
import type { PlannerDay } from '@/planner/day/day';
import type { RemoteSource, TaskList } from '@/planner/tasks/task';

import type { Reader, Writer } from './database';
import { columns, flag } from './sql';

export type ListProgress = {
  id: string;
  /** How far its done and deleted tasks have been read. */
  readUntil: number | null;
  /** It has been read since it was last switched on. */
  caughtUp: boolean;
  /** Of the source's last answer. Null once the tasks here may differ from that. */
  digest: string | null;
};

export type SyncedList = TaskList & ListProgress & { externalId: string; gone: boolean };

export function readSyncedLists(reader: Reader, source: RemoteSource): Promise<SyncedList[]> {
  return reader.items(
    `SELECT json_object(${columns('l', 'id source externalId name readUntil')},
       ${flag('enabled', 'enabled')}, ${flag('gone', 'gone')}, ${flag('caughtUp', 'caughtUp')},
       'digest', iif(id IN (SELECT listId FROM tasks WHERE source = ?1 AND pendingSync <> 'none'),
         NULL, digest)) AS item
     FROM task_lists l WHERE source = ?1 ORDER BY rowid`,
    [source],
  );
}

export function saveProgress(writer: Writer, lists: readonly ListProgress[]): Promise<void> {
  const next = "(value ->> 'readUntil', value ->> 'caughtUp', value ->> 'digest')";
  return writer.run(
    'integrations',
    `UPDATE task_lists SET (readUntil, caughtUp, digest) = ${next} FROM json_each(?)
     WHERE task_lists.id = value ->> 'id' AND (readUntil, caughtUp, digest) IS NOT ${next}`,
    [JSON.stringify(lists)],
  );
}

/** The lists that have tasks. One is `needed` while it has a pending change or a focus task. */
export function readListsInUse(
  reader: Reader,
  source: RemoteSource,
  today: PlannerDay,
): Promise<{ id: string; needed: boolean }[]> {
  const needed = `max(pendingSync <> 'none' OR id IN (SELECT taskId FROM focus_snapshots WHERE date = ?2))`;
  return reader.items(
    `SELECT json_object('id', listId, ${flag('needed', needed)}) AS item FROM tasks
     WHERE source = ?1 AND (NOT deleted OR pendingSync <> 'none') GROUP BY listId`,
    [source, today],
  );
}

/** Of each calendar's cached events, by calendar id. */
export async function readEventDigests(reader: Reader): Promise<Map<string, string | null>> {
  return new Map(
    await reader.items<[string, string | null]>(
      'SELECT json_array(id, digest) AS item FROM calendar_sources WHERE fetched IS NOT NULL',
    ),
  );
}

export function saveEventDigest(writer: Writer, id: string, digest: string): Promise<void> {
  return writer.run('calendar', 'UPDATE calendar_sources SET digest = ? WHERE id = ?', [
    digest,
    id,
  ]);
}
