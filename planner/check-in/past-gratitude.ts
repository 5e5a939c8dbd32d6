import dayjs from 'dayjs';

import { GRATEFUL_FIELDS, type Lines } from './check-in';
import { daysBetween, type PlannerDay, utcDate } from '../day/day';

const SPANS = ['year', 'month', 'week'] as const;

/** `ago` is set when the day lies exactly that far back. */
export type PastDay = { date: PlannerDay; ago: (typeof SPANS)[number] | null };
export type PastGratitude = PastDay & { text: string };

/** Goes by the date alone, so that it is the same all day and after a restart. */
function inTurn<Item>(items: readonly Item[], today: PlannerDay): Item | undefined {
  return items[Math.abs(daysBetween('2000-01-01', today)) % items.length];
}

/** Which of the `earlier` check-ins comes back today. */
export function dayToRecall(earlier: readonly PlannerDay[], today: PlannerDay): PastDay | null {
  for (const ago of SPANS) {
    const date = utcDate(dayjs.utc(today).subtract(1, ago).toDate());
    if (earlier.includes(date)) return { date, ago };
  }
  const date = inTurn(earlier, today);
  return date ? { date, ago: null } : null;
}

export function lineToRecall(lines: Lines, today: PlannerDay): string {
  return lines[inTurn(GRATEFUL_FIELDS, today) ?? 'grateful1'];
}
