import { type DayMoment, plannerDay, type PlannerDay } from '@/planner/day/day';
import type { Problem } from '@/planner/sources/problem';
import { contentOf } from '@/planner/tasks/fields';
import type { RemoteSource } from '@/planner/tasks/task';
import type { Database, Writer } from '@/storage/database';
import {
  followTasks,
  markRepeated,
  recordRepeat,
  recordTicks,
  type Tick,
} from '@/storage/day-record';
import { keepLostText } from '@/storage/lost-text';
import { saveTasks } from '@/storage/tasks';

import type { TaskChange } from './merge/conflict';
import { completedAtSource, reopenedAsRepeat } from './merge/repeats';
import { failedWith, problemOf, type TaskService } from './source';

/** One sync of an account's tasks or calendars. Its reads and writes fail once it is stopped. */
export type Run = Pick<Database, 'read' | 'write'> & {
  source: RemoteSource;
  accountId: string | null;
  signal: AbortSignal;
  clock(): DayMoment;
  showProgress(text: string): void;
  /** Notes a problem with a single item, which stops nothing else. */
  report(problem: Problem): void;
};

export type TaskRun = Run & { service: TaskService };

/**
 * The problem that an item's error stands for. It throws if the whole source is at fault: an outage
 * looks just like one bad item, until `probe` has asked the source for something else.
 */
export async function blameItem(
  run: Run,
  item: Problem['item'],
  error: unknown,
  probe: () => Promise<unknown>,
): Promise<Problem> {
  const cause = problemOf(error);
  const lockedOut = ['signed-out', 'admin-blocked', 'no-permission'].includes(cause.code);
  if (lockedOut || run.signal.aborted) throw error;
  if (failedWith(error, 'unreachable', 'denied', 'malformed')) await probe();
  return { ...cause, item };
}

/** Ends only when all the work has, so that none outlives a sync that fails. */
export async function sideBySide<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const started = items.map(work);
  await Promise.allSettled(started);
  return Promise.all(started);
}

/** Stores what a source changed, keeps the edits that gave way, and carries ticks into the slots. */
export async function saveRemoteChanges(
  writer: Writer,
  changes: readonly TaskChange[],
  moment: DayMoment,
): Promise<void> {
  if (changes.length === 0) return;
  const today = plannerDay(moment);
  const dayOf = (at: number): PlannerDay =>
    plannerDay({ ...moment, now: Math.min(at, moment.now) });
  await saveTasks(
    writer,
    changes.map(({ after }) => after),
  );
  await keepLostText(
    writer,
    changes.flatMap(({ before, lost }) =>
      before && lost ? [{ ...lost, taskId: before.id, ...contentOf(before) }] : [],
    ),
  );

  const ticks: Tick[] = [];
  const repeated: string[] = [];
  for (const { before, after, remote } of changes) {
    if (!before || !remote) continue;
    if (completedAtSource(before, remote)) {
      await recordRepeat(writer, after.id, dayOf(remote.updatedAt));
    } else if (before.done !== after.done && reopenedAsRepeat(before, remote)) {
      repeated.push(after.id);
    } else if (before.done !== after.done) {
      // A tick that was taken back here says nothing about the days on which the task stood open.
      const stands = after.doneAt !== null && after.doneAt > (before.editedAt.done ?? 0);
      const at = (stands && after.doneAt) || moment.now;
      ticks.push({ id: after.id, done: after.done, at, since: dayOf(at) });
    }
  }
  await recordTicks(writer, ticks, today);
  await markRepeated(writer, repeated, today);
  const followed = changes.flatMap(({ before, after }) =>
    before && (before.done !== after.done || before.deleted !== after.deleted) ? after.id : [],
  );
  if (followed.length > 0) await followTasks(writer, today, followed);
}
