// Settings and drafts live outside the database, so a restore's transaction cannot change them. It
// leaves them in a table that exists only until they are stored, by that launch or by the next.
import type { Drafts } from '@/planner/day/new-day';

import type { Reader, Writer } from '../database';
import type { Settings } from '../settings';

export type Remainder = { settings: Partial<Settings>; drafts: Drafts };

const TABLE = 'restore_remainder';

export async function leaveRemainder(writer: Writer, remainder: Remainder): Promise<void> {
  await writer.run('days', `CREATE TABLE ${TABLE} (item TEXT NOT NULL) STRICT`);
  await writer.run('days', `INSERT INTO ${TABLE} VALUES (?)`, [JSON.stringify(remainder)]);
}

export async function readRemainder(reader: Reader): Promise<Remainder | undefined> {
  const [exists] = await reader.items('SELECT 1 AS item FROM sqlite_master WHERE name = ?', [
    TABLE,
  ]);
  return exists ? (await reader.items<Remainder>(`SELECT item FROM ${TABLE}`))[0] : undefined;
}

export function dropRemainder(writer: Writer): Promise<void> {
  return writer.run('days', `DROP TABLE IF EXISTS ${TABLE}`);
}
