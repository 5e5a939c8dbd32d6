import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { causeOf } from '@/planner/cause';
import { adoptDrafts } from '@/planner/check-in/adopted-drafts';
import {
  applyAction,
  BLANK_DRAFT,
  type CheckInAction,
  type Draft,
  droppedPicksNote,
  firstUnfinishedStep,
  type Outcome,
  type PickedTask,
  whatIsMissing,
  withoutPicks,
} from '@/planner/check-in/check-in';
import { type PlannerDay, plannerDay, type DayMoment } from '@/planner/day/day';
import { type Drafts, draftsForDate, newDayNote } from '@/planner/day/new-day';
import { titlesFrom, titlesProblem } from '@/planner/tasks/pasted-list';
import type { Task } from '@/planner/tasks/task';
import {
  completeEntry,
  keepSpareWords,
  keepUnfinished,
  readEntries,
  startEntry,
} from '@/storage/entries';
import type { StoredData } from '@/storage/stored-data';
import { addLocalTasks } from '@/storage/tasks';

import { createDraftKeeper } from './draft-keeper';

export type SessionState = {
  /** The clock as of the last minute. */
  moment: DayMoment;
  date: PlannerDay;
  /** `deciding` lasts from a change of date until the new date's entry has been read. */
  gate: 'open' | 'closed' | 'deciding';
  draft: Draft;
  /** Set when the date changed while the app was open. */
  dayNote: string | null;
  /** Why the last action was refused, or which picks were dropped. */
  message: string | null;
  failure: { text: string; retry(): Promise<unknown> } | null;
  justAdded: ReadonlySet<string>;
  /** The date was finished just now, and not before this launch. */
  justFinished: boolean;
};

/** The gate and the check-in behind it. It has no React in it, and none of its calls rejects. */
export type CheckInSession = {
  state: StoreApi<SessionState>;
  /** Reads the clock, and moves to the new date if there is one. */
  refresh(): Promise<void>;
  dispatch(action: CheckInAction): Outcome;
  dropPicks(picks: readonly PickedTask[]): void;
  /** Adds what stands in "Add task", or else `text`, which is also picked. */
  addTasks(text?: string): Promise<Task[]>;
  /** Takes these out of "Just added". */
  forgetAdded(ids: readonly string[]): void;
  finish(): Promise<void>;
  /** Every draft by date, as it would be stored now. */
  drafts(): Drafts;
  /** After a restore: reads the live entry again, and takes in the backup's drafts. It may reject. */
  adopt(drafts: Drafts): Promise<void>;
};

export type Clock = { moment(): DayMoment; now(): number };

export function createSession(store: StoredData, stored: Drafts, clock: Clock): CheckInSession {
  const { database } = store;
  const drafts = createDraftKeeper(store.values, stored);
  // Changes of date, added tasks and Finish each see the result of the one before.
  const inTurn = pLimit(1);
  const launch = clock.moment();
  const state = createStore<SessionState>(() => ({
    moment: launch,
    date: plannerDay(launch),
    gate: 'deciding',
    draft: BLANK_DRAFT,
    dayNote: null,
    message: null,
    failure: null,
    justAdded: new Set(),
    justFinished: false,
  }));
  const { getState: get, setState: set } = state;
  let launched = false;
  let finishing = false;

  /** Runs `work`, and shows its failure with a Retry until `retry` has worked. */
  async function guarded<Result>(
    what: string,
    retry: () => Promise<unknown>,
    work: () => Promise<Result>,
  ): Promise<Result | undefined> {
    try {
      const result = await work();
      if (get().failure?.retry === retry) set({ failure: null });
      return result;
    } catch (error) {
      set({ failure: { text: `${what} (${causeOf(error)}).`, retry } });
      return undefined;
    }
  }

  function saveDraft(): Promise<void> {
    return guarded('Your words are still here, but could not be saved', saveDraft, () =>
      drafts.save(get().date),
    );
  }

  function setDraft(draft: Draft, message: string | null = null): void {
    drafts.put(get().date, draft);
    set({ draft, message });
    void saveDraft();
  }

  /** Moves the drafts of other dates into their entries. Whatever fails waits for the next date. */
  async function tidy(hasEntry: boolean, changed: boolean): Promise<void> {
    const { date } = get();
    // A draft that moved must be stored under its new date before its old entry lets go of it.
    if (changed) await drafts.save(date);
    if (!hasEntry) await database.write((writer) => startEntry(writer, date));
    const others = Object.entries(drafts.all()).filter(([other]) => other !== date);
    for (const [other, draft] of others) {
      await database.write((writer) => keepUnfinished(writer, other, draft));
      drafts.remove(other);
    }
    if (others.length > 0) await drafts.save(date);
  }

  /** For a date whose entry is complete. That date may have ended while storage was answering. */
  function gateAfter(date: PlannerDay): SessionState['gate'] {
    if (plannerDay(clock.moment()) === date) return 'open';
    void refresh();
    return 'deciding';
  }

  async function enterCurrentDate(again = false): Promise<void> {
    const moment = clock.moment();
    const date = plannerDay(moment);
    if (!again && get().gate !== 'deciding' && date === get().date) return;
    const dates = [date, get().date, ...Object.keys(drafts.all())];
    const entries = await database.read((reader) => readEntries(reader, dates));
    // From here to `set` nothing awaits, so no keystroke can fall between the two dates.
    const hadOthers = Object.keys(drafts.all()).some((other) => other !== date);
    const next = draftsForDate(drafts.all(), entries, date, moment.now);
    drafts.replace(next.drafts);
    const draft = next.drafts[date];
    set({
      moment,
      date,
      gate: draft ? 'closed' : gateAfter(date),
      draft: draft ?? BLANK_DRAFT,
      justFinished: false,
      dayNote: launched || next.carried ? newDayNote(get().date, date, next.carried) : null,
      ...(!next.carried && { message: null, justAdded: new Set() }),
    });
    launched = true;
    const hasEntry = entries.some((entry) => entry.date === date);
    inTurn(tidy, hasEntry, hadOthers).catch(() => {});
  }

  function refresh(): Promise<void> {
    const moment = clock.moment();
    // Yesterday's screens must not show for even one frame while the new entry is read.
    const ended = get().gate === 'open' && plannerDay(moment) !== get().date;
    set({ moment, ...(ended && { gate: 'deciding' }) });
    return inTurn(() => guarded('Today could not be opened', refresh, enterCurrentDate));
  }

  function dispatch(action: CheckInAction): Outcome {
    const { gate, draft } = get();
    if (gate !== 'closed' || finishing) return { draft };
    const outcome = applyAction(draft, action);
    if (outcome.draft.step !== draft.step) set({ dayNote: null });
    if (outcome.draft !== draft) setDraft({ ...outcome.draft, editedAt: clock.now() });
    else if (outcome.refusal) set({ message: outcome.refusal });
    return outcome;
  }

  function dropPicks(picks: readonly PickedTask[]): void {
    if (get().gate !== 'closed' || picks.length === 0) return;
    const ids = picks.map(({ id }) => id);
    setDraft(withoutPicks(get().draft, ids), droppedPicksNote(picks));
  }

  const retryAdd = (): Promise<Task[]> => addTasks();

  async function addTasks(query?: string): Promise<Task[]> {
    const text = query ?? get().draft.newTask;
    const titles = titlesFrom(text);
    const problem = titlesProblem(titles);
    // "Add task" shows its own problem.
    if (problem && query) set({ message: problem });
    if (problem || titles.length === 0 || get().gate !== 'closed' || finishing) return [];

    // The field empties at once, for the next task and against a double tap.
    const release = drafts.holdWhileAdding(text);
    dispatch({ kind: 'type', field: 'newTask', text: query ? get().draft.newTask : '' });
    return inTurn(async () => {
      const added = await guarded('The task could not be added', retryAdd, () =>
        database.write((writer) => addLocalTasks(writer, titles, clock.now())),
      );
      release();
      if (!added) {
        const restored = [text, get().draft.newTask].filter(Boolean).join('\n');
        dispatch({ kind: 'type', field: 'newTask', text: restored });
        return [];
      }
      set({ justAdded: new Set([...get().justAdded, ...added.map(({ id }) => id)]) });
      void saveDraft();
      if (query && added[0]) dispatch({ kind: 'pick', task: added[0] });
      return added;
    });
  }

  async function completeToday(): Promise<void> {
    await enterCurrentDate();
    const { gate, date, draft } = get();
    if (gate !== 'closed') return;
    const unfinished = firstUnfinishedStep(draft);
    if (unfinished !== null) return set({ message: whatIsMissing(draft, unfinished) });

    finishing = true;
    try {
      const stale = await database.write((writer) =>
        completeEntry(writer, date, draft, clock.now()),
      );
      if (stale.length > 0) return dropPicks(stale);
    } finally {
      finishing = false;
    }
    drafts.remove(date);
    set({
      gate: gateAfter(date),
      draft: BLANK_DRAFT,
      dayNote: null,
      failure: null,
      justAdded: new Set(),
      justFinished: true,
    });
    // If this fails, the complete entry outranks the draft that is left.
    drafts.save(date).catch(() => {});
  }

  function finish(): Promise<void> {
    return inTurn(() => guarded('The check-in could not be saved', finish, completeToday));
  }

  async function adopt(restored: Drafts): Promise<void> {
    const dates = Object.keys({ ...drafts.all(), ...restored });
    const entries = await database.write(async (writer) => {
      const found = await readEntries(writer, dates);
      for (const words of adoptDrafts(drafts.all(), restored, found).spare) {
        await keepSpareWords(writer, words, clock.now());
      }
      return found;
    });
    drafts.replace(adoptDrafts(drafts.all(), restored, entries).drafts);
    await enterCurrentDate(true);
    await drafts.save(get().date);
  }

  return {
    state,
    drafts: () => drafts.asStored(get().date),
    adopt: (restored) => inTurn(adopt, restored),
    refresh,
    dispatch,
    dropPicks,
    addTasks,
    forgetAdded: (ids) => {
      const gone = new Set(ids);
      set({ justAdded: new Set([...get().justAdded].filter((id) => !gone.has(id))) });
    },
    finish,
  };
}
