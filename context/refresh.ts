import type { Cache, ScopedMutator } from 'swr';

import { isListed, type Task, withChanges } from '@/planner/tasks/task';
import type { Change, Database, Topic } from '@/storage/database';
import { readTasks } from '@/storage/tasks';

/** A query's key names the topics that it depends on, then the query and its arguments. */
export type QueryKey = readonly [topics: readonly Topic[], ...name: (string | number)[]];

export function tasksKey(done: boolean): string {
  return done ? 'done-tasks' : 'open-tasks';
}

type Swr = { cache: Cache; mutate: ScopedMutator };

/** Past this many changed tasks, reading the whole list again is no slower than patching it. */
const PATCH_LIMIT = 500;

/** One tick must not cost a reading of 2,000 tasks, so the two long lists are patched in place. */
async function refreshTasks(change: Change, database: Database, swr: Swr): Promise<void> {
  const patchable = !change.topics.has('lists') && change.taskIds.length <= PATCH_LIMIT;
  const changed = patchable
    ? await database.read((reader) => readTasks(reader, change.taskIds)).catch(() => null)
    : null;
  const refreshList = (done: boolean): Promise<unknown> => {
    const key = tasksKey(done);
    const entry = swr.cache.get(key);
    // SWR discards a read that a patch overtakes.
    if (!changed || !entry?.data || entry.isValidating) return swr.mutate(key);
    const belongs = (task: Task): boolean => isListed(task) && task.done === done;
    return swr.mutate(key, withChanges(entry.data as Task[], changed, belongs), false);
  };
  await Promise.all([refreshList(false), refreshList(true)]);
}

/** The one road from a write, the user's or a sync's, to the screens. */
export async function refreshAfter(change: Change, database: Database, swr: Swr): Promise<void> {
  const isAffected = (key: unknown): boolean =>
    Array.isArray(key) && (key as unknown as QueryKey)[0].some((topic) => change.topics.has(topic));
  const tasksChanged = change.topics.has('tasks') || change.topics.has('lists');
  await Promise.all([swr.mutate(isAffected), tasksChanged && refreshTasks(change, database, swr)]);
}
