import type { StoreApi } from 'zustand/vanilla';

import { causeOf } from '@/planner/cause';

import type { SessionState } from './state';

// Retry takes them in this order, and the screen names the last that failed.
const JOBS = {
  draft: 'Your words are still here, but could not be saved',
  add: 'The task could not be added',
  finish: 'The check-in could not be saved',
  open: 'Today could not be opened',
};

type Job = keyof typeof JOBS;

/** Each job's failure shows until that job has worked, and one Retry tries them all. */
export type Failures = {
  guard(job: Job, retry: () => Promise<unknown>, work: () => Promise<unknown>): Promise<void>;
  report(job: Job, retry: () => Promise<unknown>, error: unknown): void;
  clear(...jobs: Job[]): void;
};

export function createFailures(state: StoreApi<SessionState>): Failures {
  const failed = new Map<string, { text: string; retry(): Promise<unknown> }>();
  const inOrder = () => Object.keys(JOBS).flatMap((job) => failed.get(job) ?? []);
  const retryAll = (): Promise<unknown> => Promise.all(inOrder().map(({ retry }) => retry()));

  function show(): void {
    const text = inOrder().at(-1)?.text;
    if (text === state.getState().failure?.text) return;
    state.setState({ failure: text ? { text, retry: retryAll } : null });
  }

  const failures: Failures = {
    async guard(job, retry, work) {
      try {
        await work();
        failures.clear(job);
      } catch (error) {
        failures.report(job, retry, error);
      }
    },
    report(job, retry, error) {
      failed.set(job, { text: `${JOBS[job]} (${causeOf(error)}).`, retry });
      show();
    },
    clear(...jobs) {
      jobs.forEach((job) => failed.delete(job));
      show();
    },
  };
  return failures;
}
