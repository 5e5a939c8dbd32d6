import { type ReactNode, useEffect } from 'react';
import { SWRConfig, type SWRConfiguration, useSWRConfig } from 'swr';

import { useClockWatch } from '@/device/clock';
import { showToast } from '@/ui/toast';

import { causeOf } from './failure';
import { refreshAfter } from './refresh';
import { type Services, ServicesContext } from './services';

// The data is local and every write is announced, so SWR's own triggers have nothing to find.
const CACHE: SWRConfiguration = {
  provider: () => new Map(),
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
  dedupingInterval: 0,
  onError: (error: unknown) => showToast(`Your data could not be read (${causeOf(error)}).`),
};

function Watchers({ services: { database, session } }: { services: Services }): null {
  const { cache, mutate } = useSWRConfig();
  useEffect(
    () => database.onChange((change) => refreshAfter(change, database, { cache, mutate })),
    [database, cache, mutate],
  );
  useClockWatch(session.refresh);
  return null;
}

type Props = { services: Services; children: ReactNode };

export function ServicesProvider({ services, children }: Props): ReactNode {
  return (
    <ServicesContext value={services}>
      <SWRConfig value={CACHE}>
        <Watchers services={services} />
        {children}
      </SWRConfig>
    </ServicesContext>
  );
}
