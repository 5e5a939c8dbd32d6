import { useState } from 'react';

import {
  type CalendarSource,
  type DaySchedule,
  isLoaded,
  scheduleOf,
} from '@/planner/calendar/calendar';
import { type Suggestion, suggestionsFor } from '@/planner/check-in/suggestions';
import { type CalendarDate, type Moment, type PlannerDay, wallClock } from '@/planner/day/day';
import { INTEGRATIONS } from '@/planner/sources/integration';
import type { Task } from '@/planner/tasks/task';

import { useCalendars, useEvents, useIntegrations } from './queries';
import { useRuntime } from './runtime';
import { useSession, useToday, useZone } from './session';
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

/** Step 2's chips. Once shown, each keeps its place, and what a sync brings goes after them. */
export function useSuggestions(): Suggestion[] {
  const { state } = useRuntime().session;
  const today = useToday();
  const events = useEvents();
  const opening = (): { today: PlannerDay; moment: Moment; chips: Suggestion[] } => ({
    today,
    moment: state.getState().moment,
    chips: [],
  });
  const [shown, setShown] = useState(opening);
  const added = (events ? suggestionsFor(shown.today, events, shown.moment) : []).filter(
    ({ text }) => !shown.chips.some((chip) => chip.text === text),
  );
  if (shown.today !== today) setShown(opening);
  else if (added.length > 0) setShown({ ...shown, chips: [...shown.chips, ...added] });
  return shown.chips;
}
