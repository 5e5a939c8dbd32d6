import { onForeground } from '@/device/foreground';
import { reminder } from '@/device/reminder';

import type { Runtime } from './runtime';

/** Makes the system agree with the setting. Resolves to false if notifications are refused. */
export async function applyReminder(
  { settings, database }: Runtime,
  ask: boolean,
): Promise<boolean> {
  const chosenTime = (): string | null => settings.getState().reminderTime;
  if (!reminder) return false;
  const allowed = chosenTime() === null || (await reminder.isAllowed(ask));
  if (!allowed) await settings.change({ reminderTime: null });
  await database.exclusively(async () => {
    const time = chosenTime();
    await (time === null ? reminder?.cancel() : reminder?.schedule(time));
  });
  return allowed;
}

/** Android fixes the next alarm as an instant, which a change of zone leaves wrong. */
export function watchReminder(runtime: Runtime): () => void {
  const renew = (): void => {
    if (runtime.settings.getState().reminderTime) applyReminder(runtime, false).catch(() => {});
  };
  renew();
  return onForeground(renew);
}
