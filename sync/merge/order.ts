import type { RemoteTask } from './conflict';

/** The ids of a list's open tasks as their source shows them: each subtask under its parent. */
export function inSourceOrder(tasks: readonly RemoteTask[]): string[] {
  const open = tasks.filter(({ done, deleted, position }) => !done && !deleted && position);
  const positions = new Map(open.map(({ id, position }) => [id, position]));
  // The space sorts before any digit, and the tilde after.
  const keyOf = ({ parentId, position = '' }: RemoteTask): string =>
    parentId ? `${positions.get(parentId) ?? `~${parentId}`} ${position}` : position;
  return open
    .map((task) => ({ id: task.id, key: keyOf(task) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ id }) => id);
}
