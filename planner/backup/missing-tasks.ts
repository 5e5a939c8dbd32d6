import { seriesOf } from '../tasks/task';
import type { FinishedDay, SavedTask } from './backup';

/** This device's tasks, deleted ones included, and which of them each of the backup's ids means. */
export type Known = {
  tasks: readonly SavedTask[];
  matches: ReadonlyMap<string, SavedTask>;
  /** Tasks whose deletion is still on its way to their source. */
  beingDeleted: ReadonlySet<string>;
};

type Missing = {
  tasks: SavedTask[];
  /** The id that a slot or a pick of the backup's has on this device. */
  idHere(id: string): string;
};

const isOpen = (task: SavedTask): boolean => task.doneAt === null && !task.deleted;
const isOccurrence = (task: SavedTask): boolean => isOpen(task) && task.repeat !== null;

/** It is as done as it was when it was deleted, unless the backup finished it later. */
function revived(saved: SavedTask, own: SavedTask): SavedTask {
  const doneAt = own.doneAt ?? (saved.updatedAt > own.updatedAt ? saved.doneAt : null);
  return { ...saved, id: own.id, doneAt };
}

/** The tasks to add or bring back, given the `days` that are restored with them. */
export function missingTasks(
  { tasks: here, matches, beingDeleted }: Known,
  saved: readonly SavedTask[],
  days: readonly FinishedDay[],
): Missing {
  const standIns = new Map<string, string>();
  const idHere = (id: string): string => standIns.get(id) ?? matches.get(id)?.id ?? id;
  const fours = days.map(({ slots }) => slots.map(({ taskId }) => taskId));
  const inSlots = new Set(fours.flat());
  const occurrences = new Map(here.filter(isOccurrence).map((task) => [seriesOf(task), task.id]));

  function ifMissing(task: SavedTask): SavedTask | null {
    const own = matches.get(task.id);
    if (!own) return !task.deleted || inSlots.has(task.id) ? task : null;
    return own.deleted && !task.deleted && !beingDeleted.has(own.id) ? revived(task, own) : null;
  }

  /** A series has one open occurrence, which takes the slots of any other. */
  function unlessSecond(task: SavedTask, savedId: string): SavedTask | [] {
    const open = occurrences.get(seriesOf(task));
    if (open === undefined) {
      occurrences.set(seriesOf(task), task.id);
      return task;
    }
    // No task can be in two slots of one day, so this one arrives as a finished turn.
    if (fours.some((ids) => ids.includes(savedId) && ids.map(idHere).includes(open))) {
      return { ...task, doneAt: task.updatedAt };
    }
    standIns.set(savedId, open);
    return [];
  }

  /** A series that went on here, and was then deleted, comes back where it had got to. */
  function resumed(task: SavedTask): SavedTask | [] {
    if (occurrences.has(seriesOf(task))) return [];
    const series = here.filter((other) => seriesOf(other) === seriesOf(task));
    const last = series.find(({ deleted, doneAt, repeat }) => deleted && doneAt === null && repeat);
    if (!last || series.some(isOpen)) return [];
    occurrences.set(seriesOf(task), last.id);
    return { ...last, title: task.title, notes: task.notes, deleted: false };
  }

  const tasks = saved.flatMap((task) => {
    const missing = ifMissing(task);
    return missing && isOccurrence(missing) ? unlessSecond(missing, task.id) : (missing ?? []);
  });
  return { tasks: [...tasks, ...saved.filter(isOccurrence).flatMap(resumed)], idHere };
}
