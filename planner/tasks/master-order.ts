import { addDays, type PlannerDay } from '../day/day';
import { isForToday, isPutOff, returnDay } from './putting-off';
import type { Task, TaskList } from './task';
import { byDate, section, type Section, sectionsByList } from './task-rows';

/**
 * Today's list: what was added after the instant `opened`, what is for today, and then each list.
 * It leaves out the Focus 4 and what is put off.
 */
export function todaySections(
  tasks: readonly Task[],
  lists: readonly TaskList[],
  today: PlannerDay,
  focusIds: readonly string[],
  opened: number,
): Section[] {
  const [added, forToday, others]: [Task[], Task[], Task[]] = [[], [], []];
  const yesterday = addDays(today, -1);
  for (const task of tasks) {
    if (task.done || isPutOff(task, today) || focusIds.includes(task.id)) continue;
    if ((task.addedAt ?? 0) > opened) added.push(task);
    else (isForToday(task, today, yesterday) ? forToday : others).push(task);
  }
  const byList = sectionsByList(others, lists);
  // A single list, with nothing above it, needs no heading.
  if (lists.length === 1 && added.length + forToday.length === 0)
    return byList.map((only) => ({ ...only, title: '' }));
  return [
    section('added', 'Just added', added),
    section('forToday', 'For today', forToday),
    ...byList,
  ];
}

/** The Master list's open tasks: each list, and then what is put off. */
export function openSections(
  tasks: readonly Task[],
  lists: readonly TaskList[],
  today: PlannerDay,
): Section[] {
  const [later, others]: [Task[], Task[]] = [[], []];
  for (const task of tasks) if (!task.done) (isPutOff(task, today) ? later : others).push(task);
  return [
    ...sectionsByList(others, lists),
    section('later', 'Later', later.sort(byDate(returnDay))),
  ];
}

const RECENT = [
  { title: 'Today', daysBack: 0 },
  { title: 'Yesterday', daysBack: 1 },
  { title: 'Past week', daysBack: 7 },
];

/** Done tasks, the latest first. Those whose source gave no time come last. */
export function byWhenDone(
  tasks: readonly Task[],
  today: PlannerDay,
  startOf: (day: PlannerDay) => number,
): Section[] {
  const recent = RECENT.map(({ title, daysBack }) => ({
    title,
    since: startOf(addDays(today, -daysBack)),
    tasks: [] as Task[],
  }));
  const earlier = { title: 'Earlier', tasks: [] as Task[] };
  const when = ({ doneAt }: Task): number => doneAt ?? 0;
  for (const task of tasks.filter(({ done }) => done).sort((a, b) => when(b) - when(a))) {
    (recent.find(({ since }) => when(task) >= since) ?? earlier).tasks.push(task);
  }
  return [...recent, earlier].map((each) => ({
    ...section('done', each.title, each.tasks),
    key: each.title,
  }));
}
