import { formatCount } from '../text/format';
import type { Source, Task, TaskList } from './task';

/** Only this many tasks get a row. Search, ranking, picks and sync cover every task. */
const ROW_CAP = 2000;

export type SectionKind =
  | 'added'
  | 'unfinished'
  | 'forToday'
  | 'new'
  | 'overdue'
  | 'soon'
  | 'list'
  | 'later'
  | 'done'
  | 'results'
  | 'finished';

export type Section = {
  /** Its kind, unless there can be several of that kind. */
  key: string;
  kind: SectionKind;
  /** Empty for no heading. */
  title: string;
  tasks: readonly Task[];
  /** How many of its tasks show until it is unfolded. */
  foldsTo?: number;
  source?: Source;
};

export function section(
  kind: SectionKind,
  title: string,
  tasks: readonly Task[],
  foldsTo?: number,
): Section {
  return { key: kind, kind, title, tasks, foldsTo };
}

/** `more` stands for a section's folded tasks. After `end` come the tasks that arrived late. */
export type Row =
  | { type: 'task'; task: Task; section: Section }
  | { type: 'heading' | 'more'; section: Section }
  | { type: 'end' };

const taskRows = new WeakMap<Section, Row[]>();

/** A section's rows keep their identity, so a list does not draw them again when another section changes. */
function taskRowsOf(of: Section): Row[] {
  const rows =
    taskRows.get(of) ??
    of.tasks.slice(0, ROW_CAP).map((task): Row => ({ type: 'task', task, section: of }));
  taskRows.set(of, rows);
  return rows;
}

export function rowsOf(sections: readonly Section[], unfolded: readonly string[] = []): Row[] {
  const rows: Row[] = [];
  let room = ROW_CAP;
  for (const each of sections) {
    const { key, title, tasks, foldsTo } = each;
    // What the user unfolds is shown even below a list that has reached the cap.
    const limit = foldsTo === undefined ? room : unfolded.includes(key) ? ROW_CAP : foldsTo;
    if (tasks.length === 0 || (foldsTo === undefined && limit <= 0)) continue;
    if (title) rows.push({ type: 'heading', section: each });
    const shown = taskRowsOf(each).slice(0, limit);
    rows.push(...shown);
    room -= shown.length;
    if (foldsTo && limit === foldsTo && tasks.length > limit)
      rows.push({ type: 'more', section: each });
  }
  return rows;
}

export function capNote(sections: readonly Section[]): string | null {
  const total = sections.reduce(
    (sum, { tasks, foldsTo }) => sum + (foldsTo === 0 ? 0 : tasks.length),
    0,
  );
  return total > ROW_CAP ? `Showing ${formatCount(ROW_CAP)} of ${formatCount(total)}` : null;
}

export function sectionsByList(tasks: readonly Task[], lists: readonly TaskList[]): Section[] {
  const sections = new Map(
    lists.map(({ id, name, source }) => [
      id,
      { key: id, kind: 'list' as const, title: name, source, tasks: [] as Task[] },
    ]),
  );
  for (const task of tasks) sections.get(task.listId)?.tasks.push(task);
  return [...sections.values()];
}

/** Earliest first. */
export function byDate(dateOf: (task: Task) => string | null): (a: Task, b: Task) => number {
  return (a, b) => {
    const [first, second] = [dateOf(a) ?? '', dateOf(b) ?? ''];
    return first === second ? 0 : first < second ? -1 : 1;
  };
}
