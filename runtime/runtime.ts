import { createStore } from 'zustand/vanilla';

import { readClock, readInstant, watchClock } from '@/device/clock';
import { deleteTemporaryFiles } from '@/device/files';
import { onForeground } from '@/device/foreground';
import { readLocale } from '@/device/locale';
import type { DayMoment } from '@/planner/day/day';
import {
  closeIfDamaged,
  closeStoredData,
  markForWipe,
  openStoredData,
} from '@/storage/stored-data';

import { finishRestore } from './backup/finish-restore';
import { createSession } from './check-in/session';
import { createCommandRunner } from './commands/runner';
import { watchForNewBuild } from './new-build';
import { watchReminder } from './reminder';
import type { Runtime } from './runtime-type';
import { createSettings } from './settings';
import { createSyncTriggers } from './sync-triggers';

export type { Runtime };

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
