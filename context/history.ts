import { useId } from 'react';

import type { PlannerDay } from '@/planner/day/day';
import { type HistoryRow, historyRows } from '@/planner/day/history';
import { type PastDay, readHistory, readPastDay } from '@/storage/history';

import { useQuery } from './query';
import { useToday } from './session';

export function useHistory(limit: number): { rows: HistoryRow[]; hasMore: boolean } | undefined {
  const today = useToday();
  return useQuery(
    {
      key: `history ${today} ${limit}`,
      topics: ['days'],
      async read(reader) {
        const { entries, oldest, hasMore } = await readHistory(reader, today, limit);
        return { rows: historyRows(entries, today, oldest), hasMore };
      },
    },
    { keepPreviousData: true },
  );
}

/** While another day is being read, this is still the one before it. */
export function usePastDay(date: PlannerDay): PastDay | null | undefined {
  const today = useToday();
  return useQuery(
    {
      // Each opening reads afresh, so that no tick shows for a moment as it stood last time.
      key: `past day ${date} for ${useId()}`,
      topics: ['days'],
      read: (reader) => readPastDay(reader, date, today),
    },
    { keepPreviousData: true },
  );
}
