import { randomUUID } from 'expo-crypto';

import type { NamedList } from '@/planner/check-in/addition-types';
import { type SpareWords, spareWordsId } from '@/planner/check-in/adopted-drafts';
import {
  type Draft,
  LINE_FIELDS,
  type Lines,
  linesProblem,
  pickedIds,
  type PickedTask,
} from '@/planner/check-in/check-in';
import { newCard, slotRefusal, SLOTS } from '@/planner/check-in/focus';
import { type DayMoment, plannerDay, type PlannerDay } from '@/planner/day/day';
import type { EntryState } from '@/planner/day/new-day';
import { Refusal } from '@/planner/refusal';
import { MY_LIST } from '@/planner/tasks/lists';
import { typedTasks } from '@/planner/tasks/pasted-list';
import { LOCAL_LIST, newTask } from '@/planner/tasks/task-edits';
import { cleanLine } from '@/planner/text/text';

import { storeAddition } from './additions';
import type { Reader, Writer } from './database';
import { parseDraft } from './drafts';
import { saveFocus } from './focus';
import { columns, EACH, flag } from './sql';
import { readTasks, saveTasks } from './tasks';

export const COMPLETE = flag('complete', "status = 'complete'");

export async function readEntries(
  reader: Reader,
  dates: readonly PlannerDay[],
): Promise<EntryState[]> {
  type Row = { date: PlannerDay; complete: boolean; lines: Lines; progress: object | null };
  const rows = await reader.items<Row>(
    `SELECT json_object('date', date, ${COMPLETE}, 'progress', json(progress),
       'lines', json_object(${columns('e', LINE_FIELDS.join(' '))})) AS item
     FROM day_entries e WHERE date IN ${EACH}`,
    [JSON.stringify(dates)],
  );
  return rows.map(({ date, complete, lines, progress }) => ({
    date,
    complete,
    draft: parseDraft({ ...progress, ...lines }),
  }));
}

export function startEntry(writer: Writer, date: PlannerDay): Promise<void> {
  return writer.run('days', 'INSERT INTO day_entries (date) VALUES (?) ON CONFLICT DO NOTHING', [
    date,
  ]);
}

function lineValues(lines: Lines): string[] {
  return LINE_FIELDS.map((field) => cleanLine(lines[field]));
}

const SET_LINES = `SET (${LINE_FIELDS.join()}) = (?, ?, ?, ?)`;

/** Keeps a check-in that its day ended on, so that History can show its words. */
export async function keepUnfinished(
  writer: Writer,
  date: PlannerDay,
  draft: Draft,
): Promise<void> {
  const { step, picks, newTask, editedAt } = draft;
  await startEntry(writer, date);
  await writer.run(
    'days',
    `UPDATE day_entries ${SET_LINES}, progress = ? WHERE date = ? AND status = 'draft'`,
    [...lineValues(draft), JSON.stringify({ step, picks, newTask, editedAt }), date],
  );
}

/** Keeps the words in a task's notes. Their id makes a second restore add nothing. */
export async function keepSpareWords(
  writer: Writer,
  words: SpareWords,
  now: number,
): Promise<void> {
  const id = spareWordsId(words);
  if ((await readTasks(writer, [id])).length > 0) return;
  const content = { title: `Words from an unfinished check-in, ${words.date}`, notes: words.text };
  await saveTasks(writer, [newTask(id, content, LOCAL_LIST, now)]);
}

/** Only the live day's entry is the user's to change. */
export function requireLive(date: PlannerDay, moment: DayMoment): void {
  if (date !== plannerDay(moment))
    throw new Refusal('That day has ended, and can no longer be changed.');
}

/** Completes the entry, or leaves it and returns the picks that are no longer open. */
export async function completeEntry(
  writer: Writer,
  date: PlannerDay,
  draft: Draft,
  moment: DayMoment,
  list: NamedList = MY_LIST,
): Promise<PickedTask[]> {
  requireLive(date, moment);
  const { now } = moment;
  for (const addition of draft.adding) await storeAddition(writer, addition, now);
  const tasks = await readTasks(writer, pickedIds(draft));
  const chosen = SLOTS.flatMap((slot) => {
    const task = tasks.find(({ id }) => id === draft.picks[slot - 1]?.id);
    return task && !slotRefusal(task, []) ? [newCard(slot, task)] : [];
  });
  const stale = draft.picks.filter(
    (pick): pick is PickedTask => pick !== null && !chosen.some(({ task }) => task.id === pick.id),
  );
  if (stale.length > 0) return stale;

  // A task that was typed but not yet added would otherwise go with the draft.
  await storeAddition(writer, { id: randomUUID(), tasks: typedTasks(draft.newTask), list }, now);
  await startEntry(writer, date);
  await saveFocus(writer, date, chosen);
  await writer.run(
    'days',
    `UPDATE day_entries ${SET_LINES}, status = 'complete', progress = NULL, completedAt = ?
     WHERE date = ?`,
    [...lineValues(draft), now, date],
  );
  return [];
}

export async function correctLines(writer: Writer, date: PlannerDay, lines: Lines): Promise<void> {
  const problem = linesProblem(lines, LINE_FIELDS);
  if (problem) throw new Refusal(problem);
  await writer.run('days', `UPDATE day_entries ${SET_LINES} WHERE date = ?`, [
    ...lineValues(lines),
    date,
  ]);
}
