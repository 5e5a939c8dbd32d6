import type { PlannerDay } from '@/planner/day/day';
import { searchable, type SearchableDay } from '@/planner/search/days';
import {
  type HistoryBatch,
  type PastDay,
  readHistory,
  readJournal,
  readPastDay,
  readWrittenDates,
  type Turn,
} from '@/storage/history';

import { BY_IDENTITY, useQuery } from './query';
import { useToday } from './session';

/** Entries are read in growing batches, so that ten years open as fast as a month. */
export const FIRST_BATCH = 32;

/** The newest `limit` entries up to `until`. The last batch stays while a larger one is read. */
export function useHistory(until: PlannerDay, limit: number): HistoryBatch | undefined {
  return useQuery<HistoryBatch>(
    {
      key: `history ${until} ${limit}`,
      topics: ['days'],
      read: (reader) => readHistory(reader, until, limit),
    },
    { ...BY_IDENTITY, keepPreviousData: true },
  );
}

/** Keeps the first batch loaded, so that History opens without waiting for storage. */
export function useHistoryAhead(): void {
  useHistory(useToday(), FIRST_BATCH);
}

/** Every day's words, ready to search. */
export function useJournal(): SearchableDay[] | undefined {
  const today = useToday();
  return useQuery<SearchableDay[]>(
    {
      key: `journal until ${today}`,
      topics: ['days', 'focus'],
      read: async (reader) => (await readJournal(reader, today)).map(searchable),
    },
    BY_IDENTITY,
  );
}

export function useWrittenDates(): PlannerDay[] | undefined {
  const today = useToday();
  return useQuery<PlannerDay[]>(
    {
      key: `dates until ${today}`,
      topics: ['days'],
      read: (reader) => readWrittenDates(reader, today),
    },
    BY_IDENTITY,
  );
}

/** The day last shown stays while another is read. */
export function usePastDay(turn: Turn): PastDay | null | undefined {
  const today = useToday();
  return useQuery(
    {
      key: `past day ${turn.pages} from ${turn.from}`,
      topics: ['days', 'focus'],
      read: (reader) => readPastDay(reader, turn, today),
    },
    { keepPreviousData: true },
  );
}
