import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { lightTap } from '@/device/haptics';
import { plannerDay } from '@/planner/day/day';
import { describeDeed } from '@/planner/tasks/deed';
import { formatDue } from '@/planner/text/format';
import type { Command } from '@/runtime/commands/command';
import { toastOnThisScreen } from '@/ui/Toast';

import { attempt } from './failure';
import { useRuntime } from './runtime';

export type { Command } from '@/runtime/commands/command';
export * as dayCommands from '@/runtime/commands/day';
export type { SlotOfDay } from '@/runtime/commands/day';
export * as taskCommands from '@/runtime/commands/tasks';

type Commands = {
  /** A failure becomes a toast with Retry. Resolves to whether it worked. */
  perform(command: Command, afterUndo?: () => void): Promise<boolean>;
  /** The same for a form, which shows its own failure: this one rejects. */
  submit(command: Command, afterUndo?: () => void): Promise<void>;
};

/** The one road for a change: it shows at once, goes back on failure, and offers its Undo. */
export function useCommands(): Commands {
  const { commands, locale, clock } = useRuntime();

  const submit: Commands['submit'] = async (command, afterUndo) => {
    if (command.tick) lightTap();
    const toast = toastOnThisScreen();
    const { deed, inverse } = await commands.run(command);
    if (!deed) return;
    const text = describeDeed(deed, (due) =>
      formatDue(locale.getState(), due, plannerDay(clock())),
    );
    const undo = (change: Command): Promise<boolean> =>
      attempt(() => commands.run(change).then(afterUndo));
    toast(text, inverse && { label: 'Undo', onPress: () => undo(inverse) });
  };

  return { submit, perform: (command, afterUndo) => attempt(() => submit(command, afterUndo)) };
}

/** Whether a task shows as done: a fresh tick, or else what is stored. */
export function useShownDone(id: string, stored: boolean): boolean {
  return useStore(useRuntime().commands.freshTicks, (ticks) => ticks.get(id)?.done ?? stored);
}

/** Calls back just before a ticked task leaves its list. */
export function useBeforeLeaving(id: string, onLeave: () => void): void {
  const { freshTicks } = useRuntime().commands;
  const leave = useEffectEvent(onLeave);
  useEffect(
    () => freshTicks.subscribe((now, before) => before.has(id) && !now.has(id) && leave()),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the rule predates useEffectEvent
    [freshTicks, id],
  );
}
