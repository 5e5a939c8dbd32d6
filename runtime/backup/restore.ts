import { planRestore, type RestorePlan } from '@/planner/backup/restore-plan';
import { type RestoreSummary, tally } from '@/planner/backup/summary';
import { plannerDay, type PlannerDay } from '@/planner/day/day';
import type { Drafts } from '@/planner/day/new-day';
import { type Backup, type SavedSettings, UNTOUCHED_SETTINGS } from '@/storage/backup/file';
import { readBeingDeleted, readContents } from '@/storage/backup/read';
import { leaveRemainder, type Remainder } from '@/storage/backup/remainder';
import { addContents, setDaysAside } from '@/storage/backup/write';
import type { Reader } from '@/storage/database';
import { followTasks } from '@/storage/day-record';
import { keepSpareWords } from '@/storage/entries';
import { keepLostText } from '@/storage/lost-text';

import { setReminder } from '../reminder';
import type { Runtime } from '../runtime';
import { finishRestore } from './finish-restore';

/** A setting that was changed on this device stays. */
function settingsToTake(here: SavedSettings, saved: SavedSettings): Partial<SavedSettings> {
  const names = (Object.keys(UNTOUCHED_SETTINGS) as (keyof SavedSettings)[]).filter(
    (name) => here[name] === UNTOUCHED_SETTINGS[name] && here[name] !== saved[name],
  );
  return Object.fromEntries(names.map((name) => [name, saved[name]]));
}

async function compare(
  runtime: Runtime,
  reader: Reader,
  backup: Backup,
  preferred: readonly PlannerDay[] = [],
): Promise<{ plan: RestorePlan; remainder: Remainder; summary: RestoreSummary }> {
  const today = plannerDay(runtime.clock());
  const drafts = runtime.session.drafts();
  const contents = await readContents(reader, drafts);
  const beingDeleted = await readBeingDeleted(reader);
  const plan = planRestore({ ...contents, today, beingDeleted }, backup, preferred);
  const settings = settingsToTake(runtime.settings.getState(), backup.settings);
  // On any other date, the entry is all there is.
  const live: Drafts = Object.fromEntries(
    plan.unfinished
      .filter(({ date }) => date === today || date in drafts)
      .map(({ date, ...draft }) => [date, draft]),
  );
  const chosen = Object.keys(settings).filter((name) => name !== 'onboarded');
  return {
    plan,
    remainder: { settings, drafts: live },
    summary: {
      holds: tally(backup),
      adds: { ...tally(plan), settings: chosen.length },
      clashes: plan.clashes,
      returning: plan.returning.map(({ title }) => title),
      offers: plan.offers.length,
      setAside: plan.setAside.length,
    },
  };
}

export async function previewRestore(runtime: Runtime, backup: Backup): Promise<RestoreSummary> {
  return (await runtime.database.read((reader) => compare(runtime, reader, backup))).summary;
}

/** `preferred` are the clashing dates on which the user chose the backup's check-in. */
export async function restoreBackup(
  runtime: Runtime,
  backup: Backup,
  preferred: readonly PlannerDay[] = [],
): Promise<RestoreSummary> {
  // An earlier try may have failed halfway.
  await finishRestore(runtime);
  const { summary, remainder } = await runtime.database.write(async (writer) => {
    const found = await compare(runtime, writer, backup, preferred);
    const moment = runtime.clock();
    await setDaysAside(writer, found.plan.replaced, moment.now);
    await addContents(writer, found.plan);
    await keepLostText(writer, found.plan.offers);
    for (const words of found.plan.setAside) await keepSpareWords(writer, words, moment.now);
    await followTasks(writer, plannerDay(moment), found.plan.followed);
    await leaveRemainder(writer, found.remainder);
    return found;
  });
  await finishRestore(runtime);
  // This asks for the permission. A reminder that cannot be set says so in its own part of Profile.
  const { reminderTime } = remainder.settings;
  if (reminderTime) await setReminder(runtime, reminderTime).catch(() => {});
  return summary;
}
