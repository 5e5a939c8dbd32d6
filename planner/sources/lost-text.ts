import type { TaskContent } from '../tasks/fields';
import type { Source } from '../tasks/task';

export type TextField = 'title' | 'notes';

/** Words typed here that gave way to the source. They wait until the user decides about them. */
export type LostText = Pick<TaskContent, TextField> & {
  id: number;
  taskId: string;
  source: Source;
  /** What happened to the task at its source, or else that the words are a backup's unsent ones. */
  cause: 'changed' | 'deleted' | 'restored';
  fields: TextField[];
};
