import type { Alarm, AlarmLocation, Reminder } from 'expo-calendar/legacy';

import {
  calendarDate,
  type CalendarDate,
  DAY,
  daysBetween,
  MINUTE,
  startOfDay,
  utcMidnight,
  wallClock,
} from '@/planner/day/day';

/** Null clears a date, which only the newer API understands. */
export type ReminderDates = Pick<Reminder, 'allDay' | 'alarms'> & {
  dueDate: string | null;
  startDate: string | null;
};

export function instant(date: string | Date | undefined): number | null {
  return date ? new Date(date).getTime() : null;
}

// A bare date would be ignored without a word.
const iso = (time: number): string => new Date(time).toISOString();

/** The same time on the wall clock, `days` later. A time that daylight saving skips moves on. */
function shift(time: number, days: number, zone: string): number {
  const onWall = (now: number): number => {
    const { date, minutes } = wallClock({ now, zone });
    return utcMidnight(date).getTime() + minutes * MINUTE + (now % MINUTE);
  };
  const target = onWall(time) + days * DAY;
  const candidates = [target - DAY, target + DAY].map((near) => target - (onWall(near) - near));
  return Math.min(...candidates.filter((candidate) => onWall(candidate) >= target));
}

/** A place is read with `coord`, and written with `coords`. Null if it has none, as a car has not. */
function placeAlarm(place: AlarmLocation & { coord?: AlarmLocation['coords'] }): Alarm | null {
  const { title, proximity, radius, coord } = place;
  if (typeof coord?.latitude !== 'number') return null;
  return { structuredLocation: { title: title ?? '', proximity, radius, coords: coord } };
}

/** Alarms can only be replaced all together, so they are left alone if one would not survive. */
function withAlarms(alarms: Alarm[], timed: (alarm: Alarm) => Alarm[]): { alarms?: Alarm[] } {
  const next = alarms.flatMap((alarm) =>
    alarm.structuredLocation ? [placeAlarm(alarm.structuredLocation)] : timed(alarm),
  );
  const changes = alarms.some((alarm) => !alarm.structuredLocation);
  return changes && next.every((alarm) => alarm !== null) ? { alarms: next } : {};
}

/** What to write for a new due date: EventKit moves neither the start nor the alarms with it. */
export function datesFor(current: Reminder, due: CalendarDate | null, zone: string): ReminderDates {
  const alarms = current.alarms ?? [];
  if (due === null) return { dueDate: null, startDate: null, ...withAlarms(alarms, () => []) };

  const midnight = iso(startOfDay(due, zone));
  const wholeDay = { dueDate: midnight, startDate: midnight, allDay: true };
  const before = instant(current.dueDate);
  if (before === null) return wholeDay;

  const dateBefore = calendarDate({ now: before, zone });
  const moved = (time: number): string => iso(shift(time, daysBetween(dateBefore, due), zone));
  // A read does not say whether there is a time of day, and gives midnight where there is none.
  const allDay = before === startOfDay(dateBefore, zone);
  return {
    allDay,
    dueDate: allDay ? midnight : moved(before),
    startDate: moved(Math.min(instant(current.startDate) ?? before, before)),
    ...withAlarms(alarms, ({ absoluteDate, relativeOffset = 0 }) => [
      absoluteDate
        ? { absoluteDate: moved(Date.parse(absoluteDate)) }
        : { relativeOffset: Math.round(relativeOffset) },
    ]),
  };
}
