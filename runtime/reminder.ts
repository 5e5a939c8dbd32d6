import { createStore, type StoreApi } from 'zustand/vanilla';

import { onForeground } from '@/device/foreground';
import { reminder } from '@/device/reminder';
import { causeOf } from '@/planner/cause';
import { silentWeekday } from '@/planner/day/reminder-day';

import type { Runtime } from './runtime-type';

/** Why the chosen reminder is not set. The time is kept, and is tried again at each return. */
export type ReminderProblem = { kind: 'refused' } | { kind: 'failed'; cause: string } | null;

const problems = new WeakMap<Runtime, StoreApi<ReminderProblem>>();

export function reminderProblemOf(runtime: Runtime): StoreApi<ReminderProblem> {
  const store = problems.get(runtime) ?? createStore<ReminderProblem>(() => null);
  problems.set(runtime, store);
  return store;
}

function wanted({ settings, session }: Runtime): { time: string; except: number | null } | null {
  const time = settings.getState().reminderTime;
  const { gate, moment } = session.state.getState();
  return time === null
    ? null
    : { time, except: gate === 'open' ? silentWeekday(time, moment) : null };
}

async function schedule(runtime: Runtime): Promise<ReminderProblem> {
  const plan = wanted(runtime);
  if (plan && (await reminder?.isAllowed(false))) await reminder?.schedule(plan.time, plan.except);
  else {
    await reminder?.cancel();
    if (plan) return { kind: 'refused' };
  }
  return null;
}

/** Makes the system agree with the setting, in the database's queue so that none follows a wipe. */
async function applyReminder(runtime: Runtime, ask: boolean): Promise<void> {
  if (ask && wanted(runtime)) await reminder?.isAllowed(true);
  const problem = await runtime.database
    .exclusively(() =>
      schedule(runtime).catch(async (error: unknown) => {
        // What shows as off must not ring on the days that were set before the failure.
        await reminder?.cancel();
        throw error;
      }),
    )
    .catch((error: unknown): ReminderProblem => ({ kind: 'failed', cause: causeOf(error) }));
  reminderProblemOf(runtime).setState(problem, true);
}

export async function setReminder(runtime: Runtime, reminderTime: string | null): Promise<void> {
  if (reminderTime !== null) await reminder?.isAllowed(true);
  await runtime.settings.change({ reminderTime });
  await applyReminder(runtime, false);
}

export function watchReminder(runtime: Runtime): () => void {
  if (!reminder) return () => {};
  let applied: string | undefined;
  const follow = (): void => {
    const plan = JSON.stringify(wanted(runtime));
    if (plan !== applied) void applyReminder(runtime, false);
    applied = plan;
  };
  follow();
  const stops = [
    runtime.session.state.subscribe(follow),
    runtime.settings.subscribe(follow),
    // Android fixes the next alarm as an instant, which a change of zone leaves wrong. It is also
    // exact only if that was allowed when it was set.
    onForeground(() => wanted(runtime) && void applyReminder(runtime, false)),
  ];
  return () => stops.forEach((stop) => stop());
}
