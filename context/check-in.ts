import { useEffect } from 'react';

import { readInstant } from '@/device/clock';
import { lightTap } from '@/device/haptics';
import { keepStorage } from '@/device/storage-access';
import { type CheckInAction, type PickedTask, pickedIds } from '@/planner/check-in/check-in';
import { displayTitle, type Task } from '@/planner/tasks/task';
import { deleteTask } from '@/planner/tasks/task-edits';
import { counted } from '@/planner/text/format';
import { readStoredTasks, saveTasks } from '@/storage/tasks';
import { announce } from '@/ui/announce';
import { showToast } from '@/ui/Toast';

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
  const { session, database } = useRuntime();

  async function undoAdding(tasks: readonly Task[]): Promise<void> {
    const ids = tasks.map(({ id }) => id);
    await database.write(async (writer) => {
      const stored = await readStoredTasks(writer, ids);
      await saveTasks(
        writer,
        stored.map((task) => deleteTask(task, readInstant())),
      );
    });
    session.forgetAdded(ids);
  }

  function act(action: CheckInAction): void {
    const before = session.state.getState().message;
    const { news, refusal } = session.dispatch(action);
    if (news && action.kind === 'pick') lightTap();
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
      const added = await session.addTasks(text);
      if (added.length > 1) {
        const undo = { label: 'Undo', onClick: () => void attempt(() => undoAdding(added)) };
        showToast(`Added ${counted(added.length, 'task')}.`, undo);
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
      pick !== null && !openTasks.some(({ id }) => id === pick.id);
    session.dropPicks(session.state.getState().draft.picks.filter(isGone));
  }, [session, openTasks, date]);
}
