import { LINE_FIELDS } from '@/planner/check-in/check-in';
import type { PlannerDay } from '@/planner/day/day';
import type { HistoryEntry } from '@/planner/day/history';

import type { Reader } from './database';
import { COMPLETE } from './entries';

/** The newest `limit` entries up to today, and the date that they reach back to. */
export async function readHistory(
  reader: Reader,
  today: PlannerDay,
  limit: number,
): Promise<{ entries: HistoryEntry[]; oldest: PlannerDay; hasMore: boolean }> {
  const entries = await reader.items<HistoryEntry>(
    `SELECT json_object('date', date, ${COMPLETE}) AS item FROM day_entries
     WHERE date <= ? AND ${LINE_FIELDS.join(' || ')} <> '' ORDER BY date DESC LIMIT ?`,
    [today, limit],
  );
  const hasMore = entries.length === limit;
  const [oldest = today] = hasMore
    ? [entries.at(-1)?.date]
    : await reader.items<PlannerDay>(
        'SELECT json_quote(date) AS item FROM day_entries ORDER BY date LIMIT 1',
      );
  return { entries, oldest, hasMore };
}
