import { createContext, useContext } from 'react';
import useSWR, { type SWRConfiguration } from 'swr';

import type { Query, QueryCache } from './query-cache';

export const QueryCacheContext = createContext<QueryCache | null>(null);

export function useQueryCache(): QueryCache {
  const queries = useContext(QueryCacheContext);
  if (!queries) throw new Error('A query needs a RuntimeProvider above it.');
  return queries;
}

/** Undefined until the first read has finished. Every write that affects it is then followed. */
export function useQuery<Result>(
  query: Query<Result>,
  options?: SWRConfiguration<Result>,
): Result | undefined {
  const queries = useQueryCache();
  return useSWR<Result>(query.key, () => queries.read(query), {
    revalidateIfStale: queries.isStale(query),
    ...options,
  }).data;
}
