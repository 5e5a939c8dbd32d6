import { useEffect, useMemo, useState } from 'react';

import { useLeftUnfinished, useLists } from '@/context/queries';
import { useSession, useCalendarDate } from '@/context/session';
import { prepareSearch, searchTasks } from '@/planner/search/search';
import type { Task } from '@/planner/tasks/task';
import {
  rankTasks,
  rowsOf,
  type Section,
  steadyRows,
  type TaskRow,
} from '@/planner/tasks/task-rows';

type PickerRows = { rows: TaskRow[]; total: number };

type Shown = {
  sections: Section[];
  query: string;
  justAdded: ReadonlySet<string>;
  rows: TaskRow[];
};

/** Rows are put in order when the user searches or adds. Any other change leaves them in place. */
export function usePickerRows(
  tasks: readonly Task[] | undefined,
  query: string,
): PickerRows | null {
  const today = useCalendarDate();
  const lists = useLists();
  const left = useLeftUnfinished();
  const justAdded = useSession((state) => state.justAdded);

  const ranked = useMemo(() => {
    if (!tasks || !lists || !left) return null;
    const sections = rankTasks(tasks, lists, { today, justAdded, leftUnfinished: new Set(left) });
    return { sections, tasks: ([] as Task[]).concat(...sections.map((section) => section.tasks)) };
  }, [tasks, lists, left, today, justAdded]);

  const sections = useMemo(
    () =>
      ranked &&
      (query ? [{ title: '', tasks: searchTasks(ranked.tasks, query) }] : ranked.sections),
    [ranked, query],
  );

  useEffect(() => {
    const timer = setTimeout(prepareSearch, 0, tasks ?? []);
    return () => clearTimeout(timer);
  }, [tasks]);

  const [shown, setShown] = useState<Shown | null>(null);
  if (!sections) return null;
  const total = sections.reduce((sum, section) => sum + section.tasks.length, 0);
  if (shown?.sections === sections) return { rows: shown.rows, total };

  const steady = shown?.query === query && shown.justAdded === justAdded;
  const rows = steady ? steadyRows(shown.rows, sections) : rowsOf(sections);
  setShown({ sections, query, justAdded, rows });
  return { rows, total };
}
