import { fieldsOf, type RemoteSource, TASK_FIELDS, type TaskContent } from './task';
import type { StoredTask } from './task-edits';

/** Where a kept copy came from. Every id is the source's own. */
export type Origin = {
  source: RemoteSource;
  accountId: string | null;
  listId: string;
  /** Null for a task that had not reached its source yet. */
  externalId: string | null;
  createdAt: number | null;
  /** What the source held when the two last agreed, as far as that is known. */
  agreed: Partial<TaskContent>;
};

/** The origin that a linked task has once it is a kept copy. */
export function originOf(
  task: StoredTask,
  link: Pick<Origin, 'source' | 'accountId' | 'listId'>,
): Origin {
  const settled = TASK_FIELDS.filter((field) => !task.changedFields.includes(field));
  return {
    ...link,
    externalId: task.externalId,
    createdAt: task.remoteCreatedAt,
    agreed: fieldsOf(task, settled),
  };
}
