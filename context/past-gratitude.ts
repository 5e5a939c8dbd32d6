import type { PastGratitude } from '@/planner/check-in/past-gratitude';
import type { PlannerDay } from '@/planner/day/day';
import { readPastGratitude } from '@/storage/past-gratitude';

import { useQuery } from './query';

export function usePastGratitude(today: PlannerDay): PastGratitude | null | undefined {
  return useQuery({
    key: `gratitude before ${today}`,
    topics: ['days'],
    read: (reader) => readPastGratitude(reader, today),
  });
}
