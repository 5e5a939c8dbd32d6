import { type ReactNode, useEffect } from 'react';
import { SWRConfig, type SWRConfiguration, useSWRConfig } from 'swr';

import { useClockWatch } from '@/device/clock';
import { causeOf } from '@/planner/cause';
import { type Runtime } from '@/runtime/runtime';
import { showToast } from '@/ui/Toast';

import { refreshAfter } from './refresh';
import { RuntimeContext } from './runtime';

// The data is local and every write is announced, so SWR's own triggers have nothing to find.
const CACHE: SWRConfiguration = {
  provider: () => new Map(),
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
  dedupingInterval: 0,
  onError: (error: unknown) => showToast(`Your data could not be read (${causeOf(error)}).`),
};

function Watchers({ runtime: { database, session } }: { runtime: Runtime }): null {
  const { cache, mutate } = useSWRConfig();
  useEffect(
    () => database.onChange((change) => refreshAfter(change, database, { cache, mutate })),
    [database, cache, mutate],
  );
  useClockWatch(session.refresh);
  return null;
}

type Props = { runtime: Runtime; children: ReactNode };

export function RuntimeProvider({ runtime, children }: Props): ReactNode {
  return (
    <RuntimeContext value={runtime}>
      <SWRConfig value={CACHE}>
        <Watchers runtime={runtime} />
        {children}
      </SWRConfig>
    </RuntimeContext>
  );
}
