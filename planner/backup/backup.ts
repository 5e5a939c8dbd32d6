import type { Draft, Lines } from '../check-in/check-in';
import type { PlannerDay } from '../day/day';
import type { TaskContent } from '../tasks/fields';
import type { Origin } from '../tasks/task-edits';

export type SavedTask = Omit<TaskContent, 'done'> & {
  id: string;
  /** Null while it is open. */
  doneAt: number | null;
  updatedAt: number;
  /** A deleted task has no text, and is there only for the slots that held it. */
  deleted: boolean;
  origin: Origin | null;
};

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
  tasks: SavedTask[];
};

export type DatedContents = Contents & {
  savedAt: number;
  /** The planner's day when it was saved. That date's unfinished check-in was the live draft. */
  savedOn: PlannerDay;
};
