import { GRATEFUL_FIELDS, LINE_FIELDS, type Lines } from '@/planner/check-in/check-in';
import type { FocusCard } from '@/planner/check-in/focus';
import type { PlannerDay } from '@/planner/day/day';
import type { HistoryEntry } from '@/planner/day/history';

import type { Reader } from './database';
import { COMPLETE, readEntries } from './entries';
import { readFocus, readSwappedOut } from './focus';
import { flag } from './sql';

const HAS_WORDS = `${LINE_FIELDS.join(' || ')} <> ''`;

const FIRST_GRATITUDE = `coalesce(${GRATEFUL_FIELDS.map((field) => `nullif(${field}, '')`).join()}, '')`;

const SLOT_RECORDS = `SELECT json_group_array(
    json_object(${flag('doneAtEndOfDay', 'doneAtEndOfDay')}, ${flag('removed', 'removed')}))
  FROM (SELECT * FROM focus_snapshots WHERE date = e.date ORDER BY slot)`;

/** The newest `limit` entries up to today, and the date that they reach back to. */
export async function readHistory(
  reader: Reader,
  today: PlannerDay,
  limit: number,
): Promise<{ entries: HistoryEntry[]; oldest: PlannerDay; hasMore: boolean }> {
  const entries = await reader.items<HistoryEntry>(
    `SELECT json_object('date', date, ${COMPLETE}, 'gratitude', ${FIRST_GRATITUDE},
       'slots', json((${SLOT_RECORDS}))) AS item
     FROM day_entries e WHERE date <= ? AND ${HAS_WORDS} ORDER BY date DESC LIMIT ?`,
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

/** The nearest days on either side that have something to read. */
type Neighbours = { previous: PlannerDay | null; next: PlannerDay | null };

export type PastDay = Neighbours & {
  date: PlannerDay;
  lines: Lines;
  cards: FocusCard[];
  swappedOut: string[];
};

export async function readPastDay(
  reader: Reader,
  date: PlannerDay,
  today: PlannerDay,
): Promise<PastDay | null> {
  const nearest = (range: string, order: string): string =>
    `(SELECT date FROM day_entries WHERE ${range} AND ${HAS_WORDS} ORDER BY date ${order} LIMIT 1)`;
  const [[entry], cards, swappedOut, [neighbours]] = await Promise.all([
    readEntries(reader, [date]),
    readFocus(reader, date),
    readSwappedOut(reader, date),
    reader.items<Neighbours>(
      `SELECT json_object('previous', ${nearest('date < ?1', 'DESC')},
         'next', ${nearest('date > ?1 AND date <= ?2', 'ASC')}) AS item`,
      [date, today],
    ),
  ]);
  return entry && neighbours
    ? { date, lines: entry.draft, cards, swappedOut, ...neighbours }
    : null;
}
