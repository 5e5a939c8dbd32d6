import { useState } from 'react';

import {
  type CalendarSource,
  type DaySchedule,
  isLoaded,
  scheduleOf,
} from '@/planner/calendar/calendar';
import { type CalendarDate, wallClock } from '@/planner/day/day';
import { INTEGRATIONS } from '@/planner/sources/integration';
import type { Task } from '@/planner/tasks/task';

import { useCalendars, useEvents, useIntegrations } from './queries';
import { useRuntime } from './runtime';
import { useSession, useZone } from './session';
import { useTasks } from './tasks';

export function useShownCalendars(): CalendarSource[] {
  return useCalendars()?.filter((calendar) => calendar.enabled) ?? [];
}

/** Why no calendar shows. Null while one does, and until that is known. */
export function useNoCalendar(): 'none-linked' | 'not-read' | 'all-off' | null {
  const calendars = useCalendars();
  const integrations = useIntegrations();
  if (!calendars || !integrations || calendars.some(({ enabled }) => enabled)) return null;
  if (calendars.length > 0) return 'all-off';
  const awaited = Object.values(integrations).some(
    ({ kind, status, lastSyncAt, lastError }) =>
      status !== 'off' && INTEGRATIONS[kind].calendars && (lastSyncAt === null || lastError),
  );
  return awaited ? 'not-read' : 'none-linked';
}

/** The open tasks that are due on these dates. One that is ticked meanwhile keeps its row. */
export function useTasksDue(first: CalendarDate, last: CalendarDate): Task[] | undefined {
  const { clock } = useRuntime();
  const [opened] = useState(clock);
  return useTasks()?.filter(
    ({ due, done, doneAt }) =>
      due !== null && due >= first && due <= last && (!done || (doneAt ?? 0) > opened.now),
  );
}

/** Minutes on the wall clock, or null on any other date than the present one. */
export function useMinutesInto(date: CalendarDate): number | null {
  return useSession(({ moment }) => {
    const wall = wallClock(moment);
    return wall.date === date ? wall.minutes : null;
  });
}

/** `note` says why a day shows no events. It is null when no calendar is switched on. */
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
