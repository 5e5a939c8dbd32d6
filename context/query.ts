import { createContext, useContext, useEffectEvent, useLayoutEffect } from 'react';
import useSWR, { type SWRConfiguration } from 'swr';

import type { Query, QueryCache } from './query-cache';

export const QueryCacheContext = createContext<QueryCache | null>(null);

export function useQueryCache(): QueryCache {
  const queries = useContext(QueryCacheContext);
  if (!queries) throw new Error('A query needs a RuntimeProvider above it.');
  return queries;
}

/** For long lists, since SWR's own comparison would go through every item. */
export const BY_IDENTITY = { compare: Object.is };

/** Undefined until the first read has finished. Every write that affects it is then followed. */
export function useQuery<Result>(
  query: Query<Result> | null,
  options?: SWRConfiguration<Result>,
): Result | undefined {
  const queries = useQueryCache();
  const key = query?.key ?? null;
  const hold = useEffectEvent(() => (query ? queries.hold(query) : undefined));
  useLayoutEffect(() => hold(), [key]);
  return useSWR<Result>(key, null, query?.patch ? BY_IDENTITY : options).data;
}
