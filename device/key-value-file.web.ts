import { deleteDatabaseAsync } from 'expo-sqlite';
import { SQLiteStorage } from 'expo-sqlite/kv-store';

import type { KeyValueFile } from './key-value-file';

// AsyncStorage on the web is localStorage, which loses its last writes when the browser is killed.
const FILE_NAME = 'values.db';
const file = new SQLiteStorage(FILE_NAME);

// SQLite needs a few turns of the event loop, which a closing page does not get. What it has not
// stored by then waits in localStorage under this key.
const PARTING_KEY = 'parting-writes';
type PartingWrites = { id: string; entries: [string, string][] };

let unsavedNow: ReadonlyMap<string, string> = new Map();

addEventListener('pagehide', () => {
  if (unsavedNow.size === 0) return;
  const writes: PartingWrites = { id: crypto.randomUUID(), entries: [...unsavedNow] };
  localStorage.setItem(PARTING_KEY, JSON.stringify(writes));
});

async function storePartingWrites(): Promise<void> {
  const stored = localStorage.getItem(PARTING_KEY);
  if (stored === null) return;
  const { id, entries } = JSON.parse(stored) as PartingWrites;
  // A kill can undo the removal below, and the same writes must not then replace newer ones.
  if (id !== (await file.getItem(PARTING_KEY))) {
    for (const [key, value] of entries) await file.setItem(key, value);
    await file.setItem(PARTING_KEY, id);
  }
  localStorage.removeItem(PARTING_KEY);
}

export async function openKeyValueFile(
  unsaved: ReadonlyMap<string, string>,
): Promise<KeyValueFile> {
  unsavedNow = unsaved;
  await storePartingWrites();
  return {
    getItem: (key) => file.getItem(key),
    setItem: (key, value) => file.setItem(key, value),
    // Deleting rows would leave their text in the file's free pages.
    async clear() {
      await file.close();
      await deleteDatabaseAsync(FILE_NAME);
    },
  };
}
