import { useEffect, useMemo, useState } from 'react';

import { useLeftUnfinished, useLists } from '@/context/queries';
import { useCalendarDate, useSession } from '@/context/session';
import type { FocusCard } from '@/planner/check-in/focus';
import { rankTasks, sectionsInView, type View } from '@/planner/check-in/offers';
import { prepareSearch, searchTasks } from '@/planner/search/search';
import type { Task, TaskList } from '@/planner/tasks/task';
import { rowsOf, type Section, steadyRows, type TaskRow } from '@/planner/tasks/task-rows';

export type Offers = {
  sections: Section[];
  /** What a search covers, which includes the tasks of a finished day's slots. */
  searchable: Task[];
  /** The lists that have something to offer. */
  lists: TaskList[];
  justAdded: ReadonlySet<string>;
};

/** Null while the tasks load. */
export function useOffers(
  tasks: readonly Task[] | undefined,
  cards: readonly FocusCard[],
): Offers | null {
  const today = useCalendarDate();
  const lists = useLists();
  const leftUnfinished = useLeftUnfinished();
  const justAdded = useSession((state) => state.justAdded);

  useEffect(() => {
    const timer = setTimeout(prepareSearch, 100, tasks ?? []);
    return () => clearTimeout(timer);
  }, [tasks]);

  return useMemo(() => {
    if (!tasks || !lists || !leftUnfinished) return null;
    const sections = rankTasks(tasks, lists, { today, justAdded, leftUnfinished });
    const slotted = cards.map(({ task }) => task).filter(({ deleted }) => !deleted);
    return {
      sections,
      searchable: ([] as Task[]).concat(...sections.map((section) => section.tasks), slotted),
      lists: lists.filter(({ id }) => tasks.some(({ listId }) => listId === id)),
      justAdded,
    };
  }, [tasks, cards, lists, leftUnfinished, today, justAdded]);
}

type PickerRows = { rows: TaskRow[]; total: number };

/** What the user chose to see. While it stays the same, so does the order of the rows. */
type Choice = View & { query: string; justAdded: ReadonlySet<string> };

type Shown = PickerRows & { offers: Offers; choice: Choice };

function nextShown(shown: Shown | null, offers: Offers, choice: Choice, covered: boolean): Shown {
  const sections = choice.query
    ? [{ title: '', tasks: searchTasks(offers.searchable, choice.query) }]
    : sectionsInView(offers.sections, choice);
  const steady = !covered && shown?.choice === choice && shown.rows.length > 0;
  return {
    offers,
    choice,
    rows: steady ? steadyRows(shown.rows, sections, offers.searchable) : rowsOf(sections),
    total: sections.reduce((sum, section) => sum + section.tasks.length, 0),
  };
}

/** While the list is `covered`, nobody is aiming at a row, so rows are free to move. */
export function usePickerRows(
  offers: Offers,
  query: string,
  { listId, allOverdue }: View,
  covered: boolean,
): PickerRows {
  const { justAdded } = offers;
  const choice = useMemo(
    () => ({ query, listId, allOverdue, justAdded }),
    [query, listId, allOverdue, justAdded],
  );
  const [shown, setShown] = useState(() => nextShown(null, offers, choice, covered));
  if (shown.offers === offers && shown.choice === choice) return shown;
  const next = nextShown(shown, offers, choice, covered);
  setShown(next);
  return next;
}
