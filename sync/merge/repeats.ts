// Completing a repeating task reopens it with its next date. Google does not say which tasks repeat.
import type { TaskContent } from '@/planner/tasks/fields';
import { agreedCopy, type StoredTask } from '@/planner/tasks/task-edits';

type Remote = TaskContent & { repeats: boolean };

/** It is open, with a later date that did not come from here. */
function movedOn(task: StoredTask, { done, due }: Remote): boolean {
  const { due: agreed = task.due } = agreedCopy(task);
  const known = task.unconfirmed ? task.unconfirmed.due : agreed;
  return !done && due !== null && known !== null && due > known && due !== agreed;
}

/** Sending the tick would complete the next date too. */
export function alreadyCompleted(task: StoredTask, remote: Remote): boolean {
  const tickSent = task.unconfirmed?.done === true;
  return task.done && (remote.repeats || tickSent) && movedOn(task, remote);
}

export function reopenedAsRepeat(task: StoredTask, remote: Remote): boolean {
  return task.done && !remote.done && (remote.repeats || movedOn(task, remote));
}

export function completedAtSource(task: StoredTask, remote: Remote): boolean {
  const ours = task.done || task.unconfirmed?.done || remote.due === task.due;
  return remote.repeats && !ours && movedOn(task, remote);
}
