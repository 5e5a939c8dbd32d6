import { useState } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import {
  type Arrange,
  holdStill,
  layOut,
  layOutAgain,
  type StillList,
} from '@/planner/tasks/still-list';
import type { Task } from '@/planner/tasks/task';

import { useQueryCache } from './query';

type Inputs = {
  tasks: readonly Task[];
  arrange: Arrange;
  view: string | null;
  rearrangements: number;
};

function follow(list: StillList, before: Inputs, now: Inputs): StillList {
  const { tasks, arrange } = now;
  const untouched = tasks === list.laidOut && arrange === before.arrange && list.changes.size === 0;
  if (untouched || now.view === null) return list;
  if (now.view !== before.view) return layOut(tasks, arrange);
  const asked = arrange !== before.arrange || now.rearrangements !== before.rearrangements;
  return (asked ? layOutAgain : holdStill)(list, tasks, arrange);
}

/**
 * Lays tasks out so that nothing moves under the finger. Rows move only with a new `arrange` or a
 * command that rearranges. Ticked ones stay even then, until `view` changes: the search, the
 * filter, or the visit to the screen. It is null under another screen, where nothing is followed.
 */
export function useStillList(
  tasks: readonly Task[] | undefined,
  arrange: Arrange | undefined,
  view: string | null,
): StillList | undefined {
  const rearrangements = useStore(useQueryCache().rearrangements);
  const inputs = tasks && arrange && { tasks, arrange, view, rearrangements };
  const [last, setLast] = useState(
    () => inputs && { inputs, list: layOut(inputs.tasks, inputs.arrange) },
  );
  if (!inputs) return undefined;
  const covered = view === null && last?.inputs.view === null;
  if (last && (covered || shallow(last.inputs, inputs))) return last.list;
  const list = last ? follow(last.list, last.inputs, inputs) : layOut(inputs.tasks, inputs.arrange);
  setLast({ inputs, list });
  return list;
}
