import type { TaskList } from '@/planner/tasks/task';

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
