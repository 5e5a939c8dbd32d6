import type { SQLiteDatabase } from 'expo-sqlite';

import { inTransaction } from './connection';
import { FORMAT_3 } from './format-3';

const isDate = (column: string): string => `${column} IS date(${column}, '+0 days')`;

/**
 * Step N takes a database from version N - 1 to N. A released step never changes: add another.
 * Instants are epoch milliseconds, and dates are YYYY-MM-DD.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE task_lists (
    id TEXT PRIMARY KEY,
    source TEXT NOT NULL CHECK (source IN ('local', 'apple', 'google')),
    externalId TEXT,
    name TEXT NOT NULL,
    enabled INTEGER NOT NULL DEFAULT 1 CHECK (enabled IN (0, 1)),
    -- The source no longer lists it. The row stays for the tasks that were in it.
    gone INTEGER NOT NULL DEFAULT 0 CHECK (gone IN (0, 1)),
    CHECK ((source = 'local') = (externalId IS NULL)),
    UNIQUE (source, externalId),
    UNIQUE (id, source)
  ) STRICT;

  INSERT INTO task_lists (id, source, name) VALUES ('local', 'local', 'My list');

  CREATE TABLE tasks (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    notes TEXT,
    due TEXT CHECK (${isDate('due')}),
    done INTEGER NOT NULL DEFAULT 0 CHECK (done IN (0, 1)),
    doneAt INTEGER,
    source TEXT NOT NULL,
    externalId TEXT,
    listId TEXT NOT NULL,
    remoteCreatedAt INTEGER,
    remoteUpdatedAt INTEGER,
    localUpdatedAt INTEGER NOT NULL,
    pendingSync TEXT NOT NULL DEFAULT 'none'
      CHECK (pendingSync IN ('none', 'create', 'update', 'delete')),
    changedFields TEXT NOT NULL DEFAULT '[]' CHECK (json_type(changedFields) = 'array'),
    sent TEXT CHECK (json_type(sent) = 'object'),
    deleted INTEGER NOT NULL DEFAULT 0 CHECK (deleted IN (0, 1)),
    CHECK (done = (doneAt IS NOT NULL)),
    CHECK (source <> 'local' OR (externalId IS NULL AND pendingSync = 'none')),
    CHECK (pendingSync <> 'create' OR externalId IS NULL),
    CHECK (pendingSync <> 'update' OR externalId IS NOT NULL),
    CHECK (pendingSync <> 'delete' OR deleted),
    FOREIGN KEY (listId, source) REFERENCES task_lists (id, source)
  ) STRICT;

  CREATE UNIQUE INDEX tasks_by_remote_id ON tasks (source, externalId) WHERE externalId IS NOT NULL;
  CREATE INDEX tasks_to_push ON tasks (source) WHERE pendingSync <> 'none';

  CREATE TABLE day_entries (
    date TEXT PRIMARY KEY CHECK (${isDate('date')}),
    status TEXT NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'complete')),
    grateful1 TEXT NOT NULL DEFAULT '',
    grateful2 TEXT NOT NULL DEFAULT '',
    grateful3 TEXT NOT NULL DEFAULT '',
    excitement TEXT NOT NULL DEFAULT '',
    -- The step and picks of a check-in that was left unfinished.
    progress TEXT CHECK (json_type(progress) = 'object'),
    completedAt INTEGER,
    CHECK ((status = 'complete') = (completedAt IS NOT NULL)),
    CHECK (status = 'draft' OR '' NOT IN (grateful1, grateful2, grateful3, excitement))
  ) STRICT, WITHOUT ROWID;

  -- In slot order, the taskId column is an entry's focusTaskIds.
  CREATE TABLE focus_snapshots (
    date TEXT NOT NULL REFERENCES day_entries (date),
    slot INTEGER NOT NULL CHECK (slot BETWEEN 1 AND 4),
    taskId TEXT NOT NULL REFERENCES tasks (id),
    titleAtSelection TEXT NOT NULL,
    doneAtEndOfDay INTEGER NOT NULL DEFAULT 0 CHECK (doneAtEndOfDay IN (0, 1)),
    repeated INTEGER NOT NULL DEFAULT 0 CHECK (repeated IN (0, 1)),
    PRIMARY KEY (date, slot),
    UNIQUE (taskId, date)
  ) STRICT, WITHOUT ROWID;

  CREATE TRIGGER entries_start_as_drafts BEFORE INSERT ON day_entries
  WHEN NEW.status <> 'draft'
  BEGIN SELECT RAISE(ABORT, 'An entry starts as a draft'); END;

  CREATE TRIGGER complete_entries_have_four_tasks BEFORE UPDATE OF status ON day_entries
  WHEN NEW.status = 'complete' AND (SELECT count(*) FROM focus_snapshots WHERE date = NEW.date) <> 4
  BEGIN SELECT RAISE(ABORT, 'A complete entry has four tasks'); END;

  CREATE TABLE calendar_sources (
    id TEXT PRIMARY KEY,
    source TEXT NOT NULL CHECK (source IN ('apple', 'google')),
    externalId TEXT NOT NULL,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    enabled INTEGER NOT NULL DEFAULT 1 CHECK (enabled IN (0, 1)),
    fetched TEXT CHECK (json_type(fetched) = 'object'),
    UNIQUE (source, externalId)
  ) STRICT;

  CREATE TABLE event_cache (
    calendarSourceId TEXT NOT NULL REFERENCES calendar_sources (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    title TEXT NOT NULL,
    location TEXT,
    allDay INTEGER NOT NULL CHECK (allDay IN (0, 1)),
    startsAt INTEGER,
    endsAt INTEGER,
    firstDate TEXT CHECK (${isDate('firstDate')}),
    lastDate TEXT CHECK (${isDate('lastDate')}),
    fetchedAt INTEGER NOT NULL,
    CHECK (iif(allDay, firstDate <= lastDate, startsAt <= endsAt) IS 1),
    PRIMARY KEY (calendarSourceId, id)
  ) STRICT;

  CREATE TABLE integrations (
    kind TEXT PRIMARY KEY CHECK (kind IN ('apple_tasks', 'apple_calendar', 'google')),
    status TEXT NOT NULL DEFAULT 'off'
      CHECK (status IN ('off', 'linked', 'needs_permission', 'error')),
    accountId TEXT,
    accountLabel TEXT,
    lastSyncAt INTEGER,
    lastError TEXT
  ) STRICT;

  INSERT INTO integrations (kind) VALUES ('apple_tasks'), ('apple_calendar'), ('google');
  `,
  `
  ALTER TABLE tasks RENAME COLUMN sent TO unconfirmed;
  -- Where a kept copy came from, so that it can rejoin its original.
  ALTER TABLE tasks ADD COLUMN origin TEXT CHECK (json_type(origin) = 'object');
  -- The source's id for a subtask's parent.
  ALTER TABLE tasks ADD COLUMN parentExternalId TEXT;
  -- For each of changedFields, what the source last held and when it was edited here.
  ALTER TABLE tasks ADD COLUMN agreed TEXT NOT NULL DEFAULT '{}' CHECK (json_type(agreed) = 'object');
  ALTER TABLE tasks ADD COLUMN editedAt TEXT NOT NULL DEFAULT '{}'
    CHECK (json_type(editedAt) = 'object');
  ALTER TABLE tasks ADD COLUMN deletionSent INTEGER NOT NULL DEFAULT 0 CHECK (deletionSent IN (0, 1));

  -- The task was deleted before its day ended.
  ALTER TABLE focus_snapshots ADD COLUMN removed INTEGER NOT NULL DEFAULT 0 CHECK (removed IN (0, 1));
  -- Format 1 noted when only for a deletion made here, and an unlink's left the title empty.
  UPDATE focus_snapshots SET removed = 1 FROM tasks t
  WHERE t.id = taskId AND t.deleted AND t.source = 'local' AND t.title <> ''
    AND date(t.localUpdatedAt / 1000, 'unixepoch', 'localtime') = focus_snapshots.date;

  -- A deleted task keeps its row for the slots that point to it, and its words only until its
  -- source has been told.
  CREATE TRIGGER deleted_tasks_lose_their_words AFTER UPDATE OF deleted, pendingSync ON tasks
  WHEN NEW.deleted AND NEW.pendingSync = 'none'
  BEGIN
    UPDATE tasks SET title = '', notes = NULL, agreed = '{}', unconfirmed = NULL, origin = NULL
    WHERE id = NEW.id;
  END;
  UPDATE tasks SET deleted = 1 WHERE deleted;

  -- Done and deleted tasks have been read up to this instant, by the source's clock.
  ALTER TABLE task_lists ADD COLUMN readUntil INTEGER;

  -- Text typed here that lost to a change or a deletion at its source, until the user decides.
  CREATE TABLE lost_text (
    id INTEGER PRIMARY KEY,
    taskId TEXT NOT NULL REFERENCES tasks (id),
    cause TEXT NOT NULL CHECK (cause IN ('changed', 'deleted', 'restored')),
    fields TEXT NOT NULL CHECK (json_type(fields) = 'array'),
    title TEXT NOT NULL,
    notes TEXT
  ) STRICT;

  -- The switches of an unlinked account's lists and calendars. Apple's accountId is ''.
  CREATE TABLE past_switches (
    source TEXT NOT NULL CHECK (source IN ('apple', 'google')),
    accountId TEXT NOT NULL,
    externalId TEXT NOT NULL,
    enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
    PRIMARY KEY (source, accountId, externalId)
  ) STRICT, WITHOUT ROWID;

  -- A sentence becomes a list of problems, each a code with its details.
  UPDATE integrations SET lastError = json_array(CASE
    WHEN lastError = 'Sign in again' THEN json_object('code', 'signed-out')
    WHEN lastError LIKE 'Sign in again, %' THEN json_object('code', 'scope-missing',
      'detail', iif(lastError LIKE '%Tasks%', 'Google Tasks', 'Google Calendar'))
    WHEN lastError LIKE 'Enable the %' THEN json_object('code', 'api-disabled',
      'detail', iif(lastError LIKE '%Tasks%', 'Google Tasks', 'Google Calendar'))
    WHEN lastError LIKE '%The next sync tries again.' THEN json_object('code', 'unreachable')
    ELSE json_object('code', 'rejected', 'detail', lastError) END)
  WHERE lastError IS NOT NULL;

  -- Tasks that were finished in a slot, and then made room for another.
  CREATE TABLE swapped_out (
    date TEXT NOT NULL REFERENCES day_entries (date),
    taskId TEXT NOT NULL,
    titleAtSelection TEXT NOT NULL,
    repeated INTEGER NOT NULL DEFAULT 0 CHECK (repeated IN (0, 1)),
    UNIQUE (date, taskId)
  ) STRICT;
  `,
  FORMAT_3,
];

/** All steps run in one transaction, so one that fails leaves the data as it was. */
export async function migrate(
  connection: SQLiteDatabase,
  steps: readonly string[] = MIGRATIONS,
): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > steps.length) {
    throw new Error('It was saved by a newer version of this app. Update the app to open it.');
  }
  if (version === steps.length) return;
  await inTransaction(connection, async () => {
    for (const step of steps.slice(version)) await connection.execAsync(step);
    await connection.execAsync(`PRAGMA user_version = ${steps.length}`);
  });
}
