import { plannerDay, type DayMoment } from '@/planner/day/day';
import type { RemoteSource } from '@/planner/tasks/task';
import type { Database, Writer } from '@/storage/database';
import { followTasks, markRepeated, recordTicks, type Tick } from '@/storage/day-record';
import { saveTasks } from '@/storage/tasks';

import { reopenedAsRepeat } from './merge/conflict';
import type { TaskChange } from './merge/pull-plan';
import type { TaskService } from './source';

/** One sync of one integration. Its reads and writes fail once it has been stopped. */
export type Run = Pick<Database, 'read' | 'write'> & {
  clock(): DayMoment;
  showProgress(text: string): void;
  /** Notes a problem with a single item, which stops nothing else. */
  report(problem: string): void;
};

export type TaskRun = Run & { source: RemoteSource; service: TaskService };

/** Stores what a source changed, and carries its ticks into the slots. */
export async function saveRemoteChanges(
  writer: Writer,
  changes: readonly TaskChange[],
  moment: DayMoment,
): Promise<void> {
  const today = plannerDay(moment);
  const ticks: Tick[] = [];
  const repeated: string[] = [];
  for (const { before, after, remote } of changes) {
    if (!before || before.done === after.done) continue;
    if (remote && reopenedAsRepeat(before, remote)) {
      repeated.push(after.id);
    } else {
      const since = plannerDay({ ...moment, now: after.doneAt ?? moment.now });
      ticks.push({ id: after.id, done: after.done, since });
    }
  }
  await saveTasks(
    writer,
    changes.map(({ after }) => after),
  );
  await recordTicks(writer, ticks, today);
  await markRepeated(writer, repeated, today);
  await followTasks(writer, today);
}
