import { useMemo } from 'react';

import { useWithArriving } from '@/context/check-in';
import { useTasks } from '@/context/queries';
import { useRecentlyDone } from '@/context/recently-done';
import type { Task } from '@/planner/tasks/task';

/** `offered` also has the tasks done today, so that one marked by mistake can be reopened. */
export function useOfferedTasks(): { open?: Task[]; offered?: Task[] } {
  const listed = useWithArriving(useTasks());
  const doneToday = useRecentlyDone().today;
  return useMemo(() => {
    if (!listed) return {};
    const done = new Set(doneToday.map(({ id }) => id));
    // The two reads land apart, so for a moment a task can be in both.
    const offered =
      done.size === 0 ? listed : listed.filter(({ id }) => !done.has(id)).concat(doneToday);
    return { open: offered.filter((task) => !task.done), offered };
  }, [listed, doneToday]);
}
