import type { SavedTask } from './backup';

type Key = (task: SavedTask) => string | null;

const KEYS: readonly Key[] = [
  ({ id }) => id,
  ({ origin }) => (origin?.externalId ? `${origin.source} ${origin.externalId}` : null),
  // One reminder has another id on each of Apple's devices, but the same time of creation.
  ({ origin }) =>
    origin?.createdAt ? `${origin.source} ${origin.createdAt} ${origin.agreed.title}` : null,
];

/**
 * This device's task for each of a backup's ids: the one with that id or from the same original,
 * and a deleted one only for want of another. No two share a match, since a day's slots may hold both.
 */
export function sameTasks(
  here: readonly SavedTask[],
  saved: readonly SavedTask[],
): Map<string, SavedTask> {
  const matches = new Map<string, SavedTask>();
  const taken = new Set<SavedTask>();

  function matchBy(keyOf: Key, deleted: boolean): void {
    const free = here.filter((task) => task.deleted === deleted && !taken.has(task));
    if (free.length === 0) return;
    const byKey = new Map(free.map((task) => [keyOf(task), task]));
    byKey.delete(null);
    for (const task of saved) {
      const match = matches.has(task.id) ? undefined : byKey.get(keyOf(task));
      if (!match || taken.has(match)) continue;
      matches.set(task.id, match);
      taken.add(match);
    }
  }

  for (const deleted of [false, true]) for (const keyOf of KEYS) matchBy(keyOf, deleted);
  return matches;
}
