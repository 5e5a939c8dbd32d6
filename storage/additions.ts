import type { Addition } from '@/planner/check-in/addition-types';
import { taskIdOf } from '@/planner/check-in/additions';
import { LOCAL_LIST_ID } from '@/planner/tasks/task';
import { LOCAL_LIST, newTask } from '@/planner/tasks/task-edits';

import type { Writer } from './database';
import { readLists } from './lists';
import { readTasks, saveTasks } from './tasks';

/** Adds the tasks, unless an earlier try did. If their list has gone since, they go to My list. */
export async function storeAddition(
  writer: Writer,
  { id, tasks, list }: Omit<Addition, 'text'>,
  now: number,
): Promise<void> {
  if (tasks.length === 0) return;
  const [[stored], lists] = await Promise.all([
    readTasks(writer, [taskIdOf(id, 0)]),
    list.id === LOCAL_LIST_ID ? [] : readLists(writer),
  ]);
  if (stored) return;
  const target = lists.find((each) => each.id === list.id && !each.gone) ?? LOCAL_LIST;
  await saveTasks(
    writer,
    tasks.map((task, index) =>
      newTask(taskIdOf(id, index), { ...task, addedAt: now }, target, now),
    ),
  );
}
