import { adoptDrafts } from '@/planner/check-in/adopted-drafts';
import { hasAnswers, hasTaskText } from '@/planner/check-in/check-in';
import { addDays, plannerDay, type PlannerDay } from '@/planner/day/day';
import { type Drafts, draftsForDate, type EntryState } from '@/planner/day/new-day';
import { keepSpareWords, keepUnfinished, readEntries, startEntry } from '@/storage/entries';

import type { EditTimer } from './edit-timer';
import type { SessionParts } from './parts';
import type { SessionState } from './state';

/** Keeps the gate and the drafts with the clock's date. */
export type LiveDate = {
  refresh(): Promise<void>;
  /** For work that already has its turn. */
  enter(): Promise<void>;
  /** For a date whose entry is complete. That date may have ended while storage was answering. */
  gateAfter(date: PlannerDay): SessionState['gate'];
  adopt(restored: Drafts): Promise<void>;
};

export function createLiveDate(
  { state, database, clock, drafts, failures, inTurn }: SessionParts,
  edits: EditTimer,
  afterEntering: () => void,
): LiveDate {
  const { getState: get, setState: set } = state;

  /** Moves the drafts of other dates into their entries. Whatever fails waits for the next date. */
  async function tidy(
    date: PlannerDay,
    entry: EntryState | undefined,
    moved: boolean,
  ): Promise<void> {
    if (date !== get().date) return;

    // A draft that moved must be stored under its new date before its old entry lets go of it.
    if (moved) await drafts.save();
    if (!entry) await database.write((writer) => startEntry(writer, date));
    const others = Object.entries(drafts.all()).filter(([other]) => other !== date);
    for (const [other, draft] of others) {
      await database.write((writer) => keepUnfinished(writer, other, draft));
      // "Add task" text waits here for the next check-in to take it along.
      if (!hasTaskText(draft)) drafts.remove(other);
    }
    if (others.length > 0) await drafts.save();
  }

  function gateAfter(date: PlannerDay): SessionState['gate'] {
    if (plannerDay(clock.moment()) === date) return 'open';
    void refresh();
    return 'deciding';
  }

  /** Reads the live entry and decides the gate. `restored` are a backup's drafts. */
  async function open(restored?: Drafts): Promise<void> {
    const moment = clock.moment();
    const [from, date] = [get().date, plannerDay(moment)];
    const dayBefore = addDays(date, -1);
    const dates = [date, dayBefore, from, ...Object.keys({ ...drafts.all(), ...restored })];
    const entries = await database.read((reader) => readEntries(reader, dates));

    // From here to `replace` nothing awaits, so no keystroke can fall between the two dates.
    const before = restored ? adoptDrafts(drafts.all(), restored, entries).drafts : drafts.all();
    const { drafts: next, carried, leftAt } = draftsForDate(before, entries, date, edits.ageOf);
    const draft = next[date];
    if (draft && hasAnswers(draft)) next[date] = edits.stamp(draft, edits.ageOf(draft));
    // The gate tells of any change of date. A finished day tells only of words that stayed behind.
    const turned = from !== date;
    const noteworthy = draft ? turned || carried || (leftAt && !restored) : turned && leftAt;
    drafts.replace(next, {
      moment,
      date,
      gate: draft ? 'closed' : gateAfter(date),
      justFinished: false,
      afterFinishedDay: entries.some((entry) => entry.date === dayBefore && entry.complete),
      dayNote: noteworthy ? { from, to: date, carried, leftAt } : null,
      ...(!carried && { message: null }),
    });
    if (!draft) failures.clear('add', 'finish');
    afterEntering();
    const entry = entries.find((candidate) => candidate.date === date);
    const moved = Object.keys(before).some((other) => other !== date);
    inTurn(tidy, date, entry, moved).catch(() => {});
  }

  async function enter(): Promise<void> {
    if (get().gate === 'deciding' || plannerDay(clock.moment()) !== get().date) await open();
  }

  function refresh(): Promise<void> {
    const moment = clock.moment();
    // Yesterday's screens must not show for even one frame while the new entry is read.
    const ended = get().gate === 'open' && plannerDay(moment) !== get().date;
    set({ moment, ...(ended && { gate: 'deciding' }) });
    return inTurn(() => failures.guard('open', refresh, enter));
  }

  async function adopt(restored: Drafts): Promise<void> {
    const dates = Object.keys({ ...drafts.all(), ...restored });
    await database.write(async (writer) => {
      const entries = await readEntries(writer, dates);
      for (const words of adoptDrafts(drafts.all(), restored, entries).spare) {
        await keepSpareWords(writer, words, clock.now());
      }
    });
    await open(restored);
    await drafts.save();
  }

  return { refresh, enter, gateAfter, adopt: (restored) => inTurn(adopt, restored) };
}
