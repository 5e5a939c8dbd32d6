import type { Cache, ScopedMutator } from 'swr';

import { isListed, type Task, withChanges } from '@/planner/tasks/task';
import type { Runtime } from '@/runtime/runtime';
import type { Change, Reader, Topic } from '@/storage/database';
import { readListedTasks, readTasks } from '@/storage/tasks';

/** `key` names the query with its arguments, and `topics` what it depends on. */
export type Query<Result> = {
  key: string;
  topics: readonly Topic[];
  read(reader: Reader): Promise<Result>;
};

export function tasksQuery(done: boolean): Query<Task[]> {
  return {
    key: done ? 'done tasks' : 'open tasks',
    topics: ['tasks', 'lists'],
    read: (reader) => readListedTasks(reader, done),
  };
}

/** The one road from a write, the user's or a sync's, to the screens. */
export type QueryCache = {
  read<Result>(query: Query<Result>): Promise<Result>;
  /** A write has outdated the cached result, and nothing has read it again. */
  isStale(query: Query<unknown>): boolean;
  /** Reads these now, and again after each write, whether or not a screen shows them. */
  keepFresh(queries: readonly Query<unknown>[]): void;
  /** Follows the runtime's writes, until the returned call. */
  watch(): () => void;
};

/** Past this many changed tasks, reading the whole list again is no slower than patching it. */
const PATCH_LIMIT = 500;

export function createQueryCache(
  { database, commands: { freshTicks } }: Runtime,
  { cache, mutate }: { cache: Cache; mutate: ScopedMutator },
): QueryCache {
  const known = new Map<string, Query<unknown>>();
  const stale = new Set<string>();
  const reading = new Map<string, Promise<unknown>>();
  let keptFresh = new Set<string>();

  function read<Result>(query: Query<Result>): Promise<Result> {
    known.set(query.key, query);
    stale.delete(query.key);
    const result = database.read(query.read);
    reading.set(query.key, result);
    void result
      .catch(() => stale.add(query.key))
      .then(() => reading.get(query.key) === result && reading.delete(query.key));
    return result;
  }

  function refresh(query: Query<unknown>): Promise<unknown> {
    stale.add(query.key);
    // Without data, SWR reads again only for a hook that is mounted.
    if (!keptFresh.has(query.key)) return mutate(query.key);
    return mutate(query.key, read(query), false).catch(() => mutate(query.key));
  }

  /** One tick must not cost a reading of 2,000 tasks, so the two long lists are patched in place. */
  function patch(done: boolean, changed: readonly Task[]): Promise<unknown> {
    const query = tasksQuery(done);
    const tasks = cache.get(query.key)?.data as Task[] | undefined;
    // SWR discards a read that a patch overtakes.
    if (!tasks || stale.has(query.key) || reading.has(query.key)) {
      return refresh(query);
    }
    const lingers = ({ id }: Task): boolean =>
      freshTicks.getState().has(id) && tasks.some((task) => task.id === id);
    const belongs = (task: Task): boolean =>
      isListed(task) && (task.done === done || lingers(task));
    return mutate(query.key, withChanges(tasks, changed, belongs), false);
  }

  async function patchLists(ids: readonly string[]): Promise<void> {
    // A subtask's row names its parent.
    const subtasks = [false, true]
      .flatMap(
        (done) =>
          (cache.get(tasksQuery(done).key)?.data as Task[] | undefined)?.filter(
            ({ parent }) => parent && ids.includes(parent.id),
          ) ?? [],
      )
      .map(({ id }) => id);
    const changed = await database
      .read((reader) => readTasks(reader, ids.concat(subtasks)))
      .catch(() => null);
    await Promise.all(
      [false, true].map((done) => (changed ? patch(done, changed) : refresh(tasksQuery(done)))),
    );
  }

  function refreshAfter({ topics, taskIds }: Change): Promise<unknown> {
    const patchable = !topics.has('lists') && taskIds.length > 0 && taskIds.length <= PATCH_LIMIT;
    const patched = patchable ? [false, true].map((done) => tasksQuery(done).key) : [];
    const affected = [...known.values()].filter(
      (query) => !patched.includes(query.key) && query.topics.some((topic) => topics.has(topic)),
    );
    return Promise.all([patchable && patchLists(taskIds), ...affected.map(refresh)]);
  }

  return {
    read,
    isStale: ({ key }) => stale.has(key),
    keepFresh(queries) {
      keptFresh = new Set(queries.map(({ key }) => key));
      queries.filter(({ key }) => !known.has(key) || stale.has(key)).forEach(refresh);
    },
    watch() {
      const stops = [
        database.onChange(refreshAfter),
        freshTicks.subscribe((now, before) => {
          const settled = [...before.keys()].filter((id) => !now.has(id));
          if (settled.length > 0) void patchLists(settled);
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
