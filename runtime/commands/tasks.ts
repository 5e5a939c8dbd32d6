import { randomUUID } from 'expo-crypto';

import type { CalendarDate } from '@/planner/day/day';
import { Refusal } from '@/planner/refusal';
import { fieldsOf, SYNCED_FIELDS, type TaskContent } from '@/planner/tasks/fields';
import { LOCAL_LIST_ID } from '@/planner/tasks/task';
import {
  deleteTask,
  editTask,
  moveTask,
  newTask,
  restoreTask,
  type StoredTask,
  type TargetList,
} from '@/planner/tasks/task-edits';
import { changesProblem, type TaskChanges } from '@/planner/tasks/task-form';
import type { Reader } from '@/storage/database';
import { readLists } from '@/storage/lists';
import { changeTask, changeTasks, saveTasks } from '@/storage/tasks';

import type { Command } from './command';

async function findList(reader: Reader, id: string): Promise<TargetList> {
  const list = (await readLists(reader)).find((candidate) => candidate.id === id);
  if (!list) throw new Refusal('That list is no longer here. Choose another.');
  return list;
}

function check(changes: TaskChanges): void {
  const problem = changesProblem(changes);
  if (problem) throw new Refusal(problem);
}

/** Puts back only the fields that were changed, so that a sync which landed since is kept. */
function revert(before: StoredTask, changes: Partial<TaskContent>): Command {
  const fields = fieldsOf(
    before,
    SYNCED_FIELDS.filter((field) => field in changes),
  );
  return {
    ...('done' in fields && { tick: { id: before.id, done: before.done } }),
    async run(writer, moment) {
      await changeTask(writer, before.id, moment, (task) => ({
        ...editTask(task, fields, moment.now),
        ...('done' in fields && { doneAt: before.doneAt }),
      }));
      return {};
    },
  };
}

export function create(changes: TaskChanges, id: string = randomUUID()): Command {
  return {
    async run(writer, { now }) {
      const { listId = LOCAL_LIST_ID, title = '', ...content } = changes;
      check({ ...content, title });
      const task = newTask(id, { ...content, title }, await findList(writer, listId), now);
      await saveTasks(writer, [task]);
      return { deed: { kind: 'added', task }, inverse: remove([id]) };
    },
  };
}

export function edit(id: string, { listId, ...changes }: TaskChanges): Command {
  return {
    async run(writer, moment) {
      check(changes);
      const list = listId === undefined ? null : await findList(writer, listId);
      const before = await changeTask(writer, id, moment, (task) => {
        const edited = editTask(task, changes, moment.now);
        return list ? moveTask(edited, list) : edited;
      });
      if (!list && Object.keys(changes).length === 0) return {};
      // A task that has gone to a synced list stays there.
      const inverse = list ? undefined : revert(before, changes);
      return { deed: { kind: 'edited', task: { ...before, ...changes } }, inverse };
    },
  };
}

export function tick(id: string, done: boolean): Command {
  return {
    tick: { id, done },
    async run(writer, moment) {
      const { deed, inverse } = await edit(id, { done }).run(writer, moment);
      return { deed: deed && { kind: done ? 'done' : 'reopened', task: deed.task }, inverse };
    },
  };
}

export function postpone(id: string, due: CalendarDate): Command {
  return {
    async run(writer, moment) {
      const { deed, inverse } = await edit(id, { due }).run(writer, moment);
      return { deed: deed && { kind: 'postponed', task: deed.task, due }, inverse };
    },
  };
}

/** The inverse holds the tasks' words, so Undo does not depend on what the file still has. */
export function remove(ids: readonly string[]): Command {
  return {
    async run(writer, moment) {
      const removed = await changeTasks(writer, ids, moment, (task) =>
        deleteTask(task, moment.now),
      );
      const [task] = removed.filter(({ id }) => id === ids[0]);
      return { deed: task && { kind: 'deleted', task }, inverse: restore(removed) };
    },
  };
}

function restore(removed: readonly StoredTask[]): Command {
  const before = new Map(removed.map((task) => [task.id, task]));
  return {
    async run(writer, moment) {
      await changeTasks(writer, [...before.keys()], moment, (task) =>
        restoreTask(task, before.get(task.id) ?? task, moment.now),
      );
      return {};
    },
  };
}
