import type { Orphan } from '@/planner/sources/orphans';
import { readOrphans } from '@/storage/kept-copies';

import { useQuery } from './query';
import type { Query } from './query-cache';

const FOUND: Query<Orphan[]> = {
  key: 'orphans found',
  topics: ['integrations', 'days'],
  read: readOrphans,
};
const LEFT: Query<Orphan[]> = {
  key: 'orphans left',
  topics: ['integrations', 'tasks'],
  read: readOrphans,
};

export function useOrphans(): Orphan[] {
  // Only a sync or a restore brings any, so while there are none an edit need not read them again.
  const found = useQuery(FOUND);
  return useQuery(found?.length ? LEFT : FOUND) ?? [];
}
