// What a pull means for the copies that an unlink or a restore left behind.
import {
  contentOf,
  FIELD_NAMES,
  fieldsOf,
  INITIAL_VALUES,
  TASK_FIELDS,
} from '@/planner/tasks/fields';
import { deleteTask, type Origin, placedIn, type StoredTask } from '@/planner/tasks/task-edits';

import { acknowledge, adopt, type RemoteTask, type TaskChange } from './conflict';
import { findCreated, findOriginal, originalsAmong } from './originals';
import { listOf, type Pulled } from './pulled';
import { rejoin } from './rejoin';
import { reissuesIds } from './rematch';

export type KeptPlan = {
  changes: TaskChange[];
  /** Copies whose original was here already, and that hand it their slots. */
  moves: { from: string; to: string }[];
  /** In no listing. Each original is asked for by id before it counts as deleted. */
  unlisted: StoredTask[];
  /** Unsent tasks whose list has been deleted, and that stay local. */
  stranded: StoredTask[];
  /** Some copy cannot be settled until every list has been read whole. */
  waiting: boolean;
};

/** The source's tasks by its ids: those that a task here stands for, with that task, and the rest. */
export type Claims = {
  claimed: Map<string, { remote: RemoteTask; task: StoredTask }>;
  unclaimed: Map<string, RemoteTask>;
};

const UNSYNCED_FIELDS = FIELD_NAMES.filter((name) => !('synced' in TASK_FIELDS[name]));

/** No sync has found this copy's original yet, or found that it is gone. */
export function isUnsettled({ origin, deleted }: StoredTask): boolean {
  return !deleted && !origin?.orphan;
}

export function orphaned(copy: StoredTask): TaskChange {
  const { origin } = copy;
  return { before: copy, after: { ...copy, origin: origin && { ...origin, orphan: 'undecided' } } };
}

/** Left by an unlink before it had an id. Unlike a backup's, no other device can have sent it. */
const isOwnUnsent = (origin: Origin): boolean => origin.externalId === null && !origin.maybeSent;

/** Where the source has given its lists new ids, the origin's list is known by its name. */
function withCurrentList(origin: Origin, pulled: Pulled): Origin {
  if (!reissuesIds(pulled.source) || listOf(pulled, origin)) return origin;
  const list = pulled.lists.find(({ name, gone }) => !gone && name === origin.listName);
  return list ? { ...origin, listId: list.externalId } : origin;
}

/** Copies take their originals out of `unclaimed`, before those count as new. */
export function planKeptCopies(
  kept: readonly StoredTask[],
  pulled: Pulled,
  { claimed, unclaimed }: Claims,
  now: number,
): KeptPlan {
  const plan: KeptPlan = { changes: [], moves: [], unlisted: [], stranded: [], waiting: false };
  if (kept.length === 0) return plan;
  const { source } = pulled;
  const listed = [...unclaimed.values(), ...[...claimed.values()].map(({ remote }) => remote)];
  const amongLive = originalsAmong(listed.filter(({ deleted }) => !deleted));
  const amongDeleted = originalsAmong(listed.filter(({ deleted }) => deleted));
  const allReadWhole = pulled.lists.every(
    ({ gone, listing }) => gone || (listing && !listing.partial),
  );

  function joined(copy: StoredTask, origin: Origin, remote: RemoteTask): TaskChange {
    const listId = listOf(pulled, remote)?.id ?? '';
    const before = { ...copy, source, listId, origin: null, repeat: null };
    if (copy.deleted) return { before, after: adopt(before, remote), remote };
    return isOwnUnsent(origin)
      ? { ...acknowledge(before, contentOf(remote), remote), before, remote }
      : rejoin(before, origin, remote);
  }

  function foldInto(task: StoredTask, copy: StoredTask, origin: Origin, remote: RemoteTask): void {
    const ownValues = UNSYNCED_FIELDS.filter((name) => task[name] !== INITIAL_VALUES[name]);
    const change = joined({ ...copy, ...fieldsOf(task, ownValues), id: task.id }, origin, remote);
    // Its own changes go out first, so that neither set overwrites the other unseen.
    if (task.pendingSync === 'none') plan.changes.push(change);
    else if (task.deleted || change.lost || change.after.pendingSync !== 'none') return;
    plan.changes.push({ before: copy, after: deleteTask(copy, now) });
    plan.moves.push({ from: copy.id, to: task.id });
  }

  function rejoins(copy: StoredTask, origin: Origin): boolean {
    const remote = isOwnUnsent(origin)
      ? findCreated(copy, origin.listId, (sought, accepts) =>
          amongLive(sought, (task) => unclaimed.has(task.id) && Boolean(accepts?.(task))),
        )
      : findOriginal(origin, amongLive);
    if (!remote) return false;
    const twin = claimed.get(remote.id)?.task;
    unclaimed.delete(remote.id);
    if (twin) foldInto(twin, copy, origin, remote);
    else plan.changes.push(joined(copy, origin, remote));
    return true;
  }

  function send(copy: StoredTask, origin: Origin): void {
    const list = listOf(pulled, origin);
    // Apple answers a fetch that failed with no reminders.
    const doubtful =
      list?.listing?.unreadable.includes(copy.title) ||
      (reissuesIds(source) &&
        list?.listing?.items.length === 0 &&
        plan.unlisted.some((other) => other.origin?.listId === copy.origin?.listId));
    if (doubtful) return;
    if (!list || list.gone) plan.stranded.push(copy);
    // A copy that was given a repeat stays local, since the source would drop the repeat.
    const placement =
      list && !list.gone && !copy.repeat
        ? placedIn({ id: list.id, source })
        : placedIn({ id: copy.listId, source: 'local' });
    plan.changes.push({ before: copy, after: { ...copy, ...placement } });
  }

  function settle(copy: StoredTask, origin: Origin): void {
    const listDeleted = !reissuesIds(source) && (listOf(pulled, origin)?.gone ?? true);
    const readEnough = allReadWhole || (isOwnUnsent(origin) && listOf(pulled, origin)?.listing);
    if (!readEnough) plan.waiting = true;
    else if (findOriginal(origin, amongDeleted)) plan.changes.push(orphaned(copy));
    else if (origin.externalId === null) send(copy, origin);
    else if (listDeleted) plan.changes.push(orphaned(copy));
    else plan.unlisted.push(copy);
  }

  // Those with an id choose first, since a likeness is the weaker proof.
  const hasId = ({ origin }: StoredTask): boolean => origin?.externalId !== null;
  for (const copy of [...kept.filter(hasId), ...kept.filter((each) => !hasId(each))]) {
    const origin = copy.origin && withCurrentList(copy.origin, pulled);
    if (origin && !rejoins(copy, origin) && isUnsettled(copy)) settle(copy, origin);
  }
  return plan;
}
