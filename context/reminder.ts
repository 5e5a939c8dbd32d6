import { useStore } from 'zustand';

import { reminder } from '@/device/reminder';
import { type ReminderProblem, reminderProblemOf, setReminder } from '@/runtime/reminder';

import { useRuntime } from './runtime';

export const CAN_REMIND = reminder !== null;

export function useSetReminder(): (time: string | null) => Promise<void> {
  const runtime = useRuntime();
  return (time) => setReminder(runtime, time);
}

export function useReminderProblem(): ReminderProblem {
  return useStore(reminderProblemOf(useRuntime()));
}
