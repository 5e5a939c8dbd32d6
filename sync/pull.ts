import { randomUUID } from 'expo-crypto';

import { plannerDay } from '@/planner/day/day';
import type { StoredTask } from '@/planner/tasks/task-edits';
import type { Reader, Writer } from '@/storage/database';
import { followTasks, handOverSlots } from '@/storage/day-record';
import { readKeptCopies } from '@/storage/kept-copies';
import { saveLists } from '@/storage/lists';
import { type ListProgress, saveProgress } from '@/storage/sync-state';
import { orderTasks, readStoredTasks, readTasksOfSource } from '@/storage/tasks';

import { fetchLists, fetchTasks, type List, listsToRead, skip } from './fetch-lists';
import { type RemoteTask, removedAtSource, type TaskChange } from './merge/conflict';
import { isUnsettled, orphaned } from './merge/kept-copies';
import { inSourceOrder } from './merge/order';
import { follow, mayHaveMoved, planPull, type PullPlan } from './merge/pull-plan';
import { listOf, type Pulled } from './merge/pulled';
import { saveRemoteChanges, type TaskRun } from './run';

/** Answers by id are stored in batches, so that a rate limit on a long run of them loses little. */
const BATCH = 50;

async function planFor(run: TaskRun, reader: Reader, pulled: Pulled): Promise<PullPlan> {
  const stored = await readTasksOfSource(reader, run.source);
  const kept = await readKeptCopies(reader, run, plannerDay(run.clock()));
  return planPull(stored, kept, pulled, randomUUID, run.clock().now);
}

/** A listing can miss a task: Apple answers a failed fetch with none, and Google's pages shift. */
async function askById(
  run: TaskRun,
  tasks: readonly StoredTask[],
  pulled: Pulled,
): Promise<TaskChange[]> {
  const answers = new Map<string, RemoteTask | null>();
  for (const { id, title, origin, ...task } of tasks) {
    const { externalId } = origin ?? task;
    const listId =
      origin?.listId ?? pulled.lists.find((list) => list.id === task.listId)?.externalId;
    if (listId === undefined || externalId === null) continue;
    await run.service.getTask(listId, externalId).then(
      (remote) => answers.set(id, remote),
      (error: unknown) => skip(run, { kind: 'task', name: title }, error),
    );
  }
  return run.write(async (writer) => {
    const changes = (await readStoredTasks(writer, [...answers.keys()])).flatMap(
      (task): TaskChange | [] => {
        const remote = answers.get(task.id);
        if (task.source === 'local') return !remote && isUnsettled(task) ? orphaned(task) : [];
        // A kept copy that the user has just moved to a list is now a new task.
        if (task.externalId === null) return [];
        if (!remote) {
          return mayHaveMoved(task, pulled) ? [] : { ...removedAtSource(task), before: task };
        }
        return follow(task, remote, listOf(pulled, remote)?.id ?? task.listId) ?? [];
      },
    );
    await saveRemoteChanges(writer, changes, run.clock());
    return changes;
  });
}

function progressOf(list: List, { absent }: PullPlan): ListProgress {
  const { id, listing, readUntil, caughtUp, enabled } = list;
  if (!listing) return { id, readUntil, caughtUp: caughtUp && enabled, digest: null };
  const readable = listing.unreadable.length === 0;
  const inStep = readable && absent.every(({ listId }) => listId !== id);
  return {
    id,
    readUntil: readable ? (listing.until ?? null) : readUntil,
    caughtUp: enabled,
    digest: (inStep && list.fetched?.digest) || null,
  };
}

async function store(
  run: TaskRun,
  writer: Writer,
  lists: readonly List[],
  plan: PullPlan,
): Promise<void> {
  const altered = lists.filter((list) => list.altered).map(({ listing, fetched, ...list }) => list);
  if (altered.length > 0) await saveLists(writer, altered);
  await saveRemoteChanges(writer, plan.changes, run.clock());
  const { changes, moves } = plan.kept;
  if (changes.length > 0) {
    await handOverSlots(writer, moves);
    await saveRemoteChanges(writer, changes, run.clock());
    await followTasks(
      writer,
      plannerDay(run.clock()),
      moves.map(({ to }) => to),
    );
  }
  for (const { listing } of lists.filter(hasChanged)) {
    await orderTasks(writer, run.source, inSourceOrder(listing?.items ?? []));
  }
  await saveProgress(
    writer,
    lists.map((list) => progressOf(list, plan)),
  );
}

function hasChanged({ fetched, digest }: List): boolean {
  return fetched !== undefined && (fetched.changed || fetched.digest !== digest);
}

/** Nothing is stored until every list has been tried. Returns the tasks that can now be pushed. */
export async function pullTasks(run: TaskRun, inDoubt: ReadonlySet<string>): Promise<string[]> {
  run.showProgress('Reading lists');
  const [lists, copies] = await Promise.all([
    fetchLists(run),
    run.read((reader) => readKeptCopies(reader, run, plannerDay(run.clock()))),
  ]);
  await fetchTasks(run, await listsToRead(run, lists, copies), copies);
  if (!copies.some(isUnsettled) && !lists.some((list) => list.altered || hasChanged(list)))
    return [];

  const pulled: Pulled = { source: run.source, lists, inDoubt };
  for (const list of lists) list.listing = list.fetched?.parse();
  // A task that seems deleted may only have moved to a list that is switched off.
  const unread = lists.filter(({ listing, failed, gone }) => !listing && !failed && !gone);
  if (unread.length > 0) {
    const { absent, changes, kept } = await run.read((reader) => planFor(run, reader, pulled));
    if (absent.length > 0 || kept.waiting || changes.some(({ after }) => after.deleted)) {
      await fetchTasks(run, unread, copies);
      for (const list of unread) list.listing = list.fetched?.parse();
    }
  }

  const { kept, ...plan } = await run.write(async (writer) => {
    const planned = await planFor(run, writer, pulled);
    await store(run, writer, lists, planned);
    return planned;
  });
  const changes = [...plan.changes, ...kept.changes];
  const absent = [...plan.absent, ...kept.unlisted];
  for (const name of lists.flatMap(({ listing }) => listing?.unreadable ?? [])) {
    run.report({ code: 'malformed', item: { kind: 'task', name } });
  }
  for (const { title: name } of [...plan.stranded, ...kept.stranded]) {
    run.report({ code: 'list-gone', item: { kind: 'task', name } });
  }
  for (let start = 0; start < absent.length; start += BATCH) {
    changes.push(...(await askById(run, absent.slice(start, start + BATCH), pulled)));
  }
  return changes.flatMap(({ after: { id, pendingSync } }) =>
    pendingSync === 'none' || inDoubt.has(id) ? [] : id,
  );
}
