// The backup's format, which docs/backups.md describes. Every released version must stay readable.
import * as v from 'valibot';

import type { PickedFile } from '@/device/file-picker';
import type { DatedContents } from '@/planner/backup/backup';
import { causeOf } from '@/planner/cause';
import { SLOTS } from '@/planner/check-in/focus';
import { DATE_SCHEMA, INSTANT_SCHEMA } from '@/planner/day/schemas';
import { Refusal } from '@/planner/refusal';

import { parseDraft } from '../drafts';
import { CHOICES, DEFAULT_SETTINGS, type Settings } from '../settings';

const FORMAT = 'mindful-daily-planner-backup';
const VERSION = 1;
const MAX_MEGABYTES = 100;

const FILLED = v.pipe(v.string(), v.nonEmpty('Expected some text'));

function lines<Line>(
  line: Line,
): Record<'grateful1' | 'grateful2' | 'grateful3' | 'excitement', Line> {
  return { grateful1: line, grateful2: line, grateful3: line, excitement: line };
}

function allDiffer(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

const CONTENT = { title: v.string(), notes: v.nullable(v.string()), due: v.nullable(DATE_SCHEMA) };

const TASK = v.object({
  id: FILLED,
  ...CONTENT,
  doneAt: v.nullable(INSTANT_SCHEMA),
  updatedAt: INSTANT_SCHEMA,
  deleted: v.boolean(),
  origin: v.nullable(
    v.object({
      source: v.picklist(['apple', 'google']),
      accountId: v.nullable(v.string()),
      listId: v.string(),
      externalId: v.nullable(v.string()),
      createdAt: v.nullable(INSTANT_SCHEMA),
      agreed: v.partial(v.object({ ...CONTENT, done: v.boolean() })),
    }),
  ),
});

const HELD = { taskId: FILLED, title: v.string(), repeated: v.boolean() };

const FINISHED_DAY = v.object({
  date: DATE_SCHEMA,
  ...lines(FILLED),
  finishedAt: INSTANT_SCHEMA,
  slots: v.pipe(
    v.array(v.object({ ...HELD, done: v.boolean(), removed: v.boolean() })),
    v.length(SLOTS.length),
    v.check((slots) => allDiffer(slots.map(({ taskId }) => taskId)), 'A task is in two slots'),
  ),
  swappedOut: v.array(v.object(HELD)),
});

const UNFINISHED_DAY = v.pipe(
  v.looseObject({
    date: DATE_SCHEMA,
    ...lines(v.string()),
    newTask: v.string(),
    editedAt: INSTANT_SCHEMA,
  }),
  v.transform((day) => ({ date: day.date, ...parseDraft(day), adding: [] })),
);

/** A setting that a file lacks has the value of a new planner. */
const SETTINGS = v.object({
  theme: v.optional(CHOICES.theme, DEFAULT_SETTINGS.theme),
  reminderTime: v.optional(CHOICES.reminderTime, DEFAULT_SETTINGS.reminderTime),
  onboarded: v.optional(v.boolean(), DEFAULT_SETTINGS.onboarded),
  dayStartHour: v.optional(CHOICES.dayStartHour, DEFAULT_SETTINGS.dayStartHour),
  showPastGratitude: v.optional(v.boolean(), DEFAULT_SETTINGS.showPastGratitude),
  googleClientId: v.optional(v.string(), DEFAULT_SETTINGS.googleClientId),
});

export type SavedSettings = Pick<Settings, keyof typeof SETTINGS.entries>;
export type Backup = DatedContents & { settings: SavedSettings };

export const UNTOUCHED_SETTINGS: SavedSettings = v.getDefaults(SETTINGS);

const HEADER = v.object({ format: v.literal(FORMAT), version: v.optional(v.unknown()) });

const BACKUP = v.pipe(
  v.object({
    version: v.literal(VERSION),
    savedAt: INSTANT_SCHEMA,
    savedOn: DATE_SCHEMA,
    settings: SETTINGS,
    finished: v.array(FINISHED_DAY),
    unfinished: v.array(UNFINISHED_DAY),
    tasks: v.array(TASK),
  }),
  v.check(({ tasks }) => allDiffer(tasks.map(({ id }) => id)), 'Two tasks have one id'),
  v.check(
    ({ finished, unfinished }) => allDiffer([...finished, ...unfinished].map(({ date }) => date)),
    'Two check-ins have one date',
  ),
  v.check(({ tasks, finished }) => {
    const ids = new Set(tasks.map(({ id }) => id));
    return finished.every(({ slots }) => slots.every(({ taskId }) => ids.has(taskId)));
  }, 'A slot holds a task that is not in the file'),
);

export function backupText(backup: Backup): string {
  return JSON.stringify({
    format: FORMAT,
    version: VERSION,
    savedAt: backup.savedAt,
    savedOn: backup.savedOn,
    settings: v.parse(SETTINGS, backup.settings),
    finished: backup.finished,
    unfinished: backup.unfinished.map(({ adding: _adding, ...day }) => day),
    tasks: backup.tasks,
  });
}

function refuse(cause: string): never {
  throw new Refusal(`${cause} Nothing was changed.`);
}

const FOREIGN = 'This file is not a backup from Mindful Daily Planner.';

function parseJson(text: string): unknown {
  // Trimming also drops a byte-order mark.
  const json = text.trim();
  if (json === '') refuse('This file is empty.');
  try {
    return JSON.parse(json);
  } catch {
    return refuse(
      json.includes(FORMAT) ? 'This backup is cut off or damaged. Try another copy.' : FOREIGN,
    );
  }
}

/** Refuses, with the cause, whatever cannot be restored whole. */
export async function readBackupFile(file: PickedFile): Promise<Backup> {
  if (file.size > MAX_MEGABYTES * 1e6) {
    refuse(`This file is over ${MAX_MEGABYTES} MB, which is the limit for a backup.`);
  }
  const text = await file
    .text()
    .catch((error: unknown) =>
      refuse(`This file could not be read as UTF-8 text, which a backup is (${causeOf(error)}).`),
    );
  const json = parseJson(text);
  if (!v.is(HEADER, json)) refuse(FOREIGN);
  if (typeof json.version === 'number' && json.version > VERSION) {
    refuse('This backup is from a newer version of the app. Update the app to restore it.');
  }
  const result = v.safeParse(BACKUP, json, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const place = v.getDotPath(issue);
  const problem = issue.message.replace(/^Invalid \w+: /, '').slice(0, 100);
  return refuse(`This backup is damaged${place ? ` at ${place}` : ''} (${problem}).`);
}
