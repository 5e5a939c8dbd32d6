import pTimeout from 'p-timeout';

import { saveFiles } from '@/device/files';
import { journalMarkdown } from '@/planner/backup/journal';
import { plannerDay } from '@/planner/day/day';
import { Refusal } from '@/planner/refusal';
import { backupText } from '@/storage/backup/file';
import { readContents, readFinishedDays } from '@/storage/backup/read';

import type { Runtime } from '../runtime';

/** Hands a file that is ready to the user, who may take any time over the share sheet. */
export type HandOver = () => Promise<unknown>;

/** Short of the five seconds for which a browser still takes a download for the user's own. */
const SENDING_LIMIT = 3000;

export async function prepareBackup(runtime: Runtime): Promise<HandOver> {
  const { database, session, settings, sync } = runtime;
  // What has been sent leaves a later restore nothing to guess.
  await pTimeout(sync.sendWaiting(), { milliseconds: SENDING_LIMIT, message: false });
  const moment = runtime.clock();
  const savedOn = plannerDay(moment);
  const contents = await database.read((reader) => readContents(reader, session.drafts()));
  const held = new Set(contents.finished.flatMap(({ slots }) => slots.map(({ taskId }) => taskId)));
  const text = backupText({
    savedAt: moment.now,
    savedOn,
    settings: settings.getState(),
    ...contents,
    tasks: contents.tasks.filter(({ id, deleted }) => !deleted || held.has(id)),
  });
  return async () => {
    const name = `mindful-planner-backup-${savedOn}.json`;
    const saved = await saveFiles({ name, content: text, mimeType: 'application/json' });
    if (saved) await settings.change({ lastBackupAt: moment.now });
  };
}

export async function prepareJournal(runtime: Runtime): Promise<HandOver> {
  const today = plannerDay(runtime.clock());
  const days = (await runtime.database.read(readFinishedDays)).filter(({ date }) => date <= today);
  if (days.length === 0)
    throw new Refusal('Your journal starts with your first finished check-in.');
  const text = journalMarkdown(days, runtime.locale.getState());
  const name = `mindful-planner-journal-${today}.md`;
  return () => saveFiles({ name, content: text, mimeType: 'text/markdown' });
}
