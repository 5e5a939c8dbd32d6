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

import { useQuery } from './query';
import { useToday } from './session';

// SWR's own comparison would hash every day.
const BY_IDENTITY = { compare: Object.is };

/** Entries are read in growing batches, so that ten years open as fast as a month. */
export const FIRST_BATCH = 32;

/** The newest `limit` entries up to `until`. While more are being read, these are still the ones before. */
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

/** For whatever links to History, which then opens whole in its first frame. */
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

/** While another day is being read, this is still the one before it. */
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
