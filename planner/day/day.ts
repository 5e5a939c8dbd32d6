import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** YYYY-MM-DD. It belongs to no zone, and sorts as text. */
export type IsoDate = string;

/** The date of an event or a deadline. It turns at midnight. */
export type CalendarDate = IsoDate & { readonly turns?: 'at midnight' };

/** The date of a check-in. It turns at the hour that the user chose. */
export type PlannerDay = IsoDate & { readonly turns?: 'when the day starts' };

/** An instant in epoch milliseconds, and the IANA zone that the device was in. */
export type Moment = { now: number; zone: string };

/** A moment, with the hour at which the user's day starts. */
export type DayMoment = Moment & { dayStartHour: number };

export const MINUTE = 60_000;
export const MINUTES_IN_DAY = 24 * 60;
export const DAY = MINUTES_IN_DAY * MINUTE;

const wallClocks = new Map<string, Intl.DateTimeFormat>();

/** Hermes keeps the launch zone in `Date`, so wall time comes from Intl with a named zone. */
export function wallClock({ now, zone }: Moment): { date: IsoDate; minutes: number } {
  const format =
    wallClocks.get(zone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  wallClocks.set(zone, format);
  const [month, day, year, hour, minute] = format.format(now).split(/\D+/);
  // Some engines write the hour after midnight as 24.
  return { date: `${year}-${month}-${day}`, minutes: (Number(hour) % 24) * 60 + Number(minute) };
}

export function calendarDate(moment: Moment): CalendarDate {
  return wallClock(moment).date;
}

export function plannerDay(moment: DayMoment): PlannerDay {
  const { date, minutes } = wallClock(moment);
  return minutes < moment.dayStartHour * 60 ? addDays(date, -1) : date;
}

/** The date as midnight UTC, for libraries that want an instant but must not shift the day. */
export function utcMidnight(date: IsoDate): Date {
  return new Date(`${date}T00:00:00.000Z`);
}

export function utcDate(instant: Date): IsoDate {
  return instant.toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return utcDate(new Date(utcMidnight(date).getTime() + days * DAY));
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (utcMidnight(to).getTime() - utcMidnight(from).getTime()) / DAY;
}

/** From 0, Sunday, to 6. */
export function weekdayOf(date: IsoDate): number {
  return dayjs.utc(date).day();
}

/** The seven dates around `date`. `firstWeekday` runs from 0, Sunday, to 6. */
export function weekOf(date: IsoDate, firstWeekday: number): IsoDate[] {
  const daysIn = (weekdayOf(date) - firstWeekday + 7) % 7;
  return Array.from({ length: 7 }, (_, index) => addDays(date, index - daysIn));
}

/** The first instant of a date, also where daylight saving skips or repeats midnight. */
export function startOfDay(date: IsoDate, zone: string): number {
  const midnight = utcMidnight(date).getTime();
  const underOffsetAt = (now: number): number => {
    const wall = wallClock({ now, zone });
    return midnight - (utcMidnight(wall.date).getTime() + wall.minutes * MINUTE - now);
  };
  const candidates = [underOffsetAt(midnight - DAY), underOffsetAt(midnight + DAY)];
  return Math.min(...candidates.filter((now) => calendarDate({ now, zone }) >= date));
}
