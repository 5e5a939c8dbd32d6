import type { Orphan } from '@/planner/sources/orphans';
import { readOrphans } from '@/storage/kept-copies';

import { useQuery } from './query';
import type { Query } from './query-cache';

// Only a sync finds orphans, so the user's own changes to tasks need not read them again.
const ORPHANS: Query<Orphan[]> = { key: 'orphans', topics: ['integrations'], read: readOrphans };

export function useOrphans(): Orphan[] {
  return useQuery(ORPHANS) ?? [];
}
