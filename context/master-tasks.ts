import { useMemo } from 'react';

import { focusIdsOf } from '@/planner/check-in/focus';
import type { LocalDate } from '@/planner/day/day';
import type { Task } from '@/planner/tasks/task';

import { useTasksToTick } from './lingering';
import { useFocus } from './queries';

/** The open tasks that are not in the day's Focus 4. */
export function useMasterTasks(date: LocalDate): Task[] | undefined {
  const tasks = useTasksToTick();
  const cards = useFocus(date);
  return useMemo(() => {
    const focusIds = cards && focusIdsOf(cards);
    return focusIds && tasks?.filter(({ id }) => !focusIds.includes(id));
  }, [tasks, cards]);
}
