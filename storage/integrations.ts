import {
  type Integration,
  type IntegrationKind,
  INTEGRATIONS,
} from '@/planner/sources/integration';
import { LOCAL_LIST_ID, type RemoteSource } from '@/planner/tasks/task';

import { saveCalendars } from './calendar';
import type { Reader, Writer } from './database';
import { columns } from './sql';

const FIELDS = 'kind status accountId accountLabel lastSyncAt lastError';

export type Integrations = Record<IntegrationKind, Integration>;

export async function readIntegrations(reader: Reader): Promise<Integrations> {
  const rows = await reader.items<Integration>(
    `SELECT json_object(${columns('i', FIELDS)}) AS item FROM integrations i`,
  );
  return Object.fromEntries(rows.map((row) => [row.kind, row])) as Integrations;
}

export async function updateIntegration(
  writer: Writer,
  kind: IntegrationKind,
  changes: Partial<Integration>,
): Promise<void> {
  const next = { ...(await readIntegrations(writer))[kind], ...changes };
  await writer.run(
    'integrations',
    `UPDATE integrations
     SET (status, accountId, accountLabel, lastSyncAt, lastError) = (?, ?, ?, ?, ?) WHERE kind = ?`,
    [next.status, next.accountId, next.accountLabel, next.lastSyncAt, next.lastError, kind],
  );
}

async function releaseTasks(writer: Writer, source: RemoteSource, keep: boolean): Promise<void> {
  if (!keep) {
    await writer.run(
      'tasks',
      'DELETE FROM tasks WHERE source = ? AND id NOT IN (SELECT taskId FROM focus_snapshots)',
      [source],
    );
    // The rest stay as empty rows, since slots of today and of past days point to them.
    await writer.run(
      'tasks',
      "UPDATE tasks SET deleted = 1, title = '', notes = NULL WHERE source = ?",
      [source],
    );
  }
  await writer.run(
    'tasks',
    `UPDATE tasks SET source = 'local', listId = ?, externalId = NULL, remoteCreatedAt = NULL,
       remoteUpdatedAt = NULL, pendingSync = 'none', changedFields = '[]', unconfirmed = NULL
     WHERE source = ?`,
    [LOCAL_LIST_ID, source],
  );
  await writer.run('lists', 'DELETE FROM task_lists WHERE source = ?', [source]);
}

/** `keepTasks` turns the source's tasks into local ones, with their ids, slots and unsent edits. */
export async function unlinkIntegration(
  writer: Writer,
  kind: IntegrationKind,
  keepTasks: boolean,
): Promise<void> {
  const { tasks, calendars } = INTEGRATIONS[kind];
  if (tasks) await releaseTasks(writer, tasks, keepTasks);
  if (calendars) await saveCalendars(writer, calendars, []);
  await updateIntegration(writer, kind, {
    status: 'off',
    accountId: null,
    accountLabel: null,
    lastSyncAt: null,
    lastError: null,
  });
}
