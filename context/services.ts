import { createContext, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readClock, readInstant } from '@/device/clock';
import { readLocale } from '@/device/locale';
import type { Locale } from '@/planner/format';
import type { Settings } from '@/storage/settings';
import { closeStore, markForWipe, openStore, type Store } from '@/storage/store';

import { type CheckInSession, createSession } from './check-in-session';
import { createSyncControl, type SyncControl } from './sync-control';

/** What lives from one launch to the next, or to "Delete all data". */
export type Services = Store & {
  session: CheckInSession;
  settings: StoreApi<Settings>;
  sync: SyncControl;
  locale: Locale;
  /** This launch began by deleting everything. */
  wiped: boolean;
  /** Deletes everything, and launches again. */
  wipe(): Promise<void>;
  close(): Promise<void>;
};

export async function startServices(relaunch: () => void): Promise<Services> {
  const { settings, drafts, ...store } = await openStore();
  const session = createSession(store, drafts, { moment: readClock, now: readInstant });
  await session.refresh();
  const sync = createSyncControl(store.database);
  let closing: Promise<void> | undefined;
  const close = (): Promise<void> => {
    sync.stop();
    return (closing ??= closeStore(store));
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

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider above it.');
  return services;
}
