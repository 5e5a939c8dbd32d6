import { randomUUID } from 'expo-crypto';

import { readClock } from '@/device/clock';
import type { Lines } from '@/planner/check-in/check-in';
import type { Slot } from '@/planner/check-in/focus';
import type { LocalDate, Moment } from '@/planner/day/day';
import { Refusal } from '@/planner/refusal';
import { LOCAL_LIST_ID } from '@/planner/tasks/task';
import {
  deleteTask,
  editTask,
  moveTask,
  newTask,
  type TargetList,
} from '@/planner/tasks/task-edits';
import type { TaskChanges } from '@/planner/tasks/task-form';
import type { Writer } from '@/storage/database';
import { correctLines } from '@/storage/entries';
import { replaceSlot, tickSlot } from '@/storage/focus';
import { readLists } from '@/storage/lists';
import { addLocalTasks, changeTask, saveTasks } from '@/storage/tasks';

import { useRuntime } from './runtime';

/** `date` is the day that the user sees. Once it has ended, its slots refuse any change. */
export type SlotOfDay = { date: LocalDate; slot: Slot };

type TaskActions = {
  create(changes: TaskChanges): Promise<void>;
  change(id: string, changes: TaskChanges, moveTo?: SlotOfDay): Promise<void>;
  remove(id: string): Promise<void>;
  createInSlot(title: string, target: SlotOfDay): Promise<void>;
  tickCard(date: LocalDate, id: string, done: boolean): Promise<void>;
  correctLines(date: LocalDate, lines: Lines): Promise<void>;
};

async function findList(writer: Writer, id: string): Promise<TargetList> {
  const list = (await readLists(writer)).find((candidate) => candidate.id === id);
  if (!list) throw new Refusal('That list is no longer here. Choose another.');
  return list;
}

export function useTaskActions(): TaskActions {
  const { database, sync } = useRuntime();

  async function edit(work: (writer: Writer, moment: Moment) => Promise<void>): Promise<void> {
    await database.write((writer) => work(writer, readClock()));
    sync.afterEdit();
  }

  return {
    create: ({ listId = LOCAL_LIST_ID, title = '', ...content }) =>
      edit(async (writer, { now }) => {
        const list = await findList(writer, listId);
        await saveTasks(writer, [newTask(randomUUID(), { title, ...content }, list, now)]);
      }),

    change: (id, { listId, ...changes }, moveTo) =>
      edit(async (writer, moment) => {
        const list = listId === undefined ? null : await findList(writer, listId);
        await changeTask(writer, id, moment, (task) => {
          const edited = editTask(task, changes, moment.now);
          return list ? moveTask(edited, list) : edited;
        });
        if (moveTo) await replaceSlot(writer, moveTo.date, moveTo.slot, id, moment);
      }),

    remove: (id) =>
      edit((writer, moment) =>
        changeTask(writer, id, moment, (task) => deleteTask(task, moment.now)),
      ),

    createInSlot: (title, { date, slot }) =>
      edit(async (writer, moment) => {
        const [task] = await addLocalTasks(writer, [title], moment.now);
        if (task) await replaceSlot(writer, date, slot, task.id, moment);
      }),

    tickCard: (date, id, done) =>
      edit((writer, moment) => tickSlot(writer, date, id, done, moment)),

    correctLines: (date, lines) => database.write((writer) => correctLines(writer, date, lines)),
  };
}
