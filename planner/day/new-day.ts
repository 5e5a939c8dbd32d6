import {
  BLANK_DRAFT,
  type Draft,
  hasAnswers,
  hasTaskText,
  hasWords,
  resume,
} from '../check-in/check-in';
import { joinLines } from '../text/text';
import { addDays, MINUTE, type PlannerDay } from './day';

export type Drafts = Record<PlannerDay, Draft>;

/** A date's stored entry. `draft` holds its lines, and its step and picks if it is unfinished. */
export type EntryState = { date: PlannerDay; complete: boolean; draft: Draft };

/** Someone who edited a draft this recently is still in the middle of it. */
const FRESH_FOR = 30 * MINUTE;

/** The latest hour at which a day may start. */
const NIGHT_ENDS = 4 * 60;

type Moved = {
  drafts: Drafts;
  /** Whether a recently edited draft was moved to today. */
  carried: boolean;
  /** The date of the newest draft that has words and was not moved. */
  leftAt: PlannerDay | null;
};

/** Moves whatever stands in "Add task" in other dates' drafts into today's draft, `own`. */
function withTaskText(drafts: Drafts, today: PlannerDay, own: Draft): Drafts {
  const others = Object.entries(drafts).filter(
    ([date, draft]) => date !== today && hasTaskText(draft),
  );
  if (others.length === 0) return { ...drafts, [today]: own };
  const all = [...others.map(([, draft]) => draft), own];
  return {
    ...drafts,
    ...Object.fromEntries(
      others.map(([date, draft]) => [date, { ...draft, newTask: '', adding: [] }]),
    ),
    [today]: {
      ...own,
      newTask: joinLines([...new Set(all.map(({ newTask }) => newTask))]),
      adding: all.flatMap(({ adding }) => adding),
    },
  };
}

/**
 * Sorts the drafts out after a change of date. Today gets a draft unless its check-in is complete.
 * Drafts of other dates stay in the result, for the caller to copy into their entries.
 */
export function draftsForDate(
  stored: Drafts,
  entries: readonly EntryState[],
  today: PlannerDay,
  ageOf: (draft: Draft) => number,
): Moved {
  const entryOf = (date: PlannerDay): EntryState | undefined =>
    entries.find((entry) => entry.date === date);
  // If the app was killed during Finish, a complete date can still have a draft. It is dropped.
  const unfinished = Object.entries(stored).filter(([date]) => !entryOf(date)?.complete);
  const drafts = Object.fromEntries(unfinished);
  const others = unfinished
    .filter(([date, draft]) => date !== today && hasAnswers(draft))
    .sort(([, a], [, b]) => ageOf(a) - ageOf(b));
  const leftAt = others.find(([, draft]) => hasWords(draft))?.[0] ?? null;
  if (entryOf(today)?.complete) return { drafts, carried: false, leftAt };

  const own = drafts[today] ?? entryOf(today)?.draft ?? BLANK_DRAFT;
  const [from, latest] = others[0] ?? [];
  if (hasAnswers(own) || !from || !latest || ageOf(latest) > FRESH_FOR) {
    return { drafts: withTaskText(drafts, today, resume(own)), carried: false, leftAt };
  }
  // The old date keeps a blank draft, which erases any copy of the moved words from its entry.
  const stays = { ...BLANK_DRAFT, newTask: own.newTask, adding: own.adding };
  const moved = withTaskText({ ...drafts, [from]: stays }, today, resume(latest));
  return { drafts: moved, carried: true, leftAt: null };
}

/** `from` is the date that was live before, and the same as `to` at a launch. */
export type DayChange = Omit<Moved, 'drafts'> & { from: PlannerDay; to: PlannerDay };

/** What the gate says when the date has changed under it. */
export function describeDayChange(
  { from, to, carried, leftAt }: DayChange,
  dateWords: (date: PlannerDay) => string,
): string {
  const back = to < from || (leftAt !== null && to < leftAt);
  const news = back ? `The day is now ${dateWords(to)}.` : 'A new day has started.';
  if (carried) return `${news} What you wrote came with you.`;
  if (leftAt) return `${news} What you wrote is saved under ${dateWords(leftAt)}.`;
  if (back) return news;
  return `${news} ${addDays(from, 1) === to ? 'Yesterday' : 'Your last one'} is saved.`;
}

/** Whether a later start of the day would bring back the one that has just ended. */
export function isLateNight(today: PlannerDay, wall: { date: string; minutes: number }): boolean {
  return wall.date === today && wall.minutes < NIGHT_ENDS;
}
