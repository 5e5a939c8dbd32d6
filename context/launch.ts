import { useEffect, useState } from 'react';

import { claimStorage, retryLaunch } from '@/device/storage-access';

import { causeOf } from './failure';
import { type Services, startServices } from './services';

export type Launch =
  | { phase: 'loading' | 'in-another-tab' }
  | { phase: 'failed'; cause: string; retry(): void }
  | { phase: 'ready'; services: Services };

/** Opens the stored data. Data that will not open is reported, and never reset. */
export function useLaunch(): Launch {
  const [launch, setLaunch] = useState<Launch>({ phase: 'loading' });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const relaunch = (): void => {
      setLaunch({ phase: 'loading' });
      setAttempt(attempt + 1);
    };
    const starting = claimStorage(() => setLaunch({ phase: 'in-another-tab' })).then(() =>
      startServices(relaunch),
    );
    starting.then(
      (services) => setLaunch({ phase: 'ready', services }),
      (error: unknown) =>
        setLaunch({ phase: 'failed', cause: causeOf(error), retry: () => retryLaunch(relaunch) }),
    );
    return () => void starting.then((services) => services.close()).catch(() => {});
  }, [attempt]);

  return launch;
}
