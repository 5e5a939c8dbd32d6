// The backup's format, which docs/backups.md describes. Every released version must stay readable.
import * as v from 'valibot';

import type { PickedFile } from '@/device/file-picker';
import { type DatedContents, SAVED_FIELDS, type SavedTask } from '@/planner/backup/backup';
import { isJournal } from '@/planner/backup/journal';
import { markUnsent } from '@/planner/backup/unsent';
import { causeOf } from '@/planner/cause';
import { SLOTS } from '@/planner/check-in/focus';
import { DATE_SCHEMA, INSTANT_SCHEMA } from '@/planner/day/schemas';
import { Refusal } from '@/planner/refusal';
import { type FieldName, SYNCED_FIELDS, TASK_FIELDS } from '@/planner/tasks/fields';
import { LOCAL_LIST_ID } from '@/planner/tasks/task';

import { parseDraft } from '../drafts';
import { CHOICES, DEFAULT_SETTINGS, type Settings } from '../settings';

const FORMAT = 'mindful-daily-planner-backup';
const VERSION = 2;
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

type Entries = { [Name in FieldName]: (typeof TASK_FIELDS)[Name]['schema'] };

function entries<Name extends FieldName>(
  names: readonly Name[],
  schemaOf: (field: { schema: v.GenericSchema; initial: unknown }) => v.GenericSchema,
): Pick<Entries, Name> {
  return Object.fromEntries(names.map((name) => [name, schemaOf(TASK_FIELDS[name])])) as Entries;
}

const ORIGIN = v.object({
  source: v.picklist(['apple', 'google']),
  accountId: v.nullable(v.string()),
  listId: v.string(),
  listName: v.optional(v.string()),
  externalId: v.nullable(v.string()),
  createdAt: v.nullable(INSTANT_SCHEMA),
  agreed: v.partial(v.object(entries(SYNCED_FIELDS, ({ schema }) => schema))),
  updatedAt: v.nullish(INSTANT_SCHEMA, null),
  maybeSent: v.optional(v.object({ titles: v.array(v.string()), namesakes: v.array(v.string()) })),
  orphan: v.optional(v.picklist(['undecided', 'kept'])),
});

const TASK = v.object({
  id: FILLED,
  // A file that is older than a field lacks it.
  ...entries(SAVED_FIELDS, ({ schema, initial }) => v.optional(schema, initial)),
  title: TASK_FIELDS.title.schema,
  listId: v.optional(FILLED, LOCAL_LIST_ID),
  doneAt: v.nullable(INSTANT_SCHEMA),
  updatedAt: INSTANT_SCHEMA,
  deleted: v.boolean(),
  origin: v.nullable(ORIGIN),
});

/** Version 1 did not note when a source last touched a task. The last edit here stands in. */
function fromVersion1(tasks: readonly SavedTask[]): SavedTask[] {
  return markUnsent(
    tasks.map((task) =>
      task.origin ? { ...task, origin: { ...task.origin, updatedAt: task.updatedAt } } : task,
    ),
  );
}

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
    version: v.picklist([1, VERSION]),
    savedAt: INSTANT_SCHEMA,
    savedOn: DATE_SCHEMA,
    settings: SETTINGS,
    finished: v.array(FINISHED_DAY),
    unfinished: v.array(UNFINISHED_DAY),
    lists: v.optional(v.array(v.object({ id: FILLED, name: FILLED })), []),
    tasks: v.array(TASK),
  }),
  v.check(
    ({ lists }) => allDiffer([LOCAL_LIST_ID, ...lists.map(({ id }) => id)]),
    'Two lists have one id',
  ),
  v.check(({ lists, tasks }) => {
    const ids = new Set([LOCAL_LIST_ID, ...lists.map(({ id }) => id)]);
    return tasks.every(({ listId }) => ids.has(listId));
  }, 'A task is in a list that is not in the file'),
  v.check(({ tasks }) => allDiffer(tasks.map(({ id }) => id)), 'Two tasks have one id'),
  v.check(
    ({ finished, unfinished }) => allDiffer([...finished, ...unfinished].map(({ date }) => date)),
    'Two check-ins have one date',
  ),
  v.check(({ tasks, finished }) => {
    const ids = new Set(tasks.map(({ id }) => id));
    return finished.every(({ slots }) => slots.every(({ taskId }) => ids.has(taskId)));
  }, 'A slot holds a task that is not in the file'),
  v.transform((file) => (file.version === 1 ? { ...file, tasks: fromVersion1(file.tasks) } : file)),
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
    lists: backup.lists,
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
  if (isJournal(json)) {
    refuse(
      'This is your exported journal, which is only for reading. Choose the file whose name starts with “mindful-planner-backup”.',
    );
  }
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
