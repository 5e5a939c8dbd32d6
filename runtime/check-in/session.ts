import pLimit from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';

import { startStopwatch } from '@/device/stopwatch';
import type { NamedList } from '@/planner/check-in/addition-types';
import { batchOf, idsOf } from '@/planner/check-in/additions';
import {
  applyAction,
  type CheckInAction,
  type Draft,
  droppedPicksNote,
  firstUnfinishedStep,
  type Outcome,
  type PickedTask,
  whatIsMissing,
  withoutPicks,
} from '@/planner/check-in/check-in';
import { plannerDay } from '@/planner/day/day';
import type { Drafts } from '@/planner/day/new-day';
import { completeEntry } from '@/storage/entries';
import type { StoredData } from '@/storage/stored-data';

import { type Adding, createAdding } from './adding';
import { createDraftKeeper } from './draft-keeper';
import { createEditTimer } from './edit-timer';
import { createFailures } from './failures';
import { createLiveDate } from './live-date';
import type { Clock } from './parts';
import { createSessionState, type SessionState } from './state';

export type { SessionState } from './state';

/** The gate and the check-in behind it. It has no React in it, and only `adopt` rejects. */
export type CheckInSession = Omit<Adding, 'resume'> & {
  state: StoreApi<SessionState>;
  /** Reads the clock, and moves to the new date if there is one. */
  refresh(): Promise<void>;
  dispatch(action: CheckInAction): Outcome;
  /** Frees the slots of picks that are no longer open, and says so. */
  dropPicks(picks: readonly PickedTask[]): void;
  /** A line that still stands in "Add task" becomes a task in `list`. */
  finish(list?: NamedList): Promise<void>;
  /** Every draft by date, as it would be stored now. */
  drafts(): Drafts;
  /** After a restore: reads the live entry again, and takes in the backup's drafts. */
  adopt(drafts: Drafts): Promise<void>;
};

export function createSession(
  { database, values }: StoredData,
  stored: Drafts,
  clock: Clock,
  elapsed: () => number = startStopwatch(),
): CheckInSession {
  const state = createSessionState(clock.moment());
  const get = state.getState;
  const failures = createFailures(state);
  const drafts = createDraftKeeper(values, stored, state, failures);
  const parts = { state, database, clock, drafts, failures, inTurn: pLimit(1) };
  const edits = createEditTimer(clock.now, elapsed);
  const { resume, ...adding } = createAdding(parts, edit);
  const liveDate = createLiveDate(parts, edits, resume);
  let finishing = false;

  const isEditable = (): boolean => get().gate === 'closed' && !finishing;

  /** A change by the user. It returns the draft's write, or null if the check-in is not open to it. */
  function edit(change: (draft: Draft) => Draft): Promise<void> | null {
    if (!isEditable()) return null;
    const { date, draft } = get();
    const next = edits.stamp(change(draft));
    return drafts.put(date, next, {
      message: null,
      ...(next.step !== draft.step && { dayNote: null }),
    });
  }

  function dispatch(action: CheckInAction): Outcome {
    const { draft } = get();
    if (!isEditable()) return { draft };
    const outcome = applyAction(draft, action);
    if (outcome.draft !== draft) void edit(() => outcome.draft);
    else if (outcome.refusal) state.setState({ message: outcome.refusal });
    return outcome;
  }

  function dropPicks(picks: readonly PickedTask[]): void {
    const { gate, date, draft } = get();
    const arriving = new Set(draft.adding.map(batchOf).flatMap(idsOf));
    const gone = picks.filter(({ id }) => !arriving.has(id));
    if (gate !== 'closed' || gone.length === 0) return;
    const ids = gone.map(({ id }) => id);
    void drafts.put(date, withoutPicks(draft, ids), { message: droppedPicksNote(gone) });
  }

  async function completeToday(list?: NamedList): Promise<void> {
    await liveDate.enter();
    const { gate, date, draft } = get();
    if (gate !== 'closed') return;
    const unfinished = firstUnfinishedStep(draft);
    if (unfinished !== null) return state.setState({ message: whatIsMissing(draft, unfinished) });

    finishing = true;
    try {
      const stale = await database.write((writer) =>
        completeEntry(writer, date, draft, clock.moment(), list),
      );
      if (stale.length > 0) return dropPicks(stale);
    } catch (error) {
      if (plannerDay(clock.moment()) === date) throw error;
      // The day ended while storage was busy, so the draft moves on and is finished there.
      return void finish(list);
    } finally {
      finishing = false;
    }
    drafts.remove(date, { gate: liveDate.gateAfter(date), dayNote: null, justFinished: true });
    failures.clear('draft', 'add');
    // If this fails, the complete entry outranks the draft that is left.
    drafts.save().catch(() => {});
  }

  function finish(list?: NamedList): Promise<void> {
    return parts.inTurn(() =>
      failures.guard(
        'finish',
        () => finish(list),
        () => completeToday(list),
      ),
    );
  }

  return {
    ...adding,
    state,
    refresh: liveDate.refresh,
    adopt: liveDate.adopt,
    drafts: drafts.asStored,
    dispatch,
    dropPicks,

    finish,
  };
}
