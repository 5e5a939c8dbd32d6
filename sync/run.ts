import { localDate, type Moment } from '@/planner/day/day';
import type { RemoteSource } from '@/planner/tasks/task';
import type { Database, Writer } from '@/storage/database';
import { markRepeated } from '@/storage/focus';
import { recordTicks, saveTasks, type Tick } from '@/storage/tasks';

import { reopenedAsRepeat } from './merge/conflict';
import type { TaskChange } from './merge/pull-plan';
import type { TaskService } from './source';

/** One sync of one integration. Its reads and writes fail once it has been stopped. */
export type Run = Pick<Database, 'read' | 'write'> & {
  clock(): Moment;
  showProgress(text: string): void;
  /** Notes a problem with a single item, which stops nothing else. */
  report(problem: string): void;
};

export type TaskRun = Run & { source: RemoteSource; service: TaskService };

/** Stores what a source changed, and carries its ticks into the slots. */
export async function saveRemoteChanges(
  writer: Writer,
  changes: readonly TaskChange[],
  moment: Moment,
): Promise<void> {
  const today = localDate(moment);
  const ticks: Tick[] = [];
  const repeated: string[] = [];
  for (const { before, after, remote } of changes) {
    if (!before || before.done === after.done) continue;
    if (remote && reopenedAsRepeat(before, remote)) {
      repeated.push(after.id);
    } else {
      const since = localDate({ now: after.doneAt ?? moment.now, zone: moment.zone });
      ticks.push({ id: after.id, done: after.done, since });
    }
  }
  await saveTasks(
    writer,
    changes.map(({ after }) => after),
  );
  await recordTicks(writer, ticks, today);
  await markRepeated(writer, repeated, today);
}
