// Finding a task again at its source, on proof alone: when in doubt, both are kept.
import {
  contentOf,
  differingFields,
  fieldsOf,
  SYNCED_FIELDS,
  type SyncedField,
  type TaskContent,
} from '@/planner/tasks/fields';
import { editTimes, type Origin, type StoredTask } from '@/planner/tasks/task-edits';

import { loss, merge, type Merged, type RemoteTask } from './conflict';

type Candidate = TaskContent & { id: string; listId: string; createdAt: number | null };
type Sought = Pick<Origin, 'externalId' | 'listId' | 'createdAt' | 'agreed'>;

/** An iCloud resync changes a reminder's id, but not when it was made. */
const byBirth = (createdAt: number | null, title?: string): string =>
  JSON.stringify(['born', createdAt, title]);

const byContent = (listId: string, content: Partial<TaskContent>): string =>
  JSON.stringify(['holds', listId, SYNCED_FIELDS.map((field) => content[field])]);

export type Originals<Task> = (
  sought: Sought,
  accepts?: (task: Task) => boolean,
) => Task | undefined;

/** A search that gives each candidate out once. A task with no id is known by all its content. */
export function originalsAmong<Task extends Candidate>(
  candidates: Iterable<Task>,
): Originals<Task> {
  const index = new Map<string, Task[]>();
  for (const task of candidates) {
    const keys = [task.id, byContent(task.listId, task)];
    if (task.createdAt !== null) keys.push(byBirth(task.createdAt, task.title));
    for (const key of keys) index.set(key, [...(index.get(key) ?? []), task]);
  }
  const taken = new Set<Task>();
  return ({ externalId, listId, createdAt, agreed }, accepts = () => true) => {
    const keys =
      externalId === null
        ? [byContent(listId, agreed)]
        : [externalId, byBirth(createdAt, agreed.title)];
    const found = keys
      .flatMap((key) => index.get(key) ?? [])
      .find((task) => !taken.has(task) && accepts(task));
    if (found) taken.add(found);
    return found;
  };
}

/** A backup's unsent task may since have been sent, just as it is, by the device that saved it. */
export function soughtFor(copy: StoredTask, origin: Origin): Sought {
  const restoredUnsent = origin.externalId === null && Object.keys(copy.editedAt).length === 0;
  return restoredUnsent ? { ...origin, agreed: contentOf(copy) } : origin;
}

type Edits = Pick<StoredTask, 'changedFields' | 'agreed' | 'editedAt'>;

/** What was changed in a kept copy since it last agreed with its source. */
export function editsOf(copy: StoredTask, { agreed }: Origin): Edits {
  const { editedAt, unconfirmed } = copy;
  // A backup's unsent words are offered instead, since they could replace newer ones.
  const isUnsentMark = (field: SyncedField): boolean =>
    (field === 'done' || field === 'due') && field in agreed;
  const changedFields = SYNCED_FIELDS.filter(
    (field) =>
      (field in editedAt || isUnsentMark(field)) &&
      (copy[field] !== agreed[field] || (unconfirmed && copy[field] !== unconfirmed[field])),
  );
  const known = changedFields.filter((field) => field in agreed);
  return {
    changedFields,
    agreed: fieldsOf({ ...copy, ...agreed }, known),
    editedAt: editTimes(copy, changedFields),
  };
}

/** A restore sends nothing, so words that a backup had yet to send are offered to the user. */
export function unsentInBackup(
  copy: StoredTask,
  { agreed }: Origin,
  original: TaskContent,
): Merged['lost'] {
  const unsent = differingFields(copy, original).filter(
    (field) => !(field in copy.editedAt) && copy[field] !== agreed[field],
  );
  return loss(copy, unsent, 'restored');
}

export function rejoin(copy: StoredTask, origin: Origin, original: RemoteTask): Merged {
  const { after, lost } = merge({ ...copy, ...editsOf(copy, origin) }, original);
  const unsent = unsentInBackup(copy, origin, original);
  return {
    after,
    lost: lost ? { ...lost, fields: lost.fields.concat(unsent?.fields ?? []) } : unsent,
  };
}
