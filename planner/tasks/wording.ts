import { daysBetween, type IsoDate, type PlannerDay, weekdayOf, weekOf } from '../day/day';
import { formatDate, formatDue, type Locale } from '../text/format';
import { type Repeat, SOMEDAY } from './fields';
import { returnDay } from './putting-off';
import { displayTitle, LOCAL_LIST_ID, SOURCE_NAMES, type Task } from './task';

/** What a date's words depend on. */
export type DateContext = { locale: Locale; today: PlannerDay };

/** A day as it is said inside a sentence: "tomorrow", "Thursday" or "Jan 18". */
export function dayName(date: IsoDate, { locale, today }: DateContext): string {
  const distance = daysBetween(today, date);
  return (
    ['yesterday', 'today', 'tomorrow'][distance + 1] ??
    formatDate(locale, date, Math.abs(distance) < 7 ? 'weekdayName' : 'short', today)
  );
}

export const REPEAT_NAMES: Record<Repeat['every'], string> = {
  day: 'Every day',
  weekday: 'Every weekday',
  week: 'Every week',
  'two weeks': 'Every two weeks',
  month: 'Every month',
  year: 'Every year',
};

export function repeatName(
  { every, weekdays, from }: Repeat,
  { locale, today }: DateContext,
): string {
  if (every !== 'week') return REPEAT_NAMES[every];
  const chosen = weekOf(today, locale.firstWeekday).filter((date) =>
    weekdays.includes(weekdayOf(date)),
  );
  const style = chosen.length > 1 ? 'weekday' : 'weekdayName';
  const names = (chosen.length > 0 ? chosen : [from]).map((date) =>
    formatDate(locale, date, style, today),
  );
  return `Every ${names.join(', ')}`;
}

export type TaskWords = {
  title: string;
  parent: string | null;
  /** Its due date or its repeat, and when it comes back. */
  dates: string[];
  /** The accessible name. */
  label: string;
};

function datesOf(task: Task, context: DateContext): string[] {
  if (task.done) return [];
  const { due, repeat } = task;
  const dates = repeat
    ? [repeatName(repeat, context)]
    : due
      ? [formatDue(context.locale, due, context.today)]
      : [];
  const back = returnDay(task);
  if (back === null || back <= context.today || (back === due && !repeat)) return dates;
  return [...dates, back === SOMEDAY ? 'Someday' : `Back ${dayName(back, context)}`];
}

/** What a row says of its task, to the eye and to a screen reader. */
export function taskWords(task: Task, context: DateContext, remark?: string): TaskWords {
  const title = displayTitle(task);
  const list = task.listId !== LOCAL_LIST_ID && task.listName;
  const parent = task.parent && `Part of ${displayTitle(task.parent)}`;
  const dates = datesOf(task, context);
  const label = [title, SOURCE_NAMES[task.source], list, parent, ...dates, remark]
    .filter(Boolean)
    .join(', ');
  return { title, parent, dates, label };
}
