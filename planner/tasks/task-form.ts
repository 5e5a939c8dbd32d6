import { LOCAL_LIST_ID, type Task, type TaskContent, titleProblem } from './task';
import type { CalendarDate } from '../day/day';
import { cleanLine, lengthProblem, TEXT_LIMITS, trim } from '../text/text';

export type TaskFormValues = {
  title: string;
  notes: string;
  due: CalendarDate | null;
  listId: string;
};

/** Only what the user changed, so that a sync which landed meanwhile is not undone. */
export type TaskChanges = Partial<TaskContent> & { listId?: string };

export function formValuesOf(task: Task | undefined): TaskFormValues {
  return {
    title: task?.title ?? '',
    notes: task?.notes ?? '',
    due: task?.due ?? null,
    listId: task?.listId ?? LOCAL_LIST_ID,
  };
}

/** Text that was not edited is left out, and so is never cleaned or written back to its source. */
export function changesFrom(before: TaskFormValues, after: TaskFormValues): TaskChanges {
  return {
    ...(after.title !== before.title && { title: cleanLine(after.title) }),
    ...(after.notes !== before.notes && { notes: trim(after.notes) || null }),
    ...(after.due !== before.due && { due: after.due }),
    ...(after.listId !== before.listId && { listId: after.listId }),
  };
}

/** Text from a source may break our limits, and is only held to them once it is edited. */
export function changesProblem({ title, notes }: TaskChanges): string | null {
  return (
    (title === undefined ? null : titleProblem(title)) ??
    lengthProblem('The note', notes ?? '', TEXT_LIMITS.notes)
  );
}
