import { addDays, type PlannerDay } from './day';
import type { FocusCard } from '../check-in/focus';

export type SlotRecord = Pick<FocusCard, 'doneAtEndOfDay' | 'removed'>;

/** What a row shows of its day. */
type Glimpse = { gratitude: string; slots: SlotRecord[] };

/** An entry that is complete, or that holds words from an unfinished check-in. */
export type HistoryEntry = Glimpse & { date: PlannerDay; complete: boolean };

export type HistoryRow =
  | (Glimpse & { kind: 'done' | 'unfinished'; date: PlannerDay })
  | { kind: 'skipped'; date: PlannerDay; until: PlannerDay };

/** Newest first, from today back to `oldest`. A run of dates with nothing in them is one row. */
export function historyRows(
  entries: readonly HistoryEntry[],
  today: PlannerDay,
  oldest: PlannerDay,
): HistoryRow[] {
  const rows: HistoryRow[] = [];
  let until = today;
  for (const { date, complete, ...glimpse } of entries) {
    if (date < until) rows.push({ kind: 'skipped', date: addDays(date, 1), until });
    rows.push({ kind: complete ? 'done' : 'unfinished', date, ...glimpse });
    until = addDays(date, -1);
  }
  if (oldest <= until) rows.push({ kind: 'skipped', date: oldest, until });
  return rows;
}

export type SlotOutcome = 'done' | 'removed' | 'open';

/** A task that was finished and then deleted was still finished. */
export function slotOutcome({ doneAtEndOfDay, removed }: SlotRecord): SlotOutcome {
  if (doneAtEndOfDay) return 'done';
  return removed ? 'removed' : 'open';
}

export function outcomeWords(outcome: SlotOutcome, dayEnded: boolean): string {
  const open = dayEnded ? 'Left open' : 'Still open';
  return { done: 'Completed', removed: 'Removed', open }[outcome];
}
