import dayjs from 'dayjs';

import { daysBetween, type PlannerDay, utcDate } from '../day/day';
import { GRATEFUL_FIELDS, type Lines } from './check-in';

/** How far back successive mornings look. Null is any day at all. */
const SPANS = ['week', null, null, 'year', null, 'month', null, null] as const;

/** Its multiples spread evenly between 0 and 1, and each lands far from the one before. */
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

/** `ago` is set when the day lies exactly that far back. */
export type PastDay = { date: PlannerDay; ago: (typeof SPANS)[number] };
export type PastGratitude = PastDay & { text: string };

/** Goes by the date alone, so that it is the same all day and after a restart. */
function turnOf(today: PlannerDay): number {
  return Math.abs(daysBetween('2000-01-01', today));
}

function inTurn<Item>(items: readonly Item[], today: PlannerDay): Item | undefined {
  return items[turnOf(today) % items.length];
}

/** Which of the `earlier` check-ins comes back today. */
export function dayToRecall(earlier: readonly PlannerDay[], today: PlannerDay): PastDay | null {
  const ago = inTurn(SPANS, today);
  if (ago) {
    const date = utcDate(dayjs.utc(today).subtract(1, ago).toDate());
    if (earlier.includes(date)) return { date, ago };
  }
  const date = earlier[Math.floor(((turnOf(today) * GOLDEN_RATIO) % 1) * earlier.length)];
  return date ? { date, ago: null } : null;
}

export function lineToRecall(lines: Lines, today: PlannerDay): string {
  return lines[inTurn(GRATEFUL_FIELDS, today) ?? 'grateful1'];
}
