import { contentOf, differingFields } from '@/planner/tasks/fields';
import {
  agreedCopy,
  LOCAL_LIST,
  newTask,
  placedIn,
  type StoredTask,
} from '@/planner/tasks/task-edits';

import {
  acknowledge,
  adopt,
  merge,
  type Merged,
  type RemoteTask,
  removedAtSource,
  type TaskChange,
} from './conflict';
import { type Claims, type KeptPlan, planKeptCopies } from './kept-copies';
import { findCreated, originalsAmong } from './originals';
import { listOf, type Pulled, type PulledList } from './pulled';

export type PullPlan = {
  changes: TaskChange[];
  /** Missing from the listing. Each is asked for by id before it counts as removed. */
  absent: StoredTask[];
  /** New tasks whose list was deleted before they reached it, and that are now local. */
  stranded: StoredTask[];
  /** To be stored after `changes`, on which it builds. */
  kept: KeptPlan;
};

const isSpent = (task: StoredTask): boolean => task.deleted && task.pendingSync === 'none';

/** A task that has left its list may be in the one that failed, where its change must follow it. */
export function mayHaveMoved(task: StoredTask, { lists }: Pulled): boolean {
  return task.pendingSync !== 'none' && lists.some(({ failed }) => failed);
}

function isInStep(task: StoredTask, remote: RemoteTask): boolean {
  return (
    task.pendingSync === 'none' &&
    !task.deleted &&
    task.externalId === remote.id &&
    task.remoteUpdatedAt === remote.updatedAt &&
    task.parentExternalId === (remote.parentId ?? null) &&
    differingFields(task, remote).length === 0
  );
}

/** Null when the source's copy changes nothing. */
export function follow(task: StoredTask, remote: RemoteTask, listId: string): TaskChange | null {
  if (task.listId === listId && isInStep(task, remote)) return null;
  const merged = merge({ ...task, listId }, remote);
  const same = JSON.stringify(merged.after) === JSON.stringify(task);
  return same ? null : { ...merged, before: task, remote };
}

/** `kept` are the account's kept copies, which take their originals before those count as new. */
export function planPull(
  stored: readonly StoredTask[],
  kept: readonly StoredTask[],
  pulled: Pulled,
  newId: () => string,
  now: number,
): PullPlan {
  const plan: Omit<PullPlan, 'kept'> = { changes: [], absent: [], stranded: [] };
  const lists = new Map(pulled.lists.map((list) => [list.id, list]));
  const claimed: Claims['claimed'] = new Map();

  // A task that changed lists can show in both, deleted in the one that it left.
  const unclaimed = new Map<string, RemoteTask>();
  for (const remote of pulled.lists.flatMap(({ listing }) => listing?.items ?? [])) {
    if (!remote.deleted || !unclaimed.has(remote.id)) unclaimed.set(remote.id, remote);
  }

  const take = (task: StoredTask, remote: RemoteTask): void => {
    unclaimed.delete(remote.id);
    claimed.set(remote.id, { task, remote });
  };
  const change = (before: StoredTask, merged: Merged, remote?: RemoteTask): void => {
    if (remote) take(merged.after, remote);
    plan.changes.push({ ...merged, before, remote });
  };
  const remove = (task: StoredTask): void => {
    if (!isSpent(task) && !mayHaveMoved(task, pulled)) change(task, removedAtSource(task));
  };
  const claim = (task: StoredTask, remote: RemoteTask): void => {
    take(task, remote);
    if (remote.deleted) return remove(task);
    const followed = follow(task, remote, listOf(pulled, remote)?.id ?? '');
    if (followed) change(task, followed, remote);
  };

  const unlisted: [StoredTask, PulledList][] = [];
  for (const task of stored) {
    const remote = task.externalId === null ? undefined : unclaimed.get(task.externalId);
    const list = lists.get(task.listId);
    if (remote) claim(task, remote);
    else if (list?.listing && !isSpent(task)) unlisted.push([task, list]);
  }
  const find = originalsAmong([...unclaimed.values()].filter(({ deleted }) => !deleted));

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

  const keptPlan = planKeptCopies(kept, pulled, { claimed, unclaimed }, now);

  for (const remote of unclaimed.values()) {
    const list = listOf(pulled, remote);
    if (remote.deleted || !list) continue;
    const values = { title: remote.title, addedAt: list.caughtUp ? now : null };
    const blank = newTask(newId(), values, { id: list.id, source: pulled.source }, now);
    plan.changes.push({ before: null, after: adopt(blank, remote), remote });
  }
  return { ...plan, kept: keptPlan };
}
