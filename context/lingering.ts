import { useMemo } from 'react';
import { create } from 'zustand';

import { type Task, withChanges } from '@/planner/tasks/task';

import { useTasks } from './queries';

/** Longer than a double tap, whose second half would otherwise tick the next row. */
const LINGER = 700;

const useLingering = create(() => ({ ticked: new Map<string, Task>() }));

/** Keeps a task in the list that a tick takes it out of, for a moment. */
export function linger(task: Task, onLeave: () => void): void {
  // Without telling the lists: they draw when the write lands, and the tick must not wait for them.
  useLingering.getState().ticked.set(task.id, task);
  setTimeout(() => {
    const ticked = new Map(useLingering.getState().ticked);
    if (ticked.get(task.id) !== task) return;
    ticked.delete(task.id);
    onLeave();
    useLingering.setState({ ticked });
  }, LINGER);
}

/** The open or the done tasks, with those that have only just been ticked out of them. */
export function useTasksToTick(done = false): Task[] | undefined {
  const tasks = useTasks(done);
  const { ticked } = useLingering();
  return useMemo(() => {
    const leaving = [...ticked.values()].filter(
      (task) => task.done !== done && !tasks?.some(({ id }) => id === task.id),
    );
    return tasks && leaving.length > 0 ? withChanges(tasks, leaving, () => true) : tasks;
  }, [tasks, ticked, done]);
}
