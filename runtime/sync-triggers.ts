import { createStore, type StoreApi } from 'zustand/vanilla';

import { onBackground, onForeground } from '@/device/foreground';
import { watchNetwork } from '@/device/network';
import type { DayMoment, PlannerDay } from '@/planner/day/day';
import type { IntegrationKind } from '@/planner/sources/integration';
import type { Database } from '@/storage/database';
import { createConnect } from '@/sync/connect';
import { createSyncEngine, type SyncEngine } from '@/sync/engine';
import { forgetUnusedTokens } from '@/sync/linking';
import { createRetries } from '@/sync/retries';

const DELAY_AFTER_EDIT = 30_000;

export type SyncState = { online: boolean } & Partial<Record<IntegrationKind, string | null>>;

export type SyncTriggers = SyncEngine & {
  /** The network, and what each integration is doing now. */
  state: StoreApi<SyncState>;
  /**
   * Syncs 30 s from now. More edits join that sync, and only a deletion puts it off: once its source
   * has been told, an Undo can no longer bring back a repeat or a subtask's place.
   */
  afterEdit(deletion?: boolean): void;
  /** Syncs now, and whenever there is a reason to, until the returned call. */
  watch(session: StoreApi<{ date: PlannerDay }>): () => void;
};

export function createSyncTriggers(database: Database, clock: () => DayMoment): SyncTriggers {
  const state = createStore<SyncState>(() => ({ online: true }));
  // Made on first use, so that none of its code loads before the gate shows.
  let engine: SyncEngine | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Offline, it is the network's return that starts the next sync.
  const retries = createRetries((kind) => state.getState().online && void started().sync(kind));

  const cancelTimer = (): void => {
    clearTimeout(timer);
    timer = undefined;
  };
  const started = (): SyncEngine =>
    (engine ??= createSyncEngine({
      database,
      connect: createConnect(),
      clock,
      onProgress: (kind, text) => state.setState({ [kind]: text }),
      onSynced: retries.after,
    }));
  const sync = (): Promise<void> => {
    cancelTimer();
    return started().sync();
  };
  const sendWaiting = (): Promise<void> => started().sendWaiting();

  return {
    state,
    sync,
    sendWaiting,
    afterEdit(deletion) {
      if (deletion) cancelTimer();
      timer ??= setTimeout(sync, DELAY_AFTER_EDIT);
    },
    watch(session) {
      // It is tried again at the next launch, and the user can do nothing about it.
      forgetUnusedTokens(database).catch(() => {});
      void sync();
      const stops = [
        onForeground(sync),
        onBackground(sendWaiting),
        session.subscribe((now, before) => now.date !== before.date && sync()),
        watchNetwork((online) => {
          const reconnected = online && !state.getState().online;
          state.setState({ online });
          if (reconnected) void sync();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
    stop(kind) {
      if (kind === undefined) cancelTimer();
      retries.cancel(kind);
      engine?.stop(kind);
    },
  };
}
