import { useCheckIn } from '@/context/check-in';
import { taskCommands, useCommands } from '@/context/commands';
import { useRuntime } from '@/context/runtime';
import { useSession } from '@/context/session';
import { useTasks, useTasksNow } from '@/context/tasks';
import { tasksOf } from '@/planner/check-in/additions';
import { pickedIds, type PickedTask } from '@/planner/check-in/check-in';
import { SLOTS } from '@/planner/check-in/focus';
import { inTypedOrder, stillOffered } from '@/planner/check-in/offers';
import { isPutOff } from '@/planner/tasks/putting-off';
import { displayTitle, type Task } from '@/planner/tasks/task';
import type { Section } from '@/planner/tasks/task-rows';

/** The draft's picks, under the titles that their tasks have now. */
export function usePicks(): (PickedTask | null)[] {
  const picks = useSession((state) => state.draft.picks);
  const tasks = useTasks();
  return picks.map(
    (pick) =>
      pick && { id: pick.id, title: displayTitle(tasks?.find(({ id }) => id === pick.id) ?? pick) },
  );
}

type Picking = {
  /** Returns whether the task is now among the picks. */
  pick(task: Task, fromSearch?: boolean): boolean;
  unpick(task: Task): void;
  /** The top rows of a section, as many as there are free slots. */
  pickTop(section: Section): void;
};

export function usePicking(): Picking {
  const { act } = useCheckIn();
  const { perform } = useCommands();
  const { state } = useRuntime().session;
  const tasksNow = useTasksNow();
  return {
    pick(task, fromSearch) {
      act({ kind: 'pick', task });
      const { draft, date } = state.getState();
      const picked = pickedIds(draft).includes(task.id);
      // One that is picked under Later stays there, under the finger.
      if (picked && isPutOff(task, date))
        void perform({ ...taskCommands.bringBack(task.id), rearranges: fromSearch });
      return picked;
    },
    unpick: ({ id }) => act({ kind: 'unpick', id }),
    pickTop({ kind, tasks: rows }) {
      const { draft, date, justAdded } = state.getState();
      const picked = pickedIds(draft);
      const unpicked = rows.filter(({ id }) => !picked.includes(id));
      const tasks = draft.adding.flatMap(tasksOf).concat(tasksNow());
      // With no free slot, one is still tried, so that the refusal shows.
      const top = stillOffered(unpicked, tasks, date, SLOTS.length - picked.length || 1);
      act({ kind: 'pickAll', tasks: kind === 'added' ? inTypedOrder(top, justAdded) : top });
    },
  };
}
