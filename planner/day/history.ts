import { addDays, type LocalDate } from './day';

/** An entry that is complete, or that holds words from an unfinished check-in. */
export type HistoryEntry = { date: LocalDate; complete: boolean };

export type HistoryRow =
  | { kind: 'done' | 'unfinished'; date: LocalDate }
  | { kind: 'skipped'; date: LocalDate; until: LocalDate };

/** Newest first, from today back to `oldest`. A run of dates with nothing in them is one row. */
export function historyRows(
  entries: readonly HistoryEntry[],
  today: LocalDate,
  oldest: LocalDate,
): HistoryRow[] {
  const rows: HistoryRow[] = [];
  let until = today;
  for (const { date, complete } of entries) {
    if (date < until) rows.push({ kind: 'skipped', date: addDays(date, 1), until });
    rows.push({ kind: complete ? 'done' : 'unfinished', date });
    until = addDays(date, -1);
  }
  if (oldest <= until) rows.push({ kind: 'skipped', date: oldest, until });
  return rows;
}
