import type { LostText } from '@/planner/sources/lost-text';
import { readLostText } from '@/storage/lost-text';

import { useQuery } from './query';
import type { Query } from './query-cache';

const LOST_TEXT: Query<LostText[]> = {
  key: 'lost text',
  topics: ['integrations'],
  read: readLostText,
};

export function useLostText(): LostText[] {
  return useQuery(LOST_TEXT) ?? [];
}
