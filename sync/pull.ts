import { randomUUID } from 'expo-crypto';

import { plannerDay } from '@/planner/day/day';
import type { Problem } from '@/planner/sources/problem';
import type { StoredTask } from '@/planner/tasks/task-edits';
import { counted } from '@/planner/text/format';
import type { Reader } from '@/storage/database';
import {
  readLists,
  readListsInUse,
  readProgress,
  saveLists,
  saveProgress,
  type StoredList,
} from '@/storage/lists';
import { orderTasks, readKeptCopies, readStoredTasks, readTasksOfSource } from '@/storage/tasks';
import { readPastSwitches } from '@/storage/unlinking';

import { type RemoteTask, removedAtSource } from './merge/conflict';
import { inSourceOrder } from './merge/order';
import {
  follow,
  mayHaveMoved,
  planPull,
  type Pulled,
  type PulledList,
  type PullPlan,
  type TaskChange,
} from './merge/pull-plan';
import { reissuesIds, rematch } from './merge/rematch';
import { blameItem, saveRemoteChanges, type TaskRun } from './run';
import { failedWith } from './source';

/** Answers by id are stored in batches, so that a rate limit on a long run of them loses little. */
const BATCH = 50;

type List = StoredList & PulledList;

async function skip(run: TaskRun, item: Problem['item'], error: unknown): Promise<void> {
  run.report(await blameItem(run, item, error, () => run.service.listTaskLists()));
}

async function fetchLists(run: TaskRun): Promise<List[]> {
  const listed = await run.service.listTaskLists();
  const stored = (await run.read(readLists)).filter((list) => list.source === run.source);
  const switches = await run.read((reader) => readPastSwitches(reader, run));
  const { pairs, missing } = rematch(run.source, stored, listed);
  return [
    ...pairs.map(({ remote, known }) => ({
      id: known?.id ?? randomUUID(),
      source: run.source,
      externalId: remote.id,
      name: remote.name,
      enabled: known?.enabled ?? switches.get(remote.id) ?? true,
      gone: false,
    })),
    ...missing.map((list) => ({ ...list, externalId: list.externalId ?? '', gone: true })),
  ];
}

/** Those that are switched on, and any other that holds something to follow or to send. */
async function listsToRead(run: TaskRun, lists: readonly List[]): Promise<List[]> {
  const today = plannerDay(run.clock());
  const inUse = await run.read((reader) => readListsInUse(reader, run.source, today));
  const kept = await run.read((reader) => readKeptCopies(reader, run.source, run.accountId));
  const origins = new Set(kept.map(({ origin }) => origin?.listId));
  return lists.filter(({ id, externalId, enabled, gone }) => {
    const use = inUse.find((list) => list.id === id);
    return gone ? use : enabled || use?.needed || origins.has(externalId);
  });
}

/** Notes on each list what came of reading it. */
async function fetchTasks(run: TaskRun, lists: readonly List[]): Promise<void> {
  const progress = await run.read(readProgress);
  let total = 0;
  for (const list of lists) {
    try {
      list.listing = await run.service.listTasks(list.externalId, progress.get(list.id), (count) =>
        run.showProgress(`Reading ${counted(total + count, 'task')}`),
      );
      total += list.listing.items.length;
    } catch (error) {
      if (list.gone && failedWith(error, 'not-found')) {
        list.listing = { items: [], unreadable: [] };
        list.deleted = !reissuesIds(run.source);
      } else {
        list.failed = true;
        await skip(run, { kind: 'list', name: list.name }, error);
      }
    }
  }
}

async function planFor(run: TaskRun, reader: Reader, pulled: Pulled): Promise<PullPlan> {
  const stored = await readTasksOfSource(reader, run.source);
  const kept = await readKeptCopies(reader, run.source, run.accountId);
  return planPull(stored, kept, pulled, randomUUID, run.clock().now);
}

/** A listing can miss a task: Apple answers a failed fetch with none, and Google's pages shift. */
async function askById(
  run: TaskRun,
  tasks: readonly StoredTask[],
  pulled: Pulled,
): Promise<TaskChange[]> {
  const answers = new Map<string, RemoteTask | null>();
  for (const { id, listId, externalId, title } of tasks) {
    const list = pulled.lists.find((candidate) => candidate.id === listId);
    if (!list || externalId === null) continue;
    await run.service.getTask(list.externalId, externalId).then(
      (remote) => answers.set(id, remote),
      (error: unknown) => skip(run, { kind: 'task', name: title }, error),
    );
  }
  return run.write(async (writer) => {
    const changes = (await readStoredTasks(writer, [...answers.keys()])).flatMap(
      (task): TaskChange | [] => {
        const remote = answers.get(task.id);
        if (!remote) {
          return mayHaveMoved(task, pulled) ? [] : { ...removedAtSource(task), before: task };
        }
        const list = pulled.lists.find(({ externalId }) => externalId === remote.listId);
        return follow(task, remote, list?.id ?? task.listId) ?? [];
      },
    );
    await saveRemoteChanges(writer, changes, run.clock());
    return changes;
  });
}

/** Nothing is stored until every list has been tried. Returns the tasks that can now be pushed. */
export async function pullTasks(run: TaskRun, inDoubt: ReadonlySet<string>): Promise<string[]> {
  run.showProgress('Reading lists');
  const lists = await fetchLists(run);
  const pulled: Pulled = { source: run.source, lists, inDoubt };
  await fetchTasks(run, await listsToRead(run, lists));

  // A task that seems deleted may only have moved to a list that is switched off.
  const unread = lists.filter(({ listing, failed, gone }) => !listing && !failed && !gone);
  if (unread.length > 0) {
    const { absent, changes } = await run.read((reader) => planFor(run, reader, pulled));
    if (absent.length > 0 || changes.some(({ after }) => after.deleted)) {
      await fetchTasks(run, unread);
    }
  }

  const { changes, absent, stranded } = await run.write(async (writer) => {
    const plan = await planFor(run, writer, pulled);
    await saveLists(
      writer,
      lists.map(({ listing, ...list }) => list),
    );
    await saveRemoteChanges(writer, plan.changes, run.clock());
    for (const { id, listing } of lists) {
      if (!listing) continue;
      await orderTasks(writer, run.source, inSourceOrder(listing.items));
      const { until, unreadable } = listing;
      if (until !== undefined && unreadable.length === 0) await saveProgress(writer, id, until);
    }
    return plan;
  });
  for (const name of lists.flatMap(({ listing }) => listing?.unreadable ?? [])) {
    run.report({ code: 'malformed', item: { kind: 'task', name } });
  }
  for (const { title: name } of stranded) {
    run.report({ code: 'list-gone', item: { kind: 'task', name } });
  }
  for (let start = 0; start < absent.length; start += BATCH) {
    changes.push(...(await askById(run, absent.slice(start, start + BATCH), pulled)));
  }
  return changes.flatMap(({ after: { id, pendingSync } }) =>
    pendingSync === 'none' || inDoubt.has(id) ? [] : id,
  );
}
