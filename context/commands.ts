import { useStore } from 'zustand';

import { lightTap } from '@/device/haptics';
import type { Command } from '@/runtime/commands/command';

import { attempt } from './failure';
import { oncePerRuntime, useRuntime } from './runtime';
import { undoOnThisScreen, type UndoStep } from './undo';

export { type Command, together, withoutUndo } from '@/runtime/commands/command';
export * as dayCommands from '@/runtime/commands/day';
export type { SlotOfDay } from '@/runtime/commands/day';
export * as listCommands from '@/runtime/commands/lists';
export * as lostTextCommands from '@/runtime/commands/lost-text';
export * as taskCommands from '@/runtime/commands/tasks';
export { tick } from '@/runtime/commands/tick';

type Commands = {
  /** A failure becomes a toast with Retry. Resolves to whether it worked. */
  perform(command: Command, afterUndo?: () => void): Promise<boolean>;
  /** The same for a form, which shows its own failure: this one rejects. */
  submit(command: Command): Promise<void>;
  /** For a change that stores nothing. */
  offerUndo(step: UndoStep): void;
};

/** The one road for a change: it shows at once, goes back on failure, and offers its Undo. */
export const useCommands = oncePerRuntime((runtime): Commands => {
  const { run } = runtime.commands;
  const submit = async (command: Command, afterUndo?: () => void): Promise<void> => {
    if (command.tick) lightTap();
    const offer = undoOnThisScreen(runtime);
    const { report, inverse } = await run(command);
    if (report)
      offer({
        report,
        quiet: command.quiet,
        undo: inverse && (() => run(inverse).then(afterUndo)),
      });
  };
  return {
    submit,
    perform: (command, afterUndo) => attempt(() => submit(command, afterUndo)),
    offerUndo: (step) => undoOnThisScreen(runtime)(step),
  };
});

/** Whether a task shows as done: a tick on its way to storage, or else what is stored. */
export function useShownDone(id: string, stored: boolean): boolean {
  return useStore(useRuntime().commands.pendingTicks, (ticks) => ticks.get(id)?.done ?? stored);
}
