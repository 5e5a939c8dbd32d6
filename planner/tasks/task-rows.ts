import type { Task, TaskList } from './task';
import type { CalendarDate } from '../day/day';
import { formatCount } from '../text/format';

/** Only this many rows are drawn. Search, ranking, picks and sync cover every task. */
const ROW_CAP = 2000;

export type Section = { title: string; tasks: readonly Task[] };

/** `heading` is set on the first row of a section. A `gone` row only holds its place. */
export type TaskRow = { task: Task; heading?: string; gone?: boolean };

export function rowKey({ task }: TaskRow): string {
  return task.id;
}

export function rowsOf(sections: readonly Section[]): TaskRow[] {
  const rows: TaskRow[] = [];
  for (const { title, tasks } of sections) {
    tasks.slice(0, ROW_CAP - rows.length).forEach((task, index) => {
      rows.push(index === 0 && title ? { task, heading: title } : { task });
    });
  }
  return rows;
}

export function capNote(total: number): string | null {
  return total > ROW_CAP ? `Showing ${formatCount(ROW_CAP)} of ${formatCount(total)}` : null;
}

export function sectionsByList(tasks: readonly Task[], lists: readonly TaskList[]): Section[] {
  const sections = new Map(
    lists.map((list) => [list.id, { title: list.name, tasks: [] as Task[] }]),
  );
  for (const task of tasks) sections.get(task.listId)?.tasks.push(task);
  return [...sections.values()];
}

export type Ranking = {
  today: CalendarDate;
  justAdded: ReadonlySet<string>;
  leftUnfinished: ReadonlySet<string>;
};

/** The order in which tasks are offered for a slot. Each appears once, in its first section. */
export function rankTasks(
  tasks: readonly Task[],
  lists: readonly TaskList[],
  { today, justAdded, leftUnfinished }: Ranking,
): Section[] {
  const added: Task[] = [];
  const unfinished: Task[] = [];
  const dueToday: Task[] = [];
  const overdue: Task[] = [];
  const rest: Task[] = [];
  for (const task of tasks) {
    if (justAdded.has(task.id)) added.push(task);
    else if (leftUnfinished.has(task.id)) unfinished.push(task);
    else if (task.due === today) dueToday.push(task);
    else if (task.due !== null && task.due < today) overdue.push(task);
    else rest.push(task);
  }
  // What slipped yesterday matters more this morning than what slipped last year.
  overdue.sort((a, b) => (a.due === b.due ? 0 : (a.due ?? '') < (b.due ?? '') ? 1 : -1));
  return [
    { title: 'Just added', tasks: added },
    { title: 'Unfinished last time', tasks: unfinished },
    { title: 'Due today', tasks: dueToday },
    { title: 'Overdue', tasks: overdue },
    ...sectionsByList(rest, lists),
  ];
}

/**
 * Brings `shown` up to date without moving a row under the finger: a task that left keeps its
 * place as a `gone` row, and new ones join at the end.
 */
export function steadyRows(shown: readonly TaskRow[], sections: readonly Section[]): TaskRow[] {
  const unplaced = new Map<string, Task>();
  for (const section of sections) for (const task of section.tasks) unplaced.set(task.id, task);
  const kept = shown.map((row): TaskRow => {
    const task = unplaced.get(row.task.id);
    unplaced.delete(row.task.id);
    if (!task) return row.gone ? row : { ...row, gone: true };
    return task === row.task && !row.gone ? row : { ...row, task, gone: false };
  });
  const arrivals = sections.map(({ title, tasks }) => ({
    title,
    tasks: tasks.filter((task) => unplaced.has(task.id)),
  }));
  return kept.concat(rowsOf(arrivals)).slice(0, ROW_CAP);
}
