import useSWR, { type SWRConfiguration } from 'swr';

import type { CalendarEvent, CalendarSource } from '@/planner/calendar/calendar';
import type { Lines } from '@/planner/check-in/check-in';
import type { FocusCard } from '@/planner/check-in/focus';
import type { LocalDate } from '@/planner/day/day';
import { type HistoryRow, historyRows } from '@/planner/day/history';
import type { Task } from '@/planner/tasks/task';
import { readCalendars, readEvents } from '@/storage/calendar';
import type { Reader } from '@/storage/database';
import { readEntries, readHistory } from '@/storage/entries';
import { readFocus, readLeftUnfinished } from '@/storage/focus';
import { type Integrations, readIntegrations } from '@/storage/integrations';
import { readLists, type StoredList } from '@/storage/lists';
import { readListedTasks } from '@/storage/tasks';

import { type QueryKey, tasksKey } from './refresh';
import { useRuntime } from './runtime';
import { useToday } from './session';

// Each hook gives undefined until its first read has finished.

function useQuery<Result>(
  key: QueryKey | string,
  query: (reader: Reader) => Promise<Result>,
  options?: SWRConfiguration<Result>,
): Result | undefined {
  const { database } = useRuntime();
  return useSWR<Result>(key, () => database.read(query), options).data;
}

/** `Background` keeps these mounted, so they are never stale when a screen asks for them. */
const KEPT_FRESH = { revalidateIfStale: false };

export function useTasks(done = false): Task[] | undefined {
  return useQuery(tasksKey(done), (reader) => readListedTasks(reader, done), {
    revalidateIfStale: done,
    // SWR's own comparison would hash every task.
    compare: Object.is,
  });
}

export function useLists(): StoredList[] | undefined {
  return useQuery([['lists'], 'lists'], readLists, KEPT_FRESH);
}

export function useLeftUnfinished(): string[] | undefined {
  const today = useToday();
  return useQuery([['days'], 'left', today], (reader) => readLeftUnfinished(reader, today));
}

export function useFocus(date: LocalDate): FocusCard[] | undefined {
  return useQuery([['days', 'tasks', 'lists'], 'focus', date], (reader) => readFocus(reader, date));
}

export function useLines(date: LocalDate): Lines | undefined {
  return useQuery([['days'], 'lines', date], (reader) => readEntries(reader, [date]))?.[0]?.draft;
}

export function useHistory(limit: number): { rows: HistoryRow[]; hasMore: boolean } | undefined {
  const today = useToday();
  return useQuery(
    [['days'], 'history', today, limit],
    async (reader) => {
      const { entries, oldest, hasMore } = await readHistory(reader, today, limit);
      return { rows: historyRows(entries, today, oldest), hasMore };
    },
    { keepPreviousData: true },
  );
}

export function useCalendars(): CalendarSource[] | undefined {
  return useQuery([['calendar'], 'calendars'], readCalendars, KEPT_FRESH);
}

export function useEvents(): CalendarEvent[] | undefined {
  return useQuery([['calendar'], 'events'], readEvents, KEPT_FRESH);
}

export function useIntegrations(): Integrations | undefined {
  return useQuery([['integrations'], 'integrations'], readIntegrations, KEPT_FRESH);
}
