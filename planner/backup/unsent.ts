// What a backup holds that had not reached its source when it was saved.
import { SYNCED_FIELDS, type SyncedField, type TaskContent } from '../tasks/fields';
import type { Origin } from '../tasks/task-edits';
import { savedContent, type SavedTask } from './backup';

/** This device may yet send these tasks, so each unsent one gets what a restore needs to find it. */
export function markUnsent(tasks: readonly SavedTask[]): SavedTask[] {
  const sentIds = new Map<string, string[]>();
  for (const { title, origin } of tasks) {
    if (!origin?.externalId) continue;
    for (const known of new Set([title, origin.agreed.title ?? title])) {
      if (!sentIds.has(known)) sentIds.set(known, []);
      sentIds.get(known)?.push(origin.externalId);
    }
  }
  return tasks.map((task) => {
    const { origin } = task;
    if (!origin || origin.externalId !== null || task.deleted) return task;
    const titles = [...new Set([...(origin.maybeSent?.titles ?? []), task.title])];
    const others = titles.flatMap((title) => sentIds.get(title) ?? []);
    const namesakes = [...new Set([...(origin.maybeSent?.namesakes ?? []), ...others])];
    return {
      ...task,
      origin: { ...origin, agreed: savedContent(task), maybeSent: { titles, namesakes } },
    };
  });
}

/** The fields of a backup's task that its source had not been sent. */
export function unsentFields(saved: TaskContent, origin: Origin): SyncedField[] {
  return SYNCED_FIELDS.filter((field) =>
    origin.maybeSent ? Boolean(saved[field]) : saved[field] !== origin.agreed[field],
  );
}
