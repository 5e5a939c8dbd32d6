import { MINUTE } from '@/planner/day/day';
import type { IntegrationKind } from '@/planner/sources/integration';
import { isPassing, type Problem } from '@/planner/sources/problem';

const FIRST_WAIT = MINUTE / 2;
const LONGEST_WAIT = 30 * MINUTE;

export type Retries = {
  /** Sets the next try if one of these problems may pass, and otherwise starts afresh. */
  after(kind: IntegrationKind, problems: readonly Problem[]): void;
  cancel(kind?: IntegrationKind): void;
};

/** Each wait is twice the one before. */
export function createRetries(retry: (kind: IntegrationKind) => void): Retries {
  const waiting = new Map<
    IntegrationKind,
    { wait: number; timer: ReturnType<typeof setTimeout> }
  >();

  function cancel(only?: IntegrationKind): void {
    for (const kind of only ? [only] : [...waiting.keys()]) {
      clearTimeout(waiting.get(kind)?.timer);
      waiting.delete(kind);
    }
  }

  return {
    cancel,
    after(kind, problems) {
      const last = waiting.get(kind);
      cancel(kind);
      if (!problems.some(isPassing)) return;
      const wait = last ? Math.min(2 * last.wait, LONGEST_WAIT) : FIRST_WAIT;
      waiting.set(kind, { wait, timer: setTimeout(() => retry(kind), wait) });
    },
  };
}
