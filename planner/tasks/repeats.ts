// A repeating task has one open occurrence, whose due date is the day that it is for.
import { addDays, type PlannerDay, weekdayOf } from '../day/day';
import { editedFields, type Repeat, type TaskEdits, type TaskValues } from './fields';
import { waitingUntil } from './putting-off';
import { firstOccurrence } from './recurrence';
import { seriesOf } from './task';
import { newTask, type StoredTask } from './task-edits';

/** With a new repeat or a new date, a repeating task waits for the first day that matches. */
export function withOccurrenceDay(
  task: TaskValues,
  changes: TaskEdits,
  today: PlannerDay,
): TaskEdits {
  const edited = { ...task, ...changes };
  if (!edited.repeat || !('repeat' in changes || 'due' in changes)) return changes;
  const from = edited.due ?? today;
  const { every, weekdays } = edited.repeat;
  const repeat = {
    every,
    from,
    weekdays: every === 'week' && weekdays.length === 0 ? [weekdayOf(from)] : weekdays,
  };
  const due = edited.due && !changes.repeat ? edited.due : firstOccurrence(repeat, from);
  return { ...changes, repeat, due, putOff: waitingUntil(due) };
}

/** The occurrence that follows one which was finished `today`. */
export function nextOccurrence(
  finished: StoredTask,
  repeat: Repeat,
  id: string,
  today: PlannerDay,
  now: number,
): StoredTask {
  const { title, notes, listId, source } = finished;
  const after = finished.due !== null && finished.due > today ? finished.due : today;
  const due = firstOccurrence(repeat, addDays(after, 1));
  const values = {
    title,
    notes,
    due,
    repeat,
    putOff: waitingUntil(due),
    seriesId: seriesOf(finished),
    followsId: finished.id,
  };
  return newTask(id, values, { id: listId, source }, now);
}

/** Whether `next` is still as finishing `finished` made it. */
export function isUntouchedNext(next: StoredTask, finished: StoredTask): boolean {
  return (
    next.followsId === finished.id &&
    next.listId === finished.listId &&
    next.putOff?.until === next.due &&
    !editedFields(next, finished).includes('repeat') &&
    Object.keys(next.editedAt).every((field) => field === 'done')
  );
}
