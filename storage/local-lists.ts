import { LOCAL_LIST_ID } from '@/planner/tasks/task';

import type { Writer } from './database';
import { columns, EACH } from './sql';

/** All that it takes to put a deleted list back. */
export type DeletedList = { id: string; name: string; place: number; taskIds: string[] };

export async function saveLocalList(writer: Writer, id: string, name: string): Promise<void> {
  await writer.run(
    'localLists',
    `INSERT INTO task_lists (id, name, source) VALUES (?, ?, 'local')
     ON CONFLICT (id) DO UPDATE SET name = excluded.name`,
    [id, name],
  );
  // A task's row names its list.
  writer.changedTasks(
    await writer.items('SELECT json_quote(id) AS item FROM tasks WHERE listId = ?', [id]),
  );
}

async function moveTasks(
  writer: Writer,
  taskIds: readonly string[],
  from: string,
  to: string,
): Promise<void> {
  await writer.run('tasks', `UPDATE tasks SET listId = ? WHERE listId = ? AND id IN ${EACH}`, [
    to,
    from,
    JSON.stringify(taskIds),
  ]);
  writer.changedTasks(taskIds);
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
  await writer.run('localLists', 'DELETE FROM task_lists WHERE id = ?', [id]);
  return list;
}

/** The list gets its old place among the others, unless a sync has given that to another. */
export async function restoreLocalList(
  writer: Writer,
  { id, name, place, taskIds }: DeletedList,
): Promise<void> {
  await writer.run(
    'localLists',
    `INSERT INTO task_lists (id, name, source, rowid)
     VALUES (?1, ?2, 'local', (SELECT ?3 WHERE ?3 NOT IN (SELECT rowid FROM task_lists)))`,
    [id, name, place],
  );
  await moveTasks(writer, taskIds, LOCAL_LIST_ID, id);
}
