import { type Options, RRule } from 'rrule';

import { addDays, daysBetween, type IsoDate, utcDate, utcMidnight } from '../day/day';
import type { Repeat } from './fields';

const WORKING_DAYS = [1, 2, 3, 4, 5];

/** rrule counts weekdays from Monday. */
function weekly(weekdays: readonly number[]): Partial<Options> {
  return { freq: RRule.WEEKLY, byweekday: weekdays.map((weekday) => (weekday + 6) % 7) };
}

// rrule walks from a rule's start, so each rule starts near the day asked for.
function ruleNear({ every, weekdays, from }: Repeat, day: IsoDate): Partial<Options> {
  const known = utcMidnight(from);
  // Whichever comes first in a month: that day, or its last.
  const dayOfMonth = { bymonthday: [known.getUTCDate(), -1], bysetpos: 1 };
  const rules: Record<Repeat['every'], Partial<Options>> = {
    day: { freq: RRule.DAILY },
    weekday: weekly(WORKING_DAYS),
    week: weekly(weekdays.length > 0 ? weekdays : [known.getUTCDay()]),
    'two weeks': { freq: RRule.DAILY, interval: 14 },
    month: { freq: RRule.MONTHLY, ...dayOfMonth },
    year: { freq: RRule.YEARLY, bymonth: known.getUTCMonth() + 1, ...dayOfMonth },
  };
  const start = every === 'two weeks' ? addDays(day, daysBetween(day, from) % 14) : day;
  return { ...rules[every], dtstart: utcMidnight(start) };
}

/** The first day that fits a repeat. `from` only sets its rhythm, so that day can be earlier. */
export function firstOccurrence(repeat: Repeat, onOrAfter: IsoDate): IsoDate {
  const found = new RRule(ruleNear(repeat, onOrAfter)).after(utcMidnight(onOrAfter), true);
  // rrule's calendar ends with the year 9999.
  return found ? utcDate(found) : onOrAfter;
}
