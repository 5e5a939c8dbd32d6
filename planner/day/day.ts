import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A calendar date as YYYY-MM-DD. It belongs to no zone, and sorts as text. */
export type LocalDate = string;

/** An instant in epoch milliseconds, and the IANA zone that the device was in. */
export type Moment = { now: number; zone: string };

export const MINUTE = 60_000;
export const MINUTES_IN_DAY = 24 * 60;
export const DAY = MINUTES_IN_DAY * MINUTE;

const wallClocks = new Map<string, Intl.DateTimeFormat>();

/** Hermes keeps the launch zone in `Date`, so wall time comes from Intl with a named zone. */
export function wallClock({ now, zone }: Moment): { date: LocalDate; minutes: number } {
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

export function localDate(moment: Moment): LocalDate {
  return wallClock(moment).date;
}

/** The date as midnight UTC, for libraries that want an instant but must not shift the day. */
export function utcMidnight(date: LocalDate): Date {
  return new Date(`${date}T00:00:00.000Z`);
}

export function utcDate(instant: Date): LocalDate {
  return instant.toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return utcDate(dayjs.utc(date).add(days, 'day').toDate());
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** The seven dates around `date`. `firstWeekday` runs from 0, Sunday, to 6. */
export function weekOf(date: LocalDate, firstWeekday: number): LocalDate[] {
  const daysIn = (dayjs.utc(date).day() - firstWeekday + 7) % 7;
  return Array.from({ length: 7 }, (_, index) => addDays(date, index - daysIn));
}

/** The first instant of a date, also where daylight saving skips or repeats midnight. */
export function startOfDay(date: LocalDate, zone: string): number {
  const midnight = utcMidnight(date).getTime();
  const underOffsetAt = (now: number): number => {
    const wall = wallClock({ now, zone });
    return midnight - (utcMidnight(wall.date).getTime() + wall.minutes * MINUTE - now);
  };
  const candidates = [underOffsetAt(midnight - DAY), underOffsetAt(midnight + DAY)];
  return Math.min(...candidates.filter((now) => localDate({ now, zone }) >= date));
}
