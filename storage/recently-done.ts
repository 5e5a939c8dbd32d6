import type { Task } from '@/planner/tasks/task';

import type { Reader } from './database';
import { TASK } from './tasks';

/** More than anyone ticks off in one check-in. */
const LIMIT = 200;

/** Latest first. */
export function readRecentlyDone(reader: Reader): Promise<Task[]> {
  return reader.items(
    `SELECT ${TASK} AS item FROM tasks t JOIN task_lists l ON l.id = t.listId
     WHERE t.rowid IN (SELECT rowid FROM tasks WHERE done AND NOT deleted ORDER BY doneAt DESC LIMIT ?)
       AND l.enabled
     ORDER BY t.doneAt DESC`,
    [LIMIT],
  );
}
