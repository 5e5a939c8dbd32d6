import { type HistoryRow, historyRows } from '@/planner/day/history';
import { readHistory } from '@/storage/history';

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
