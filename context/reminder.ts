import { reminder } from '@/device/reminder';
import { applyReminder } from '@/runtime/reminder';

import { useRuntime } from './runtime';

export const CAN_REMIND = reminder !== null;

export function useSetReminder(): (time: string | null) => Promise<boolean> {
  const runtime = useRuntime();
  return async (reminderTime) => {
    await runtime.settings.change({ reminderTime });
    return applyReminder(runtime, true);
  };
}
