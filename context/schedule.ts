import {
  type CalendarSource,
  type DaySchedule,
  isLoaded,
  scheduleOf,
} from '@/planner/calendar/calendar';
import type { CalendarDate } from '@/planner/day/day';

import { useCalendars, useEvents } from './queries';
import { useZone } from './session';

export function useShownCalendars(): CalendarSource[] {
  return useCalendars()?.filter((calendar) => calendar.enabled) ?? [];
}

/** `note` says why a day shows no events, where there is a calendar to have had some. */
export function useSchedule(date: CalendarDate): DaySchedule & { note: string | null } {
  const calendars = useShownCalendars();
  const events = useEvents();
  const zone = useZone();
  const loaded = isLoaded(calendars, date);
  const schedule = scheduleOf((loaded && events) || [], date, zone);
  const busy = schedule.allDay.length + schedule.timed.length > 0;
  const note = calendars.length === 0 || busy ? null : loaded ? 'No events' : 'Not loaded';
  return { ...schedule, note };
}
