import { DAY } from '@/planner/day/day';
import { contentOf, SYNCED_FIELDS } from '@/planner/tasks/fields';
import type { RemoteSource } from '@/planner/tasks/task';
import {
  agreedCopy,
  LOCAL_LIST,
  newTask,
  placedIn,
  type StoredTask,
  type TargetList,
} from '@/planner/tasks/task-edits';

import type { TaskListing } from '../source';
import {
  acknowledge,
  adopt,
  merge,
  type Merged,
  type RemoteTask,
  removedAtSource,
} from './conflict';
import { editsOf, type Originals, originalsAmong, rejoin, soughtFor } from './originals';

/** One of the source's lists, and what this pull learned of it. */
export type PulledList = {
  id: string;
  externalId: string;
  /** The source no longer lists it. */
  gone: boolean;
  /** Missing for a list that was not read, or not to its end. */
  listing?: TaskListing;
  /** The source confirms that it has no such list, and so none of its tasks. */
  deleted?: boolean;
  failed?: boolean;
};

export type Pulled = {
  source: RemoteSource;
  lists: readonly PulledList[];
  /** Tasks whose push failed a moment ago, and may yet arrive. */
  inDoubt: ReadonlySet<string>;
};

/** `remote` is the source's copy, where the change came from one. */
export type TaskChange = Merged & { before: StoredTask | null; remote?: RemoteTask };

export type PullPlan = {
  changes: TaskChange[];
  /** Missing from the listing. Each is asked for by id before it counts as removed. */
  absent: StoredTask[];
  /** New tasks whose list was deleted before they reached it, and that are now local. */
  stranded: StoredTask[];
};

const isSpent = (task: StoredTask): boolean => task.deleted && task.pendingSync === 'none';

/** A task that has left its list may be in the one that failed, where its change must follow it. */
export function mayHaveMoved(task: StoredTask, { lists }: Pulled): boolean {
  return task.pendingSync !== 'none' && lists.some(({ failed }) => failed);
}

/** Null when the source's copy changes nothing. */
export function follow(task: StoredTask, remote: RemoteTask, listId: string): TaskChange | null {
  const merged = merge({ ...task, listId }, remote);
  const same = JSON.stringify(merged.after) === JSON.stringify(task);
  return same ? null : { ...merged, before: task, remote };
}

/** The task that a create made, if it arrived and only its reply was lost. */
function findCreated(
  { unconfirmed }: StoredTask,
  listId: string,
  find: Originals<RemoteTask>,
): RemoteTask | undefined {
  if (!unconfirmed) return undefined;
  const sought = { externalId: null, listId, createdAt: null, agreed: unconfirmed };
  // The two clocks may differ.
  return find(sought, ({ updatedAt }) => updatedAt >= unconfirmed.at - DAY);
}

/** `kept` are the account's kept copies, which take their originals before those count as new. */
export function planPull(
  stored: readonly StoredTask[],
  kept: readonly StoredTask[],
  pulled: Pulled,
  newId: () => string,
  now: number,
): PullPlan {
  const plan: PullPlan = { changes: [], absent: [], stranded: [] };
  const lists = new Map(pulled.lists.map((list) => [list.id, list]));
  const ourIds = new Map(pulled.lists.map(({ id, externalId }) => [externalId, id]));
  const listOf = ({ listId }: { listId: string }): TargetList => ({
    id: ourIds.get(listId) ?? '',
    source: pulled.source,
  });

  // A task that changed lists can show in both, deleted in the one that it left.
  const unmatched = new Map<string, RemoteTask>();
  for (const remote of pulled.lists.flatMap(({ listing }) => listing?.items ?? [])) {
    if (!remote.deleted || !unmatched.has(remote.id)) unmatched.set(remote.id, remote);
  }

  const change = (before: StoredTask, merged: Merged, remote?: RemoteTask): void => {
    if (remote) unmatched.delete(remote.id);
    plan.changes.push({ ...merged, before, remote });
  };
  const remove = (task: StoredTask): void => {
    if (!isSpent(task) && !mayHaveMoved(task, pulled)) change(task, removedAtSource(task));
  };
  const claim = (task: StoredTask, remote: RemoteTask): void => {
    unmatched.delete(remote.id);
    if (remote.deleted) return remove(task);
    const followed = follow(task, remote, listOf(remote).id);
    if (followed) plan.changes.push(followed);
  };

  const unlisted: [StoredTask, PulledList][] = [];
  for (const task of stored) {
    const remote = task.externalId === null ? undefined : unmatched.get(task.externalId);
    const list = lists.get(task.listId);
    if (remote) claim(task, remote);
    else if (list?.listing && !isSpent(task)) unlisted.push([task, list]);
  }
  const find = originalsAmong([...unmatched.values()].filter(({ deleted }) => !deleted));

  for (const copy of kept) {
    const { origin } = copy;
    if (!origin) continue;
    const joined = (remote: RemoteTask): StoredTask => ({
      ...copy,
      source: pulled.source,
      listId: listOf(remote).id,
      origin: null,
    });
    const original = find(soughtFor(copy, origin));
    const created =
      origin.externalId === null && !original && findCreated(copy, origin.listId, find);
    if (original) {
      change(copy, rejoin(joined(original), origin, original), original);
    } else if (created) {
      change(copy, acknowledge(joined(created), contentOf(created), created), created);
    } else if (origin.externalId === null) {
      const list = lists.get(listOf(origin).id);
      // One that came from a backup has no edits of this device's, and stays local.
      const unsent = editsOf(copy, origin).changedFields.length === SYNCED_FIELDS.length;
      const placement = placedIn(unsent && list && !list.gone ? listOf(origin) : LOCAL_LIST);
      if (!list || list.listing) change(copy, { after: { ...copy, ...placement } });
    }
  }

  for (const [task, list] of unlisted.filter(([{ externalId }]) => externalId !== null)) {
    const agreed = { title: task.title, ...agreedCopy(task) };
    const { externalId, remoteCreatedAt: createdAt } = task;
    const reissued = find({ externalId, listId: list.externalId, createdAt, agreed });
    const leftOut = list.listing?.partial && task.done && task.pendingSync === 'none';
    if (reissued) claim(task, reissued);
    else if (list.deleted) remove(task);
    else if (!leftOut) plan.absent.push(task);
  }

  for (const [task, list] of unlisted.filter(([{ externalId }]) => externalId === null)) {
    // Apple answers a fetch that failed with no reminders.
    const doubtful =
      pulled.inDoubt.has(task.id) ||
      list.listing?.unreadable.includes(task.unconfirmed?.title ?? task.title) ||
      (list.listing?.items.length === 0 && plan.absent.some(({ listId }) => listId === list.id));
    // Even a perfect likeness is no ground for deleting something at the source.
    const created = task.deleted ? undefined : findCreated(task, list.externalId, find);
    if (created) {
      change(task, acknowledge(task, contentOf(created), created), created);
    } else if (task.deleted) {
      change(task, removedAtSource(task));
    } else if (list.gone) {
      plan.stranded.push(task);
      change(task, { after: { ...task, ...placedIn(LOCAL_LIST) } });
    } else if (!doubtful) {
      change(task, { after: { ...task, unconfirmed: null } });
    }
  }

  for (const remote of unmatched.values()) {
    if (remote.deleted) continue;
    const blank = newTask(newId(), { title: remote.title }, listOf(remote), now);
    plan.changes.push({ before: null, after: adopt(blank, remote), remote });
  }
  return plan;
}
