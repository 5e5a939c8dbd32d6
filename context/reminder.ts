import { reminder } from '@/device/reminder';

import { type Services, useServices } from './services';
import { changeSettings } from './settings';

export const CAN_REMIND = reminder !== null;

/** Makes the system agree with the setting. Resolves to false if notifications are refused. */
export async function applyReminder(services: Services, ask: boolean): Promise<boolean> {
  const chosenTime = (): string | null => services.settings.getState().reminderTime;
  if (!reminder) return false;
  const allowed = chosenTime() === null || (await reminder.isAllowed(ask));
  if (!allowed) changeSettings(services, { reminderTime: null });
  // In the database's queue, so that nothing is scheduled behind a wipe or a later choice.
  await services.database.read(async () => {
    const time = chosenTime();
    await (time === null ? reminder?.cancel() : reminder?.schedule(time));
  });
  return allowed;
}

export function useSetReminder(): (time: string | null) => Promise<boolean> {
  const services = useServices();
  return (reminderTime) => {
    changeSettings(services, { reminderTime });
    return applyReminder(services, true);
  };
}
