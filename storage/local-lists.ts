import { MY_LIST } from '@/planner/tasks/lists';
import { LOCAL_LIST_ID } from '@/planner/tasks/task';

import type { Writer } from './database';
import { saveLists } from './lists';
import { columns, EACH } from './sql';

/** All that it takes to put a deleted list back. */
export type DeletedList = { id: string; name: string; place: number; taskIds: string[] };

export function saveLocalList(writer: Writer, id: string, name: string): Promise<void> {
  return saveLists(writer, [{ ...MY_LIST, id, name, gone: false }]);
}

function moveTasks(
  writer: Writer,
  taskIds: readonly string[],
  from: string,
  to: string,
): Promise<void> {
  return writer.run('lists', `UPDATE tasks SET listId = ? WHERE listId = ? AND id IN ${EACH}`, [
    to,
    from,
    JSON.stringify(taskIds),
  ]);
}

/** Its tasks go to My list. */
export async function deleteLocalList(
  writer: Writer,
  id: string,
): Promise<DeletedList | undefined> {
  const [list] = await writer.items<DeletedList>(
    `SELECT json_object(${columns('l', 'id name')}, 'place', rowid,
       'taskIds', json((SELECT json_group_array(id) FROM tasks WHERE listId = l.id))) AS item
     FROM task_lists l WHERE id = ? AND source = 'local' AND id <> ?`,
    [id, LOCAL_LIST_ID],
  );
  if (!list) return undefined;
  await moveTasks(writer, list.taskIds, id, LOCAL_LIST_ID);
  await writer.run('lists', 'DELETE FROM task_lists WHERE id = ?', [id]);
  return list;
}

/** The list gets its old place among the others, unless a sync has given that to another. */
export async function restoreLocalList(
  writer: Writer,
  { id, name, place, taskIds }: DeletedList,
): Promise<void> {
  await writer.run(
    'lists',
    `INSERT INTO task_lists (id, name, source, rowid)
     VALUES (?1, ?2, 'local', (SELECT ?3 WHERE ?3 NOT IN (SELECT rowid FROM task_lists)))`,
    [id, name, place],
  );
  await moveTasks(writer, taskIds, LOCAL_LIST_ID, id);
}
