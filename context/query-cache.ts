import type { Cache, ScopedMutator } from 'swr';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Task } from '@/planner/tasks/task';
import type { Change, Database, Reader, Topic } from '@/storage/database';
import { readTasks } from '@/storage/tasks';

/** `key` names the query with its arguments, and `topics` what it depends on. */
export type Query<Result> = {
  key: string;
  topics: readonly Topic[];
  read(reader: Reader): Promise<Result>;
  /** Takes in a few changed tasks, so that one tick does not cost a reading of 2,000. */
  patch?(result: Result, changed: readonly Task[]): Result;
};

/** The one road from a write, the user's or a sync's, to the screens. */
export type QueryCache = {
  /** Reads the query and keeps it fresh until the returned call. It is dropped with its last holder. */
  hold(query: Query<unknown>): () => void;
  peek<Result>(query: Query<Result>): Result | undefined;
  /** Counts the writes after which lists lay themselves out again. */
  rearrangements: StoreApi<number>;
  /** Follows the runtime's writes, until the returned call. */
  watch(): () => void;
};

/** Past this many changed tasks, reading the whole list again is no slower than patching it. */
const PATCH_LIMIT = 500;

/** `fresh` is false until the first read, and after one that failed. */
type Held = { query: Query<unknown>; holders: number; fresh: boolean };

export function createQueryCache(
  database: Database,
  { cache, mutate }: { cache: Cache; mutate: ScopedMutator },
  onError: (error: unknown) => void,
): QueryCache {
  const held = new Map<string, Held>();
  const rearrangements = createStore(() => 0);
  const peek: QueryCache['peek'] = ({ key }) => cache.get(key)?.data;

  /** Reads side by side and shows all results at once, so that a write costs the screens one render. */
  async function refresh(entries: readonly Held[], change?: Change): Promise<void> {
    const ids =
      change && !change.topics.has('lists') && change.taskIds.length <= PATCH_LIMIT
        ? change.taskIds
        : [];
    try {
      await database.read(async (reader) => {
        let changed: Promise<Task[]> | undefined;
        const live = entries.filter((entry) => held.get(entry.query.key) === entry);
        const results = await Promise.all(
          live.map(async ({ query, fresh }) =>
            fresh && query.patch && ids.length > 0
              ? query.patch(peek(query), await (changed ??= readTasks(reader, ids)))
              : query.read(reader),
          ),
        );
        live.forEach((entry, index) => {
          entry.fresh = true;
          if (held.get(entry.query.key) === entry)
            void mutate(entry.query.key, results[index], false);
        });
        if (change?.rearranges) rearrangements.setState((count) => count + 1);
      });
    } catch (error) {
      for (const entry of entries) entry.fresh = false;
      onError(error);
    }
  }

  return {
    peek,
    rearrangements,
    hold(query) {
      const known = held.get(query.key);
      const entry = known ?? { query, holders: 0, fresh: false };
      held.set(query.key, entry);
      entry.holders++;
      if (!known) void refresh([entry]);
      return () => {
        entry.holders--;
        // The next screen may take it over in the same commit.
        void Promise.resolve().then(() => {
          if (entry.holders === 0 && held.get(query.key) === entry && held.delete(query.key))
            cache.delete(query.key);
        });
      };
    },
    watch: () =>
      database.onChange((change) => {
        const affected = ({ query, fresh }: Held): boolean =>
          !fresh || query.topics.some((topic) => change.topics.has(topic));
        return refresh([...held.values()].filter(affected), change);
      }),
  };
}
