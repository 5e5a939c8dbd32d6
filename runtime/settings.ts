import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValues } from '@/storage/key-values';
import { saveSettings, type Settings } from '@/storage/settings';

export type LiveSettings = StoreApi<Settings> & {
  /** The change applies at once, and resolves once it is stored. */
  change(changes: Partial<Settings>): Promise<void>;
};

export function createSettings(values: KeyValues, stored: Settings): LiveSettings {
  const store = createStore(() => stored);
  return {
    ...store,
    change(changes) {
      store.setState(changes);
      return saveSettings(values, store.getState());
    },
  };
}
