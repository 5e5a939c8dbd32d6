import { addDays, type PlannerDay, MINUTE } from './day';
import { BLANK_DRAFT, type Draft, hasContent, resume } from '../check-in/check-in';

export type Drafts = Record<PlannerDay, Draft>;

/** A date's entry as the gate needs it. `draft` is what was left there unfinished. */
export type EntryState = { date: PlannerDay; complete: boolean; draft: Draft };

/** Someone who edited a draft this recently is still in the middle of it. */
const FRESH_FOR = 30 * MINUTE;

/**
 * The drafts once `today` has become the live date. Today has one unless it is complete, and those
 * of other dates are waiting to be copied into their own entries.
 */
export function draftsForDate(
  stored: Drafts,
  entries: readonly EntryState[],
  today: PlannerDay,
  now: number,
): { drafts: Drafts; carried: boolean } {
  const entryOf = (date: PlannerDay): EntryState | undefined =>
    entries.find((entry) => entry.date === date);
  // A complete entry outranks a draft that a kill left behind.
  const unfinished = Object.entries(stored).filter(([date]) => !entryOf(date)?.complete);
  const drafts = Object.fromEntries(unfinished);
  if (entryOf(today)?.complete) return { drafts, carried: false };

  const own = drafts[today] ?? entryOf(today)?.draft ?? BLANK_DRAFT;
  const [fresh] = unfinished
    .filter(([, draft]) => hasContent(draft) && Math.abs(now - draft.editedAt) <= FRESH_FOR)
    .sort(([, a], [, b]) => b.editedAt - a.editedAt);
  if (hasContent(own) || !fresh) {
    return { drafts: { ...drafts, [today]: resume(own) }, carried: false };
  }
  const [from, draft] = fresh;
  // The blank replaces any older copy of the moved words in the entry that they leave.
  return { drafts: { ...drafts, [from]: BLANK_DRAFT, [today]: resume(draft) }, carried: true };
}

/** What the gate says when the date has changed under it. */
export function newDayNote(from: PlannerDay, to: PlannerDay, carried: boolean): string | null {
  if (carried) return 'A new day has started. What you wrote came with you.';
  if (from === to) return null;
  return addDays(from, 1) === to
    ? 'A new day has started. Yesterday is saved.'
    : 'A new day has started. Your last one is saved.';
}
