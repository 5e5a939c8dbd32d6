import { useLocale, useCalendarDate, useZone } from '@/context/session';
import type { EventTime } from '@/planner/calendar/calendar';
import { calendarDate } from '@/planner/day/day';
import { formatDate, formatTime } from '@/planner/text/format';

type EventWords = {
  /** The times alone, for a place that already shows the date. */
  brief(time: EventTime): string;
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
  const brief = (time: EventTime): string =>
    time.allDay ? 'All day' : `${clock(time.start)} – ${clock(time.end)}`;
  return {
    brief,
    full(time) {
      const [first, last] = time.allDay
        ? [time.first, time.last]
        : [dateAt(time.start), dateAt(time.end)];
      if (first === last) return `${day(first)}\n${brief(time)}`;
      return time.allDay
        ? `${day(first)} – ${day(last)}\n${brief(time)}`
        : `${day(first)}, ${clock(time.start)} –\n${day(last)}, ${clock(time.end)}`;
    },
    stamp: (now) =>
      dateAt(now) === today
        ? clock(now)
        : `${formatDate(locale, dateAt(now), 'short', today)}, ${clock(now)}`,
  };
}
