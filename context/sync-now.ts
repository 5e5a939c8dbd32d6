import { useState } from 'react';
import { useStore } from 'zustand';

import { readIntegrations } from '@/storage/integrations';
import { announce } from '@/ui/announce';
import { showToast } from '@/ui/Toast';

import { attempt } from './failure';
import { useRuntime } from './runtime';

export function useOnline(): boolean {
  return useStore(useRuntime().sync.state, (state) => state.online);
}

/** A sync that the user asked for, and that therefore says how it went. */
export function useSyncNow(): { syncing: boolean; syncNow(): void } {
  const { sync, database } = useRuntime();
  const [syncing, setSyncing] = useState(false);

  async function syncAndReport(): Promise<void> {
    await sync.sync();
    const linked = Object.values(await database.read(readIntegrations)).filter(
      ({ status }) => status !== 'off',
    );
    if (linked.length === 0) showToast('There is nothing to sync until you link a source.');
    else if (linked.every(({ status, lastError }) => status === 'linked' && !lastError)) {
      announce('Up to date');
    } else showToast('Not everything synced. Profile says why.');
  }

  return {
    syncing,
    syncNow() {
      setSyncing(true);
      void attempt(syncAndReport).then(() => setSyncing(false));
    },
  };
}
