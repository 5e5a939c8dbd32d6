import { useEffect, useMemo } from 'react';

import type { CalendarEvent, CalendarSource } from '@/planner/calendar/calendar';
import type { Lines } from '@/planner/check-in/check-in';
import { type FocusCard, focusIdsOf } from '@/planner/check-in/focus';
import type { LastCheckIn } from '@/planner/check-in/offers';
import type { PlannerDay } from '@/planner/day/day';
import { readCalendars, readEvents } from '@/storage/calendar';
import { readEntries } from '@/storage/entries';
import { readFocus, readLastCheckIn } from '@/storage/focus';
import { type Integrations, readIntegrations } from '@/storage/integrations';
import { readLists, type StoredList } from '@/storage/lists';

import { useQuery, useQueryCache } from './query';
import type { Query } from './query-cache';
import { useToday } from './session';
import { currentTasks } from './tasks';

const LISTS: Query<StoredList[]> = {
  key: 'lists',
  topics: ['lists', 'localLists'],
  read: readLists,
};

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

const lastCheckIn = (today: PlannerDay): Query<LastCheckIn | null> => ({
  key: `check-in before ${today}`,
  topics: ['days'],
  read: (reader) => readLastCheckIn(reader, today),
});

const focus = (date: PlannerDay): Query<FocusCard[]> => ({
  key: `focus ${date}`,
  topics: ['days', 'focus', 'tasks', 'lists'],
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
    const ofToday = [lastCheckIn(today), focus(today), lines(today), currentTasks(today)];
    const releases = [LISTS, CALENDARS, EVENTS, INTEGRATIONS, ...ofToday].map(queries.hold);
    return () => releases.forEach((release) => release());
  }, [queries, today]);
}

export function useLists(): StoredList[] | undefined {
  return useQuery(LISTS);
}

/** The lists that a task can be added to. */
export function useOpenLists(): StoredList[] {
  const lists = useLists();
  return useMemo(() => lists?.filter(({ enabled, gone }) => enabled && !gone) ?? [], [lists]);
}

export function useLastCheckIn(): LastCheckIn | null | undefined {
  return useQuery(lastCheckIn(useToday()));
}

export function useFocus(date: PlannerDay): FocusCard[] | undefined {
  return useQuery(focus(date));
}

/** Which tasks are in the Focus 4, in no order. It keeps its identity through a tick or a move. */
export function useFocusIds(date: PlannerDay): string[] | undefined {
  const cards = useFocus(date);
  const json = cards && JSON.stringify(focusIdsOf(cards).sort());
  return useMemo(() => (json ? (JSON.parse(json) as string[]) : undefined), [json]);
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
