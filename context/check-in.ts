import { useEffect, useMemo } from 'react';

import { lightTap } from '@/device/haptics';
import { keepStorage } from '@/device/storage-access';
import { type Addition, batchOf, idsOf, tasksOf } from '@/planner/check-in/additions';
import { type CheckInAction, type PickedTask, pickedIds } from '@/planner/check-in/check-in';
import { describePaste, type PastedList } from '@/planner/tasks/pasted-list';
import { displayTitle, type Task } from '@/planner/tasks/task';
import { remove } from '@/runtime/commands/tasks';
import type { Runtime } from '@/runtime/runtime';
import { announce } from '@/ui/announce';
import { afterFrame } from '@/ui/timing/after-frame';
import { toastOnThisScreen } from '@/ui/Toast';

import { attempt } from './failure';
import { useRuntime } from './runtime';
import { useSession } from './session';

type CheckIn = {
  act(action: CheckInAction): void;
  /** Returns whether the task is now among the picks. */
  pick(task: Task): boolean;
  addAndPick(title: string): Promise<void>;
  /** Adds what stands in "Add task", as the list parser read it. */
  addList(list: PastedList): Promise<void>;
  finish(): Promise<void>;
};

/** A live region's change costs a layout, which the tap's own frame should not wait for. */
function announceAfterFrame(text: string): void {
  afterFrame(() => announce(text));
}

function createCheckIn({ session, commands }: Runtime): CheckIn {
  function act(action: CheckInAction): void {
    const before = session.state.getState().message;
    const { news, refusal } = session.dispatch(action);
    if (news && (action.kind === 'pick' || action.kind === 'pickAll')) lightTap();
    // A new refusal is read out as it appears, but the same one again changes nothing on screen.
    const spoken = news ?? (refusal === before ? refusal : null);
    if (spoken) announceAfterFrame(spoken);
  }

  async function tell(adding: Promise<Addition | null>, headings = 0): Promise<void> {
    const toast = toastOnThisScreen();
    const addition = await adding;
    if (!addition) return;
    const { id, tasks } = addition;
    const [only] = tasks.length + headings === 1 ? tasks : [];
    if (only && !only.done) return announce(`Added ${displayTitle(only)}`);
    const undo = (): Promise<void> =>
      commands.run(remove(idsOf(batchOf(addition)))).then(() => session.forgetAdded(id));
    toast(describePaste({ tasks, headings }), { label: 'Undo', onPress: () => attempt(undo) });
  }

  return {
    act,
    pick(task) {
      act({ kind: 'pick', task });
      return pickedIds(session.state.getState().draft).includes(task.id);
    },
    addAndPick: (title) => tell(session.addAndPick(title)),
    addList: ({ tasks, headings }) => tell(session.addTyped(tasks), headings),
    async finish() {
      await session.finish();
      if (session.state.getState().gate !== 'open') return;
      announceAfterFrame('Your Power List is done.');
      // Some browsers ask the user, so this waits until there is something to keep.
      keepStorage();
    },
  };
}

const checkIns = new WeakMap<Runtime, CheckIn>();

/** The same functions for every caller and every render. */
export function useCheckIn(): CheckIn {
  const runtime = useRuntime();
  const checkIn = checkIns.get(runtime) ?? createCheckIn(runtime);
  checkIns.set(runtime, checkIn);
  return checkIn;
}

/** The open tasks, under those that were added a moment ago and are still being stored. */
export function useWithArriving(openTasks: Task[] | undefined): Task[] | undefined {
  const adding = useSession((state) => state.draft.adding);
  return useMemo(() => {
    if (!openTasks || adding.length === 0) return openTasks;
    const listed = new Set(openTasks.map(({ id }) => id));
    const arriving = [...adding]
      .reverse()
      .flatMap(tasksOf)
      .filter(({ id, done }) => !done && !listed.has(id));
    return arriving.length > 0 ? [...arriving, ...openTasks] : openTasks;
  }, [openTasks, adding]);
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
