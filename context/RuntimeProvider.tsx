import { type ReactNode, useEffect, useState } from 'react';
import { SWRConfig, type SWRConfiguration, useSWRConfig } from 'swr';

import { causeOf } from '@/planner/cause';
import type { Runtime } from '@/runtime/runtime';
import { usePainted } from '@/ui/timing/painted';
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
  dedupingInterval: 0,
  onError: (error: unknown) => showToast(`Your data could not be read (${causeOf(error)}).`),
};

function BackgroundWork(): null {
  const runtime = useRuntime();
  useReadAhead();
  useEffect(() => runtime.startBackgroundWork(), [runtime]);
  return null;
}

/** No first screen waits for this. */
function AfterFirstPaint(): ReactNode {
  return usePainted() && <BackgroundWork />;
}

type Props = { runtime: Runtime; children: ReactNode };

function Queries({ runtime, children }: Props): ReactNode {
  const swr = useSWRConfig();
  const [queries] = useState(() => createQueryCache(runtime, swr));
  useEffect(() => queries.watch(), [queries]);
  return (
    <QueryCacheContext value={queries}>
      {children}
      <AfterFirstPaint />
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
