import type { SavedTask } from './backup';

function remoteKey({ origin }: SavedTask): string | null {
  return origin?.externalId ? `${origin.source} ${origin.externalId}` : null;
}

/**
 * This device's task for each of a backup's ids: the one with that id, or else one from the same
 * original. No two share a match, since one day's slots may hold both.
 */
export function sameTasks(
  here: readonly SavedTask[],
  saved: readonly SavedTask[],
): Map<string, SavedTask> {
  const savedIds = new Set(saved.map(({ id }) => id));
  const matches = new Map<string, SavedTask>();
  const unclaimed = new Map<string | null, SavedTask[]>();
  for (const task of here) {
    const key = remoteKey(task);
    if (savedIds.has(task.id)) matches.set(task.id, task);
    else if (key) unclaimed.set(key, [...(unclaimed.get(key) ?? []), task]);
  }
  for (const task of saved) {
    const match = matches.get(task.id) ?? unclaimed.get(remoteKey(task))?.shift();
    if (match) matches.set(task.id, match);
  }
  return matches;
}
