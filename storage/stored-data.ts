import * as v from 'valibot';

import { reminder } from '@/device/reminder';
import type { Drafts } from '@/planner/day/new-day';

import { type Database, deleteDatabase, openDatabase } from './database';
import { loadDrafts } from './drafts';
import { type KeyValues, openKeyValues } from './key-values';
import { loadSettings, type Settings } from './settings';
import { deleteTokens } from './tokens';

export type StoredData = { database: Database; values: KeyValues };

const WIPE_KEY = 'wipe';

async function wipe(values: KeyValues): Promise<void> {
  await deleteDatabase();
  await deleteTokens();
  await reminder?.cancel();
  // Last, because it holds the mark that makes the next launch finish an interrupted wipe.
  await values.clear();
}

type Opened = StoredData & { settings: Settings; drafts: Drafts; wiped: boolean };

export async function openStoredData(): Promise<Opened> {
  // In the browser both are SQLite files, which must not be opened at the same time.
  const values = await openKeyValues();
  const wiped = await values.load(WIPE_KEY, v.fallback(v.boolean(), false));
  if (wiped) await wipe(values);
  const [settings, drafts] = await Promise.all([loadSettings(values), loadDrafts(values)]);
  return { database: await openDatabase(), values, settings, drafts, wiped };
}

export async function closeStoredData({ database, values }: StoredData): Promise<void> {
  await Promise.all([database.close(), values.close()]);
}

/** The next `openStoredData` does the wipe, so a finished and an interrupted one are the same code. */
export function markForWipe({ values }: StoredData): Promise<void> {
  return values.save(WIPE_KEY, true);
}
