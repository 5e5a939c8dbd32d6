import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DayMoment } from '@/planner/day/day';
import type { Database } from '@/storage/database';

import type { Command, Receipt } from './command';

/** A ticked row stays this long, so that its tick is seen before it leaves. */
const LINGER = 700;

/** By task id: ticks that are not stored yet, or that were made only a moment ago. */
export type FreshTicks = ReadonlyMap<string, { done: boolean }>;

export type CommandRunner = {
  freshTicks: StoreApi<FreshTicks>;
  /** One transaction. If it fails, its tick is taken back. */
  run(command: Command): Promise<Receipt>;
};

export function createCommandRunner(
  database: Database,
  clock: () => DayMoment,
  afterEdit: (deletion: boolean) => void,
): CommandRunner {
  const freshTicks = createStore<FreshTicks>(() => new Map());

  function show(tick: NonNullable<Command['tick']>): () => void {
    const shown = { done: tick.done };
    freshTicks.setState(new Map(freshTicks.getState()).set(tick.id, shown), true);
    return () => {
      const ticks = new Map(freshTicks.getState());
      if (ticks.get(tick.id) === shown && ticks.delete(tick.id)) freshTicks.setState(ticks, true);
    };
  }

  return {
    freshTicks,
    async run(command) {
      const release = command.tick && show(command.tick);
      try {
        const receipt = await database.write((writer) => command.run(writer, clock()));
        afterEdit(receipt.deed?.kind === 'deleted');
        if (release) setTimeout(release, LINGER);
        return receipt;
      } catch (error) {
        release?.();
        throw error;
      }
    },
  };
}
