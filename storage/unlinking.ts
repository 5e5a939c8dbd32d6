import type { PlannerDay } from '@/planner/day/day';
import { type IntegrationKind, INTEGRATIONS } from '@/planner/sources/integration';
import { keptCopy } from '@/planner/tasks/origin';
import { LOCAL_LIST, placedIn, type StoredTask } from '@/planner/tasks/task-edits';

import { saveCalendars } from './calendar';
import type { Reader, Writer } from './database';
import { followTasks } from './day-record';
import { readFocus } from './focus';
import { readIntegrations, updateIntegration } from './integrations';
import type { Account } from './kept-copies';
import { readLists } from './lists';
import { EACH } from './sql';
import { readTasksOfSource, saveTasks } from './tasks';

/** How an account's lists and calendars were switched when it was unlinked, by the source's ids. */
export async function readPastSwitches(
  reader: Reader,
  { source, accountId }: Account,
): Promise<Map<string, boolean>> {
  const rows = await reader.items<[string, number]>(
    `SELECT json_array(externalId, enabled) AS item FROM past_switches
     WHERE source = ? AND accountId = ?`,
    [source, accountId ?? ''],
  );
  return new Map(rows.map(([id, enabled]) => [id, enabled === 1]));
}

function rememberSwitches(
  writer: Writer,
  table: 'task_lists' | 'calendar_sources',
  { source, accountId }: Account,
): Promise<void> {
  return writer.run(
    'integrations',
    `INSERT OR REPLACE INTO past_switches (source, accountId, externalId, enabled)
     SELECT source, ?, externalId, enabled FROM ${table} WHERE source = ?`,
    [accountId ?? '', source],
  );
}

async function releaseTasks(
  writer: Writer,
  account: Account,
  keep: boolean,
  today: PlannerDay,
): Promise<void> {
  const { source } = account;
  const lists = new Map((await readLists(writer)).map((list) => [list.id, list]));
  const inFocus = (await readFocus(writer, today)).map(({ task }) => task.id);
  const copyOf = (task: StoredTask): StoredTask => keptCopy(task, account, lists.get(task.listId));
  const stays = (task: StoredTask): boolean => {
    const onlyHere = task.externalId === null || task.deletionSent;
    const wanted =
      lists.get(task.listId)?.enabled || inFocus.includes(task.id) || task.pendingSync !== 'none';
    return !task.deleted && (onlyHere || (keep && wanted));
  };
  const tasks = await readTasksOfSource(writer, source);
  const released = tasks.map((task) =>
    stays(task) ? copyOf(task) : { ...task, ...placedIn(LOCAL_LIST), deleted: true },
  );
  const droppedIds = released.filter((task) => task.deleted).map(({ id }) => id);
  const dropped = JSON.stringify(droppedIds);

  await saveTasks(writer, released);
  // Today's slots keep the source's ids, without any words, to find their tasks again.
  for (const task of tasks.filter(({ id, deleted }) => inFocus.includes(id) && !deleted)) {
    await writer.run('tasks', 'UPDATE tasks SET origin = ? WHERE id = ? AND deleted', [
      JSON.stringify({ ...copyOf(task).origin, agreed: {} }),
      task.id,
    ]);
  }
  if (!keep) {
    await writer.run('integrations', `DELETE FROM lost_text WHERE taskId IN ${EACH}`, [dropped]);
  }
  // A task that a slot or a set-aside edit points to stays, as an empty row.
  await writer.run(
    'tasks',
    `DELETE FROM tasks WHERE id IN ${EACH}
       AND id NOT IN (SELECT taskId FROM focus_snapshots UNION SELECT taskId FROM lost_text)`,
    [dropped],
  );
  await writer.run('lists', 'DELETE FROM task_lists WHERE source = ?', [source]);
  await followTasks(writer, today, droppedIds);
}

/**
 * `keepTasks` turns the source's tasks into local ones, with their ids, slots and unsent edits. Of
 * a list that is switched off, only focus tasks and those with unsent edits are kept. A task that
 * the source may not have is always kept.
 */
export async function unlinkIntegration(
  writer: Writer,
  kind: IntegrationKind,
  keepTasks: boolean,
  today: PlannerDay,
): Promise<void> {
  const { tasks, calendars } = INTEGRATIONS[kind];
  const { accountId } = (await readIntegrations(writer))[kind];
  if (tasks) {
    await rememberSwitches(writer, 'task_lists', { source: tasks, accountId });
    await releaseTasks(writer, { source: tasks, accountId }, keepTasks, today);
  }
  if (calendars) {
    await rememberSwitches(writer, 'calendar_sources', { source: calendars, accountId });
    await saveCalendars(writer, calendars, []);
  }
  await updateIntegration(writer, kind, {
    status: 'off',
    accountId: null,
    accountLabel: null,
    lastSyncAt: null,
    lastError: null,
  });
}
