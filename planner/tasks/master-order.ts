import type { Task, TaskList } from './task';
import { type Section, sectionsByList } from './task-rows';
import { addDays, type CalendarDate, startOfDay } from '../day/day';

/** Today's list: what is due today, and then each list. */
export function dueTodayFirst(
  tasks: readonly Task[],
  lists: readonly TaskList[],
  today: CalendarDate,
): Section[] {
  const others = tasks.filter(({ due }) => due !== today);
  const dueToday = tasks.filter(({ due }) => due === today);
  // A single list, with nothing above it, needs no heading.
  if (lists.length === 1 && dueToday.length === 0) return [{ title: '', tasks }];
  return [
    { title: 'Due today', kind: 'dueToday', tasks: dueToday },
    ...sectionsByList(others, lists),
  ];
}

const RECENT = [
  { title: 'Today', daysBack: 0 },
  { title: 'Yesterday', daysBack: 1 },
  { title: 'Past week', daysBack: 7 },
];

/** Done tasks, the latest first. Those whose source gave no time come last. */
export function byWhenDone(tasks: readonly Task[], today: CalendarDate, zone: string): Section[] {
  const recent = RECENT.map(({ title, daysBack }) => ({
    title,
    since: startOfDay(addDays(today, -daysBack), zone),
    tasks: [] as Task[],
  }));
  const earlier = { title: 'Earlier', tasks: [] as Task[] };
  const when = ({ doneAt }: Task): number => doneAt ?? 0;
  for (const task of [...tasks].sort((a, b) => when(b) - when(a))) {
    (recent.find(({ since }) => when(task) >= since) ?? earlier).tasks.push(task);
  }
  return [...recent, earlier];
}
