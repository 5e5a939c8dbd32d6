import { type ReactNode, useDeferredValue, useEffect, useLayoutEffect, useState } from 'react';
import { SWRConfig, type SWRConfiguration, useSWRConfig } from 'swr';

import { causeOf } from '@/planner/cause';
import type { Runtime } from '@/runtime/runtime';
import { showToast } from '@/ui/Toast';

import { useReadAhead } from './queries';
import { QueryCacheContext } from './query';
import { createQueryCache } from './query-cache';
import { RuntimeContext, useRuntime } from './runtime';

// The data is local and every write is announced, so SWR's own triggers have nothing to find.
const CACHE: SWRConfiguration = {
  provider: () => new Map(),
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
  revalidateOnMount: false,
};

function sayUnread(error: unknown): void {
  showToast(`Your data could not be read (${causeOf(error)}).`);
}

function BackgroundWork(): null {
  const runtime = useRuntime();
  useReadAhead();
  useEffect(() => runtime.startBackgroundWork(), [runtime]);
  return null;
}

type Props = { runtime: Runtime; children: ReactNode };

function Queries({ runtime, children }: Props): ReactNode {
  const swr = useSWRConfig();
  const [queries] = useState(() => createQueryCache(runtime.database, swr, sayUnread));
  // The first screen is drawn before any of that work starts.
  const drawn = useDeferredValue(true, false);
  useLayoutEffect(() => queries.watch(), [queries]);
  return (
    <QueryCacheContext value={queries}>
      {children}
      {drawn && <BackgroundWork />}
    </QueryCacheContext>
  );
}

export function RuntimeProvider({ runtime, children }: Props): ReactNode {
  return (
    <RuntimeContext value={runtime}>
      <SWRConfig value={CACHE}>
        <Queries runtime={runtime}>{children}</Queries>
      </SWRConfig>
    </RuntimeContext>
  );
}
