// Which tasks are offered for a slot, and in what order.
import { SLOTS } from './focus';
import { addDays, type CalendarDate } from '../day/day';
import { fold } from '../search/fold';
import { displayTitle, type Task, type TaskList } from '../tasks/task';
import { type Section, sectionsByList } from '../tasks/task-rows';
import { excessOver, TEXT_LIMITS } from '../text/text';

export type Ranking = {
  today: CalendarDate;
  justAdded: ReadonlySet<string>;
  /** In slot order. */
  leftUnfinished: readonly string[];
};

/** Each task appears once, in its first section. */
export function rankTasks(
  tasks: readonly Task[],
  lists: readonly TaskList[],
  { today, justAdded, leftUnfinished }: Ranking,
): Section[] {
  const added: Task[] = [];
  const unfinished: Task[] = [];
  const dueToday: Task[] = [];
  const overdue: Task[] = [];
  const soon: Task[] = [];
  const rest: Task[] = [];
  const done: Task[] = [];
  const weekAhead = addDays(today, 7);
  for (const task of tasks) {
    if (task.done) done.push(task);
    else if (justAdded.has(task.id)) added.push(task);
    else if (leftUnfinished.includes(task.id)) unfinished.push(task);
    else if (task.due === null || task.due > weekAhead) rest.push(task);
    else (task.due === today ? dueToday : task.due < today ? overdue : soon).push(task);
  }
  const byDue = (a: Task, b: Task): number =>
    a.due === b.due ? 0 : (a.due ?? '') < (b.due ?? '') ? -1 : 1;
  unfinished.sort((a, b) => leftUnfinished.indexOf(a.id) - leftUnfinished.indexOf(b.id));
  // What slipped yesterday matters more this morning than what slipped last year.
  overdue.sort((a, b) => byDue(b, a));
  return [
    { kind: 'added', title: 'Just added', tasks: added },
    { kind: 'unfinished', title: 'Unfinished last time', tasks: unfinished },
    { kind: 'dueToday', title: 'Due today', tasks: dueToday },
    { kind: 'overdue', title: 'Overdue', tasks: overdue },
    { kind: 'soon', title: 'Due within a week', tasks: soon.sort(byDue) },
    ...sectionsByList(rest, lists),
    { kind: 'done', title: 'Done today', tasks: done },
  ];
}

const OVERDUE_SHOWN = 3;

/** `listId` narrows every section to one list. A task that was just added is never hidden. */
export type View = { listId: string | null; allOverdue: boolean };

export function sectionsInView(
  sections: readonly Section[],
  { listId, allOverdue }: View,
): Section[] {
  return sections.map((section) => {
    const narrowed = listId !== null && section.kind !== 'added';
    const tasks = narrowed ? section.tasks.filter((task) => task.listId === listId) : section.tasks;
    return section.kind === 'overdue' && !allOverdue && tasks.length > OVERDUE_SHOWN
      ? { ...section, tasks: tasks.slice(0, OVERDUE_SHOWN), folded: tasks.length - OVERDUE_SHOWN }
      : { ...section, tasks };
  });
}

const SMALL_GOOD_THINGS = [
  'Step outside for ten minutes',
  'Send someone a kind word',
  'Clear one small surface',
  'Read a few pages',
  'Eat lunch away from a screen',
  'Stretch for five minutes',
];
const AGAIN_SHOWN = 3;

export type Idea = { title: string; again: boolean };

/** For a list too short to fill the slots: tasks to do again, newest first, then small good things. */
export function taskIdeas(open: readonly Task[], recentlyDone: readonly Task[]): Idea[] {
  if (open.length >= SLOTS.length) return [];
  const taken = new Set(open.map(({ title }) => fold(title)));
  const isNew = (title: string): boolean =>
    !taken.has(fold(title)) && Boolean(taken.add(fold(title)));
  const again = recentlyDone
    .map(displayTitle)
    .filter((title) => excessOver(title, TEXT_LIMITS.title) === 0 && isNew(title))
    .slice(0, AGAIN_SHOWN);
  return [
    ...again.map((title) => ({ title, again: true })),
    ...SMALL_GOOD_THINGS.filter(isNew)
      .slice(0, SLOTS.length)
      .map((title) => ({ title, again: false })),
  ];
}
