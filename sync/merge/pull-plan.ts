import { DAY } from '@/planner/day/day';
import { differingFields, type RemoteSource } from '@/planner/tasks/task';
import { LOCAL_LIST, newTask, placedIn, type StoredTask } from '@/planner/tasks/task-edits';

import { adopt, type RemoteTask, removedAtSource, sameContent } from './conflict';

/** Everything that one pull saw. */
export type Pulled = {
  source: RemoteSource;
  /** Our id for each list that was read to its end, by the source's id. */
  lists: ReadonlyMap<string, string>;
  /** Our ids for the lists that the source no longer has. */
  goneLists: ReadonlySet<string>;
  tasks: readonly RemoteTask[];
  /** The titles of tasks that could not be read. */
  unreadable: readonly string[];
};

/** `remote` is the source's copy, where the change came from one. */
export type TaskChange = { before: StoredTask | null; after: StoredTask; remote?: RemoteTask };

export type PullPlan = {
  changes: TaskChange[];
  /** Missing from the listing. Each is asked for by id before it counts as removed. */
  absent: StoredTask[];
  /** Pending tasks whose push had to wait for this pull. */
  unblocked: string[];
  /** New tasks whose list was deleted before they reached it, and that are now local. */
  stranded: StoredTask[];
};

/** The task that a create made, if it arrived and only its reply was lost. */
function findCreated(
  unconfirmed: NonNullable<StoredTask['unconfirmed']>,
  strangers: readonly RemoteTask[],
): RemoteTask | undefined {
  // The clocks may differ, but only a task that is just what was sent gets the benefit of that.
  const twin = strangers.find(
    (remote) =>
      !remote.deleted &&
      sameContent(remote, unconfirmed) &&
      remote.updatedAt >= unconfirmed.at - DAY,
  );
  const edited = strangers.filter(
    ({ title, updatedAt }) => title === unconfirmed.title && updatedAt >= unconfirmed.at,
  );
  return twin ?? edited.find((remote) => !remote.deleted) ?? edited[0];
}

/** The same reminder under the new id that a full iCloud resync gave it. */
function findReissued(task: StoredTask, bornThen: readonly RemoteTask[]): RemoteTask | undefined {
  const renamedHere = task.changedFields.includes('title') && bornThen.length === 1;
  return renamedHere ? bornThen[0] : bornThen.find((remote) => remote.title === task.title);
}

function merge(task: StoredTask, remote: RemoteTask, listId: string): StoredTask {
  if (remote.deleted) {
    return task.deleted && task.pendingSync === 'none'
      ? task
      : removedAtSource({ ...task, externalId: remote.id });
  }
  if (task.externalId === null && task.unconfirmed) {
    return {
      ...task,
      externalId: remote.id,
      remoteCreatedAt: remote.createdAt,
      pendingSync: task.deleted ? 'delete' : 'update',
      changedFields: differingFields(task, task.unconfirmed),
    };
  }
  const inPlace = task.externalId === remote.id && task.listId === listId;
  // Pending changes are weighed against the source by their push.
  if (task.pendingSync !== 'none')
    return inPlace ? task : { ...task, externalId: remote.id, listId };
  const unchanged =
    inPlace &&
    !task.deleted &&
    task.remoteUpdatedAt === remote.updatedAt &&
    sameContent(task, remote);
  return unchanged ? task : adopt({ ...task, listId }, remote);
}

export function planPull(
  stored: readonly StoredTask[],
  pulled: Pulled,
  newId: () => string,
  now: number,
): PullPlan {
  const plan: PullPlan = { changes: [], absent: [], unblocked: [], stranded: [] };
  const covered = new Set([...pulled.lists.values(), ...pulled.goneLists]);
  const listIdOf = (remote: RemoteTask): string => pulled.lists.get(remote.listId) ?? '';

  // A task that changed lists can show in both, deleted in the one that it left.
  const strangers = new Map<string, RemoteTask>();
  for (const remote of pulled.tasks) {
    if (!remote.deleted || !strangers.has(remote.id)) strangers.set(remote.id, remote);
  }

  const change = (before: StoredTask, after: StoredTask, remote?: RemoteTask): void => {
    if (after === before) return;
    plan.changes.push({ before, after, remote });
    if (after.pendingSync !== 'none') plan.unblocked.push(after.id);
  };
  const claim = (task: StoredTask, remote: RemoteTask): void => {
    strangers.delete(remote.id);
    change(task, merge(task, remote, listIdOf(remote)), remote);
  };

  const unlisted: StoredTask[] = [];
  for (const task of stored) {
    const remote = task.externalId === null ? undefined : strangers.get(task.externalId);
    if (remote) claim(task, remote);
    else if (covered.has(task.listId)) unlisted.push(task);
  }

  const byBirth = new Map<number | null, RemoteTask[]>();
  for (const remote of strangers.values()) {
    if (remote.createdAt === null) continue;
    const bornThen = byBirth.get(remote.createdAt);
    if (bornThen) bornThen.push(remote);
    else byBirth.set(remote.createdAt, [remote]);
  }

  // Tasks still in use choose first, so that a deleted namesake cannot take their match.
  const isSpent = (task: StoredTask): boolean => task.deleted && task.pendingSync === 'none';
  unlisted.sort((a, b) => Number(isSpent(a)) - Number(isSpent(b)));

  for (const task of unlisted.filter(({ externalId }) => externalId !== null)) {
    const bornThen = (byBirth.get(task.remoteCreatedAt) ?? []).filter(({ id }) =>
      strangers.has(id),
    );
    const reissued = findReissued(task, bornThen);
    if (reissued) claim(task, reissued);
    else if (task.pendingSync === 'delete') plan.absent.push(task);
    else if (!task.deleted && pulled.unreadable.length === 0) plan.absent.push(task);
  }

  // A listing that misses known tasks may have missed a lost create too, so that waits a sync.
  const doubtful = new Set(plan.absent.map(({ listId }) => listId));
  const neverArrived = ({ unconfirmed, listId }: StoredTask): boolean =>
    unconfirmed !== null && !doubtful.has(listId) && !pulled.unreadable.includes(unconfirmed.title);

  for (const task of unlisted.filter(({ externalId }) => externalId === null)) {
    const inList = (remote: RemoteTask): boolean => listIdOf(remote) === task.listId;
    const created =
      task.unconfirmed && findCreated(task.unconfirmed, [...strangers.values()].filter(inList));
    if (created) {
      claim(task, created);
    } else if (task.deleted) {
      if (neverArrived(task)) change(task, removedAtSource(task));
    } else if (pulled.goneLists.has(task.listId)) {
      plan.stranded.push(task);
      change(task, { ...task, ...placedIn(LOCAL_LIST) });
    } else if (neverArrived(task)) {
      change(task, { ...task, unconfirmed: null });
    }
  }

  for (const remote of strangers.values()) {
    if (remote.deleted) continue;
    const list = { id: listIdOf(remote), source: pulled.source };
    const blank = newTask(newId(), { title: remote.title }, list, now);
    plan.changes.push({ before: null, after: adopt(blank, remote), remote });
  }
  return plan;
}
