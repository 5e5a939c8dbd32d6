import { addDays, type PlannerDay } from './day';

/** An entry that is complete, or that holds words from an unfinished check-in. */
export type HistoryEntry = { date: PlannerDay; complete: boolean };

export type HistoryRow =
  | { kind: 'done' | 'unfinished'; date: PlannerDay }
  | { kind: 'skipped'; date: PlannerDay; until: PlannerDay };

/** Newest first, from today back to `oldest`. A run of dates with nothing in them is one row. */
export function historyRows(
  entries: readonly HistoryEntry[],
  today: PlannerDay,
  oldest: PlannerDay,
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
