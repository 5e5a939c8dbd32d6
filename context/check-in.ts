import { useEffect, useMemo } from 'react';

import { lightTap } from '@/device/haptics';
import { keepStorage } from '@/device/storage-access';
import type { NamedList } from '@/planner/check-in/addition-types';
import { taskIdOf, tasksOf } from '@/planner/check-in/additions';
import type { CheckInAction, PickedTask } from '@/planner/check-in/check-in';
import type { Task } from '@/planner/tasks/task';
import { announce } from '@/ui/announce';

import { oncePerRuntime, useRuntime } from './runtime';
import { useSession } from './session';

type CheckIn = {
  act(action: CheckInAction): void;
  finish(list?: NamedList): Promise<void>;
};

export const useCheckIn = oncePerRuntime(({ session }): CheckIn => {
  function act(action: CheckInAction): void {
    const before = session.state.getState().message;
    const { news, refusal } = session.dispatch(action);
    if (news && (action.kind === 'pick' || action.kind === 'pickAll')) lightTap();
    // A new refusal is read out as it appears, but the same one again changes nothing on screen.
    const spoken = news ?? (refusal === before ? refusal : null);
    if (spoken) announce(spoken);
  }

  return {
    act,
    async finish(list) {
      await session.finish(list);
      if (session.state.getState().gate !== 'open') return;
      announce('Your Power List is done.');
      // Some browsers ask the user, so this waits until there is something to keep.
      keepStorage();
    },
  };
});

/** The tasks, under those that were added a moment ago and are still being stored. */
export function useWithArriving(tasks: Task[] | undefined): Task[] | undefined {
  const adding = useSession((state) => state.draft.adding);
  return useMemo(() => {
    if (!tasks || adding.length === 0) return tasks;
    // An addition is stored whole, so its first task tells whether it has arrived.
    const arriving = adding
      .filter((addition) => {
        const first = taskIdOf(addition.id, 0);
        return !tasks.some(({ id }) => id === first);
      })
      .reverse()
      .flatMap(tasksOf)
      .filter(({ done }) => !done);
    return arriving.length > 0 ? [...arriving, ...tasks] : tasks;
  }, [tasks, adding]);
}

/** Frees the slot of a pick that was deleted, completed or hidden with its list. */
export function useOpenPicksOnly(tasks: readonly Task[] | undefined): void {
  const { session } = useRuntime();
  const date = useSession((state) => state.date);
  useEffect(() => {
    if (!tasks) return;
    const isGone = (pick: PickedTask | null): pick is PickedTask =>
      pick !== null && !tasks.some(({ id, done }) => id === pick.id && !done);
    session.dropPicks(session.state.getState().draft.picks.filter(isGone));
  }, [session, tasks, date]);
}
