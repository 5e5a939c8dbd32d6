import { dequal } from 'dequal';

import { addDays, type CalendarDate, MINUTES_IN_DAY, startOfDay, wallClock } from '../day/day';
import type { RemoteSource } from '../tasks/task';

export type DateRange = { first: CalendarDate; last: CalendarDate };

export type CalendarSource = {
  id: string;
  source: RemoteSource;
  externalId: string;
  name: string;
  color: string;
  enabled: boolean;
  /** The dates that the cached events cover, and when they were fetched. */
  fetched: (DateRange & { at: number }) | null;
};

/** All-day events are dates, not instants, so they keep their days in every zone. */
export type EventTime =
  { allDay: false; start: number; end: number } | ({ allDay: true } & DateRange);

export type EventDetails = { title: string; location: string | null; time: EventTime };

export type CalendarEvent = EventDetails & { id: string; calendarName: string; color: string };

/** A timed event's part of one day, in minutes on the wall clock. */
export type TimedEvent = { event: CalendarEvent; from: number; to: number };

export type DaySchedule = { allDay: CalendarEvent[]; timed: TimedEvent[] };

export function fetchWindow(today: CalendarDate): DateRange {
  return { first: addDays(today, -7), last: addDays(today, 35) };
}

export function instantsOf({ first, last }: DateRange, zone: string): { from: number; to: number } {
  return { from: startOfDay(first, zone), to: startOfDay(addDays(last, 1), zone) };
}

function covers({ first, last }: DateRange, date: CalendarDate): boolean {
  return first <= date && date <= last;
}

function fills(time: { start: number; end: number }, day: { from: number; to: number }): boolean {
  return time.start <= day.from && time.end >= day.to;
}

export function isLoaded(calendars: readonly CalendarSource[], date: CalendarDate): boolean {
  return calendars.some(({ fetched }) => fetched !== null && covers(fetched, date));
}

/** When the stalest calendar was fetched. */
export function updatedAt(calendars: readonly CalendarSource[]): number | null {
  const times = calendars.flatMap(({ fetched }) => (fetched ? [fetched.at] : []));
  return times.length > 0 ? Math.min(...times) : null;
}

/** An invitation is often on two calendars, and Apple's often mirror Google's. */
function isSameEvent(a: EventDetails, b: EventDetails): boolean {
  const samePlace = a.location === null || b.location === null || a.location === b.location;
  return a.title === b.title && samePlace && dequal(a.time, b.time);
}

/** Each event once, with the names of all the calendars that it is on. */
export function mergeCopies(events: readonly CalendarEvent[]): CalendarEvent[] {
  const byStart = new Map<string | number, CalendarEvent[]>();
  for (const event of events) {
    const start = event.time.allDay ? event.time.first : event.time.start;
    const others = byStart.get(start) ?? [];
    const original = others.find((other) => isSameEvent(other, event));
    if (!original) byStart.set(start, [...others, { ...event }]);
    else {
      original.location ??= event.location;
      if (!original.calendarName.split(', ').includes(event.calendarName)) {
        original.calendarName += `, ${event.calendarName}`;
      }
    }
  }
  return [...byStart.values()].flat();
}

/**
 * An event across midnight belongs to both days. One that ends at midnight does not. On a day that
 * it fills, it is an all-day event.
 */
export function scheduleOf(
  events: readonly CalendarEvent[],
  date: CalendarDate,
  zone: string,
): DaySchedule {
  const day = instantsOf({ first: date, last: date }, zone);
  const minutesAt = (now: number): number => wallClock({ now, zone }).minutes;
  const schedule: DaySchedule = { allDay: [], timed: [] };
  for (const event of events) {
    const { time } = event;
    if (time.allDay) {
      if (covers(time, date)) schedule.allDay.push(event);
    } else if (fills(time, day)) {
      schedule.allDay.push(event);
    } else if (time.start < day.to && (time.end > day.from || time.start >= day.from)) {
      const from = time.start < day.from ? 0 : minutesAt(time.start);
      const to = time.end >= day.to ? MINUTES_IN_DAY : minutesAt(time.end);
      schedule.timed.push({ event, from, to: Math.max(from, to) });
    }
  }
  schedule.timed.sort((a, b) => a.from - b.from || b.to - a.to);
  return schedule;
}

export function eventsOf(schedule: DaySchedule): CalendarEvent[] {
  return [...schedule.allDay, ...schedule.timed.map(({ event }) => event)];
}

/** When an event starts and ends on a date. Null is on another day, and both null is all day. */
export function timesOn(
  time: EventTime,
  date: CalendarDate,
  zone: string,
): { start: number | null; end: number | null } {
  const day = instantsOf({ first: date, last: date }, zone);
  if (time.allDay || fills(time, day)) return { start: null, end: null };
  return {
    start: time.start < day.from ? null : time.start,
    end: time.end > day.to ? null : time.end,
  };
}

/** The first event that starts after `minutes` on the wall clock. */
export function nextEvent({ timed }: DaySchedule, minutes: number): CalendarEvent | undefined {
  return timed.find(({ from }) => from > minutes)?.event;
}

/** The minutes that hold at least one timed event. */
export function bookedMinutes({ timed }: DaySchedule): number {
  let total = 0;
  let reached = 0;
  for (const { from, to } of timed) {
    total += Math.max(0, to - Math.max(from, reached));
    reached = Math.max(reached, to);
  }
  return total;
}
