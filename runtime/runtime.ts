import { createStore, type StoreApi } from 'zustand/vanilla';

import { readClock, readInstant } from '@/device/clock';
import { readLocale } from '@/device/locale';
import type { Locale } from '@/planner/text/format';
import type { Settings } from '@/storage/settings';
import {
  closeStoredData,
  markForWipe,
  openStoredData,
  type StoredData,
} from '@/storage/stored-data';

import { type CheckInSession, createSession } from './check-in/session';
import { createSyncTriggers, type SyncTriggers } from './sync-triggers';

/** What lives from one launch to the next, or to "Delete all data". */
export type Runtime = StoredData & {
  session: CheckInSession;
  settings: StoreApi<Settings>;
  sync: SyncTriggers;
  locale: Locale;
  /** This launch began by deleting everything. */
  wiped: boolean;
  /** Deletes everything, and launches again. */
  wipe(): Promise<void>;
  close(): Promise<void>;
};

export async function startRuntime(relaunch: () => void): Promise<Runtime> {
  const { settings, drafts, ...store } = await openStoredData();
  const session = createSession(store, drafts, { moment: readClock, now: readInstant });
  await session.refresh();
  const sync = createSyncTriggers(store.database);
  let closing: Promise<void> | undefined;
  const close = (): Promise<void> => {
    sync.stop();
    return (closing ??= closeStoredData(store));
  };
  return {
    ...store,
    session,
    settings: createStore(() => settings),
    sync,
    locale: readLocale(),
    async wipe() {
      await markForWipe(store);
      await close().finally(relaunch);
    },
    close,
  };
}
