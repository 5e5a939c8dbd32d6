import { useEffect, useMemo, useState } from 'react';

import { useLastCheckIn, useLists } from '@/context/queries';
import { useRuntime } from '@/context/runtime';
import { useDateContext, useDayStart } from '@/context/session';
import { useStillList } from '@/context/still-list';
import { useFinishedTasks } from '@/context/tasks';
import { rankTasks, resultSections } from '@/planner/check-in/offers';
import { pickableResults, prepareSearch, searchTasks } from '@/planner/search/search';
import type { Arrange, StillList } from '@/planner/tasks/still-list';
import type { Task } from '@/planner/tasks/task';

export type Offers = {
  list: StillList | undefined;
  /** What Return and the offer to add go by. */
  leading: Task[];
};

type Props = {
  tasks: readonly Task[] | undefined;
  query: string;
  listId: string | null;
  /** A finished day's slots. Only a search shows their tasks, so that none is added twice. */
  slotIds: readonly string[];
  /** The list is laid out again when this changes, with its ticked rows where they are. */
  revision: number;
  /** All of it is laid out afresh when this changes. */
  view: string;
};

const NONE: readonly Task[] = [];

function useRanking({ listId, revision }: Props): Arrange | undefined {
  const dates = useDateContext();
  const dayStart = useDayStart()(dates.today);
  const lists = useLists();
  const last = useLastCheckIn();
  const { state } = useRuntime().session;
  return useMemo(() => {
    if (!lists || last === undefined) return undefined;
    // `justAdded` is read late and `revision` stands for it, since an idea's task must not move the rows.
    const ranking = { ...dates, dayStart, last, listId, revision };
    return (tasks: readonly Task[]) =>
      rankTasks(tasks, lists, { ...ranking, justAdded: state.getState().justAdded });
  }, [lists, last, dates, dayStart, listId, revision, state]);
}

/** The ranked sections, or a search's results. */
export function useOffers(props: Props): Offers {
  const { tasks, query, slotIds, view } = props;
  const rank = useRanking(props);
  const [searched, setSearched] = useState(false);
  if (query && !searched) setSearched(true);
  const finished = useFinishedTasks(searched) ?? NONE;
  useEffect(() => {
    const timer = setTimeout(prepareSearch, 100, tasks ?? []);
    return () => clearTimeout(timer);
  }, [tasks]);

  const ranked = useMemo(
    () =>
      rank &&
      ((all: readonly Task[]) =>
        rank(slotIds.length > 0 ? all.filter(({ id }) => !slotIds.includes(id)) : all)),
    [rank, slotIds],
  );
  const results = useMemo(() => {
    const again = query ? searchTasks(finished, query) : NONE;
    return (all: readonly Task[]) => resultSections(searchTasks(all, query), again, slotIds);
  }, [query, finished, slotIds]);

  const list = useStillList(tasks, query ? results : ranked, view);
  const found = query && list ? (list.sections[0]?.tasks ?? NONE) : NONE;
  const leading = pickableResults(found, slotIds).flatMap((task) => {
    const now = list?.changes.get(task.id);
    return now === undefined ? task : pickableResults(now ? [now] : [], slotIds);
  });
  return { list, leading };
}
