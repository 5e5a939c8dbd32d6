import { useMemo } from 'react';

import { focusIdsOf } from '@/planner/check-in/focus';
import type { PlannerDay } from '@/planner/day/day';
import type { Task } from '@/planner/tasks/task';

import { useTasks, useFocus } from './queries';

/** The open tasks that are not in the day's Focus 4. */
export function useMasterTasks(date: PlannerDay): Task[] | undefined {
  const tasks = useTasks();
  const cards = useFocus(date);
  return useMemo(() => {
    const focusIds = cards && focusIdsOf(cards);
    return focusIds && tasks?.filter(({ id }) => !focusIds.includes(id));
  }, [tasks, cards]);
}
