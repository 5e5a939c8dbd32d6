import type { Contents, FinishedDay, SavedTask, UnfinishedDay } from '@/planner/backup/backup';
import { LINE_FIELDS } from '@/planner/check-in/check-in';
import type { PlannerDay } from '@/planner/day/day';
import type { Drafts } from '@/planner/day/new-day';
import { keptCopy } from '@/planner/tasks/origin';
import type { Origin, StoredTask } from '@/planner/tasks/task-edits';
import { joinLines } from '@/planner/text/text';

import type { Reader } from '../database';
import { readEntries } from '../entries';
import { readIntegrations } from '../integrations';
import { readLists } from '../lists';
import { columns, flag } from '../sql';
import { readStoredTasks } from '../tasks';

const HELD = `'taskId', taskId, 'title', titleAtSelection, ${flag('repeated', 'repeated')}`;

export function readFinishedDays(reader: Reader): Promise<FinishedDay[]> {
  return reader.items(
    `SELECT json_object(${columns('e', `date ${LINE_FIELDS.join(' ')}`)}, 'finishedAt', completedAt,
       'slots', json((SELECT json_group_array(
           json_object(${HELD}, ${flag('done', 'doneAtEndOfDay')}, ${flag('removed', 'removed')})
           ORDER BY slot) FROM focus_snapshots WHERE date = e.date)),
       'swappedOut', json((SELECT json_group_array(json_object(${HELD}) ORDER BY rowid)
           FROM swapped_out WHERE date = e.date))) AS item
     FROM day_entries e WHERE status = 'complete' ORDER BY date`,
  );
}

/** A draft is newer than what its date's entry has, unless that entry is complete. */
async function readUnfinishedDays(reader: Reader, drafts: Drafts): Promise<UnfinishedDay[]> {
  const begun = await reader.items<PlannerDay>(
    "SELECT json_quote(date) AS item FROM day_entries WHERE status = 'draft'",
  );
  const dates = [...new Set([...begun, ...Object.keys(drafts)])].sort();
  const entries = new Map((await readEntries(reader, dates)).map((entry) => [entry.date, entry]));
  return dates.flatMap((date) => {
    const entry = entries.get(date);
    const draft = drafts[date] ?? entry?.draft;
    if (!draft || entry?.complete) return [];
    // Tasks that are still waiting to be stored go back to being text.
    const newTask = joinLines([...draft.adding.map(({ text }) => text), draft.newTask]);
    return { date, ...draft, newTask, adding: [] };
  });
}

async function readSavedTasks(reader: Reader): Promise<SavedTask[]> {
  const ids = await reader.items<string>(
    'SELECT json_quote(id) AS item FROM tasks ORDER BY position DESC',
  );
  const stored = new Map((await readStoredTasks(reader, ids)).map((task) => [task.id, task]));
  const listIds = new Map((await readLists(reader)).map(({ id, externalId }) => [id, externalId]));
  const { google, apple_tasks: apple } = await readIntegrations(reader);

  function originNow(task: StoredTask): Origin | null {
    const { source } = task;
    if (source === 'local') return task.origin;
    const { accountId } = { google, apple }[source];
    return keptCopy(task, { source, accountId, listId: listIds.get(task.listId) ?? '' }).origin;
  }

  return ids.flatMap((id) => {
    const task = stored.get(id);
    if (!task) return [];
    const { title, notes, due, doneAt, localUpdatedAt: updatedAt, deleted } = task;
    const origin = originNow(task);
    const saved = { id, title, notes, due, doneAt, updatedAt, deleted, origin };
    if (!deleted) return saved;
    return { ...saved, title: '', notes: null, origin: origin && { ...origin, agreed: {} } };
  });
}

/** Everything, with deleted tasks too. */
export async function readContents(reader: Reader, drafts: Drafts): Promise<Contents> {
  return {
    finished: await readFinishedDays(reader),
    unfinished: await readUnfinishedDays(reader, drafts),
    tasks: await readSavedTasks(reader),
  };
}

export async function readBeingDeleted(reader: Reader): Promise<Set<string>> {
  return new Set(
    await reader.items<string>(
      "SELECT json_quote(id) AS item FROM tasks WHERE pendingSync = 'delete'",
    ),
  );
}
