import { createStore, type StoreApi } from 'zustand/vanilla';

import { readClock } from '@/device/clock';
import type { IntegrationKind } from '@/planner/sources/integration';
import type { Database } from '@/storage/database';
import { connect } from '@/sync/connect';
import { createSyncEngine, type SyncEngine } from '@/sync/engine';

const DELAY_AFTER_EDIT = 30_000;

export type SyncState = { online: boolean } & Partial<Record<IntegrationKind, string | null>>;

export type SyncTriggers = SyncEngine & {
  /** The network, and what each integration is doing now. */
  state: StoreApi<SyncState>;
  /** Syncs 30 s from now. More edits join that sync, and do not put it off. */
  afterEdit(): void;
};

export function createSyncTriggers(database: Database): SyncTriggers {
  const state = createStore<SyncState>(() => ({ online: true }));
  // Made on first use, so that none of its code loads before the gate shows.
  let engine: SyncEngine | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const cancelTimer = (): void => {
    clearTimeout(timer);
    timer = undefined;
  };
  const sync = (): Promise<void> => {
    cancelTimer();
    engine ??= createSyncEngine({
      database,
      connect,
      clock: readClock,
      onProgress: (kind, text) => state.setState({ [kind]: text }),
    });
    return engine.sync();
  };

  return {
    state,
    sync,
    afterEdit() {
      timer ??= setTimeout(sync, DELAY_AFTER_EDIT);
    },
    stop(kind) {
      if (kind === undefined) cancelTimer();
      engine?.stop(kind);
    },
  };
}
