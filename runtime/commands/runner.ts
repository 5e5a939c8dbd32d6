import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PickedTask } from '@/planner/check-in/check-in';
import { slotRefusal } from '@/planner/check-in/focus';
import { type DayMoment, plannerDay, type PlannerDay } from '@/planner/day/day';
import { isPutOff } from '@/planner/tasks/putting-off';
import type { Task } from '@/planner/tasks/task';
import type { Database } from '@/storage/database';
import { requireLive } from '@/storage/entries';
import { readTasks } from '@/storage/tasks';

import type { CheckInSession } from '../check-in/session';
import type { Command, Receipt } from './command';

/** By task id: the ticks that are not stored yet. */
export type PendingTicks = ReadonlyMap<string, { done: boolean }>;

export type CommandRunner = {
  pendingTicks: StoreApi<PendingTicks>;
  /** One transaction. If it fails, its tick is taken back. Its inverse works until the day ends. */
  run(command: Command): Promise<Receipt>;
};

/** An Undo that came after its day had ended would leave that day's record at odds with the task. */
export function onlyOn(date: PlannerDay, command: Command): Command {
  return {
    ...command,
    async run(writer, moment) {
      requireLive(date, moment);
      return command.run(writer, moment);
    },
  };
}

export function createCommandRunner(
  database: Database,
  session: CheckInSession,
  clock: () => DayMoment,
  afterEdit: (deletion: boolean) => void,
): CommandRunner {
  const pendingTicks = createStore<PendingTicks>(() => new Map());

  function show(tick: NonNullable<Command['tick']>): () => void {
    const shown = { done: tick.done };
    pendingTicks.setState(new Map(pendingTicks.getState()).set(tick.id, shown), true);
    return () => {
      const ticks = new Map(pendingTicks.getState());
      if (ticks.get(tick.id) === shown && ticks.delete(tick.id)) pendingTicks.setState(ticks, true);
    };
  }

  /** Frees the slots of picks that can no longer be picked or are put off, and returns those tasks' ids. */
  function freeSlots(
    picks: readonly PickedTask[],
    tasks: readonly Task[],
    today: PlannerDay,
  ): string[] {
    const having = (test: (task: Task) => unknown): PickedTask[] =>
      picks.filter(({ id }) => tasks.some((task) => task.id === id && test(task)));
    const closed = having((task) => slotRefusal(task, []));
    const waiting = having((task) => isPutOff(task, today));
    for (const { id } of waiting) session.dispatch({ kind: 'unpick', id });
    session.dropPicks(closed);
    return [...closed, ...waiting].map(({ id }) => id);
  }

  async function run(command: Command): Promise<Receipt> {
    const { rearranges, picksAgain = [] } = command;
    const slots = session.state.getState().draft.picks;
    const picks = slots.filter((pick) => pick !== null);
    const watched = [...picks, ...picksAgain].map(({ id }) => id);
    const { report, inverse, today, tasks } = await database.write(
      async (writer) => {
        const moment = clock();
        const receipt = await command.run(writer, moment);
        return {
          ...receipt,
          today: plannerDay(moment),
          tasks: watched.length > 0 ? await readTasks(writer, watched) : [],
        };
      },
      { rearranges },
    );
    afterEdit(report?.kind === 'deleted');

    const freed = freeSlots(picks, tasks, today).map((id) => ({
      id,
      slot: slots.findIndex((pick) => pick?.id === id) + 1,
    }));
    for (const { id, slot } of picksAgain) {
      const task = tasks.find((each) => each.id === id);
      if (task) session.dispatch({ kind: 'pick', task, slot });
    }
    return {
      report,
      inverse: inverse && onlyOn(today, { ...inverse, rearranges, picksAgain: freed }),
    };
  }

  return {
    pendingTicks,
    run: (command) => {
      const release = command.tick && show(command.tick);
      return run(command).finally(release);
    },
  };
}
