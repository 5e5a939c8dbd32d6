import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { claimStorage, openStorage, retryLaunch } from '@/device/storage-access';
import { causeOf } from '@/planner/cause';
import { type Runtime, startRuntime } from '@/runtime/runtime';
import { loadFonts } from '@/ui/theme/load-fonts';

export type Launch =
  | { phase: 'loading' | 'in-another-tab' }
  | { phase: 'failed'; cause: string; retry(): void }
  // `serial` is a key for the screens, so that none of them outlives its runtime.
  | { phase: 'ready'; runtime: Runtime; serial: number };

function beginLaunch(): StoreApi<Launch> {
  const state = createStore<Launch>(() => ({ phase: 'loading' }));
  const claim = claimStorage(() => void show({ phase: 'in-another-tab' }));
  // The system's font is better than no screen.
  const fonts = loadFonts().catch(() => {});
  const show = (launch: Launch): Promise<void> => fonts.then(() => state.setState(launch, true));

  let launches = 0;

  function launch(): void {
    state.setState({ phase: 'loading' }, true);
    claim
      .then(() => openStorage(() => startRuntime(launch)))
      .then(
        (runtime) => show({ phase: 'ready', runtime, serial: ++launches }),
        (error: unknown) =>
          show({ phase: 'failed', cause: causeOf(error), retry: () => retryLaunch(launch) }),
      );
  }
  launch();
  return state;
}

let early: StoreApi<Launch> | undefined;

/** Begins before React has drawn anything, so that SQLite starts while the router does. */
export function launchEarly(): void {
  early = beginLaunch();
}

function takeLaunch(): StoreApi<Launch> {
  const state = early ?? beginLaunch();
  early = undefined;
  return state;
}

/** Opens the stored data. Data that will not open is reported, and never reset. */
export function useLaunch(): Launch {
  const [state] = useState(takeLaunch);
  const launch = useStore(state);
  const runtime = launch.phase === 'ready' ? launch.runtime : null;
  // Android remounts the app, in the same process, when its font size or language changes.
  useEffect(() => () => void runtime?.close(), [runtime]);
  return launch;
}
