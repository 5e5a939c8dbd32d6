import { reminder } from '@/device/reminder';
import { type Runtime } from '@/runtime/runtime';

import { useRuntime } from './runtime';
import { changeSettings } from './settings';

export const CAN_REMIND = reminder !== null;

/** Makes the system agree with the setting. Resolves to false if notifications are refused. */
export async function applyReminder(runtime: Runtime, ask: boolean): Promise<boolean> {
  const chosenTime = (): string | null => runtime.settings.getState().reminderTime;
  if (!reminder) return false;
  const allowed = chosenTime() === null || (await reminder.isAllowed(ask));
  if (!allowed) changeSettings(runtime, { reminderTime: null });
  // In the database's queue, so that nothing is scheduled behind a wipe or a later choice.
  await runtime.database.read(async () => {
    const time = chosenTime();
    await (time === null ? reminder?.cancel() : reminder?.schedule(time));
  });
  return allowed;
}

export function useSetReminder(): (time: string | null) => Promise<boolean> {
  const runtime = useRuntime();
  return (reminderTime) => {
    changeSettings(runtime, { reminderTime });
    return applyReminder(runtime, true);
  };
}
