import { useCalendarDate, useLocale, useZone } from '@/context/session';
import { calendarDate } from '@/planner/day/day';
import { formatDate, formatTime } from '@/planner/text/format';

/** Words an instant to follow "saved": "today at 7:30 AM", or "on Monday, March 8 at 7:30 AM". */
export function useSavedAt(): (now: number) => string {
  const locale = useLocale();
  const zone = useZone();
  const today = useCalendarDate();
  return (now) => {
    const date = calendarDate({ now, zone });
    const day = date === today ? 'today' : `on ${formatDate(locale, date, 'long', today)}`;
    return `${day} at ${formatTime(locale, { now, zone })}`;
  };
}
