import { useEffect } from 'react';

import type { CalendarEvent, CalendarSource } from '@/planner/calendar/calendar';
import type { Lines } from '@/planner/check-in/check-in';
import type { FocusCard } from '@/planner/check-in/focus';
import type { PlannerDay } from '@/planner/day/day';
import type { Task } from '@/planner/tasks/task';
import { readCalendars, readEvents } from '@/storage/calendar';
import { readEntries } from '@/storage/entries';
import { readFocus, readLeftUnfinished } from '@/storage/focus';
import { type Integrations, readIntegrations } from '@/storage/integrations';
import { readLists, type StoredList } from '@/storage/lists';

import { useQuery, useQueryCache } from './query';
import { type Query, tasksQuery } from './query-cache';
import { useToday } from './session';

const LISTS: Query<StoredList[]> = { key: 'lists', topics: ['lists'], read: readLists };

const CALENDARS: Query<CalendarSource[]> = {
  key: 'calendars',
  topics: ['calendar'],
  read: readCalendars,
};

const EVENTS: Query<CalendarEvent[]> = { key: 'events', topics: ['calendar'], read: readEvents };

const INTEGRATIONS: Query<Integrations> = {
  key: 'integrations',
  topics: ['integrations'],
  read: readIntegrations,
};

const leftUnfinished = (today: PlannerDay): Query<string[]> => ({
  key: `left before ${today}`,
  topics: ['days'],
  read: (reader) => readLeftUnfinished(reader, today),
});

const focus = (date: PlannerDay): Query<FocusCard[]> => ({
  key: `focus ${date}`,
  topics: ['days', 'tasks', 'lists'],
  read: (reader) => readFocus(reader, date),
});

const lines = (date: PlannerDay): Query<Lines | null> => ({
  key: `lines ${date}`,
  topics: ['days'],
  read: async (reader) => (await readEntries(reader, [date]))[0]?.draft ?? null,
});

/** Keeps what step 3 and Today need ready, so that neither waits for storage when it opens. */
export function useReadAhead(): void {
  const queries = useQueryCache();
  const today = useToday();
  useEffect(() => {
    const ofToday = [leftUnfinished(today), focus(today), lines(today)];
    queries.keepFresh([LISTS, CALENDARS, EVENTS, INTEGRATIONS, ...ofToday, tasksQuery(false)]);
  }, [queries, today]);
}

// SWR's own comparison would hash every task.
const BY_IDENTITY = { compare: Object.is };

/** The open or the done tasks. One that was ticked a moment ago is still among those it left. */
export function useTasks(done = false): Task[] | undefined {
  return useQuery<Task[]>(tasksQuery(done), BY_IDENTITY);
}

export function useLists(): StoredList[] | undefined {
  return useQuery(LISTS);
}

export function useLeftUnfinished(): string[] | undefined {
  return useQuery(leftUnfinished(useToday()));
}

export function useFocus(date: PlannerDay): FocusCard[] | undefined {
  return useQuery(focus(date));
}

export function useLines(date: PlannerDay): Lines | undefined {
  return useQuery(lines(date)) ?? undefined;
}

export function useCalendars(): CalendarSource[] | undefined {
  return useQuery(CALENDARS);
}

export function useEvents(): CalendarEvent[] | undefined {
  return useQuery(EVENTS);
}

export function useIntegrations(): Integrations | undefined {
  return useQuery(INTEGRATIONS);
}
