import { useCallback } from 'react';

import { DAY, type PlannerDay, utcMidnight } from '@/planner/day/day';
import { isListed, type Task, withChanges } from '@/planner/tasks/task';
import { readCurrentTasks, readFinishedTasks } from '@/storage/tasks';

import { useQuery, useQueryCache } from './query';
import type { Query } from './query-cache';
import { useToday } from './session';

function taskQuery(
  key: string,
  read: Query<Task[]>['read'],
  belongs: (task: Task) => boolean,
): Query<Task[]> {
  return {
    key,
    topics: ['tasks', 'lists'],
    read,
    patch: (tasks, changed) =>
      withChanges(tasks, changed, (task) => isListed(task) && belongs(task)),
  };
}

export function currentTasks(today: PlannerDay): Query<Task[]> {
  // Before the day's start in any zone.
  const since = utcMidnight(today).getTime() - DAY;
  return taskQuery(
    `tasks on ${today}`,
    (reader) => readCurrentTasks(reader, since),
    ({ doneAt }) => doneAt === null || doneAt >= since,
  );
}

const ALL_TASKS = taskQuery(
  'all tasks',
  (reader) => readCurrentTasks(reader, Number.MIN_SAFE_INTEGER),
  () => true,
);

/** The open tasks and those done lately, newest first. */
export function useTasks(): Task[] | undefined {
  return useQuery(currentTasks(useToday()));
}

/** For a handler, which needs the tasks only as they are at its tap. */
export function useTasksNow(): () => readonly Task[] {
  const queries = useQueryCache();
  const today = useToday();
  return useCallback(() => queries.peek(currentTasks(today)) ?? [], [queries, today]);
}

/** The same as `useTasks`, with every done task too while they are wanted. */
export function useTasksWithDone(wanted: boolean): Task[] | undefined {
  const today = useToday();
  return useQuery(wanted ? ALL_TASKS : currentTasks(today));
}

/** One that is finished just now is among the current tasks, so none has to be added here. */
function patchFinished(finished: Task[], changed: readonly Task[]): Task[] {
  const byId = new Map(changed.map((task) => [task.id, task]));
  if (!finished.some(({ id }) => byId.has(id))) return finished;
  return finished
    .map((task) => byId.get(task.id) ?? task)
    .filter((task) => task.done && isListed(task));
}

export function finishedTasks(limit: number): Query<Task[]> {
  return {
    key: `finished tasks ${limit}`,
    topics: ['tasks', 'lists'],
    read: (reader) => readFinishedTasks(reader, limit),
    patch: patchFinished,
  };
}

/** Tasks that could be done again, latest first. */
export function useFinishedTasks(wanted: boolean, limit = -1): Task[] | undefined {
  return useQuery(wanted ? finishedTasks(limit) : null);
}
