import { useEffect } from 'react';

import { lightTap } from '@/device/haptics';
import { keepStorage } from '@/device/storage-access';
import { type CheckInAction, type PickedTask, pickedIds } from '@/planner/check-in/check-in';
import { displayTitle, type Task } from '@/planner/tasks/task';
import { counted } from '@/planner/text/format';
import { remove } from '@/runtime/commands/tasks';
import { announce } from '@/ui/announce';
import { toastOnThisScreen } from '@/ui/Toast';

import { attempt } from './failure';
import { useRuntime } from './runtime';
import { useSession } from './session';

type CheckIn = {
  act(action: CheckInAction): void;
  /** Returns whether the task is now among the picks. */
  pick(task: Task): boolean;
  /** Adds what stands in "Add task", or else `text`, which is also picked. */
  addTasks(text?: string): Promise<void>;
  finish(): Promise<void>;
};

export function useCheckIn(): CheckIn {
  const { session, commands } = useRuntime();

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

    pick(task) {
      act({ kind: 'pick', task });
      return pickedIds(session.state.getState().draft).includes(task.id);
    },

    async addTasks(text) {
      const toast = toastOnThisScreen();
      const added = await session.addTasks(text);
      if (added.length > 1) {
        const ids = added.map(({ id }) => id);
        const undo = (): Promise<void> =>
          commands.run(remove(ids)).then(() => session.forgetAdded(ids));
        toast(`Added ${counted(added.length, 'task')}.`, {
          label: 'Undo',
          onPress: () => attempt(undo),
        });
      } else if (added[0]) {
        announce(`Added ${displayTitle(added[0])}`);
      }
    },

    async finish() {
      await session.finish();
      if (session.state.getState().gate !== 'open') return;
      announce('Your Power List is done.');
      // Some browsers ask the user, so this waits until there is something to keep.
      keepStorage();
    },
  };
}

/** Frees the slot of a pick that was deleted, completed or hidden with its list. */
export function useOpenPicksOnly(openTasks: readonly Task[] | undefined): void {
  const { session } = useRuntime();
  const date = useSession((state) => state.date);
  useEffect(() => {
    if (!openTasks) return;
    const isGone = (pick: PickedTask | null): pick is PickedTask =>
      pick !== null && !openTasks.some(({ id, done }) => id === pick.id && !done);
    session.dropPicks(session.state.getState().draft.picks.filter(isGone));
  }, [session, openTasks, date]);
}
