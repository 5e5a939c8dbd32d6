import { createStore, type StoreApi } from 'zustand/vanilla';

import { readClock, readInstant, watchClock } from '@/device/clock';
import { deleteTemporaryFiles } from '@/device/files';
import { onForeground } from '@/device/foreground';
import { readLocale } from '@/device/locale';
import type { DayMoment } from '@/planner/day/day';
import type { Locale } from '@/planner/text/format';
import {
  closeIfDamaged,
  closeStoredData,
  markForWipe,
  openStoredData,
  type StoredData,
} from '@/storage/stored-data';

import { finishRestore } from './backup/finish-restore';
import { type CheckInSession, createSession } from './check-in/session';
import { type CommandRunner, createCommandRunner } from './commands/runner';
import { watchForNewBuild } from './new-build';
import { watchReminder } from './reminder';
import { createSettings, type LiveSettings } from './settings';
import { createSyncTriggers, type SyncTriggers } from './sync-triggers';

/** The running planner. It lives from one launch to the next, or to "Delete all data". */
export type Runtime = StoredData & {
  clock(): DayMoment;
  session: CheckInSession;
  commands: CommandRunner;
  settings: LiveSettings;
  sync: SyncTriggers;
  locale: StoreApi<Locale>;
  /** This launch began by deleting everything. */
  wiped: boolean;
  /** Starts what no first screen should wait for. A second call does nothing. */
  startBackgroundWork(): void;
  /** Deletes everything, and launches again. */
  wipe(): Promise<void>;
  close(): Promise<void>;
};

/** `wipeFirst` begins from nothing, and `wipeAndRelaunch` ends this runtime for one that does. */
export async function startRuntime(
  wipeFirst: boolean,
  wipeAndRelaunch: () => Promise<void>,
): Promise<Runtime> {
  const { settings: storedSettings, drafts, ...stored } = await openStoredData(wipeFirst);
  const settings = createSettings(stored.values, storedSettings);
  const clock = (): DayMoment => ({
    ...readClock(),
    dayStartHour: settings.getState().dayStartHour,
  });
  const session = createSession(stored, drafts, { moment: clock, now: readInstant });
  await session.refresh();
  // The gate does not wait for it, and what cannot be stored now waits for the next launch.
  finishRestore({ database: stored.database, settings, session }).catch(() => {});
  // Damage further into the file first shows here. Any other failure is the check-in's to show.
  if (session.state.getState().failure) await closeIfDamaged(stored);
  const sync = createSyncTriggers(stored.database, clock);
  const locale = createStore(readLocale);

  let watchers: (() => void)[] | undefined;
  let closing: Promise<void> | undefined;

  const runtime: Runtime = {
    ...stored,
    clock,
    session,
    commands: createCommandRunner(stored.database, session, clock, sync.afterEdit),
    settings,
    sync,
    locale,
    startBackgroundWork() {
      if (watchers) return;
      // A copy that will not go is tried again at the next launch.
      deleteTemporaryFiles().catch(() => {});
      watchers = [
        watchClock(session.refresh),
        settings.subscribe(
          (now, before) => now.dayStartHour !== before.dayStartHour && session.refresh(),
        ),
        // Android does not restart the app when its language changes.
        onForeground(() => locale.setState(readLocale(), true)),
        sync.watch(session.state),
        watchReminder(runtime),
        watchForNewBuild(runtime),
      ];
    },
    async wipe() {
      // Before the queued work ends, so that a kill meanwhile cannot undo the user's choice.
      await markForWipe(stored).catch(() => {});
      await wipeAndRelaunch();
    },
    close() {
      watchers?.forEach((stop) => stop());
      watchers = [];
      sync.stop();
      return (closing ??= closeStoredData(stored));
    },
  };
  return runtime;
}
