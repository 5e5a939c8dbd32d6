// How a kept copy is merged with its original. Old news never overwrites new.
import { unsentFields } from '@/planner/backup/unsent';
import { fieldsOf, SYNCED_FIELDS } from '@/planner/tasks/fields';
import { editTimes, type Origin, type StoredTask } from '@/planner/tasks/task-edits';

import { merge, type RemoteTask, type TaskChange } from './conflict';

/** The time alone would not do, since Google does not renew it for every change. */
function isUntouched({ agreed, updatedAt, maybeSent }: Origin, original: RemoteTask): boolean {
  return (
    !maybeSent &&
    updatedAt !== null &&
    original.updatedAt <= updatedAt &&
    SYNCED_FIELDS.every((field) => !(field in agreed) || agreed[field] === original[field])
  );
}

/**
 * Edits made on this device are merged as in any sync. Those that a backup had yet to send may have
 * gone out and been overtaken since, so unless the original is untouched they are only offered.
 */
export function rejoin(copy: StoredTask, origin: Origin, original: RemoteTask): TaskChange {
  const { agreed, maybeSent } = origin;
  const { unconfirmed } = copy;
  const editedHere = SYNCED_FIELDS.filter(
    (field) =>
      field in copy.editedAt &&
      (copy[field] !== agreed[field] || (unconfirmed && copy[field] !== unconfirmed[field])),
  );
  const fromBackup = unsentFields(copy, origin).filter((field) => !(field in copy.editedAt));
  const edited = [...editedHere, ...fromBackup];
  const changedFields = isUntouched(origin, original)
    ? edited
    : // An original that was known only by its title keeps whatever was never seen here.
      editedHere.filter((field) => !maybeSent || original[field] === agreed[field]);
  const known = changedFields.filter((field) => field in agreed);
  const before = {
    ...copy,
    changedFields,
    agreed: fieldsOf({ ...copy, ...agreed }, known),
    editedAt: editTimes(copy, edited),
  };
  const { after, lost } = merge(before, original);
  const fields = edited.filter((field) =>
    changedFields.includes(field) ? lost?.fields.includes(field) : copy[field] !== original[field],
  );
  return {
    before,
    after,
    remote: original,
    lost: fields.length > 0 ? { cause: lost?.cause ?? 'restored', fields } : undefined,
  };
}
