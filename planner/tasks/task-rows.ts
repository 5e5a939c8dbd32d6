import type { Task, TaskList } from './task';
import { formatCount } from '../text/format';

/** Only this many rows are drawn. Search, ranking, picks and sync cover every task. */
const ROW_CAP = 2000;

export type Section = {
  title: string;
  tasks: readonly Task[];
  kind?: 'added' | 'unfinished' | 'dueToday' | 'overdue' | 'soon' | 'list' | 'done';
  /** How many more tasks belong here than are shown. */
  folded?: number;
};

/** `heading` is set on the first row of a section. A `gone` row only holds its place. */
export type TaskRow = { task: Task; section: Section; heading?: string; gone?: boolean };

export function rowKey({ task }: TaskRow): string {
  return task.id;
}

export function rowsOf(sections: readonly Section[]): TaskRow[] {
  const rows: TaskRow[] = [];
  for (const section of sections) {
    const { title, tasks } = section;
    tasks.slice(0, ROW_CAP - rows.length).forEach((task, index) => {
      rows.push(index === 0 && title ? { task, section, heading: title } : { task, section });
    });
  }
  return rows;
}

export function capNote(total: number): string | null {
  return total > ROW_CAP ? `Showing ${formatCount(ROW_CAP)} of ${formatCount(total)}` : null;
}

export function sectionsByList(tasks: readonly Task[], lists: readonly TaskList[]): Section[] {
  const sections = new Map(
    lists.map((list) => [
      list.id,
      { title: list.name, kind: 'list' as const, tasks: [] as Task[] },
    ]),
  );
  for (const task of tasks) sections.get(task.listId)?.tasks.push(task);
  return [...sections.values()];
}

/**
 * Brings `shown` up to date without moving a row under the finger: a task that left keeps its
 * place as a `gone` row, and new ones join at the end.
 */
export function steadyRows(
  shown: readonly TaskRow[],
  sections: readonly Section[],
  everyTask: readonly Task[],
): TaskRow[] {
  const unplaced = new Map<string, Task>();
  for (const section of sections) for (const task of section.tasks) unplaced.set(task.id, task);
  const current = new Map(everyTask.map((task) => [task.id, task]));
  const kept = shown.map((row): TaskRow => {
    const task = current.get(row.task.id);
    unplaced.delete(row.task.id);
    if (!task) return row.gone ? row : { ...row, gone: true };
    return task === row.task && !row.gone ? row : { ...row, task, gone: false };
  });
  // What is folded away stays behind its section's own button.
  const folded = shown.find(({ section }) => section.folded)?.section.kind;
  const arrivals = sections
    .filter(({ kind }) => !folded || kind !== folded)
    .map((section) => ({
      ...section,
      folded: 0,
      tasks: section.tasks.filter((task) => unplaced.has(task.id)),
    }));
  return kept.concat(rowsOf(arrivals)).slice(0, ROW_CAP);
}
