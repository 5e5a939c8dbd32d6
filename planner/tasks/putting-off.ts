import type { PlannerDay } from '../day/day';
import { type PutOff, SOMEDAY, type TaskValues } from './fields';

/** A day, or `SOMEDAY`. */
export type Until = PutOff['until'];

type Dated = Pick<TaskValues, 'due' | 'putOff'>;

/** The day on which a task that was put off comes back. A deadline set since then comes first. */
export function returnDay({ due, putOff }: Dated): Until | null {
  if (!putOff) return null;
  return due !== null && due !== putOff.despiteDue && due < putOff.until ? due : putOff.until;
}

export function isPutOff(task: Dated, today: PlannerDay): boolean {
  return (returnDay(task) ?? today) > today;
}

/** Only a due date that has come is moved. One that is still ahead limits the wait. */
export function puttingOff({ due }: Dated, until: Until, today: PlannerDay): Dated {
  if (due !== null && due <= today) {
    return until === SOMEDAY
      ? { due, putOff: { until, despiteDue: due } }
      : { due: until, putOff: waitingUntil(until) };
  }
  return { due, putOff: waitingUntil(due !== null && due < until ? due : until) };
}

export function waitingUntil(until: Until): PutOff {
  return { until, despiteDue: null };
}

export function untilProblem(until: Until, today: PlannerDay): string | null {
  return until > today ? null : 'Choose a day after today.';
}

/** Due today, or back since the day `after`. A repeat that was missed is for today, and never overdue. */
export function isForToday(task: TaskValues, today: PlannerDay, after: PlannerDay): boolean {
  if (task.due === today || (task.repeat && task.due !== null && task.due < today)) return true;
  const back = returnDay(task);
  return back !== null && back > after && back <= today;
}
