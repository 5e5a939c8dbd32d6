import { GRATEFUL_FIELDS, LINE_FIELDS, type Lines } from '@/planner/check-in/check-in';
import type { FocusCard } from '@/planner/check-in/focus';
import type { PlannerDay } from '@/planner/day/day';
import type { HistoryEntry } from '@/planner/day/history';
import type { JournalDay } from '@/planner/search/days';

import type { Reader } from './database';
import { COMPLETE, readEntries } from './entries';
import { readFocus, readSwappedOut } from './focus';

const HAS_WORDS = `${LINE_FIELDS.join(' || ')} <> ''`;

const ENTRY = `'date', date, ${COMPLETE}, 'gratitudes', json_array(${GRATEFUL_FIELDS.join()}),
  'excitement', excitement`;

const WRITTEN_DAYS = `day_entries e WHERE date <= ? AND ${HAS_WORDS} ORDER BY date DESC`;

/** `oldest` is the date that the entries reach back to. */
export type HistoryBatch = { entries: HistoryEntry[]; oldest: PlannerDay; hasMore: boolean };

/** The newest `limit` entries up to `until`. */
export async function readHistory(
  reader: Reader,
  until: PlannerDay,
  limit: number,
): Promise<HistoryBatch> {
  const entries = await reader.items<HistoryEntry>(
    `SELECT json_object(${ENTRY}) AS item FROM ${WRITTEN_DAYS} LIMIT ?`,
    [until, limit],
  );
  const hasMore = entries.length === limit;
  const [oldest = until] = hasMore
    ? [entries.at(-1)?.date]
    : await reader.items<PlannerDay>(
        'SELECT json_quote(date) AS item FROM day_entries ORDER BY date LIMIT 1',
      );
  return { entries, oldest, hasMore };
}

/** Every entry up to today with its tasks' titles, newest first. */
export function readJournal(reader: Reader, today: PlannerDay): Promise<JournalDay[]> {
  return reader.items(
    `SELECT json_object(${ENTRY}, 'titles', json((
       SELECT json_group_array(titleAtSelection) FROM (
         SELECT titleAtSelection FROM focus_snapshots WHERE date = e.date
         UNION ALL SELECT titleAtSelection FROM swapped_out WHERE date = e.date)))) AS item
     FROM ${WRITTEN_DAYS}`,
    [today],
  );
}

/** The dates that have something to read, newest first. */
export function readWrittenDates(reader: Reader, today: PlannerDay): Promise<PlannerDay[]> {
  return reader.items(`SELECT json_quote(date) AS item FROM ${WRITTEN_DAYS}`, [today]);
}

/** The written day that lies `pages` after `from`, or before it if that is negative. */
export type Turn = { from: PlannerDay; pages: number };

/** The nearest days on either side that have something to read. */
type Neighbours = { previous: PlannerDay | null; next: PlannerDay | null };

export type PastDay = Neighbours & {
  date: PlannerDay;
  /** The turn that led here. */
  turn: Turn;
  lines: Lines;
  cards: FocusCard[];
  swappedOut: string[];
};

/** A turn past the first or the last day stops there. */
async function dateAfter(
  reader: Reader,
  { from, pages }: Turn,
  today: PlannerDay,
): Promise<PlannerDay> {
  if (pages === 0) return from;
  const passed = await reader.items<PlannerDay>(
    `SELECT json_quote(date) AS item FROM day_entries WHERE ${HAS_WORDS} AND date <= ?
       AND ${pages < 0 ? 'date < ? ORDER BY date DESC' : 'date > ? ORDER BY date'} LIMIT ?`,
    [today, from, Math.abs(pages)],
  );
  return passed.at(-1) ?? from;
}

export async function readPastDay(
  reader: Reader,
  turn: Turn,
  today: PlannerDay,
): Promise<PastDay | null> {
  const date = await dateAfter(reader, turn, today);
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
    ? { date, turn, lines: entry.draft, cards, swappedOut, ...neighbours }
    : null;
}
