import * as v from 'valibot';

import { deleteTemporaryFiles, saveFiles } from '@/device/files';
import { deleteKeyValueFile } from '@/device/key-value-file';
import { readRawFiles } from '@/device/raw-files';
import { reminder } from '@/device/reminder';
import type { Drafts } from '@/planner/day/new-day';

import { type Database, DATABASE_FILE, deleteDatabase, openDatabase } from './database';
import { loadDrafts } from './drafts';
import { type KeyValues, openKeyValues } from './key-values';
import { loadSettings, type Settings } from './settings';
import { deleteTokens } from './tokens';

export type StoredData = { database: Database; values: KeyValues };

const WIPE_KEY = 'wipe';

/** Makes the next `openStoredData` finish the wipe, should this one be interrupted. */
export function markForWipe({ values }: Pick<StoredData, 'values'>): Promise<void> {
  return values.save(WIPE_KEY, true);
}

/** A wipe goes ahead without its mark, which full or damaged storage cannot take. */
async function tryToMark(): Promise<boolean> {
  try {
    const values = await openKeyValues();
    await markForWipe({ values }).finally(values.close);
    return true;
  } catch {
    return false;
  }
}

/** Deletes everything. The data must not be open. */
async function wipeStoredData(): Promise<void> {
  const marked = await tryToMark();
  await deleteDatabase();
  if (!marked) await tryToMark();
  await deleteTokens();
  await deleteTemporaryFiles();
  await reminder?.cancel();
  // Last, because it holds the mark.
  await deleteKeyValueFile();
}

type Opened = StoredData & { settings: Settings; drafts: Drafts; wiped: boolean };

export async function openStoredData(wipeFirst = false): Promise<Opened> {
  if (wipeFirst) await wipeStoredData();
  const values = await openKeyValues();
  if (await values.load(WIPE_KEY, v.fallback(v.boolean(), false))) return openStoredData(true);
  const [settings, drafts] = await Promise.all([loadSettings(values), loadDrafts(values)]);
  return { database: await openDatabase(), values, settings, drafts, wiped: wipeFirst };
}

export async function closeStoredData({ database, values }: StoredData): Promise<void> {
  await Promise.all([database.close(), values.close()]);
}

/** Throws what SQLite found wrong with the database, if anything. */
export async function closeIfDamaged(stored: StoredData): Promise<void> {
  try {
    const [verdict] = await stored.database.read((reader) =>
      reader.items<string>('SELECT json_quote(quick_check) AS item FROM pragma_quick_check(1)'),
    );
    if (verdict !== 'ok') throw new Error(`The database is malformed: ${verdict}`);
  } catch (error) {
    await closeStoredData(stored);
    throw error;
  }
}

/** Hands the user the files of a planner that will not open. They hold no sign-in. */
export async function saveRawFiles(): Promise<boolean> {
  const files = await readRawFiles(DATABASE_FILE);
  if (files.length === 0) throw new Error('No file could be read');
  const mimeType = 'application/octet-stream';
  return saveFiles(...files.map(([name, content]) => ({ name, content, mimeType })));
}
