import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { KeyValueFile } from './key-value-file';

// AsyncStorage on the web is localStorage, which loses its last writes when the browser is killed.
export const VALUES_FILE = 'values.db';

const SET_UP = `PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS storage (key TEXT PRIMARY KEY NOT NULL, value TEXT)`;

// SQLite needs a few turns of the event loop, which a closing page does not get. What it has not
// stored by then waits in localStorage under this key.
const LEFTOVER_KEY = 'parting-writes';
type LeftoverWrites = { id: string; entries: [string, string][] };

let connection: SQLiteDatabase | undefined;
let unsavedNow: ReadonlyMap<string, string> = new Map();
/** What an earlier page left unsaved when it closed, until it is stored. */
let leftover: LeftoverWrites | null = null;

addEventListener('pagehide', () => {
  if (unsavedNow.size === 0) return;
  const entries = [...new Map([...(leftover?.entries ?? []), ...unsavedNow])];
  localStorage.setItem(LEFTOVER_KEY, JSON.stringify({ id: crypto.randomUUID(), entries }));
});

export async function openKeyValueFile(
  unsaved: ReadonlyMap<string, string>,
): Promise<KeyValueFile> {
  const file = (connection ??= await openDatabaseAsync(VALUES_FILE));
  // All at once, since every exchange with the worker holds up the launch.
  const [, row] = await Promise.all([
    file.execAsync(SET_UP),
    file.getFirstAsync<{ json: string }>(
      'SELECT json_group_object(key, value) AS json FROM storage',
    ),
  ]);
  const values = new Map<string, string>(Object.entries(JSON.parse(row?.json ?? '{}')));

  async function store(key: string, value: string): Promise<void> {
    await file.runAsync('INSERT OR REPLACE INTO storage VALUES (?, ?)', key, value);
    values.set(key, value);
  }

  async function storeLeftoverWrites(): Promise<void> {
    if (!leftover) return;
    for (const [key, value] of leftover.entries) await store(key, value);
    await store(LEFTOVER_KEY, leftover.id);
    leftover = null;
    localStorage.removeItem(LEFTOVER_KEY);
  }

  unsavedNow = unsaved;
  leftover = JSON.parse(localStorage.getItem(LEFTOVER_KEY) ?? 'null') as LeftoverWrites | null;
  // A kill can undo their removal, and the same writes must not then replace newer ones.
  if (leftover && leftover.id === values.get(LEFTOVER_KEY)) leftover.entries = [];
  for (const [key, value] of leftover?.entries ?? []) values.set(key, value);
  // With storage full the planner still opens, and the next write tries again.
  await storeLeftoverWrites().catch(() => {});

  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: (key, value) => storeLeftoverWrites().then(() => store(key, value)),
  };
}

export async function deleteKeyValueFile(): Promise<void> {
  localStorage.clear();
  sessionStorage.clear();
  leftover = null;
  await connection?.closeAsync();
  connection = undefined;
  await deleteDatabaseAsync(VALUES_FILE);
}
