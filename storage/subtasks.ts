import type { Task } from '@/planner/tasks/task';

import type { Reader } from './database';
import { TASK } from './tasks';

/** Everything under a task, at any depth. Open ones come first. */
export function readSubtasks(reader: Reader, id: string): Promise<Task[]> {
  return reader.items(
    `WITH RECURSIVE family (id, source, externalId) AS (
       SELECT id, source, externalId FROM tasks WHERE id = ?1
       UNION SELECT c.id, c.source, c.externalId FROM family f
       JOIN tasks c ON c.source = f.source AND c.parentExternalId = f.externalId AND NOT c.deleted
     )
     SELECT ${TASK} AS item FROM family JOIN tasks t USING (id) JOIN task_lists l ON l.id = t.listId
     WHERE t.id <> ?1 ORDER BY t.done, t.position DESC`,
    [id],
  );
}
