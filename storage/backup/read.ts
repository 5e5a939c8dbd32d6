import {
  type Contents,
  type FinishedDay,
  SAVED_FIELDS,
  type SavedTask,
  type UnfinishedDay,
} from '@/planner/backup/backup';
import { markUnsent } from '@/planner/backup/unsent';
import { LINE_FIELDS } from '@/planner/check-in/check-in';
import type { PlannerDay } from '@/planner/day/day';
import type { Drafts } from '@/planner/day/new-day';
import { fieldsOf } from '@/planner/tasks/fields';
import { keptCopy } from '@/planner/tasks/origin';
import { LOCAL_LIST_ID, type TaskList } from '@/planner/tasks/task';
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

async function readSavedTasks(reader: Reader, lists: readonly TaskList[]): Promise<SavedTask[]> {
  const ids = await reader.items<string>(
    'SELECT json_quote(id) AS item FROM tasks ORDER BY position DESC',
  );
  const stored = new Map((await readStoredTasks(reader, ids)).map((task) => [task.id, task]));
  const listsById = new Map(lists.map((list) => [list.id, list]));
  const { google, apple_tasks: apple } = await readIntegrations(reader);

  function originNow(task: StoredTask): Origin | null {
    const { source } = task;
    if (source === 'local') return task.origin;
    const { accountId } = { google, apple }[source];
    return keptCopy(task, { source, accountId }, listsById.get(task.listId)).origin;
  }

  function savedOrigin(task: StoredTask): Origin | null {
    const origin = originNow(task);
    if (!origin) return null;
    if (task.deleted) return { ...origin, agreed: {} };
    // A create that got no reply may have arrived, under the title that it had then.
    return origin.externalId === null && task.unconfirmed
      ? { ...origin, maybeSent: { titles: [task.unconfirmed.title], namesakes: [] } }
      : origin;
  }

  const saved = (task: StoredTask): SavedTask => ({
    id: task.id,
    ...fieldsOf(task, SAVED_FIELDS),
    ...(task.deleted && { title: '', notes: null }),
    listId: task.source === 'local' ? task.listId : LOCAL_LIST_ID,
    doneAt: task.doneAt,
    updatedAt: task.localUpdatedAt,
    deleted: task.deleted,
    origin: savedOrigin(task),
  });
  return markUnsent(ids.flatMap((id) => stored.get(id) ?? []).map(saved));
}

/** Everything, with deleted tasks too. */
export async function readContents(reader: Reader, drafts: Drafts): Promise<Contents> {
  const lists = await readLists(reader);
  return {
    finished: await readFinishedDays(reader),
    unfinished: await readUnfinishedDays(reader, drafts),
    lists: lists
      .filter(({ id, source }) => source === 'local' && id !== LOCAL_LIST_ID)
      .map(({ id, name }) => ({ id, name })),
    tasks: await readSavedTasks(reader, lists),
  };
}

export async function readBeingDeleted(reader: Reader): Promise<Set<string>> {
  return new Set(
    await reader.items<string>(
      "SELECT json_quote(id) AS item FROM tasks WHERE pendingSync = 'delete'",
    ),
  );
}
