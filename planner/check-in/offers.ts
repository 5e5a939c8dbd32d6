// Which tasks are offered for a slot, and in what order.
import { addDays, type PlannerDay } from '../day/day';
import { isForToday, isPutOff, returnDay } from '../tasks/putting-off';
import type { Task, TaskList } from '../tasks/task';
import { byDate, section, type Section, sectionsByList } from '../tasks/task-rows';
import { type DateContext, dayName } from '../tasks/wording';
import { SLOTS } from './focus';

/** The last finished check-in before today. */
export type LastCheckIn = {
  date: PlannerDay;
  finishedAt: number;
  /** In slot order. Each has had a slot on the last `mornings` check-ins, from the day `since`. */
  unfinished: { id: string; since: PlannerDay; mornings: number }[];
};

export type Ranking = DateContext & {
  /** The instant at which today began. */
  dayStart: number;
  justAdded: ReadonlySet<string>;
  last: LastCheckIn | null;
  /** Narrows every section to one list. A task that was just added is never hidden. */
  listId: string | null;
};

const OVERDUE_SHOWN = 3;
const CARRIED_LONG = 3;

/** Each task appears once, in its first section. */
export function rankTasks(
  tasks: readonly Task[],
  lists: readonly TaskList[],
  ranking: Ranking,
): Section[] {
  const { today, dayStart, justAdded, last, listId } = ranking;
  const leftIds = last?.unfinished.map(({ id }) => id) ?? [];
  const [lastDay, lastFinished] = [last?.date ?? '', last?.finishedAt ?? 0];
  const weekAhead = addDays(today, 7);
  const added: Task[] = [];
  const unfinished: Task[] = [];
  const forToday: Task[] = [];
  const fresh: Task[] = [];
  const overdue: Task[] = [];
  const soon: Task[] = [];
  const rest: Task[] = [];
  const later: Task[] = [];
  const done: Task[] = [];
  for (const task of tasks) {
    const isAdded = justAdded.size > 0 && justAdded.has(task.id);
    if (listId !== null && task.listId !== listId && !isAdded) continue;
    if (task.done) {
      if ((task.doneAt ?? 0) >= dayStart) done.push(task);
    } else if (isPutOff(task, today)) later.push(task);
    else if (isAdded) added.push(task);
    else if (leftIds.includes(task.id)) unfinished.push(task);
    else if (isForToday(task, today, lastDay)) forToday.push(task);
    else if (task.addedAt !== null && task.addedAt >= lastFinished) fresh.push(task);
    else if (task.due === null || task.due > weekAhead) rest.push(task);
    else (task.due < today ? overdue : soon).push(task);
  }
  const byDue = byDate(({ due }) => due);
  unfinished.sort((a, b) => leftIds.indexOf(a.id) - leftIds.indexOf(b.id));
  // What slipped yesterday matters more this morning than what slipped last year.
  overdue.sort((a, b) => byDue(b, a));
  return [
    section('added', 'Just added', added),
    section('unfinished', 'Unfinished last time', unfinished),
    section('forToday', 'For today', forToday),
    section(
      'new',
      last ? `New since ${dayName(last.date, ranking)}` : 'New since you began',
      fresh,
    ),
    section('overdue', 'Overdue', overdue, OVERDUE_SHOWN),
    section('soon', 'Due within a week', soon.sort(byDue)),
    ...sectionsByList(rest, lists),
    section('later', 'Later', later.sort(byDate(returnDay)), 0),
    section('done', 'Done today', done, 0),
  ];
}

/** Says since when a task has been carried from morning to morning, once that is a while. */
export function carriedSince(
  task: Task,
  last: LastCheckIn | null | undefined,
  context: DateContext,
): string | undefined {
  const carried = last?.unfinished.find(
    ({ id, mornings }) => id === task.id && mornings >= CARRIED_LONG,
  );
  return carried && `Since ${dayName(carried.since, context)}`;
}

/** The first `count` of a section's rows that are still on offer, as they are now. */
export function stillOffered(
  rows: readonly Task[],
  tasks: readonly Task[],
  today: PlannerDay,
  count: number = rows.length,
): Task[] {
  const offered: Task[] = [];
  // Looking a few up is quicker than indexing them all.
  const byId = count > SLOTS.length ? new Map(tasks.map((task) => [task.id, task])) : null;
  for (const row of rows) {
    if (offered.length >= count) break;
    const task = byId ? byId.get(row.id) : tasks.find(({ id }) => id === row.id);
    if (task && !task.done && !isPutOff(task, today)) offered.push(task);
  }
  return offered;
}

/** Added tasks are listed newest first, and take their slots in the order in which they were typed. */
export function inTypedOrder(tasks: readonly Task[], justAdded: ReadonlySet<string>): Task[] {
  const typed = [...justAdded];
  return [...tasks].sort((a, b) => typed.indexOf(a.id) - typed.indexOf(b.id));
}

const FINISHED_SHOWN = 5;

/** A search's results: the open tasks, and then a few finished ones that have no open twin. */
export function resultSections(
  found: readonly Task[],
  foundFinished: readonly Task[],
  slotIds: readonly string[],
): Section[] {
  const [open, done]: [Task[], Task[]] = [[], []];
  for (const task of found) (task.done && !slotIds.includes(task.id) ? done : open).push(task);
  const finished = done.slice(0, FINISHED_SHOWN).concat(foundFinished.slice(0, FINISHED_SHOWN));
  const again = finished.filter(
    ({ title }, index) =>
      finished.findIndex((other) => other.title === title) === index &&
      !open.some((task) => task.title === title),
  );
  return [section('results', '', open), section('finished', 'Finished', again)];
}

/** How many tasks could be picked, counted no further than `enough`. */
export function countOffered(tasks: readonly Task[], today: PlannerDay, enough: number): number {
  let count = 0;
  for (const task of tasks) if (!task.done && !isPutOff(task, today) && ++count >= enough) break;
  return count;
}
