import { useLocale, useCalendarDate, useZone } from '@/context/session';
import { type EventTime, timesOn } from '@/planner/calendar/calendar';
import { type CalendarDate, calendarDate } from '@/planner/day/day';
import { formatDate, formatTime } from '@/planner/text/format';

type EventWords = {
  /** The times that hold on `date`, for a place that already shows it. */
  brief(time: EventTime, date: CalendarDate): string;
  /** One time only, for a narrow place. */
  briefest(time: EventTime, date: CalendarDate): string;
  full(time: EventTime): string;
  /** With the date, unless it is today. */
  stamp(instant: number): string;
};

export function useEventWords(): EventWords {
  const locale = useLocale();
  const today = useCalendarDate();
  const zone = useZone();
  const dateAt = (now: number): string => calendarDate({ now, zone });
  const clock = (now: number): string => formatTime(locale, { now, zone });
  const day = (date: string): string => formatDate(locale, date, 'long', today);
  const on = (time: EventTime, date: CalendarDate, withEnd: boolean): string => {
    const { start, end } = timesOn(time, date, zone);
    if (start === null) return end === null ? 'All day' : `until ${clock(end)}`;
    if (end === null) return `from ${clock(start)}`;
    return withEnd && end > start ? `${clock(start)} – ${clock(end)}` : clock(start);
  };
  const brief: EventWords['brief'] = (time, date) => on(time, date, true);
  return {
    brief,
    briefest: (time, date) => on(time, date, false),
    full(time) {
      const [first, last] = time.allDay
        ? [time.first, time.last]
        : [dateAt(time.start), dateAt(time.end)];
      if (first === last) return `${day(first)}\n${brief(time, first)}`;
      return time.allDay
        ? `${day(first)} – ${day(last)}\n${brief(time, first)}`
        : `${day(first)}, ${clock(time.start)} –\n${day(last)}, ${clock(time.end)}`;
    },
    stamp: (now) =>
      dateAt(now) === today
        ? clock(now)
        : `${formatDate(locale, dateAt(now), 'short', today)}, ${clock(now)}`,
  };
}
