// The first half of a pull: asking the source. Nothing is stored here.
import { randomUUID } from 'expo-crypto';

import { plannerDay } from '@/planner/day/day';
import type { Problem } from '@/planner/sources/problem';
import type { StoredTask } from '@/planner/tasks/task-edits';
import { counted } from '@/planner/text/format';
import { readListsInUse, readSyncedLists, type SyncedList } from '@/storage/sync-state';
import { readPastSwitches } from '@/storage/unlinking';

import { isUnsettled } from './merge/kept-copies';
import type { PulledList } from './merge/pulled';
import { reissuesIds, rematch } from './merge/rematch';
import { blameItem, sideBySide, type TaskRun } from './run';
import { failedWith, type FetchedTasks } from './source';

export type List = SyncedList &
  PulledList & {
    /** It is new, or has been renamed or deleted, since it was stored. */
    altered: boolean;
    fetched?: FetchedTasks;
  };

export async function skip(run: TaskRun, item: Problem['item'], error: unknown): Promise<void> {
  run.report(await blameItem(run, item, error, () => run.service.listTaskLists()));
}

export async function fetchLists(run: TaskRun): Promise<List[]> {
  const [listed, stored] = await Promise.all([
    run.service.listTaskLists(),
    run.read((reader) => readSyncedLists(reader, run.source)),
  ]);
  const { pairs, missing } = rematch(run.source, stored, listed);
  const switches = pairs.every(({ known }) => known)
    ? undefined
    : await run.read((reader) => readPastSwitches(reader, run));
  return [
    ...pairs.map(({ remote: { id: externalId, name }, known }) => ({
      ...(known ?? {
        id: randomUUID(),
        source: run.source,
        enabled: switches?.get(externalId) ?? true,
        // In a list that was made after the first sync, every task counts as just added.
        caughtUp: stored.length > 0,
        readUntil: null,
        digest: null,
      }),
      externalId,
      name,
      gone: false,
      altered: !known || known.gone || known.externalId !== externalId || known.name !== name,
    })),
    ...missing.map((list) => ({ ...list, gone: true, altered: !list.gone })),
  ];
}

/** Those that are switched on, and any other that holds something to follow or to send. */
export async function listsToRead(
  run: TaskRun,
  lists: readonly List[],
  kept: readonly StoredTask[],
): Promise<readonly List[]> {
  if (lists.every(({ enabled, gone }) => enabled && !gone)) return lists;
  const today = plannerDay(run.clock());
  const inUse = await run.read((reader) => readListsInUse(reader, run.source, today));
  const origins = new Set(kept.map(({ origin }) => !origin?.orphan && origin?.listId));
  return lists.filter(({ id, externalId, enabled, gone }) => {
    const use = inUse.find((list) => list.id === id);
    return gone ? use : enabled || use?.needed || origins.has(externalId);
  });
}

const NO_TASKS: FetchedTasks = {
  digest: '',
  changed: true,
  parse: () => ({ items: [], unreadable: [] }),
};

/** Notes on each list what came of reading it. */
export async function fetchTasks(
  run: TaskRun,
  lists: readonly List[],
  kept: readonly StoredTask[],
): Promise<void> {
  // A copy's original may have been finished or deleted long ago.
  const whole = kept.some(isUnsettled);
  let total = 0;
  const onPage = (count: number): void =>
    run.showProgress(`Reading ${counted((total += count), 'task')}`);
  await sideBySide(lists, async (list) => {
    try {
      list.fetched = await (whole || list.gone || list.readUntil === null
        ? run.service.listTasks(list.externalId, undefined, onPage)
        : run.service.listTasks(list.externalId, list.readUntil));
    } catch (error) {
      if (list.gone && failedWith(error, 'not-found')) {
        list.fetched = NO_TASKS;
        list.deleted = !reissuesIds(run.source);
      } else {
        list.failed = true;
        await skip(run, { kind: 'list', name: list.name }, error);
      }
    }
  });
}
