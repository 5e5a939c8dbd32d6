import { plannerDay } from '@/planner/day/day';
import { contentOf, fieldsOf } from '@/planner/tasks/fields';
import { deleteTask, type StoredTask } from '@/planner/tasks/task-edits';
import { followTasks, handOverSlots } from '@/storage/day-record';
import { readLists } from '@/storage/lists';
import { keepLostText } from '@/storage/lost-text';
import { readKeptCopies, readTasksOfSource, saveTasks } from '@/storage/tasks';

import { editsOf, originalsAmong, soughtFor, unsentInBackup } from './merge/originals';
import type { Run } from './run';

/**
 * Folds each kept copy whose original is already here into that original, with its edits and its
 * slots. That is how a backup arrives in a planner that is linked, and it needs no network.
 */
export async function absorbKeptCopies(run: Run): Promise<void> {
  const { source, accountId } = run;
  if ((await run.read((reader) => readKeptCopies(reader, source, accountId))).length === 0) return;
  await run.write(async (writer) => {
    const moment = run.clock();
    const listIds = new Map((await readLists(writer)).map((list) => [list.id, list.externalId]));
    const find = originalsAmong(
      (await readTasksOfSource(writer, source)).flatMap((task) =>
        task.deleted || task.externalId === null
          ? []
          : {
              ...contentOf(task),
              id: task.externalId,
              listId: listIds.get(task.listId) ?? '',
              createdAt: task.remoteCreatedAt,
              task,
            },
      ),
    );
    const changed: StoredTask[] = [];
    const moves: { from: string; to: string }[] = [];
    for (const copy of await readKeptCopies(writer, source, accountId)) {
      const original = copy.origin && find(soughtFor(copy, copy.origin))?.task;
      if (!copy.origin || !original) continue;
      const edits = editsOf(copy, copy.origin);
      if (edits.changedFields.length > 0) {
        // Its own changes go out first, so that neither set overwrites the other unseen.
        if (original.pendingSync !== 'none') continue;
        changed.push({
          ...original,
          ...fieldsOf(copy, edits.changedFields),
          ...(edits.changedFields.includes('done') && { doneAt: copy.doneAt }),
          ...edits,
          remoteUpdatedAt: null,
          pendingSync: 'update',
        });
      }
      const lost = unsentInBackup(copy, copy.origin, original);
      if (lost) {
        const { title, notes } = copy;
        await keepLostText(writer, [{ ...lost, taskId: original.id, title, notes }]);
      }
      changed.push(deleteTask(copy, moment.now));
      moves.push({ from: copy.id, to: original.id });
    }
    await saveTasks(writer, changed);
    await handOverSlots(writer, moves);
    await followTasks(writer, plannerDay(moment));
  });
}
