import { dequal } from 'dequal';

import type { CalendarDate } from '../day/day';
import { cleanLine, lengthProblem, TEXT_LIMITS, trim } from '../text/text';
import type { Repeat, TaskEdits } from './fields';
import { isList } from './pasted-list';
import { LOCAL_LIST_ID, type Task, titleProblem } from './task';

export type TaskFormValues = {
  title: string;
  notes: string;
  /** Empty while a date is half typed, or is not in the calendar. */
  due: CalendarDate | null;
  repeat: Repeat | null;
  listId: string;
  /** The name of a list that is still to be made, while its field is open. */
  newList: string | null;
};

/** Only what the user changed, so that a sync which landed meanwhile is not undone. */
export type TaskChanges = TaskEdits & { listId?: string };

export type CheckedField = 'title' | 'notes' | 'due';

const FIRST_YEAR = 1900;

export function formValuesOf(
  task: Task | undefined,
  listId: string = LOCAL_LIST_ID,
): TaskFormValues {
  return {
    title: task?.title ?? '',
    notes: task?.notes ?? '',
    due: task?.due ?? null,
    repeat: task?.repeat ?? null,
    listId: task?.listId ?? listId,
    newList: null,
  };
}

/**
 * Text that was not edited is left out, and so is never cleaned or written back to its source.
 * A new task has no `before`.
 */
export function changesFrom(before: TaskFormValues | null, after: TaskFormValues): TaskChanges {
  // A list that is pasted into a new task is no title, and is read when the form is saved.
  const retitled = before ? after.title !== before.title : !isList(after.title);
  return {
    ...(retitled && { title: cleanLine(after.title) }),
    ...(after.notes !== before?.notes && { notes: trim(after.notes) || null }),
    ...(after.due !== before?.due && { due: after.due }),
    ...(!dequal(after.repeat, before?.repeat) && { repeat: after.repeat }),
    ...(after.listId !== before?.listId && { listId: after.listId }),
  };
}

/** A browser reads the year "27" as 0027. It is asked about, since "20" may be half of "2027". */
function dueProblem(due: CalendarDate): string | null {
  if (due === '') return 'That date is unfinished, or not in the calendar. Correct it or clear it.';
  const year = Number(due.slice(0, 4));
  if (year >= FIRST_YEAR) return null;
  return year < 100
    ? `Do you mean ${2000 + year}? Type all four digits of the year.`
    : `The year ${year} is too early. Type all four digits, from ${FIRST_YEAR} on.`;
}

/** What a source sent may break our limits, and is only held to them once it is edited. */
export function fieldProblem(
  field: CheckedField,
  { title, notes, due }: TaskChanges,
): string | null {
  switch (field) {
    case 'title':
      return title === undefined ? null : titleProblem(title);
    case 'notes':
      return lengthProblem('The note', notes ?? '', TEXT_LIMITS.notes);
    case 'due':
      return typeof due === 'string' ? dueProblem(due) : null;
  }
}

export function changesProblem(changes: TaskChanges): string | null {
  return (
    fieldProblem('title', changes) ?? fieldProblem('notes', changes) ?? fieldProblem('due', changes)
  );
}
