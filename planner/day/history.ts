import { type FocusCard, isTicked } from '../check-in/focus';
import type { Locale } from '../text/format';
import { addDays, type PlannerDay } from './day';
import { newestOfEachMonth } from './months';

type SlotRecord = Pick<FocusCard, 'doneAtEndOfDay' | 'removed'>;

/** A line that was never written is empty. */
type DayWords = { gratitudes: string[]; excitement: string };

/** An entry that is complete, or that holds words from an unfinished check-in. */
export type HistoryEntry = DayWords & { date: PlannerDay; complete: boolean };

/** `date` is the newest day that the row stands for. */
export type HistoryRow = { date: PlannerDay } & (
  { kind: 'month' } | { kind: 'day'; entry: HistoryEntry } | { kind: 'skipped'; since: PlannerDay }
);

/** From `newest` back to `oldest`, under their months. A run of dates with nothing in them is one row. */
export function historyRows(
  locale: Locale,
  entries: readonly HistoryEntry[],
  newest: PlannerDay,
  oldest: PlannerDay,
): HistoryRow[] {
  const rows: HistoryRow[] = [];
  let date = newest;
  for (const entry of entries) {
    if (entry.date < date) rows.push({ kind: 'skipped', date, since: addDays(entry.date, 1) });
    rows.push({ kind: 'day', date: entry.date, entry });
    date = addDays(entry.date, -1);
  }
  if (oldest <= date) rows.push({ kind: 'skipped', date, since: oldest });

  const headed = new Set(
    newestOfEachMonth(
      locale,
      rows.map((row) => row.date),
    ),
  );
  return rows.flatMap((row) =>
    headed.has(row.date) ? [{ kind: 'month', date: row.date }, row] : row,
  );
}

export function checkInWords(complete: boolean): string {
  return complete ? 'Done' : 'No check-in';
}

export type SlotOutcome = 'done' | 'removed' | 'open';

/** A task that was finished and then deleted was still finished. */
export function slotOutcome({ doneAtEndOfDay, removed }: SlotRecord): SlotOutcome {
  if (doneAtEndOfDay) return 'done';
  return removed ? 'removed' : 'open';
}

/** The live day reads as Today does. Its record differs once travel has brought an ended day back. */
export function liveOutcome(card: FocusCard): SlotOutcome {
  return slotOutcome({ doneAtEndOfDay: isTicked(card), removed: card.task.deleted });
}

export function outcomeWords(outcome: SlotOutcome, dayEnded: boolean): string {
  const open = dayEnded ? 'Left open' : 'Still open';
  return { done: 'Completed', removed: 'Removed', open }[outcome];
}
