import { randomUUID } from 'expo-crypto';

import type { Addition } from '@/planner/check-in/addition-types';
import { batchOf, idsOf } from '@/planner/check-in/additions';
import { type DayMoment, plannerDay } from '@/planner/day/day';
import { Refusal } from '@/planner/refusal';
import { INITIAL_VALUES, type TaskEdits, type TaskValues } from '@/planner/tasks/fields';
import { parseList } from '@/planner/tasks/list-parser';
import { isList, listProblem } from '@/planner/tasks/pasted-list';
import {
  puttingOff,
  returnDay,
  type Until,
  untilProblem,
  waitingUntil,
} from '@/planner/tasks/putting-off';
import { withOccurrenceDay } from '@/planner/tasks/repeats';
import { LOCAL_LIST_ID, type Source, type TaskList } from '@/planner/tasks/task';
import {
  deleteTask,
  editTask,
  moveTask,
  newTask,
  type StoredTask,
} from '@/planner/tasks/task-edits';
import { changesProblem, type TaskChanges } from '@/planner/tasks/task-form';
import { joinLines } from '@/planner/text/text';
import { storeAddition } from '@/storage/additions';
import type { Reader, Writer } from '@/storage/database';
import { readLists } from '@/storage/lists';
import { changeTask, changeTasks, saveTasks } from '@/storage/tasks';

import type { Command } from './command';
import { revert, unmake } from './inverses';

async function findList(reader: Reader, id: string): Promise<TaskList> {
  const list = (await readLists(reader)).find((candidate) => candidate.id === id);
  if (!list) throw new Refusal('That list is no longer here. Choose another.');
  return list;
}

function check(changes: TaskChanges): void {
  const problem = changesProblem(changes);
  if (problem) throw new Refusal(problem);
}

/** A linked task repeats at its source, if at all. */
function editsFor(
  task: TaskValues,
  changes: TaskEdits,
  source: Source,
  moment: DayMoment,
): TaskEdits {
  return source === 'local'
    ? withOccurrenceDay(task, changes, plannerDay(moment))
    : { ...changes, repeat: null };
}

/** Saves a task for each content, all with the form's other fields. */
async function saveNew(
  writer: Writer,
  moment: DayMoment,
  { listId = LOCAL_LIST_ID, ...fields }: TaskChanges,
  contents: readonly (Partial<TaskValues> & { id: string; title: string })[],
): Promise<{ list: string; due: TaskEdits['due'] }> {
  const list = await findList(writer, listId);
  const shared = { ...editsFor(INITIAL_VALUES, fields, list.source, moment), addedAt: moment.now };
  await saveTasks(
    writer,
    contents.map(({ id, ...content }) => newTask(id, { ...shared, ...content }, list, moment.now)),
  );
  return { list: list.name, due: shared.due ?? null };
}

export function create(changes: TaskChanges, id: string = randomUUID()): Command {
  return {
    rearranges: true,
    async run(writer, moment) {
      const { title = '' } = changes;
      check({ ...changes, title });
      const saved = await saveNew(writer, moment, changes, [{ id, title }]);
      return { report: { kind: 'added', task: { title }, ...saved }, inverse: unmake([id]) };
    },
  };
}

/** The form's Save for a new task. A list pasted as its title gives a task for each line. */
export function createFrom(typedTitle: string, changes: TaskChanges, id: string): Command {
  if (!isList(typedTitle)) return create(changes, id);
  return {
    rearranges: true,
    async run(writer, moment) {
      const { title: _title, ...rest } = changes;
      const pasted = parseList(typedTitle);
      check(rest);
      const problem = listProblem(pasted);
      if (problem) throw new Refusal(problem);
      const tasks = pasted.tasks.map((task, index) => ({
        ...task,
        // The form is known to be saved by a task that has its id.
        id: index === 0 ? id : randomUUID(),
        notes: joinLines([task.notes ?? '', rest.notes ?? '']) || null,
      }));
      await saveNew(writer, moment, rest, tasks);
      return { report: { kind: 'pasted', pasted }, inverse: unmake(tasks.map((task) => task.id)) };
    },
  };
}

export function addAll(addition: Addition): Command {
  return {
    rearranges: true,
    async run(writer, { now }) {
      await storeAddition(writer, addition, now);
      return { inverse: unmake(idsOf(batchOf(addition))) };
    },
  };
}

export function edit(id: string, { listId, ...changes }: TaskChanges): Command {
  return {
    // New words leave a row where it is.
    rearranges: listId !== undefined || 'due' in changes || 'repeat' in changes,
    async run(writer, moment) {
      check(changes);
      const list = listId === undefined ? null : await findList(writer, listId);
      const change = await changeTask(writer, id, moment, (task) => {
        const edited = editTask(
          task,
          editsFor(task, changes, (list ?? task).source, moment),
          moment.now,
        );
        return list ? moveTask(edited, list) : edited;
      });
      if (change.after === change.before) return {};
      return { report: { kind: 'edited', task: change.after }, inverse: revert([change]) };
    },
  };
}

export function putOff(ids: readonly string[], until: Until): Command {
  return {
    async run(writer, moment) {
      const today = plannerDay(moment);
      const problem = untilProblem(until, today);
      if (problem) throw new Refusal(problem);
      const isOpen = (task: StoredTask): boolean => !task.done && !task.deleted;
      const changes = await changeTasks(writer, ids, moment, (task) =>
        isOpen(task) ? editTask(task, puttingOff(task, until, today), moment.now) : task,
      );
      const waiting = changes.map(({ after }) => after).filter(isOpen);
      const [task] = waiting;
      if (!task) throw new Refusal('This task is no longer open.');
      const early = waiting.filter((each) => returnDay(each) !== until).length;
      return {
        report: { kind: 'putOff', task, until, count: waiting.length, early },
        inverse: revert(changes),
      };
    },
  };
}

export function bringBack(id: string): Command {
  return {
    async run(writer, moment) {
      const edits = { putOff: waitingUntil(plannerDay(moment)) };
      const change = await changeTask(writer, id, moment, (task) =>
        editTask(task, edits, moment.now),
      );
      return { report: { kind: 'broughtBack', task: change.after }, inverse: revert([change]) };
    },
  };
}

export function remove(ids: readonly string[]): Command {
  return {
    async run(writer, moment) {
      const changes = await changeTasks(writer, ids, moment, (task) =>
        deleteTask(task, moment.now),
      );
      const task = changes.find(({ before }) => before.id === ids[0])?.before;
      return {
        report: task && { kind: 'deleted', task },
        inverse: revert(changes),
      };
    },
  };
}
