import type { PlannerDay } from '@/planner/day/day';
import { Refusal } from '@/planner/refusal';
import { EDITABLE_FIELDS, editedFields, fieldsOf } from '@/planner/tasks/fields';
import { quoted, SOURCE_NAMES } from '@/planner/tasks/task';
import { deleteTask, editTask, restoreTask, type StoredTask } from '@/planner/tasks/task-edits';
import { keepSwappedOut, type SwappedOutRow } from '@/storage/focus';
import { changeTasks, type TaskChange } from '@/storage/tasks';

import { type Command, silently } from './command';

function reverted(task: StoredTask, { before, after }: TaskChange, now: number): StoredTask {
  if (before.deleted !== after.deleted) return restoreTask(task, before, now);
  const fields = editedFields(before, after);
  if (before.source !== after.source) {
    if (task.externalId !== null || task.unconfirmed) {
      throw new Refusal(
        `${quoted(task)} has reached ${SOURCE_NAMES[task.source]}, and stays there.`,
      );
    }
    return {
      ...before,
      ...fieldsOf(task, EDITABLE_FIELDS),
      ...fieldsOf(before, fields),
      doneAt: task.doneAt,
    };
  }
  return {
    ...editTask(task, fieldsOf(before, fields), now),
    ...(fields.includes('done') && { doneAt: before.doneAt }),
    ...(before.listId !== after.listId && task.source === 'local' && { listId: before.listId }),
  };
}

/**
 * Puts back only what was changed, so that a sync which landed since is kept. It holds a deleted
 * task's words, which the file no longer has.
 */
export function revert(changes: readonly TaskChange[]): Command {
  const byId = new Map(
    changes
      .filter(({ before, after }) => before !== after)
      .map((change) => [change.before.id, change]),
  );
  return silently((writer, moment) =>
    changeTasks(writer, [...byId.keys()], moment, (task) => {
      const change = byId.get(task.id);
      // One of several that has been deleted since must not hold up the others.
      const skipped = task.deleted && !change?.after.deleted && byId.size > 1;
      return change && !skipped ? reverted(task, change, moment.now) : task;
    }),
  );
}

/** Takes back tasks that a command made. */
export function unmake(ids: readonly string[]): Command {
  return silently((writer, moment) =>
    changeTasks(writer, ids, moment, (task) => deleteTask(task, moment.now)),
  );
}

/** Gives the day's record these finished tasks again. */
export function recordAgain(date: PlannerDay, rows: readonly SwappedOutRow[]): Command {
  return silently(async (writer) => rows.length > 0 && keepSwappedOut(writer, date, rows));
}
