import type { Draft, Lines } from '../check-in/check-in';
import type { PlannerDay } from '../day/day';
import {
  contentOf,
  FIELD_NAMES,
  type FieldName,
  type TaskContent,
  type TaskValues,
} from '../tasks/fields';
import type { Origin } from '../tasks/task-edits';

/** `doneAt` says whether a task is done, and a restored task does not count as just added. */
const LEFT_OUT = ['done', 'addedAt'] as const;
export type SavedField = Exclude<FieldName, (typeof LEFT_OUT)[number]>;
export const SAVED_FIELDS = FIELD_NAMES.filter((name): name is SavedField =>
  LEFT_OUT.every((other) => other !== name),
);

export type SavedList = { id: string; name: string };

export type SavedTask = Pick<TaskValues, SavedField> & {
  id: string;
  /** A local list. Linked tasks are saved as kept copies in My list. */
  listId: string;
  /** Null while it is open. */
  doneAt: number | null;
  updatedAt: number;
  /** A deleted task has no text, and is there only for the slots that held it. */
  deleted: boolean;
  origin: Origin | null;
};

export function savedContent(task: SavedTask): TaskContent {
  return contentOf({ ...task, done: task.doneAt !== null });
}

export type SwappedOut = { taskId: string; title: string; repeated: boolean };
export type SavedSlot = SwappedOut & { done: boolean; removed: boolean };

export type FinishedDay = Lines & {
  date: PlannerDay;
  finishedAt: number;
  slots: SavedSlot[];
  swappedOut: SwappedOut[];
};

export type UnfinishedDay = Draft & { date: PlannerDay };

/** What a planner holds. Days are oldest first, and tasks in the order of the Master list. */
export type Contents = {
  finished: FinishedDay[];
  unfinished: UnfinishedDay[];
  /** The local lists besides My list. */
  lists: SavedList[];
  tasks: SavedTask[];
};

export type DatedContents = Contents & {
  savedAt: number;
  /** The planner's day when it was saved. That date's unfinished check-in was the live draft. */
  savedOn: PlannerDay;
};
