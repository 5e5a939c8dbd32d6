import { useMemo, useState } from 'react';

import { type FocusCard, focusIdsOf } from '@/planner/check-in/focus';
import type { PlannerDay } from '@/planner/day/day';
import type { Task } from '@/planner/tasks/task';

import { useTasks, useFocus } from './queries';

/** Each `fresh` list as `carry` makes it from the last one. An equal list keeps its identity. */
function useCarried<Item>(
  fresh: Item[] | undefined,
  carry: (item: Item, before: readonly Item[]) => Item = (item) => item,
): Item[] | undefined {
  const [last, setLast] = useState({ fresh, shown: fresh });
  if (fresh === last.fresh) return last.shown;
  const before = last.shown;
  const next = before ? fresh?.map((item) => carry(item, before)) : fresh;
  const same = next?.length === before?.length && next?.every((item, at) => item === before?.[at]);
  const shown = same ? before : next;
  setLast({ fresh, shown });
  return shown;
}

/** The Focus 4. A card that a write left alone keeps its identity, and is not drawn again. */
export function useFocusCards(date: PlannerDay): FocusCard[] | undefined {
  return useCarried(useFocus(date), (card, before) => {
    const old = before[card.slot - 1];
    return old && JSON.stringify(old) === JSON.stringify(card) ? old : card;
  });
}

/** The open tasks that are not in the day's Focus 4. */
export function useMasterTasks(date: PlannerDay): Task[] | undefined {
  const tasks = useTasks();
  const cards = useFocus(date);
  const others = useMemo(() => {
    const focusIds = cards && focusIdsOf(cards);
    return focusIds && tasks?.filter(({ id }) => !focusIds.includes(id));
  }, [tasks, cards]);
  return useCarried(others);
}

/** The open or the done tasks. One that was just reopened keeps its time, and so its place. */
export function useListedTasks(done: boolean): Task[] | undefined {
  return useCarried(useTasks(done), (task, before) =>
    done && !task.done
      ? { ...task, doneAt: before.find(({ id }) => id === task.id)?.doneAt ?? null }
      : task,
  );
}
