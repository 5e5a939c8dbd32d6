import { formatMonth, type Locale } from '../text/format';
import { addDays, type IsoDate } from './day';

/** Months follow the locale's calendar, so a month's start is found by its name. */
export function firstOfMonth(locale: Locale, date: IsoDate): IsoDate {
  const month = formatMonth(locale, date);
  let first = date;
  for (const days of [16, 8, 4, 2, 1]) {
    const earlier = addDays(first, -days);
    if (formatMonth(locale, earlier) === month) first = earlier;
  }
  return first;
}

/** The newest of each month's dates. They are given newest first. */
export function newestOfEachMonth(locale: Locale, dates: readonly IsoDate[]): IsoDate[] {
  const newest: IsoDate[] = [];
  let first: IsoDate | undefined;
  for (const date of dates) {
    if (first !== undefined && date >= first) continue;
    newest.push(date);
    first = firstOfMonth(locale, date);
  }
  return newest;
}
