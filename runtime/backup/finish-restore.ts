import { dropRemainder, readRemainder } from '@/storage/backup/remainder';

import type { Runtime } from '../runtime-type';

/** The second half of a restore. Each launch runs it too, in case the app was killed in between. */
export async function finishRestore({
  database,
  settings,
  session,
}: Pick<Runtime, 'database' | 'settings' | 'session'>): Promise<void> {
  const remainder = await database.read(readRemainder);
  if (!remainder) return;
  // The drafts first: a setting can change the date, which must find them in place.
  await session.adopt(remainder.drafts);
  await settings.change(remainder.settings);
  await session.refresh();
  await database.write(dropRemainder);
}
