import { randomUUID } from 'expo-crypto';

import { plannerDay } from '@/planner/day/day';
import { displayTitle } from '@/planner/tasks/task';
import type { StoredTask } from '@/planner/tasks/task-edits';
import { counted } from '@/planner/text/format';
import { readLists, readListsInUse, saveLists, type StoredList } from '@/storage/lists';
import { readStoredTasks, readTasksOfSource, saveTasks } from '@/storage/tasks';

import { type RemoteTask, removedAtSource } from './merge/conflict';
import { planPull, type Pulled } from './merge/pull-plan';
import { rematch } from './merge/rematch';
import { saveRemoteChanges, type TaskRun } from './run';
import { failedWith } from './source';

/** Removals are stored in batches, so that a rate limit on a long run of them loses little. */
const REMOVAL_BATCH = 50;

async function fetchLists(run: TaskRun): Promise<StoredList[]> {
  const listed = await run.service.listTaskLists();
  const stored = (await run.read(readLists)).filter((list) => list.source === run.source);
  const { pairs, missing } = rematch(stored, listed);
  return [
    ...pairs.map(({ remote, known }) => ({
      id: known?.id ?? randomUUID(),
      source: run.source,
      externalId: remote.id,
      name: remote.name,
      enabled: known?.enabled ?? true,
      gone: false,
    })),
    ...missing.map((list) => ({ ...list, gone: true })),
  ];
}

async function fetchTasks(run: TaskRun, lists: readonly StoredList[]): Promise<Pulled> {
  const today = plannerDay(run.clock());
  const inUse = await run.read((reader) => readListsInUse(reader, run.source, today));
  const read = new Map<string, string>();
  let tasks: RemoteTask[] = [];
  let unreadable: string[] = [];
  for (const { id, externalId, name, enabled, gone } of lists) {
    if (gone || externalId === null || !(enabled || inUse.includes(id))) continue;
    try {
      const listing = await run.service.listTasks(externalId, (count) =>
        run.showProgress(`Reading ${counted(tasks.length + count, 'task')}`),
      );
      read.set(externalId, id);
      tasks = tasks.concat(listing.items);
      unreadable = unreadable.concat(listing.unreadable);
    } catch (error) {
      if (!failedWith(error, 'rejected', 'not-found')) throw error;
      run.report(`The list “${name}” could not be read. ${error.message}`);
    }
  }
  const goneLists = new Set(lists.filter((list) => list.gone).map((list) => list.id));
  return { source: run.source, lists: read, goneLists, tasks, unreadable };
}

/** A listing can miss a task: Apple answers a failed fetch with none, and Google's pages shift. */
async function confirmRemovals(
  run: TaskRun,
  absent: readonly StoredTask[],
  lists: readonly StoredList[],
): Promise<void> {
  for (let start = 0; start < absent.length; start += REMOVAL_BATCH) {
    const removed: string[] = [];
    for (const task of absent.slice(start, start + REMOVAL_BATCH)) {
      const listId = lists.find(({ id }) => id === task.listId)?.externalId;
      if (!listId || task.externalId === null) continue;
      try {
        if (!(await run.service.getTask(listId, task.externalId))) removed.push(task.id);
      } catch (error) {
        if (!failedWith(error, 'rejected')) throw error;
        run.report(`“${displayTitle(task)}” could not be checked. ${error.message}`);
      }
    }
    await run.write(async (writer) =>
      saveTasks(writer, (await readStoredTasks(writer, removed)).map(removedAtSource)),
    );
  }
}

/** Nothing is stored until every list has been read. Returns the tasks that can now be pushed. */
export async function pullTasks(run: TaskRun): Promise<string[]> {
  run.showProgress('Reading lists');
  const lists = await fetchLists(run);
  const pulled = await fetchTasks(run, lists);
  const plan = await run.write(async (writer) => {
    const moment = run.clock();
    const stored = await readTasksOfSource(writer, run.source);
    const planned = planPull(stored, pulled, randomUUID, moment.now);
    await saveLists(writer, lists);
    await saveRemoteChanges(writer, planned.changes, moment);
    return planned;
  });
  for (const title of pulled.unreadable) {
    run.report(`“${displayTitle({ title })}” could not be read, and was skipped.`);
  }
  for (const task of plan.stranded) {
    run.report(`The list for “${displayTitle(task)}” is gone, so it is now a local task.`);
  }
  await confirmRemovals(run, plan.absent, lists);
  return plan.unblocked;
}
