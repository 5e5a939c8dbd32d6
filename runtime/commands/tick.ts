import { randomUUID } from 'expo-crypto';

import { type DayMoment, plannerDay } from '@/planner/day/day';
import { Refusal, TASK_REMOVED } from '@/planner/refusal';
import { isUntouchedNext, nextOccurrence } from '@/planner/tasks/repeats';
import { seriesOf } from '@/planner/tasks/task';
import { deleteTask, editTask } from '@/planner/tasks/task-edits';
import type { Reader, Writer } from '@/storage/database';
import { hasHadSlot, readSwappedOutRows } from '@/storage/focus';
import {
  readOpenOccurrence,
  readStoredTasks,
  saveChanges,
  saveTasks,
  type TaskChange,
} from '@/storage/tasks';

import { type Command, type Receipt, together } from './command';
import { recordAgain, revert, unmake } from './inverses';

async function finish(writer: Writer, moment: DayMoment, change: TaskChange): Promise<Receipt> {
  const { after: task } = change;
  await saveChanges(writer, [change], moment);
  if (!task.repeat) return { report: { kind: 'done', task }, inverse: revert([change]) };
  const next = nextOccurrence(task, task.repeat, randomUUID(), plannerDay(moment), moment.now);
  await saveTasks(writer, [next]);
  return {
    report: { kind: 'done', task, next: next.due },
    inverse: together(unmake([next.id]), revert([change])),
  };
}

/** A repeat has one open occurrence: the next is taken back, or else the reopened one stops repeating. */
async function withSeries(reader: Reader, change: TaskChange, now: number): Promise<TaskChange[]> {
  const { before, after } = change;
  if (!before.repeat) return [change];
  const next = await readOpenOccurrence(reader, seriesOf(before));
  return next && isUntouchedNext(next, before) && !(await hasHadSlot(reader, next.id))
    ? [change, { before: next, after: deleteTask(next, now) }]
    : [{ before, after: { ...after, repeat: null } }];
}

async function reopen(writer: Writer, moment: DayMoment, change: TaskChange): Promise<Receipt> {
  const today = plannerDay(moment);
  const [changes, record] = await Promise.all([
    withSeries(writer, change, moment.now),
    readSwappedOutRows(writer, today),
  ]);
  await saveChanges(writer, changes, moment);
  return {
    report: { kind: 'reopened', task: change.after },
    inverse: together(revert(changes), recordAgain(today, record)),
  };
}

export function tick(id: string, done: boolean): Command {
  return {
    tick: { id, done },
    async run(writer, moment) {
      const [before] = await readStoredTasks(writer, [id]);
      if (!before) throw new Refusal(TASK_REMOVED);
      const after = editTask(before, { done }, moment.now);
      if (after === before) return {};
      const { report, inverse } = await (done ? finish : reopen)(writer, moment, { before, after });
      return { report, inverse: inverse && { ...inverse, tick: { id, done: !done } } };
    },
  };
}
