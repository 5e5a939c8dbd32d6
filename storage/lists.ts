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

/** A list that is switched off is still pulled while it has a pending change or a focus task. */
export function readListsInUse(
  reader: Reader,
  source: RemoteSource,
  today: string,
): Promise<string[]> {
  return reader.items(
    `SELECT json_quote(listId) AS item FROM tasks WHERE source = ?1 AND pendingSync <> 'none'
     UNION
     SELECT json_quote(listId) FROM tasks JOIN focus_snapshots ON taskId = id
     WHERE source = ?1 AND date = ?2`,
    [source, today],
  );
}

/** Stores what a source says of its lists. Whether one is switched on stays the user's choice. */
export async function saveLists(writer: Writer, lists: readonly StoredList[]): Promise<void> {
  await writer.run(
    'lists',
    `INSERT INTO task_lists (id, source, externalId, name, gone)
     SELECT value ->> 'id', value ->> 'source', value ->> 'externalId', value ->> 'name',
       value ->> 'gone'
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
