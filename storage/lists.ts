import type { PlannerDay } from '@/planner/day/day';
import type { RemoteSource, TaskList } from '@/planner/tasks/task';

import type { Reader, Writer } from './database';
import { columns, flag } from './sql';

export type StoredList = TaskList & { gone: boolean };

export function readLists(reader: Reader): Promise<StoredList[]> {
  return reader.items(
    `SELECT json_object(${columns('l', 'id source externalId name')},
       ${flag('enabled', 'enabled')}, ${flag('gone', 'gone')}) AS item
     FROM task_lists l ORDER BY rowid`,
  );
}

/** How far each list's done and deleted tasks have been read, by list id. */
export async function readProgress(reader: Reader): Promise<Map<string, number>> {
  return new Map(
    await reader.items<[string, number]>(
      'SELECT json_array(id, readUntil) AS item FROM task_lists WHERE readUntil IS NOT NULL',
    ),
  );
}

export function saveProgress(writer: Writer, listId: string, readUntil: number): Promise<void> {
  // No screen shows this, so it must not make them read their tasks again.
  return writer.run('integrations', 'UPDATE task_lists SET readUntil = ? WHERE id = ?', [
    readUntil,
    listId,
  ]);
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

/** Stores what a source says of its lists. A known list's switch stays as the user left it. */
export async function saveLists(writer: Writer, lists: readonly StoredList[]): Promise<void> {
  await writer.run(
    'lists',
    `INSERT INTO task_lists (id, source, externalId, name, enabled, gone)
     SELECT value ->> 'id', value ->> 'source', value ->> 'externalId', value ->> 'name',
       value ->> 'enabled', value ->> 'gone'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE
     SET (externalId, name, gone) = (excluded.externalId, excluded.name, excluded.gone)
     WHERE (externalId, name, gone) <> (excluded.externalId, excluded.name, excluded.gone)`,
    [JSON.stringify(lists)],
  );
}

export function enableList(writer: Writer, id: string, enabled: boolean): Promise<void> {
  return writer.run('lists', 'UPDATE task_lists SET enabled = ? WHERE id = ?', [enabled, id]);
}
