// Finding a task again at its source, on proof alone: when in doubt, both are kept.
import { DAY } from '@/planner/day/day';
import { SYNCED_FIELDS, type TaskContent } from '@/planner/tasks/fields';
import type { Origin, StoredTask } from '@/planner/tasks/task-edits';

import type { RemoteTask } from './conflict';

type Sought = Pick<Origin, 'externalId' | 'listId' | 'createdAt' | 'agreed' | 'maybeSent'>;

/** An iCloud resync changes a reminder's id, but not when it was made. */
const byBirth = (createdAt: number | null, title?: string): string =>
  JSON.stringify(['born', createdAt, title]);

const byContent = (listId: string, content: Partial<TaskContent>): string =>
  JSON.stringify(['holds', listId, SYNCED_FIELDS.map((field) => content[field])]);

const byTitle = (listId: string, title: string): string =>
  JSON.stringify(['called', listId, title]);

export type Originals = (
  sought: Sought,
  accepts?: (task: RemoteTask) => boolean,
) => RemoteTask | undefined;

/**
 * A search that gives each candidate out once. A task with no id is known by all its content, and a
 * backup's also by its title.
 */
export function originalsAmong(candidates: Iterable<RemoteTask>): Originals {
  const index = new Map<string, RemoteTask[]>();
  for (const task of candidates) {
    const keys = [task.id, byContent(task.listId, task), byTitle(task.listId, task.title)];
    if (task.createdAt !== null) keys.push(byBirth(task.createdAt, task.title));
    for (const key of keys) {
      if (!index.has(key)) index.set(key, []);
      index.get(key)?.push(task);
    }
  }
  const taken = new Set<RemoteTask>();
  return ({ externalId, listId, createdAt, agreed, maybeSent }, accepts = () => true) => {
    const keys =
      externalId === null
        ? [
            byContent(listId, agreed),
            ...(maybeSent?.titles ?? []).map((title) => byTitle(listId, title)),
          ]
        : [externalId, byBirth(createdAt, agreed.title)];
    const found = keys
      .flatMap((key) => index.get(key) ?? [])
      .find((task) => !taken.has(task) && accepts(task));
    if (found) taken.add(found);
    return found;
  };
}

/** With a day to spare, since the two clocks may differ. */
const touchedSince = (remote: RemoteTask, at: number): boolean => remote.updatedAt >= at - DAY;

/** The task that a create made, if it arrived and only its reply was lost. */
export function findCreated(
  { unconfirmed }: StoredTask,
  listId: string,
  find: Originals,
): RemoteTask | undefined {
  if (!unconfirmed) return undefined;
  const sought = { externalId: null, listId, createdAt: null, agreed: unconfirmed };
  return find(sought, (remote) => touchedSince(remote, unconfirmed.at));
}

export function findOriginal(origin: Origin, find: Originals): RemoteTask | undefined {
  const { externalId, maybeSent, updatedAt } = origin;
  if (!maybeSent) return externalId === null ? undefined : find(origin);
  return find(
    origin,
    (remote) => !maybeSent.namesakes.includes(remote.id) && touchedSince(remote, updatedAt ?? 0),
  );
}
