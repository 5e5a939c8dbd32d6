import type { SyncedField, TaskContent } from '../tasks/fields';
import type { Source } from '../tasks/task';

/** An edit that gave way to the source. It waits until the user decides about it. */
export type LostText = TaskContent & {
  id: number;
  taskId: string;
  source: Source;
  /** What happened to the task at its source, or else that the edit is a backup's unsent one. */
  cause: 'changed' | 'deleted' | 'restored';
  fields: SyncedField[];
};
