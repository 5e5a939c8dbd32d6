import { useEffect, useMemo, useState } from 'react';

import { useLeftUnfinished, useLists } from '@/context/queries';
import { useCalendarDate, useSession } from '@/context/session';
import type { FocusCard } from '@/planner/check-in/focus';
import { rankTasks, sectionsInView, type View } from '@/planner/check-in/offers';
import { prepareSearch, searchTasks } from '@/planner/search/search';
import type { Task } from '@/planner/tasks/task';
import { rowsOf, type Section, steadyRows, type TaskRow } from '@/planner/tasks/task-rows';

type Source = {
  tasks: readonly Task[] | undefined;
  /** Their tasks are found by a search, and otherwise left out. */
  cards: readonly FocusCard[];
  /** Nobody is looking, so rows are free to move. */
  covered: boolean;
};

type PickerRows = { rows: TaskRow[]; total: number };

/** What the user chose to see. While it stays the same, so does the order of the rows. */
type Choice = { query: string; view: View; justAdded: ReadonlySet<string> };

type Shown = PickerRows & { sections: Section[]; choice: Choice };

export function usePickerRows(
  { tasks, cards, covered }: Source,
  query: string,
  { listId, allOverdue }: View,
): PickerRows | null {
  const today = useCalendarDate();
  const lists = useLists();
  const leftUnfinished = useLeftUnfinished();
  const justAdded = useSession((state) => state.justAdded);
  const view = useMemo(() => ({ listId, allOverdue }), [listId, allOverdue]);
  const choice = useMemo(() => ({ query, view, justAdded }), [query, view, justAdded]);

  const ranked = useMemo(() => {
    if (!tasks || !lists || !leftUnfinished) return null;
    const sections = rankTasks(tasks, lists, { today, justAdded, leftUnfinished });
    const slotted = cards.map(({ task }) => task).filter(({ deleted }) => !deleted);
    const all = ([] as Task[]).concat(...sections.map((section) => section.tasks), slotted);
    return { sections, all };
  }, [tasks, cards, lists, leftUnfinished, today, justAdded]);

  const sections = useMemo(
    () =>
      ranked &&
      (query
        ? [{ title: '', tasks: searchTasks(ranked.all, query) }]
        : sectionsInView(ranked.sections, view)),
    [ranked, query, view],
  );

  useEffect(() => {
    const timer = setTimeout(prepareSearch, 100, tasks ?? []);
    return () => clearTimeout(timer);
  }, [tasks]);

  const [shown, setShown] = useState<Shown | null>(null);
  if (!ranked || !sections) return null;
  if (shown?.sections === sections) return shown;

  const steady = !covered && shown?.choice === choice && shown.rows.length > 0;
  const next = {
    sections,
    choice,
    rows: steady ? steadyRows(shown.rows, sections, ranked.all) : rowsOf(sections),
    total: sections.reduce((sum, section) => sum + section.tasks.length, 0),
  };
  setShown(next);
  return next;
}
