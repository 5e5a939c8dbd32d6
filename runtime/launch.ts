import { createStore, type StoreApi } from 'zustand/vanilla';

import { claimStorage, retryLaunch } from '@/device/storage-access';
import { saveRawFiles } from '@/storage/stored-data';

import { type LaunchProblem, launchProblem } from './launch-problem';
import { type Runtime, startRuntime } from './runtime';

export type FailedLaunch = {
  phase: 'failed';
  problem: LaunchProblem;
  /** It was deleting everything, and may have got part of the way. */
  wiping: boolean;
  retry(): void;
  /** Resolves to false if the user cancels. */
  saveRawFiles(): Promise<boolean>;
  wipe(): void;
};

export type Launch =
  | { phase: 'loading' | 'in-another-tab' }
  | FailedLaunch
  // `serial` is a key for the screens, so that none of them outlives its runtime.
  | { phase: 'ready'; runtime: Runtime; serial: number };

declare global {
  /** Under Fast Refresh, the closing of the planner that ran the code as it was before an edit. */
  var editedPlannerClosed: Promise<void> | undefined;
}

type Launcher = { state: StoreApi<Launch>; close(): Promise<void> };

function createLauncher(): Launcher {
  const state = createStore<Launch>(() => ({ phase: 'loading' }));
  const show = (launch: Launch): void => state.setState(launch, true);
  let starting: Promise<Runtime>;
  let launches = 0;

  // A runtime that never started has nothing to close, and one that cannot close is still over.
  const close = (): Promise<void> => starting.then((runtime) => runtime.close()).catch(() => {});

  function launch(wipeFirst: boolean): void {
    show({ phase: 'loading' });
    starting = claimStorage(() => show({ phase: 'in-another-tab' }))
      .then(() => globalThis.editedPlannerClosed)
      .then(() => startRuntime(wipeFirst, () => close().then(() => launch(true))));
    starting.then(
      (runtime) => show({ phase: 'ready', runtime, serial: ++launches }),
      (error: unknown) =>
        show({
          phase: 'failed',
          problem: launchProblem(error),
          wiping: wipeFirst,
          retry: () => retryLaunch(() => launch(wipeFirst)),
          saveRawFiles,
          wipe: () => launch(true),
        }),
    );
  }

  launch(false);
  return { state, close };
}

let launcher: Launcher | undefined;

/**
 * The first call opens the stored data, which then stays open as long as the process, whatever
 * React mounts and unmounts. Data that will not open is reported, and never reset.
 */
export function beginLaunch(): StoreApi<Launch> {
  return (launcher ??= createLauncher()).state;
}

/** Closes the planner, so that the next `beginLaunch` starts another. */
export async function endLaunch(): Promise<void> {
  const ending = launcher;
  launcher = undefined;
  await ending?.close();
}

if (__DEV__) {
  (module as { hot?: { dispose(callback: () => void): void } }).hot?.dispose(() => {
    globalThis.editedPlannerClosed = endLaunch();
  });
}
