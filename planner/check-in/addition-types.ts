import type { TaskEdits } from '../tasks/fields';
import type { NewTask } from '../tasks/pasted-list';
import type { TaskList } from '../tasks/task';

/** A date or a repeat is there only if the user took up the offer of one. */
export type AddedTask = NewTask & Pick<TaskEdits, 'due' | 'repeat' | 'putOff'>;

export type NamedList = Pick<TaskList, 'id' | 'source' | 'name'>;

/** `text` is what was typed or pasted, and `id` makes storing it a second time add nothing. */
export type Addition = { id: string; text: string; tasks: AddedTask[]; list: NamedList };

/** An addition that "Just added" shows. Its tasks' ids follow from these two. */
export type Batch = { id: string; count: number };
