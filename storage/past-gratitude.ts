import { dayToRecall, lineToRecall, type PastGratitude } from '@/planner/check-in/past-gratitude';
import type { PlannerDay } from '@/planner/day/day';

import type { Reader } from './database';
import { readEntries } from './entries';

/** One line from a finished check-in before today, if there is any. */
export async function readPastGratitude(
  reader: Reader,
  today: PlannerDay,
): Promise<PastGratitude | null> {
  const earlier = await reader.items<PlannerDay>(
    `SELECT json_quote(date) AS item FROM day_entries
     WHERE status = 'complete' AND date < ? ORDER BY date`,
    [today],
  );
  const day = dayToRecall(earlier, today);
  if (!day) return null;
  const [entry] = await readEntries(reader, [day.date]);
  return entry ? { ...day, text: lineToRecall(entry.draft, today) } : null;
}
